import { expect, test } from 'vitest';
import { findingsIn, linesOf } from '../testing/typedPage';

const BASKET = `
    E  700123 WALNUTS              12.00 F
    E  700456 OAT MILK              4.00 F
    E  700789 YOGURT                6.00 F`;

const linesWith = (row: string) => linesOf(findingsIn(`${BASKET}\n    ${row.padEnd(32)}1.00-\n    TOTAL   21.00`));

test.each([
  '$1 OFF $20 COUPON',
  '$1 OFF YOUR ORDER',
  'BASKET SAVINGS',
  'SENIOR DISCOUNT 5%',
  'EMPLOYEE DISC',
  'Military Discount',
  'BAG CREDIT',
  'BAG REFUND',
  'BOTTLE RETURN',
])('%s is not taken off the item that happens to be last', (row) => {
  expect(linesWith(row)).toEqual(['WALNUTS 1200', 'OAT MILK 400', 'YOGURT 600']);
});

test.each(['0000301234 / 700456', 'INST SV  OAT MILK', 'MFR COUPON OAT MILK'])(
  '%s is taken off the item that it names',
  (row) => expect(linesWith(row)).toEqual(['WALNUTS 1200', 'OAT MILK 300', 'YOGURT 600']),
);

test.each(['MFR COUPON', '$1 OFF', '50% OFF 12OZ', 'MGR SPECIAL', 'CPN 0000301234', 'SALAD BAG SAVINGS'])(
  '%s is taken off the item above it',
  (row) => expect(linesWith(row)).toEqual(['WALNUTS 1200', 'OAT MILK 400', 'YOGURT 500']),
);

test('a discount that names the item above it stays there, though an earlier name is part of that one', () => {
  const print = `
    CHEESE                          4.00 F
    CREAM CHEESE 8OZ                3.00 F
    COUPON CREAM CHEESE             1.00-`;
  expect(linesOf(findingsIn(print))).toEqual(['CHEESE 400', 'CREAM CHEESE 8OZ 200']);
});

test("an order's discount that is shared out under each item is that item's", () => {
  const print = `
    WALNUTS                        12.00 F
      Basket Savings                2.00-
    YOGURT                          6.00 F
      Basket Savings                1.00-`;
  expect(linesOf(findingsIn(print))).toEqual(['WALNUTS 1000', 'YOGURT 500']);
});
