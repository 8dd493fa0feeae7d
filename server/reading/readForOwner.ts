import { LIMITS } from '../../src/utils/domain/limits';
import type { User } from '../../src/utils/domain/schemas/account';
import type { Context } from '../context';
import { fieldError } from '../http/apiError';
import { PHOTO_MISSING_MESSAGE } from '../photos/uses';
import { spendDailyAllowance } from '../usage/allowances';
import { askBedrock } from './bedrockReadings';
import { readPhoto } from './readPhoto';
import { findReadPhoto, type ReadPhoto, type Sought } from './storedReadings';
import { endsWithin, startWait } from './waiting';

const RECEIPTS = { noun: 'receipt reading', most: LIMITS.readingsPerDay };
const LABELS = { noun: 'date or barcode reading', most: LIMITS.labelReadingsPerDay };

async function findOwnPhoto({ db }: Context, user: User, key: string): Promise<ReadPhoto> {
  const photo = await findReadPhoto(db, key);
  if (photo?.userId !== user.id) throw fieldError('photo_missing', 'photoKey', PHOTO_MISSING_MESSAGE);
  return photo;
}

/** Gives what has been read when the wait ends. `unavailable` says that the server's own reader did not finish. */
export async function readForOwner(
  context: Context,
  user: User,
  key: string,
  sought: Sought,
): Promise<{ photo: ReadPhoto; unavailable: boolean }> {
  const wait = startWait();
  await findOwnPhoto(context, user, key);
  await spendDailyAllowance(context, user, sought === 'receipt' ? RECEIPTS : LABELS);

  let unavailable = true;
  const own = readPhoto(context, key, sought, wait).then((outcome) => {
    unavailable = outcome !== 'done';
  });
  const bedrock = sought === 'receipt' && askBedrock(context, key, { wait, evenIfAnswered: true });
  await endsWithin(wait, Promise.all([own, bedrock]));
  return { unavailable, photo: await findOwnPhoto(context, user, key) };
}
