import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../utils/domain/calendarDate';
import { centsToDecimal } from '../../utils/domain/money';
import type { ReceiptReading } from '../../utils/domain/schemas/photos';
import type { PhotoId } from '../../utils/photos/photoFiles';
import { blankDraft, type Draft, type DraftItem, draftPhotos, isUntouched, itemOf } from './draft';

type DraftsState = {
  byId: Record<string, Draft>;
  /** Drafts whose last change the device failed to store. */
  unsavedIds: string[];
  photosBeingRead: PhotoId[];
};

type About<Details = unknown> = PayloadAction<{ draftId: string } & Details>;

export type ItemChanges = Partial<Omit<DraftItem, 'id' | 'lineIndex'>>;

const initialState: DraftsState = { byId: {}, unsavedIds: [], photosBeingRead: [] };

/** A queued draft is frozen: what the server may already hold must be what the shopper sees. */
function editable(state: DraftsState, draftId: string): Draft | undefined {
  const draft = state.byId[draftId];
  return draft?.isQueued ? undefined : draft;
}

/** An item joins the draft with its first entry, so backing out of "Add another item" leaves nothing behind. */
function itemIn(draft: Draft, itemId: string): DraftItem {
  const item = itemOf(draft, itemId);
  if (!draft.items.includes(item)) draft.items.push(item);
  return item;
}

function update(state: DraftsState, draftId: string, changes: Partial<Draft>): void {
  const draft = state.byId[draftId];
  if (draft) Object.assign(draft, changes);
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftStarted(state, { payload }: About<{ createdAt: string }>) {
      state.byId[payload.draftId] = blankDraft(payload.draftId, payload.createdAt);
    },
    receiptEdited(state, { payload: { draftId, changes } }: About<{ changes: Partial<Draft['receipt']> }>) {
      const draft = editable(state, draftId);
      if (!draft) return;
      if (changes.photoId) {
        draft.reading = null;
        for (const item of draft.items) item.lineIndex = null;
      }
      Object.assign(draft.receipt, changes);
    },
    readingStarted(state, { payload }: PayloadAction<PhotoId>) {
      state.photosBeingRead.push(payload);
    },
    readingEnded(state, { payload }: About<{ photoId: PhotoId; reading: ReceiptReading | null }>) {
      state.photosBeingRead = state.photosBeingRead.filter((photoId) => photoId !== payload.photoId);
      const draft = editable(state, payload.draftId);
      if (draft?.receipt.photoId === payload.photoId) draft.reading = payload.reading;
    },
    itemEdited(state, { payload }: About<{ itemId: string; changes: ItemChanges }>) {
      const draft = editable(state, payload.draftId);
      if (!draft) return;
      Object.assign(itemIn(draft, payload.itemId), payload.changes);
      draft.items = draft.items.filter((item) => !isUntouched(item));
    },
    lineChosen(
      state,
      { payload: { draftId, itemId, lineIndex } }: About<{ itemId: string; lineIndex: number | null }>,
    ) {
      const draft = editable(state, draftId);
      if (!draft || (lineIndex !== null && draft.items.some((item) => item.lineIndex === lineIndex))) return;
      const item = itemIn(draft, itemId);
      const line = draft.reading?.lines[lineIndex ?? -1];
      item.lineIndex = line ? lineIndex : null;
      if (line) item.price = centsToDecimal(line.priceCents);
    },
    itemRemoved(state, { payload }: About<{ itemId: string }>) {
      const draft = editable(state, payload.draftId);
      if (draft) draft.items = draft.items.filter((item) => item.id !== payload.itemId);
    },

    draftQueued: (state, { payload }: About) =>
      update(state, payload.draftId, { isQueued: true, refusal: null, heldOn: null }),
    photoUploaded(state, { payload: { draftId, photoId, photoKey } }: About<{ photoId: PhotoId; photoKey: string }>) {
      const draft = state.byId[draftId];
      if (draft && draftPhotos(draft).some((photo) => photo.photoId === photoId)) draft.photoKeys[photoId] = photoKey;
    },
    uploadsExpired(state, { payload }: About<{ photoIds: PhotoId[] }>) {
      const draft = state.byId[payload.draftId];
      if (!draft) return;
      draft.isUnanswered = false;
      for (const photoId of payload.photoIds) delete draft.photoKeys[photoId];
    },
    draftPosted: (state, { payload }: About) =>
      update(state, payload.draftId, { isUnanswered: true, refusal: null, heldOn: null }),
    draftRefused: (state, { payload }: About<{ message: string }>) =>
      update(state, payload.draftId, { isQueued: false, isUnanswered: false, refusal: payload.message, heldOn: null }),
    draftHeld: (state, { payload }: About<{ message: string; today: CalendarDate }>) =>
      update(state, payload.draftId, { isUnanswered: false, refusal: payload.message, heldOn: payload.today }),
    draftRecalled: (state, { payload }: About) =>
      update(state, payload.draftId, { isQueued: false, isUnanswered: false, refusal: null, heldOn: null }),
    draftRemoved(state, { payload }: About) {
      delete state.byId[payload.draftId];
    },

    /** Brings in what the device holds, which another browser tab may have changed. */
    draftsLoaded(state, { payload }: PayloadAction<{ drafts: Draft[]; goneIds: string[] }>) {
      for (const draft of payload.drafts) state.byId[draft.id] = draft;
      for (const id of payload.goneIds) delete state.byId[id];
    },
    saveEnded(state, { payload: { draftId, isSaved } }: About<{ isSaved: boolean }>) {
      state.unsavedIds = state.unsavedIds.filter((id) => id !== draftId).concat(isSaved ? [] : draftId);
    },
  },
  selectors: {
    selectDraft: (state, draftId: string): Draft | undefined => state.byId[draftId],
    selectIsUnsaved: (state, draftId: string): boolean => state.unsavedIds.includes(draftId),
    selectIsBeingRead: (state, photoId: PhotoId | null): boolean => state.photosBeingRead.includes(photoId ?? ''),
  },
});

export const {
  draftStarted,
  receiptEdited,
  readingStarted,
  readingEnded,
  itemEdited,
  lineChosen,
  itemRemoved,
  draftQueued,
  photoUploaded,
  uploadsExpired,
  draftPosted,
  draftRefused,
  draftHeld,
  draftRecalled,
  draftRemoved,
  draftsLoaded,
  saveEnded,
} = draftsSlice.actions;

export const { selectDraft, selectIsUnsaved, selectIsBeingRead } = draftsSlice.selectors;
