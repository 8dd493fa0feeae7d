import { expect, test } from 'vitest';
import { receiptRows } from '../../../../commands/drawn/receiptPicture';
import { basketOf } from '../../testing/longReceipt';
import { parseBill } from '../parseReceipt';
import { findingsIn, linesOf, typedPage } from '../testing/typedPage';
import { joinPages } from './joinPages';

const YOGURT = { name: 'GREEK YOGURT', priceCents: 129 };
/** The first line of a basket is on this row. */
const TOP = 5;

const rowsFor = (lines) => receiptRows({ date: '2027-03-10', lines });
const joined = (...photos: string[][]) =>
  parseBill(joinPages(photos.map((rows) => typedPage(rows.join('\n'))))).findings;
const wholeLines = (rows) => linesOf(findingsIn(rows.join('\n')));

test.each([0, 1, 2, 5, 12])('lines in an overlap of %i rows count once, and each field knows its photo', (overlap) => {
  const rows = rowsFor(basketOf(40));
  const findings = joined(rows.slice(0, 18 + overlap), rows.slice(18, 34 + overlap), rows.slice(34));
  expect(linesOf(findings)).toEqual(wholeLines(rows));
  expect(findings).toMatchObject({
    storeName: { value: 'CORNER MARKET', region: { section: 0 } },
    purchaseDate: { value: '2027-03-10', region: { section: 2 } },
    totalCents: { value: findingsIn(rows.join('\n')).totalCents.value, region: { section: 2 } },
  });
  expect(findings.lines[22].region.section).toBe(1);
});

test('lines that are really alike all count, wherever the cut and however wide the overlap', () => {
  const basket = basketOf(12);
  const rows = rowsFor([...basket.slice(0, 6), YOGURT, YOGURT, YOGURT, ...basket.slice(6)]);
  for (let start = TOP + 3; start <= TOP + 10; start++) {
    for (let overlap = 0; overlap <= 4; overlap++) {
      const lines = linesOf(joined(rows.slice(0, start + overlap), rows.slice(start)));
      expect(lines, `${overlap} rows from row ${start}`).toEqual(wholeLines(rows));
    }
  }
});

test('lines that differ in one digit are not taken for each other, even with no sum to go by', () => {
  const lines = Array.from({ length: 30 }, (_, at) => ({ name: `PANTRY ITEM ${10 + at}`, priceCents: 199 }));
  const rows = rowsFor(lines).slice(0, TOP + 30);
  for (const overlap of [0, 2]) expect(joined(rows.slice(0, 20 + overlap), rows.slice(20)).lines).toHaveLength(30);
});

test('misread letters, and rows that an edge cuts through, do not hide an overlap', () => {
  const rows = rowsFor(basketOf(20)).slice(0, TOP + 20);
  const upper = [...rows.slice(0, 15), 'rrrcii LAKKUI  1.11'];
  const lower = [
    'unuAmic VIVIVI  7.77',
    ...rows.slice(12, 14).map((row) => row.replace('AN', 'AM')),
    ...rows.slice(14),
  ];
  const prices = ({ lines }) => lines.map(({ priceCents }) => priceCents);
  expect(prices(joined(upper, lower))).toEqual(prices(findingsIn(rows.join('\n'))));
});

test("a count or a coupon in the next photo belongs to its item, and a footer's offers are no lines", () => {
  const findings = joined(
    ['CORNER MARKET', 'WHEAT BREAD          2.99 F', 'GREEK YOGURT         7.98 F'],
    ['  2 @ 3.99', 'COUPON               1.00-', 'BABY SPINACH         3.49 F', 'TOTAL               13.46'],
    ['NEXT WEEK ONLY', 'FROZEN PIZZA         4.99'],
  );
  expect(linesOf(findings)).toEqual(['WHEAT BREAD 299', 'GREEK YOGURT 2x349', 'BABY SPINACH 349']);
});

test('a repeated photo, a blank one and a close-up add nothing', () => {
  const rows = rowsFor(basketOf(20));
  const [top, bottom] = [rows.slice(0, 18), rows.slice(14)];
  for (const photos of [
    [top, top, bottom],
    [top, [], bottom],
    [rows, rows.slice(8, 16)],
    [top, rows],
  ]) {
    expect(linesOf(joined(...photos))).toEqual(wholeLines(rows));
  }
});
