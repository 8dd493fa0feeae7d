import { expect, test } from 'vitest';
import { usualPaymentWait, usualReviewWait } from './progress';

test.each([
  [0, 'less than an hour'],
  [44, 'less than an hour'],
  [45, 'about 1 hour'],
  [200, 'about 3 hours'],
  [22 * 60, 'about 1 day'],
  [50 * 60, 'about 2 days'],
])('a wait of %i minutes is %s', (minutes, words) => {
  expect(usualReviewWait({ reviewMinutes: minutes, paymentMinutes: null })).toBe(`Review usually takes ${words}.`);
  expect(usualPaymentWait({ reviewMinutes: null, paymentMinutes: minutes })).toBe(`Payment usually takes ${words}.`);
});

test('nothing is said of what is not known yet', () => {
  expect(usualReviewWait(undefined)).toBeNull();
  expect(usualPaymentWait({ reviewMinutes: 5, paymentMinutes: null })).toBeNull();
});
