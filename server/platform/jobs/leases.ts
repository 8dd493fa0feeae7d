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
type Jobs = SelectQueryBuilder<Tables, 'jobs', object>;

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

function jobsOf(db: Db, kind: JobKind): Jobs {
  return db.selectFrom('jobs').where('kind', '=', kind);
}

/**
 * A statement that changes several jobs waits for none of them, and so can be part of no deadlock. PostgreSQL is given
 * their rows' addresses: its statistics mostly say that the table is empty, so in a burst it would search once for each row.
 */
function isAmong(db: Db, jobs: Jobs): Expression<SqlBool> {
  if (!isPostgres(db)) return sql`(kind, subject) in ${jobs.select(['kind', 'subject'])}`;
  return sql`ctid = any(array${jobs.select(sql`ctid`.as('address')).forUpdate().skipLocked()})`;
}

function readyJobs(db: Db, kind: JobKind, moment: Moment): Jobs {
  return jobsOf(db, kind).where(isReady(moment)).orderBy('turn').orderBy('createdAt');
}

const selectReady = prepared((db, { kind, moment }: { kind: JobKind; moment: Moment }) =>
  readyJobs(db, kind, moment).select('subject').limit(sql.lit(1)),
);

export async function isAnyReady(db: Db, kind: JobKind, now: Date): Promise<boolean> {
  return (await selectReady(db, { kind, moment: momentOf(now) })).length > 0;
}

/** Gives the first jobs in turn, which no other server will take for a while. */
export async function leaseJobs(db: Db, kind: JobKind, most: number, now: Date): Promise<Job[]> {
  // An idle server then writes nothing.
  if (!(await isAnyReady(db, kind, now))) return [];
  return db
    .updateTable('jobs')
    .set({ leaseEndsAt: shifted(now, LEASE_MS) })
    .where(isAmong(db, readyJobs(db, kind, momentOf(now)).limit(sql.lit(most))))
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
  const unchanged = jobsOf(db, kind).where('subject', 'in', subjects).where('staging', 'in', stagings);
  const removed = await db.deleteFrom('jobs').where(isAmong(db, unchanged)).returning('subject').execute();
  return jobs.filter((job) => !removed.some(({ subject }) => subject === job.subject));
}

/** Puts these users' jobs behind all that others stage before `turn`. */
export async function sendBack(db: Db, kind: JobKind, userIds: string[], turn: number): Promise<void> {
  // The sum keeps the search to the index of users, and off that of everyone's turns.
  const theirs = jobsOf(db, kind)
    .where('userId', 'in', userIds)
    .where(sql<SqlBool>`turn + 0 between ${URGENT_TURN + 1} and ${turn}`);
  await db.updateTable('jobs').set({ turn }).where(isAmong(db, theirs)).execute();
}
