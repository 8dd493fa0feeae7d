import { type Entry, isPriced, SUMS } from './entries';
import type { Role } from './roles';
import { words } from './words';

/** A receipt from the top down. Where no sum was read, all its rows are `purchases`. */
export type Sections = {
  purchases: Entry[];
  /** Subtotal, tax and total. */
  sums: Entry[];
  /** Tenders, change, the card's slip and the footer. */
  payment: Entry[];
};

const PAYMENTS: Role[] = ['tender', 'change', 'charged', 'cashBack'];

/** What follows this has totals of its own, which nobody paid. */
const TIP_GUIDE = words`SUGGEST | (TIP|GRATUITY)(GUIDE|EXAMPLE|CALC) | CONVENIENCE`;

function indexOrEnd(entries: Entry[], from: number, test: (entry: Entry, at: number) => boolean): number {
  const found = entries.findIndex((entry, at) => at >= from && test(entry, at));
  return found < 0 ? entries.length : found;
}

export function sectionsOf(entries: Entry[]): Sections {
  const firstPrice = indexOrEnd(entries, 0, isPriced);
  const firstSum = indexOrEnd(entries, firstPrice, (entry) => SUMS.includes(entry.role) && isPriced(entry));
  // A gift card or a check may be bought, so a payment comes after a sum if there is one.
  const isPayment = (entry: Entry, at: number): boolean =>
    (PAYMENTS.includes(entry.role) && isPriced(entry)) ||
    (TIP_GUIDE.test(entry.label) && entries.slice(firstSum, at).some(({ role }) => role === 'total'));
  const payment = indexOrEnd(entries, firstSum < entries.length ? firstSum : firstPrice, isPayment);
  // A cashier may take a subtotal and then scan more, and some stores print a tax under the item that bears it.
  const total = Math.min(
    payment,
    indexOrEnd(entries, firstPrice, ({ role }) => role === 'total'),
  );
  const subtotal = entries.findLastIndex(({ role }, at) => role === 'subtotal' && at < total);
  const lastPlain = entries.findLastIndex((entry, at) => entry.role === 'plain' && isPriced(entry) && at < total);
  const sums =
    subtotal >= 0
      ? subtotal
      : Math.min(
          total,
          indexOrEnd(
            entries,
            lastPlain,
            (entry) => entry.role === 'tax' || (entry.role === 'otherTotal' && isPriced(entry)),
          ),
        );
  return { purchases: entries.slice(0, sums), sums: entries.slice(sums, payment), payment: entries.slice(payment) };
}
