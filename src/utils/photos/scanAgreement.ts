import type { Parsed } from '../domain/parsed';
import { tillCodeOf } from '../domain/products/productCode';
import { type Found, meaningOf, type ScannedCode } from './scannedCodes';

export type ScanListener = {
  /** Called with the codes of one camera frame. */
  onFound(codes: Found[]): void;
  onError(): void;
};

type Meaning = Parsed<ScannedCode>;
type Read = { text: string | undefined; meaning: Meaning };

/** Takes what was found in one camera frame. Null until two frames agree. */
type ScanJudge = (codes: Found[]) => Meaning | null;

// Two, so that one stray frame between two good ones does not start the count again.
const FRAMES_REMEMBERED = 2;

/** A coupon or a markdown sticker must not hide the item's own code beside it, and a code with a date says the most. */
function worthOf(meaning: Meaning): number {
  if (!meaning.ok) return 0;
  if (tillCodeOf(meaning.value.barcode)) return 1;
  return meaning.value.bestByDate ? 3 : 2;
}

/** Scanners misread a blurred frame now and then, even past the check digit, but seldom the same way twice. */
export function createScanJudge(): ScanJudge {
  let recentFrames: Read[][] = [];
  return (codes) => {
    const reads = codes.flatMap((code): Read[] => {
      const meaning = meaningOf(code);
      return meaning ? [{ text: code.rawValue, meaning }] : [];
    });
    if (reads.length === 0) return null;
    const seenBefore = recentFrames.flat();
    recentFrames = [...recentFrames, reads].slice(-FRAMES_REMEMBERED);
    const [best] = reads
      .filter(({ text }) => seenBefore.some((seen) => seen.text === text))
      .map(({ meaning }) => meaning)
      .sort((a, b) => worthOf(b) - worthOf(a));
    // A better code that has been seen once gets its chance to be seen again.
    const isOutdone = best && recentFrames.flat().some(({ meaning }) => worthOf(meaning) > worthOf(best));
    return best && !isOutdone ? best : null;
  };
}
