import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DraftPhoto } from './draft';
import { deliveryMoved, draftStarted } from './draftsSlice';

/** `failed` says nothing about the photo. `refused`: the server will never take it, for the reason given. */
export type Asking = { state: 'reading' | 'read' | 'failed' } | { state: 'refused'; message: string };

type ReadingsState = {
  /** Only the draft that the shopper last opened has its photos read. */
  openDraftId: string | null;
  asked: Record<string, Asking>;
};

const initialState: ReadingsState = { openDraftId: null, asked: {} };

export function askingKey({ role, id }: DraftPhoto): string {
  return `${role} ${id}`;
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
    askingChanged(state, { payload }: PayloadAction<{ photo: DraftPhoto; asking: Asking }>) {
      state.asked[askingKey(payload.photo)] = payload.asking;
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

export const { draftOpened, askingChanged, readingsRenewed } = readingsSlice.actions;
