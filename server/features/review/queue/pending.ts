import type { QueueFilter } from '../../../../src/utils/domain/schemas/staff';
import type { Db, Row } from '../../../platform/database/tables';

type Placed = Pick<Row<'submissions'>, 'id' | 'submittedAt'>;

export const PLACE_COLUMNS = ['submissionId as id', 'sentAt as submittedAt'] as const;

/** The queue's index keeps the clean apart from the flagged, so that either is found at once however rare it is. */
export function pendingOfOthers(db: Db, reviewerId: string, isClean: 0 | 1) {
  return db
    .selectFrom('queue')
    .where('isClean', '=', isClean)
    .where('senderId', '<>', reviewerId)
    .orderBy('sentAt')
    .orderBy('submissionId');
}

/** Asks of each half of the queue that the filter takes in, and puts the answers in one order. */
export async function oldestFirst<Found extends Placed>(
  filter: QueueFilter | undefined,
  find: (isClean: 0 | 1) => Promise<Found[]>,
): Promise<Found[]> {
  const halves = await Promise.all([filter === 'clean' ? [] : find(0), filter === 'flagged' ? [] : find(1)]);
  // One that changed halves between the two reads is in both.
  const found = [...new Map(halves.flat().map((row) => [row.id, row])).values()];
  return found.sort((a, b) => (a.submittedAt + a.id < b.submittedAt + b.id ? -1 : 1));
}
