import { sql } from 'kysely';
import { prepared } from '../../../platform/database/prepared';
import type { Db, Row, Trx } from '../../../platform/database/tables';
import { packList, unpackList } from '../../../platform/database/valueLists';
import type { Timestamp } from '../../../platform/time';
import { linksOf } from '../../accounts/links/links';
import {
  comparePapers,
  fingerprintsOf,
  keyOfHash,
  type Paper,
  type Purchase,
  paperKeys,
  purchaseKey,
} from '../../reading/fingerprint/paper';
import { findReadReceipt } from '../../reading/stored/storedReceipts';
import { duplicateReceipt } from './duplicateReceipts';
import { findLookAlikes, isCertainTwin, type LookAlike, type SoughtReceipt } from './twins';

// Receipts whose approvals a restore has lost. Each can be sent again only from its owner's mailbox, since only there
// does the reward pay off what was sent for it the first time.

/** Holds no readable text of the receipt, and nothing of its owner. */
export type PaidFacts = { paper: Paper; typed: Purchase; printed: Purchase[]; upcs: string[]; approvedAt: Timestamp };

function keysOf({ paper, purchases = [] }: SoughtReceipt): number[] {
  const hashes = paper.sections.flatMap(({ imageHash, pictureHash }) => [imageHash, pictureHash ?? imageHash]);
  return [...new Set([...hashes.map(keyOfHash), ...paperKeys(fingerprintsOf(paper), purchases)])];
}

export async function keepPaidReceipt(trx: Trx, receipt: Row<'paidReceipts'>): Promise<void> {
  const { paper, typed, printed }: PaidFacts = JSON.parse(receipt.facts);
  const { claimId } = receipt;
  const keys = keysOf({ paper, purchases: [typed, ...printed] }).map((paperKey) => ({ paperKey, claimId }));
  await trx
    .insertInto('paidReceipts')
    .values(receipt)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx
    .insertInto('paidReceiptKeys')
    .values(keys)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function toLookAlike({ claimId, ownerId, facts, ...store }: Row<'paidReceipts'>, sought: SoughtReceipt): LookAlike {
  const { paper, typed, printed, upcs }: PaidFacts = JSON.parse(facts);
  const isSought = (purchase: Purchase): boolean =>
    (sought.purchases ?? []).map(purchaseKey).includes(purchaseKey(purchase));
  return {
    id: claimId,
    userId: ownerId,
    status: 'approved',
    isLostInRestore: true,
    ...store,
    purchaseDate: typed.purchaseDate,
    photoOwnerId: null,
    receiptKeys: [],
    hasFingerprint: paper.fingerprint !== null,
    sharesPurchase: isSought(typed),
    printsPurchase: printed.some(isSought),
    sharesItem: upcs.some((upc) => sought.upcs?.includes(upc)),
    ...comparePapers(sought.paper, paper),
  };
}

const selectAny = prepared((db) => db.selectFrom('paidReceipts').select('claimId').limit(1));

const selectByKeys = prepared((db, { keys }: { keys: string }) => {
  const keyed = db
    .selectFrom('paidReceiptKeys')
    .select('claimId')
    .where(sql<boolean>`"paperKey" in (${unpackList(db, keys, 'bigint')})`);
  return db.selectFrom('paidReceipts').selectAll().where('claimId', 'in', keyed).orderBy('claimId');
});

/** The accounts of this one's mailbox, and those whose advances have followed it, which may have been erased. */
async function ownersSpokenFor(db: Db, senderId: string): Promise<string[]> {
  const aliases = await linksOf(db, senderId).where('own.kind', '=', 'mailbox').select('other.userId').execute();
  const ids = [senderId, ...aliases.map(({ userId }) => userId)];
  const moves = await db.selectFrom('advanceMoves').select('fromUserId').where('toUserId', 'in', ids).execute();
  return [...ids, ...moves.map(({ fromUserId }) => fromUserId)];
}

/** A write-off leaves no advance for a reward to pay off. One that came after this claim's approval does not count. */
async function lastWriteOffAt(db: Db, userIds: string[], claimId = ''): Promise<Timestamp> {
  const approval = db.selectFrom('submissions').select('id').where('id', '=', claimId).where('status', '=', 'approved');
  const { at } = await db
    .selectFrom('settlements')
    .select(db.fn.max('createdAt').as('at'))
    .where('userId', 'in', userIds)
    .where('amountCents', '>', 0)
    .where(({ not, exists }) => not(exists(approval.where(sql<boolean>`"reviewedAt" < settlements."createdAt"`))))
    .executeTakeFirstOrThrow();
  return at ?? '';
}

/** Those that share something with this receipt, and that its sender may not send again. */
async function findPaidLookAlikes(db: Db, senderId: string, sought: SoughtReceipt): Promise<LookAlike[]> {
  if ((await selectAny(db, {})).length === 0) return [];
  const found = await selectByKeys(db, { keys: packList(db, keysOf(sought)) });
  if (found.length === 0) return [];
  const spokenFor = await ownersSpokenFor(db, senderId);
  const writtenOffAt = await lastWriteOffAt(db, spokenFor, sought.claimId);
  const isOpenToSender = ({ ownerId, facts }: Row<'paidReceipts'>): boolean =>
    spokenFor.includes(ownerId) && (JSON.parse(facts) as PaidFacts).approvedAt > writtenOffAt;
  return found.filter((receipt) => !isOpenToSender(receipt)).map((receipt) => toLookAlike(receipt, sought));
}

/** A claim that was pending in the backup is among them once, as paid, and with its photos. */
export async function findLookAlikesAndPaid(db: Db, senderId: string, sought: SoughtReceipt): Promise<LookAlike[]> {
  const [paid, claims] = await Promise.all([findPaidLookAlikes(db, senderId, sought), findLookAlikes(db, sought)]);
  return [
    ...paid.map((one) => ({ ...one, photoOwnerId: claims.find(({ id }) => id === one.id)?.photoOwnerId ?? null })),
    ...claims.filter((claim) => !paid.some(({ id }) => id === claim.id)),
  ];
}

export async function refusePaidReceipt(trx: Trx, senderId: string, photoKeys: string[]): Promise<void> {
  const paper = await findReadReceipt(trx, photoKeys);
  if (paper && (await findPaidLookAlikes(trx, senderId, { paper })).some(isCertainTwin)) throw duplicateReceipt();
}
