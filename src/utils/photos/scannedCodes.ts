import type { CalendarDate } from '../domain/calendarDate';
import { accepted, type Parsed, refused } from '../domain/parsed';
import { COUPON_MESSAGE, formatBarcode, parseBarcode, type Symbology } from '../domain/products/barcode';
import { parseGs1 } from '../domain/products/gs1';
import { isGs1Coupon, tillCodeOf } from '../domain/products/productCode';

/** `barcode` is what the shopper would type: a product's digits, or a produce or markdown code. */
export type ScannedCode = { barcode: string; bestByDate: CalendarDate | null };

/** What a scanner found. Phones write a format as `upc-a` and browsers as `upc_a`. */
export type Found = { format: string; rawValue?: string };

export const SYMBOLOGIES: Symbology[] = ['upc_a', 'upc_e', 'ean_13', 'ean_8'];

const DATABAR = /data.?bar/;
const BARS = /data.?bar|code.128/;
/** ML Kit puts this before a GS1-128, and a separator before a GS1 DataMatrix. */
const GS1_MARK = /^(\]C1|\p{Cc})/u;

/** Null for what is none of the shopper's business, such as a lot number or a link to recipes. */
export function meaningOf({ format, rawValue }: Found): Parsed<ScannedCode> | null {
  if (!rawValue) return null;
  const symbology = SYMBOLOGIES.find((known) => known === format.replace('-', '_'));
  if (symbology) {
    const upc = parseBarcode(rawValue, symbology);
    return upc.ok ? accepted({ barcode: formatBarcode(upc.value), bestByDate: null }) : upc;
  }
  const text = rawValue.replace(GS1_MARK, '');
  // The shorter DataBars hold a GTIN alone, and a reader may leave out the 01 that they imply.
  const product = parseGs1(DATABAR.test(format) && text.length === 14 ? `01${text}` : text);
  if (product) return accepted({ barcode: formatBarcode(product.upc), bestByDate: product.bestByDate });
  if (!BARS.test(format)) return null;
  if (isGs1Coupon(text)) return refused(COUPON_MESSAGE);
  return tillCodeOf(text) ? accepted({ barcode: text, bestByDate: null }) : null;
}
