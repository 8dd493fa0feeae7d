import { inPages } from '../../platform/database/pages';
import type { Db } from '../../platform/database/tables';
import { stageJobs } from '../../platform/jobs/jobs';
import { LONGEST_WAIT_MS } from '../../platform/jobs/leases';
import { shifted } from '../../platform/time';

/** A bucket still has what was uploaded since the backup, where no erasure would find it. Gives how many there are. */
export async function condemnStrayPhotos(db: Db, old: Db, now: Date): Promise<number> {
  // Until then the replaced database can be gone back to.
  const dueAt = shifted(now, LONGEST_WAIT_MS);
  let count = 0;
  for await (const page of inPages(old.selectFrom('photos').select('key').where('removedAt', 'is', null), 'key')) {
    const strays = new Set(page.map(({ key }) => key));
    for (const { key } of await db
      .selectFrom('photos')
      .select('key')
      .where('key', 'in', [...strays])
      .execute()) {
      strays.delete(key);
    }
    await stageJobs(
      db,
      [...strays].map((subject) => ({ kind: 'remove photo', subject, dueAt })),
      now,
    );
    count += strays.size;
  }
  return count;
}
