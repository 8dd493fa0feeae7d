import { type Expression, PostgresAdapter, type SqlBool, sql } from 'kysely';
import { prepared } from '../database/prepared';
import type { Db, Row, Trx } from '../database/tables';
import type { Likeness } from '../reading/fingerprint/compare';
import { MOST_INDEX_KEYS } from '../reading/fingerprint/indexKeys';
import { comparePapers, keyOfHash, type Paper, type Purchase, paperKeys, purchaseKey } from '../reading/paper';
import { isRejected, isStanding } from './records';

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
  /** Whether one of the sought purchases is what was typed for it, and whether one is what was read. */
  sharesPurchase: boolean;
  printsPurchase: boolean;
  sharesItem: boolean;
};

type Search = {
  claimId: string;
  photoKey: string;
  pictureHash: string | null;
  keys: number[];
  purchases: Purchase[];
  purchaseKeys: number[];
};

function claimsWhere(db: Db, { claimId, purchaseKeys }: Search, conditions: Expression<SqlBool>[]) {
  return db
    .selectFrom('submissions')
    .leftJoin('photos', 'photos.key', 'receiptPhotoKey')
    .select(['id', 'submissions.userId', 'status', 'storeName', 'storeKey', 'purchaseDate', 'totalCents', 'readTurn'])
    .select(['receiptPhotoKey', 'receiptHash', 'photos.pictureHash', 'fingerprint', 'photos.userId as photoOwnerId'])
    .select(sql<string>`(select string_agg(upc, ' ') from items where "submissionId" = submissions.id)`.as('upcs'))
    .select((claim) =>
      claim
        .selectFrom('paperKeys')
        .select((keys) => keys.fn.countAll<number>().as('count'))
        .where('paperKey', 'in', purchaseKeys)
        .whereRef('photoKey', '=', 'receiptPhotoKey')
        .as('printedPurchases'),
    )
    .where('id', '<>', claimId)
    .where(({ and }) => and(conditions));
}

/** Each of these searches is one that an index serves. */
function searchesFor(db: Db, { photoKey, pictureHash, keys, purchases }: Search): Expression<SqlBool>[][] {
  const uploads = db.selectFrom('photos').select('imageHash');
  const keyed = db.selectFrom('paperKeys').select('photoKey').where('paperKey', 'in', keys);
  const hashes = uploads
    .where('key', 'in', keyed)
    .unionAll(uploads.where('key', '=', photoKey))
    .unionAll(uploads.where('pictureHash', '=', pictureHash));
  const byPaper = sql<SqlBool>`"receiptHash" in ${hashes}`;
  return [
    [byPaper, isStanding],
    [byPaper, isRejected],
    ...purchases.map(({ purchaseDate, totalCents }) => [
      sql<SqlBool>`"purchaseDate" = ${purchaseDate} and "totalCents" = ${totalCents}`,
      isStanding,
    ]),
  ];
}

const selectLookAlikes = prepared((db, search: Search) =>
  searchesFor(db, search)
    .map((conditions) => claimsWhere(db, search, conditions))
    .reduce((earlier, next) => earlier.unionAll(next)),
);

/** With a key that no paper has, so that one statement serves every receipt. */
function filledUp(keys: number[], length: number): number[] {
  return Array.from({ length: Math.max(length, keys.length) }, (_, index) => keys[index] ?? -1);
}

/** Pending, approved and rejected claims, approved ones first. A rejected one is found by its photo alone. */
export async function findLookAlikes(db: Db, sought: SoughtReceipt): Promise<LookAlike[]> {
  const { photo, claimId = '', purchases = [], upcs = [] } = sought;
  const found = await selectLookAlikes(db, {
    claimId,
    photoKey: photo.key,
    pictureHash: photo.pictureHash,
    keys: filledUp(paperKeys(photo.fingerprint, purchases), MOST_INDEX_KEYS + purchases.length),
    purchaseKeys: filledUp(purchases.map(purchaseKey), 1),
    purchases: purchases.map(({ purchaseDate, totalCents }) => ({ purchaseDate, totalCents })),
  });
  return [...new Map(found.map((claim) => [claim.id, claim])).values()]
    .sort((a, b) => a.status.localeCompare(b.status) || a.id.localeCompare(b.id))
    .map(({ id, userId, status, storeName, storeKey, readTurn, photoOwnerId, pictureHash, fingerprint, ...claim }) => ({
      id,
      userId,
      status,
      storeName,
      storeKey,
      readTurn,
      photoOwnerId,
      // The casts are of columns that are null for a Shelfie only.
      photoKey: claim.receiptPhotoKey as string,
      likeness: comparePapers(photo, { imageHash: claim.receiptHash as string, pictureHash, fingerprint }),
      hasFingerprint: fingerprint !== null,
      sharesPurchase: purchases.some(
        ({ purchaseDate, totalCents }) => purchaseDate === claim.purchaseDate && totalCents === claim.totalCents,
      ),
      printsPurchase: Boolean(claim.printedPurchases),
      sharesItem: claim.upcs.split(' ').some((upc) => upcs.includes(upc)),
    }));
}

export function isCertainTwin({ status, likeness }: LookAlike): boolean {
  return likeness === 'same' && status !== 'rejected';
}

const lockKeys = prepared((db, { keys }: { keys: string }) =>
  db.selectFrom(sql`unnest(${keys}::bigint[])`.as('key')).select(sql`pg_advisory_xact_lock(key)`.as('locked')),
);

/**
 * Until the transaction ends, no other gets past this for a receipt that could be a twin of this one, whoever's it is.
 * Call it once, after the owner's lock and before writing to `submissions`. SQLite has one writer at a time anyway.
 */
export async function lockTwins(trx: Trx, { photo, purchases = [] }: SoughtReceipt): Promise<void> {
  if (!(trx.getExecutor().adapter instanceof PostgresAdapter)) return;
  const pictureKey = keyOfHash(photo.pictureHash ?? photo.imageHash);
  // In one order everywhere, so that two transactions cannot wait for each other.
  const keys = [pictureKey, ...paperKeys(photo.fingerprint, purchases)].sort((a, b) => a - b);
  await lockKeys(trx, { keys: `{${keys}}` });
}
