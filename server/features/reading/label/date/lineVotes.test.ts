import { expect, test } from 'vitest';
import { datesInLine } from './datesInLine';
import { countVotes } from './lineVotes';

function verdictOn(texts, chance = 0.95) {
  const { dates, isDisputed } = countVotes(
    texts.map((text) => ({
      reading: { text, chances: Array(text.length).fill(chance) },
      dates: datesInLine(text, { order: null, labelNear: () => null }),
    })),
  );
  return isDisputed ? 'disputed' : dates.map(({ printed }) => printed);
}

test('one misreading is outvoted', () => {
  expect(verdictOn(['01/08/27', '01/06/27', '01/06/27', '01/06/27'])).toEqual(['01/06/27']);
});

test('readings that split give no date', () => {
  expect(verdictOn(['01/08/27', '01/08/27', '01/06/27', '01/06/27', '01/06/27'])).toBe('disputed');
});

test('readings that agree and are all unsure give no date', () => {
  expect(verdictOn(['01/06/27', '01/06/27', '01/06/27'], 0.4)).toBe('disputed');
});

test('two dates on one line are not rivals', () => {
  expect(verdictOn(['01/02/27 01/06/27', '01/02/27 01/06/27'])).toEqual(['01/02/27', '01/06/27']);
});

test('a year that most readings lost is not left for the purchase date to supply', () => {
  expect(verdictOn(['JAN 06', 'JAN 06', 'JAN 06', 'JAN 06 2028'])).toBe('disputed');
  expect(verdictOn(['JAN 06', 'JAN 06', 'JAN 06 2028', 'JAN 06 2028'])).toEqual(['JAN 06 2028']);
});
