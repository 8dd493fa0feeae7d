import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PhotoId } from '../../utils/photos/photoFiles';
import { outboxMayMove } from './delivery';
import { blankDraft, type Delivery, type Draft, type DraftKind, type Original } from './draft';
import { setOriginal } from './editing/draftEdits';
import { type About, entryReducers, whileEditable } from './editing/entryReducers';
import { passOver } from './editing/passedOver';

/** Whether the device holds the draft's last change. */
export type SaveState = 'saving' | 'saved' | 'failed';

type DraftsState = { byId: Record<string, Draft>; unsaved: Record<string, Exclude<SaveState, 'saved'>> };

const initialState: DraftsState = { byId: {}, unsaved: {} };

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
      if (draft) setOriginal(draft, payload.original);
    },
    ...entryReducers,
    /** A null key is for photos that the server no longer has. */
    uploadsChanged(state, { payload }: About<{ photoIds: PhotoId[]; key: string | null }>) {
      for (const photo of state.byId[payload.draftId]?.photos ?? []) {
        if (payload.photoIds.includes(photo.id)) photo.key = payload.key;
      }
    },

    draftSubmitted: whileEditable<{ submissionId: string }>((draft, { submissionId }) => {
      for (const item of draft.items) passOver(draft, item);
      draft.submissionId = submissionId;
      draft.delivery = { state: 'queued' };
    }),
    /** News of an earlier submission of the draft, or of one that another tab has moved on, moves nothing. */
    deliveryMoved(state, { payload }: About<Pick<Draft, 'submissionId'> & { from: Delivery['state']; to: Delivery }>) {
      const draft = state.byId[payload.draftId];
      if (draft?.submissionId !== payload.submissionId || draft.delivery.state !== payload.from) return;
      if (outboxMayMove(draft, payload.to.state)) draft.delivery = payload.to;
    },
    refusalRenewed(state, { payload }: About<Pick<Draft, 'submissionId'> & { to: Delivery }>) {
      const draft = state.byId[payload.draftId];
      if (draft?.submissionId === payload.submissionId && draft.delivery.state === 'refused')
        draft.delivery = payload.to;
    },
    /** It may have a draft that still waits for its reply, or one that corrects it. */
    submissionDeleted(state, { payload }: PayloadAction<{ id: string; kind: DraftKind }>) {
      for (const draft of Object.values(state.byId).filter(({ kind }) => kind === payload.kind)) {
        const isItsSource = draft.delivery.state === 'posted' && draft.submissionId === payload.id;
        if (isItsSource || draft.replaces?.id === payload.id) delete state.byId[draft.id];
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
  itemsCarriedOver,
  receiptToldApart,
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
  refusalRenewed,
  submissionDeleted,
  draftRemoved,
  draftsLoaded,
  saveStateChanged,
} = draftsSlice.actions;

export const { selectDraft, selectSaveState } = draftsSlice.selectors;
