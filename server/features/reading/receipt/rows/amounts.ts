import { leastChance, type Row } from '../../text/rows';
import { asDigits } from './words';

export type Amount = {
  /** Without its sign. */
  cents: number;
  isNegative: boolean;
  /** Where it stands in its row's text. */
  start: number;
  end: number;
  /** The chance of its least sure letter. */
  chance: number;
};

const AMOUNT =
  /(?<![\d.,]|\d\/\d\d\/)(?:\d{1,2},(?=\d{3}\.))?\d{0,4}(?:\.|(?<=\d)(?:, ?| \.|\. {1,2}))\d\d(?!\d|[.,:]\d)/g;
/** At the end of a row, a colon is a misread point, and O a misread zero. */
const WORN_AMOUNT = /(?<=\$| {2}S?)[\dOoCIl]{0,4} ?[.,:;] ?[\dOoCIl]{2}(?= {0,2}-? ?[A-Z]{0,2}$)/g;
/** Faint print loses its points first. A tax letter shows that the digits before it are a price. */
const POINTLESS_AMOUNT = /(?<= {2}\$?)\d{2,4}(?= ?(?:[FTNBX]|F[SW])$)/g;
/** What makes a number a rate, a size or a time. */
const UNIT = /^ ?(%|\/|(?:[O0]?Z|[Ll1I][Bb]S?|KG|FL|GAL|ML|[AP]M)\b)/i;
/** Tax letters and other marks that follow a price. */
const FLAGS = /^[-)\s]*(?:(?!\d\d)[A-Z\d*#<>^+.,:'_-]{1,3}\s*){0,2}$|^\s*[A-Z]?\s*(?:SALE|USD)$/i;

function amountsMatching(pattern: RegExp, row: Row): Amount[] {
  return [...row.text.matchAll(pattern)].map(({ 0: printed, index: start }) => {
    const end = start + printed.length;
    const [before, after] = [row.text.slice(0, start), row.text.slice(end)];
    return {
      cents: Number(asDigits(printed).replace(/\D/g, '')),
      isNegative:
        /(?<!-)- ?[$S]? ?$/.test(before) ||
        /^ {0,2}(-(?!-)|CR$)/.test(after) ||
        (/\( ?[$S]?$/.test(before) && /^ ?\)/.test(after)),
      start,
      end,
      chance: leastChance(row, start, end),
    };
  });
}

/** The sums of money in a row, from left to right. */
export function amountsIn(row: Row): Amount[] {
  const clean = amountsMatching(AMOUNT, row).filter(({ end }) => !UNIT.test(row.text.slice(end)));
  const worn = [WORN_AMOUNT, POINTLESS_AMOUNT]
    .flatMap((pattern) => amountsMatching(pattern, row))
    .filter(({ start, end }) => /\d/.test(row.text.slice(start, end)) && !UNIT.test(row.text.slice(end)))
    .filter(({ start }) => clean.every(({ end }) => end <= start))
    .slice(0, 1)
    .map((amount) => ({
      ...amount,
      chance: amount.chance * (/^\d+:\d\d$/.test(row.text.slice(amount.start, amount.end)) ? 0.8 : 0.5),
    }));
  return [...clean, ...worn];
}

/** The amount that ends a row, where a receipt prints what the row costs. */
export function closingAmount(row: Row, amounts: Amount[]): Amount | null {
  // "2.49F SAVED .50" costs 2.49.
  const text = row.text.replace(/(?<=\.\d\d\s*[A-Z]{1,2}\s+)SAVED\s*\$?\d*\.\d\d$/, '');
  return amounts.findLast(({ end }) => end <= text.length && FLAGS.test(text.slice(end))) ?? null;
}

export function signed({ cents, isNegative }: Amount): number {
  return isNegative ? -cents : cents;
}

/** Amounts like 1,99 are not dollars, and the dates beside them put the day first. */
export function usesDecimalCommas(rows: Row[]): boolean {
  const count = (pattern: RegExp): number => rows.filter(({ text }) => pattern.test(text)).length;
  return count(/\d,\d\d(?!\d)/) > 2 * count(/(?<![\d.])\d+\.\d\d(?![\d.])/) + 1;
}
