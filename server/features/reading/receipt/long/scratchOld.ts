import type { ReceiptFindings } from '../../findings';
import { openPhoto, type Photo } from '../../text/photo';
import type { TextReader } from '../../text/textReader';
import { type ParsedBill, type ParsedReceipt, parseBill } from '../parseReceipt';
import { ALLOWANCE_MS, closerAttempt, firstAttempt, isWanting, LEFT_FOR_ANOTHER, merge } from '../readReceipt';
import { joinPages } from './joinPages';

/** For all the photos together, which have the one deadline. */
const MOST_MS = 2 * ALLOWANCE_MS;

/** `rows` and `sections` hold all that the receipt prints, and must never be stored. */
export type LongReceipt = { findings: ReceiptFindings; rows: string[]; sections: ParsedReceipt[] };

function joined(sections: ParsedReceipt[]): ParsedBill {
  return parseBill(joinPages(sections.map(({ page }) => page)));
}

/** Reads a receipt's photos, top to bottom, as one paper. */
export async function readLongReceipt(textReader: TextReader, jpegs: Uint8Array[]): Promise<LongReceipt> {
  const looks: { photo: Photo; section: ParsedReceipt }[] = [];
  const allowance = { ms: MOST_MS };
  for (const jpeg of jpegs) {
    const photo = await openPhoto(jpeg, 'b-w');
    const share = { ms: Math.min(ALLOWANCE_MS, allowance.ms / (jpegs.length - looks.length)) };
    allowance.ms -= share.ms;
    looks.push({ photo, section: await firstAttempt(textReader.chargingTo(share), photo, share) });
    allowance.ms += share.ms;
  }
  const sections = looks.map(({ section }) => section);
  const first = joined(sections);
  const rows = [...new Set(first.bill.entries.map(({ row }) => row))].map(({ text }) => text);
  if (!isWanting(first)) return { findings: first.findings, rows, sections };

  const reader = textReader.chargingTo(allowance);
  const closer: ParsedReceipt[] = [];
  // From the bottom, where the total and most dates are.
  for (const { photo, section } of looks.toReversed()) {
    const again = allowance.ms >= LEFT_FOR_ANOTHER.closerLook && (await closerAttempt(reader, photo, section));
    closer.unshift(again || section);
  }
  return { findings: merge(first, joined(closer)), rows, sections };
}
