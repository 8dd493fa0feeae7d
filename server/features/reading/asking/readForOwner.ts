import { LIMITS } from '../../../../src/utils/domain/limits';
import type { User } from '../../../../src/utils/domain/schemas/account';
import type { Context } from '../../../platform/context';
import { fieldError } from '../../../platform/http/apiError';
import { spendDailyAllowance } from '../../accounts/usage/allowances';
import { PHOTO_MISSING_MESSAGE } from '../../photos/uses';
import { findReadPhotos, labelFindings, type ReadPhoto } from '../stored/storedReadings';
import { findReadReceipt, type ReadReceipt } from '../stored/storedReceipts';
import { askBedrock, startGrace } from './bedrockReadings';
import type { ReadOutcome } from './readInTurn';
import { readPhoto, readReceiptPhotos } from './readPhoto';
import { endsWithin, startWait, type Wait } from './waiting';

const RECEIPTS = { noun: 'receipt reading', most: LIMITS.readingsPerDay };
const LABELS = { noun: 'date or barcode reading', most: LIMITS.labelReadingsPerDay };

/** `keys` are a request's `photoKey`, and then its `morePhotoKeys`. Gives the first photo. */
async function findOwnPhoto({ db }: Context, user: User, keys: string[]): Promise<ReadPhoto> {
  const photos = await findReadPhotos(db, keys);
  const missing = keys.findIndex((key) => photos.get(key)?.userId !== user.id);
  if (missing >= 0) {
    throw fieldError('photo_missing', missing ? `morePhotoKeys.${missing - 1}` : 'photoKey', PHOTO_MISSING_MESSAGE);
  }
  return photos.get(keys[0] as string) as ReadPhoto;
}

/** Says whether the server's own reader failed to finish in time. */
async function isUnavailable(wait: Wait, own: Promise<ReadOutcome>): Promise<boolean> {
  let outcome: ReadOutcome | undefined;
  const noted = own.then((ended) => {
    outcome = ended;
  });
  await endsWithin(wait, noted);
  return outcome !== 'done';
}

/** Gives what has been read when the wait ends. */
export async function readLabelFor(
  context: Context,
  user: User,
  key: string,
  sought: 'barcode' | 'date',
): Promise<{ photo: ReadPhoto; unavailable: boolean }> {
  const wait = startWait();
  await findOwnPhoto(context, user, [key]);
  await spendDailyAllowance(context, user, LABELS);
  const unavailable = await isUnavailable(wait, readPhoto(context, key, sought, wait));
  const photo = await findOwnPhoto(context, user, [key]);
  return { photo, unavailable: unavailable && !labelFindings(photo, sought) };
}

/** `ended` also waits for whatever goes on after the reply, and never rejects. */
export async function readReceiptFor(
  context: Context,
  user: User,
  keys: string[],
): Promise<{ receipt: ReadReceipt; unavailable: boolean; ended: Promise<unknown> }> {
  const wait = startWait();
  await findOwnPhoto(context, user, keys);
  await spendDailyAllowance(context, user, RECEIPTS);
  const own = readReceiptPhotos(context, keys, wait);
  const asked = askBedrock(context, keys, { evenIfAnswered: true }).catch((error: unknown) =>
    context.log.warn({ err: error }, "Bedrock's reading of a receipt came to nothing"),
  );
  const unavailable = await isUnavailable(wait, own);
  if (context.readReceipt) await endsWithin(wait, endsWithin(await startGrace(context, keys), asked));
  const receipt = await findReadReceipt(context.db, keys);
  if (receipt?.userId !== user.id) throw fieldError('photo_missing', 'photoKey', PHOTO_MISSING_MESSAGE);
  return {
    receipt,
    unavailable: unavailable && !receipt.receipt && !receipt.bedrock,
    ended: Promise.allSettled([own, asked]),
  };
}
