import { describe, expect, test } from 'vitest';
import { seededRandom } from '../../../commands/drawn/random';
import { receiptRows, USUAL_LINES } from '../../../commands/drawn/receiptPicture';
import { readingOfRows } from '../testing/readingOfRows';
import { compareFingerprints } from './compare';
import { indexKeys, MOST_INDEX_KEYS } from './indexKeys';
import { numberTrait } from './traits';

const MILK = { date: '2027-01-05', time: '09:10', lines: [{ name: 'WHOLE MILK', priceCents: 399 }] };

/** The fingerprint of a receipt's text after `misread`. */
function read(receipt, misread = (text) => text) {
  return readingOfRows(misread(receiptRows(receipt).join('\n')).split('\n')).fingerprint;
}

const sharesKey = (a, b) => indexKeys(a).some((key) => indexKeys(b).includes(key));
const without = (pattern) => (text) => text.replace(pattern, '');

describe('one paper', () => {
  test('read alike twice is the same', () => {
    expect(compareFingerprints(read(MILK), read(MILK, without(/ (?=\d+\.)|^1200.*/gm)))).toBe('same');
  });

  test.each([
    ['a misread total', (text) => text.replace(/^(TOTAL +)3/m, '$18')],
    ['a misread date', (text) => text.replace('01/05', '01/06')],
    ['a misread time', (text) => text.replace('09:10', '09:18')],
    ['a misread number', (text) => text.replace(/REF \d{12}/, 'REF 123456789012')],
    ['no date or time', without(/^01\/05.*/m)],
    ['no total', without(/^TOTAL.*/m)],
  ])('with %s is found by the index, and is likely', (_, misread) => {
    const [first, second] = [read(MILK), read(MILK, misread)];
    expect(sharesKey(first, second)).toBe(true);
    expect(['likely', 'same']).toContain(compareFingerprints(first, second));
    expect(compareFingerprints(second, first)).toBe(compareFingerprints(first, second));
  });
});

describe('one paper is never called different', () => {
  test('for its top and its bottom', () => {
    const long = {
      ...MILK,
      lines: Array.from({ length: 30 }, (_, line) => ({ name: 'ITEM', priceCents: 101 + line })),
    };
    const part = (from, to) => read(long, (text) => text.split('\n').slice(from, to).join('\n'));
    expect(compareFingerprints(part(0, 20), part(20))).toBe('unknown');
  });

  test('for a misread date, where it prints no number of its own', () => {
    const cash = without(/^(AUTH|STORE|VISA).*/gm);
    const misread = read(MILK, (text) => cash(text).replace('01/05', '01/06'));
    expect(compareFingerprints(read(MILK, cash), misread)).not.toBe('different');
  });
});

describe('two papers', () => {
  test('the same milk at 09:10 and 17:45, with one store, register, day and card, is different', () => {
    expect(compareFingerprints(read(MILK), read({ ...MILK, time: '17:45' }))).toBe('different');
  });

  test('a time alone tells them apart', () => {
    const bare = without(/^(AUTH|STORE).*/gm);
    expect(compareFingerprints(read(MILK, bare), read({ ...MILK, time: '17:45' }, bare))).toBe('different');
  });

  test('the next shopper in the queue, with the same milk in the same minute, is not refused', () => {
    const [first, next] = ['4821', '4822'].map((transaction) => ({ ...MILK, transaction }));
    expect(compareFingerprints(read(first), read(next))).toBe('different');
    expect(compareFingerprints(read(first, without(/^AUTH.*/m)), read(next, without(/^AUTH.*/m)))).toBe('likely');
  });

  test('the same basket a week later is different', () => {
    const basket = { ...MILK, lines: USUAL_LINES };
    expect(compareFingerprints(read(basket), read({ ...basket, date: '2027-01-12' }))).toBe('different');
  });
});

test("a store's heading alone says nothing, and has no key", () => {
  const heading = read(MILK, without(/WHOLE MILK.*/s));
  expect(compareFingerprints(heading, heading)).toBe('unknown');
  expect(compareFingerprints(heading, read(MILK))).toBe('unknown');
  expect(indexKeys(heading)).toEqual([]);
});

describe('cards and members', () => {
  test.each([
    'VISA ************####',
    'XXXX XXXX XXXX ####',
    'MASTERCARD ####',
    'Card ending in ####',
    'ACCT: ####',
    'Member Number: 1118203####',
    'REWARDS ID 4400 1234 ####',
    '(541) 555-####',
  ])('%s leaves no trace', (row) => {
    const withDigits = (digits) => read(MILK, (text) => `${text}\n${row.replace('####', digits)}`);
    expect(withDigits('1234')).toBe(withDigits('9876'));
  });

  test('four digits on a row too blurred to be known cannot be guessed back', () => {
    const guesses = Array.from({ length: 10_000 }, (_, guess) => numberTrait(String(guess).padStart(4, '0')));
    expect(guesses.filter((trait) => trait === numberTrait('4242')).length).toBeGreaterThanOrEqual(100);
  });

  test('no word or number of the receipt can be read in a fingerprint', () => {
    const fingerprint = read({ ...MILK, member: '48812345678' });
    const stored = fingerprint + Buffer.from(fingerprint, 'base64url').toString('latin1');
    const words = receiptRows({ ...MILK, member: '48812345678' })
      .join(' ')
      .match(/\w{4,}/g);
    expect(words.filter((word) => stored.includes(word))).toEqual([]);
  });
});

describe("one store's 3,000 receipts of a day, a tenth of them for milk alone", () => {
  const random = seededRandom('busy store');
  const prices = Array.from({ length: 60 }, () => random.whole(1, 12) * 100 - random.pick([1, 51]));
  const receipts = Array.from({ length: 3000 }, (_, sale) => {
    const minute = 420 + Math.floor(sale * 0.3);
    const basket = Array.from({ length: random.whole(1, 12) }, () => ({
      name: 'ITEM',
      priceCents: random.pick(prices),
    }));
    return {
      ...MILK,
      time: [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':'),
      transaction: String(1000 + sale),
      lines: random.whole(1, 10) === 1 ? MILK.lines : basket,
    };
  });
  const blur = (text) => text.replace(/\d/g, (digit) => (random.whole(1, 100) === 1 ? random.digits(1) : digit));
  const fingerprints = receipts.map((receipt) => read(receipt, blur));
  const index = new Map();
  fingerprints.forEach((fingerprint, sale) => {
    for (const key of indexKeys(fingerprint)) index.set(key, [...(index.get(key) ?? []), sale]);
  });
  const candidates = (fingerprint) => [...new Set(indexKeys(fingerprint).flatMap((key) => index.get(key) ?? []))];

  test('have few keys, and no key is shared by many', () => {
    expect(Math.max(...fingerprints.map((each) => indexKeys(each).length))).toBeLessThanOrEqual(MOST_INDEX_KEYS);
    expect(Math.max(...[...index.values()].map((sales) => sales.length))).toBeLessThanOrEqual(20);
  });

  test('are never the same as each other, and under 1% are likely', () => {
    const verdicts = fingerprints.map((fingerprint, sale) =>
      candidates(fingerprint)
        .filter((other) => other < sale)
        .map((other) => compareFingerprints(fingerprint, fingerprints[other])),
    );
    expect(verdicts.flat()).not.toContain('same');
    expect(verdicts.filter((each) => each.includes('likely')).length).toBeLessThan(30);
  });

  test('are caught in 97% of second photos, with one digit in a hundred misread in each', () => {
    const caught = receipts.filter((receipt, sale) => {
      const second = read(receipt, blur);
      return candidates(second).includes(sale) && /same|likely/.test(compareFingerprints(second, fingerprints[sale]));
    });
    expect(caught.length).toBeGreaterThanOrEqual(2910);
  });
});
