import { sql } from 'kysely';
import type { Submission } from '../../../../src/utils/domain/schemas/submissions';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/database/tables';
import { SET_ASIDE_AT_FAILURES, URGENT_TURN } from '../../../platform/jobs/jobs';
import { readReceiptPhotos } from '../../reading/asking/readPhoto';
import { endsWithin, startWait, type Wait } from '../../reading/asking/waiting';
import { findReadReceipt } from '../../reading/stored/storedReceipts';
import { findLookAlikes } from '../../submissions/duplicates/twins';
import { findReadings, type Readings, readSubmissionNow } from '../../submissions/reading/photoReading';
import { receiptKeysIn, type StoredSubmission, toSubmission } from '../../submissions/storedSubmissions';
import { soughtReceipt } from '../warnings/twinWarnings';

const MOST_OTHERS_READ = 20;

/** A submission, and what has been read of its photos. */
export type Evidence = Readings & { submission: Submission };

export async function findEvidence(db: Db, stored: StoredSubmission): Promise<Evidence> {
  return { submission: toSubmission(stored), ...(await findReadings(db, stored)) };
}

/** Those that are set aside are left to the background, or every decision would wait for them to fail again. */
async function paidUnread(db: Db): Promise<string[][]> {
  const claims = await db
    .selectFrom('jobs')
    .innerJoin('submissions', 'submissions.id', 'jobs.subject')
    .select(['receiptPhotoKey', 'morePhotoKeys'])
    .where('jobs.kind', '=', 'read')
    .where('turn', '=', sql.lit(URGENT_TURN))
    .where('failures', '<', SET_ASIDE_AT_FAILURES)
    .orderBy('createdAt', 'desc')
    .limit(sql.lit(MOST_OTHERS_READ))
    .execute();
  return claims.map(receiptKeysIn);
}

/** A twin is known only once both are read: so also those with this date and total, and any that were paid unread. */
async function readOtherReceipts(context: Context, stored: StoredSubmission, wait: Wait): Promise<void> {
  const { db } = context;
  const submission = toSubmission(stored);
  if (submission.kind !== 'claim' || submission.status !== 'pending') return;
  const receipt = await findReadReceipt(db, receiptKeysIn(stored.submission));
  // Without a fingerprint of this receipt there is nothing to compare theirs with.
  if (!receipt?.fingerprint) return;

  const unread = (await findLookAlikes(db, soughtReceipt(submission, receipt))).filter(
    (other) => !other.hasFingerprint,
  );
  const others = [
    ...unread.slice(0, MOST_OTHERS_READ).map(({ receiptKeys }) => receiptKeys),
    ...(await paidUnread(db)),
  ];
  await Promise.all(others.map((keys) => readReceiptPhotos(context, keys, wait)));
}

/** Reads whatever a decision rests on, ahead of the background. Says whether that ended in time. */
export function awaitReadings(context: Context, stored: StoredSubmission): Promise<boolean> {
  const wait = startWait();
  return endsWithin(
    wait,
    readSubmissionNow(context, stored, wait, () => readOtherReceipts(context, stored, wait)),
  );
}
