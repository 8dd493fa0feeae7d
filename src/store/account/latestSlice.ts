import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { SubmissionRow } from '../../utils/domain/schemas/submissions';
import { submissionsApi } from '../api/submissionsApi';
import { signedIn, signedOut, tokenRefused } from '../session/sessionEvents';

/** The last known rows of Home, or null before the first answer. */
export const latestSlice = createSlice({
  name: 'latest',
  initialState: null as SubmissionRow[] | null,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (_known, { payload }) => payload.latest)
      .addMatcher(isAnyOf(signedOut, tokenRefused), () => null)
      .addMatcher(submissionsApi.endpoints.getHome.matchFulfilled, (_known, { payload }) => payload.latest),
});

export function selectLatest(state: { latest: SubmissionRow[] | null }): SubmissionRow[] | null {
  return state.latest;
}
