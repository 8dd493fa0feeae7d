import { expect, test } from 'vitest';
import { describeChanges } from './termsChanges';

test.each([
  [1000, 1, 'There is no longer a minimum withdrawal.'],
  [1, 1000, 'There is now a minimum withdrawal of $10.00.'],
])('a minimum of one cent is told as none: %i to %i', (from, to, words) => {
  const terms = (minPayoutCents) => ({ availableCents: 401, last4: null, minPayoutCents });
  expect(describeChanges(terms(from), terms(to))).toBe(words);
});
