import { sql } from 'kysely';
import { isPostgres } from '../../../platform/database/dialects';
import { takeLock } from '../../../platform/database/locks';
import { prepared } from '../../../platform/database/prepared';
import type { Db, Row, Trx } from '../../../platform/database/tables';
import { basketKeys, lineKeys } from '../../reading/fingerprint/indexKeys';
import {
  comparePapers,
  fingerprintsOf,
  keyOfHash,
  keysOfAll,
  type Paper,
  type PaperMatch,
  type Purchase,
  saleKeys,
} from '../../reading/fingerprint/paper';
import { findReadReceipt } from '../../reading/stored/storedReceipts';
import { receiptKeysIn } from '../storedSubmissions';
import { type FoundClaim, selectLookAlikes } from './lookAlikeQuery';

/** A receipt's photos, and what is known of the claim that they are for. */
export type SoughtReceipt = { paper: Paper; claimId?: string; purchases?: Purchase[]; upcs?: string[] };

/** Another claim that shares a picture, a part of a fingerprint, or a date and total. */
export type LookAlike = Pick<
  Row<'submissions'>,
  'id' | 'userId' | 'status' | 'storeName' | 'storeKey' | 'purchaseDate'
> &
  PaperMatch & {
    receiptKeys: string[];
    /** Null once the photos have gone with their account. */
    photoOwnerId: string | null;
    hasFingerprint: boolean;
    /** Whether one of the sought purchases is what was typed for it, and whether one is what was read. */
    sharesPurchase: boolean;
    printsPurchase: boolean;
    sharesItem: boolean;
    /** Its approval is known only from the database that a restore replaced. */
    isLostInRestore?: boolean;
  };

async function paperOf(db: Db, claim: FoundClaim): Promise<Paper> {
  const { receiptPhotoKey, receiptHash, pictureHash, fingerprint } = claim;
  const long = claim.morePhotoKeys && (await findReadReceipt(db, receiptKeysIn(claim)));
  // The casts are of columns that are null for a Shelfie only.
  const photo = { key: receiptPhotoKey as string, imageHash: receiptHash as string, pictureHash, fingerprint };
  return long || { fingerprint, sections: [photo] };
}

async function toLookAlike(db: Db, sought: SoughtReceipt, claim: FoundClaim): Promise<LookAlike> {
  const { purchases = [], upcs = [] } = sought;
  const { id, userId, status, storeName, storeKey, purchaseDate, photoOwnerId } = claim;
  const paper = await paperOf(db, claim);
  return {
    id,
    userId,
    status,
    storeName,
    storeKey,
    purchaseDate,
    photoOwnerId,
    receiptKeys: receiptKeysIn(claim),
    hasFingerprint: paper.fingerprint !== null,
    sharesPurchase: purchases.some(
      (purchase) => purchase.purchaseDate === purchaseDate && purchase.totalCents === claim.totalCents,
    ),
    printsPurchase: Boolean(claim.printsPurchase),
    sharesItem: (claim.upcs?.split(' ') ?? []).some((upc) => upcs.includes(upc)),
    ...comparePapers(sought.paper, paper),
  };
}

/** Approved claims, and then the closest pending and rejected ones. A rejected one is found by its photos alone. */
export async function findLookAlikes(db: Db, sought: SoughtReceipt): Promise<LookAlike[]> {
  const claims = await selectLookAlikes(db, sought.paper, sought.purchases ?? [], sought.claimId ?? '');
  return Promise.all(claims.map((claim) => toLookAlike(db, sought, claim)));
}

export function isCertainTwin({ status, likeness }: LookAlike): boolean {
  return likeness === 'same' && status !== 'rejected';
}

const lockKeys = prepared((db, { keys }: { keys: string }) =>
  db.selectFrom(sql`unnest(${keys}::bigint[])`.as('key')).select(sql`pg_advisory_xact_lock(key)`.as('locked')),
);

/** PostgreSQL has room for few locks, and a long receipt has hundreds of keys for its lines. So those share. */
const LINE_LOCKS = 32;

function lineLocks(paper: Paper): number[] {
  const keys = keysOfAll(fingerprintsOf(paper), (one) => [...lineKeys(one), ...Object.values(basketKeys(one)).flat()]);
  return [...new Set(keys.map((key) => key % LINE_LOCKS))];
}

/**
 * Until the transaction ends, no other gets past this for a receipt that could be a twin of this one, whoever's it is.
 * Lines alone refuse no claim, so only an approval waits for those who share them.
 * Call it once, before writing to `submissions`. SQLite has one writer at a time anyway.
 */
export async function lockTwins(
  trx: Trx,
  { paper, purchases = [] }: SoughtReceipt,
  purpose: 'claiming' | 'approving' = 'claiming',
): Promise<void> {
  await takeLock(trx, 'papers', async () => {
    if (!isPostgres(trx)) return;
    const pictureKeys = paper.sections.map(({ pictureHash, imageHash }) => keyOfHash(pictureHash ?? imageHash));
    // In one order everywhere, so that two transactions cannot wait for each other.
    const keys = [
      ...pictureKeys,
      ...saleKeys(fingerprintsOf(paper), purchases),
      ...(purpose === 'approving' ? lineLocks(paper) : []),
    ].sort((a, b) => a - b);
    await lockKeys(trx, { keys: `{${keys}}` });
  });
}
