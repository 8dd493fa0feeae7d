import { formatCents } from '../../src/utils/domain/money';
import { maxRewardCents } from '../../src/utils/domain/rewards';
import { hasAnyField, type ReceiptFields } from '../../src/utils/domain/schemas/photos';
import type { Approval, Rejection, Review } from '../../src/utils/domain/schemas/review';
import type { Claim, Submission } from '../../src/utils/domain/schemas/submissions';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import type { Db, Row, Trx } from '../database/tables';
import { ApiError, fieldError, notFound } from '../http/apiError';
import { moveToFront } from '../reading/queue';
import { receiptFields } from '../reading/receiptReading';
import { findReadPhoto, type ReadPhoto } from '../reading/storedReadings';
import { findRecord, type SubmissionRecord, toSubmission } from '../submissions/records';
import { settleSubmission } from '../submissions/settle';
import { lockTwins } from '../submissions/twins';
import { withUserLocked } from '../users/users';
import { checksOf } from './checks';
import { awaitReadings, findEvidence } from './evidence';
import { soughtReceipt, twinWarnings } from './twinsOf';
import { warningsFor } from './warnings';

type Settle = () => Promise<Submission>;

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

function readingOf(photo: ReadPhoto | undefined): ReceiptFields | null {
  const fields = photo && receiptFields(photo);
  return fields && hasAnyField(fields) ? fields : null;
}

export async function showReview(context: Context, reviewer: Caller, id: string): Promise<Review> {
  const { db } = context;
  const isRead = await awaitReadings(context, await findReviewable(db, reviewer, id));
  // Found again, since someone may have decided during the wait.
  const record = await findReviewable(db, reviewer, id);
  const { status, userId, receiptPhotoKey } = record.submission;
  if (status === 'deleted') throw notFound();

  const shopper = await db.selectFrom('users').select('displayName').where('id', '=', userId).executeTakeFirstOrThrow();
  const evidence = await findEvidence(db, record);
  const checks = checksOf(evidence);
  return {
    submission: evidence.submission,
    shopperName: shopper.displayName,
    reading: readingOf(evidence.photos.get(receiptPhotoKey ?? '')),
    maxRewardCents: mostAllowed(record.submission, reviewer),
    warnings: await warningsFor(db, evidence, checks),
    checks,
    stillReading: !isRead,
  };
}

/** Under the owner's lock. Of two twins approved at once, the second waits here and then sees the first. */
async function approveClaim(trx: Trx, claim: Claim, distinctFrom: string[], settle: Settle): Promise<Submission> {
  const photo = await findReadPhoto(trx, claim.receipt.photoKey);
  if (!photo) return settle();
  await lockTwins(trx, soughtReceipt(claim, photo));
  // Before the search, so that a claim that was already decided is refused as that.
  const approved = await settle();

  const twins = await twinWarnings(trx, claim, photo);
  if (twins.some(({ blocksApproval, submissionId = '' }) => blocksApproval && !distinctFrom.includes(submissionId))) {
    throw new ApiError(
      'possible_duplicate',
      'An approved claim may show this same receipt. Compare the two, and approve this one only if they differ.',
    );
  }
  if (!photo.fingerprint) await moveToFront(trx, claim.id);
  return approved;
}

export async function approve(context: Context, reviewer: Caller, id: string, approval: Approval): Promise<Submission> {
  const { db, now } = context;
  const record = await findReviewable(db, reviewer, id);
  const submission = toSubmission(record);
  const { rewardCents = submission.rewardCents, distinctFrom = [] } = approval;
  const mostCents = mostAllowed(record.submission, reviewer);
  if (rewardCents > mostCents)
    throw fieldError('invalid', 'rewardCents', `The reward can be at most ${formatCents(mostCents)}.`);
  if (submission.status === 'pending') await awaitReadings(context, record);

  return withUserLocked(db, submission.userId, (trx) => {
    const settle: Settle = () =>
      settleSubmission(trx, id, { status: 'approved', reviewerId: reviewer.user.id, rewardCents }, now());
    return submission.kind === 'claim' ? approveClaim(trx, submission, distinctFrom, settle) : settle();
  });
}

export async function reject(
  { db, now }: Context,
  reviewer: Caller,
  id: string,
  { reason, note }: Rejection,
): Promise<Submission> {
  const { submission } = await findReviewable(db, reviewer, id);
  const outcome = { status: 'rejected', reviewerId: reviewer.user.id, rejectReason: reason, rejectNote: note } as const;
  return withUserLocked(db, submission.userId, (trx) => settleSubmission(trx, id, outcome, now()));
}
