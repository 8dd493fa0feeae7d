import { expect, test } from 'vitest';
import { formatBarcode, isStoreLabel, parseBarcode, productKey } from './barcode';

const gtin = (text, symbology) => parseBarcode(text, symbology).value;

test.each([
  ['0 50000 46391 6', '00050000463916'],
  ['0050000463916', '00050000463916'],
  ['0-36000-29145-2', '00036000291452'],
  ['\u202d036000291452\u202c', '00036000291452'],
  ['3017620422003', '03017620422003'],
  ['10036000291459', '10036000291459'],
  ['96385074', '00000096385074'],
  ['04963406', '00049000006346'],
  ['04252614', '00042100005264'],
  ['01234531', '00012300000451'],
  ['01234543', '00012340000053'],
  ['04124498', '00041244000098'],
])('%s is %s, and reads back from the form that is shown', (typed, expected) => {
  expect(gtin(typed)).toBe(expected);
  expect(gtin(formatBarcode(expected))).toBe(expected);
});

test('eight typed digits are tried as UPC-E first, and a scan follows its symbology', () => {
  expect(gtin('01234565')).toBe('00012345000065');
  expect(gtin('01234565', 'upc_e')).toBe('00012345000065');
  expect(gtin('01234565', 'ean_8')).toBe('00000001234565');
  expect(gtin(formatBarcode('00000001234565'))).toBe('00000001234565');
  expect(parseBarcode('04252614', 'ean_8').ok).toBe(false);
});

test.each([
  ['036000291453', /not a valid barcode/],
  ['3600029145', /not 10/],
  ['03600O291452', /digits only/],
  ['  ', /Enter the digits/],
  ['512345678900', /coupon/],
  ['9912345678909', /coupon/],
])('%j is refused with its cause', (typed, cause) => {
  expect(parseBarcode(typed)).toEqual({ ok: false, message: expect.stringMatching(cause) });
});

test('an EAN-13 that begins 50 is ordinary goods', () => {
  expect(gtin('5000112637922')).toBe('05000112637922');
});

test("a store's own labels are told from makers' codes", () => {
  expect(
    ['201234504993', '400000000008', '036000291452', '4045787034318'].map((code) => isStoreLabel(gtin(code))),
  ).toEqual([true, true, false, false]);
});

test('weighed packs of one product share a key, and nothing else does', () => {
  expect(productKey(gtin('201234504993'))).toBe(productKey(gtin('201234506126')));
  expect(productKey(gtin('049000042566'))).not.toBe(productKey(gtin('049000006346')));
});
