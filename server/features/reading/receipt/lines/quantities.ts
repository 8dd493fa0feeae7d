import type { Entry } from '../rows/entries';
import { countLetters } from '../rows/words';

/** "2 @ 3.99", "3 AT 1 FOR 0.98", "1 @ 2/5.00", "2 Ea. @ 1/ 1.48" and "4 x $0.89". The @ is often misread. */
const COUNT_AT_PRICE =
  /(?<![\d.])(\d\d?)\s*(?:EA\.?|QTY)?\s*(?:@|AT|[xX*aeQ&])\s*(?:(\d\d?)\s*(?:\/|F[O0]R)\s*)?[$S]?\s*(\d*\.\d\d)/i;
const WEIGHT = /\d\s*([l1I]bs?|kg|oz)\b.*(@|\/|\bAT\b)|\/\s*([l1I]b?|kg)\b(?!\.\d)|\d\.\d+\s*[l1I]bs?\s+\W*\d*\.\d\d/i;
const UNIT_WORDS =
  /[l1I]bs?|kg|oz|each|ea|qty|quantity|for|at|or|wt|net|per|manual|scale|sale|tare|price|was|now|reg/gi;
const MOST_UNITS = 48;

export function isWeight({ row }: Entry): boolean {
  return WEIGHT.test(row.text);
}

/** A row of counts, weights, codes and prices, which belongs to a name on another row. */
export function isNameless({ row, amount }: Entry): boolean {
  return (
    countLetters(
      row.text
        .slice(0, amount?.start)
        .replace(/\S*\d{6}\S{0,2}(?!\S)/g, (code) => (countLetters(code) > 4 ? code : ''))
        .replace(UNIT_WORDS, ''),
    ) < 3
  );
}

/** A row that ends in the price of one unit, and not in what the units come to. */
export function endsInUnitPrice({ row, amount, amounts }: Entry): boolean {
  return (
    amounts.length === 1 &&
    /(@|\bAT|\d ?[xX]|\d ?\/|F[O0]R)\s*[$S]?\s*$/.test(row.text.slice(0, amount?.start)) &&
    !WEIGHT.test(row.text)
  );
}

/** Each count and price for all of them that a row may be giving. */
function readingsOf({ row, amounts }: Entry): { count: number; cents: number }[] {
  const { text } = row;
  const readings: { count: number; cents: number }[] = [];
  const [, count, per = '1', price] = COUNT_AT_PRICE.exec(text) ?? [];
  if (count) {
    readings.push({ count: Number(count), cents: (Number(count) * 100 * Number(price)) / Number(per) });
    // "2 @ 2.99 or 2/5.00" is sold at either.
    const [, dealCount, deal] = /or\s*(\d)\s*\/\s*(\d*\.\d\d)/i.exec(text) ?? [];
    if (deal) readings.push({ count: Number(count), cents: (Number(count) * 100 * Number(deal)) / Number(dealCount) });
  }
  const [, forCount, forPrice] = /(?<![\d.])(\d\d?)\s*(?:\/|F[O0]R)\s*\$?(\d*\.\d\d)/i.exec(text) ?? [];
  if (forCount && !count) readings.push({ count: Number(forCount), cents: 100 * Number(forPrice) });
  // Columns of count and price, in any order.
  for (const [whole] of text.matchAll(/(?<![\d.,/])\d\d?(?![\d.,%/])/g)) {
    for (const { cents } of amounts) readings.push({ count: Number(whole), cents: Number(whole) * cents });
  }
  // With its @ lost or read as a digit, "2 @ 0.99" comes as "20.99" or "200.99".
  const [, run = '', fraction] = /^\W*(\d{1,5})\s*\.(\d\d)\D*$/.exec(text.replace(/(?<=\d) +(?=\d)/g, '')) ?? [];
  for (const skipped of run ? [1, 2] : []) {
    readings.push({ count: Number(run[0]), cents: Number(run[0]) * Number(`${run.slice(skipped)}${fraction}`) });
  }
  return readings;
}

/** A price by itself under an item, whose count was too faint to read, and which goes into `cents` a few times. */
export function impliedCount({ role, amounts: [only, ...others], label }: Entry, cents: number): number | null {
  const count =
    only && !only.isNegative && others.length === 0 && role === 'plain' && label.length < 3 ? cents / only.cents : 0;
  return Number.isInteger(count) && count > 1 && count < 10 ? count : null;
}

/** How many units a row says there are, where its count and price come to `cents`. */
export function countFor(entry: Entry, cents: number): number | null {
  if (isWeight(entry)) return null;
  const fits = readingsOf(entry).find(
    ({ count, cents: all }) => count > 1 && count <= MOST_UNITS && Math.abs(all - cents) < 1.5,
  );
  return fits?.count ?? null;
}

/** "2 QTY", "2@", "QTY 2" or "x2" on an item's row, with no price for one. */
export function statedCount(text: string): number | null {
  const [, before, after, times] =
    /(?<![\d.])(\d\d?)\s*(?:QTY|@(?=\s*[a-z]{3}))|QTY\W*(\d\d?)(?![\d.])|\s[xX](\d\d?)\s(?![a-z]{2})/i.exec(text) ?? [];
  return Number(before ?? after ?? times) || null;
}
