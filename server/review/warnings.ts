import { sql } from 'kysely';
import { formatDate } from '../../src/utils/domain/calendarDate';
import { formatCents } from '../../src/utils/domain/money';
import type { ReceiptFields } from '../../src/utils/domain/schemas/photos';
import type { Warning } from '../../src/utils/domain/schemas/review';
import type { Db } from '../database/tables';
import type { SubmissionRecord } from '../submissions/records';

type Note = Omit<Warning, 'photoKey' | 'blocksApproval'>;

const MOST_OF_EACH_KIND = 5;

// Spelled as in the partial index on receipt hashes, which is used only when the two match.
const isStanding = sql<boolean>`status in ('pending', 'approved')`;

async function similarReceipts(db: Db, { submission, items }: SubmissionRecord): Promise<Note[]> {
  if (submission.kind !== 'claim') return [];
  const others = await db
    .selectFrom('submissions')
    .select(['id', 'status', 'userId'])
    .where('purchaseDate', '=', submission.purchaseDate)
    .where('totalCents', '=', submission.totalCents)
    .where('id', '<>', submission.id)
    .where(isStanding)
    .where((other) =>
      other.or([
        other('storeKey', '=', submission.storeKey),
        other.exists(
          other
            .selectFrom('items')
            .select('upc')
            .whereRef('submissionId', '=', 'submissions.id')
            .where(
              'upc',
              'in',
              items.map((item) => item.upc),
            ),
        ),
      ]),
    )
    // Approved ones first: those have been paid for already.
    .orderBy('status')
    .limit(sql.lit(MOST_OF_EACH_KIND))
    .execute();

  return others.map(({ id, status, userId }) => ({
    code: 'similar_receipt',
    message: `${userId === submission.userId ? 'This shopper has another' : 'Another shopper has a'} claim, ${status}, with this date and total, and the same store or an item in common.`,
    submissionId: id,
  }));
}

async function reusedPhotos(db: Db, { submission, items }: SubmissionRecord): Promise<Note[]> {
  const keys = items.flatMap((item) => [item.photoKey, item.datePhotoKey]).filter((key) => key !== null);
  const copies = db
    .selectFrom('photos')
    .innerJoin('photos as own', 'own.imageHash', 'photos.imageHash')
    .where('own.key', 'in', keys);
  const others = db
    .selectFrom('submissions')
    .select(['id', 'status'])
    .where('id', '<>', submission.id)
    .where(isStanding);
  const withItemPhoto = (column: 'photoKey' | 'datePhotoKey'): typeof others =>
    others.where(
      'id',
      'in',
      db.selectFrom('items').select('submissionId').where(column, 'in', copies.select('photos.key')),
    );

  const found = await others
    .where('receiptHash', 'in', copies.select('photos.imageHash'))
    .union(withItemPhoto('photoKey'))
    .union(withItemPhoto('datePhotoKey'))
    .limit(sql.lit(MOST_OF_EACH_KIND))
    .execute();
  return found.map(({ id, status }) => ({
    code: 'reused_photo',
    message: `A photo here is also in another ${status} submission.`,
    submissionId: id,
  }));
}

function differencesFromReading({ submission }: SubmissionRecord, reading: ReceiptFields | null): Note[] {
  const differences = [
    reading?.purchaseDate &&
      reading.purchaseDate !== submission.purchaseDate &&
      `the date as ${formatDate(reading.purchaseDate)}`,
    reading?.totalCents &&
      reading.totalCents !== submission.totalCents &&
      `the total as ${formatCents(reading.totalCents)}`,
  ].filter(Boolean);
  if (differences.length === 0) return [];
  return [
    {
      code: 'differs_from_receipt',
      message: `The reader found ${differences.join(' and ')}, which is not what was entered.`,
    },
  ];
}

function excessOverTotal({ submission: { totalCents }, items }: SubmissionRecord): Note[] {
  const sumCents = items.reduce((sum, item) => sum + item.priceCents, 0);
  if (totalCents === null || sumCents <= totalCents) return [];
  const message = `The prices add up to ${formatCents(sumCents)}, more than the total of ${formatCents(totalCents)}.`;
  return [{ code: 'items_exceed_total', message }];
}

/** Worked out at review, not at submission, so that the earlier of two look-alikes is flagged too. */
export async function warningsFor(db: Db, record: SubmissionRecord, reading: ReceiptFields | null): Promise<Warning[]> {
  const photoKey = record.submission.receiptPhotoKey ?? record.items[0]?.photoKey ?? '';
  return [
    ...(await similarReceipts(db, record)),
    ...(await reusedPhotos(db, record)),
    ...differencesFromReading(record, reading),
    ...excessOverTotal(record),
  ].map((note) => ({ ...note, photoKey, blocksApproval: false }));
}
