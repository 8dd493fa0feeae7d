import type { Db } from '../../platform/database/tables';
import { OperatorError } from '../../platform/operatorError';
import { openPhotoFolder, type PhotoStore, photoKeysIn } from '../../platform/services/photoStore';
import { discardPhoto, ownerOfPhoto } from './storedPhotos';

const AT_ONCE = 8;

/** Ends at the first failure, once the rest in hand have. */
export async function severalAtOnce<Item>(
  items: AsyncGenerator<Item>,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  // They share one generator, which the first to fail closes for them all.
  const workers = Array.from({ length: AT_ONCE }, async () => {
    for await (const item of items) await work(item);
  });
  await Promise.allSettled(workers);
  await Promise.all(workers);
}

/** `left`: no account in this database has the photo, so it is about to be swept or is another database's. */
export type MoveOutcome = 'moved' | 'left';

type Places = { db: Db; folder: PhotoStore; bucket: PhotoStore };

async function movePhoto({ db, folder, bucket }: Places, key: string): Promise<MoveOutcome> {
  const jpeg = (await ownerOfPhoto(db, key)) && (await folder.read(key));
  if (!jpeg) return 'left';

  await bucket.write(key, jpeg);
  // A running server may have swept it since it was read.
  if (!(await ownerOfPhoto(db, key))) {
    await discardPhoto({ db, photoStore: bucket }, { key });
    return 'left';
  }
  if (!(await bucket.read(key))?.equals(jpeg)) {
    throw new OperatorError(`The bucket did not give back the photo ${key} as it was stored`);
  }
  await folder.remove(key);
  return 'moved';
}

export async function countPhotoFiles(dataDir: string): Promise<number> {
  let count = 0;
  for await (const _key of photoKeysIn(dataDir)) count++;
  return count;
}

/** The files that remain are the only record of what is left to do. */
export async function movePhotos(
  db: Db,
  dataDir: string,
  bucket: PhotoStore,
  onOutcome: (outcome: MoveOutcome) => void,
): Promise<void> {
  const places = { db, folder: await openPhotoFolder(dataDir), bucket };
  await severalAtOnce(photoKeysIn(dataDir), async (key) => onOutcome(await movePhoto(places, key)));
}
