import { loadAccount } from '../account/lastKnown';
import { submissionsKnown } from '../api/submissionsApi';
import type { AppThunk } from '../types';
import { keepToRevoke, revoke } from './revocation';
import { signedIn, signedOut } from './sessionEvents';
import { codeAwaited } from './sessionSlice';
import { forgetSession, loadAwaitedCode, loadCredential, saveAwaitedCode } from './sessionStorage';

/** Needs no connection: the app opens on what the device last knew. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const [credential, codeSentTo] = await Promise.all([loadCredential(), loadAwaitedCode()]);
    if (credential) {
      const { correctable = [], ...account } = await loadAccount(credential.userId);
      dispatch(submissionsKnown(correctable));
      dispatch(signedIn({ token: credential.token, ...account }));
    } else {
      dispatch(signedOut());
      dispatch(codeAwaited(codeSentTo));
    }
  };
}

/** Opens the step at which the code sent to `email` is entered, or with null leaves it. The step outlasts a restart. */
export function awaitCode(email: string | null): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await saveAwaitedCode(email);
    dispatch(codeAwaited(email));
  };
}

/** Takes effect on the device at once, and on the server as soon as that can be told. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { token } = getState().session;
    if (token) await keepToRevoke(token);
    // Welcome must not show while a restart would still find the sign-in.
    if (token) await forgetSession(token).catch(() => {});
    dispatch(signedOut());
    if (token) await revoke(token);
  };
}
