import fc from 'fast-check';
import { expect, test } from 'vitest';
import { centsToDecimal, formatCents, parseAmount, parsePrice, percentOf } from './money';

test.each([
  ['4', 400],
  ['4.5', 450],
  ['$4.50', 450],
  ['4,50', 450],
  [' 4.50 ', 450],
  ['.99', 99],
  ['1,234.50', 123_450],
  ['1.234,50', 123_450],
  ['1\u00a0234,50', 123_450],
  ['$ 4.', 400],
  ['99¢', 99],
  ['４．５０', 450],
  ['10000', 1_000_000],
])('%j is %i cents', (typed, cents) => {
  expect(parsePrice(typed)).toEqual({ ok: true, value: cents });
});

test.each([
  ['1,234', /thousands or cents/],
  ['4.505', /two digits/],
  ['-1', /negative/],
  ['0', /more than \$0\.00/],
  ['', /Enter an amount/],
  ['.', /Enter an amount/],
  ['4 50', /in dollars/],
  ['1e3', /in dollars/],
  ['10000.01', /at most \$10,000\.00/],
  ['9'.repeat(400), /at most/],
])('%j is refused with its cause', (typed, cause) => {
  expect(parsePrice(typed)).toEqual({ ok: false, message: expect.stringMatching(cause) });
});

test('a reward, unlike a price, may be zero', () => {
  expect(parseAmount('0')).toEqual({ ok: true, value: 0 });
});

test('every amount that is shown reads back as itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1_000_000 }), (cents) => {
      expect(parsePrice(formatCents(cents))).toEqual({ ok: true, value: cents });
      expect(parsePrice(centsToDecimal(cents))).toEqual({ ok: true, value: cents });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('amounts are written with a sign, thousands and two decimals', () => {
  expect([5, 1000, 123_456_789, -80].map(formatCents)).toEqual(['$0.05', '$10.00', '$1,234,567.89', '-$0.80']);
});

test('halves round up', () => {
  expect(percentOf(405, 10)).toBe(41);
  expect(percentOf(404, 10)).toBe(40);
});
