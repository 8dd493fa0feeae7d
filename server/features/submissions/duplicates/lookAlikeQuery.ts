import { type SqlBool, sql } from 'kysely';
import { prepared } from '../../../platform/database/prepared';
import type { Db } from '../../../platform/database/tables';
import { allOf, fewOfEach, packList, unpackList, type Values } from '../../../platform/database/valueLists';
import { basketKeys, lineKeys } from '../../reading/fingerprint/indexKeys';
import {
  fingerprintsOf,
  keysOfAll,
  type Paper,
  type Purchase,
  purchaseKey,
  saleKeys,
} from '../../reading/fingerprint/paper';
import { isRejected, isStanding } from '../storedSubmissions';
import { hashesOf, pictureKey } from './approvedKeys';
import {
  approvedUnder,
  claimsShowing,
  closest,
  distinct,
  FEW,
  lookUp,
  type PackedPictures,
  packPictures,
  uploadsOf,
} from './searches';

/** Of each search, but for that of approved claims by their pictures and sales, which gives them all. */
const MOST_FOUND = 20;
const MOST_KEYED_PHOTOS = 400;

type Search = {
  claimId: string;
  pictures: PackedPictures;
  purchases: Purchase[];
  /** Packed lists. */
  keys: Record<'ofPurchases' | 'ofPaper' | 'ofSale' | 'ofLines', string>;
};

function rejectedShowing(db: Db, hashes: Values): Values {
  const rejected = sql<{ value: string }>`select id as value from submissions
    where "receiptHash" = sought.value and ${isRejected}`;
  return fewOfEach(db, hashes, FEW, rejected);
}

function foundIds(db: Db, { claimId, pictures, purchases, keys }: Search): Values {
  const keyed = lookUp(db, unpackList(db, keys.ofPaper, 'bigint'), 'paperKeys', 'paperKey', 'photoKey');
  const keyedHashes = lookUp(db, sql`${keyed} limit ${sql.lit(MOST_KEYED_PHOTOS)}`, 'photos', 'key', 'imageHash');
  const [own, alike] = [sql<never>`select value from own`, sql<never>`select value from alike`];
  const byPicture = claimsShowing(db, unpackList(db, pictures.pictureHashes, 'text'), 'pictureHash');
  const ranked = (ids: Values): Values => closest(ids, claimId, { approved: 1, pending: 1, rejected: 2 }, MOST_FOUND);
  const searches: Values[] = [
    sql`select "submissionId" as value from "approvedKeys" where key in (${unpackList(db, keys.ofSale, 'bigint')})`,
    ranked(approvedUnder(db, keys.ofLines)),
    ranked(allOf(claimsShowing(db, own, 'imageHash'), byPicture, rejectedShowing(db, own))),
    ranked(allOf(claimsShowing(db, alike, 'imageHash'), rejectedShowing(db, distinct(alike)))),
    ...purchases.map(
      ({ purchaseDate, totalCents }): Values => sql`select id as value from submissions
        where "purchaseDate" = ${purchaseDate} and "totalCents" = ${totalCents} and ${isStanding}
        limit ${sql.lit(MOST_FOUND)}`,
    ),
  ];
  return sql`with own as (${uploadsOf(db, pictures)}), alike as (${keyedHashes}) ${allOf(...searches)}`;
}

const selectClaims = prepared((db, search: Search) =>
  db
    .selectFrom('submissions')
    .leftJoin('photos', 'photos.key', 'receiptPhotoKey')
    .select(['id', 'submissions.userId', 'status', 'storeName', 'storeKey', 'purchaseDate', 'totalCents'])
    .select(['receiptPhotoKey', 'morePhotoKeys', 'receiptHash'])
    .select(['photos.pictureHash', 'fingerprint', 'photos.userId as photoOwnerId'])
    .select(
      sql<string | null>`(select string_agg(upc, ' ') from items where "submissionId" = submissions.id)`.as('upcs'),
    )
    .select(
      sql<SqlBool>`exists (select 1 from "paperKeys" where "photoKey" = "receiptPhotoKey"
        and "paperKey" in (${unpackList(db, search.keys.ofPurchases, 'bigint')}))`.as('printsPurchase'),
    )
    .where(sql<SqlBool>`id in (${foundIds(db, search)})`)
    .where('id', '<>', search.claimId)
    .where('kind', '=', sql.lit('claim'))
    .where('status', '<>', sql.lit('deleted'))
    .orderBy('status')
    .orderBy('id'),
);

export type FoundClaim = Awaited<ReturnType<typeof selectClaims>>[number];

export function selectLookAlikes(db: Db, paper: Paper, purchases: Purchase[], claimId: string): Promise<FoundClaim[]> {
  const fingerprints = fingerprintsOf(paper);
  const [ofSale, ofLines] = [saleKeys(fingerprints, purchases), keysOfAll(fingerprints, lineKeys)];
  return selectClaims(db, {
    claimId,
    pictures: packPictures(db, paper.sections),
    purchases: purchases.map(({ purchaseDate, totalCents }) => ({ purchaseDate, totalCents })),
    keys: {
      ofPurchases: packList(db, purchases.map(purchaseKey)),
      ofPaper: packList(db, [...ofSale, ...ofLines]),
      ofSale: packList(db, [...ofSale, ...hashesOf(paper.sections).map((hash) => pictureKey(hash, true))]),
      ofLines: packList(db, [...ofLines, ...keysOfAll(fingerprints, (one) => basketKeys(one).sought)]),
    },
  });
}
