import { inPages } from '../../platform/database/pages';
import type { Db } from '../../platform/database/tables';
import { dropNotices } from './queue';

/** What was waiting at a backup has been sent, unless it still waits in `old`. Gives how many were dropped. */
export async function dropSentNotices(db: Db, old?: Db): Promise<number> {
  let count = 0;
  for await (const page of inPages(db.selectFrom('notices').select('id'), 'id')) {
    const ids = page.map(({ id }) => id);
    const unsent = (await old?.selectFrom('notices').select('id').where('id', 'in', ids).execute()) ?? [];
    await dropNotices(db, { ids: ids.filter((id) => !unsent.some((notice) => notice.id === id)) });
    count += ids.length - unsent.length;
  }
  return count;
}
