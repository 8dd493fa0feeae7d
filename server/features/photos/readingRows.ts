import { prepared } from '../../platform/database/prepared';
import type { Row, Trx } from '../../platform/database/tables';

// What is read of a photo is kept on its row, so that it goes when the photo is condemned. What is read of several
// photos as one receipt is kept on a row of `longReceipts`, which has the same columns but for those of labels.

const RECEIPT_COLUMNS = ['fingerprint', 'receiptFindings', 'ocrRaw', 'reading'] as const;
const LABEL_COLUMNS = ['barcodeFindings', 'dateFindings'] as const;

export type ReadingColumns = Partial<Pick<Row<'photos'>, (typeof RECEIPT_COLUMNS | typeof LABEL_COLUMNS)[number]>>;

type ReadingRow = ReadingColumns & Pick<Row<'photos'>, 'userId'>;

/** A receipt is named by the keys of its photos, top to bottom. */
export function receiptName(keys: string[]): string {
  return keys.join(' ');
}

const lockPhoto = prepared((db, { key }: { key: string }) =>
  db
    .updateTable('photos')
    .set((row) => ({ userId: row.ref('userId') }))
    .where('key', '=', key)
    .returning(['userId', ...RECEIPT_COLUMNS, ...LABEL_COLUMNS]),
);

/** The first photo's lock serves for a long receipt too. It makes an erasure either come first, or see the new row. */
async function lockRow(trx: Trx, keys: string[]): Promise<ReadingRow | undefined> {
  const [photoKey = '', ...more] = keys;
  const [photo] = await lockPhoto(trx, { key: photoKey });
  if (!photo || more.length === 0) return photo;
  return trx
    .insertInto('longReceipts')
    .values({ key: receiptName(keys), photoKey, userId: photo.userId })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ photoKey }))
    .returning(['userId', ...RECEIPT_COLUMNS])
    .executeTakeFirst();
}

/**
 * Stores what `change` makes of the readings of these photos, and gives what it stored. Once they are condemned that
 * is at most their first fingerprint.
 */
export async function changeReadings(
  trx: Trx,
  keys: string[],
  change: (stored: ReadingColumns) => ReadingColumns,
): Promise<ReadingColumns> {
  const row = await lockRow(trx, keys);
  if (!row) return {};
  const wanted = change(row);
  const { fingerprint } = wanted;
  const changes = row.userId ? wanted : { ...(row.fingerprint === null && { fingerprint }) };
  if (Object.values(changes).every((value) => value === undefined)) return {};
  const table = keys.length > 1 ? 'longReceipts' : 'photos';
  await trx.updateTable(table).set(changes).where('key', '=', receiptName(keys)).execute();
  return changes;
}

/** For photos that no submission uses. A receipt that any of them was read as a part of can never be claimed. */
export async function removeLongReceiptsWith(trx: Trx, userIds: string[], photos: { key: string }[]): Promise<void> {
  const keys = new Set(photos.map(({ key }) => key));
  const receipts = await trx.selectFrom('longReceipts').select('key').where('userId', 'in', userIds).execute();
  for (const { key: name } of receipts) {
    if (name.split(' ').some((key) => keys.has(key)))
      await trx.deleteFrom('longReceipts').where('key', '=', name).execute();
  }
}
