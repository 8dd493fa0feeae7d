import { type Gtin, parseBarcode, type Symbology } from '../domain/barcode';
import type { Parsed } from '../domain/parsed';

type BarcodeRead = { text: string; symbology: Symbology };

export type ScanListener = {
  /** Called with the codes of one camera frame. */
  onReads(reads: BarcodeRead[]): void;
  onError(): void;
};

export const SYMBOLOGIES: Symbology[] = ['upc_a', 'upc_e', 'ean_13', 'ean_8'];

/** The product codes among what a scanner found. Phones write a format as `upc-a` and browsers as `upc_a`. */
export function barcodeReads(found: { format: string; rawValue?: string }[]): BarcodeRead[] {
  return found.flatMap(({ format, rawValue }) => {
    const symbology = SYMBOLOGIES.find((known) => known === format.replace('-', '_'));
    return symbology && rawValue ? [{ text: rawValue, symbology }] : [];
  });
}

/** Takes what was read in one camera frame. Null until two frames agree. */
type ScanJudge = (reads: BarcodeRead[]) => Parsed<Gtin> | null;

// Two, so that one stray frame between two good ones does not start the count again.
const FRAMES_REMEMBERED = 2;

/** Scanners misread a blurred frame now and then, even past the check digit, but seldom the same way twice. */
export function createScanJudge(): ScanJudge {
  let recentFrames: string[][] = [];
  return (reads) => {
    if (reads.length === 0) return null;
    const seenBefore = recentFrames.flat();
    recentFrames = [...recentFrames, reads.map(({ text }) => text)].slice(-FRAMES_REMEMBERED);
    const agreed = reads
      .filter(({ text }) => seenBefore.includes(text))
      .map(({ text, symbology }) => parseBarcode(text, symbology));
    // A coupon stuck on the package must not hide the item's own code beside it.
    return agreed.find(({ ok }) => ok) ?? agreed[0] ?? null;
  };
}
