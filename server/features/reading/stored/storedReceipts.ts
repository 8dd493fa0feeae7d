import type { Db } from '../../../platform/database/tables';
import { receiptName } from '../../photos/readingRows';
import type { OwnReading } from '../fingerprint/fingerprint';
import { isDue, type ReceiptAnswers, receiptAnswersIn } from './storedForms';
import { findReadPhotos, type ReadPhoto, storeReceiptReading, storeWithFingerprint } from './storedReadings';

/** `key` and `userId` are the first photo's, and the rest is of all the photos together. */
export type ReadReceipt = ReceiptAnswers & Pick<ReadPhoto, 'key' | 'userId'> & { sections: ReadPhoto[] };

export async function receiptAmong(
  db: Db,
  photos: Map<string, ReadPhoto>,
  keys: string[],
): Promise<ReadReceipt | undefined> {
  const sections = keys.flatMap((key) => photos.get(key) ?? []);
  const [first] = sections;
  if (!first || sections.length < keys.length) return undefined;
  if (keys.length === 1) return { ...first, sections };

  const row = await db
    .selectFrom('longReceipts')
    .select(['fingerprint', 'receiptFindings', 'ocrRaw', 'reading'])
    .where('key', '=', receiptName(keys))
    .executeTakeFirst();
  return { key: first.key, userId: first.userId, ...receiptAnswersIn(row), sections };
}

export async function findReadReceipt(db: Db, keys: string[]): Promise<ReadReceipt | undefined> {
  return receiptAmong(db, await findReadPhotos(db, keys), keys);
}

/** Each photo keeps a fingerprint of its own too, by which a second photo of that part alone is known. */
export async function storeLongReading(
  db: Db,
  keys: string[],
  { whole, sections }: { whole: OwnReading; sections: OwnReading[] },
): Promise<void> {
  const isRenewal = Boolean((await findReadReceipt(db, keys))?.receipt?.isOutdated);
  // A photo at a time, so that no transaction holds one while it waits for another.
  for (const [at, key] of keys.entries()) {
    await storeWithFingerprint(db, [key], sections[at] as OwnReading, ({ receipt }) => ({
      renewsFingerprint: isRenewal && isDue(receipt),
    }));
  }
  await storeReceiptReading(db, keys, whole);
}
