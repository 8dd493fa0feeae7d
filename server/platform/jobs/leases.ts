import { type Expression, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { isPostgres } from '../database/dialects';
import { prepared } from '../database/prepared';
import type { Db, Tables } from '../database/tables';
import type { JobKind } from '../database/tables/jobs';
import { HOUR_MS, MINUTE_MS, shifted, type Timestamp } from '../time';
import { type Job, URGENT_TURN } from './jobs';

/** How long a dead server keeps a job. A live one renews its lease for as long as the job takes. */
export const LEASE_MS = MINUTE_MS;
export const LONGEST_WAIT_MS = 6 * HOUR_MS;

type Moment = { at: Timestamp; latestLease: Timestamp; latestDue: Timestamp };
type Subjects = SelectQueryBuilder<Tables, 'jobs', { subject: string }>;

/** What is booked further ahead than any wait or lease was booked by a wrong clock, and counts as over. */
function momentOf(now: Date): Moment {
  return {
    at: now.toISOString(),
    latestLease: shifted(now, 2 * LEASE_MS),
    latestDue: shifted(now, 2 * LONGEST_WAIT_MS),
  };
}

function isReady({ at, latestLease, latestDue }: Moment): Expression<SqlBool> {
  return sql`("dueAt" is null or "dueAt" <= ${at} or "dueAt" > ${latestDue})
    and ("leaseEndsAt" is null or "leaseEndsAt" not between ${at} and ${latestLease})`;
}

function subjectsOf(db: Db, kind: JobKind): Subjects {
  return db.selectFrom('jobs').select('subject').where('kind', '=', kind);
}

/** A statement that changes several jobs waits for none of them, and so can be part of no deadlock. */
function unlessInUse(db: Db, subjects: Subjects): Subjects {
  return isPostgres(db) ? subjects.forUpdate().skipLocked() : subjects;
}

function readySubjects(db: Db, kind: JobKind, moment: Moment): Subjects {
  return subjectsOf(db, kind).where(isReady(moment)).orderBy('turn').orderBy('createdAt');
}

const selectReady = prepared((db, { kind, moment }: { kind: JobKind; moment: Moment }) =>
  readySubjects(db, kind, moment).limit(sql.lit(1)),
);

export async function isAnyReady(db: Db, kind: JobKind, now: Date): Promise<boolean> {
  return (await selectReady(db, { kind, moment: momentOf(now) })).length > 0;
}

/** Gives the first jobs in turn, which no other server will take for a while. */
export async function leaseJobs(db: Db, kind: JobKind, most: number, now: Date): Promise<Job[]> {
  // An idle server then writes nothing.
  if (!(await isAnyReady(db, kind, now))) return [];
  const first = unlessInUse(db, readySubjects(db, kind, momentOf(now)).limit(sql.lit(most)));
  return db
    .with(
      (table) => table('first').materialized(),
      () => first,
    )
    .updateTable('jobs')
    .set({ leaseEndsAt: shifted(now, LEASE_MS) })
    .where('kind', '=', kind)
    .where('subject', 'in', (query) => query.selectFrom('first').select('subject'))
    .returningAll()
    .execute();
}

function updateOf(db: Db, { kind, subject }: Pick<Job, 'kind' | 'subject'>) {
  return db.updateTable('jobs').where('kind', '=', kind).where('subject', '=', subject);
}

/** Out of turn. Gives nothing if there is no such job, or it must wait, or someone has it in hand. */
export function leaseJob(db: Db, job: Pick<Job, 'kind' | 'subject'>, now: Date): Promise<Job | undefined> {
  return updateOf(db, job)
    .set({ leaseEndsAt: shifted(now, LEASE_MS) })
    .where(isReady(momentOf(now)))
    .returningAll()
    .executeTakeFirst();
}

export async function renewLease(db: Db, job: Job, now: Date): Promise<void> {
  await updateOf(db, job)
    .set({ leaseEndsAt: shifted(now, LEASE_MS) })
    .where('leaseEndsAt', 'is not', null)
    .execute();
}

/** If it was staged again meanwhile, it is due as that staging said, whatever `dueAt` is given. */
export async function releaseJob(
  db: Db,
  job: Job,
  { dueAt = null, ...counts }: Partial<Pick<Job, 'dueAt' | 'tries' | 'failures' | 'turn'>> = {},
): Promise<void> {
  await updateOf(db, job)
    .set({ ...counts, leaseEndsAt: null })
    .set({ dueAt: sql`case when staging = ${job.staging} then ${dueAt} else "dueAt" end` })
    .execute();
}

/** Removes jobs of one kind, and gives those that are left because they have been staged again. */
export async function removeJobs(db: Db, kind: JobKind, jobs: Job[]): Promise<Job[]> {
  const [subjects, stagings] = [jobs.map(({ subject }) => subject), jobs.map(({ staging }) => staging)];
  const unchanged = subjectsOf(db, kind).where('subject', 'in', subjects).where('staging', 'in', stagings);
  const removed = await db
    .deleteFrom('jobs')
    .where('kind', '=', kind)
    .where('subject', 'in', unlessInUse(db, unchanged))
    .returning('subject')
    .execute();
  return jobs.filter((job) => !removed.some(({ subject }) => subject === job.subject));
}

/** Puts these users' jobs behind all that others stage before `turn`. */
export async function sendBack(db: Db, kind: JobKind, userIds: string[], turn: number): Promise<void> {
  // The sum keeps the search to the index of users, and off that of everyone's turns.
  const theirs = subjectsOf(db, kind)
    .where('userId', 'in', userIds)
    .where(sql<SqlBool>`turn + 0 between ${URGENT_TURN + 1} and ${turn}`);
  await db
    .updateTable('jobs')
    .set({ turn })
    .where('kind', '=', kind)
    .where('subject', 'in', unlessInUse(db, theirs))
    .execute();
}
