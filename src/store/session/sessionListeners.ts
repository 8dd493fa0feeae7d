import { isAnyOf } from '@reduxjs/toolkit';
import { saveAccount } from '../account/lastKnown';
import { accountApi } from '../api/accountApi';
import { api } from '../api/api';
import { passkeysApi } from '../api/passkeysApi';
import { signInApi } from '../api/signInApi';
import { toastShown } from '../appWide/toastSlice';
import type { StartListening } from '../types';
import { revokeKeptTokens } from './revocation';
import { signedIn, signedOut, tokenRefused } from './sessionEvents';
import { forgetSession, forgetSignInId, saveAwaitedCode, saveCredential } from './sessionStorage';

const isSignIn = isAnyOf(
  signInApi.endpoints.verifyCode.matchFulfilled,
  passkeysApi.endpoints.verifyPasskey.matchFulfilled,
);

export function listenToSession(startListening: StartListening): void {
  // The sign-in is stored first, so that Home never shows for one that a restart would lose.
  startListening({
    matcher: isSignIn,
    effect: async ({ payload: { token, user } }, { dispatch }) => {
      const [credential] = await Promise.allSettled([
        saveCredential({ userId: user.id, token }),
        saveAccount({ user, latest: null }),
        saveAwaitedCode(null),
        forgetSignInId(),
      ]);
      dispatch(signedIn({ token, user, latest: null }));
      revokeKeptTokens();
      if (credential.status === 'rejected') {
        dispatch(toastShown('This device could not save your sign-in, so it will ask again next time.'));
      }
    },
  });

  // A sign-in that was restored without its account is completed by the server's answer.
  startListening({
    matcher: accountApi.endpoints.getMe.matchFulfilled,
    effect: ({ payload }, { dispatch, getState }) => {
      const { token, user } = getState().session;
      if (token && !user) dispatch(signedIn({ token, user: payload, latest: null }));
    },
  });

  startListening({
    matcher: isAnyOf(signedOut, tokenRefused),
    effect: async (_action, { dispatch, getOriginalState }) => {
      const { token } = getOriginalState().session;
      if (!token) return;
      dispatch(api.util.resetApiState());
      await forgetSession(token);
    },
  });
}
