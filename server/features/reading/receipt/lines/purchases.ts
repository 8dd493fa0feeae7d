import { median } from '../../text/geometry';
import { type Entry, isPriced, type PricedEntry } from '../rows/entries';
import { isPersonal } from '../rows/personal';
import type { Sections } from '../rows/sections';
import { countLetters, words } from '../rows/words';
import { countFor, endsInUnitPrice, isNameless, isWeight } from './quantities';

/** One thing bought, with the rows that tell of it. */
export type Purchase = {
  priced: PricedEntry;
  named: Entry;
  /** The rows after it, up to the next purchase: counts, discounts and notes. */
  details: Entry[];
  /** The row before it, where some stores print a count. */
  above: Entry | undefined;
  /** A deposit or a bag. */
  isFee: boolean;
};

/** What a purchase cost, after its own discounts. */
export type Charge = { purchase: Purchase; cents: number };

/** Prices stand at the right. An amount that ends this many line heights short of them is a detail. */
const MOST_INDENT = 4;
const DEPARTMENT = words`
  ^(GROCERY|PRODUCE|DAIRY|MEAT|SEAFOOD|DELI|BAKERY|BAKEDGOODS|FROZEN|REFRIG|FOODS?|LIQUOR|GENMERCHANDISE|MISCELLANEOUS|NONEDIBLE|BULK|HOME|APPAREL|HEALTH|BEAUTY|AND)+$`;

function standsInPriceColumn(entry: PricedEntry, priced: PricedEntry[]): boolean {
  const at = priced.indexOf(entry);
  const rights = priced.slice(Math.max(0, at - 4), at + 5).map(({ row }) => row.right);
  const column = median(rights.filter((right) => right >= median(rights)));
  return entry.row.right > column - MOST_INDENT * entry.row.height;
}

function isCharge(entry: PricedEntry, priced: PricedEntry[]): boolean {
  if (entry.amount.isNegative || !['plain', 'fee'].includes(entry.role)) return false;
  if (isNameless(entry) && endsInUnitPrice(entry)) return false;
  // The price of a pound, with its unit misread.
  if (
    isWeight(entry) &&
    entry.amounts.length < 2 &&
    !/\/.*\d\.\d\d|\/.* \.\d\d/.test(entry.row.text.slice(0, entry.amount.end))
  )
    return !isNameless(entry);
  return standsInPriceColumn(entry, priced);
}

/** A department's heading may carry the sum of the items under it. */
function isDepartmentSum(entry: PricedEntry, following: PricedEntry[]): boolean {
  if (!DEPARTMENT.test(entry.label)) return false;
  const end = following.findIndex(({ label }) => DEPARTMENT.test(label));
  const items = following.slice(0, end < 0 ? undefined : end);
  return items.reduce((sum, { amount }) => sum + amount.cents, 0) === entry.amount.cents;
}

function canName(entry: Entry | undefined, charges: Entry[]): entry is Entry {
  if (!entry || charges.includes(entry) || (entry.role !== 'plain' && entry.role !== 'fee')) return false;
  return (
    !isNameless(entry) && countLetters(entry.label) >= 3 && !DEPARTMENT.test(entry.label) && !isPersonal(entry.row.text)
  );
}

/** Groups the rows above the sums into purchases. */
export function purchasesIn({ purchases: entries, sums }: Sections): Purchase[] {
  const priced = entries.filter(isPriced);
  const column = [...priced, ...sums.filter(isPriced)];
  const charges = priced.filter((entry) => isCharge(entry, column));
  const at = (entry: Entry, offset: number): Entry | undefined => entries[entries.indexOf(entry) + offset];
  const isCountOfNeighbour = (entry: PricedEntry): boolean =>
    isNameless(entry) &&
    entry.amounts.length === 1 &&
    [at(entry, -1), at(entry, 1)].some((other) => other?.amount && countFor(entry, other.amount.cents));
  const kept = charges.filter(
    (entry, index) => !isCountOfNeighbour(entry) && !isDepartmentSum(entry, charges.slice(index + 1)),
  );
  // Most stores print a name above a row of numbers, and some below it.
  const last = kept.findLast(isNameless);
  const namesFollow = kept.every(isNameless) && last && canName(at(last, 1), kept) && !at(last, 2) && kept.length > 1;

  return kept.map((entry, index) => {
    const nearby = namesFollow
      ? [at(entry, 1)]
      : [at(entry, -1), ...(kept.includes(at(entry, -1) as PricedEntry) ? [] : [at(entry, -2)])];
    const named = (isNameless(entry) && nearby.find((other) => canName(other, kept))) || entry;
    const next = kept[index + 1];
    return {
      priced: entry,
      named,
      details: entries.slice(entries.indexOf(entry) + 1, next && entries.indexOf(next)),
      above: at(entry, -1),
      isFee: named.role === 'fee',
    };
  });
}
