import type { Submission } from '../../../utils/domain/schemas/submissions';
import type { RootState } from '../../rootReducer';
import type { AppThunk } from '../../types';
import { isInOutbox } from '../delivery';
import { type Draft, isBlank, type Original } from '../draft';
import { correctionStarted, draftRemoved, originalChanged } from '../draftsSlice';
import { correctionDraft, originalOf } from './correctionDraft';

/** The changes to a submission that this device has not sent yet. */
export function selectCorrection({ drafts }: RootState, submissionId: string): Draft | undefined {
  return Object.values(drafts.byId).find((draft) => draft.replaces?.id === submissionId && !isBlank(draft));
}

/** Gives the id of the draft that corrects the submission, which is begun unless it has been. */
export function startCorrection(submission: Submission): AppThunk<string | undefined> {
  return (dispatch, getState) => {
    const { drafts, program } = getState();
    const begun = selectCorrection(getState(), submission.id);
    if (begun || !program) return begun?.id;
    // The draft that it came from may still be waiting for its reply.
    const source = Object.values(drafts.byId).find(({ submissionId }) => submissionId === submission.id);
    if (source) dispatch(draftRemoved({ draftId: source.id }));
    return dispatch(correctionStarted(correctionDraft(submission, program))).payload.id;
  };
}

/** A draft in the outbox is left to the server's answer, since it may itself be what replaced the submission. */
function reviseOriginal(id: string, revised: (known: Original) => Original): AppThunk {
  return (dispatch, getState) => {
    for (const draft of Object.values(getState().drafts.byId)) {
      if (draft.replaces?.id !== id || isInOutbox(draft)) continue;
      const original = revised(draft.replaces);
      if (JSON.stringify(original) !== JSON.stringify(draft.replaces)) {
        dispatch(originalChanged({ draftId: draft.id, original }));
      }
    }
  };
}

/** A submission may be reviewed while its correction is being written. */
export function noteOriginal(submission: Submission): AppThunk {
  return (dispatch, getState) => {
    const { program } = getState();
    if (program) dispatch(reviseOriginal(submission.id, () => originalOf(submission, program)));
  };
}

export function noteOriginalGone(id: string): AppThunk {
  const obstacle = 'What this corrects has been deleted, or corrected on another device.';
  return reviseOriginal(id, (known) => ({ ...known, obstacle: known.obstacle ?? obstacle }));
}
