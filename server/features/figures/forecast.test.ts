import { expect, test } from 'vitest';
import { addDays } from '../../../src/utils/domain/calendarDate';
import { forecast } from './forecast';

const TODAY = '2027-03-20';

/** The last amount is today's. */
const spending = (...amounts) =>
  amounts
    .map((spendCents, index) => ({ date: addDays(TODAY, index + 1 - amounts.length), spendCents }))
    .filter(({ spendCents }) => spendCents > 0);

test.each([
  ['nothing yet', [], 1000, null, null],
  ['the first day, which is not over', [500], 1000, null, null],
  ['two whole days', [100, 300, 50], 1000, 200, '2027-03-22'],
  ['one cent more than three days take', [100, 300, 50], 1001, 200, '2027-03-23'],
  ['a busy today', [100, 300, 550], 1000, 200, '2027-03-21'],
  ['less than a day left', [100, 300, 0], 450, 200, TODAY],
  ['a budget that is already passed', [100, 300, 0], 100, 200, TODAY],
  ['only the last week, with its quiet days', [9000, 700, 0, 0, 0, 0, 0, 0, 0], 10_000, 100, '2027-03-22'],
  ['a week with no spending', [900, 0, 0, 0, 0, 0, 0, 0, 0], 1000, 0, null],
  ['no budget', [100, 300, 50], null, 200, null],
])('%s', (_name, amounts, budgetCents, dailyCents, runsOutOn) => {
  expect(forecast(spending(...amounts), budgetCents, TODAY)).toEqual({ dailyCents, runsOutOn });
});

test('a vast budget still gives a date', () => {
  expect(forecast(spending(1, 0), 10 ** 12, TODAY).runsOutOn).toMatch(/^2127-/);
});
