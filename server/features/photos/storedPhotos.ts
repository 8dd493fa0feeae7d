import { createHash, randomBytes } from 'node:crypto';
import { type SqlBool, sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Db, Trx } from '../../platform/database/tables';
import { packList, unpackList } from '../../platform/database/valueLists';
import { jobSweep } from '../../platform/jobs/jobSweep';
import { stageJobs } from '../../platform/jobs/jobs';
import { DAY_MS, SECOND_MS, shifted } from '../../platform/time';
import { removeLongReceiptsWith } from './readingRows';

const UNUSED_PHOTO_LASTS_MS = 7 * DAY_MS;
const CONDEMNED_AT_ONCE = 500;
const NO_PHOTOS_KEY = 'none-00';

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

function stageRemovals(db: Db, photos: { key: string }[], now: Date): Promise<void> {
  return stageJobs(
    db,
    photos.map(({ key }) => ({ kind: 'remove photo', subject: key })),
    now,
  );
}

/** Condemning comes before removal, so that no submission can take up a photo whose file is about to go. */
function condemning(trx: Trx) {
  return trx.updateTable('photos').set(CONDEMNED).returning('key');
}

export async function condemnPhotosOf(trx: Trx, userId: string, now: Date, sparedKeys: string[] = []): Promise<void> {
  const spared = unpackList(trx, packList(trx, sparedKeys), 'text');
  const isTheirs = (key: string) => sql<SqlBool>`"userId" = ${userId} and ${sql.ref(key)} not in (${spared})`;
  const photos = await condemning(trx).where(isTheirs('key')).where('removedAt', 'is', null).execute();
  await trx.updateTable('longReceipts').set(FORGOTTEN).where(isTheirs('photoKey')).execute();
  await stageRemovals(trx, photos, now);
}

export async function condemnUnusedPhotos({ db, now }: Context, stopping?: AbortSignal): Promise<void> {
  const isUnused = sql<SqlBool>`"useCount" = 0 and "createdAt" < ${shifted(now(), -UNUSED_PHOTO_LASTS_MS)}`;
  const unused = db
    .selectFrom('photos')
    .select(['key', 'userId'])
    .where(isUnused)
    .where('userId', 'is not', null)
    .limit(CONDEMNED_AT_ONCE);
  while (!stopping?.aborted) {
    const batch = await unused.execute();
    const [keys, userIds] = [batch.map(({ key }) => key), batch.flatMap(({ userId }) => userId ?? [])];
    if (keys.length === 0) return;
    await db.transaction().execute(async (trx) => {
      const photos = await condemning(trx).where('key', 'in', keys).where(isUnused).execute();
      await removeLongReceiptsWith(trx, userIds, photos);
      await stageRemovals(trx, photos, now());
    });
  }
}

/** For a photo that was written after its row was condemned, and perhaps removed. If it cannot go now, it goes later. */
export async function discardPhoto(
  { db, photoStore }: Pick<Context, 'db' | 'photoStore'>,
  photo: { key: string },
): Promise<void> {
  await photoStore.remove(photo.key).catch(() => stageRemovals(db, [photo], new Date()));
}

export const photoRemovalSweep = jobSweep('photo removal', 5 * SECOND_MS, [
  {
    kind: 'remove photo',
    async run({ db, log, now, photoStore }, { subject: key }) {
      try {
        await photoStore.remove(key);
      } catch (error) {
        // A bucket words its refusal of one photo as it does an outage. If it cannot be read either, this throws as one.
        await photoStore.read(NO_PHOTOS_KEY);
        log.warn({ err: error, key }, 'A photo could not be removed, and will be tried again');
        return 'failed';
      }
      const deleted = await db.deleteFrom('photos').where('key', '=', key).where('useCount', '=', 0).executeTakeFirst();
      if (!deleted.numDeletedRows) {
        await db.updateTable('photos').set({ removedAt: now().toISOString() }).where('key', '=', key).execute();
      }
      return 'done';
    },
  },
]);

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
