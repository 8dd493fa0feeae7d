import { storeKey } from '../../../../src/utils/domain/storeName';
import { sha256 } from '../../../platform/hash';
import type { ReceiptFindings } from '../findings';
import { printedNumbers } from './printedNumbers';
import { numberTrait, packTraits, TRAIT_VALUES } from './traits';

/** Says which paper a photo shows, and holds none of its text. */
export type Fingerprint = string;

/** All that the server's own reader gives of a receipt. */
export type OwnReading = { findings: ReceiptFindings; fingerprint: Fingerprint };

const MOST_OF_A_KIND = 40;

function hashTrait(value: string | number): number {
  return Number.parseInt(sha256(String(value)).slice(0, 8), 16) % TRAIT_VALUES;
}

/** Two photos of a long receipt keep the same traits, and their order tells nothing of the paper. */
function keep(traits: number[]): number[] {
  return [...new Set(traits)].sort((a, b) => b - a).slice(0, MOST_OF_A_KIND);
}

/** `rows` are the receipt's printed lines, as they were read. */
export function fingerprintOf(rows: string[], findings: ReceiptFindings): Fingerprint {
  const { storeName, purchaseDate, totalCents, minuteOfDay } = findings;
  const printed = printedNumbers(rows);
  return packTraits({
    store: storeName ? [hashTrait(storeKey(storeName.value))] : [],
    date: purchaseDate ? [hashTrait(purchaseDate.value)] : [],
    total: totalCents ? [hashTrait(totalCents.value)] : [],
    time: minuteOfDay === null ? [] : [minuteOfDay],
    minutes: keep(printed.minutes),
    seconds: keep(printed.seconds),
    amounts: keep(printed.amounts.map(hashTrait)),
    serials: keep(printed.serials.map(numberTrait)),
    others: keep(printed.others.map(numberTrait)),
  });
}
