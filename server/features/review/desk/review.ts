import { hasAnyField, type ReceiptFields } from '../../../../src/utils/domain/schemas/photos';
import type { Review } from '../../../../src/utils/domain/schemas/review';
import type { Context } from '../../../platform/context';
import { notFound } from '../../../platform/http/apiError';
import type { Caller } from '../../accounts/signIn/sessions';
import { findUserNames } from '../../accounts/staff/userNames';
import { receiptFields } from '../../reading/receiptReading';
import type { ReadReceipt } from '../../reading/stored/storedReceipts';
import { findQueueEntry, type Holder, hold } from '../../submissions/queueEntries';
import { findReplaced } from '../../submissions/replacing';
import { findReviewable, isOwnOrLinked } from '../access';
import { checksOf } from '../judging/checks';
import { awaitReadings, findEvidence } from '../judging/evidence';
import { holdOf } from '../queue/holds';
import { showShopper } from '../shoppers';
import { warningsFor } from '../warnings/warnings';
import { mostAllowed } from './decide';
import { withOthersNamed } from './otherSubmissions';
import { saleOn } from './sale';

function readingOf(receipt: ReadReceipt | undefined): ReceiptFields | null {
  const fields = receipt && receiptFields(receipt);
  return fields && hasAnyField(fields) ? fields : null;
}

/** With no `holder` it is only looked at. */
export async function showReview(
  context: Context,
  reviewer: Caller,
  id: string,
  holder: Holder | null,
): Promise<Review> {
  const { db, now } = context;
  const opened = await findReviewable(db, reviewer, id);
  const canDecide = !(await isOwnOrLinked(db, reviewer, opened.submission.userId));
  if (holder && canDecide && opened.submission.status === 'pending') await hold(db, id, holder, now());
  const isRead = await awaitReadings(context, opened);
  // Found again, since someone may have decided during the wait.
  const stored = await findReviewable(db, reviewer, id);
  const { status, userId, reviewerId, revision } = stored.submission;
  const { heldBy = null, holdEndsAt = null } = (await findQueueEntry(db, id)) ?? {};
  if (status === 'deleted') throw notFound();

  const evidence = await findEvidence(db, stored);
  const { submission } = evidence;
  const checks = checksOf(evidence);
  const [shopper, warnings, replaced, personOf] = await Promise.all([
    showShopper(db, reviewer, userId, id),
    warningsFor(db, evidence, checks),
    findReplaced(db, submission),
    findUserNames(db, [reviewerId, heldBy]),
  ]);
  return {
    submission,
    revision,
    shopperName: shopper.name,
    shopper,
    canDecide,
    hold: heldBy === reviewer.user.id ? null : holdOf({ heldBy, holdEndsAt }, personOf, now()),
    decidedBy: reviewerId ? personOf(reviewerId) : null,
    replaced,
    reading: readingOf(evidence.receipt),
    sale: saleOn(evidence.receipt),
    maxRewardCents: mostAllowed(stored.items, reviewer),
    warnings: await withOthersNamed(db, [submission, ...replaced], warnings),
    checks,
    stillReading: !isRead,
  };
}
