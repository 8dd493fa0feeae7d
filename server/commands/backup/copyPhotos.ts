import { severalAtOnce } from '../../features/photos/movePhotos';
import { ownerOfPhoto } from '../../features/photos/storedPhotos';
import { inPages, oneByOne } from '../../platform/database/pages';
import type { Db } from '../../platform/database/tables';
import type { PhotoStore } from '../../platform/services/photoStore';
import { withProgress } from '../progress';

const PHOTOS_WORTH_A_BAR = 100;

/** `missing` counts those that a submission shows and that neither place has. */
export type PhotoCounts = { copied: number; there: number; missing: number };

/** Goes by the database, so that no file is copied which an erasure has condemned, or would never find. */
export async function copyPhotos(db: Db, from: PhotoStore, to: PhotoStore): Promise<PhotoCounts> {
  const owned = db.selectFrom('photos').where('userId', 'is not', null);
  const { total } = await owned.select(db.fn.countAll<number>().as('total')).executeTakeFirstOrThrow();
  const counts = { copied: 0, there: 0, missing: 0 };

  async function copy({ key, useCount }: { key: string; useCount: number }): Promise<void> {
    if (await to.read(key)) return void counts.there++;
    const jpeg = await from.read(key);
    if (jpeg) {
      await to.write(key, jpeg);
      counts.copied++;
    } else if (useCount > 0 && (await ownerOfPhoto(db, key))) counts.missing++;
  }

  const photos = oneByOne(inPages(owned.select(['key', 'useCount']), 'key'));
  await withProgress(total < PHOTOS_WORTH_A_BAR ? 0 : total, (step) =>
    severalAtOnce(photos, (photo) => copy(photo).then(step)),
  );
  return counts;
}
