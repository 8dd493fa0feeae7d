import { deviceTimeZone } from '../../utils/device/deviceDate';
import { accountApi } from '../api/accountApi';
import { callServer } from '../api/http';
import { loadAccount, loadProgram } from '../lastKnown';
import { programRestored } from '../programSlice';
import type { AppThunk } from '../types';
import { signedIn, signedOut } from './sessionEvents';
import { codeAwaited } from './sessionSlice';
import { forgetSession, loadAwaitedCode, loadCredential, saveAwaitedCode } from './sessionStorage';

/** Needs no connection: the app opens on what the device last knew. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const [program, credential, codeSentTo] = await Promise.all([loadProgram(), loadCredential(), loadAwaitedCode()]);
    if (program) dispatch(programRestored(program));
    if (credential) {
      dispatch(signedIn({ token: credential.token, ...(await loadAccount(credential.userId)) }));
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

/** Takes effect on the device at once, whether or not the server can be told. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { token } = getState().session;
    // Welcome must not show while a restart would still find the sign-in.
    if (token) await forgetSession(token).catch(() => {});
    dispatch(signedOut());
    await callServer({ method: 'POST', url: '/auth/sign-out', data: {} }, token);
  };
}

/** The server judges "today" in the profile's zone. It is sent alone, so that an unknown zone blocks nothing else. */
export function syncTimeZone(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { user } = getState().session;
    const timeZone = deviceTimeZone();
    if (!user || user.timeZone === timeZone) return;
    await dispatch(accountApi.endpoints.saveProfile.initiate({ timeZone }, { track: false }));
  };
}
