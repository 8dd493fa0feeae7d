import { createHash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Db, Row, Trx } from '../../platform/database/tables';
import { DAY_MS, shifted } from '../../platform/time';

const UNUSED_PHOTO_LASTS_MS = 7 * DAY_MS;
const REMOVED_PER_BATCH = 500;

/** Starts with the time, so that new keys go at the end of every index that holds them. */
export function newPhotoKey(now: Date): string {
  return now.getTime().toString(16) + randomBytes(10).toString('hex');
}

/** Null for a photo that is condemned or unknown. */
export async function ownerOfPhoto(db: Db, key: string): Promise<string | null> {
  const photo = await db.selectFrom('photos').select('userId').where('key', '=', key).executeTakeFirst();
  return photo?.userId ?? null;
}

const FORGOTTEN = { userId: null, ocrRaw: null, reading: null, receiptFindings: null };
const CONDEMNED = { ...FORGOTTEN, barcodeFindings: null, dateFindings: null };

export async function condemnPhotosOf(trx: Trx, userId: string): Promise<void> {
  await trx.updateTable('photos').set(CONDEMNED).where('userId', '=', userId).where('removedAt', 'is', null).execute();
  await trx.updateTable('longReceipts').set(FORGOTTEN).where('userId', '=', userId).execute();
}

/** For a photo that was written after its row was condemned, and perhaps swept. If it cannot go now, it goes later. */
export async function discardPhoto(
  { db, photoStore }: Pick<Context, 'db' | 'photoStore'>,
  { key, imageHash, createdAt }: Pick<Row<'photos'>, 'key' | 'imageHash' | 'createdAt'>,
): Promise<void> {
  await photoStore.remove(key).catch(() =>
    db
      .insertInto('photos')
      .values({ key, imageHash, createdAt })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ removedAt: null }))
      .execute(),
  );
}

/** Condemning first means that no submission can take up a photo whose file is about to go. */
export async function removeUnneededPhotos(
  { db, now, photoStore }: Context,
  stopping?: AbortSignal,
  progressed?: () => void,
): Promise<void> {
  await db
    .updateTable('photos')
    .set(CONDEMNED)
    .where('useCount', '=', sql.lit(0))
    .where('createdAt', '<', shifted(now(), -UNUSED_PHOTO_LASTS_MS))
    .execute();

  while (!stopping?.aborted) {
    const batch = await db
      .selectFrom('photos')
      .select('key')
      .where('userId', 'is', null)
      .where('removedAt', 'is', null)
      .limit(REMOVED_PER_BATCH)
      .execute();
    if (batch.length === 0) return;
    for (const { key } of batch) {
      if (stopping?.aborted) return;
      await photoStore.remove(key);
      progressed?.();
    }
    await db.transaction().execute(async (trx) => {
      for (const { key } of batch) {
        await trx.deleteFrom('photos').where('key', '=', key).where('useCount', '=', 0).execute();
        await trx.updateTable('photos').set({ removedAt: now().toISOString() }).where('key', '=', key).execute();
      }
    });
  }
}

/** Unlike the hash of an upload, this is blind to metadata and to bytes after the picture. */
export function pictureHashOf(storedJpeg: Buffer): string {
  return createHash('sha256').update(storedJpeg).digest('hex');
}

/** For a photo that 0.1.0 stored, which has none. Gives null when the file is gone. */
export async function recordPictureHash({ db, photoStore }: Context, key: string): Promise<string | null> {
  const jpeg = await photoStore.read(key);
  if (!jpeg) return null;
  const pictureHash = pictureHashOf(jpeg);
  await db.updateTable('photos').set({ pictureHash }).where('key', '=', key).execute();
  return pictureHash;
}
