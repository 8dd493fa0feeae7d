import { sql } from 'kysely';
import type { Page } from '../../../../src/utils/domain/schemas/fields';
import type { DecisionRow, Queue, QueueQuery } from '../../../../src/utils/domain/schemas/staff';
import type { Context } from '../../../platform/context';
import { prepared } from '../../../platform/database/prepared';
import type { Db } from '../../../platform/database/tables';
import { PAGE_SIZE, type Position, past, positionOf, toPage } from '../../../platform/http/paging';
import { linkedIds } from '../../accounts/links/links';
import { findUserNames } from '../../accounts/staff/userNames';
import { ROW_COLUMNS } from '../../submissions/lists';
import { storedMarks } from '../../submissions/queueEntries';
import { holdOf } from './holds';
import { oldestFirst, PLACE_COLUMNS, pendingOfOthers } from './pending';
import { countQueue } from './queueCounts';

type Half = { reviewerId: string; isClean: 0 | 1 };

const selectPage = prepared((db, { reviewerId, isClean, from }: Half & { from: Position }) =>
  pendingOfOthers(db, reviewerId, isClean)
    .innerJoin('submissions', 'id', 'submissionId')
    .select([...ROW_COLUMNS, 'userId', 'marks', 'heldBy', 'holdEndsAt'])
    .where(past('sentAt', '>', from, 'submissionId'))
    .limit(sql.lit(PAGE_SIZE + 1)),
);

const selectOldest = prepared((db, { reviewerId, isClean }: Half) =>
  pendingOfOthers(db, reviewerId, isClean).select(PLACE_COLUMNS).limit(sql.lit(1)),
);

export async function queuePage(context: Context, reviewerId: string, query: QueueQuery): Promise<Queue> {
  const { db, now } = context;
  const from = positionOf(query.cursor, 'oldest first');
  const [rows, [oldest], counts, linked] = await Promise.all([
    oldestFirst(query.filter, (isClean) => selectPage(db, { reviewerId, isClean, from })),
    oldestFirst(undefined, (isClean) => selectOldest(db, { reviewerId, isClean })),
    countQueue(context, reviewerId),
    linkedIds(db, reviewerId),
  ]);
  const { items, nextCursor } = toPage(rows, (row) => row.submittedAt);
  const personOf = await findUserNames(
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
    ...counts,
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
  const personOf = await findUserNames(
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
