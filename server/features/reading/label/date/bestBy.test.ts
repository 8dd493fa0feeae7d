import { describe, expect, test } from 'vitest';
import { linesOf } from '../../testing/lines';
import { chooseBestBy, labelledDates } from './chooseBestBy';
import { packText, toPackDates } from './packText';

const REGION = { x: 0.1, y: 0.2, width: 0.3, height: 0.1 };

function datesOn(pack, isYearFirst = false) {
  const lines = linesOf(pack.split('\n'));
  const text = packText(lines, isYearFirst);
  return lines.flatMap((line) => toPackDates(text.datesIn(line), REGION));
}

const bestBy = (pack, near = '2026-12-31') =>
  chooseBestBy({ barcode: null, dates: datesOn(pack) }, near)?.bestByDate ?? null;

test.each([
  'BEST BY 01/06/27',
  'Best if used by 1/6/27',
  'BEST BY 1/06/2027',
  '1/06/2027',
  'USE OR FREEZE BY 01-06-2027',
  'EXP: 01.06.27',
  'BB 01 06 27',
  'EXP 010627',
  'BEST BY 01062027',
  'BESTBYJAN062027',
  'Best before January 6th, 2027',
  'JAN 06 27 14:32 PLT 06-407',
  'JAN062714:32',
  '06JAN27',
  '06-Jan-2027',
  '06JAN2027 K4',
  '2027 JA 06',
  'BB/MA 27 JA 06',
  '2027.01.06 A',
  '2027/1/6',
  '20270106',
  'CAD 06 ENE 2027',
  'BEST BY\n010627',
  'SELL BY   01/06',
  'USE BY 6 JAN',
  'SELL BY JAN 06 21-450',
  'USE BY JAN06 1432',
  'SELL BY JAN 06 14 32',
  'PACKED IN USA\n01/06/27',
  'LOT CODE / BEST BY\n01/06/27',
  'REV 03/12/19\nJAN 06',
  '27.01.06',
  'SELL BY JAN 06 16 FL OZ',
  'SELL BY JAN 06 12 CT',
  'SELL BY JAN 06 18 EGGS',
  'USE BY JAN 06 10.99',
  'SELL BY 01/06 12.29',
  'SELL BY 01/06 21-450',
  'SELL BY 01-06 39-112',
  'SELL-BY 01/06',
  'FRESH BAKED BREAD 01/06/27',
  'SWEEPSTAKES ENDS 06/30/27\nJAN 06 27',
])('%j is January 6, 2027', (pack) => {
  expect(bestBy(pack)).toBe('2027-01-06');
});

test.each([
  ['BEST BY O1/O6/27', '2027-01-06'],
  ['8EST 8Y 0CT 06 2O27', '2027-10-06'],
  ['EXP 06OCT27', '2027-10-06'],
  ['N0V I5 2027', '2027-11-15'],
  ['FE8 1B 27', null],
  ['2027:01:06', '2027-01-06'],
  ['2027,01.06B', '2027-01-06'],
  ['EXP 060CT27', '2027-10-06'],
  ['21SEP27', '2027-09-21'],
  ['DECO5 2027', '2027-12-05'],
])('inkjet print misread as %j gives %s', (pack, expected) => {
  expect(bestBy(pack)).toBe(expected);
});

describe('of two dates', () => {
  test.each([
    ['BEST BY 01/06/27\n\n\n\n\n03/01/27', '2027-01-06'],
    ['BEST BY 01/06/27\n03/01/27', '2027-01-06'],
    ['PKD 12/30/26 SELL BY 01/06/27', '2027-01-06'],
    ['PACKED ON      SELL BY\n12/30/26       01/06/27', '2027-01-06'],
    ['SELL BY        PACKED ON\nJAN 06         DEC 30', '2027-01-06'],
    ['USE BY 01/06/27\nOFFER EXPIRES 06/30/27', '2027-01-06'],
  ])('the labelled one is the best-by: %j', (pack, expected) => {
    expect(bestBy(pack)).toBe(expected);
  });

  test.each(['2026.07.06\n2027.01.06', '01/06/27 12/06/26', 'BEST BEFORE\n2026.07.06\n2027.01.06'])(
    'the later is, where no label decides: %j',
    (pack) => expect(bestBy(pack)).toBe('2027-01-06'),
  );

  test.each([
    ['SELL BY 01/07\nUSE OR FREEZE BY 01/10', ['2027-01-07', '2027-01-10']],
    ['USE OR FREEZE BY 01/10/27\nSELL BY 01/07', ['2027-01-07', '2027-01-10']],
    ['PACKED ON 01/04/27\nSELL BY 01/07/27\nBEST BY 06/2027', ['2027-01-07']],
    ['BEST BY 01/07/28\nSELL BY 01/07', ['2028-01-07']],
    ['01/07/27 01/10/27', []],
  ])('those that may qualify the item are the labelled days: %j', (pack, expected) => {
    expect(labelledDates({ barcode: null, dates: datesOn(pack) }, '2027-01-05')).toEqual(expected);
  });

  test('a day of packing does not stand in for a month alone', () => {
    expect(bestBy('12/06/26\n06/2028')).toBeNull();
  });
});

describe('the order of numbers', () => {
  test.each([
    ['month first', '02/03/27', '2027-02-03'],
    ['day first where month first is impossible', '25/03/27', '2027-03-25'],
    ['day first where month first is impossible', '13.03.2027', '2027-03-13'],
    ["the pack's own", 'BEST BEFORE (DD/MM/YY)\n02/03/27', '2027-03-02'],
    ["the pack's own", 'EXP YY.MM.DD 27.03.21', '2027-03-21'],
  ])('is %s: %#', (_, pack, expected) => {
    expect(bestBy(pack)).toBe(expected);
  });

  test('is year first on an East Asian pack, where that can be', () => {
    expect(datesOn('27.03.21', true)).toMatchObject([{ year: 2027, month: 3, day: 21 }]);
    expect(datesOn('03/04/27', true)).toMatchObject([{ year: 2027, month: 3, day: 4 }]);
  });
});

describe('near', () => {
  test.each([
    ['SELL BY JAN 02', '2026-12-31', '2027-01-02'],
    ['SELL BY DEC 30', '2027-01-02', '2026-12-30'],
    ['SELL BY 01/27', '2027-01-20', '2027-01-27'],
    ['USE BY FEB 29', '2028-02-20', '2028-02-29'],
  ])('supplies a missing year: %s, near %s', (pack, near, expected) => {
    expect(bestBy(pack, near)).toBe(expected);
  });

  test('changes neither an order nor a printed year', () => {
    expect(bestBy('BEST BY 02/03/27', '2027-03-01')).toBe('2027-02-03');
    expect(bestBy('BEST BY 01/06/19', '2027-01-05')).toBe('2019-01-06');
  });
});

test.each(['BEST BY JAN 2027', 'EXP 01/2027', 'EXP:03.2027', 'BEST BEFORE END 2027-03', 'EXP 03/27', 'BEST BY MAR 32'])(
  'a month alone gives null: %s',
  (pack) => expect(bestBy(pack)).toBeNull(),
);

test.each([
  'PACKED ON 01/02/27',
  'MFG DATE: 2027.01.02',
  'PACKED ON\nJAN 02 27',
  'PKG DATE 01/02/27',
  'PREP DATE 01/02/27',
  'BAKED 01/02/27',
  'Roasted: Jan 2',
  'HARVESTED ON 01/02/27',
  'THAWED ON 01/02/27',
  'SALE ENDS 01/12/27',
  'VALID THRU 06/30/27',
  'BEST IF USED BY 5-7 DAYS AFTER OPENING',
  'SELL BY\n1/2 GALLON',
  'USE BY DATE ON TOP\n1/2 PINT',
  'LOT 010627',
  'LOT 01-06-27',
  '010627',
  '10:12:27',
  'BEST BY 10:12',
  'BEST BY 02/30/27',
  'EXP 31.02.2027',
  '1-800-12-10-27',
  'SERVING 1/2 CUP',
  'BEST BY: SEE CAP\nFat 10.12 g',
  'SELL BY   $10.12',
  '2 MAY CONTAIN NUTS',
])('%j has no best-by date', (pack) => {
  expect(bestBy(pack)).toBeNull();
});

test("only the date's own characters are kept", () => {
  expect(datesOn('SELL BY JAN 02 LOT 77')).toEqual([
    { year: null, month: 1, day: 2, isLabelled: true, printed: 'JAN 02', region: REGION },
  ]);
});

test('a date in the barcode comes before a printed one', () => {
  const barcode = { value: { upc: '00614141000128', bestByDate: '2027-01-06' }, region: REGION };
  expect(chooseBestBy({ barcode, dates: datesOn('03/01/27') }, '2027-01-05')).toEqual({
    bestByDate: '2027-01-06',
    printed: 'Jan 6, 2027',
    region: REGION,
  });
});
