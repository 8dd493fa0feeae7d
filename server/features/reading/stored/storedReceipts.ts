import type { Db, Trx } from '../../../platform/database/tables';
import type { OwnReading } from '../fingerprint/fingerprint';
import {
  findReadPhotos,
  type ReadingRow,
  type ReadPhoto,
  type ReceiptAnswers,
  receiptAnswersIn,
  storeFingerprint,
} from './storedReadings';

// A receipt is named by the keys of its photos, top to bottom. What was read of a single photo is kept on its own
// row, and what was read of several together on a row of `longReceipts`, which has the same columns.

/** `key` and `userId` are the first photo's, and the rest is of all the photos together. */
export type ReadReceipt = ReceiptAnswers & Pick<ReadPhoto, 'key' | 'userId'> & { sections: ReadPhoto[] };

export function receiptName(keys: string[]): string {
  return keys.join(' ');
}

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

/** Gives the row that holds a receipt's readings. Like its photos, it has no `userId` once they are condemned. */
export async function rowForReceipt(trx: Trx, keys: string[]): Promise<ReadingRow> {
  const [photoKey = '', ...more] = keys;
  if (more.length === 0) return { table: 'photos', key: photoKey };

  // The lock makes an erasure either come first, or see the new row.
  const photo = await trx
    .updateTable('photos')
    .set((row) => ({ userId: row.ref('userId') }))
    .where('key', '=', photoKey)
    .returning('userId')
    .executeTakeFirst();
  const key = receiptName(keys);
  if (photo) {
    await trx
      .insertInto('longReceipts')
      .values({ key, photoKey, userId: photo.userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return { table: 'longReceipts', key };
}

/** Each photo keeps a fingerprint of its own too, by which a second photo of that part alone is known. */
export async function storeLongReading(
  db: Db,
  keys: string[],
  { whole, sections }: { whole: OwnReading; sections: OwnReading[] },
): Promise<void> {
  // A photo at a time, so that no transaction holds one while it waits for another.
  for (const [at, key] of keys.entries()) {
    await db
      .transaction()
      .execute((trx) => storeFingerprint(trx, { table: 'photos', key }, key, sections[at] as OwnReading));
  }
  await db.transaction().execute(async (trx) => {
    const row = await rowForReceipt(trx, keys);
    await trx
      .updateTable('longReceipts')
      .set({ receiptFindings: JSON.stringify(whole.findings) })
      .where('key', '=', row.key)
      .where('receiptFindings', 'is', null)
      .where('userId', 'is not', null)
      .execute();
    await storeFingerprint(trx, row, keys[0] as string, whole);
  });
}
