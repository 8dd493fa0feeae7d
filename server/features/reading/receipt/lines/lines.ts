import type { ReceiptLine } from '../../findings';
import { regionAround } from '../../text/geometry';
import type { Entry } from '../rows/entries';
import { isOfCardOrMember } from '../rows/personal';
import { countLetters } from '../rows/words';
import { printedCode, toGtins } from './productCodes';
import type { Charge, Purchase } from './purchases';
import { countFor, impliedCount, isNameless, statedCount } from './quantities';

const LEADING_COUNT = /^(\d\d?) +(?=\D)/;
/** Not a size, as in "2 LB CARROTS". */
const LEADING_NUMBER = /^\d\d?(?= *[a-z])(?! *(LBS?|OZ|GAL|CT|PK|DOZ|LITER|LTR)\b)/i;

type LeadingNumbers = 'counts' | 'rowNumbers' | 'partOfName';

/** Where nearly every row starts with a number, it is a count, unless the store numbers its rows. */
function leadingNumbersOf(purchases: Purchase[]): LeadingNumbers {
  const numbers = purchases.flatMap(({ named }) => LEADING_NUMBER.exec(named.row.text)?.[0] ?? []).map(Number);
  if (numbers.length <= 0.6 * purchases.length || !numbers.includes(1)) return 'partOfName';
  return numbers.length > 2 && numbers.every((number, at) => number > (numbers[at - 1] ?? 0)) ? 'rowNumbers' : 'counts';
}

function quantityOf({ priced, named, details, above }: Purchase, hasCounts: boolean): number {
  const { cents } = priced.amount;
  const beside = [...details.slice(0, 2), above].filter((entry) => entry !== undefined).filter(isNameless);
  // A row's own amount cannot be the price of one unit.
  const own = { ...priced, amounts: priced.amounts.filter((amount) => amount !== priced.amount) };
  const stated = statedCount(named.row.text) ?? (hasCounts ? Number(LEADING_COUNT.exec(named.row.text)?.[1]) : null);
  return (
    [own, ...beside].map((entry) => countFor(entry, cents)).find(Boolean) ??
    (details[0] && impliedCount(details[0], cents)) ??
    (stated && (cents % stated === 0 || !hasCounts) ? stated : 1)
  );
}

/** The words of a row, without its counts, codes, prices and tax letters. */
function nameOf({ row, amount, amounts }: Entry, startsWithNumber: boolean): string {
  const first = amounts.find(({ start }) => countLetters(row.text.slice(0, start)) >= 3) ?? amount;
  return row.text
    .slice(0, first?.start)
    .replace(/\d{5,}[A-Z]{0,2}\b|\d{5,}|\d\d? *(@|QTY).*?(?=[a-z]{3}|$)|\$/gi, '  ')
    .split('  ')
    .filter((part) => countLetters(part) > 2 || (countLetters(part) > 0 && /\d/.test(part)))
    .join(' ')
    .replace(startsWithNumber ? /^\d\d?/ : /^(WT|SC|E|1) /, '')
    .replace(/[_\s]+/g, ' ')
    .replace(/^[^a-z\d]+|[^a-z\d%)]+$/gi, '');
}

export function toLines(charges: Charge[]): ReceiptLine[] {
  const items = charges.filter(
    ({ purchase, cents }) => !purchase.isFee && cents > 0 && !isOfCardOrMember(purchase.named.row.text),
  );
  const leading = leadingNumbersOf(items.map(({ purchase }) => purchase));
  const upcs = toGtins(items.map(({ purchase }) => printedCode([purchase.priced.row, purchase.named.row])));
  return items
    .map(({ purchase, cents }, at) => {
      const quantity = quantityOf(purchase, leading === 'counts');
      return {
        name: nameOf(purchase.named, leading !== 'partOfName'),
        priceCents: Math.round(cents / quantity),
        quantity,
        upc: upcs[at] ?? null,
        region: regionAround([purchase.named.row.region, purchase.priced.row.region]),
      };
    })
    .filter(({ name }) => name !== '');
}
