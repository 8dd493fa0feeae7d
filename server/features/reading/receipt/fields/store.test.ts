import { expect, test } from 'vitest';
import { findingsIn } from '../testing/typedPage';

const storeIn = (header: string, footer = '', item = 'MILK') =>
  findingsIn(`${header}\n${item}     3.00\nTOTAL    3.00\n${footer}`).storeName?.value ?? null;

test.each([
  ['TRADER J0E S', '', "Trader Joe's"],
  ['WHOLE\nFOODS\nMARKET', '', 'Whole Foods Market'],
  ['Wal*Mart Supercenter', '', 'Walmart'],
  ['Albertsans', '', 'Albertsons'],
  ['ALDI\nStore #12', '', 'ALDI'],
  ['Welcome to Vons', '', 'Vons'],
  ['EXPECT MORE. PAY LESS.', '', 'Target'],
  ['', 'Thank you for shopping at Publix', 'Publix'],
  ['', 'www.heb.com/survey', 'H-E-B'],
  ['Ralphs', 'www.krogerfeedback.com\nJobs at kroger.com', 'Ralphs'],
  ['', 'Thank you for shopping Vons\nwww.albertsons.com', 'Vons'],
  ['SAFEWAY', 'Earn fuel points at Chevron\nTry our Starbucks', 'Safeway'],
  ['CORNER MARKET #12\n1200 Main Street', '', 'CORNER MARKET'],
  ['Green Valley\nFOODS\n(541) 555-0142', '', 'Green Valley FOODS'],
  ['Welcome to Hilltop Grocer!', '', 'Hilltop Grocer'],
  ['Hilltop Grocer\n12 Kroger Drive', '', 'Hilltop Grocer'],
  ['Giant Oak Farm\n1200 Main Street', '', 'Giant Oak Farm'],
  ['Marshall Street Deli\n1200 Main Street', '', 'Marshall Street Deli'],
  ['Hilltop Grocer\n1200 Main Street', 'www.geraldine.com\nwww.crossroads.com', 'Hilltop Grocer'],
  ['Park Mart\n1200 Main Street', '', 'Park Mart'],
  ['Seafood Town\n1200 Main Street', '', 'Seafood Town'],
  ['Hilltop Grocer\n100 Old Navy Rd, Salem', '', 'Hilltop Grocer'],
  ['Hilltop Grocer\n1200 Main Street\nCashier: Ralph S', '', 'Hilltop Grocer'],
  ['Hilltop Grocer\n1200 Main Street\nManager Randall S.', '', 'Hilltop Grocer'],
  ['Schnucks St. Peters', '', 'Schnucks'],
  ['Hilltop Market\n01/04/2027', '', 'Hilltop Market'],
  ['MEAT MARKET', '', null],
  ['FROZEN FOODS', '', null],
  ['1200 Main Street\nSpringfield, OR 97477', '', null],
  ['Fresh for all the family\n1200 Main Street', '', null],
  ['CUSTOMER COPY\n1200 Main Street', 'Thank you for shopping with us', null],
  ['PRODUCE', 'You hit your savings target', null],
])('"%s" above and "%s" below is %s', (header, footer, expected) => {
  expect(storeIn(header, footer)).toBe(expected);
});

test('a brand that was bought is not the store', () => {
  expect(storeIn('', '', 'STARBUCKS COFFEE')).toBeNull();
  expect(storeIn('STARBUCKS COFFEE\n  2 @ 1.50   3.00')).toBeNull();
});

test('text with no prices names no store of its own', () => {
  expect(findingsIn('Lost Cat\n1200 Main Street').storeName).toBeNull();
});
