import { isAnyOf, isRejectedWithValue } from '@reduxjs/toolkit';
import { accountApi } from '../api/accountApi';
import { api } from '../api/api';
import { toFailure } from '../api/failure';
import { payoutsApi } from '../api/payoutsApi';
import { signInApi } from '../api/signInApi';
import { forgetWithdrawalAmong } from '../api/withdrawalId';
import { draftRemoved } from '../drafts/draftsSlice';
import { toastShown } from '../toastSlice';
import type { StartListening } from '../types';
import { signedIn, signedOut, tokenRefused } from './sessionEvents';
import { forgetSession, saveAccount, saveCredential, saveProgram } from './sessionStorage';

const { verifyCode } = signInApi.endpoints;
const { deleteAccount, getMe } = accountApi.endpoints;
const { getPayouts } = payoutsApi.endpoints;

export function listenToSession(startListening: StartListening): void {
  startListening({
    matcher: verifyCode.matchFulfilled,
    effect: async ({ payload: { token, user } }, { dispatch }) => {
      dispatch(signedIn({ token, user, latest: null }));
      await saveCredential(user.id, token).catch(() =>
        dispatch(toastShown('This device could not save your sign-in, so it will ask again next time.')),
      );
    },
  });

  startListening({
    matcher: isAnyOf(signedOut, tokenRefused),
    effect: async (_action, { dispatch, getOriginalState }) => {
      const { user, token } = getOriginalState().session;
      if (!user || !token) return;
      dispatch(api.util.resetApiState());
      await forgetSession(user.id, token);
    },
  });

  startListening({
    predicate: (_action, state, before) => state.session !== before.session,
    effect: async (_action, { getState }) => {
      const { user, latest } = getState().session;
      if (user) await saveAccount({ user, latest });
    },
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
    effect: ({ payload: { status } }, { dispatch, getState }) => {
      for (const draftId of Object.keys(getState().drafts.byId)) dispatch(draftRemoved({ draftId }));
      if (status === 'closing') return;
      dispatch(signedOut());
      dispatch(toastShown('Your account has been deleted.'));
    },
  });

  // A closing account is refused Home, so the profile that says it is closing has to be asked for.
  startListening({
    predicate: (action) =>
      (deleteAccount.matchFulfilled(action) && action.payload.status === 'closing') ||
      (isRejectedWithValue(action) && toFailure(action.payload).code === 'account_closing'),
    effect: (_action, { dispatch }) => {
      dispatch(getMe.initiate(undefined, { forceRefetch: true, subscribe: false }));
    },
  });

  startListening({
    matcher: getPayouts.matchFulfilled,
    effect: async (_action, { getState }) => {
      const { user } = getState().session;
      const newest = getPayouts.select()(getState()).data?.pages[0];
      if (user && newest) await forgetWithdrawalAmong(newest.items, user.id);
    },
  });
}
