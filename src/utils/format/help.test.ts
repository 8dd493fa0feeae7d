import { expect, test } from 'vitest';
import { checkEligibility } from '../domain/submissions/eligibility';
import { howNearBestBy, qualifyingDates } from './help';

test('a narrow tile cannot break a line between a month and its day', () => {
  expect(qualifyingDates({ eligibilityDays: 3 }, '2027-01-05').split(' ')).toEqual(['Jan\u00a05', 'to', 'Jan\u00a08']);
});

test('a program that takes only the best-by date itself does not speak of 0 days', () => {
  const program = { eligibilityDays: 0 };
  expect(howNearBestBy(program)).toBe('On its best-by date');
  expect(checkEligibility('2027-01-05', '2027-01-06', program).message).toMatch(/only the day itself counts$/);
});
