import { LIMITS, megabytes } from '../../../src/utils/domain/limits';
import type { User } from '../../../src/utils/domain/schemas/account';
import type { UploadedPhoto } from '../../../src/utils/domain/schemas/photos';
import type { Context } from '../../platform/context';
import { accountClosing } from '../../platform/http/apiError';
import { returnDailyAllowance, spendDailyAllowance } from '../accounts/usage/allowances';
import { requireOpenAccount, withUserLocked } from '../accounts/users';
import { type Sender, toStoredJpeg } from './conversion/converters';
import type { IncomingPhoto } from './incoming';
import { discardPhoto, newPhotoKey, ownerOfPhoto, pictureHashOf } from './storedPhotos';

const STORAGE_ALLOWANCE = {
  noun: 'stored photo byte',
  most: LIMITS.storedPhotoBytesPerDay,
  limitText: `${megabytes(LIMITS.storedPhotoBytesPerDay)} of photos`,
};

export async function storePhoto(
  context: Context,
  user: User,
  { path, imageHash }: IncomingPhoto,
  sender: Sender,
): Promise<UploadedPhoto> {
  const { db, now, photoStore } = context;
  const jpeg = await toStoredJpeg(context, path, sender);
  const key = newPhotoKey(now());
  const row = { key, userId: user.id, imageHash, pictureHash: pictureHashOf(jpeg), createdAt: now().toISOString() };
  // The row comes first, so that a crash leaves no file that the sweep cannot find. No one has the key until both exist.
  await withUserLocked(db, user.id, async (trx, locked) => {
    requireOpenAccount(locked);
    await spendDailyAllowance({ db: trx, now }, user, { ...STORAGE_ALLOWANCE, amount: jpeg.length });
    await trx.insertInto('photos').values(row).execute();
  });
  await photoStore.write(key, jpeg).catch(async (error: unknown) => {
    // The row stays, for a write that lands late. Retries through an outage must not use up the day's room.
    await returnDailyAllowance(db, user.id, STORAGE_ALLOWANCE.noun, jpeg.length);
    throw error;
  });
  // The account may have been deleted meanwhile, and the row swept before there was a file to remove.
  if (!(await ownerOfPhoto(db, key))) {
    await discardPhoto(context, row);
    throw accountClosing();
  }
  return { photoKey: key, imageHash };
}
