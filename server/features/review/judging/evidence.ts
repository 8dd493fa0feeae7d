import { sql } from 'kysely';
import type { Submission } from '../../../../src/utils/domain/schemas/submissions';
import { submissionPhotos } from '../../../../src/utils/domain/submissionPhotos';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/database/tables';
import { PAID_TURN } from '../../reading/queue';
import { readReceiptPhotos } from '../../reading/readPhoto';
import { findReadPhotos, type ReadPhoto } from '../../reading/stored/storedReadings';
import { findReadReceipt, type ReadReceipt, receiptAmong } from '../../reading/stored/storedReceipts';
import { endsWithin, startWait, type Wait } from '../../reading/waiting';
import { findLookAlikes } from '../../submissions/duplicates/twins';
import { readSubmission } from '../../submissions/reading/photoReading';
import { receiptKeysIn, type StoredSubmission, toSubmission } from '../../submissions/storedSubmissions';
import { soughtReceipt } from '../warnings/twinWarnings';

const MOST_OTHERS_READ = 20;

/** A submission, and what has been read of its photos. */
export type Evidence = { submission: Submission; photos: Map<string, ReadPhoto>; receipt: ReadReceipt | undefined };

export async function findEvidence(db: Db, stored: StoredSubmission): Promise<Evidence> {
  const submission = toSubmission(stored);
  const keys = submissionPhotos(submission).map(({ key }) => key);
  const photos = await findReadPhotos(db, keys);
  return { submission, photos, receipt: await receiptAmong(db, photos, receiptKeysIn(stored.submission)) };
}

/** A twin is known only once both are read: so also those with this date and total, and any that were paid unread. */
async function readOtherReceipts(context: Context, stored: StoredSubmission, wait: Wait): Promise<void> {
  const { db } = context;
  const submission = toSubmission(stored);
  if (submission.kind !== 'claim' || submission.status !== 'pending') return;

  const keys = receiptKeysIn(stored.submission);
  if (stored.submission.readTurn !== null) await readReceiptPhotos(context, keys, wait);
  const receipt = await findReadReceipt(db, keys);
  // Without a fingerprint of this receipt there is nothing to compare theirs with.
  if (!receipt?.fingerprint) return;
  const lookAlikes = await findLookAlikes(db, soughtReceipt(submission, receipt));
  const paidUnread = await db
    .selectFrom('submissions')
    .select(['receiptPhotoKey', 'morePhotoKeys'])
    .where('readTurn', '=', sql.lit(PAID_TURN))
    .orderBy('submittedAt', 'desc')
    .limit(sql.lit(MOST_OTHERS_READ))
    .execute();
  const unread = lookAlikes.filter(({ hasFingerprint, readTurn }) => !hasFingerprint && readTurn !== null);
  const others = [
    ...unread.slice(0, MOST_OTHERS_READ).map(({ receiptKeys }) => receiptKeys),
    ...paidUnread.map(receiptKeysIn),
  ];
  await Promise.all(others.map((otherKeys) => readReceiptPhotos(context, otherKeys, wait)));
}

/** Reads whatever a decision rests on, ahead of the background. Says whether that ended in time. */
export function awaitReadings(context: Context, stored: StoredSubmission): Promise<boolean> {
  const wait = startWait();
  return endsWithin(
    wait,
    Promise.all([readSubmission(context, stored, { wait }), readOtherReceipts(context, stored, wait)]),
  );
}
