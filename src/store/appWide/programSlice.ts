import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Program } from '../../utils/domain/schemas/program';
import { programApi } from '../api/programApi';
import { submissionsApi } from '../api/submissionsApi';

/** The last known program. It is the same for every account. */
export const programSlice = createSlice({
  name: 'program',
  initialState: null as Program | null,
  reducers: {
    programRestored: (known, { payload }: PayloadAction<Program>) => known ?? payload,
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(programApi.endpoints.getProgram.matchFulfilled, (_known, { payload }) => payload)
      .addMatcher(submissionsApi.endpoints.getHome.matchFulfilled, (_known, { payload }) => payload.program),
});

export const { programRestored } = programSlice.actions;

export function selectProgram(state: { program: Program | null }): Program | null {
  return state.program;
}
