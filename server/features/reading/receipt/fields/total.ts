import { median } from '../../text/geometry';
import { signed } from '../rows/amounts';
import { type Entry, isPriced, type PricedEntry } from '../rows/entries';
import type { Role } from '../rows/roles';
import type { Sections } from '../rows/sections';

// Every amount from the subtotal down may be the total. Each gets points for what speaks for it, and the best is
// taken if it has enough and leads clearly.
const POINTS = {
  label: 4,
  laterLabel: 3,
  vagueLabel: 2.4,
  arithmetic: 3.5,
  lines: 2.5,
  payment: 2.5,
  repeat: 1,
  tooLow: -2.5,
};
const ENOUGH = 2.3;
const CLEAR_LEAD = 0.9;
/** A total with this many points has been confirmed by something besides its label. */
const CONFIRMED = 6;
const SURE_CHANCE = 0.75;
const ILLEGIBLE_SHARE = 0.6;
const MOST_CANDIDATES = 30;
const MOST_ADJUSTMENTS = 6;

export type Total = { entry: PricedEntry; isConfirmed: boolean };

function withRole(entries: Entry[], ...roles: Role[]): PricedEntry[] {
  return entries.filter(isPriced).filter(({ role, amount }) => roles.includes(role) && amount.cents > 0);
}

function centsOf(entries: PricedEntry[]): number[] {
  return entries.map(({ amount }) => amount.cents);
}

/** What `base` can come to with the rows after it. Some of those only repeat others, as a tax total does. */
function sumsFrom(base: number, rows: Entry[]): number[] {
  const adjustments = withRole(rows, 'tax', 'tip', 'fee', 'discount', 'plain', 'otherTotal', 'note')
    .slice(0, MOST_ADJUSTMENTS)
    .map(({ role, amount }) => (role === 'discount' || role === 'note' ? -amount.cents : signed(amount)));
  const sums = adjustments.reduce((found, cents) => found.flatMap((sum) => [sum, sum + cents]), [base]);
  return withRole(rows, 'tax').length > 0 ? sums.filter((sum) => sum !== base) : sums;
}

/** What the tenders came to, less the change. */
function amountsPaid(payment: Entry[]): number[] {
  const tenders = centsOf(withRole(payment, 'tender'));
  const [change = 0] = centsOf(withRole(payment, 'change', 'cashBack'));
  // Cash is handed over in round sums, so without the change it tells nothing.
  if (
    change === 0 &&
    withRole(payment, 'tender').some(({ label, amount }) => label.includes('CASH') && amount.cents % 100 === 0)
  ) {
    return [];
  }
  const running = tenders.map((_, at) => tenders.slice(0, at + 1).reduce((sum, cents) => sum + cents));
  return [...running, ...tenders.slice(-1)].map((cents) => cents - change);
}

function labelPoints(entry: PricedEntry, { sums }: Sections): number {
  if (entry.role === 'otherTotal') return POINTS.vagueLabel;
  if (entry.role === 'charged') return POINTS.laterLabel;
  if (entry.role !== 'total') return 0;
  if (sums.includes(entry)) return POINTS.label;
  // After the payment, a balance is what is left on a card or still to pay.
  return entry.label.includes('BAL') ? 0 : POINTS.laterLabel;
}

/** Whether `base`, which stands above the sums unless it is one of them, comes to `entry` by the rows between. */
function leadsTo(base: PricedEntry | number, entry: PricedEntry, { sums }: Sections): boolean {
  const [cents, from] = typeof base === 'number' ? [base, 0] : [base.amount.cents, sums.indexOf(base) + 1];
  const to = sums.includes(entry) ? sums.indexOf(entry) : sums.length;
  return from <= to && sumsFrom(cents, sums.slice(from, to)).includes(entry.amount.cents);
}

/** A total that tax is then added to, or that has cash back in it, is not what the goods cost. */
function isSuperseded(printed: PricedEntry[], cents: number, sections: Sections): boolean {
  const closing = [...sections.sums, ...sections.payment];
  const totals = withRole(sections.sums, 'total');
  const others = totals.filter((entry) => !printed.includes(entry));
  const amounts = centsOf(withRole(closing, 'total', 'charged', 'tender'));
  return (
    totals.some((entry) => printed.includes(entry) && others.some((other) => leadsTo(entry, other, sections))) ||
    centsOf(withRole(closing, 'cashBack')).some((cashBack) => amounts.includes(cents - cashBack))
  );
}

/** With nothing taken off, a total under the subtotal or under most prices has lost a digit, or is another row's. */
function isTooLow(cents: number, { purchases, sums }: Sections): boolean {
  const subtotals = withRole(sums, 'subtotal');
  const rows = subtotals.length > 0 ? sums : [...purchases, ...sums];
  if (rows.some(({ role, amount }) => role === 'discount' || amount?.isNegative)) return false;
  return cents < median(centsOf(subtotals.length > 0 ? subtotals.slice(-1) : withRole(purchases, 'plain')));
}

/** `printed` are the rows that give one amount. */
function pointsFor(printed: PricedEntry[], cents: number, sections: Sections, lineSums: number[]): number {
  if (isSuperseded(printed, cents, sections)) return 0;
  const comesFrom = (bases: (PricedEntry | number)[]): boolean =>
    bases.some((base) => printed.some((entry) => leadsTo(base, entry, sections)));
  const earlier = withRole(sections.sums, 'subtotal', 'total').filter((entry) => !printed.includes(entry));
  const arithmetic = comesFrom(earlier) ? POINTS.arithmetic : comesFrom(lineSums) ? POINTS.lines : 0;
  const repeats = Math.max(0, Math.min(2, withRole(printed, 'total', 'charged', 'tender').length - 1));
  const asPrinted =
    Math.max(...printed.map((entry) => labelPoints(entry, sections))) +
    (amountsPaid(sections.payment).includes(cents) ? POINTS.payment : 0) +
    POINTS.repeat * repeats;
  if (arithmetic > 0) return asPrinted + arithmetic;
  const isLegible = printed.some(
    ({ amount }) => amount.chance >= SURE_CHANCE && amount.end - amount.start > '.99'.length,
  );
  return asPrinted * (isLegible ? 1 : ILLEGIBLE_SHARE) + (isTooLow(cents, sections) ? POINTS.tooLow : 0);
}

/** Money that was given back is no purchase. A lone minus may be a dash, so the rows above must bear it out. */
function isRefund({ purchases, sums }: Sections): boolean {
  const balance = withRole(purchases, 'plain').reduce((sum, { amount }) => sum + signed(amount), 0);
  return balance < 0 && withRole(sums, 'total').some(({ amount }) => amount.isNegative);
}

/** `lineSums` are what the purchases may add up to. */
export function findTotal(sections: Sections, lineSums: number[]): Total | null {
  if (isRefund(sections)) return null;
  const closing = [...sections.sums, ...sections.payment];
  const candidates = withRole(closing, 'total', 'otherTotal', 'charged', 'tender', 'plain').slice(0, MOST_CANDIDATES);
  const [best, second] = [...new Set(centsOf(candidates))]
    .map((cents) => {
      const printed = candidates.filter(({ amount }) => amount.cents === cents);
      return { entry: printed[0] as PricedEntry, points: pointsFor(printed, cents, sections, lineSums) };
    })
    .sort((a, b) => b.points - a.points);
  if (!best || best.points < ENOUGH || best.points - (second?.points ?? 0) < CLEAR_LEAD) return null;
  return { entry: best.entry, isConfirmed: best.points >= CONFIRMED };
}
