import { type Expression, type SqlBool, sql } from 'kysely';
import { prepared } from '../../../platform/database/prepared';
import type { Db } from '../../../platform/database/tables';
import type { Purchase } from '../../reading/fingerprint/paper';
import { isRejected, isStanding } from '../storedSubmissions';

type Search = {
  claimId: string;
  photoKeys: string[];
  pictureHashes: (string | null)[];
  keys: number[];
  purchases: Purchase[];
  purchaseKeys: number[];
};

function claimsWhere(db: Db, { claimId, purchaseKeys }: Search, conditions: Expression<SqlBool>[]) {
  return db
    .selectFrom('submissions')
    .leftJoin('photos', 'photos.key', 'receiptPhotoKey')
    .select(['id', 'submissions.userId', 'status', 'storeName', 'storeKey', 'purchaseDate', 'totalCents'])
    .select(['receiptPhotoKey', 'morePhotoKeys', 'receiptHash'])
    .select(['photos.pictureHash', 'fingerprint', 'photos.userId as photoOwnerId'])
    .select(
      sql<string | null>`(select string_agg(upc, ' ') from items where "submissionId" = submissions.id)`.as('upcs'),
    )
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
function searchesFor(db: Db, { photoKeys, pictureHashes, keys, purchases }: Search): Expression<SqlBool>[][] {
  const uploads = db.selectFrom('photos').select('imageHash');
  const keyed = db.selectFrom('paperKeys').select('photoKey').where('paperKey', 'in', keys);
  const hashes = uploads
    .where('key', 'in', keyed)
    .unionAll(uploads.where('key', 'in', photoKeys))
    .unionAll(uploads.where('pictureHash', 'in', pictureHashes));
  const byPaper = sql<SqlBool>`"receiptHash" in ${hashes}`;
  const withSection = db.selectFrom('laterSections').select('submissionId').where('imageHash', 'in', hashes);
  return [
    [byPaper, isStanding],
    [byPaper, isRejected],
    [sql<SqlBool>`id in ${withSection} and status <> 'deleted'`],
    ...purchases.map(({ purchaseDate, totalCents }) => [
      sql<SqlBool>`"purchaseDate" = ${purchaseDate} and "totalCents" = ${totalCents}`,
      isStanding,
    ]),
  ];
}

/** May give one claim several times. */
export const selectLookAlikes = prepared((db, search: Search) =>
  searchesFor(db, search)
    .map((conditions) => claimsWhere(db, search, conditions))
    .reduce((earlier, next) => earlier.unionAll(next)),
);

export type FoundClaim = Awaited<ReturnType<typeof selectLookAlikes>>[number];
