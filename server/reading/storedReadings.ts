import type { ReceiptFields } from '../../src/utils/domain/schemas/photos';
import { prepared } from '../database/prepared';
import type { Db, Row } from '../database/tables';
import type { ReceiptFindings } from './findings';
import type { Fingerprint } from './fingerprint/fingerprint';
import type { LabelFindings } from './label/findings';
import { paperKeys, printedPurchases } from './paper';

export type Sought = 'receipt' | 'barcode' | 'date';

/** A photo, with whatever has been read of it. Once it is condemned, only its hashes and fingerprint are left. */
export type ReadPhoto = Pick<Row<'photos'>, 'key' | 'userId' | 'imageHash' | 'pictureHash' | 'fingerprint'> & {
  receipt: ReceiptFindings | null;
  barcode: LabelFindings | null;
  date: LabelFindings | null;
  bedrock: ReceiptFields | null;
  hasBedrockAnswered: boolean;
};

const parsed = <Value>(json: string | null): Value | null => (json === null ? null : JSON.parse(json));

/** 0.1.0 stored lines with a name and a price alone. */
function withWholeLines(fields: ReceiptFields | null): ReceiptFields | null {
  return fields && { ...fields, lines: fields.lines.map((line) => Object.assign({ quantity: 1, upc: null }, line)) };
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
    rows.map(({ ocrRaw, reading, receiptFindings, barcodeFindings, dateFindings, ...photo }) => [
      photo.key,
      {
        receipt: parsed(receiptFindings),
        barcode: parsed(barcodeFindings),
        date: parsed(dateFindings),
        bedrock: withWholeLines(parsed(reading)),
        hasBedrockAnswered: ocrRaw !== null,
        ...photo,
      },
    ]),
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

/** A photo's first reading stands, so that asking again cannot change what the reviewer is shown. */
export function storeReading(
  db: Db,
  key: string,
  sought: Sought,
  reading: { findings: ReceiptFindings; fingerprint: Fingerprint } | { findings: LabelFindings },
): Promise<void> {
  const column = `${sought}Findings` as const;
  return db.transaction().execute(async (trx) => {
    const photo = trx.updateTable('photos').where('key', '=', key);
    await photo
      .set(column, JSON.stringify(reading.findings))
      .where(column, 'is', null)
      .where('userId', 'is not', null)
      .execute();
    if (!('fingerprint' in reading)) return;

    const { findings, fingerprint } = reading;
    const isFirst = await photo
      .set({ fingerprint })
      .where('fingerprint', 'is', null)
      .returning('key')
      .executeTakeFirst();
    const keys = isFirst ? paperKeys(fingerprint, printedPurchases(findings)) : [];
    const rows = keys.map((paperKey) => ({ paperKey, photoKey: key }));
    if (rows.length > 0) await trx.insertInto('paperKeys').values(rows).execute();
  });
}
