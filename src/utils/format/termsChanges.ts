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
  ['minPayoutCents', 'The minimum withdrawal'],
] as const;

/** What has changed since a question was asked, in sentences. Empty when nothing has. */
export function describeChanges(before: ShownTerms, now: ShownTerms): string {
  const sentences = AMOUNT_NAMES.flatMap(([amount, name]) => {
    const [from = 0, to = 0] = [before[amount], now[amount]];
    return from === to ? [] : [`${name} went from ${formatCents(from)} to ${formatCents(to)}.`];
  });
  if (before.last4 !== now.last4) {
    sentences.push(now.last4 ? `Your bank account now ends in ${now.last4}.` : 'Your bank account was removed.');
  }
  return sentences.join(' ');
}
