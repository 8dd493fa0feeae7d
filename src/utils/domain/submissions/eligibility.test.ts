import { expect, test } from 'vitest';
import { checkEligibility } from './eligibility';

test.each([
  ['2027-03-09', false, 'Not eligible: 1 day past best-by'],
  ['2027-03-10', true, 'Eligible: on the best-by date'],
  ['2027-03-12', true, 'Eligible: 2 days before best-by'],
  ['2027-03-13', true, 'Eligible: 3 days before best-by'],
  ['2027-03-14', false, 'Not eligible: 4 days before best-by, and the most is 3'],
])('bought on March 10, best by %s', (bestBy, isEligible, message) => {
  expect(checkEligibility('2027-03-10', bestBy, { eligibilityDays: 3 })).toMatchObject({ isEligible, message });
});
