import { sql } from 'kysely';
import type { Page } from '../../../src/utils/domain/schemas/fields';
import type { ListedStatus, SubmissionRow } from '../../../src/utils/domain/schemas/submissions';
import { prepared } from '../../platform/database/prepared';
import type { Db } from '../../platform/database/tables';
import { PAGE_SIZE, type Position, past, positionOf, toPage } from '../../platform/http/paging';

const LATEST_COUNT = 5;
export const ROW_COLUMNS = [
  'kind',
  'id',
  'status',
  'rewardCents',
  'storeName',
  'productName',
  'imageUrl',
  'itemCount',
  'submittedAt',
  'replacedBy',
] as const;

function newestFirst(db: Db, userId: string) {
  return db
    .selectFrom('submissions')
    .select(ROW_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('submittedAt', 'desc')
    .orderBy('id', 'desc');
}

// Limits are literals: PostgreSQL plans a query anew on every run when its limit is a parameter.
export const latestSubmissions = prepared((db, { userId }: { userId: string }) =>
  newestFirst(db, userId).where('status', '<>', sql.lit('deleted')).limit(sql.lit(LATEST_COUNT)),
);

const selectHistory = prepared((db, given: { userId: string; statuses: ListedStatus[]; from: Position }) =>
  newestFirst(db, given.userId)
    .where('status', 'in', given.statuses)
    .where(past('submittedAt', '<', given.from))
    .limit(sql.lit(PAGE_SIZE + 1)),
);

export async function historyPage(
  db: Db,
  userId: string,
  query: { status?: ListedStatus; cursor?: string },
): Promise<Page<SubmissionRow>> {
  const statuses: ListedStatus[] = query.status ? [query.status] : ['pending', 'approved', 'rejected'];
  const rows = await selectHistory(db, { userId, statuses, from: positionOf(query.cursor, 'newest first') });
  return toPage(rows, (row) => row.submittedAt);
}

const selectCounts = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('submissions')
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .where('userId', '=', userId)
    .groupBy('status'),
);

export async function countsByStatus(db: Db, userId: string): Promise<Record<`${ListedStatus}Count`, number>> {
  const counts = await selectCounts(db, { userId });
  const of = (status: ListedStatus): number => counts.find((row) => row.status === status)?.count ?? 0;
  return { pendingCount: of('pending'), approvedCount: of('approved'), rejectedCount: of('rejected') };
}
