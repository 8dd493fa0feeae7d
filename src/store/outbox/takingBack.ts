import type { Submission } from '../../utils/domain/schemas/submissions';
import type { Result } from '../api/failure';
import { type SessionClient, sessionClient } from '../api/http';
import { submissionUrl } from '../api/submissionsApi';
import { originalOf } from '../drafts/corrections/correctionDraft';
import { isInOutbox } from '../drafts/delivery';
import type { Draft } from '../drafts/draft';
import { originalChanged } from '../drafts/draftsSlice';
import type { AppThunk, Recall, RecallPurpose } from '../types';
import { post } from './requests';
import { move, noteStored, settleAsStored, wasWithdrawn } from './sending';

/**
 * A request that got no answer may still be on its way, so a server that lacks it now settles nothing. Finishing it
 * under its id does: whenever the first copy lands, it finds that id taken.
 */
async function finish(
  client: SessionClient,
  draft: Draft,
  purpose: RecallPurpose,
): Promise<Result<Submission> | 'absent'> {
  const stored = await post(client, draft);
  if (stored.error) return stored.error.isTemporary ? stored : 'absent';
  // A stored correction has taken its original's place, so deleting it would lose both.
  if (purpose === 'edit' || draft.replaces || stored.data.status !== 'pending') return stored;
  const deleted = await client.call<Submission>({ method: 'DELETE', url: submissionUrl(stored.data) });
  return deleted.error?.code === 'already_handled' ? post(client, draft) : deleted;
}

/** The server's copy stays in review, and the draft becomes its correction where it can have one. */
function reopenBeside(draft: Draft, stored: Submission): AppThunk<Recall> {
  return (dispatch, getState) => {
    const { program, drafts } = getState();
    const original = program && stored.status === 'pending' ? originalOf(stored, program) : null;
    if (!original || original.obstacle || !drafts.byId[draft.id]) {
      dispatch(settleAsStored(draft, stored));
      return wasWithdrawn(stored) ? 'recalled' : 'sent';
    }
    dispatch(originalChanged({ draftId: draft.id, original }));
    dispatch(move(draft, { state: 'reopened' }));
    dispatch(noteStored(stored));
    return 'recalled';
  };
}

/** Brings a draft out of the outbox. No attempt to send it may be under way. */
export function takeBack(draftId: string, purpose: RecallPurpose): AppThunk<Promise<Recall>> {
  return async (dispatch, getState, { keeper }) => {
    const client = sessionClient({ dispatch, getState });
    await keeper.load();
    if (!client.isCurrent()) return 'unknown';
    const draft = getState().drafts.byId[draftId];
    if (!draft) return 'sent';

    const mayBeStored = draft.delivery.state === 'posted' || draft.delivery.state === 'recalling';
    // Another tab must neither post it, nor take its own reply for the end of the draft.
    dispatch(move(draft, mayBeStored ? { state: 'recalling', purpose } : { state: 'reopened' }));
    await keeper.save(draftId);
    if (!client.isCurrent()) return 'unknown';
    if (!mayBeStored) {
      const now = getState().drafts.byId[draftId];
      // After Edit, a new submission is the shopper's own later word.
      const isOvertaken =
        !now || (isInOutbox(now) && (purpose === 'delete' || now.submissionId === draft.submissionId));
      return isOvertaken ? dispatch(takeBack(draftId, purpose)) : 'recalled';
    }

    const outcome = await finish(client, draft, purpose);
    if (!client.isCurrent()) return 'unknown';
    if (outcome === 'absent') {
      dispatch(move(draft, { state: 'reopened' }));
      return 'recalled';
    }
    if (outcome.error) {
      dispatch(move(draft, { state: 'posted' }));
      return 'unknown';
    }
    return dispatch(reopenBeside(draft, outcome.data));
  };
}
