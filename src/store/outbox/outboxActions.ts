import { newId } from '../../utils/device/newId';
import { syncTimeZone } from '../account/accountActions';
import { toastDismissed } from '../appWide/toastSlice';
import { saveDraftsAgain } from '../drafts/draftActions';
import { draftRemoved, draftSubmitted } from '../drafts/draftsSlice';
import { draftOpened, readingsRenewed } from '../drafts/readings/readingsSlice';
import type { AppThunk, Recall } from '../types';
import { arrivalShown } from './outboxSlice';
import { move } from './sending';

/** What is due at sign-in, at launch, on reconnecting and on return to the foreground. */
export function resumeWork(): AppThunk {
  return (dispatch, _getState, { outbox }) => {
    dispatch(syncTimeZone());
    dispatch(saveDraftsAgain());
    dispatch(readingsRenewed());
    outbox.wake();
  };
}

/** Hands the draft to the outbox. */
export function submitDraft(draftId: string): AppThunk {
  return (dispatch, _getState, { outbox }) => {
    // It may still be saying that this draft will not be sent.
    dispatch(toastDismissed());
    dispatch(draftSubmitted({ draftId, submissionId: newId() }));
    outbox.wake();
  };
}

/** Takes a draft back from the outbox so that it can be edited. */
export function recallDraft(draftId: string): AppThunk<Promise<Recall>> {
  return (dispatch, _getState, { outbox }) => {
    dispatch(draftOpened(draftId));
    return outbox.recall(draftId);
  };
}

/** Deletes the draft if it can be taken back, and with it a new submission that the server had stored of it. */
export function deleteDraft(draftId: string): AppThunk<Promise<Recall>> {
  return async (dispatch, getState, { outbox }) => {
    const draft = getState().drafts.byId[draftId];
    // It may be on its way back to be edited.
    if (draft) dispatch(move(draft, { state: 'recalling', purpose: 'delete' }));
    const recall = await outbox.recall(draftId, 'delete');
    if (recall === 'recalled') dispatch(draftRemoved({ draftId }));
    return recall;
  };
}

/** The submission's detail has told of its arrival, so the toast need not. */
export function acknowledgeArrival(): AppThunk {
  return (dispatch, getState) => {
    const { outbox, toast } = getState();
    if (toast && toast.message === outbox.arrival?.headline) dispatch(toastDismissed());
    dispatch(arrivalShown());
  };
}
