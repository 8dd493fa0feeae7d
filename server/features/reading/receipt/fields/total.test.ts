import { expect, test } from 'vitest';
import { findingsIn } from '../testing/typedPage';

test.each([
  '**** BALANCE',
  'BALANCE DUE',
  'AMOUNT DUE',
  'TOTAL PURCHASE',
  'T O T A L',
  'T0TA1',
  'Balance to pay',
  'Total w/Tax',
  'Counter Total',
  'Total for this visit',
  'Total (3 items)',
])('%s is the total', (label) => {
  expect(findingsIn(`MILK             3.00\n${label}   3.21`).totalCents?.value).toBe(321);
});

test.each([
  [
    'savings, tax and counts called total',
    `
    MILK                            3.00
    SUBTOTAL                        3.00
    TOTAL TAX                       0.21
    TAX TOTAL                       0.21
    TOTAL                           3.21
    TOTAL SAVINGS                   9.50
    TOTAL NUMBER OF ITEMS SOLD         1`,
    321,
  ],
  [
    'tax and balance on one row',
    `
    MILK                            3.00
    **** TAX  .21  BAL              3.21
    CASH                            5.00
    CHANGE                          1.79`,
    321,
  ],
  [
    'a total before tax, and one after',
    `
    MILK                            3.00
    Order Total                     3.00
    Sales Tax                       0.21
    Grand Total                     3.21`,
    321,
  ],
  [
    'a coupon after the first total',
    `
    MILK                            5.00
    BALANCE                         5.00
    MFR COUPON                      1.00-
    BALANCE                         4.00`,
    400,
  ],
  [
    "cash back in the card's total",
    `
    MILK                            3.00
    BALANCE                         3.21
    PURCHASE: 3.21
    CASHBACK: 20.00
    TOTAL: 23.21
    DEBIT                          23.21
    CHANGE                         20.00`,
    321,
  ],
  [
    'cash back on one row with the total',
    `
    MILK                            3.00
    BALANCE                         3.21
    CASHBACK: 20.00  TOTAL: 23.21
    DEBIT                          23.21
    CHANGE                         20.00`,
    321,
  ],
  [
    'two tenders, and what is left on a card',
    `
    MILK                           13.00
    TOTAL                          13.00
    EBT FOOD                       10.00
    BALANCE DUE                     3.00
    CASH                            5.00
    CHANGE                          2.00
    BALANCE                        88.12`,
    1300,
  ],
  [
    'suggested tips',
    `
    SOUP                           10.00
    Subtotal                       10.00
    Tax                             1.00
    Total                          11.00
    Suggested gratuity
    18%  Tip 1.80  Total 12.80
    Tip (20%)                       2.00
    Total                          13.00`,
    1100,
  ],
  [
    'no label, where the sums agree',
    `
    MILK                            3.00
    SUBTOTAL                        3.00
    TAX                             0.21
                                    3.21
    CASH                            5.00
    CHANGE                          1.79`,
    321,
  ],
  [
    'a misread total that the sums and the card outvote',
    `
    MILK                            3.00
    SUBTOTAL                        3.00
    TAX                             0.21
    TOTAL                           8.21
    VISA                            3.21`,
    321,
  ],
  [
    'thousands',
    `
    FREEZER                     1,099.00
    TOTAL                      $1,175.93`,
    117593,
  ],
  [
    'a receipt cut off at its subtotal',
    `
    MILK                            3.00
    SUBTOTAL                        3.00
    TAX                             0.21`,
    null,
  ],
  [
    'a refund',
    `
    MILK                            3.00-
    SUBTOTAL                        3.00-
    TOTAL                           3.00-
    VISA TEND                       3.00-`,
    null,
  ],
  [
    'an exchange that ends in a refund',
    `
    BREAD                          $2.00
    STEAK                         -$9.00
    TOTAL                         -$7.00
    VISA                           $7.00`,
    null,
  ],
  [
    'a dash before the total',
    `
    MILK                            3.00
    TOTAL - 3.21`,
    321,
  ],
  [
    'cash alone',
    `
    MILK                            3.00
    CASH                            5.00`,
    null,
  ],
  [
    'two totals with nothing to choose by',
    `
    MILK                            3.00
    TOTAL                           3.21
    TOTAL                           8.21`,
    null,
  ],
  [
    'a total that has lost a digit',
    `
    MILK                           13.00
    SUBTOTAL                       13.00
    TOTAL                           3.91`,
    null,
  ],
  [
    'amounts that are not dollars',
    `
    MILCH                           1,09
    BROT                            2,49
    TOTAL                           3,58`,
    null,
  ],
])('%s', (_, print, expected) => {
  expect(findingsIn(print).totalCents?.value ?? null).toBe(expected);
});
