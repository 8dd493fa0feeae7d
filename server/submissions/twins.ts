import { type Expression, PostgresAdapter, type SqlBool, sql } from 'kysely';
import type { CalendarDate } from '../../src/utils/domain/calendarDate';
import type { Db, Row, Trx } from '../database/tables';
import { sha256 } from '../hash';
import type { Likeness } from '../reading/fingerprint/compare';
import { comparePapers, keyOfHash, type Paper, paperKeys } from '../reading/paper';
import { isRejected, isStanding } from './records';

export type Purchase = { purchaseDate: CalendarDate; totalCents: number };

/** A receipt's photo, and what is known of the claim that it is for. */
export type SoughtReceipt = {
  photo: Paper & { key: string };
  claimId?: string;
  purchases?: Purchase[];
  upcs?: string[];
};

/** Another claim that shares a picture, a part of a fingerprint, or a date and total. */
export type LookAlike = Pick<Row<'submissions'>, 'id' | 'userId' | 'status' | 'storeName' | 'storeKey' | 'readTurn'> & {
  photoKey: string;
  /** Null once the photo has gone with its account. */
  photoOwnerId: string | null;
  hasFingerprint: boolean;
  likeness: Likeness;
  sharesPurchase: boolean;
  sharesItem: boolean;
};

function claimsWhere(db: Db, { claimId = '', upcs = [] }: SoughtReceipt, conditions: Expression<SqlBool>[]) {
  return db
    .selectFrom('submissions')
    .leftJoin('photos', 'photos.key', 'receiptPhotoKey')
    .select(['id', 'submissions.userId', 'status', 'storeName', 'storeKey', 'purchaseDate', 'totalCents'])
    .select([
      'receiptPhotoKey',
      'receiptHash',
      'photos.pictureHash',
      'fingerprint',
      'readTurn',
      'photos.userId as photoOwnerId',
    ])
    .select((claim) =>
      claim
        .selectFrom('items')
        .select((items) => items.fn.countAll<number>().as('count'))
        .whereRef('submissionId', '=', 'submissions.id')
        .where('upc', 'in', ['', ...upcs])
        .as('sharedItems'),
    )
    .where('id', '<>', claimId)
    .where(({ and }) => and(conditions))
    .execute();
}

/** Each of these searches is one that an index serves. */
function searchesFor(db: Db, { photo, purchases = [] }: SoughtReceipt): Expression<SqlBool>[][] {
  const uploads = db.selectFrom('photos').select('imageHash');
  const keyed = db
    .selectFrom('paperKeys')
    .select('photoKey')
    .where('paperKey', 'in', [-1, ...paperKeys(photo)]);
  const hashes = uploads.where('key', 'in', keyed).unionAll(uploads.where('key', '=', photo.key));
  const byPaper = sql<SqlBool>`"receiptHash" in ${hashes}`;
  return [
    [byPaper, isStanding],
    [byPaper, isRejected],
    [sql`submissions."pictureHash" = ${photo.pictureHash}`, isStanding],
    ...purchases.map(({ purchaseDate, totalCents }) => [
      sql<SqlBool>`"purchaseDate" = ${purchaseDate} and "totalCents" = ${totalCents}`,
      isStanding,
    ]),
  ];
}

/** Pending, approved and rejected claims, approved ones first. A rejected one is found by its photo alone. */
export async function findLookAlikes(db: Db, sought: SoughtReceipt): Promise<LookAlike[]> {
  const found = await Promise.all(searchesFor(db, sought).map((conditions) => claimsWhere(db, sought, conditions)));
  const claims = new Map(found.flat().map((claim) => [claim.id, claim]));
  return [...claims.values()]
    .sort((a, b) => a.status.localeCompare(b.status) || a.id.localeCompare(b.id))
    .map(
      ({
        receiptPhotoKey,
        receiptHash,
        pictureHash,
        fingerprint,
        purchaseDate,
        totalCents,
        sharedItems,
        ...claim
      }) => ({
        ...claim,
        // The casts are of columns that are null for a Shelfie only.
        photoKey: receiptPhotoKey as string,
        likeness: comparePapers(sought.photo, { imageHash: receiptHash as string, pictureHash, fingerprint }),
        hasFingerprint: fingerprint !== null,
        sharesPurchase: (sought.purchases ?? []).some(
          (purchase) => purchase.purchaseDate === purchaseDate && purchase.totalCents === totalCents,
        ),
        sharesItem: Boolean(sharedItems),
      }),
    );
}

export function isCertainTwin({ status, likeness }: LookAlike): boolean {
  return likeness === 'same' && status !== 'rejected';
}

/**
 * Until the transaction ends, no other gets past this for a receipt that could be a twin of this one, whoever's it is.
 * Call it once, after the owner's lock and before writing to `submissions`. SQLite has one writer at a time anyway.
 */
export async function lockTwins(trx: Trx, { photo, purchases = [] }: SoughtReceipt): Promise<void> {
  if (!(trx.getExecutor().adapter instanceof PostgresAdapter)) return;
  const typed = purchases.map(({ purchaseDate, totalCents }) => keyOfHash(sha256(`${purchaseDate} ${totalCents}`)));
  // In one order everywhere, so that two transactions cannot wait for each other.
  const keys = [...paperKeys(photo), ...typed].sort((a, b) => a - b);
  await sql`select pg_advisory_xact_lock(key) from unnest(${keys}::bigint[]) as key`.execute(trx);
}
