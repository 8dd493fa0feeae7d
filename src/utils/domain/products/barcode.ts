import { accepted, type Parsed, refused } from '../parsed';
import { plainCharacters } from '../typedText';

/** A product code padded to 14 digits, the one form in which codes are stored and compared. */
export type Gtin = string;

export type Symbology = 'upc_a' | 'upc_e' | 'ean_13' | 'ean_8';

export const COUPON_MESSAGE = "That barcode is a coupon. Use the one on the item's package.";

const CODE_LENGTHS = [8, 12, 13, 14];
// Prefixes are tested on the 14-digit form, where a UPC-A starts at the third digit.
const COUPON = /^0(05|99|98[1-4])/;
const STORE_LABEL = /^0(0[24]|2)/;
const PRICED_BY_WEIGHT = /^002/;

function hasValidCheckDigit(digits: string): boolean {
  let sum = 0;
  for (let place = 0; place < digits.length; place++) {
    sum += Number(digits[digits.length - 1 - place]) * (place % 2 === 0 ? 1 : 3);
  }
  return sum % 10 === 0;
}

function expandUpcE(code: string): string {
  const last = Number(code[6]);
  const check = code.slice(7);
  if (last <= 2) return `${code.slice(0, 3)}${last}0000${code.slice(3, 6)}${check}`;
  if (last <= 4) return `${code.slice(0, last + 1)}00000${code.slice(last + 1, 6)}${check}`;
  return `${code.slice(0, 6)}0000${last}${check}`;
}

/** Eight digits can be a valid UPC-E and a valid EAN-8 at once, and then name different products. */
function readingsOf(digits: string, symbology?: Symbology): string[] {
  if (digits.length !== 8 || symbology === 'ean_8') return [digits];
  if (symbology === 'upc_e') return [expandUpcE(digits)];
  return digits.startsWith('0') ? [expandUpcE(digits), digits] : [digits];
}

/** Digits are printed and pasted with spaces or hyphens between them. */
export function withoutSeparators(typed: string): string {
  return plainCharacters(typed).replace(/[\s\-\u2010-\u2015]/g, '');
}

/** Reads a typed code, or a scanned one when the scanner's `symbology` is given. */
export function parseBarcode(text: string, symbology?: Symbology): Parsed<Gtin> {
  const digits = withoutSeparators(text);
  if (digits === '') return refused('Enter the digits under the barcode.');
  if (!/^\d+$/.test(digits)) return refused('A barcode has digits only.');
  if (!CODE_LENGTHS.includes(digits.length)) {
    return refused(`A barcode has 8, 12, 13 or 14 digits, not ${digits.length}. Include the small ones at each end.`);
  }
  const gtin = readingsOf(digits, symbology).find(hasValidCheckDigit)?.padStart(14, '0');
  if (!gtin) return refused('Those digits are not a valid barcode. Check them against the package.');
  if (COUPON.test(gtin)) return refused(COUPON_MESSAGE);
  return accepted(gtin);
}

/** A store's own label means nothing outside that store, so no product database knows it. */
export function isStoreLabel(gtin: Gtin): boolean {
  return STORE_LABEL.test(gtin);
}

/** The part of a code that names the product: a weighed item's label ends in its price. */
export function productKey(gtin: Gtin): string {
  return PRICED_BY_WEIGHT.test(gtin) ? gtin.slice(0, 8) : gtin;
}

/** The shortest standard form that reads back as the same product, to compare with a package. */
export function formatBarcode(gtin: Gtin): string {
  return gtin.replace(/^(0{6}(?=[1-9])|00?)/, '');
}
