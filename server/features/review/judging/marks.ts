import type { Mark } from '../../../../src/utils/domain/schemas/staff';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/database/tables';
import { jobSweep } from '../../../platform/jobs/jobSweep';
import { type Job, type NewJob, stageJobs } from '../../../platform/jobs/jobs';
import type { JobOutcome } from '../../../platform/jobs/runJob';
import { SECOND_MS } from '../../../platform/time';
import { linksOf } from '../../accounts/links/links';
import { accountsOfPerson } from '../../accounts/links/person';
import { indexApproved } from '../../submissions/duplicates/approvedKeys';
import { storeMarks } from '../../submissions/queueEntries';
import { hasUnreadPhoto } from '../../submissions/reading/photoReading';
import { findReplaced } from '../../submissions/replacing';
import { findStored, type StoredSubmission } from '../../submissions/storedSubmissions';
import { resemblances, warningsFor } from '../warnings/warnings';
import { noteApprovedTwins } from './approvedTwins';
import { checksOf } from './checks';
import { findEvidence } from './evidence';

// Warnings take too long to work out for a whole queue, so jobs store their codes as marks. They only sort the
// queue: an open submission always shows its warnings afresh.

async function marksOf(db: Db, stored: StoredSubmission): Promise<Mark[]> {
  const evidence = await findEvidence(db, stored);
  const checks = checksOf(evidence);
  const marks = new Set<Mark>((await warningsFor(db, evidence, checks)).map(({ code }) => code));
  // A store's name that differs raises no warning.
  const isUnconfirmed = checks.some(({ field, result }) =>
    field === 'storeName' ? result !== 'agrees' : result === 'not_read',
  );
  if (hasUnreadPhoto(stored, evidence)) marks.add('unread');
  else if (isUnconfirmed) marks.add('unconfirmed');
  // Nor does a correction's own rejection, but no reader can tell whether what was objected to has been put right.
  const replaced = await findReplaced(db, evidence.submission);
  if (replaced.some(({ status }) => status === 'rejected')) marks.add('rejected_before');
  return [...marks];
}

async function mark({ db }: Context, { subject: id }: Job): Promise<JobOutcome> {
  const stored = await findStored(db, id);
  if (stored?.submission.status === 'pending') await storeMarks(db, id, await marksOf(db, stored));
  return 'done';
}

function queued(db: Db) {
  return db.selectFrom('queue').select(['submissionId', 'senderId']);
}

/** In one order, so that two who mark the same ones cannot wait for each other. */
function markAgain({ db, now }: Context, entries: { submissionId: string; senderId: string }[]): Promise<void> {
  const senders = new Map(entries.map(({ submissionId, senderId }) => [submissionId, senderId]));
  const jobs = [...senders.keys()]
    .sort()
    .map((subject): NewJob => ({ kind: 'mark', subject, userId: senders.get(subject) }));
  return stageJobs(db, jobs, now());
}

/** For one that has been read, decided, reopened or deleted, which also changes the warnings of those that resemble it. */
async function compare(context: Context, { subject: id }: Job): Promise<JobOutcome> {
  const { db } = context;
  const stored = await findStored(db, id);
  if (!stored) return 'done';
  // It may have been approved before it was read.
  if (stored.submission.status === 'approved') await indexApproved(db, stored);
  const warnings = await resemblances(db, await findEvidence(db, stored));
  await noteApprovedTwins(context, stored.submission, warnings);
  const ids = [id, ...warnings.flatMap(({ submissionId }) => submissionId ?? [])];
  await markAgain(context, await queued(db).where('submissionId', 'in', ids).execute());
  return 'done';
}

/** For one whose links or suspension have changed. */
async function markAccount(context: Context, { subject: userId }: Job): Promise<JobOutcome> {
  const { db } = context;
  const pending = queued(db).innerJoin('submissions', 'id', 'submissionId');
  const own = await pending.where('userId', '=', userId).execute();
  const newlyLinked = await pending
    .where('userId', 'in', linksOf(db, userId).select('other.userId'))
    .where((entry) => entry('marks', 'is', null).or('marks', 'not like', '%linked_account%'))
    .execute();
  await markAgain(context, [...own, ...newlyLinked]);
  return 'done';
}

export const judgingSweep = jobSweep('judging', SECOND_MS, [
  { kind: 'mark account', run: markAccount, sharesTurnWith: accountsOfPerson },
  { kind: 'compare', run: compare, sharesTurnWith: accountsOfPerson },
  { kind: 'mark', run: mark, sharesTurnWith: accountsOfPerson },
]);
