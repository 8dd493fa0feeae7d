import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { prepared } from '../../../platform/database/prepared';
import type { Db } from '../../../platform/database/tables';
import { SECOND_MS } from '../../../platform/time';

/** Counting takes as long as the queue is, and no one misses the last half minute in a count of thousands. */
const LONG_QUEUE = 2000;
const LONG_COUNT_LASTS_MS = 30 * SECOND_MS;

type Counts = { count: number; cleanCount: number };

const NONE: Counts = { count: 0, cleanCount: 0 };

function pendingCounts(db: Db) {
  return db
    .selectFrom('queue')
    .select([sql<number>`count(*)`.as('count'), sql<number>`count(*) filter (where "isClean" = 1)`.as('cleanCount')]);
}

const selectAll = prepared(pendingCounts);
const selectOwn = prepared((db, { userId }: { userId: string }) =>
  pendingCounts(db).innerJoin('submissions', 'id', 'submissionId').where('userId', '=', userId),
);

const longCounts = new WeakMap<Db, { counts: Counts; atMs: number }>();

async function countAll({ db, now }: Context): Promise<Counts> {
  const [kept, atMs] = [longCounts.get(db), now().getTime()];
  if (kept && Math.abs(atMs - kept.atMs) < LONG_COUNT_LASTS_MS) return kept.counts;
  const [counts = NONE] = await selectAll(db, {});
  if (counts.count >= LONG_QUEUE) longCounts.set(db, { counts, atMs });
  return counts;
}

/** Everyone's less the reviewer's own, because everyone's can be counted from the queue's index alone. */
export async function countQueue(context: Context, reviewerId: string): Promise<Counts> {
  const [all, [own = NONE]] = await Promise.all([countAll(context), selectOwn(context.db, { userId: reviewerId })]);
  return { count: Math.max(all.count - own.count, 0), cleanCount: Math.max(all.cleanCount - own.cleanCount, 0) };
}
