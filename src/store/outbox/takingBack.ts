import type { Submission } from '../../utils/domain/schemas/submissions';
import type { Result } from '../api/failure';
import { type SessionClient, sessionClient } from '../api/http';
import { submissionUrl } from '../api/submissionsApi';
import type { Draft } from '../drafts/draft';
import type { AppThunk, Recall } from '../types';
import { post } from './requests';
import { move, settleAsStored } from './sending';

/**
 * A request that got no answer may still be on its way, so a server that lacks it now settles nothing. Finishing it
 * under its id does: whenever the first copy lands, it finds that id taken.
 */
async function finishAndDelete(client: SessionClient, draft: Draft): Promise<Result<Submission> | 'absent'> {
  const stored = await post(client, draft);
  if (stored.error) return stored.error.isTemporary ? stored : 'absent';
  if (stored.data.status !== 'pending') return stored;
  const deleted = await client.call<Submission>({ method: 'DELETE', url: submissionUrl(stored.data) });
  return deleted.error?.code === 'already_handled' ? post(client, draft) : deleted;
}

/** Brings a draft out of the outbox. No attempt to send it may be under way. */
export function takeBack(draftId: string): AppThunk<Promise<Recall>> {
  return async (dispatch, getState, { keeper }) => {
    const client = sessionClient({ dispatch, getState });
    await keeper.load();
    if (!client.isCurrent()) return 'unknown';
    const draft = getState().drafts.byId[draftId];
    if (!draft) return 'sent';

    const mayBeStored = draft.delivery.state === 'posted' || draft.delivery.state === 'recalling';
    if (mayBeStored) {
      // Another tab must not take its own reply for the end of the draft, while this one deletes the submission.
      dispatch(move(draft, { state: 'recalling' }));
      await keeper.save(draftId);
    }
    const outcome = mayBeStored ? await finishAndDelete(client, draft) : 'absent';
    if (!client.isCurrent()) return 'unknown';
    if (outcome === 'absent') {
      dispatch(move(draft, { state: 'reopened' }));
      return 'recalled';
    }
    if (outcome.error) {
      dispatch(move(draft, { state: 'posted' }));
      return 'unknown';
    }
    dispatch(settleAsStored(draft, outcome.data));
    return outcome.data.status === 'deleted' ? 'recalled' : 'sent';
  };
}
