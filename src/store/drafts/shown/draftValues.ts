import { centsToDecimal, parsePrice } from '../../../utils/domain/money/money';
import { formatBarcode, type Gtin } from '../../../utils/domain/products/barcode';
import { parseProductCode } from '../../../utils/domain/products/productCode';
import { matchingLine } from '../../../utils/domain/submissions/lineMatching';
import type { Draft, DraftItem, DraftPhoto } from '../draft';
import { photoOf } from '../draftPhotos';

// What each field shows: the shopper's entry, or else what was read or looked up. A field with neither is empty text.
export type ReceiptValues = Record<'storeName' | 'purchaseDate' | 'total', string>;
export type ItemValues = Record<'barcode' | 'productName' | 'price' | 'bestByDate', string>;

export function gtinOf(typed: string): Gtin | null {
  const code = parseProductCode(typed);
  return code.ok ? code.value.upc : null;
}

/** Zero while the text is not a price. */
export function centsOf(typed: string): number {
  const price = parsePrice(typed);
  return price.ok ? price.value : 0;
}

export function receiptAsRead(draft: Draft): ReceiptValues {
  const { storeName, purchaseDate, totalCents } = photoOf(draft, 'receipt')?.reading ?? {};
  return {
    storeName: storeName ?? '',
    purchaseDate: purchaseDate ?? '',
    total: totalCents ? centsToDecimal(totalCents) : '',
  };
}

export function receiptValues(draft: Draft): ReceiptValues {
  const read = receiptAsRead(draft);
  return {
    storeName: draft.storeName ?? read.storeName,
    purchaseDate: draft.purchaseDate ?? read.purchaseDate,
    total: draft.total ?? read.total,
  };
}

export function barcodeOf(draft: Draft, item: DraftItem): string {
  if (item.hasNoBarcode) return '';
  const upc = photoOf(draft, 'barcode', item.id)?.reading?.upc;
  return item.barcode ?? (upc ? formatBarcode(upc) : '');
}

/** The earlier item that has this one's barcode. */
export function repeatedItem(draft: Draft, item: DraftItem): DraftItem | undefined {
  const upc = gtinOf(barcodeOf(draft, item));
  const first = upc ? draft.items.find((other) => gtinOf(barcodeOf(draft, other)) === upc) : undefined;
  return first?.id === item.id ? undefined : first;
}

/** The look-up's answer, as long as the barcode is still the one that was looked up. */
export function productOf(draft: Draft, item: DraftItem): DraftItem['product'] {
  return item.product?.upc === gtinOf(barcodeOf(draft, item)) ? item.product : null;
}

export type ReceiptLine = { index: number; name: string; priceCents: number; quantity: number };

export function receiptLines(draft: Draft): ReceiptLine[] {
  const lines = photoOf(draft, 'receipt')?.reading?.lines ?? [];
  return lines.map(({ name, priceCents, quantity }, index) => ({ index, name, priceCents, quantity }));
}

/** The line that the shopper picked or confirmed, while the price is still that line's. */
function heldLine(draft: Draft, { line, price }: DraftItem): ReceiptLine | undefined {
  const held = typeof line === 'number' ? receiptLines(draft)[line] : undefined;
  return held?.priceCents === centsOf(price ?? '') ? held : undefined;
}

export function linesOfOthers(draft: Draft, item: DraftItem): number[] {
  return draft.items.flatMap((other) => (other.id === item.id ? [] : (heldLine(draft, other)?.index ?? [])));
}

/** The item, less what was entered for a product other than its barcode's. */
export function withoutStaleEntries(draft: Draft, item: DraftItem): DraftItem {
  const upc = gtinOf(barcodeOf(draft, item));
  if (!upc || !item.describedUpc || upc === item.describedUpc) return item;
  const price = heldLine(draft, item) ? null : item.price;
  return { ...item, productName: null, line: null, price, describedUpc: null };
}

/** The line that the shopper picked, or else the one that matches the product. */
export function lineOf(draft: Draft, stored: DraftItem): ReceiptLine | undefined {
  const item = withoutStaleEntries(draft, stored);
  if (item.line !== null) return item.line === 'none' ? undefined : receiptLines(draft)[item.line];
  const upc = gtinOf(barcodeOf(draft, item));
  const reading = photoOf(draft, 'receipt')?.reading;
  if (!(upc || item.hasNoBarcode) || !reading) return undefined;
  const found = productOf(draft, item);
  const product = { upc, name: item.productName || found?.name || '', brand: found?.brand ?? null };
  const index = matchingLine(product, reading, linesOfOthers(draft, item));
  return index === null ? undefined : receiptLines(draft)[index];
}

/** The date that the item's own GS1 code holds, whether that was typed, scanned or read from its photo. */
export function bestByInCode(draft: Draft, item: DraftItem): string | null {
  const code = parseProductCode(barcodeOf(draft, item));
  if (!code.ok) return null;
  const read = photoOf(draft, 'barcode', item.id)?.reading;
  return code.value.bestByDate ?? (read?.isDateInCode && read.upc === code.value.upc ? read.bestByDate : null);
}

type PackReading = Exclude<DraftPhoto, { role: 'receipt' }>['reading'];

/** Of printed dates, a claim takes only its date photo's, which the reviewer checks it against. */
export function datesAsRead(draft: Draft, item: DraftItem): PackReading {
  const roles = draft.kind === 'claim' ? (['date'] as const) : (['barcode', 'shelf'] as const);
  return roles.map((role) => photoOf(draft, role, item.id)?.reading).find((read) => read?.bestByDate) ?? null;
}

/** If any labelled date qualifies, the first that had not passed at the purchase does. That day may have changed since. */
function dateThatCounts(draft: Draft, read: PackReading): string | null {
  const { purchaseDate } = receiptValues(draft);
  const { bestByDate = null, labelledDates = [] } = read ?? {};
  if (!purchaseDate || labelledDates.length < 2) return bestByDate;
  return labelledDates.find((date) => date >= purchaseDate) ?? labelledDates.at(-1) ?? null;
}

export function bestByAsRead(draft: Draft, item: DraftItem): string {
  return dateThatCounts(draft, datesAsRead(draft, item)) ?? bestByInCode(draft, item) ?? '';
}

/** The date for which the barcode's photo can stand as the date's photo too. */
export function bestByOnBarcodePhoto(draft: Draft, item: DraftItem): string | null {
  const photo = photoOf(draft, 'barcode', item.id);
  return photo ? (dateThatCounts(draft, photo.reading) ?? bestByInCode(draft, item)) : null;
}

export function itemValues(draft: Draft, stored: DraftItem): ItemValues {
  const item = withoutStaleEntries(draft, stored);
  const line = item.productName === null || item.price === null ? lineOf(draft, item) : undefined;
  return {
    barcode: barcodeOf(draft, item),
    productName: item.productName ?? productOf(draft, item)?.name ?? line?.name ?? '',
    price: item.price ?? (line ? centsToDecimal(line.priceCents) : ''),
    bestByDate: item.bestByDate ?? bestByAsRead(draft, item),
  };
}

/** What tells whether two items are one product. */
export function identityOf(draft: Draft, item: DraftItem): { upc: Gtin | null; productName: string } {
  const { barcode, productName } = itemValues(draft, item);
  return { upc: gtinOf(barcode), productName };
}
