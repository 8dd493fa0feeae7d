import { hasAnyField, type ReceiptFields } from '../../src/utils/domain/schemas/photos';
import type { Review } from '../../src/utils/domain/schemas/review';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import { notFound } from '../http/apiError';
import { receiptFields } from '../reading/receiptReading';
import type { ReadReceipt } from '../reading/storedReceipts';
import { findReplaced } from '../submissions/replacing';
import { findPeople } from '../users/people';
import { findReviewable, isOwnOrLinked } from './access';
import { checksOf } from './checks';
import { mostAllowed } from './decide';
import { awaitReadings, findEvidence } from './evidence';
import { hold, holdOf } from './holds';
import { withOthersNamed } from './otherSubmissions';
import { showShopper } from './shoppers';
import { warningsFor } from './warnings';

function readingOf(receipt: ReadReceipt | undefined): ReceiptFields | null {
  const fields = receipt && receiptFields(receipt);
  return fields && hasAnyField(fields) ? fields : null;
}

export async function showReview(context: Context, reviewer: Caller, id: string): Promise<Review> {
  const { db, now } = context;
  const opened = await findReviewable(db, reviewer, id);
  const canDecide = !(await isOwnOrLinked(db, reviewer, opened.submission.userId));
  if (canDecide && opened.submission.status === 'pending') await hold(db, id, reviewer.user.id, now());
  const isRead = await awaitReadings(context, opened);
  // Found again, since someone may have decided during the wait.
  const record = await findReviewable(db, reviewer, id);
  const { status, userId, reviewerId, heldBy, revision } = record.submission;
  if (status === 'deleted') throw notFound();

  const evidence = await findEvidence(db, record);
  const { submission } = evidence;
  const checks = checksOf(evidence);
  const [shopper, warnings, replaced, personOf] = await Promise.all([
    showShopper(db, reviewer, userId, id),
    warningsFor(db, evidence, checks),
    findReplaced(db, submission),
    findPeople(db, [reviewerId, heldBy]),
  ]);
  return {
    submission,
    revision,
    shopperName: shopper.name,
    shopper,
    canDecide,
    hold: heldBy === reviewer.user.id ? null : holdOf(record.submission, personOf, now()),
    decidedBy: reviewerId ? personOf(reviewerId) : null,
    replaced,
    reading: readingOf(evidence.receipt),
    maxRewardCents: mostAllowed(record.items, reviewer),
    warnings: await withOthersNamed(db, [submission, ...replaced], warnings),
    checks,
    stillReading: !isRead,
  };
}
