import type { Submission } from '../../utils/domain/schemas/submissions';
import { nounOf } from '../../utils/domain/wording/submissionWording';
import type { Result } from '../api/failure';
import { type SessionClient, sessionClient } from '../api/http';
import { submissionUrl } from '../api/submissionsApi';
import { toastShown } from '../appWide/toastSlice';
import { originalOf } from '../drafts/corrections/correctionDraft';
import { isInOutbox } from '../drafts/delivery';
import type { Draft } from '../drafts/draft';
import { draftRemoved, originalChanged } from '../drafts/draftsSlice';
import { deletionWords } from '../drafts/shown/deletionWords';
import type { AppThunk, Recall, RecallPurpose } from '../types';
import { closeId } from './requests';
import { move, noteStored, settleAsStored, wasWithdrawn } from './sending';

function tooLate(draft: Draft, stored: Submission, news: string): AppThunk<Recall> {
  return (dispatch) => {
    dispatch(settleAsStored(draft, stored));
    dispatch(toastShown(news));
    return 'sent';
  };
}

/** A copy that had arrived stays in review, and the draft becomes its correction where it can have one. */
function reopen(draft: Draft, stored: Submission | null): AppThunk<Recall> {
  return (dispatch, getState) => {
    if (!stored || wasWithdrawn(stored)) {
      dispatch(stored ? settleAsStored(draft, stored) : move(draft, { state: 'reopened' }));
      return 'recalled';
    }
    const { program, drafts } = getState();
    const original = program && stored.status === 'pending' ? originalOf(stored, program) : null;
    if (!original || original.obstacle || !drafts.byId[draft.id]) {
      return dispatch(tooLate(draft, stored, `This ${nounOf(draft)} was sent before it could be edited.`));
    }
    dispatch(originalChanged({ draftId: draft.id, original }));
    dispatch(move(draft, { state: 'reopened' }));
    dispatch(noteStored(stored));
    return 'recalled';
  };
}

async function withdraw(client: SessionClient, draft: Draft, stored: Submission): Promise<Result<Submission | null>> {
  // A stored correction has taken its original's place, so deleting it would lose both.
  if (stored.replaces || stored.status !== 'pending') return { data: stored };
  const deleted = await client.call<Submission>({ method: 'DELETE', url: submissionUrl(stored) });
  return deleted.error?.code === 'already_handled' ? closeId(client, draft) : deleted;
}

function discard(client: SessionClient, draft: Draft, arrived: Submission | null): AppThunk<Promise<Recall>> {
  return async (dispatch) => {
    const { data: stored, error } = arrived ? await withdraw(client, draft, arrived) : { data: null, error: undefined };
    if (error) return 'unknown';
    const words = deletionWords(draft);
    if (stored && !wasWithdrawn(stored)) return dispatch(tooLate(draft, stored, words.tooLate));
    if (stored) dispatch(noteStored(stored));
    dispatch(draftRemoved({ draftId: draft.id }));
    dispatch(toastShown(words.done));
    return 'recalled';
  };
}

/** Brings a draft out of the outbox, and never by sending it. No attempt to send it may be under way. */
export function takeBack(draftId: string, purpose: RecallPurpose): AppThunk<Promise<Recall>> {
  return async (dispatch, getState, { keeper }) => {
    const client = sessionClient({ dispatch, getState });
    await keeper.load();
    if (!client.isCurrent()) return 'unknown';
    const draft = getState().drafts.byId[draftId];
    if (!draft) return 'sent';

    const mayBeStored = draft.delivery.state === 'posted' || draft.delivery.state === 'recalling';
    // Another tab must neither post it, nor take its own reply for the end of the draft.
    if (draft.delivery.state !== 'recalling') {
      dispatch(move(draft, mayBeStored ? { state: 'recalling', purpose } : { state: 'reopened' }));
    }
    await keeper.save(draftId);
    if (!client.isCurrent()) return 'unknown';
    if (!mayBeStored) {
      const now = getState().drafts.byId[draftId];
      // After Edit, a new submission is the shopper's own later word.
      const isOvertaken =
        !now || (isInOutbox(now) && (purpose === 'delete' || now.submissionId === draft.submissionId));
      return isOvertaken ? dispatch(takeBack(draftId, purpose)) : 'recalled';
    }

    const { data: stored, error } = await closeId(client, draft);
    if (error) return 'unknown';
    await keeper.load();
    if (!client.isCurrent()) return 'unknown';
    // Meanwhile Delete may have followed Edit, or another tab may have finished this and submitted the draft anew.
    const { delivery, submissionId } = getState().drafts.byId[draftId] ?? draft;
    if (submissionId !== draft.submissionId)
      return purpose === 'edit' ? 'recalled' : dispatch(takeBack(draftId, purpose));
    const isDeletion = (delivery.state === 'recalling' ? delivery.purpose : purpose) === 'delete';
    return isDeletion ? dispatch(discard(client, draft, stored)) : dispatch(reopen(draft, stored));
  };
}
