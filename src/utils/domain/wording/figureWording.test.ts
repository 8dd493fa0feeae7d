import { expect, test } from 'vitest';
import { budgetOutlook, formatMinutes, percentUsed } from './figureWording';

const BUDGET = { budgetCents: 10_000, usedCents: 4000, isSpent: false, dailyCents: 250, runsOutOn: '2027-03-25' };
const outlook = (changes, today = '2027-03-01') =>
  budgetOutlook({ today, startDate: '2027-01-01', endDate: '2027-03-31', budget: { ...BUDGET, ...changes } });

test.each([
  [{}, 'At $2.50 a day, the budget runs out on Mar 25, 2027.', true],
  [{ runsOutOn: '2027-03-01' }, 'At $2.50 a day, the budget runs out today.', true],
  [{ runsOutOn: '2027-04-08' }, 'At $2.50 a day, the budget lasts until claims close on Apr 7, 2027.', false],
  [{ isSpent: true }, 'The budget is spent.', true],
  [{ budgetCents: null, runsOutOn: null }, 'Spending runs at $2.50 a day.', false],
  [{ dailyCents: 0, runsOutOn: null }, 'Nothing was spent in the seven days before today.', false],
  [{ dailyCents: null, runsOutOn: null }, 'The rate of spending will show after the first day of claims.', false],
])('the outlook for %o', (changes, words, isShort) => {
  expect(outlook(changes)).toEqual({ words, isShort });
});

test('nothing is foretold once claims have closed', () => {
  expect(outlook({}, '2027-04-08')).toEqual({ words: 'Claims closed on Apr 7, 2027.', isShort: false });
});

test('a budget with a cent left is not all used', () => {
  expect(percentUsed({ ...BUDGET, usedCents: 9999 })).toBe(99);
  expect(percentUsed({ ...BUDGET, budgetCents: 0, usedCents: 0 })).toBe(100);
});

test('waits are given in the unit that suits them', () => {
  expect([0, 1, 59, 60, 210, 1500, 4300].map(formatMinutes)).toEqual([
    'under a minute',
    '1 minute',
    '59 minutes',
    '1 hour',
    '3.5 hours',
    '25 hours',
    '3 days',
  ]);
});
