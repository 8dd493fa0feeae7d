import { describe, expect, test } from 'vitest';
import { seededRandom } from '../../../commands/drawn/random';
import { receiptRows, USUAL_LINES } from '../../../commands/drawn/receiptPicture';
import { basketOf } from '../testing/longReceipt';
import { readingOfRows, withoutLines } from '../testing/readingOfRows';
import { comparePapers, fingerprintsOf, paperKeys } from './paper';

const HEADING = 5;
const basket = basketOf(20);
const rowsOf = (time, lines = basket, date = '2027-01-05') => receiptRows({ date, time, lines });
const paid = rowsOf('09:10');
const foreign = rowsOf('17:45', basketOf(6));
const top = (rows, lines) => rows.slice(0, HEADING + lines);
const bottom = (rows, line) => rows.slice(HEADING + line);
const middle = (rows, from, to) => rows.slice(HEADING + from, HEADING + to);

let photos = 0;

/** Each part is a photo. The rows that one repeats of the last are read once in the whole. */
function paperOf(...parts) {
  const sections = parts.map((rows) => {
    const key = `photo ${++photos}`;
    return { key, imageHash: key, pictureHash: key, fingerprint: readingOfRows(rows).fingerprint };
  });
  const rows = parts.flatMap((part, at) => part.filter((row) => !parts[at - 1]?.includes(row)));
  return { fingerprint: readingOfRows(rows).fingerprint, sections };
}

const keysOf = (paper) => paperKeys(fingerprintsOf(paper), []);

/** What the index and the comparison make of two papers, whichever comes first. */
function verdict(a, b) {
  const [one, other] = [comparePapers(a, b), comparePapers(b, a)];
  expect([one.likeness, one.sharesLines]).toEqual([other.likeness, other.sharesLines]);
  if (!keysOf(a).some((key) => keysOf(b).includes(key))) return 'nothing';
  if (['same', 'likely'].includes(one.likeness)) return 'twins';
  return one.sharesLines ? 'shared lines' : 'nothing';
}

describe.each([
  ['one photo', paperOf(paid)],
  ['two photos', paperOf(top(paid, 12), bottom(paid, 9))],
])('a paper in %s is the twin of', (_, paper) => {
  test.each([
    ['its top above a foreign foot', [top(paid, 10), bottom(foreign, 6)]],
    ['its top above a foreign foot with lines', [top(paid, 4), bottom(foreign, 2)]],
    ['all but its date above a foreign date', [top(paid, 25), bottom(foreign, 11)]],
    ['its top below a foreign foot', [bottom(foreign, 6), top(paid, 10)]],
    ['its top above the foot of a second trip for the same basket', [top(paid, 20), bottom(rowsOf('17:45'), 20)]],
    [
      'its middle within a foreign paper',
      [top(foreign, 3), middle(foreign, 1, 5), middle(paid, 13, 17), middle(foreign, 4, 6), bottom(foreign, 5)],
    ],
    ['its top and a foreign foot in one picture', [[...top(paid, 8), ...bottom(foreign, 3)]]],
    ['its middle alone', [middle(paid, 7, 11)]],
    ['its lines, with no date or total, and one misread', [top(paid, 20).with(HEADING + 9, 'SMUDGE 88.88 F')]],
  ])('%s', (_, parts) => {
    expect(verdict(paperOf(...parts), paper)).toBe('twins');
  });
});

test.each([
  [6, 'twins'],
  [3, 'twins'],
  [2, 'twins'],
  [1, 'shared lines'],
  [0, 'shared lines'],
])('two halves that overlap by %i lines are %s', (overlap, expected) => {
  expect(verdict(paperOf(top(paid, 10 + overlap)), paperOf(bottom(paid, 10)))).toBe(expected);
});

test('the three lines of a short receipt above a foreign foot are shared lines, in two photos or one', () => {
  const short = rowsOf('09:10', USUAL_LINES);
  const parts = [top(short, 3), bottom(foreign, 6)];
  for (const paper of [paperOf(...parts), paperOf(parts.flat())])
    expect(verdict(paper, paperOf(short))).toBe('shared lines');
});

test('a part of a paper of 70 lines is known by the fingerprint that 0.2.0 kept of 40 of them', () => {
  const long = rowsOf('09:10', basketOf(70));
  const { fingerprint, sections } = paperOf(long);
  const earlier = { fingerprint: withoutLines(fingerprint), sections };
  expect(comparePapers(paperOf(middle(long, 30, 46)), earlier).likeness).toBe('likely');
  expect(comparePapers(paperOf(rowsOf('17:45', basketOf(70))), earlier).likeness).toBe('different');
});

describe.each([
  ['the same basket', rowsOf('17:45')],
  ['the same basket and one thing more, a week later', rowsOf('11:35', [...basket, USUAL_LINES[0]], '2027-01-12')],
])('a second trip for %s is another paper', (_, second) => {
  test.each([
    ['one photo', [second]],
    ['three that overlap', [top(second, 9), middle(second, 6, 17), bottom(second, 14)]],
  ])('in %s', (_, parts) => {
    for (const first of [paperOf(paid), paperOf(top(paid, 12), bottom(paid, 9))])
      expect(verdict(paperOf(...parts), first)).toBe('nothing');
  });
});

test('of 2,000 baskets from 150 popular prices, few share a key, and no middle of one is taken for another', () => {
  const random = seededRandom('popular prices');
  const line = () => ({ name: 'ITEM', priceCents: 99 + 10 * random.whole(0, random.whole(0, 150)) });
  const receipts = Array.from({ length: 2000 }, (_, sale) =>
    receiptRows({
      date: '2027-01-05',
      time: `${10 + (sale % 12)}:${10 + (sale % 49)}`,
      transaction: String(1000 + sale),
      lines: Array.from({ length: random.whole(1, 25) }, line),
    }),
  );
  const papers = receipts.map((rows) => paperOf(rows));
  const index = new Map();
  for (const paper of papers) for (const key of keysOf(paper)) index.set(key, [...(index.get(key) ?? []), paper]);
  expect(Math.max(...[...index.values()].map(({ length }) => length))).toBeLessThanOrEqual(3);

  const mistaken = receipts.filter((rows, sale) => {
    const part = paperOf(middle(rows, 2, 9));
    const others = keysOf(part).flatMap((key) => index.get(key) ?? []);
    return others.some((other) => other !== papers[sale] && verdict(part, other) === 'twins');
  });
  expect(mistaken).toEqual([]);
});
