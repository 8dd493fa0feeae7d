import type { RejectReason, Submission } from '../../src/utils/domain/schemas/submissions';
import { submissionPhotos } from '../../src/utils/domain/submissionPhotos';
import type { Context } from '../context';
import type { Trx } from '../database/tables';
import { ApiError, notFound } from '../http/apiError';
import { ledger } from '../ledger/ledger';
import { releasePhotos } from '../photos/uses';
import { withUserLocked } from '../users/users';
import { findOwn, findRecord, type Sender, toSubmission } from './records';

export type Outcome =
  | { status: 'approved'; reviewerId: string; rewardCents: number }
  | { status: 'rejected'; reviewerId: string; rejectReason: RejectReason; rejectNote: string }
  | { status: 'deleted' };

/** The one way out of `pending`. The caller holds the owner's lock, so the first outcome to get here wins. */
export async function settleSubmission(trx: Trx, id: string, outcome: Outcome, now: Date): Promise<Submission> {
  const record = await findRecord(trx, id);
  if (!record) throw notFound();
  const { submission } = record;
  if (submission.status !== 'pending') {
    throw new ApiError(
      'already_handled',
      `This ${submission.kind === 'claim' ? 'claim' : 'Shelfie'} has already been ${submission.status}.`,
    );
  }

  const changes = { ...outcome, reviewedAt: outcome.status === 'deleted' ? null : now.toISOString() };
  await trx.updateTable('submissions').set(changes).where('id', '=', id).execute();
  const reserved = { id, userId: submission.userId, amountCents: submission.rewardCents };
  await ledger.release(trx, outcome.status, reserved, outcome.status === 'approved' ? outcome.rewardCents : 0, now);
  const settled = toSubmission({ ...record, submission: { ...submission, ...changes } });
  const photoKeys = submissionPhotos(settled).map(({ key }) => key);
  if (outcome.status === 'deleted') await releasePhotos(trx, submission.userId, photoKeys);
  return settled;
}

export function deleteSubmission({ db, now }: Context, { id, kind, userId }: Sender): Promise<Submission> {
  return withUserLocked(db, userId, async (trx) => {
    if (!(await findOwn(trx, { id, kind, userId }))) throw notFound();
    return settleSubmission(trx, id, { status: 'deleted' }, now());
  });
}
