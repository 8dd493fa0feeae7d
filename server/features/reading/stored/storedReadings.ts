import type { ReceiptFields } from '../../../../src/utils/domain/schemas/photos';
import { prepared } from '../../../platform/database/prepared';
import type { Db, Row, Trx } from '../../../platform/database/tables';
import type { ReceiptFindings } from '../findings';
import type { Fingerprint, OwnReading } from '../fingerprint/fingerprint';
import { paperKeys, printedPurchases } from '../fingerprint/paper';
import type { LabelFindings } from '../label/findings';

export type Sought = 'receipt' | 'barcode' | 'date';

/** What the server's own reader and Bedrock have made of a receipt. */
export type ReceiptAnswers = {
  fingerprint: Fingerprint | null;
  receipt: ReceiptFindings | null;
  bedrock: ReceiptFields | null;
  hasBedrockAnswered: boolean;
};

/** A photo, with whatever has been read of it. Once it is condemned, only its hashes and fingerprint are left. */
export type ReadPhoto = Pick<Row<'photos'>, 'key' | 'userId' | 'imageHash' | 'pictureHash'> &
  ReceiptAnswers & { barcode: LabelFindings | null; date: LabelFindings | null };

export type ReadingRow = { table: 'photos' | 'longReceipts'; key: string };

const parsed = <Value>(json: string | null): Value | null => (json === null ? null : JSON.parse(json));

/** 0.1.0 stored lines with a name and a price alone. */
function withWholeLines(fields: ReceiptFields | null): ReceiptFields | null {
  return fields && { ...fields, lines: fields.lines.map((line) => Object.assign({ quantity: 1, upc: null }, line)) };
}

export function receiptAnswersIn(row: Partial<Row<'photos'>> = {}): ReceiptAnswers {
  const { fingerprint = null, receiptFindings = null, reading = null, ocrRaw = null } = row;
  return {
    fingerprint,
    receipt: parsed(receiptFindings),
    bedrock: withWholeLines(parsed(reading)),
    hasBedrockAnswered: ocrRaw !== null,
  };
}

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
      const labels = {
        barcode: parsed<LabelFindings>(row.barcodeFindings),
        date: parsed<LabelFindings>(row.dateFindings),
      };
      return [key, { key, userId, imageHash, pictureHash, ...labels, ...receiptAnswersIn(row) }];
    }),
  );
}

export async function findReadPhoto(db: Db, key: string): Promise<ReadPhoto | undefined> {
  return (await findReadPhotos(db, [key])).get(key);
}

/** One label can show both things, so a look for either one may have found the other. */
export function labelFindings({ barcode, date }: ReadPhoto, sought: 'barcode' | 'date'): LabelFindings | null {
  if (sought === 'barcode') return barcode ?? (date?.barcode ? date : null);
  return date ?? (barcode?.barcode?.value.bestByDate || barcode?.dates.length ? barcode : null);
}

export function isRead(photo: ReadPhoto, sought: Sought): boolean {
  return (sought === 'receipt' ? photo.receipt : labelFindings(photo, sought)) !== null;
}

const fingerprintSetter = (table: ReadingRow['table']) =>
  prepared((db, { key, fingerprint }: { key: string; fingerprint: Fingerprint }) =>
    db.updateTable(table).set({ fingerprint }).where('key', '=', key).where('fingerprint', 'is', null).returning('key'),
  );
const SET_FINGERPRINT = { photos: fingerprintSetter('photos'), longReceipts: fingerprintSetter('longReceipts') };

const insertPaperKeys = prepared((db, { rows }: { rows: Row<'paperKeys'>[] }) =>
  db
    .insertInto('paperKeys')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing()),
);

/** Keeps a row's first fingerprint, and indexes it under `photoKey`. */
export async function storeFingerprint(
  trx: Trx,
  { table, key }: ReadingRow,
  photoKey: string,
  { findings, fingerprint }: OwnReading,
): Promise<void> {
  const [isFirst] = await SET_FINGERPRINT[table](trx, { key, fingerprint });
  const keys = isFirst ? paperKeys([fingerprint], printedPurchases(findings)) : [];
  if (keys.length > 0) await insertPaperKeys(trx, { rows: keys.map((paperKey) => ({ paperKey, photoKey })) });
}

/** A photo's first reading stands, so that asking again cannot change what the reviewer is shown. */
export function storeReading(
  db: Db,
  key: string,
  sought: Sought,
  reading: OwnReading | { findings: LabelFindings },
): Promise<void> {
  const column = `${sought}Findings` as const;
  return db.transaction().execute(async (trx) => {
    await trx
      .updateTable('photos')
      .set(column, JSON.stringify(reading.findings))
      .where('key', '=', key)
      .where(column, 'is', null)
      .where('userId', 'is not', null)
      .execute();
    if ('fingerprint' in reading) await storeFingerprint(trx, { table: 'photos', key }, key, reading);
  });
}
