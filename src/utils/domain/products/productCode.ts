import { accepted, type Parsed, refused } from '../parsed';
import { COUPON_MESSAGE, parseBarcode, withoutSeparators } from './barcode';
import { type Gs1Product, isLink, parseGs1 } from './gs1';

/** A code that a till knows, but that names no product outside it. */
export type TillCode = 'produce' | 'markdown';

/** The produce trade's numbers, with 9 in front for organic, or 8. */
const PRODUCE = /^[89]?[34]\d{3}$/;
/** Each chain has its own layout, most often of 22 digits. At any other length, 01 begins a GS1 code. */
const MARKDOWN = /^(\d{22}|(?!01)\d{18,26})$/;
const GS1_COUPON = /^\(?811[02]\)?\d{14}/;
/** It has brackets, or is too long for a plain barcode and begins as a GS1 code does. */
const MEANT_AS_GS1 = /[()]|^01\d{13}/;

export const TILL_CODE_MESSAGES: Record<TillCode, string> = {
  produce: 'That is a produce code, not a barcode.',
  markdown: "That is a store's markdown code, which only its own tills know.",
};

/** Hyphens and spaces mean something only in a link. */
function gs1In(text: string): Gs1Product | null {
  if (isLink(text.trim())) return parseGs1(text.trim());
  const compact = withoutSeparators(text);
  return parseGs1(compact) ?? parseGs1(compact.replace(/[()]/g, ''));
}

export function tillCodeOf(text: string): TillCode | null {
  const digits = withoutSeparators(text).replace(/^(PLU)?#?/i, '');
  if (PRODUCE.test(digits)) return 'produce';
  return MARKDOWN.test(digits) && !GS1_COUPON.test(digits) && !gs1In(digits) ? 'markdown' : null;
}

export function isGs1Coupon(text: string): boolean {
  return GS1_COUPON.test(withoutSeparators(text));
}

/** Whatever a pack prints under or in its code, as it is typed. */
export function parseProductCode(text: string): Parsed<Gs1Product> {
  const gs1 = gs1In(text);
  if (gs1) return accepted(gs1);
  const tillCode = tillCodeOf(text);
  if (tillCode) return refused(TILL_CODE_MESSAGES[tillCode]);
  if (isGs1Coupon(text)) return refused(COUPON_MESSAGE);
  if (isLink(text.trim())) return refused('That link names no product. Enter the digits under the barcode.');
  if (MEANT_AS_GS1.test(withoutSeparators(text))) {
    return refused('That is not a valid code. Check the 14 digits after (01) against the package.');
  }
  const upc = parseBarcode(text);
  return upc.ok ? accepted({ upc: upc.value, bestByDate: null }) : upc;
}
