import { sql } from 'kysely';
import type { Page } from '../../src/utils/domain/schemas/fields';
import type { DecisionRow, Queue, QueueQuery } from '../../src/utils/domain/schemas/staff';
import type { Context } from '../context';
import { prepared } from '../database/prepared';
import type { Db } from '../database/tables';
import { PAGE_SIZE, type Position, past, positionOf, toPage } from '../http/paging';
import { ROW_COLUMNS } from '../submissions/lists';
import { linkedIds } from '../users/links';
import { findPeople } from '../users/people';
import { holdOf } from './holds';
import { storedMarks } from './marks';
import { oldestFirst, pendingOfOthers } from './pending';

type Half = { reviewerId: string; isClean: 0 | 1 };

const selectPage = prepared((db, { reviewerId, isClean, from }: Half & { from: Position }) =>
  pendingOfOthers(db, reviewerId, isClean)
    .select([...ROW_COLUMNS, 'userId', 'marks', 'heldBy', 'holdEndsAt'])
    .where(past('submittedAt', '>', from))
    .limit(sql.lit(PAGE_SIZE + 1)),
);

const selectOldest = prepared((db, { reviewerId, isClean }: Half) =>
  pendingOfOthers(db, reviewerId, isClean).select(['id', 'submittedAt']).limit(sql.lit(1)),
);

// Everyone's less the reviewer's own, because everyone's can be counted from the index alone.
const selectCount = prepared((db, { reviewerId, isClean }: Half) => {
  const own = db
    .selectFrom('submissions')
    .select(sql`count(*) filter (where status = 'pending' and "isClean" = ${isClean})`.as('own'))
    .where('userId', '=', reviewerId);
  return db
    .selectFrom('submissions')
    .select(sql<number>`count(*) - ${own}`.as('count'))
    .where('status', '=', sql.lit('pending'))
    .where('isClean', '=', isClean);
});

async function countOfHalf(db: Db, half: Half): Promise<number> {
  return (await selectCount(db, half))[0]?.count ?? 0;
}

export async function queuePage({ db, now }: Context, reviewerId: string, query: QueueQuery): Promise<Queue> {
  const from = positionOf(query.cursor, 'oldest first');
  const [rows, [oldest], flaggedCount, cleanCount, linked] = await Promise.all([
    oldestFirst(query.filter, (isClean) => selectPage(db, { reviewerId, isClean, from })),
    oldestFirst(undefined, (isClean) => selectOldest(db, { reviewerId, isClean })),
    countOfHalf(db, { reviewerId, isClean: 0 }),
    countOfHalf(db, { reviewerId, isClean: 1 }),
    linkedIds(db, reviewerId),
  ]);
  const { items, nextCursor } = toPage(rows, (row) => row.submittedAt);
  const personOf = await findPeople(
    db,
    items.flatMap(({ userId, heldBy }) => [userId, heldBy]),
  );
  return {
    items: items.map((row) => ({
      ...row,
      shopper: personOf(row.userId),
      marks: storedMarks(row.marks),
      hold: holdOf(row, personOf, now()),
      canDecide: !linked.includes(row.userId),
    })),
    nextCursor,
    count: flaggedCount + cleanCount,
    cleanCount,
    oldestSubmittedAt: oldest?.submittedAt ?? null,
  };
}

const selectDecisions = prepared((db, { reviewerId, from }: { reviewerId: string; from: Position }) =>
  db
    .selectFrom('submissions')
    .select([...ROW_COLUMNS, 'userId', 'reviewerId', 'reviewedAt', 'rejectReason', 'revision'])
    .where('reviewedAt', 'is not', null)
    .where('userId', '<>', reviewerId)
    .where(past('reviewedAt', '<', from))
    .$narrowType<{ reviewerId: string; reviewedAt: string }>()
    .orderBy('reviewedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1)),
);

/** Every reviewer's decisions that stand, newest first. */
export async function decisionsPage(db: Db, reviewerId: string, cursor?: string): Promise<Page<DecisionRow>> {
  const from = positionOf(cursor, 'newest first');
  const [rows, linked] = await Promise.all([selectDecisions(db, { reviewerId, from }), linkedIds(db, reviewerId)]);
  const personOf = await findPeople(
    db,
    rows.flatMap((row) => [row.userId, row.reviewerId]),
  );
  const decisions = rows.map((row) => ({
    ...row,
    shopper: personOf(row.userId),
    reviewer: personOf(row.reviewerId),
    canDecide: !linked.includes(row.userId),
  }));
  return toPage(decisions, (row) => row.reviewedAt);
}
