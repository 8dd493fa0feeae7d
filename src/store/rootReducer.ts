import { combineSlices, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { latestSlice } from './account/latestSlice';
import { api } from './api/api';
import { connectionSlice } from './appWide/connectionSlice';
import { programSlice } from './appWide/programSlice';
import { toastSlice } from './appWide/toastSlice';
import { draftsSlice } from './drafts/draftsSlice';
import { readingsSlice } from './drafts/readings/readingsSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { signedIn, signedOut, tokenRefused } from './session/sessionEvents';
import { sessionSlice } from './session/sessionSlice';

const slices = combineSlices(
  api,
  sessionSlice,
  latestSlice,
  programSlice,
  connectionSlice,
  draftsSlice,
  readingsSlice,
  outboxSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof slices>;

export const isSessionChange = isAnyOf(signedIn, signedOut, tokenRefused);

/** What belongs to an account leaves memory in the same step as the account does. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const forgotten = { drafts: undefined, readings: undefined, outbox: undefined, toast: undefined };
  return slices(isSessionChange(action) ? { ...state, ...forgotten } : state, action);
}
