import type { Draft, DraftItem } from '../draft';
import { barcodeOf, gtinOf, itemValues, lineOf, withoutStaleEntries } from '../shown/draftValues';

// An item holds on to its line once the shopper goes on, so that the next item cannot take it. Nobody typed what that
// gives it, so it is let go again when its source changes. These change the item that they are given.

type Field = DraftItem['passedOver'][number];

export const FROM_RECEIPT = ['line', 'productName', 'price'] as const;

/** Ties what is about to be entered to the product that the barcode names now. */
export function describe(draft: Draft, item: DraftItem): void {
  Object.assign(item, withoutStaleEntries(draft, item));
  item.describedUpc = gtinOf(barcodeOf(draft, item));
}

/** An empty field stays open to a reading or a look-up. */
export function passOver(draft: Draft, item: DraftItem): void {
  const { productName, price } = itemValues(draft, item);
  const shown = { line: lineOf(draft, item)?.index ?? null, productName: productName || null, price: price || null };
  describe(draft, item);
  const filled = FROM_RECEIPT.filter((field) => item[field] === null && shown[field] !== null);
  item.passedOver = [...new Set([...item.passedOver, ...filled])];
  Object.assign(item, shown, { line: item.line ?? shown.line });
}

/** For when lines may have found new items. The last item has none after it to fear. */
export function passOverEarlierItems(draft: Draft): void {
  for (const item of draft.items.slice(0, -1)) passOver(draft, item);
}

/** Those of the fields that nobody typed show what is read or looked up again. */
export function letGo(item: DraftItem, fields: readonly Field[] = item.passedOver): void {
  for (const field of fields) if (item.passedOver.includes(field)) item[field] = null;
  item.passedOver = item.passedOver.filter((field) => !fields.includes(field));
}
