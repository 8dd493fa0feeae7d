import { addDays, type CalendarDate, calendarDay } from '../calendarDate';
import { type Gtin, parseBarcode } from './barcode';

export type Gs1Product = { upc: Gtin; bestByDate: CalendarDate | null };

type Fields = Map<string, string>;

/** Best before, sell by and expiry, in the order in which they stand for the best-by date. */
const DATE_FIELDS = ['15', '16', '17'];
const SEPARATOR = '\x1d';
/** Fields that end without a separator, by the first two digits of their identifier, with the length of the whole. */
const FIXED_LENGTHS: [RegExp, number][] = [
  [/^00/, 20],
  [/^(0[1-3]|41)/, 16],
  [/^04/, 18],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
];

/** `YYMMDD`, where day 00 is the month's last. */
function dateOf(field = ''): CalendarDate | null {
  if (!/^\d{6}$/.test(field)) return null;
  const [year, month, day] = [0, 2, 4].map((at) => Number(field.slice(at, at + 2))) as [number, number, number];
  if (day > 0) return calendarDay(2000 + year, month, day);
  const first = calendarDay(2000 + year, month, 1);
  return first && addDays(`${addDays(first, 31).slice(0, 8)}01`, -1);
}

function bracketedFields(text: string): Fields {
  return new Map([...text.matchAll(/\((\d{2,4})\)([^(]*)/g)].map(([, name = '', value = '']) => [name, value.trim()]));
}

function scannedFields(text: string): Fields {
  const fields: Fields = new Map();
  for (let rest of text.replace(/^\][A-Za-z]\d/, '').split(SEPARATOR)) {
    while (rest !== '') {
      const length = FIXED_LENGTHS.find(([start]) => start.test(rest))?.[1] ?? rest.length;
      fields.set(rest.slice(0, 2), rest.slice(2, length));
      rest = rest.slice(length);
    }
  }
  return fields;
}

export function isLink(text: string): boolean {
  return /^https?:\/\//i.test(text);
}

function linkFields(link: string): Fields {
  const fields: Fields = new Map(
    [...link.matchAll(/[?&](\d\d)=(\d+)/g)].map(([, name = '', value = '']) => [name, value]),
  );
  const gtin = /^[^?#]*\/01\/(\d{8}|\d{12,14})(?:[/?#]|$)/.exec(link)?.[1];
  return fields.set('01', gtin?.padStart(14, '0') ?? '');
}

/**
 * The product and date in a GS1 DataBar, GS1-128 or GS1 DataMatrix code, with brackets as it is printed or without as a
 * scanner gives it, or in a Digital Link. Null if it names no product.
 */
export function parseGs1(text: string): Gs1Product | null {
  const fields = isLink(text) ? linkFields(text) : text.startsWith('(') ? bracketedFields(text) : scannedFields(text);
  const gtin = fields.get('01') ?? '';
  const upc = parseBarcode(gtin);
  if (gtin.length !== 14 || !upc.ok) return null;
  return { upc: upc.value, bestByDate: DATE_FIELDS.map((name) => dateOf(fields.get(name))).find(Boolean) ?? null };
}
