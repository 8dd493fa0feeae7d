import type { PayloadAction } from '@reduxjs/toolkit';
import type { PhotoId } from '../../../utils/photos/photoFiles';
import type { ScannedCode } from '../../../utils/photos/scannedCodes';
import { isInOutbox } from '../delivery';
import type { Draft, DraftItem, DraftPhoto } from '../draft';
import { type PhotoPlace, photoOf, readTogether } from '../draftPhotos';
import type { ItemValues, ReceiptValues } from '../shown/draftValues';
import {
  addPhoto,
  addScan,
  chooseLine,
  chooseNoBarcode,
  chooseQuantity,
  editItem,
  mergeRepeat,
  removeItem,
  removeSection,
  reuseBarcodePhoto,
} from './draftEdits';
import { letGo, passOver, passOverEarlierItems } from './passedOver';

export type About<Details = unknown> = PayloadAction<{ draftId: string } & Details>;
type Reducer<Details> = (state: { byId: Record<string, Draft> }, action: About<Details>) => void;
type OfItem<Details = unknown> = { itemId: string } & Details;
/** `photoIds` are all that were read for it. */
type Answer = { photo: DraftPhoto; photoIds: PhotoId[]; reading: DraftPhoto['reading'] };

/** Does nothing to a draft that is gone or in the outbox. */
export function whileEditable<Details>(change: (draft: Draft, details: Details) => void): Reducer<Details> {
  return (state, { payload }) => {
    const draft = state.byId[payload.draftId];
    if (draft && !isInOutbox(draft)) change(draft, payload);
  };
}

/** A change by the shopper. A refusal was of what stood before it, unless it names a photo that is still there. */
function edit<Details>(change: (draft: Draft, details: Details) => void): Reducer<Details> {
  return whileEditable((draft, details) => {
    change(draft, details);
    const { delivery, photos } = draft;
    const isMended = delivery.state === 'refused' && !photos.some(({ id }) => id === delivery.photoId);
    if (isMended || (draft.replaces && delivery.state === 'editing')) draft.delivery = { state: 'reopened' };
  });
}

/** What the shopper enters in a draft, and what is read or looked up for it. */
export const entryReducers = {
  correctionDetached: edit((draft) => {
    draft.replaces = null;
  }),
  itemsCarriedOver: edit<Pick<Draft, 'items' | 'photos'>>((draft, { items, photos }) => {
    if (draft.items.some(({ id }) => id === items[0]?.id)) return;
    draft.items.push(...items);
    draft.photos.push(...photos);
  }),
  receiptToldApart: edit<{ claimId: string }>((draft, { claimId }) => {
    const photo = photoOf(draft, 'receipt');
    if (photo) photo.distinctFrom = [...(photo.distinctFrom ?? []), claimId];
  }),
  detailsEdited: edit<{ changes: Partial<ReceiptValues> }>((draft, { changes }) => Object.assign(draft, changes)),
  itemEdited: edit<OfItem<{ changes: Partial<ItemValues> }>>((draft, { itemId, changes }) =>
    editItem(draft, itemId, changes),
  ),
  lineChosen: edit<OfItem<{ index: number | null }>>((draft, { itemId, index }) => chooseLine(draft, itemId, index)),
  noBarcodeChosen: edit<OfItem<{ hasNoBarcode: boolean }>>((draft, { itemId, hasNoBarcode }) =>
    chooseNoBarcode(draft, itemId, hasNoBarcode),
  ),
  quantityChosen: edit<OfItem<{ quantity: number }>>((draft, { itemId, quantity }) =>
    chooseQuantity(draft, itemId, quantity),
  ),
  repeatMerged: edit<OfItem<{ maxUnits: number }>>((draft, { itemId, maxUnits }) =>
    mergeRepeat(draft, itemId, maxUnits),
  ),
  sectionRemoved: edit<{ section: number }>((draft, { section }) => removeSection(draft, section)),
  itemRemoved: edit<OfItem>((draft, { itemId }) => removeItem(draft, itemId)),
  photoAdded: edit<PhotoPlace & { photoId: PhotoId }>((draft, added) => addPhoto(draft, added, added.photoId)),
  codeScanned: edit<OfItem<{ photoId: PhotoId; code: ScannedCode }>>((draft, { itemId, photoId, code }) =>
    addScan(draft, itemId, photoId, code),
  ),
  barcodePhotoReused: edit<OfItem>((draft, { itemId }) => reuseBarcodePhoto(draft, itemId)),
  /** The shopper went on from a step of this item. */
  stepConfirmed: whileEditable<OfItem>((draft, { itemId }) => {
    const item = draft.items.find(({ id }) => id === itemId);
    if (item) passOver(draft, item);
  }),

  photoRead: whileEditable<Answer>((draft, { photo, photoIds, reading }) => {
    const placed = photoOf(draft, photo.role, photo.itemId);
    const placedIds = placed && readTogether(draft, placed).map(({ id }) => id);
    if (!placed || placedIds?.join() !== photoIds.join()) return;
    placed.reading = reading;
    passOverEarlierItems(draft);
  }),
  productFound: whileEditable<OfItem<Pick<DraftItem, 'product'>>>((draft, { itemId, product }) => {
    const item = draft.items.find(({ id }) => id === itemId);
    if (!item) return;
    item.product = product;
    if (product?.name) letGo(item, ['productName']);
    passOverEarlierItems(draft);
  }),
};
