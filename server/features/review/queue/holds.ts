import { type Expression, type SqlBool, sql } from 'kysely';
import type { Hold, Next, NextRequest, Person } from '../../../../src/utils/domain/schemas/staff';
import type { Context } from '../../../platform/context';
import type { Db, Row } from '../../../platform/database/tables';
import { MINUTE_MS, shifted, type Timestamp } from '../../../platform/time';
import { linksOf } from '../../accounts/links/links';
import { oldestFirst, pendingOfOthers } from './pending';

const HOLD_MS = 5 * MINUTE_MS;

type Held = Pick<Row<'submissions'>, 'heldBy' | 'holdEndsAt'>;

/** When a hold in force can end. One that ends far later than a new one would was taken by a wrong clock. */
function inForce(now: Date): [from: Timestamp, to: Timestamp] {
  return [now.toISOString(), shifted(now, 2 * HOLD_MS)];
}

function isFreeFor(reviewerId: string, now: Date): Expression<SqlBool> {
  const [from, to] = inForce(now);
  return sql`("heldBy" is null or "heldBy" = ${reviewerId} or "holdEndsAt" not between ${from} and ${to})`;
}

export function holdOf({ heldBy, holdEndsAt }: Held, personOf: (id: string) => Person, now: Date): Hold | null {
  const [from, to] = inForce(now);
  if (!heldBy || !holdEndsAt || holdEndsAt < from || holdEndsAt > to) return null;
  return { reviewer: personOf(heldBy), endsAt: holdEndsAt };
}

/** Takes or renews a hold, and says whether it could. One statement, so of two reviewers in any processes one wins. */
export async function hold(db: Db, id: string, reviewerId: string, now: Date): Promise<boolean> {
  const held = await db
    .updateTable('submissions')
    .set({ heldBy: reviewerId, holdEndsAt: shifted(now, HOLD_MS) })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .where(isFreeFor(reviewerId, now))
    .returning('id')
    .executeTakeFirst();
  return held !== undefined;
}

/** Lets go of these, or of all that the reviewer holds. A row at a time, so that it can be part of no deadlock. */
export async function releaseHolds(db: Db, reviewerId: string, ids?: string[]): Promise<void> {
  const held = await db.selectFrom('submissions').select('id').where('heldBy', '=', reviewerId).execute();
  const release = db
    .updateTable('submissions')
    .set({ heldBy: null, holdEndsAt: null })
    .where('heldBy', '=', reviewerId);
  for (const { id } of held) {
    if (!ids || ids.includes(id)) await release.where('id', '=', id).execute();
  }
}

export async function holdNext({ db, now }: Context, reviewerId: string, request: NextRequest): Promise<Next> {
  const { filter, skip = [], after = '' } = request;
  if (skip.length > 0) await releaseHolds(db, reviewerId, skip);

  for (;;) {
    const [oldest] = await oldestFirst(filter, (isClean) =>
      pendingOfOthers(db, reviewerId, isClean)
        .select(['id', 'submittedAt'])
        .where('userId', 'not in', linksOf(db, reviewerId).select('other.userId'))
        .where('id', 'not in', [after, ...skip])
        .where(isFreeFor(reviewerId, now()))
        .limit(sql.lit(1))
        .execute(),
    );
    if (!oldest || (await hold(db, oldest.id, reviewerId, now()))) return { id: oldest?.id ?? null };
  }
}
