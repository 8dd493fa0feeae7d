import type { Updateable } from 'kysely';
import type { Revised } from '../../../src/utils/domain/schemas/review';
import type { RejectReason, Submission } from '../../../src/utils/domain/schemas/submissions';
import { submissionPhotos } from '../../../src/utils/domain/submissions/submissionPhotos';
import { fateOf, nounOf } from '../../../src/utils/domain/wording/submissionWording';
import type { Context } from '../../platform/context';
import type { Tables, Trx } from '../../platform/database/tables';
import { ApiError, notFound } from '../../platform/http/apiError';
import { withUserLocked } from '../accounts/users';
import { ledger } from '../money/ledger/ledger';
import { queueNotice } from '../notices/queue';
import { releasePhotos } from '../photos/uses';
import { indexApproved } from './duplicates/approvedKeys';
import { enterQueue, leaveQueue } from './queueEntries';
import { NO_DECISION } from './sending/newSubmission';
import { findOwn, findStored, type Sender, type StoredSubmission, toSubmission } from './storedSubmissions';

export type Outcome =
  | {
      status: 'approved';
      reviewerId: string;
      rewardCents: number;
      declinedItems: number[];
      approvalNote: string | null;
    }
  | {
      status: 'rejected';
      reviewerId: string;
      rejectReason: RejectReason;
      rejectNote: string;
      rejectPhotoKey: string | null;
    }
  | { status: 'deleted' };

async function changeStatus(
  trx: Trx,
  { submission: { id }, items }: StoredSubmission,
  changes: Updateable<Tables['submissions']>,
  declinedItems: number[] = [],
): Promise<Revised> {
  const submission = await trx
    .updateTable('submissions')
    .set(changes)
    .set((row) => ({ revision: row('revision', '+', 1) }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  for (const item of items) {
    const declined = declinedItems.includes(item.position) ? 1 : 0;
    if (item.declined === declined) continue;
    item.declined = declined;
    await trx
      .updateTable('items')
      .set({ declined })
      .where('submissionId', '=', id)
      .where('position', '=', item.position)
      .execute();
  }
  return { ...toSubmission({ submission, items }), revision: submission.revision };
}

/**
 * The one way out of `pending`. The caller holds the owner's lock, so the first outcome to get here wins.
 * With `shownRevision`, a request that is repeated after an undo does not decide again.
 */
export async function settleSubmission(
  trx: Trx,
  id: string,
  outcome: Outcome,
  now: Date,
  shownRevision?: number,
): Promise<Revised> {
  const stored = await findStored(trx, id);
  if (!stored) throw notFound();
  const { status, userId, rewardCents, revision } = stored.submission;
  const noun = nounOf(stored.submission);
  if (status !== 'pending') {
    throw new ApiError('already_handled', `This ${noun} has already been ${fateOf(stored.submission)}.`);
  }
  if (shownRevision !== undefined && shownRevision !== revision) {
    throw new ApiError('already_handled', `This ${noun} has been reopened since you last saw it. Look at it again.`);
  }

  const { declinedItems, ...changes } = { declinedItems: [], ...outcome };
  const reviewedAt = outcome.status === 'deleted' ? null : now.toISOString();
  const settled = await changeStatus(trx, stored, { ...changes, reviewedAt }, declinedItems);
  await leaveQueue(trx, stored.submission, now);
  if (outcome.status === 'approved') await indexApproved(trx, stored);
  const grantedCents = outcome.status === 'approved' ? outcome.rewardCents : 0;
  await ledger.release(trx, outcome.status, { id, userId, amountCents: rewardCents }, grantedCents, now);
  const photoKeys = submissionPhotos(settled).map(({ key }) => key);
  if (outcome.status === 'deleted') await releasePhotos(trx, userId, photoKeys);
  else await queueNotice(trx, { kind: 'decision', userId, subject: id }, now);
  return settled;
}

/** The one way back, under the owner's lock. */
export async function unsettleSubmission(trx: Trx, stored: StoredSubmission, now: Date): Promise<Revised> {
  const { id, userId, status } = stored.submission;
  const rewardCents = await ledger.reopen(trx, stored.submission, now);
  if (status === 'approved') await queueNotice(trx, { kind: 'reopened', userId, subject: id }, now);
  await enterQueue(trx, stored.submission, now);
  return changeStatus(trx, stored, { ...NO_DECISION, status: 'pending', rewardCents });
}

export function deleteSubmission({ db, now }: Context, { id, kind, userId }: Sender): Promise<Submission> {
  return withUserLocked(db, userId, async (trx) => {
    if (!(await findOwn(trx, { id, kind, userId }))) throw notFound();
    return settleSubmission(trx, id, { status: 'deleted' }, now());
  });
}
