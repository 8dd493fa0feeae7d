import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../utils/domain/schemas/account';
import type { ErrorBody } from '../../utils/domain/schemas/errors';
import { accountApi } from '../api/accountApi';
import { payoutsApi } from '../api/payoutsApi';
import { submissionsApi } from '../api/submissionsApi';
import { signedIn, signedOut, tokenRefused } from './sessionEvents';

export type Ending = { email: string; reason?: ErrorBody['reason'] };

export type SessionState = {
  /** True until the device has been read for an earlier sign-in. */
  isStarting: boolean;
  token: string | null;
  /** The last known profile and balances. */
  user: User | null;
  /** How the server ended the last sign-in, so that Welcome can say so. */
  ending: Ending | null;
  /** The address whose code is yet to be entered. */
  codeSentTo: string | null;
};

const SIGNED_OUT: SessionState = {
  isStarting: false,
  token: null,
  user: null,
  ending: null,
  codeSentTo: null,
};

const { getHome } = submissionsApi.endpoints;
const { getMe, saveProfile } = accountApi.endpoints;
const { savePayoutAccount } = payoutsApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...SIGNED_OUT, isStarting: true },
  reducers: {
    codeAwaited: (state, { payload }: PayloadAction<string | null>) => ({ ...state, codeSentTo: payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_state, { payload }) => ({ ...SIGNED_OUT, token: payload.token, user: payload.user }))
      .addCase(signedOut, () => SIGNED_OUT)
      .addCase(tokenRefused, ({ user }, { payload }) => ({
        ...SIGNED_OUT,
        ending: { email: user?.email ?? '', ...payload },
      }))
      .addMatcher(getHome.matchFulfilled, (state, { payload: { user } }) =>
        state.user?.id === user.id ? { ...state, user } : state,
      )
      .addMatcher(
        isAnyOf(getMe.matchFulfilled, saveProfile.matchFulfilled, savePayoutAccount.matchFulfilled),
        (state, { payload: user }) => (state.user?.id === user.id ? { ...state, user } : state),
      ),
  selectors: {
    selectIsStarting: (state): boolean => state.isStarting,
    selectToken: (state): string | null => state.token,
    selectUser: (state): User | null => state.user,
    selectEnding: (state): Ending | null => state.ending,
    selectCodeSentTo: (state): string | null => state.codeSentTo,
  },
});

export const { codeAwaited } = sessionSlice.actions;
export const { selectIsStarting, selectToken, selectUser, selectEnding, selectCodeSentTo } = sessionSlice.selectors;
