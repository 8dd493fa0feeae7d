import type { Db } from '../../platform/database/tables';

/** What was waiting at a backup has probably been sent, and may no longer be true. Gives how many there were. */
export async function dropWaitingNotices(db: Db): Promise<number> {
  return Number((await db.deleteFrom('notices').executeTakeFirstOrThrow()).numDeletedRows);
}
