import { formatCents } from '../domain/money/money';

export type ShownTerms = {
  availableCents: number;
  last4: string | null;
  pendingCents?: number;
  minPayoutCents?: number;
};

const AMOUNT_NAMES = [
  ['availableCents', 'Your balance'],
  ['pendingCents', 'Your pending total'],
] as const;

/** A minimum of one cent is none. */
function describeNewMinimum(from = 1, to = 1): string {
  if (to === 1) return 'There is no longer a minimum withdrawal.';
  if (from === 1) return `There is now a minimum withdrawal of ${formatCents(to)}.`;
  return `The minimum withdrawal went from ${formatCents(from)} to ${formatCents(to)}.`;
}

/** What has changed since a question was asked, in sentences. Empty when nothing has. */
export function describeChanges(before: ShownTerms, now: ShownTerms): string {
  const sentences = AMOUNT_NAMES.flatMap(([amount, name]) => {
    const [from = 0, to = 0] = [before[amount], now[amount]];
    return from === to ? [] : [`${name} went from ${formatCents(from)} to ${formatCents(to)}.`];
  });
  if (before.minPayoutCents !== now.minPayoutCents) {
    sentences.push(describeNewMinimum(before.minPayoutCents, now.minPayoutCents));
  }
  if (before.last4 !== now.last4) {
    sentences.push(now.last4 ? `Your bank account now ends in ${now.last4}.` : 'Your bank account was removed.');
  }
  return sentences.join(' ');
}
