import { sql } from 'kysely';
import type { Claim } from '../../../../src/utils/domain/schemas/submissions';
import { receiptKeys } from '../../../../src/utils/domain/submissions/submissionPhotos';
import { inWords } from '../../../../src/utils/domain/wording/codes';
import type { Trx } from '../../../platform/database/tables';
import { ApiError } from '../../../platform/http/apiError';
import { findUserNames } from '../../accounts/staff/userNames';
import { findReadReceipt } from '../../reading/stored/storedReceipts';
import { findLookAlikes, lockTwins, type SoughtReceipt } from '../../submissions/duplicates/twins';
import { findReplaced } from '../../submissions/replacing';
import { findStored, type StoredSubmission, toSubmission } from '../../submissions/storedSubmissions';
import { firstSentAt, type Versions } from '../warnings/sendingOrder';
import { soughtReceipt, twinWarnings } from '../warnings/twinWarnings';

const LATEST_DECISIONS = 1000;
const MOST_OF_A_PURCHASE = 20;

/** The search for twins knows a rejected claim only by its photos, so those that were just decided are looked over too. */
async function rejectedLookAlikeIds(trx: Trx, sought: SoughtReceipt): Promise<Set<string>> {
  const latest = trx
    .selectFrom('submissions')
    .select(['id', 'status', 'purchaseDate', 'totalCents'])
    .where('reviewedAt', 'is not', null)
    .orderBy('reviewedAt', 'desc')
    .limit(sql.lit(LATEST_DECISIONS));
  const byPurchase = await trx
    .selectFrom(latest.as('latest'))
    .select('id')
    .where('status', '=', 'rejected')
    .where(({ and, or }) =>
      or((sought.purchases ?? []).map(({ purchaseDate, totalCents }) => and({ purchaseDate, totalCents }))),
    )
    .limit(sql.lit(MOST_OF_A_PURCHASE))
    .execute();
  const byPhoto = (await findLookAlikes(trx, sought)).filter(({ status }) => status === 'rejected');
  return new Set([...byPhoto, ...byPurchase].map(({ id }) => id));
}

type RejectedTwin = StoredSubmission['submission'] & { cameFirst: boolean };

/** The other claim, if this one is its twin and was already waiting when it was rejected. */
async function asRejectedTwin(trx: Trx, own: Versions, id: string): Promise<RejectedTwin | undefined> {
  const stored = (await findStored(trx, id)) as StoredSubmission;
  const other = toSubmission(stored) as Claim;
  // One that has been corrected lives on in its correction.
  const paper = !other.replacedBy && (await findReadReceipt(trx, receiptKeys(other.receipt)));
  const match = paper && (await twinWarnings(trx, other, paper)).find(({ submissionId }) => submissionId === own[0].id);
  if (!match) return undefined;
  const sentAt = firstSentAt(own, match.otherPhotoKey);
  if ((other.reviewedAt ?? '') < sentAt) return undefined;
  const cameFirst = firstSentAt([other, ...(await findReplaced(trx, other))], match.photoKey) < sentAt;
  return { ...stored.submission, cameFirst };
}

async function refusalFor(trx: Trx, twin: RejectedTwin): Promise<ApiError> {
  const { id, revision, cameFirst, reviewerId } = twin;
  const reason = twin.rejectReason ?? 'other';
  const { name, email } = (await findUserNames(trx, [reviewerId]))(reviewerId as string);
  const fate = `was rejected by ${name ?? email ?? 'a reviewer'} (${inWords(reason)})`;
  const message = `The other claim for this receipt came ${cameFirst ? 'first' : 'later'}, and ${fate}. If this one is rejected too, nobody is paid.`;
  return new ApiError('twin_rejected', message, { twin: { id, revision, cameFirst, reason } });
}

/**
 * Why a pending claim should not be rejected as a duplicate: it is the last of its twins that stands.
 * Call it under the owner's lock, first. Of two twins rejected at once, the second waits here and then sees the first.
 */
export async function lastTwinRefusal(trx: Trx, claim: Claim): Promise<ApiError | undefined> {
  const paper = await findReadReceipt(trx, receiptKeys(claim.receipt));
  if (!paper) return undefined;
  const sought = soughtReceipt(claim, paper);
  await lockTwins(trx, sought, 'approving');
  const warnings = await twinWarnings(trx, claim, paper);
  if (warnings.some(({ code }) => code === 'same_receipt' || code === 'similar_receipt')) return undefined;

  const own: Versions = [claim, ...(await findReplaced(trx, claim))];
  const twins: RejectedTwin[] = [];
  for (const id of await rejectedLookAlikeIds(trx, sought)) {
    const twin = await asRejectedTwin(trx, own, id);
    if (twin) twins.push(twin);
  }
  const [earliest] = twins.sort(
    (a, b) => Number(b.cameFirst) - Number(a.cameFirst) || a.submittedAt.localeCompare(b.submittedAt),
  );
  return earliest && refusalFor(trx, earliest);
}
