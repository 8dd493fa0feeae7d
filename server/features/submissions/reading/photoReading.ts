import { submissionPhotos } from '../../../../src/utils/domain/submissionPhotos';
import type { Context } from '../../../platform/context';
import { isUniqueViolation } from '../../../platform/database/dialects';
import type { Db, Row } from '../../../platform/database/tables';
import { askBedrock } from '../../reading/bedrockReadings';
import {
  BACKLOG_TURN,
  countFailure,
  endLease,
  leaseNext,
  leaveQueue,
  RENEW_LEASE_EVERY_MS,
  renewLease,
} from '../../reading/queue';
import { canRead } from '../../reading/readers';
import { type ReadOutcome, readPhoto, readReceiptPhotos } from '../../reading/readPhoto';
import { findReadPhoto } from '../../reading/stored/storedReadings';
import { endsWithin, type Wait } from '../../reading/waiting';
import { findStored, receiptKeysIn, type StoredSubmission, toSubmission } from '../storedSubmissions';

type Reading = (wait?: Wait) => Promise<ReadOutcome>;

/** Once a submission is decided, only its receipt's fingerprint is of use. */
function readingsFor(context: Context, stored: StoredSubmission): Reading[] {
  const { status } = stored.submission;
  const keys = status === 'deleted' ? [] : receiptKeysIn(stored.submission);
  const photos = status === 'pending' ? submissionPhotos(toSubmission(stored)) : [];
  const labels = photos.flatMap(({ key, role }): Reading[] =>
    role === 'receipt' ? [] : [(wait) => readPhoto(context, key, role === 'barcode' ? 'barcode' : 'date', wait)],
  );
  return keys.length > 0 ? [(wait) => readReceiptPhotos(context, keys, wait), ...labels] : labels;
}

/** 0.1.0 took copies of one picture as several claims. The first of them to get here stands for all. */
async function copyPictureHash(db: Db, { id, receiptPhotoKey, pictureHash }: Row<'submissions'>): Promise<void> {
  const photo = receiptPhotoKey && !pictureHash ? await findReadPhoto(db, receiptPhotoKey) : undefined;
  if (!photo?.pictureHash) return;
  await db
    .updateTable('submissions')
    .set({ pictureHash: photo.pictureHash })
    .where('id', '=', id)
    .execute()
    .catch((error: unknown) => {
      if (!isUniqueViolation(error)) throw error;
    });
}

type Pace = { wait?: Wait; stopping?: AbortSignal };

async function readEach(context: Context, stored: StoredSubmission, { wait, stopping }: Pace): Promise<ReadOutcome> {
  let outcome: ReadOutcome = 'done';
  for (const read of readingsFor(context, stored)) {
    const ofPhoto = stopping?.aborted ? 'postponed' : await read(wait);
    if (ofPhoto === 'postponed') return ofPhoto;
    if (ofPhoto === 'failed') outcome = ofPhoto;
  }
  return outcome;
}

/** Reads what is still unread of a queued submission's photos, and takes it off the queue if they all could be. */
export async function readSubmission(context: Context, stored: StoredSubmission, pace: Pace): Promise<ReadOutcome> {
  const { id, status, receiptPhotoKey, readTurn } = stored.submission;
  if (readTurn === null) return 'done';
  // Each call to Bedrock is charged for, so an upgrade makes none.
  const needsBedrock = receiptPhotoKey && status === 'pending' && readTurn !== BACKLOG_TURN;
  const [outcome] = await Promise.all([
    readEach(context, stored, pace),
    needsBedrock && askBedrock(context, receiptKeysIn(stored.submission), pace),
  ]);
  await copyPictureHash(context.db, stored.submission);
  if (outcome === 'done') await leaveQueue(context.db, id);
  return outcome;
}

/** The background rightly waits for as long as shoppers keep the readers busy, so time alone shows that it is alive. */
async function readUnderLease(
  context: Context,
  stored: StoredSubmission,
  stopping: AbortSignal,
  progressed: () => void,
): Promise<ReadOutcome> {
  const { db, log, now } = context;
  const renew = (): Promise<void> =>
    renewLease(db, stored.submission.id, now()).then(progressed, (error: unknown) =>
      log.warn({ err: error }, "A reading's lease could not be renewed"),
    );
  const renewing = setInterval(renew, RENEW_LEASE_EVERY_MS);
  const reading = readSubmission(context, stored, { stopping });
  try {
    return (await endsWithin(stopping, reading)) ? await reading : 'postponed';
  } finally {
    clearInterval(renewing);
  }
}

/** One at a time, which leaves a reader for shoppers. A failure ends the pass, so a lost disk empties no queue at once. */
export async function readQueuedSubmissions(
  context: Context,
  stopping: AbortSignal = new AbortController().signal,
  progressed: () => void = () => {},
): Promise<void> {
  const { db, log, now } = context;
  while (canRead() && !stopping.aborted) {
    const id = await leaseNext(db, now());
    const stored = id && (await findStored(db, id));
    if (!stored) return;

    const outcome = await readUnderLease(context, stored, stopping, progressed);
    progressed();
    if (outcome === 'postponed') await endLease(db, id);
    if (outcome === 'failed' && (await countFailure(db, id))) {
      log.warn({ submissionId: id }, 'Gave up reading a submission. Its reviewer will see "not read"');
    }
    if (outcome !== 'done') return;
  }
}
