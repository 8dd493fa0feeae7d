import type { Db } from '../database/tables';
import { OperatorError } from '../operatorError';
import { type BucketOptions, openPhotoBucket } from '../services/photoBucket';
import { openPhotoFolder, type PhotoStore } from '../services/photoStore';
import type { Settings } from '../settings';

/** The bucket that a server last started with. */
export async function bucketInUse(db: Db): Promise<string | null> {
  return (await db.selectFrom('installation').select('photoBucket').executeTakeFirstOrThrow()).photoBucket;
}

/** A photo is copied to the bucket before its file goes, so looking in this order finds one that is being moved. */
function withEarlierPhotos(folder: PhotoStore, bucket: PhotoStore): PhotoStore {
  return {
    write: bucket.write,
    read: async (key) => (await folder.read(key)) ?? bucket.read(key),
    async remove(key) {
      await folder.remove(key);
      await bucket.remove(key);
    },
  };
}

/** Asks nothing of the bucket, so that a server starts during its outage. */
export async function openPhotoStore(
  db: Db,
  { dataDir, photoBucket }: Settings,
  options?: BucketOptions,
): Promise<PhotoStore> {
  const inUse = await bucketInUse(db);
  // Such a server would give up on readings, and record removals that it never made.
  if (inUse && !photoBucket) {
    throw new OperatorError(
      `The photos are in the bucket ${inUse}, and PHOTO_BUCKET is not set. Set it, or copy them back into DATA_DIR and set it to none.`,
    );
  }
  const bucket = photoBucket === 'none' ? undefined : photoBucket;
  const name = bucket?.name ?? null;
  if (name !== inUse) await db.updateTable('installation').set({ photoBucket: name }).execute();

  const folder = await openPhotoFolder(dataDir);
  return bucket ? withEarlierPhotos(folder, await openPhotoBucket(bucket, options)) : folder;
}
