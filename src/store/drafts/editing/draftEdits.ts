import { LIMITS } from '../../../utils/domain/limits';
import { centsToDecimal } from '../../../utils/domain/money/money';
import { tillCodeOf } from '../../../utils/domain/products/productCode';
import type { PhotoId } from '../../../utils/photos/photoFiles';
import type { ScannedCode } from '../../../utils/photos/scannedCodes';
import { type Draft, type DraftItem, type DraftPhoto, itemOf, type Original } from '../draft';
import { type PhotoPlace, photoOf, receiptSections } from '../draftPhotos';
import {
  barcodeOf,
  bestByOnBarcodePhoto,
  gtinOf,
  type ItemValues,
  linesOfOthers,
  receiptLines,
  repeatedItem,
  withoutStaleEntries,
} from '../shown/draftValues';
import { describe, FROM_RECEIPT, letGo, passOver, passOverEarlierItems } from './passedOver';

// These change the draft that they are given, and are for reducers alone.

/** An item joins the draft with its first entry, so backing out of "Add another item" leaves nothing behind. */
function itemIn(draft: Draft, itemId: string): DraftItem {
  const item = itemOf(draft, itemId);
  if (draft.items.includes(item)) return item;
  draft.items.push(item);
  passOverEarlierItems(draft);
  return item;
}

function isEmpty(draft: Draft, { id, barcode, hasNoBarcode, productName, price, bestByDate }: DraftItem): boolean {
  const hasPhoto = draft.photos.some(({ itemId }) => itemId === id);
  return !(barcode || hasNoBarcode || productName || price || bestByDate || hasPhoto);
}

/** A name that was typed before any barcode belongs to the first one that follows it. */
function leaveBarcode(draft: Draft, item: DraftItem): void {
  item.describedUpc ??= gtinOf(barcodeOf(draft, item));
}

export function editItem(draft: Draft, itemId: string, changes: Partial<ItemValues>): void {
  const item = itemIn(draft, itemId);
  // The first digits of a code can be a valid code themselves, so typing on leaves no product.
  if (changes.barcode !== undefined && !changes.barcode.startsWith(barcodeOf(draft, item))) leaveBarcode(draft, item);
  if (changes.barcode !== undefined) letGo(item);
  if (changes.price !== undefined) Object.assign(item, withoutStaleEntries(draft, item));
  if (changes.productName !== undefined) describe(draft, item);
  if (changes.barcode !== undefined) item.hasNoBarcode = draft.kind === 'claim' && tillCodeOf(changes.barcode) !== null;
  Object.assign(item, changes, { passedOver: item.passedOver.filter((field) => !(field in changes)) });
  if (isEmpty(draft, item)) removeItem(draft, itemId);
}

export function chooseNoBarcode(draft: Draft, itemId: string, hasNoBarcode: boolean): void {
  const item = itemIn(draft, itemId);
  letGo(item);
  Object.assign(item, withoutStaleEntries(draft, item), { hasNoBarcode, barcode: null, describedUpc: null });
  if (isEmpty(draft, item)) removeItem(draft, itemId);
}

export function chooseQuantity(draft: Draft, itemId: string, quantity: number): void {
  itemIn(draft, itemId).quantity = Math.max(1, quantity);
}

/** Makes a repeat of a barcode one more unit of the item that has it, while that has room. */
export function mergeRepeat(draft: Draft, itemId: string, maxUnits: number): void {
  const first = repeatedItem(draft, itemOf(draft, itemId));
  if (!first || first.quantity >= maxUnits) return;
  first.quantity += 1;
  removeItem(draft, itemId);
}

/** A line serves one item at a time, and gives it its price. */
export function chooseLine(draft: Draft, itemId: string, index: number | null): void {
  const line = index === null ? undefined : receiptLines(draft)[index];
  if (line && linesOfOthers(draft, itemOf(draft, itemId)).includes(line.index)) return;
  const item = itemIn(draft, itemId);
  describe(draft, item);
  letGo(item, FROM_RECEIPT);
  item.line = line?.index ?? 'none';
  if (line) item.price = centsToDecimal(line.priceCents);
}

export function removeItem(draft: Draft, itemId: string): void {
  draft.items = draft.items.filter(({ id }) => id !== itemId);
  draft.photos = draft.photos.filter((photo) => photo.itemId !== itemId);
}

/** A claim that the draft has replaced holds its receipt no longer. */
export function setOriginal(draft: Draft, original: Original | null): void {
  const reading = photoOf(draft, 'receipt')?.reading;
  const isReplaced = reading?.ownClaimId === draft.replaces?.id && original?.id !== draft.replaces?.id;
  if (reading && isReplaced) Object.assign(reading, { alreadyClaimed: false, ownClaimId: null });
  draft.replaces = original;
}

/** The receipt is read again as a whole, so its lines lose their places. One that only grows is still the same paper. */
function setSections(draft: Draft, sections: DraftPhoto[]): void {
  const isSamePaper = sections.length > receiptSections(draft).length;
  for (const item of draft.items) {
    if (isSamePaper) passOver(draft, item);
    else letGo(item, FROM_RECEIPT);
    item.line = null;
  }
  for (const field of ['storeName', 'purchaseDate', 'total'] as const) draft[field] ||= null;
  for (const section of sections) section.reading = null;
  draft.photos = [...draft.photos.filter(({ role }) => role !== 'receipt'), ...sections];
}

export function removeSection(draft: Draft, section: number): void {
  const sections = receiptSections(draft);
  if (sections.splice(section, 1).length > 0) setSections(draft, sections);
}

/** A new photo takes the old one's place and its reading with it, and may fill the fields that nobody typed. */
export function addPhoto(draft: Draft, { role, itemId, section = 0 }: PhotoPlace, id: PhotoId): void {
  const added = { id, key: null, isOnDevice: true, itemId, role, reading: null };
  if (itemId === null) {
    const sections = receiptSections(draft);
    sections.splice(section, 1, added);
    if (sections.length <= LIMITS.photosPerReceipt) setSections(draft, sections);
    return;
  }
  const item = itemIn(draft, itemId);
  if (role === 'barcode') {
    leaveBarcode(draft, item);
    letGo(item);
  }
  for (const field of ['barcode', 'productName', 'price', 'bestByDate'] as const) item[field] ||= null;
  const old = photoOf(draft, role, itemId);
  draft.photos = [...draft.photos.filter((photo) => photo !== old), added];
}

/** A scan is its own still's reading where it brings a date, which a blurred still might lose. */
export function addScan(draft: Draft, itemId: string, photoId: PhotoId, { barcode, bestByDate }: ScannedCode): void {
  addPhoto(draft, { role: 'barcode', itemId }, photoId);
  editItem(draft, itemId, { barcode });
  // A produce or markdown code has settled that there is no barcode, which a photo of the label leaves so.
  if (gtinOf(barcode)) itemOf(draft, itemId).passedOver.push('barcode');
  const still = photoOf(draft, 'barcode', itemId);
  if (still && bestByDate) still.reading = { upc: gtinOf(barcode), bestByDate, isDateInCode: true };
}

/** One label often shows both, and then needs no second photo. */
export function reuseBarcodePhoto(draft: Draft, itemId: string): void {
  const barcode = photoOf(draft, 'barcode', itemId);
  const bestByDate = bestByOnBarcodePhoto(draft, itemOf(draft, itemId));
  if (!barcode || !bestByDate) return;
  addPhoto(draft, { role: 'date', itemId }, barcode.id);
  const date = photoOf(draft, 'date', itemId);
  const labelledDates = barcode.reading?.labelledDates;
  if (date) Object.assign(date, barcode, { role: 'date', reading: { bestByDate, labelledDates, printed: null } });
}
