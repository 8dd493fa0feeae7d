import { prepared } from '../../../platform/database/prepared';
import type { Db, Row } from '../../../platform/database/tables';
import { changeReadings, type ReadingColumns } from '../../photos/readingRows';
import type { ReceiptFindings } from '../findings';
import type { OwnReading } from '../fingerprint/fingerprint';
import { paperKeys, printedPurchases } from '../fingerprint/paper';
import type { LabelFindings } from '../label/findings';
import {
  isDue,
  labelIn,
  type ReceiptAnswers,
  receiptAnswersIn,
  type Sought,
  type Stored,
  storedForm,
} from './storedForms';

/** A photo, with whatever has been read of it. Once it is condemned, only its hashes and fingerprint are left. */
export type ReadPhoto = Pick<Row<'photos'>, 'key' | 'userId' | 'imageHash' | 'pictureHash'> &
  ReceiptAnswers &
  Record<'barcode' | 'date', Stored<LabelFindings> | null>;

const selectPhotos = prepared((db, { keys }: { keys: string[] }) =>
  db
    .selectFrom('photos')
    .select(['key', 'userId', 'imageHash', 'pictureHash', 'fingerprint', 'ocrRaw', 'reading'])
    .select(['receiptFindings', 'barcodeFindings', 'dateFindings'])
    .where('key', 'in', keys),
);

export async function findReadPhotos(db: Db, keys: string[]): Promise<Map<string, ReadPhoto>> {
  const rows = await selectPhotos(db, { keys });
  return new Map(
    rows.map(({ key, userId, imageHash, pictureHash, ...row }) => {
      const labels = { barcode: labelIn(row, 'barcode'), date: labelIn(row, 'date') };
      return [key, { key, userId, imageHash, pictureHash, ...labels, ...receiptAnswersIn(row) }];
    }),
  );
}

export async function findReadPhoto(db: Db, key: string): Promise<ReadPhoto | undefined> {
  return (await findReadPhotos(db, [key])).get(key);
}

/** One label can show both things, so a look for either one may have found the other. */
export function labelFindings({ barcode, date }: ReadPhoto, sought: 'barcode' | 'date'): Stored<LabelFindings> | null {
  if (sought === 'barcode') return barcode ?? (date?.barcode ? date : null);
  return date ?? (barcode?.barcode?.value.bestByDate || barcode?.dates.length ? barcode : null);
}

export function findingsOf(photo: ReadPhoto, sought: Sought): Stored<ReceiptFindings | LabelFindings> | null {
  return sought === 'receipt' ? photo.receipt : labelFindings(photo, sought);
}

const insertPaperKeys = prepared((db, { rows }: { rows: Row<'paperKeys'>[] }) =>
  db
    .insertInto('paperKeys')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing()),
);

type Change = { columns?: ReadingColumns; renewsFingerprint: boolean };

/**
 * Stores a receipt's fingerprint, with what `changeFor` adds, and indexes it under the first photo. The keys of an
 * earlier one stay. So does that fingerprint, unless it is to be renewed and the new one can find a twin.
 */
export function storeWithFingerprint(
  db: Db,
  keys: string[],
  { findings, fingerprint }: OwnReading,
  changeFor: (answers: ReceiptAnswers) => Change,
): Promise<void> {
  const rows = paperKeys([fingerprint], printedPurchases(findings)).map((paperKey) => ({
    paperKey,
    photoKey: keys[0] as string,
  }));
  return db.transaction().execute(async (trx) => {
    const stored = await changeReadings(trx, keys, (row) => {
      const answers = receiptAnswersIn(row);
      const { columns, renewsFingerprint } = changeFor(answers);
      const isKept = answers.fingerprint !== null && !(renewsFingerprint && rows.length > 0);
      return isKept ? { ...columns } : { ...columns, fingerprint };
    });
    if (stored.fingerprint !== undefined && rows.length > 0) await insertPaperKeys(trx, { rows });
  });
}

/**
 * A reader's first reading stands, so that asking again cannot change what the reviewer is shown. It takes the place of
 * the fingerprint that a photo got as a part of some long receipt, where it may have had only a glance.
 */
export function storeReceiptReading(db: Db, keys: string[], reading: OwnReading): Promise<void> {
  const columns = { receiptFindings: storedForm(reading.findings, 'receipt') };
  return storeWithFingerprint(db, keys, reading, ({ receipt }) =>
    isDue(receipt) ? { columns, renewsFingerprint: true } : { renewsFingerprint: false },
  );
}

export async function storeReading(
  db: Db,
  key: string,
  sought: Sought,
  reading: OwnReading | { findings: LabelFindings },
): Promise<void> {
  if (sought === 'receipt') return storeReceiptReading(db, [key], reading as OwnReading);
  const columns = { [`${sought}Findings`]: storedForm(reading.findings, sought) };
  await db
    .transaction()
    .execute((trx) => changeReadings(trx, [key], (row) => (isDue(labelIn(row, sought)) ? columns : {})));
}
