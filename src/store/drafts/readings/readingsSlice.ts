import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Lookup } from '../../../utils/device/productLookup';
import type { Gtin } from '../../../utils/domain/products/barcode';
import type { Draft, DraftPhoto } from '../draft';
import { readTogether } from '../draftPhotos';
import { deliveryMoved, draftStarted } from '../draftsSlice';

/** `failed` says nothing about the photo. `refused`: the server will never take it, for the reason given. */
export type Progress = { state: 'reading' | 'read' | 'failed' } | { state: 'refused'; message: string };

/** `late`: the server had not finished, perhaps for the photos before it, and is due to be asked once more. */
export type Asking = Progress | { state: 'late' };

type ReadingsState = {
  /** Only the draft that the shopper last opened has its photos read and its barcodes looked up. */
  openDraftId: string | null;
  asked: Record<string, Asking>;
  lookups: Record<Gtin, Lookup | 'running'>;
};

const initialState: ReadingsState = { openDraftId: null, asked: {}, lookups: {} };

export function askingKey(draft: Draft, photo: DraftPhoto): string {
  return [photo.role, ...readTogether(draft, photo).map(({ id }) => id)].join(' ');
}

/** Any receipt, even one whose photos have changed since. */
export function isReadingReceipt({ asked }: ReadingsState): boolean {
  return Object.entries(asked).some(([key, { state }]) => key.startsWith('receipt ') && state === 'reading');
}

function forgetEnded(state: ReadingsState): void {
  for (const [key, asking] of Object.entries(state.asked)) if (asking.state !== 'reading') delete state.asked[key];
}

export const readingsSlice = createSlice({
  name: 'readings',
  initialState,
  reducers: {
    draftOpened(state, { payload: draftId }: PayloadAction<string>) {
      state.openDraftId = draftId;
      forgetEnded(state);
    },
    askingChanged(state, { payload }: PayloadAction<{ key: string; asking: Asking }>) {
      state.asked[payload.key] = payload.asking;
    },
    lookupChanged(state, { payload }: PayloadAction<{ upc: Gtin; lookup: Lookup | 'running' }>) {
      state.lookups[payload.upc] = payload.lookup;
    },
    /** What could not be read, or may have changed since, is asked for again. */
    readingsRenewed: forgetEnded,
  },
  extraReducers: (builder) =>
    builder
      .addCase(draftStarted, (state, { payload }) => {
        state.openDraftId = payload.draftId;
      })
      // An answer that came while the draft was frozen was not taken in.
      .addCase(deliveryMoved, forgetEnded),
});

export const { draftOpened, askingChanged, lookupChanged, readingsRenewed } = readingsSlice.actions;
