import { expect, test } from 'vitest';
import { parseReceipt } from '../parseReceipt';
import { findingsIn, linesOf, typedPage } from '../testing/typedPage';

test.each([
  [
    'a count after its item',
    `
    OAT MILK                        7.98 F
      2 @ 3.99
    LIMES                          $1.16
      4 @ $0.29
    RYE BREAD                       3.50 F
    SUBTOTAL                       12.64`,
    ['OAT MILK 2x399', 'LIMES 4x29', 'RYE BREAD 350'],
  ],
  [
    'a count before its item',
    `
    RYE BREAD                       3.50 F
    3 @ 4.99
    E  512345 FETA CUBES           14.97
    2 @ 2/5.00
    KALE                            5.00 F
    1 @ 2/3.00
    LEEKS                           1.50 F
    SUBTOTAL                       24.97`,
    ['RYE BREAD 350', 'FETA CUBES 3x499', 'KALE 2x250', 'LEEKS 150'],
  ],
  [
    'a count and the price on the row under the name',
    `
    SOUP  004100000287 F
      3 AT 1 FOR 0.98               2.94 N
    SALSA
      2 Ea. @ 1/ 1.48 F             2.96
    PEARS
      3 @ 3 FOR 5.00                5.00 F
    TOFU
      Qty 2  $2.29 ea              $4.58 F
    TOTAL                          15.48`,
    ['SOUP 3x98', 'SALSA 2x148', 'PEARS 3x167', 'TOFU 2x229'],
  ],
  [
    'a count on the row of its item',
    `
    2 QTY COTTAGE CHS               5.00 S
    BAGELS 3 @ 1.10                 3.30 F
    2 LITER COLA                    1.98 T
    12 GRAIN BREAD                  3.60 F
    TOTAL                          13.88`,
    ['COTTAGE CHS 2x250', 'BAGELS 3x110', '2 LITER COLA 198', '12 GRAIN BREAD 360'],
  ],
  [
    'counts at the start of every row',
    `
    1 COFFEE                        2.50
    2 SCONE                         6.00
    1 TEA                           2.00
    TOTAL                          10.50`,
    ['COFFEE 250', 'SCONE 2x300', 'TEA 200'],
  ],
  [
    'numbered rows',
    `
    1 TORTILLAS  F                  2.48
    2 QUESO DIP  F                  4.00
    3 ROMA TOMATO  FW               1.50
    TOTAL SALE                      7.98`,
    ['TORTILLAS 248', 'QUESO DIP 400', 'ROMA TOMATO 150'],
  ],
  [
    'a count too faint to read, beside the price of one',
    `
    SELTZER                         1.98
        0.99
    TOTAL                           1.98`,
    ['SELTZER 2x99'],
  ],
  [
    'a misread @',
    `
    SELTZER                         1.98
      2 0 0.99
    MINTS                           3.75
      31.25
    TOTAL                           5.73`,
    ['SELTZER 2x99', 'MINTS 3x125'],
  ],
  [
    'weights before and after their items',
    `
    1.31 lb @ 2.49 /lb
    WT  PLUMS                       3.26 F
    BANANAS  000000004011KF
      2.00 lb @ 1 lb /0.58          1.16 N
    YAMS                            2.10 F
      2.12 1b @ 0.99/1b
      Tare Weight 0.01 lb
    ONIONS
      1.50 LB @ 1 FOR 1.00          1.50 F
    TOTAL                           8.02`,
    ['PLUMS 326', 'BANANAS 116', 'YAMS 210', 'ONIONS 150'],
  ],
  [
    'discounts that are subtracted',
    `
    HUMMUS                          4.99 F
      BONUS BUY SAVINGS             1.00-F
      PRICE YOU PAY  3.99
    CIDER                           6.00 F
      Promotion                    -3.00 F
    E  700123 WALNUTS              12.99
    0000301234 /700123              3.00-
    BRIE                           $8.00 F
      Savings with Prime          ($0.80)
    SUBTOTAL                       24.18`,
    ['HUMMUS 399', 'CIDER 300', 'WALNUTS 999', 'BRIE 720'],
  ],
  [
    'a discount shared by the units',
    `
    YOGURT                          5.00 F
      4 @ 1.25
      STORE COUPON                  1.00-F
    TOTAL                           4.00`,
    ['YOGURT 4x100'],
  ],
  [
    'savings that are printed for information, with no sum to check',
    `
    BUTTER                          3.99 S
      Regular Price    5.49
      Card Savings     1.50-
    JAM  PC                         2.99 F
    SC  PLUS SAVINGS  0.50
    HONEY                           6.49 F
      You Saved  1.00
    1 RAISINS                       2.49F SAVED .50`,
    ['BUTTER 399', 'JAM 299', 'HONEY 649', 'RAISINS 249'],
  ],
  [
    'columns of price and price paid',
    `
                          Price  You Pay
    2113007001  KEFIR     4.99      3.99 S
      Member Savings -1.00
    2113007002  2@ EGGS   7.00      6.00 S
      Member Savings -1.00
    BALANCE                         9.99`,
    ['KEFIR 399', 'EGGS 2x300'],
  ],
  [
    'a saving with a minus, which the subtotal shows was not subtracted',
    `
    BUTTER                          3.99 F
      Savings                      -1.50
    MILK                            2.00 F
    SUBTOTAL                        5.99`,
    ['BUTTER 399', 'MILK 200'],
  ],
  [
    'a saving with no minus, which the subtotal shows was subtracted',
    `
    BUTTER                          3.99 F
      Discount                      1.50
    MILK                            2.00 F
    SUBTOTAL                        4.49`,
    ['BUTTER 249', 'MILK 200'],
  ],
  [
    'a price on the row of its markdown',
    `
    STEAK TIPS
      was 9.99  now                 6.99 F
    CHICKPEAS
      Reg $1.99  Sale              $1.49 F
    SUBTOTAL                        8.48`,
    ['STEAK TIPS 699', 'CHICKPEAS 149'],
  ],
  [
    'deposits, bags and voided items',
    `
    GINGER ALE                      5.99 B
      CRV SODA 6PK                  0.30 B
      Club Savings                  1.00-
    OLIVES                          4.29 F
    PICKLES                         3.00 F
    ** VOIDED ENTRY **
    OLIVES                          4.29-F
    BOTTLE DEPOSIT                  0.10
    PAPER BAG                       0.10
    SUBTOTAL                        8.49`,
    ['GINGER ALE 499', 'PICKLES 300'],
  ],
  [
    'a subtotal taken halfway',
    `
    RICE                            2.00 N
          SUBTOTAL                  2.00
    BEANS                           1.00 N
          SUBTOTAL                  3.00
             TOTAL                  3.00`,
    ['RICE 200', 'BEANS 100'],
  ],
  [
    'products named like sums, payments and fees',
    `
    COLGATE TOTAL                   4.00 T
    SMART BALANCE                   4.00 F
    TOTAL 2% YOGURT                 4.00 F
    CASHEWS                         4.00 F
    CHICKEN TENDERS                 4.00 F
    PORK TEND                       4.00 F
    LIP BALM                        4.00 T
    CRUNCHY TOFFEE                  4.00 F
    EYE OF ROUND                    4.00 F
    BLEND BALSAMIC                  4.00 F
    STEAK TIPS                      4.00 F
    TEA BAGS                        4.00 F
    SUBTOTAL                       48.00`,
    [
      'COLGATE TOTAL 400',
      'SMART BALANCE 400',
      'TOTAL 2% YOGURT 400',
      'CASHEWS 400',
      'CHICKEN TENDERS 400',
      'PORK TEND 400',
      'LIP BALM 400',
      'CRUNCHY TOFFEE 400',
      'EYE OF ROUND 400',
      'BLEND BALSAMIC 400',
      'STEAK TIPS 400',
      'TEA BAGS 400',
    ],
  ],
  [
    'names above their codes, with values for returns',
    `
    TRAIL MIX 9OZ
      04902200001  A                3.99 SALE
      REGULAR PRICE 4.99
      REWARDS SAVINGS 1.00
      RETURN VALUE 3.99
    PRETZELS
      04902200002                   3.00
      2 @ 1.79 or 2/3.00
      RETURN VALUE 1.50 ea
    TOTAL                           6.99`,
    ['TRAIL MIX 9OZ 399', 'PRETZELS 2x150'],
  ],
  [
    'tax letters before the price, and departments between items',
    `
    GROCERY                        $5.78
    212080143  PITA CHIPS  NF      $3.19
      Regular Price $3.99
    284060377  CREAM  NF           $2.59
    HOME                           $4.00
    253010001  SPONGES  T          $4.00
    SUBTOTAL                       $9.78`,
    ['PITA CHIPS 319', 'CREAM 259', 'SPONGES 400'],
  ],
])('%s', (_, print, expected) => {
  expect(linesOf(findingsIn(print))).toEqual(expected);
});

test.each([
  ['without check digits', ['003600029145', '004210000526']],
  ['with check digits', ['036000291452', '042100005264']],
  ['without leading zeros', ['3600029145', '4210000526']],
])('codes printed %s give the barcodes', (_, [first, second]) => {
  const { lines } = findingsIn(`
    TISSUES  ${first}  1.00
    GUM      ${second}  1.00
    BANANAS  000000004011  1.00`);
  expect(lines.map(({ upc }) => upc)).toEqual(['00036000291452', '00042100005264', null]);
});

test.each([0.7, -0.7])('prices that a crease has moved by %s of a row stay with their names', (drop) => {
  const print = `
    APPLES                          1.00
    CHEESE                          2.00
    WALNUTS                         4.00
    SUBTOTAL                        7.00
    TAX                             0.50
    TOTAL                           7.50`;
  const page = typedPage(print, ({ centre: { x, y }, ...frame }) => ({
    ...frame,
    centre: { x, y: x > 400 ? y + drop * frame.height : y },
  }));
  const { findings } = parseReceipt(page);
  expect(linesOf(findings)).toEqual(['APPLES 100', 'CHEESE 200', 'WALNUTS 400']);
  expect(findings.totalCents?.value).toBe(750);
});

test.each([
  'MEMBER 111222333444',
  'Member: Pat Example',
  'VISA ************4242',
  'XXXXXXXXXXXX4242',
  'Card ending in 4242',
  'EXAMPLE/PAT',
  'Welcome back, Pat',
  'Hi Pat!',
  'Rewards ID 5550142',
  'pat@example.com',
])('"%s" names neither a line nor the store', (personal) => {
  const findings = findingsIn(`
    ${personal}
    1200 Main Street
    ${personal}
    2 @ 1.00                   2.00
    MILK                       3.00
    MEMBER 111222333444        5.00
    ACCT ****4242              5.00`);
  expect(findings.storeName).toBeNull();
  expect(linesOf(findings).join()).not.toMatch(/pat|example|4242|1112|5550|member/i);
  expect(linesOf(findings)).toContain('MILK 300');
});
