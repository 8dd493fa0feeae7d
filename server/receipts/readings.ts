import { LIMITS } from '../../src/utils/domain/limits';
import type { User } from '../../src/utils/domain/schemas/account';
import type { ReceiptFields } from '../../src/utils/domain/schemas/photos';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { fieldError } from '../http/apiError';
import { PHOTO_MISSING_MESSAGE } from '../photos/photoRecords';
import { spendDailyAllowance } from '../usage/allowances';

const NOTHING_READ: ReceiptFields = { storeName: null, purchaseDate: null, totalCents: null, lines: [] };

async function findPhoto(
  db: Db,
  key: string,
): Promise<{ userId: string | null; reading: ReceiptFields | null } | undefined> {
  const photo = await db.selectFrom('photos').select(['userId', 'reading']).where('key', '=', key).executeTakeFirst();
  return photo && { userId: photo.userId, reading: photo.reading ? JSON.parse(photo.reading) : null };
}

export async function storedReading(db: Db, photoKey: string): Promise<ReceiptFields | null> {
  return (await findPhoto(db, photoKey))?.reading ?? null;
}

/** A photo's first reading is kept, so that asking again cannot change what the reviewer is shown. */
export async function readReceiptPhoto(context: Context, user: User, photoKey: string): Promise<ReceiptFields> {
  const { db, log, photoStore, readReceipt } = context;
  const photo = await findPhoto(db, photoKey);
  if (photo?.userId !== user.id) throw fieldError('photo_missing', 'photoKey', PHOTO_MISSING_MESSAGE);
  await spendDailyAllowance(context, user, { noun: 'receipt reading', most: LIMITS.readingsPerDay });
  if (photo.reading || !readReceipt) return photo.reading ?? NOTHING_READ;

  const jpeg = await photoStore.read(photoKey);
  const result =
    jpeg &&
    (await readReceipt(jpeg).catch((error: unknown) => log.warn({ err: error }, 'A receipt could not be read')));
  if (!result) return NOTHING_READ;

  await db
    .updateTable('photos')
    .set({ ocrRaw: JSON.stringify(result.raw), reading: result.reading && JSON.stringify(result.reading) })
    .where('key', '=', photoKey)
    .where('userId', '=', user.id)
    .where('reading', 'is', null)
    .execute();
  return result.reading ?? NOTHING_READ;
}
