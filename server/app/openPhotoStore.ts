import type { Db } from '../platform/database/tables';
import { OperatorError } from '../platform/operatorError';
import { type BucketOptions, openPhotoBucket } from '../platform/services/photoBucket';
import { openPhotoFolder, type PhotoStore, PhotoStoreUnavailable } from '../platform/services/photoStore';
import type { Settings } from '../platform/settings/settings';

const PHOTOS_TRIED = 10;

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

/** A server that missed the restart would take a moved photo for lost, and record removals that it never made. */
function untilBucketInUse(db: Db, folder: PhotoStore): PhotoStore {
  async function requireNoBucket(): Promise<undefined> {
    const inUse = await bucketInUse(db);
    if (inUse) throw new PhotoStoreUnavailable(`Restart this server with PHOTO_BUCKET=${inUse}, as another has been`);
  }
  return {
    write: (key, jpeg) => requireNoBucket().then(() => folder.write(key, jpeg)),
    read: async (key) => (await folder.read(key)) ?? requireNoBucket(),
    remove: (key) => folder.remove(key).then(requireNoBucket),
  };
}

/** A few are tried, since one may be missing from the earlier bucket too. */
async function holdsLatestPhotos(db: Db, store: PhotoStore): Promise<boolean> {
  const latest = await db
    .selectFrom('photos')
    .select('key')
    .where('useCount', '>', 0)
    .where('userId', 'is not', null)
    .orderBy('key', 'desc')
    .limit(PHOTOS_TRIED)
    .execute();
  for (const { key } of latest) if (await store.read(key)) return true;
  return latest.length === 0;
}

async function requireCopies(db: Db, store: PhotoStore, from: string, to: string): Promise<void> {
  const refuse = (why: string): never => {
    throw new OperatorError(
      `The photos are in the bucket ${from}, and PHOTO_BUCKET is ${to}. ${why}. Set it back, or copy them there first.`,
    );
  };
  const isCopied = await holdsLatestPhotos(db, store).catch(({ message }: Error) => refuse(message));
  if (!isCopied) refuse('That bucket does not have them');
}

/** Asks nothing of the bucket that is already in use, so that a server starts during its outage. */
export async function openPhotoStore(
  db: Db,
  { dataDir, photoBucket }: Pick<Settings, 'dataDir' | 'photoBucket'>,
  options?: BucketOptions,
): Promise<PhotoStore> {
  const inUse = await bucketInUse(db);
  if (inUse && !photoBucket) {
    throw new OperatorError(
      `The photos are in the bucket ${inUse}, and PHOTO_BUCKET is not set. Set it, or copy them back into DATA_DIR and set it to none.`,
    );
  }
  const folder = await openPhotoFolder(dataDir);
  if (typeof photoBucket !== 'object') return untilBucketInUse(db, folder);

  const store = withEarlierPhotos(folder, await openPhotoBucket(photoBucket, options));
  if (inUse && inUse !== photoBucket.name) await requireCopies(db, store, inUse, photoBucket.name);
  return store;
}

/** Only for a server that has started: `photos move` takes this as its leave to empty the folder. */
export async function recordBucketInUse(db: Db, { photoBucket }: Pick<Settings, 'photoBucket'>): Promise<void> {
  if (!photoBucket) return;
  const name = photoBucket === 'none' ? null : photoBucket.name;
  if (name !== (await bucketInUse(db))) await db.updateTable('installation').set({ photoBucket: name }).execute();
}
