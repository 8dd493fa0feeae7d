import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PhotoId } from '../../utils/photos/photoFiles';
import type { ScannedCode } from '../../utils/photos/scannedCodes';
import { isInOutbox, outboxMayMove } from './delivery';
import {
  blankDraft,
  type Delivery,
  type Draft,
  type DraftItem,
  type DraftKind,
  type DraftPhoto,
  type Original,
} from './draft';
import {
  addPhoto,
  addScan,
  chooseLine,
  chooseNoBarcode,
  chooseQuantity,
  confirmAll,
  confirmItem,
  confirmReceipt,
  editItem,
  mergeRepeat,
  removeItem,
  removeSection,
  reuseBarcodePhoto,
} from './draftEdits';
import { type PhotoPlace, photoOf, readTogether } from './draftPhotos';
import type { ItemValues, ReceiptValues } from './draftValues';

/** Whether the device holds the draft's last change. */
export type SaveState = 'saving' | 'saved' | 'failed';

type DraftsState = { byId: Record<string, Draft>; unsaved: Record<string, Exclude<SaveState, 'saved'>> };

type About<Details = unknown> = PayloadAction<{ draftId: string } & Details>;
type Reducer<Details> = (state: DraftsState, action: About<Details>) => void;
type OfItem<Details = unknown> = { itemId: string } & Details;
/** `photoIds` are all that were read for it. */
type Answer = { photo: DraftPhoto; photoIds: PhotoId[]; reading: DraftPhoto['reading'] };

const REPEAT_CODES: (string | null)[] = ['duplicate_receipt', 'duplicate_shelfie'];

const initialState: DraftsState = { byId: {}, unsaved: {} };

/** Does nothing to a draft that is gone or in the outbox. */
function whileEditable<Details>(change: (draft: Draft, details: Details) => void): Reducer<Details> {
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

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftStarted(state, { payload: { draftId, ...start } }: About<{ kind: DraftKind; createdAt: string }>) {
      state.byId[draftId] = blankDraft({ id: draftId, ...start });
    },
    correctionStarted(state, { payload: draft }: PayloadAction<Draft>) {
      state.byId[draft.id] = draft;
    },
    originalChanged(state, { payload }: About<{ original: Original | null }>) {
      const draft = state.byId[payload.draftId];
      if (draft) draft.replaces = payload.original;
    },
    correctionDetached: edit((draft) => {
      draft.replaces = null;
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
    /** The shopper went on from the receipt's step, or from a step of the item that is named. */
    stepConfirmed: whileEditable<{ itemId?: string }>((draft, { itemId }) => {
      const item = draft.items.find(({ id }) => id === itemId);
      if (item) confirmItem(draft, item);
      else if (!itemId) confirmReceipt(draft);
    }),

    photoRead: whileEditable<Answer>((draft, { photo, photoIds, reading }) => {
      const placed = photoOf(draft, photo.role, photo.itemId);
      const placedIds = placed && readTogether(draft, placed).map(({ id }) => id);
      if (placed && placedIds?.join() === photoIds.join()) placed.reading = reading;
    }),
    productFound: whileEditable<OfItem<Pick<DraftItem, 'product'>>>((draft, { itemId, product }) => {
      const item = draft.items.find(({ id }) => id === itemId);
      if (item) item.product = product;
    }),
    /** A null key is for photos that the server no longer has. */
    uploadsChanged(state, { payload }: About<{ photoIds: PhotoId[]; key: string | null }>) {
      for (const photo of state.byId[payload.draftId]?.photos ?? []) {
        if (payload.photoIds.includes(photo.id)) photo.key = payload.key;
      }
    },

    draftSubmitted: whileEditable<{ submissionId: string }>((draft, { submissionId }) => {
      confirmAll(draft);
      draft.submissionId = submissionId;
      draft.delivery = { state: 'queued' };
    }),
    /** News of an earlier submission of the draft, or of one that has left the outbox, moves nothing. */
    deliveryMoved(state, { payload }: About<Pick<Draft, 'submissionId'> & { to: Delivery }>) {
      const draft = state.byId[payload.draftId];
      if (draft?.submissionId !== payload.submissionId) return;
      if (outboxMayMove(draft, payload.to.state)) draft.delivery = payload.to;
    },
    /** It may have a draft that still waits for its reply, one that corrects it, or one refused for repeating it. */
    submissionDeleted(state, { payload }: PayloadAction<{ id: string; kind: DraftKind }>) {
      for (const draft of Object.values(state.byId).filter(({ kind }) => kind === payload.kind)) {
        const { delivery } = draft;
        const isItsSource = delivery.state === 'posted' && draft.submissionId === payload.id;
        if (isItsSource || draft.replaces?.id === payload.id) delete state.byId[draft.id];
        if (delivery.state === 'refused' && REPEAT_CODES.includes(delivery.code))
          draft.delivery = { state: 'reopened' };
      }
    },
    draftRemoved(state, { payload }: About) {
      delete state.byId[payload.draftId];
    },

    /** Brings in what the device holds, which another browser tab may have changed. */
    draftsLoaded(state, { payload }: PayloadAction<{ drafts: Draft[]; goneIds: string[] }>) {
      for (const draft of payload.drafts) state.byId[draft.id] = draft;
      for (const id of payload.goneIds) delete state.byId[id];
    },
    saveStateChanged(state, { payload: { draftId, saveState } }: About<{ saveState: SaveState }>) {
      if (saveState === 'saved') delete state.unsaved[draftId];
      else state.unsaved[draftId] = saveState;
    },
  },
  selectors: {
    selectDraft: (state, draftId: string): Draft | undefined => state.byId[draftId],
    selectSaveState: (state, draftId: string): SaveState => state.unsaved[draftId] ?? 'saved',
  },
});

export const {
  draftStarted,
  correctionStarted,
  originalChanged,
  correctionDetached,
  detailsEdited,
  itemEdited,
  lineChosen,
  noBarcodeChosen,
  quantityChosen,
  repeatMerged,
  sectionRemoved,
  itemRemoved,
  photoAdded,
  codeScanned,
  barcodePhotoReused,
  stepConfirmed,
  photoRead,
  productFound,
  uploadsChanged,
  draftSubmitted,
  deliveryMoved,
  submissionDeleted,
  draftRemoved,
  draftsLoaded,
  saveStateChanged,
} = draftsSlice.actions;

export const { selectDraft, selectSaveState } = draftsSlice.selectors;
