import { expect, test } from 'vitest';
import { findingsIn, linesOf } from '../testing/typedPage';
import { roleOf } from './roles';

test.each([
  'ORGANIC PNUT BTR',
  'GARLIC PNKO',
  'PITA XL',
  'LAVA CC TART',
  'CAMEMBERT',
  'REG 2% MILK',
  'REG 80/20 BEEF',
  'ORIG 12OZ CHIPS',
  'YOGURT X4 PACK',
  'COLA X12 CANS',
])('%s is one item, and leaves its neighbours alone', (name) => {
  const print = `STEAK${' '.repeat(25)}9.00 F\n${name.padEnd(30)}4.80 F\nEGGS${' '.repeat(26)}3.00 F`;
  expect(linesOf(findingsIn(print))).toEqual(['STEAK 900', `${name} 480`, 'EGGS 300']);
});

test.each([
  ['MFRCPN', 'discount'],
  ['MFR C PN', 'discount'],
  ['ORGANIC PNUT BTR COUPON', 'discount'],
  ['$10 OFF', 'discount'],
  ['STATETAX 1', 'tax'],
  ['REG 2 FOR', 'regularPrice'],
])('%s is a %s, wherever its spaces fall', (printed, role) => {
  expect(roleOf(printed)).toBe(role);
});

test('a size at the start of every name is not a count', () => {
  const print = `
    1 GAL MILK                      3.00 F
    2 LB CARROTS                    2.00 F`;
  expect(linesOf(findingsIn(print))).toEqual(['GAL MILK 300', '2 LB CARROTS 200']);
});

test("a row of nothing but a till's words does not stall the reader", () => {
  expect(roleOf(`${'CARD5 '.repeat(60)}OF HONEY`)).toBe('plain');
  expect(roleOf(`TOTAL ${'11TEM5'.repeat(60)} OF HONEY`)).toBe('otherTotal');
});
