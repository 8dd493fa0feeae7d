import { signed } from './amounts';
import { type Entry, isPriced, type PricedEntry } from './entries';
import type { Role } from './roles';
import type { Sections } from './sections';

// Every amount from the subtotal down may be the total. Each gets points for what speaks for it, and the best is
// taken if it has enough and leads clearly.
const POINTS = { label: 4, laterLabel: 3, vagueLabel: 1.5, arithmetic: 3.5, lines: 2.5, payment: 2.5, repeat: 1 };
const ENOUGH = 2.9;
const CLEAR_LEAD = 0.9;
/** A total with this many points has been confirmed by something besides its label. */
const CONFIRMED = 6;
const SURE_CHANCE = 0.8;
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
  const running = tenders.map((_, at) => tenders.slice(0, at + 1).reduce((sum, cents) => sum + cents));
  return [...running, ...tenders.slice(-1)].map((cents) => cents - change);
}

function labelPoints(entry: PricedEntry, { sums }: Sections): number {
  const legibility = entry.amount.chance < SURE_CHANCE ? 0.6 : 1;
  if (entry.role === 'otherTotal') return POINTS.vagueLabel * legibility;
  if (entry.role === 'charged') return POINTS.laterLabel * legibility;
  if (entry.role !== 'total') return 0;
  // After the payment, a balance is what is left on a card or still to pay.
  if (!sums.includes(entry)) return entry.label.includes('BAL') ? 0 : POINTS.laterLabel * legibility;
  return POINTS.label * legibility;
}

function pointsFor(cents: number, sections: Sections, lineSums: number[]): number {
  const { sums, payment } = sections;
  const closing = [...sums, ...payment];
  const printed = closing.filter(isPriced).filter((entry) => entry.amount.cents === cents && entry.role !== 'subtotal');
  const bases = withRole(sums, 'subtotal', 'total');
  const upTo = (entry: Entry, from: number): Entry[] =>
    sums.slice(from, sums.includes(entry) ? sums.indexOf(entry) : undefined);
  const follows = (base: PricedEntry, entry: PricedEntry): boolean =>
    closing.indexOf(base) < closing.indexOf(entry) &&
    sumsFrom(base.amount.cents, upTo(entry, sums.indexOf(base) + 1)).includes(entry.amount.cents);

  // A total that tax or cash back is then added to, or that has cash back in it, is not what the goods cost.
  const later = withRole(sums, 'total').filter(({ amount }) => amount.cents !== cents);
  if (printed.some((entry) => bases.includes(entry) && later.some((other) => follows(entry, other)))) return 0;
  const others = centsOf(withRole(closing, 'total', 'charged', 'tender'));
  if (centsOf(withRole(closing, 'cashBack')).some((cashBack) => others.includes(cents - cashBack))) return 0;

  const addsUp = printed.some((entry) =>
    bases.some((base) => (base.role === 'subtotal' || base.amount.cents !== cents) && follows(base, entry)),
  );
  const linesAddUp = lineSums.some((sum) => printed.some((entry) => sumsFrom(sum, upTo(entry, 0)).includes(cents)));
  const repeats = withRole(printed, 'total', 'charged', 'tender').length - 1;
  return (
    Math.max(...printed.map((entry) => labelPoints(entry, sections))) +
    (addsUp ? POINTS.arithmetic : linesAddUp ? POINTS.lines : 0) +
    (amountsPaid(payment).includes(cents) ? POINTS.payment : 0) +
    POINTS.repeat * Math.max(0, Math.min(2, repeats))
  );
}

/** `lineSums` are what the purchases may add up to. */
export function findTotal(sections: Sections, lineSums: number[]): Total | null {
  const candidates = withRole(
    [...sections.sums, ...sections.payment],
    'total',
    'otherTotal',
    'charged',
    'tender',
    'plain',
  );
  const [best, second] = candidates
    .filter((entry, at) => centsOf(candidates).indexOf(entry.amount.cents) === at)
    .map((entry) => ({ entry, points: pointsFor(entry.amount.cents, sections, lineSums) }))
    .sort((a, b) => b.points - a.points);
  if (!best || best.points < ENOUGH || best.points - (second?.points ?? 0) < CLEAR_LEAD) return null;
  return { entry: best.entry, isConfirmed: best.points >= CONFIRMED };
}
