import type { ReceiptFindings } from '../findings';
import { regionAround } from '../text/geometry';
import type { Page, TextBox } from '../text/page';
import { type Row, rowsOf } from '../text/rows';
import { usesDecimalCommas } from './amounts';
import { chargesFor, DISCOUNT_POLICIES } from './discounts';
import { type Entry, entriesOf } from './entries';
import { toLines } from './lines';
import { findPurchaseDate } from './purchaseDate';
import { purchasesIn } from './purchases';
import { type Sections, sectionsOf } from './sections';
import { findStore } from './store';
import { findTotal } from './total';

export type ParsedReceipt = {
  findings: ReceiptFindings;
  isTotalConfirmed: boolean;
  /** The lines come to the subtotal, or to the total less tax. */
  linesAddUp: boolean;
  /** Boxes that a field depends on and nothing confirms, the most important first. */
  unconfirmed: TextBox[];
};

const LIKE_A_DATE =
  /\d[-/.]\S{1,2}[-/.]\d|\d\/\d{3}|\d{3}\/\d|\d:\d\d|\b(jan|feb|mar|apr|may|ju[nl1]|aug|sep|[o0]ct|nov|dec)[a-z]*\W*\d/i;

function boxesOf(entries: Entry[], like: RegExp): TextBox[] {
  return entries.flatMap(({ row }) => row.boxes).filter(({ text }) => like.test(text));
}

/** What the lines should come to, by each sum that is printed. */
function printedSums({ sums }: Sections, totalCents: number | undefined): number[] {
  const centsOf = (wanted: string): number[] =>
    sums.flatMap(({ role, amount }) => (role === wanted && amount ? amount.cents : []));
  const taxes = centsOf('tax');
  const allTaxes = taxes.reduce((sum, cents) => sum + cents, 0);
  return [...centsOf('subtotal'), ...(totalCents ? [allTaxes, ...taxes].map((tax) => totalCents - tax) : [])];
}

function parseRows(rows: Row[]): ParsedReceipt {
  const isForeign = usesDecimalCommas(rows);
  const entries = entriesOf(rows);
  const sections = sectionsOf(isForeign ? [] : entries);

  const purchases = purchasesIn(sections);
  const bills = DISCOUNT_POLICIES.map((policy) => chargesFor(purchases, policy));
  const total = findTotal(
    sections,
    bills.map(({ sum }) => sum),
  );
  const expected = printedSums(sections, total?.entry.amount.cents);
  const balanced = bills.find(({ sum }) => expected.includes(sum));
  const date = findPurchaseDate(rows, isForeign);
  const storeName = findStore(entries, [...sections.sums, ...sections.payment]);

  return {
    findings: {
      storeName,
      purchaseDate: date && { value: date.date, region: regionAround(date.boxes.map(({ region }) => region)) },
      totalCents: total && { value: total.entry.amount.cents, region: total.entry.row.region },
      minuteOfDay: date?.minuteOfDay ?? null,
      lines: toLines((balanced ?? bills[0])?.charges ?? []),
    },
    isTotalConfirmed: total?.isConfirmed ?? false,
    linesAddUp: balanced !== undefined,
    unconfirmed: [
      ...(date?.boxes ?? boxesOf(entries, LIKE_A_DATE)),
      ...(total?.isConfirmed ? [] : boxesOf([...sections.sums.slice(0, 8), ...sections.payment.slice(0, 4)], /./)),
      ...(storeName ? [] : boxesOf(entries.slice(0, 4), /[a-z]{3}/i)),
      ...(balanced ? [] : boxesOf(sections.purchases, /\d[.,:]\d|\.\d\d|^\W*\d{2,4}\D{0,3}$/)),
    ],
  };
}

/** How far the prices may have slipped from their names, in heights of a line. */
const LEANS = [0.4, -0.4, 0.8, -0.8];

function proofOf({ isTotalConfirmed, linesAddUp }: ParsedReceipt): number {
  return 2 * Number(isTotalConfirmed) + Number(linesAddUp);
}

/** On creased paper, the right way to pair prices with names is the one in which the sums come out. */
export function parseReceipt(page: Page): ParsedReceipt {
  let best = parseRows(rowsOf(page));
  for (const lean of LEANS) {
    if (best.isTotalConfirmed && best.linesAddUp) break;
    const other = parseRows(rowsOf(page, lean));
    if (other.isTotalConfirmed && proofOf(other) > proofOf(best)) best = other;
  }
  return best;
}
