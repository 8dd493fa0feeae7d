import { formatDate } from '../../../../utils/domain/calendarDate';
import { formatCents } from '../../../../utils/domain/money/money';
import { formatBarcode } from '../../../../utils/domain/products/barcode';
import type { Check } from '../../../../utils/domain/schemas/review';
import type { Claim, ClaimItem, Shelfie, Submission } from '../../../../utils/domain/schemas/submissions';
import { receiptKeys } from '../../../../utils/domain/submissions/submissionPhotos';
import { photosOf } from '../../../../utils/format/submissions';

/** A value that the shopper entered, and the photo that should bear it out. */
export type Entry = Pick<Check, 'field' | 'itemIndex' | 'photoKey'> & { label: string; value: string };

function entriesFor(
  itemIndex: number | null,
  rows: [Entry['field'], label: string, value: string, photoKey: string][],
): Entry[] {
  return rows.map(([field, label, value, photoKey]) => ({ field, itemIndex, label, value, photoKey }));
}

export function receiptEntries({ receipt }: Claim): Entry[] {
  return entriesFor(null, [
    ['storeName', 'Store', receipt.storeName, receipt.photoKey],
    ['purchaseDate', 'Purchase date', formatDate(receipt.purchaseDate), receipt.photoKey],
    ['totalCents', 'Total', formatCents(receipt.totalCents), receipt.photoKey],
  ]);
}

export function itemEntries({ receipt }: Claim, item: ClaimItem, itemIndex: number): Entry[] {
  return entriesFor(itemIndex, [
    ['priceCents', item.quantity > 1 ? 'Price of one' : 'Price', formatCents(item.priceCents), receipt.photoKey],
    ['quantity', 'Units', String(item.quantity), receipt.photoKey],
    ['upc', 'Barcode', item.upc ? formatBarcode(item.upc) : 'No barcode', item.upcPhotoKey],
    ['bestByDate', 'Best-by date', formatDate(item.bestByDate), item.datePhotoKey],
  ]);
}

export function shelfieEntries(shelfie: Shelfie): Entry[] {
  return entriesFor(0, [
    ['upc', 'Barcode', formatBarcode(shelfie.upc), shelfie.upcPhotoKey ?? shelfie.photoKey],
    ['bestByDate', 'Best-by date', formatDate(shelfie.bestByDate), shelfie.photoKey],
    ['priceCents', 'Shelf price', formatCents(shelfie.shelfPriceCents), shelfie.photoKey],
    ['storeName', 'Store', shelfie.storeName, shelfie.photoKey],
  ]);
}

function differences(before: Entry[], after: Entry[], subject = ''): string[] {
  return after.flatMap(({ label, value }, at) =>
    before[at]?.value === value ? [] : `${label}${subject}: ${before[at]?.value} → ${value}`,
  );
}

function renaming(before: { productName: string }, after: { productName: string }): string[] {
  return before.productName === after.productName ? [] : [`Name: ${before.productName} → ${after.productName}`];
}

function claimChanges(before: Claim, after: Claim): string[] {
  const unmatched = new Set(before.items);
  const itemChanges = after.items.flatMap((item, index) => {
    const earlier =
      [...unmatched].find(({ upc }) => upc && upc === item.upc) ??
      [...unmatched].find((old) => old.upcPhotoKey === item.upcPhotoKey || old.productName === item.productName);
    if (!earlier) return `Added: ${item.productName}`;
    unmatched.delete(earlier);
    const subject = after.items.length > 1 ? ` of ${item.productName}` : '';
    return [
      ...renaming(earlier, item),
      ...differences(itemEntries(before, earlier, index), itemEntries(after, item, index), subject),
    ];
  });
  return [
    ...differences(receiptEntries(before), receiptEntries(after)),
    ...itemChanges,
    ...[...unmatched].map(({ productName }) => `Removed: ${productName}`),
  ];
}

function entryChanges(before: Submission, after: Submission): string[] {
  if (before.kind === 'claim' && after.kind === 'claim') return claimChanges(before, after);
  if (before.kind === 'claim' || after.kind === 'claim') return [];
  return [...renaming(before, after), ...differences(shelfieEntries(before), shelfieEntries(after))];
}

function photoChanges(before: Submission, after: Submission): string[] {
  const oldKeys = photosOf(before).map(({ photoKey }) => photoKey);
  const newPhotos = photosOf(after).filter(({ photoKey }) => !oldKeys.includes(photoKey));
  const [was, is] = [before, after].map((one) => (one.kind === 'claim' ? receiptKeys(one.receipt).length : 0));
  return [
    ...(was === is ? [] : [`Parts of the receipt: ${was} → ${is}`]),
    ...newPhotos.map(({ label }) => `New photo: ${label}`),
  ];
}

/** Where each photo stands, whatever the order of the items. */
function arrangementOf(submission: Submission): string {
  if (submission.kind === 'shelfie') return [submission.upcPhotoKey, submission.photoKey].join();
  const items = submission.items.map((item) => [item.productName, item.upcPhotoKey, item.datePhotoKey].join());
  return [...receiptKeys(submission.receipt), ...items.sort()].join();
}

/** What a correction changed, a line for each value and each photo. */
export function changesBetween(before: Submission, after: Submission): string[] {
  const changes = [...entryChanges(before, after), ...photoChanges(before, after)];
  const isRearranged = changes.length === 0 && arrangementOf(before) !== arrangementOf(after);
  return isRearranged ? ['The photos were rearranged.'] : changes;
}
