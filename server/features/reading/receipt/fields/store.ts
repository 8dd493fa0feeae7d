import type { Found } from '../../findings';
import { leastChance, type Row } from '../../text/rows';
import type { Bill } from '../bill';
import { type Entry, isPriced } from '../rows/entries';
import { isPersonal } from '../rows/personal';
import { countLetters, squash, words } from '../rows/words';
import { findChain } from './chainStore';

const MOST_HEADER_ROWS = 12;
/** A name that is on no list is taken as read, so each of its letters must be sure. */
const LEAST_CHANCE = 0.7;
const ROWS_ABOVE_ADDRESS = 3;

const GREETING =
  /^\W*(?:welcome\s*to|thanks?\s*(?:you)?\s*for\s*(?:(?:shopping|dining)\s*at|visiting|choosing))\W*(?!us\b|our\b)(.{3,})/i;
/** A street, a telephone number, a state and postcode, or a web address. */
const ADDRESS = [
  /^\W*\d{1,6}.*\b(st|street|ave?|avenue|rd|road|dr|drive|b[l1]vd|boulevard|way|hwy|highway|pkwy|ln|lane|p[l1]|plaza|pike|route|broadway)\b/i,
  /\(?\d{3}\)?[-. ]{0,2}\d{3}[-. ]\d{4}|\b[A-Z]{2}[ ,.]*\d{5}(-\d{4})?$|^www\./,
];
const NOT_A_NAME = words`
  WELCOME | THANK | RECEIPT | COPY | DUPLICATE | REPRINT | SURVEY | FEEDBACK | ORDER | INVOICE | ^STORE | MANAGER | DIRECTOR | ^OPEN
  | HOURS | ^TABLE | ^CHECK | ^SALE | ^DATE | ^(TEL|PHONE) | WWW | COM$ | YOU | EVERYDAY | PRICES`;
/** The second row of a name, or all that was read of one. */
const KIND_OF_STORE = words`
  ^(THE|AND|SUPER|FRESH|FOODS?|(SUPER)?MARKETS?|MARKETPLACE|GROCERY|WHOLESALE|PHARMACY|RESTAURANT|BAR|GRILL|CAFE|DELI|BAKERY|FARMERS|COOP){1,6}$`;

/** How a shop's name may end, and a department's does not. */
const SHOP = words`(?<!MEAT|FISH|SEAFOOD|PRODUCE)(MARKET(PLACE)?|GROCERS?|COOP)$`;

function cleanName(text: string): string {
  return text
    .replace(/\s*(#|\bno\.|\bstore\s*#?)\s*\d+.*$/i, '')
    .replace(/^[^a-z\d]+|[^a-z\d]+$/gi, '')
    .replace(/\s+/g, ' ');
}

/** A name has few digits and signs, and unlike a slogan it has a capital for each longer word. */
function mayBeName(row: Row): boolean {
  const name = cleanName(row.text);
  return (
    countLetters(name) >= Math.max(3, 0.7 * name.length) &&
    !/\d{3}|[^\w &'.,-]/.test(name) &&
    !/[a-z]{2} [a-z]{4,}/.test(name) &&
    !isPersonal(row.text) &&
    !NOT_A_NAME.test(squash(name)) &&
    !KIND_OF_STORE.test(squash(name))
  );
}

function isLegible(row: Row): boolean {
  const { x, y, width, height } = row.region;
  const isCutOff = Math.min(x, y, 1 - x - width, 1 - y - height) <= 0;
  return !isCutOff && leastChance(row, 0, row.text.length) >= LEAST_CHANCE;
}

/** "Welcome to …", or "Thank you for shopping at …". */
function greetedName(rows: Row[]): Found<string> | null {
  for (const row of rows.filter(isLegible)) {
    const text = GREETING.exec(row.text)?.[1]?.split(/[,!]/)[0];
    if (text && mayBeName({ ...row, text })) return { value: cleanName(text), region: row.region };
  }
  return null;
}

/** A store's name stands just above its address, and in the largest print there. */
function headingName(header: Row[]): Found<string> | null {
  const address = header.findIndex(({ text }, at) => at > 0 && ADDRESS.some((form) => form.test(text)));
  const above = header.slice(Math.max(0, address - ROWS_ABOVE_ADDRESS), Math.max(0, address));
  const tallest = Math.max(...above.map(({ height }) => height));
  const row = above.find((one) => one.height > 0.75 * tallest && mayBeName(one));
  if (!row || !isLegible(row)) return null;
  const next = above[above.indexOf(row) + 1];
  const kind = next && KIND_OF_STORE.test(squash(next.text)) ? ` ${next.text}` : '';
  return { value: cleanName(row.text + kind), region: row.region };
}

/** A receipt that was sent by mail may have no address, and then its first row counts if it names a shop. */
function shopName([row]: Row[]): Found<string> | null {
  if (!row || !isLegible(row) || !mayBeName(row)) return null;
  const value = cleanName(row.text);
  return SHOP.test(squash(value)) ? { value, region: row.region } : null;
}

export function findStore({ entries, sections, charges }: Bill): Found<string> | null {
  const bought = charges.flatMap(({ purchase }) => [purchase.named, purchase.priced]);
  const first = entries.findIndex((entry) => isPriced(entry) || bought.includes(entry));
  const rowsOf = (some: Entry[]): Row[] => some.map(({ row }) => row);
  const header = rowsOf(entries.slice(0, first < 0 ? undefined : first).slice(0, MOST_HEADER_ROWS));
  const isPurchase = (entry: Entry): boolean =>
    bought.includes(entry) || (isPriced(entry) && sections.purchases.includes(entry));
  const footer = rowsOf(entries.slice(header.length).filter((entry) => !isPurchase(entry)));
  // Text with no price in it is not a receipt, and its first row is not a store.
  return (
    findChain(header, footer) ??
    (first < 0 ? null : (greetedName(header) ?? headingName(header) ?? greetedName(footer) ?? shopName(header)))
  );
}
