import { storeKey } from '../../../../src/utils/domain/submissions/storeName';
import { sha256 } from '../../../platform/hash';
import type { ReceiptFindings } from '../findings';
import { printedNumbers } from './printedNumbers';
import { MOST_OF_A_KIND, numberTrait, packTraits, TRAIT_VALUES, type Traits } from './traits';

/** Says which paper a photo shows, and holds none of its text. */
export type Fingerprint = string;

/** All that the server's own reader gives of a receipt. */
export type OwnReading = { findings: ReceiptFindings; fingerprint: Fingerprint };

const MOST_PRICES = 120;
/** So many of a photo's last lines may be cut through, or be on the next photo too. */
const LINES_AT_A_CUT = 3;

function hashTrait(value: string | number): number {
  return Number.parseInt(sha256(String(value)).slice(0, 8), 16) % TRAIT_VALUES;
}

/** Two photos of a long receipt keep the same traits, and their order tells nothing of the paper. */
function keep(traits: number[]): number[] {
  return [...new Set(traits)].sort((a, b) => b - a).slice(0, MOST_OF_A_KIND);
}

type LineTraits = Pick<Traits, 'prices' | 'addsUp' | 'sums' | 'shortfalls'>;

function lineTraits({ lines, totalCents }: ReceiptFindings, amounts: number[]): LineTraits {
  const costs = lines.map(({ priceCents, quantity }) => priceCents * quantity);
  const sums = costs.map((_, last) => costs.slice(0, last + 1).reduce((sum, cents) => sum + cents));
  const [sum = 0, total] = [sums.at(-1), totalCents?.value];
  // What is left over is the tax, or a discount on the whole order.
  const addsUp = total !== undefined && sum > 0 && (total === sum || amounts.includes(Math.abs(total - sum)));
  const subtotals = total && !addsUp ? [total, Math.max(0, ...amounts.filter((cents) => cents < total))] : [];
  // Less than the dearest line is more likely one line misread than a part cut off.
  const shortfalls = subtotals.map((cents) => cents - sum).filter((cents) => sum > 0 && cents > Math.max(...costs));
  return {
    // Several of one thing may be read as one line or as several.
    prices: lines
      .map(({ priceCents }) => hashTrait(priceCents))
      .filter((price, at, prices) => price !== prices[at - 1])
      .slice(0, MOST_PRICES),
    addsUp: [Number(addsUp)],
    sums:
      total === undefined
        ? keep(
            sums
              .slice(1)
              .slice(-1 - LINES_AT_A_CUT)
              .map(hashTrait),
          )
        : [],
    shortfalls: keep(shortfalls.map(hashTrait)),
  };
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
    ...lineTraits(findings, printed.amounts),
  });
}
