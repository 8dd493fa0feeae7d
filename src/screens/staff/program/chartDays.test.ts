import { expect, test } from 'vitest';
import { axisTop, chartDays } from './chartDays';

function span(today, dates, mostDays = 30) {
  const days = dates.map((date) => ({ date, claims: 1, shelfies: 0, spendCents: 80 }));
  const shown = chartDays({ today, startDate: '2027-01-01', endDate: '2027-03-31', days }, mostDays);
  return [shown[0].date, shown.at(-1).date, shown.length, shown.filter(({ claims }) => claims > 0).length];
}

test('the chart runs from the first claim to today, with its quiet days', () => {
  expect(span('2027-01-20', ['2027-01-05', '2027-01-09'])).toEqual(['2027-01-05', '2027-01-20', 16, 2]);
});

test('it shows at least a week, and no more than fits', () => {
  expect(span('2027-01-20', ['2027-01-20'])).toEqual(['2027-01-14', '2027-01-20', 7, 1]);
  expect(span('2027-03-20', ['2027-01-05', '2027-03-09'])).toEqual(['2027-02-19', '2027-03-20', 30, 1]);
});

test("it takes in a shopper's tomorrow, but not a wrong clock's", () => {
  expect(span('2027-01-20', ['2027-01-21', '2099-01-01'])).toEqual(['2027-01-15', '2027-01-21', 7, 1]);
});

test('it stops when claims have closed', () => {
  expect(span('2028-01-01', ['2027-03-30'])).toEqual(['2027-03-30', '2027-04-07', 9, 1]);
});

test('an axis ends on a round number that can be halved', () => {
  expect([0, 1, 3, 9, 10, 11, 250, 7001].map(axisTop)).toEqual([2, 2, 4, 10, 10, 20, 300, 8000]);
});
