import { expect, test } from 'vitest';
import { parseGs1 } from './gs1';

test.each([
  '(01)90614141000411(3202)000150(15)270106',
  '0190614141000411320200015015270106',
  ']C1019061414100041110L15991231\x1d16270106',
  '(17)270301(01)90614141000411(15)270106',
  '(01)90614141000411(13)261230(17)270106',
  'https://id.example.com/shop/01/90614141000411/10/L42?3103=000195&17=270106',
])('%j gives its product and date', (text) => {
  expect(parseGs1(text)).toEqual({ upc: '90614141000411', bestByDate: '2027-01-06' });
});

test.each([
  ['(15)280200', '2028-02-29'],
  ['(15)271200', '2027-12-31'],
  ['(15)270230', null],
  ['(11)270106', null],
  ['(13)270106', null],
])('the field %s gives the date %s', (field, bestByDate) => {
  expect(parseGs1(`(01)00614141000128${field}`)).toEqual({ upc: '00614141000128', bestByDate });
});

test.each(['', '(01)00614141000129', '(15)270106', '(01)036000291452', 'https://example.com/?next=/01/00614141000128'])(
  '%j names no product',
  (text) => expect(parseGs1(text)).toBeNull(),
);
