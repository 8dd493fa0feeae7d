import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../api/failure';

type OutboxState = {
  sendingId: string | null;
  /** How much of that draft's photos has been uploaded, from 0 to 1. */
  progress: number;
  /** For each waiting draft whose last try failed: how many have, and the last reason. */
  setbacks: Record<string, { count: number; failure: Failure }>;
};

const initialState: OutboxState = { sendingId: null, progress: 0, setbacks: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    sendingStarted(state, { payload: draftId }: PayloadAction<string>) {
      state.sendingId = draftId;
      state.progress = 0;
    },
    sendingProgressed(state, { payload: progress }: PayloadAction<number>) {
      state.progress = progress;
    },
    sendingEnded(
      state,
      { payload: { draftId, failure } }: PayloadAction<{ draftId: string; failure: Failure | null }>,
    ) {
      state.sendingId = null;
      if (failure) state.setbacks[draftId] = { count: (state.setbacks[draftId]?.count ?? 0) + 1, failure };
      else delete state.setbacks[draftId];
    },
  },
});

export const { sendingStarted, sendingProgressed, sendingEnded } = outboxSlice.actions;
