import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { sql } from 'kysely';
import type { Db, Row } from '../../platform/database/tables';

/** A signed-in reviewer, or whoever ran a command. */
export type Actor = { userId: string } | { login: string };

type Entry = Pick<Row<'records'>, 'action'> &
  Partial<Pick<Row<'records'>, 'userId' | 'submissionId' | 'detail' | 'note'>>;

export type ShownRecord = Row<'records'> & { actorEmail: string | null };

const isSuspension = sql<boolean>`action = 'suspended'`;

export function commandActor(): Actor {
  try {
    return { login: process.env.SUDO_USER || userInfo().username };
  } catch {
    // A container may run under a number that has no name.
    return { login: `uid ${process.getuid?.()}` };
  }
}

/** Belongs in the transaction that makes the change. */
export async function addRecord(trx: Db, actor: Actor, entry: Entry, now: Date): Promise<void> {
  const by = 'userId' in actor ? { actorId: actor.userId } : { actorLogin: actor.login };
  await trx
    .insertInto('records')
    .values({ id: randomUUID(), at: now.toISOString(), ...by, ...entry })
    .execute();
}

/** Newest first. Those about no one are the changes of terms. */
export function recordsAbout(db: Db, userId: string | null, most: number): Promise<ShownRecord[]> {
  return db
    .selectFrom('records')
    .leftJoin('users as actor', 'actor.id', 'actorId')
    .selectAll('records')
    .select('actor.email as actorEmail')
    .where('userId', userId === null ? 'is' : '=', userId)
    .orderBy('at', 'desc')
    .limit(most)
    .execute();
}

export async function lastSuspensionNote(db: Db, userId: string): Promise<string | null> {
  const record = await db
    .selectFrom('records')
    .select('note')
    .where('userId', '=', userId)
    .where(isSuspension)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return record?.note ?? null;
}
