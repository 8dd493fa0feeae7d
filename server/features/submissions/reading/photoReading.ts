import { submissionPhotos } from '../../../../src/utils/domain/submissions/submissionPhotos';
import type { Context } from '../../../platform/context';
import { isUniqueViolation } from '../../../platform/database/dialects';
import type { Db, Row } from '../../../platform/database/tables';
import { jobSweep } from '../../../platform/jobs/jobSweep';
import { findJob, type Job, SET_ASIDE_AT_FAILURES, stageJobs } from '../../../platform/jobs/jobs';
import type { JobOutcome } from '../../../platform/jobs/runJob';
import { SECOND_MS } from '../../../platform/time';
import { accountsOfPerson } from '../../accounts/links/person';
import { canRead } from '../../reading/asking/readers';
import type { ReadOutcome } from '../../reading/asking/readInTurn';
import { readNextOfReceipt, readPhoto, readReceiptPhotos } from '../../reading/asking/readPhoto';
import { endsWithin, type Wait } from '../../reading/asking/waiting';
import type { StepOutcome } from '../../reading/receipt/long/readInSteps';
import { isDue, type Sought } from '../../reading/stored/storedForms';
import { findingsOf, findReadPhoto, findReadPhotos, type ReadPhoto } from '../../reading/stored/storedReadings';
import { findReadReceipt, type ReadReceipt, receiptAmong } from '../../reading/stored/storedReceipts';
import { findStored, receiptKeysIn, type StoredSubmission, toSubmission } from '../storedSubmissions';
import { awaitBedrock } from './bedrockAsking';

/** What has been read of a submission's photos. */
export type Readings = { photos: Map<string, ReadPhoto>; receipt: ReadReceipt | undefined };

/** A reading that is to be made. With `isRenewal`, an earlier reader's serves until then. */
type Due = {
  isRenewal: boolean;
  read(context: Context, wait?: Wait): Promise<ReadOutcome>;
  /** No more of it than one photo. */
  step(context: Context): Promise<StepOutcome>;
};

export async function findReadings(db: Db, stored: StoredSubmission): Promise<Readings> {
  const keys = submissionPhotos(toSubmission(stored)).map(({ key }) => key);
  const photos = await findReadPhotos(db, keys);
  return { photos, receipt: await receiptAmong(db, photos, receiptKeysIn(stored.submission)) };
}

function duePhoto(key: string, sought: Sought, isRenewal: boolean): Due {
  const read: Due['read'] = (context, wait) => readPhoto(context, key, sought, wait);
  return { isRenewal, read, step: read };
}

function dueReceipt({ submission }: StoredSubmission, { receipt }: Readings): Due[] {
  if (submission.status === 'deleted' || !receipt?.userId || !isDue(receipt.receipt)) return [];
  const isRenewal = receipt.receipt !== null;
  if (isRenewal && submission.status !== 'pending') return [];
  const keys = receiptKeysIn(submission);
  return [
    {
      isRenewal,
      read: (context, wait) => readReceiptPhotos(context, keys, wait),
      step: (context) => readNextOfReceipt(context, keys),
    },
  ];
}

/** For a long receipt that cannot be read as one, so that a photo that fails hides no twin in the others. */
function dueSections(stored: StoredSubmission, readings: Readings): Due[] {
  const sections = readings.receipt?.sections ?? [];
  if (sections.length < 2 || dueReceipt(stored, readings).length === 0) return [];
  return sections.flatMap(({ key, fingerprint }) => (fingerprint === null ? duePhoto(key, 'receipt', false) : []));
}

/** Once a submission is decided, only its receipt is of use, for its fingerprint. */
function dueLabels(stored: StoredSubmission, { photos }: Readings): Due[] {
  if (stored.submission.status !== 'pending') return [];
  return submissionPhotos(toSubmission(stored)).flatMap(({ key, role }): Due[] => {
    const [photo, sought] = [photos.get(key), role === 'barcode' ? 'barcode' : 'date'] as const;
    if (role === 'receipt' || !photo?.userId) return [];
    const findings = findingsOf(photo, sought);
    return isDue(findings) ? [duePhoto(key, sought, findings !== null)] : [];
  });
}

function dueOf(stored: StoredSubmission, readings: Readings): Due[] {
  return [...dueReceipt(stored, readings), ...dueLabels(stored, readings)];
}

export function hasUnreadPhoto(stored: StoredSubmission, readings: Readings): boolean {
  return dueOf(stored, readings).some(({ isRenewal }) => !isRenewal);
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

/** Reads all that is unread for a reviewer who is waiting. `afterReceipt` runs beside the labels' readings. */
export async function readSubmissionNow(
  context: Context,
  stored: StoredSubmission,
  wait: Wait,
  afterReceipt: () => Promise<void>,
): Promise<void> {
  const { db, now } = context;
  const { id, userId } = stored.submission;
  const [job, readings] = await Promise.all([findJob(db, 'read', id), findReadings(db, stored)]);
  async function readEach(due: Due[]): Promise<void> {
    for (const { read } of due) if ((await read(context, wait)) === 'postponed') return;
  }
  // What is damaged or outdated has no job, to finish it and to have the marks worked out again.
  if (!job && dueOf(stored, readings).length > 0) await stageJobs(db, [{ kind: 'read', subject: id, userId }], now());
  async function readReceipt(): Promise<void> {
    const [whole] = dueReceipt(stored, readings);
    if ((await whole?.read(context, wait)) === 'failed') await readEach(dueSections(stored, readings));
  }
  const receipt = readReceipt();
  async function readRest(): Promise<void> {
    await Promise.all([readEach(dueLabels(stored, readings)), afterReceipt()]);
    // The job has the marks worked out, and after failures it would wait for hours.
    const isAllRead = job?.dueAt && dueOf(stored, await findReadings(db, stored)).length === 0;
    if (isAllRead) await stageJobs(db, [{ ...job, dueAt: null }], now());
  }
  await Promise.all([receipt.then(readRest), awaitBedrock(context, stored, wait, receipt)]);
}

/** The photos of this shopper's approved receipts that have yet to be read, and so could be paid again. */
export async function unreadPaidPhotos(db: Db, userId: string): Promise<string[]> {
  const claims = await db
    .selectFrom('jobs')
    .innerJoin('submissions', 'submissions.id', 'jobs.subject')
    .select(['receiptPhotoKey', 'morePhotoKeys'])
    .where('jobs.userId', '=', userId)
    .where('jobs.kind', '=', 'read')
    .where('status', '=', 'approved')
    .execute();
  const unread: string[] = [];
  for (const keys of claims.map(receiptKeysIn)) {
    if (keys.length > 0 && (await findReadReceipt(db, keys))?.fingerprint === null) unread.push(...keys);
  }
  return unread;
}

/** One photo, so that no submission holds the queue. */
async function readNextPhoto(context: Context, job: Job): Promise<JobOutcome> {
  const { db } = context;
  const stored = await findStored(db, job.subject);
  if (!stored) return 'done';
  // It can be paid only by being reopened, which stages this job afresh.
  if (stored.submission.status === 'rejected' && job.failures >= SET_ASIDE_AT_FAILURES) return 'done';
  const readings = await findReadings(db, stored);
  // One failure may be chance, and reading each photo alone costs as much again.
  const due = [...dueOf(stored, readings), ...(job.failures > 1 ? dueSections(stored, readings) : [])];
  // After a failure another goes first, so that one bad photo does not keep the rest unread.
  const outcome = (await due[job.failures % due.length]?.step(context)) ?? 'done';
  await copyPictureHash(db, stored.submission);
  if (outcome === 'done') return due.length > 1 ? 'unfinished' : 'done';
  return outcome === 'postponed' ? 'outage' : outcome;
}

/** One at a time, which leaves a reader for shoppers. */
export const readingSweep = jobSweep('reading', SECOND_MS, [
  {
    kind: 'read',
    async run(context, job, stopping) {
      const reading = readNextPhoto(context, job);
      return (await endsWithin(stopping, reading)) ? reading : 'unfinished';
    },
    isPossible: canRead,
    sharesTurnWith: accountsOfPerson,
    followedBy: 'compare',
    isPatient: true,
  },
]);
