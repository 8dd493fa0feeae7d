import { type Expression, type SqlBool, sql } from 'kysely';
import type { Mark } from '../../../src/utils/domain/schemas/staff';
import { inOneTrip, prepared } from '../../platform/database/prepared';
import type { Db, Row, Trx } from '../../platform/database/tables';
import { stageJobs } from '../../platform/jobs/jobs';
import { MINUTE_MS, shifted, type Timestamp } from '../../platform/time';

// A pending submission's place in the reviewers' queue, with its marks and its hold.

const HOLD_MS = 5 * MINUTE_MS;

type Sent = Pick<Row<'submissions'>, 'id' | 'userId' | 'submittedAt'>;

const insertEntry = prepared((db, entry: Pick<Row<'queue'>, 'submissionId' | 'senderId' | 'sentAt'>) =>
  db.insertInto('queue').values(entry),
);

/** For one that is new or reopened. It is compared with the others once it has been read. */
export async function enterQueue(
  trx: Trx,
  { id, userId, submittedAt }: Sent,
  now: Date,
  { asksBedrock = false } = {},
): Promise<void> {
  await inOneTrip(
    insertEntry(trx, { submissionId: id, senderId: userId, sentAt: submittedAt }),
    stageJobs(
      trx,
      [
        { kind: 'count', subject: id },
        { kind: 'read', subject: id, userId },
        ...(asksBedrock ? [{ kind: 'ask bedrock', subject: id, userId } as const] : []),
      ],
      now,
    ),
  );
}

/** Its new status changes the warnings of those that resemble it. */
export async function leaveQueue(trx: Trx, { id, userId }: Sent, now: Date): Promise<void> {
  await trx.deleteFrom('queue').where('submissionId', '=', id).execute();
  await stageJobs(
    trx,
    [
      { kind: 'compare', subject: id, userId },
      { kind: 'count', subject: id },
    ],
    now,
  );
}

export function findQueueEntry(db: Db, id: string): Promise<Row<'queue'> | undefined> {
  return db.selectFrom('queue').selectAll().where('submissionId', '=', id).executeTakeFirst();
}

export async function storeMarks(db: Db, id: string, marks: Mark[]): Promise<void> {
  await db
    .updateTable('queue')
    .set({ marks: marks.join(' '), isClean: marks.length === 0 ? 1 : 0 })
    .where('submissionId', '=', id)
    .execute();
}

export function storedMarks(marks: string | null): Mark[] {
  return marks === null ? ['unread'] : (marks.split(' ').filter(Boolean) as Mark[]);
}

/** When a hold in force can end. One that ends far later than a new one would was taken by a wrong clock. */
export function holdsInForce(now: Date): [from: Timestamp, to: Timestamp] {
  return [now.toISOString(), shifted(now, 2 * HOLD_MS)];
}

export function isFreeFor(reviewerId: string, now: Date): Expression<SqlBool> {
  const [from, to] = holdsInForce(now);
  return sql`("heldBy" is null or "heldBy" = ${reviewerId} or "holdEndsAt" not between ${from} and ${to})`;
}

/** A reviewer, at one of their tabs or devices if the client has named it. */
export type Holder = { reviewerId: string; deskId?: string };

const desksBut = (deskId: string): Expression<string> => sql`replace("holdDesks", ${deskId}, '')`;

/** Takes or renews a hold, and says whether it could. One statement, so of two reviewers in any processes one wins. */
export async function hold(db: Db, id: string, { reviewerId, deskId = '' }: Holder, now: Date): Promise<boolean> {
  const isRenewal = sql`"heldBy" = ${reviewerId} and "holdEndsAt" >= ${now.toISOString()}`;
  const holdDesks = sql<string>`case when ${isRenewal} then ${desksBut(deskId)} else '' end || ${deskId}`;
  const held = await db
    .updateTable('queue')
    .set({ heldBy: reviewerId, holdEndsAt: shifted(now, HOLD_MS), holdDesks })
    .where('submissionId', '=', id)
    .where(isFreeFor(reviewerId, now))
    .returning('submissionId')
    .executeTakeFirst();
  return held !== undefined;
}

/**
 * Lets go of these, or of all that the holder has, but for any that another of their desks has open.
 * A row at a time, so that it can be part of no deadlock.
 */
export async function releaseHolds(db: Db, { reviewerId, deskId }: Holder, ids?: string[]): Promise<void> {
  const held = await db
    .selectFrom('queue')
    .select('submissionId')
    .where('heldBy', '=', reviewerId)
    .where('holdDesks', 'like', `%${deskId ?? ''}%`)
    .execute();
  const holdDesks = deskId ? desksBut(deskId) : sql<string>`''`;
  const whileOpen = (column: string) => sql<string | null>`case when ${holdDesks} <> '' then ${sql.id(column)} end`;
  const release = db
    .updateTable('queue')
    .set({ holdDesks, heldBy: whileOpen('heldBy'), holdEndsAt: whileOpen('holdEndsAt') })
    .where('heldBy', '=', reviewerId);
  for (const { submissionId } of held) {
    if (!ids || ids.includes(submissionId)) await release.where('submissionId', '=', submissionId).execute();
  }
}
