import { sql } from 'kysely';
import type { Mark } from '../../../../src/utils/domain/schemas/staff';
import type { Context } from '../../../platform/context';
import type { Db, Row } from '../../../platform/database/tables';
import { linksOf } from '../../accounts/links/links';
import { findReplaced } from '../../submissions/replacing';
import { findStored, type StoredSubmission } from '../../submissions/storedSubmissions';
import { resemblances, warningsFor } from '../warnings/warnings';
import { noteApprovedTwins } from './approvedTwins';
import { checksOf } from './checks';
import { type Evidence, findEvidence } from './evidence';

// Warnings take too long to work out for a whole queue, so a sweep stores their codes as marks. They only sort the
// queue: an open submission always shows its warnings afresh.

const PER_BATCH = 100;

export function storedMarks(marks: string | null): Mark[] {
  return marks === null ? ['unread'] : (marks.split(' ').filter(Boolean) as Mark[]);
}

async function marksOf(db: Db, evidence: Evidence): Promise<Pick<Row<'submissions'>, 'marks' | 'isClean'>> {
  const checks = checksOf(evidence);
  const marks = new Set<Mark>((await warningsFor(db, evidence, checks)).map(({ code }) => code));
  // A store's name that differs raises no warning.
  const isUnconfirmed = checks.some(({ field, result }) =>
    field === 'storeName' ? result !== 'agrees' : result === 'not_read',
  );
  if (isUnconfirmed) marks.add('unconfirmed');
  // Nor does a correction's own rejection, but no reader can tell whether what was objected to has been put right.
  const replaced = await findReplaced(db, evidence.submission);
  if (replaced.some(({ status }) => status === 'rejected')) marks.add('rejected_before');
  return { marks: [...marks].join(' '), isClean: marks.size === 0 ? 1 : 0 };
}

function unchangedSince(db: Db, { id, marksVersion }: Pick<Row<'submissions'>, 'id' | 'marksVersion'>) {
  return db.updateTable('submissions').where('id', '=', id).where('marksVersion', '=', marksVersion);
}

/** After a change elsewhere. Raising the version first stops marks that are being worked out from what went before. */
async function markAgain(db: Db, id: string): Promise<void> {
  const raised = await db
    .updateTable('submissions')
    .set((row) => ({ marksVersion: row('marksVersion', '+', 1) }))
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returning(['id', 'marksVersion', 'marksDue'])
    .executeTakeFirst();
  const stored = raised?.marksDue === 0 && (await findStored(db, id));
  if (!raised || !stored) return;
  await unchangedSince(db, raised)
    .set(await marksOf(db, await findEvidence(db, stored)))
    .execute();
}

/** For one that has been read, decided, reopened or deleted, which also changes the warnings of those that resemble it. */
async function markChanged(db: Db, stored: StoredSubmission): Promise<void> {
  const evidence = await findEvidence(db, stored);
  const warnings = await resemblances(db, evidence);
  await noteApprovedTwins(db, stored.submission, warnings);
  const others = new Set(warnings.flatMap(({ submissionId }) => submissionId ?? []));
  for (const id of others) await markAgain(db, id);
  const own = stored.submission.status === 'pending' && (await marksOf(db, evidence));
  await unchangedSince(db, stored.submission)
    .set({ ...own, marksDue: 0 })
    .execute();
}

async function markAccount(db: Db, userId: string): Promise<void> {
  const pending = db.selectFrom('submissions').select('id').where('status', '=', 'pending');
  const own = await pending.where('userId', '=', userId).execute();
  const newlyLinked = await pending
    .where('userId', 'in', linksOf(db, userId).select('other.userId'))
    .where(({ or, eb }) => or([eb('marks', 'is', null), eb('marks', 'not like', '%linked_account%')]))
    .execute();
  for (const { id } of [...own, ...newlyLinked]) await markAgain(db, id);
}

/** The queue's own come first, ahead of the decided submissions that an upgrade has had read. */
async function dueIds(db: Db): Promise<string[]> {
  const due = db
    .selectFrom('submissions')
    .select('id')
    .where('marksDue', '=', sql.lit(1))
    .where('readTurn', 'is', null)
    .orderBy('status')
    .orderBy('submittedAt')
    .limit(sql.lit(PER_BATCH));
  const batches = await Promise.all([due.where('status', '=', 'pending').execute(), due.execute()]);
  return [...new Set(batches.flat().map(({ id }) => id))];
}

export async function markSubmissions({ db }: Context, stopping?: AbortSignal, progressed?: () => void): Promise<void> {
  for (let isBehind = true; isBehind && !stopping?.aborted; progressed?.()) {
    const accounts = await db.selectFrom('changedAccounts').selectAll().limit(PER_BATCH).execute();
    for (const { id, userId } of accounts) {
      await markAccount(db, userId);
      await db.deleteFrom('changedAccounts').where('id', '=', id).execute();
    }
    const ids = await dueIds(db);
    for (const id of ids) {
      const stored = await findStored(db, id);
      if (stored?.submission.marksDue === 1 && stored.submission.readTurn === null) await markChanged(db, stored);
    }
    isBehind = Math.max(accounts.length, ids.length) >= PER_BATCH;
  }
}
