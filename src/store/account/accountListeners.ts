import { isAnyOf, isRejectedWithValue } from '@reduxjs/toolkit';
import { removeTemporaryPhotos } from '../../utils/photos/photoFiles';
import { accountApi } from '../api/accountApi';
import { toFailure } from '../api/failure';
import { submissionsApi } from '../api/submissionsApi';
import { draftRemoved } from '../drafts/draftsSlice';
import { accountClosed, signedIn, signedOut, tokenRefused } from '../session/sessionEvents';
import type { StartListening } from '../types';
import { fetchCorrectable, selectCorrectable } from './correctable';
import { saveAccount, saveProgram } from './lastKnown';

const { deleteAccount, getMe } = accountApi.endpoints;
const { getHome, getSubmission } = submissionsApi.endpoints;

/** Keeps the device's copy of the account in step with the server's, up to its deletion. */
export function listenToAccount(startListening: StartListening): void {
  startListening({
    predicate: (action, state, before) =>
      state.session.user !== before.session.user ||
      state.latest !== before.latest ||
      getSubmission.matchFulfilled(action),
    effect: async (_action, { getState }) => {
      const state = getState();
      const { user } = state.session;
      if (user) await saveAccount({ user, latest: state.latest, correctable: selectCorrectable(state) });
    },
  });

  startListening({
    matcher: getHome.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(fetchCorrectable(payload.latest)),
  });

  startListening({
    predicate: (_action, state, before) => state.program !== before.program,
    effect: async (_action, { getState }) => {
      const { program } = getState();
      if (program) await saveProgram(program);
    },
  });

  startListening({
    matcher: deleteAccount.matchFulfilled,
    effect: ({ payload: { status } }, { dispatch }) => {
      dispatch(accountClosed());
      if (status === 'deleted') dispatch(tokenRefused({ reason: 'account_deleted' }));
      else dispatch(getMe.initiate(undefined, { forceRefetch: true, subscribe: false }));
    },
  });

  // A closing account is refused Home, so the profile that says it is closing has to be asked for.
  startListening({
    predicate: (action) => isRejectedWithValue(action) && toFailure(action.payload).code === 'account_closing',
    effect: (_action, { dispatch }) => {
      dispatch(getMe.initiate(undefined, { forceRefetch: true, subscribe: false }));
    },
  });

  // One of these comes at each launch too.
  startListening({ matcher: isAnyOf(signedIn, signedOut, tokenRefused), effect: removeTemporaryPhotos });

  startListening({
    actionCreator: accountClosed,
    effect: (_action, { dispatch, getState }) => {
      for (const draftId of Object.keys(getState().drafts.byId)) dispatch(draftRemoved({ draftId }));
    },
  });
}
