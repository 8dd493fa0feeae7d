import { randomUUID } from 'node:crypto';
import { type Insertable, sql } from 'kysely';
import { prepared } from '../database/prepared';
import type { Db, Row, Tables } from '../database/tables';
import type { JobKind } from '../database/tables/jobs';
import type { Timestamp } from '../time';

// Whatever a request leaves for later is a job: a row that is committed with its cause, and goes once it is done.
// There is one for each kind and subject, so work that is asked for twice is done once, and by one server at a time.

export type Job = Row<'jobs'>;
export type NewJob = Pick<Job, 'kind' | 'subject'> & Partial<Pick<Job, 'userId' | 'turn' | 'dueAt'>>;

/** Ahead of every job that takes its turn by time. */
export const URGENT_TURN = 0;
/** Behind them all: for what an upgrade leaves to catch up on. */
export const BACKLOG_TURN = 1e15;
/** A job that has failed this often is named to the operator, and tried only a few times a day. */
export const SET_ASIDE_AT_FAILURES = 5;

const STAGED_AT_ONCE = 50;

const upsertJobs = prepared((db, { rows }: { rows: Insertable<Tables['jobs']>[] }) =>
  db
    .insertInto('jobs')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['kind', 'subject']).doUpdateSet((job) => ({
        staging: job.ref('excluded.staging'),
        dueAt: job.ref('excluded.dueAt'),
        turn: sql`case when excluded.turn < jobs.turn then excluded.turn else jobs.turn end`,
      })),
    ),
);

/** Belongs in the transaction of their cause. One that is waiting already is due afresh, and one in hand runs again. */
export async function stageJobs(db: Db, jobs: NewJob[], now: Date): Promise<void> {
  const [staging, createdAt] = [randomUUID(), now.toISOString()];
  const rows = jobs.map(({ kind, subject, userId = null, turn = now.getTime(), dueAt = null }) => ({
    kind,
    subject,
    userId,
    staging,
    createdAt,
    turn,
    dueAt,
  }));
  for (let start = 0; start < rows.length; start += STAGED_AT_ONCE) {
    await upsertJobs(db, { rows: rows.slice(start, start + STAGED_AT_ONCE) });
  }
}

export function findJob(db: Db, kind: JobKind, subject: string): Promise<Job | undefined> {
  return db.selectFrom('jobs').selectAll().where('kind', '=', kind).where('subject', '=', subject).executeTakeFirst();
}

/** For jobs whose subjects are gone. */
export async function dropJobs(db: Db, kind: JobKind, subjects: string[]): Promise<void> {
  if (subjects.length === 0) return;
  await db.deleteFrom('jobs').where('kind', '=', kind).where('subject', 'in', subjects).execute();
}

export type SetAsideJob = Pick<Job, 'kind' | 'subject' | 'failures'> & { createdAt: Timestamp };

export function jobsSetAside(db: Db): Promise<SetAsideJob[]> {
  return db
    .selectFrom('jobs')
    .select(['kind', 'subject', 'failures', 'createdAt'])
    .where('failures', '>=', SET_ASIDE_AT_FAILURES)
    .orderBy('createdAt')
    .execute();
}
