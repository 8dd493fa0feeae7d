import { deviceToday } from '../../utils/device/deviceDate';
import type { User } from '../../utils/domain/schemas/account';
import type { ErrorCode } from '../../utils/domain/schemas/errors';
import type { ProgramTerms } from '../../utils/domain/schemas/program';
import { type SessionClient, sessionClient } from '../api/http';
import type { Delivery, Draft } from '../drafts/draft';
import { refusalRenewed } from '../drafts/draftsSlice';
import { readingsRenewed } from '../drafts/readings/readingsSlice';
import type { AppThunk } from '../types';
import { afterRefusal } from './refusals';
import { check } from './requests';

/** A review, the operator or the calendar can end these, with the draft as it is. */
const MAY_PASS: (string | null)[] = [
  'suspended',
  'budget_spent',
  'pending_limit',
  'daily_limit',
  'duplicate_receipt',
  'duplicate_shelfie',
  'not_eligible',
  'invalid',
] satisfies ErrorCode[];

const FREE: Delivery = { state: 'reopened' };

/** Where a refused draft stands now, or null if there is no news. It is never sent unless the shopper submits it. */
async function standingNow(
  client: SessionClient,
  draft: Draft,
  program: ProgramTerms | null,
): Promise<Delivery | null> {
  const { delivery, replaces } = draft;
  if (delivery.state !== 'refused' || delivery.photoId || replaces?.obstacle) return null;
  if (!MAY_PASS.includes(delivery.code)) return null;
  if (delivery.code === 'suspended') {
    // Its photos were refused too, so there is no request to check.
    const { data: user } = await client.call<User>({ url: '/me' });
    return user && !user.suspendedAt ? FREE : null;
  }
  const { error } = await check(client, draft);
  if (!error || error.code === 'photo_missing') return FREE;
  if (error.isTemporary) return null;
  const next = afterRefusal(draft, error, program, deviceToday());
  return next.state === 'refused' ? next : FREE;
}

/** Asks whether each refusal still holds, until `signal` aborts. */
export function renewRefusals(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keeper }) => {
    const client = sessionClient({ dispatch, getState });
    await keeper.load();
    for (const draft of Object.values(getState().drafts.byId)) {
      const to = signal.aborted ? null : await standingNow(client, draft, getState().program);
      if (signal.aborted || !client.isCurrent()) return;
      if (!to || JSON.stringify(to) === JSON.stringify(draft.delivery)) continue;
      dispatch(refusalRenewed({ draftId: draft.id, submissionId: draft.submissionId, to }));
      // The reading may still name a claim that no longer holds the receipt.
      dispatch(readingsRenewed());
    }
  };
}
