import type { Db } from '../../platform/database/tables';
import { stageJobs } from '../../platform/jobs/jobs';
import { LONGEST_WAIT_MS } from '../../platform/jobs/leases';
import type { PhotoBucket } from '../../platform/services/photoBucket';
import { shifted } from '../../platform/time';

/**
 * A bucket still has what was uploaded since the backup, where no erasure would find it. Gives how many there are.
 * Only a server removes them, so a restore can be rehearsed.
 */
export async function condemnStrayPhotos(db: Db, bucket: PhotoBucket, now: Date): Promise<number> {
  // Until then the replaced database can be gone back to.
  const dueAt = shifted(now, LONGEST_WAIT_MS);
  let count = 0;
  for await (const keys of bucket.keyPages()) {
    const strays = new Set(keys);
    for (const { key } of await db.selectFrom('photos').select('key').where('key', 'in', keys).execute()) {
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
