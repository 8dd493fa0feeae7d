import { formatCents } from '../../src/utils/domain/money';
import { maxRewardCents } from '../../src/utils/domain/rewards';
import type { Approval, Rejection, Review } from '../../src/utils/domain/schemas/review';
import type { Submission } from '../../src/utils/domain/schemas/submissions';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import type { Db, Row } from '../database/tables';
import { ApiError, fieldError, notFound } from '../http/apiError';
import { storedReading } from '../receipts/readings';
import { findRecord, type SubmissionRecord, toSubmission } from '../submissions/records';
import { type Outcome, settleSubmission } from '../submissions/settle';
import { withUserLocked } from '../users/users';
import { warningsFor } from './warnings';

async function findReviewable(db: Db, reviewer: Caller, id: string): Promise<SubmissionRecord> {
  const record = await findRecord(db, id);
  if (!record) throw notFound();
  if (record.submission.userId === reviewer.user.id) {
    throw new ApiError('own_submission', 'Another reviewer has to decide on your own submissions.');
  }
  return record;
}

function mostAllowed({ itemCount, rewardCents }: Row<'submissions'>, { program }: Caller): number {
  return maxRewardCents(itemCount, rewardCents, program);
}

export async function showReview({ db }: Context, reviewer: Caller, id: string): Promise<Review> {
  const record = await findReviewable(db, reviewer, id);
  const { status, userId, receiptPhotoKey } = record.submission;
  if (status === 'deleted') throw notFound();

  const shopper = await db.selectFrom('users').select('displayName').where('id', '=', userId).executeTakeFirstOrThrow();
  const reading = receiptPhotoKey ? await storedReading(db, receiptPhotoKey) : null;
  return {
    submission: toSubmission(record),
    shopperName: shopper.displayName,
    reading,
    maxRewardCents: mostAllowed(record.submission, reviewer),
    warnings: await warningsFor(db, record, reading),
    checks: [],
    stillReading: false,
  };
}

function decide({ db, now }: Context, { id, userId }: Row<'submissions'>, outcome: Outcome): Promise<Submission> {
  return withUserLocked(db, userId, (trx) => settleSubmission(trx, id, outcome, now()));
}

export async function approve(context: Context, reviewer: Caller, id: string, approval: Approval): Promise<Submission> {
  const { submission } = await findReviewable(context.db, reviewer, id);
  const { rewardCents = submission.rewardCents } = approval;
  const mostCents = mostAllowed(submission, reviewer);
  if (rewardCents > mostCents)
    throw fieldError('invalid', 'rewardCents', `The reward can be at most ${formatCents(mostCents)}.`);
  return decide(context, submission, { status: 'approved', reviewerId: reviewer.user.id, rewardCents });
}

export async function reject(
  context: Context,
  reviewer: Caller,
  id: string,
  { reason, note }: Rejection,
): Promise<Submission> {
  const { submission } = await findReviewable(context.db, reviewer, id);
  return decide(context, submission, {
    status: 'rejected',
    reviewerId: reviewer.user.id,
    rejectReason: reason,
    rejectNote: note,
  });
}
