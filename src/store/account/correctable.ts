import type { Submission, SubmissionRow } from '../../utils/domain/schemas/submissions';
import { submissionsApi } from '../api/submissionsApi';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../types';

// The device keeps a whole copy of what Home lists as pending or rejected, so that it can be corrected with no signal.

const { getSubmission } = submissionsApi.endpoints;

function isCorrectable({ status }: SubmissionRow): boolean {
  return status === 'pending' || status === 'rejected';
}

function copyOf(state: RootState, { kind, id }: SubmissionRow): Submission | undefined {
  return getSubmission.select({ kind, id })(state).data;
}

export function selectCorrectable(state: RootState): Submission[] {
  return (state.latest ?? []).filter(isCorrectable).flatMap((row) => {
    const copy = copyOf(state, row);
    return copy?.status === row.status ? [copy] : [];
  });
}

/** Asks for the copies that are lacking, and for any that a decision has overtaken. */
export function fetchCorrectable(latest: SubmissionRow[]): AppThunk {
  return (dispatch, getState) => {
    for (const row of latest) {
      const copy = copyOf(getState(), row);
      if (copy ? copy.status === row.status : !isCorrectable(row)) continue;
      dispatch(getSubmission.initiate({ kind: row.kind, id: row.id }, { forceRefetch: true, subscribe: false }));
    }
  };
}
