import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../api/failure';

type Arrival = { id: string; replaces: string | null; headline: string };

type OutboxState = {
  sendingId: string | null;
  /** How much of that draft's photos has been uploaded, from 0 to 1. */
  progress: number;
  /** For each waiting draft whose last try failed: how many have, and the last reason. */
  setbacks: Record<string, { count: number; failure: Failure }>;
  /** The last submission that was sent from here, until its detail has shown the news. */
  arrival: Arrival | null;
};

const initialState: OutboxState = { sendingId: null, progress: 0, setbacks: {}, arrival: null };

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
    submissionArrived(state, { payload }: PayloadAction<Arrival>) {
      state.arrival = payload;
    },
    arrivalShown(state) {
      state.arrival = null;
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

export const { sendingStarted, sendingProgressed, submissionArrived, arrivalShown, sendingEnded } = outboxSlice.actions;
