import { type Expression, type SqlBool, sql } from 'kysely';
import type { Db } from '../../platform/database/tables';
import { MINUTE_MS, shifted } from '../../platform/time';

// A submission is queued for as long as it has a `readTurn`, and the lowest turn goes first. A new one takes the
// number of its owner's that are queued already, so that users take turns.

/** Paid before it was read, so its twins cannot be recognised yet. */
export const PAID_TURN = -1;
/** The column's default, and so the turn of everything that 0.1.0 stored. */
export const BACKLOG_TURN = 1_000_000;

const MOST_TRIES = 3;
/** How long a dead server keeps a submission, and the pause after a failure. */
const LEASE_MS = MINUTE_MS;
export const RENEW_LEASE_EVERY_MS = LEASE_MS / 3;

/** A lease that ends far later than a new one would was taken by a wrong clock. */
function isFree(now: Date): Expression<SqlBool> {
  return sql`("readLeaseEndsAt" is null
    or "readLeaseEndsAt" not between ${now.toISOString()} and ${shifted(now, 2 * LEASE_MS)})`;
}

async function firstInQueue(db: Db, now: Date): Promise<{ id: string } | undefined> {
  const free = db.selectFrom('submissions').select('id').where(isFree(now)).limit(sql.lit(1));
  const fresh = free.where('readTurn', '<', sql.lit(BACKLOG_TURN)).orderBy('readTurn').orderBy('submittedAt');
  const backlog = free.where('readTurn', '=', sql.lit(BACKLOG_TURN)).orderBy('submittedAt', 'desc');
  return (await fresh.executeTakeFirst()) ?? backlog.executeTakeFirst();
}

// The sum hides the queue's index. PostgreSQL would read all of that for one id, having last seen it empty.
const isQueued = sql<boolean>`"readTurn" + 0 is not null`;

function queued(db: Db, id: string) {
  return db.updateTable('submissions').where('id', '=', id).where(isQueued);
}

function lease(db: Db, id: string, now: Date) {
  return queued(db, id).set({ readLeaseEndsAt: shifted(now, LEASE_MS) });
}

/** Gives the id of a submission that no other server will take for a while, if any is queued. */
export async function leaseNext(db: Db, now: Date): Promise<string | undefined> {
  for (;;) {
    const first = await firstInQueue(db, now);
    if (!first || (await lease(db, first.id, now).where(isFree(now)).returning('id').executeTakeFirst())) {
      return first?.id;
    }
  }
}

export async function renewLease(db: Db, id: string, now: Date): Promise<void> {
  await lease(db, id, now).execute();
}

export async function endLease(db: Db, id: string): Promise<void> {
  await queued(db, id).set({ readLeaseEndsAt: null }).execute();
}

export async function leaveQueue(db: Db, id: string): Promise<void> {
  await queued(db, id).set({ readTurn: null, readLeaseEndsAt: null }).execute();
}

export async function moveToFront(db: Db, id: string): Promise<void> {
  await queued(db, id).set({ readTurn: PAID_TURN }).execute();
}

/** Says whether the submission was given up. Only a failure counts as a try, so a restart uses up none. */
export async function countFailure(db: Db, id: string): Promise<boolean> {
  const counted = await queued(db, id)
    .set((row) => ({ readFailures: row('readFailures', '+', 1) }))
    .returning('readFailures')
    .executeTakeFirst();
  const isGivenUp = counted !== undefined && counted.readFailures >= MOST_TRIES;
  if (isGivenUp) await leaveQueue(db, id);
  return isGivenUp;
}
