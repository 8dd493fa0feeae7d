import { expect, test } from 'vitest';
import { barcodeField } from '../schemas/fields';
import { parseProductCode, tillCodeOf } from './productCode';

const MARKDOWN = '9710036000291452001994';

test.each([
  '(01)90614141000411(3202)000150(15)270106',
  ' (01) 9 0614141 00041 1 (3202) 000150 (15) 270106 ',
  '0190614141000411320200015015270106',
  '01 90614141000411 3202 000150 15 270106',
  '01)90614141000411(3202)000150(15)270106',
  '(01)90614141000411(10)L-42(17)270106',
  '\u202d（01）90614141000411（16）270106\u202c',
  'https://id.my-dairy.example/01/90614141000411?15=270106 ',
])('%j, as typed, gives its product and date', (typed) => {
  expect(parseProductCode(typed).value).toEqual({ upc: '90614141000411', bestByDate: '2027-01-06' });
  expect(barcodeField.parse(typed)).toBe('90614141000411');
  expect(tillCodeOf(typed)).toBeNull();
});

test.each([
  ['0 36000 29145 2', '00036000291452'],
  ['(01)00614141000128', '00614141000128'],
  ['0100614141000128101234', '00614141000128'],
])('%j is the product %s, with no date', (typed, upc) => {
  expect(parseProductCode(typed).value).toEqual({ upc, bestByDate: null });
  expect(tillCodeOf(typed)).toBeNull();
});

test.each([
  ['4133', 'produce'],
  ['94133', 'produce'],
  ['PLU #3283', 'produce'],
  [MARKDOWN, 'markdown'],
  ['971 0036000291452 00199 4', 'markdown'],
  ['0123456789012345678901', 'markdown'],
])('%j is a %s code, and is refused as one', (typed, kind) => {
  expect(tillCodeOf(typed)).toBe(kind);
  expect(parseProductCode(typed).message).toContain(`${kind} code`);
});

test.each([
  ['036000291453', /not a valid barcode/],
  ['03600029145', /not 11/],
  ['0360000291452000', /not 16/],
  ['0360', /not 4/],
  ['(01)90614141000412(15)270106', /14 digits after \(01\)/],
  ['019061414100041215270106', /14 digits after \(01\)/],
  ['(8110)106141416543213500110000', /coupon/],
  ['8110106141416543213500', /coupon/],
  ['https://example.com/recipes', /names no product/],
])('%j is no till code, and is refused with its cause', (typed, cause) => {
  expect(tillCodeOf(typed)).toBeNull();
  expect(parseProductCode(typed).message).toMatch(cause);
});
