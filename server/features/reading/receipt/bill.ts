import type { Page } from '../text/page';
import { type Row, rowsOf } from '../text/rows';
import { findTotal, type Total } from './fields/total';
import { chargesFor, DISCOUNT_POLICIES } from './lines/discounts';
import { type Charge, purchasesIn } from './lines/purchases';
import { usesDecimalCommas } from './rows/amounts';
import { type Entry, entriesOf } from './rows/entries';
import type { Role } from './rows/roles';
import { type Sections, sectionsOf } from './rows/sections';
import { countLetters } from './rows/words';

/** The money on a receipt. */
export type Bill = {
  entries: Entry[];
  sections: Sections;
  total: Total | null;
  charges: Charge[];
  /** The charges come to the subtotal, or to the total less tax. */
  addsUp: boolean;
  /** Its amounts are not dollars, so it has no total and no charges. */
  isForeign: boolean;
};

/** How far the prices may have slipped from their names, in heights of a line. */
const LEANS = [0.4, -0.4, 0.8, -0.8];

/** What the charges should come to, by each sum that is printed. */
function printedSums({ sums }: Sections, total: Total | null): number[] {
  const centsOf = (wanted: Role): number[] =>
    sums.flatMap(({ role, amount }) => (role === wanted && amount ? amount.cents : []));
  const taxes = centsOf('tax');
  const allTaxes = taxes.reduce((sum, cents) => sum + cents, 0);
  return [...centsOf('subtotal'), ...(total ? [allTaxes, ...taxes].map((tax) => total.entry.amount.cents - tax) : [])];
}

function billOf(rows: Row[]): Bill {
  const isForeign = usesDecimalCommas(rows);
  const entries = entriesOf(rows);
  const sections = sectionsOf(isForeign ? [] : entries);
  const purchases = purchasesIn(sections);
  const options = DISCOUNT_POLICIES.map((policy) => chargesFor(purchases, policy));
  const total = findTotal(
    sections,
    options.map(({ sum }) => sum),
  );
  const expected = printedSums(sections, total);
  const balanced = options.find(({ sum }) => expected.includes(sum));
  return { entries, sections, total, charges: (balanced ?? options[0])?.charges ?? [], addsUp: !!balanced, isForeign };
}

/** A wrong pairing leaves the last amount of a column with no words beside it. */
function strayAmounts({ entries }: Bill): number {
  return entries.filter(({ amount, row }) => amount && row.boxes.length === 1 && countLetters(row.text) < 3).length;
}

/** On creased paper, the right way to pair prices with names is the one in which the sums come out. */
export function billInRows(rowsAt: (lean: number) => Row[]): Bill {
  let best = billOf(rowsAt(0));
  for (const lean of LEANS) {
    if (best.isForeign || (best.total?.isConfirmed && best.addsUp)) break;
    const other = billOf(rowsAt(lean));
    const isBetter = other.total?.isConfirmed && (!best.total?.isConfirmed || other.addsUp);
    if (isBetter && strayAmounts(other) <= strayAmounts(best)) best = other;
  }
  return best;
}

export function findBill(page: Page): Bill {
  return billInRows((lean) => rowsOf(page, lean));
}
