import { formatCents } from '../../../../src/utils/domain/money/money';
import type { Reopening, Revised } from '../../../../src/utils/domain/schemas/review';
import { fateOf, nounOf } from '../../../../src/utils/domain/wording/submissionWording';
import type { Context } from '../../../platform/context';
import { isUniqueViolation } from '../../../platform/database/dialects';
import type { Row, Trx } from '../../../platform/database/tables';
import { ApiError } from '../../../platform/http/apiError';
import type { Caller } from '../../accounts/signIn/sessions';
import { type LockedUser, withUserLocked } from '../../accounts/users';
import { addRecord } from '../../records/records';
import { type Holder, hold } from '../../submissions/queueEntries';
import { unsettleSubmission } from '../../submissions/settle';
import { findStored, type StoredSubmission } from '../../submissions/storedSubmissions';
import { findDecidable } from '../access';
import { photoInUse, requireStillFree } from './stillFree';

type Decided = Row<'submissions'>;

/** A withdrawal takes the whole balance, so after one the money that is there was earned by something else. */
async function isMoneyAvailable(trx: Trx, { rewardCents, reviewedAt }: Decided, owner: LockedUser): Promise<boolean> {
  if (rewardCents === 0) return true;
  const withdrawal = await trx
    .selectFrom('payouts')
    .select('id')
    .where('userId', '=', owner.id)
    .where('createdAt', '>=', reviewedAt)
    .where('status', '<>', 'failed')
    .executeTakeFirst();
  return !withdrawal && owner.availableCents >= rewardCents;
}

async function obstacle(trx: Trx, submission: Decided, owner: LockedUser, shown?: number): Promise<string | null> {
  const { status, revision, rewardCents } = submission;
  const noun = nounOf(submission);
  if (status === 'deleted') return `This ${noun} has been ${fateOf(submission)}.`;
  if (status === 'pending') return `This ${noun} is already waiting for review.`;
  if (shown !== undefined && shown !== revision) {
    return `This ${noun} has been ${status} since you last saw it, so it was not reopened.`;
  }
  if (owner.deletionRequestedAt) return `This ${noun} cannot be reopened: the shopper has deleted their account.`;
  if (submission.replacedBy) return `This ${noun} cannot be reopened: the shopper has sent a corrected one.`;
  if (status === 'approved' && !(await isMoneyAvailable(trx, submission, owner))) {
    return `This ${noun} cannot be reopened: its ${formatCents(rewardCents)} has already left the shopper's balance.`;
  }
  return null;
}

export async function reopen(
  context: Context,
  reviewer: Caller,
  id: string,
  shown: Reopening,
  holder: Holder,
): Promise<Revised> {
  const { db, now } = context;
  const { userId } = (await findDecidable(db, reviewer, id)).submission;

  return withUserLocked(db, userId, async (trx, owner) => {
    const stored = (await findStored(trx, id)) as StoredSubmission;
    const { status } = stored.submission;
    const refusal = await obstacle(trx, stored.submission, owner, shown.revision);
    if (refusal) throw new ApiError('already_handled', refusal);
    if (status === 'rejected') await requireStillFree(trx, stored);

    const reopened = await unsettleSubmission(trx, stored, now());
    await hold(trx, id, holder, now());
    const entry = { action: 'reopened', userId, submissionId: id, detail: `it was ${status}` } as const;
    await addRecord(trx, { userId: reviewer.user.id }, entry, now());
    return reopened;
  }).catch((error: unknown) => {
    // The unique indexes on the receipt's hashes decide a race with another shopper's claim.
    throw isUniqueViolation(error) ? photoInUse() : error;
  });
}
