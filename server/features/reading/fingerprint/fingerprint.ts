import { storeKey } from '../../../../src/utils/domain/storeName';
import { sha256 } from '../../../platform/hash';
import type { ReceiptFindings } from '../findings';
import { printedNumbers } from './printedNumbers';
import { MARK_VALUES, numberMark, packMarks } from './traits';

/** Says which paper a photo shows, and holds none of its text. */
export type Fingerprint = string;

/** All that the server's own reader gives of a receipt. */
export type OwnReading = { findings: ReceiptFindings; fingerprint: Fingerprint };

const MOST_OF_A_KIND = 40;

function hashMark(value: string | number): number {
  return Number.parseInt(sha256(String(value)).slice(0, 8), 16) % MARK_VALUES;
}

/** Two photos of a long receipt keep the same marks, and their order tells nothing of the paper. */
function keep(marks: number[]): number[] {
  return [...new Set(marks)].sort((a, b) => b - a).slice(0, MOST_OF_A_KIND);
}

/** `rows` are the receipt's printed lines, as they were read. */
export function fingerprintOf(rows: string[], findings: ReceiptFindings): Fingerprint {
  const { storeName, purchaseDate, totalCents, minuteOfDay } = findings;
  const printed = printedNumbers(rows);
  return packMarks({
    store: storeName ? [hashMark(storeKey(storeName.value))] : [],
    date: purchaseDate ? [hashMark(purchaseDate.value)] : [],
    total: totalCents ? [hashMark(totalCents.value)] : [],
    time: minuteOfDay === null ? [] : [minuteOfDay],
    minutes: keep(printed.minutes),
    seconds: keep(printed.seconds),
    amounts: keep(printed.amounts.map(hashMark)),
    serials: keep(printed.serials.map(numberMark)),
    others: keep(printed.others.map(numberMark)),
  });
}
