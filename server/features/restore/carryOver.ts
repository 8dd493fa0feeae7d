import type { Db } from '../../platform/database/tables';
import { stageJobs } from '../../platform/jobs/jobs';
import { LONGEST_WAIT_MS } from '../../platform/jobs/leases';
import { OperatorError } from '../../platform/operatorError';
import { shifted } from '../../platform/time';
import { addressesLeftBy } from '../accounts/aliases';
import { noteFormerAddress } from '../accounts/moving';
import {
  addLaterAccount,
  type ChangedAccount,
  carryAccount,
  carryCutLinks,
  findChangedAccounts,
  freeAddress,
} from '../accounts/restoring/laterAccounts';
import { withUserLocked } from '../accounts/users';
import { closeAccount, eraseAccount } from '../erasure/deletion';
import { retireBeneficiary } from '../money/payouts/retiredBeneficiaries';
import { carryForfeit, carrySettlements, carryUnsentPayouts } from '../money/restoring';
import { carryTerms } from '../program/restoring';
import { carryAccountRecords } from '../records/restoring';
import { type CarriedDecisions, carryDecisions } from './decisions';

/** How many of each there have been since the backup. */
export type Carried = CarriedDecisions &
  Record<'newAccounts' | 'deletions' | 'suspensions' | 'addresses' | 'settlements', number>;

async function lastRecordedAt(db: Db): Promise<string> {
  return (await db.selectFrom('records').select(db.fn.max('at').as('at')).executeTakeFirstOrThrow()).at ?? '';
}

/** Accounts and records are never removed, so a later state of the same database has them all. */
async function requireLater(db: Db, old: Db, sharedCount: number): Promise<void> {
  const { count } = await db.selectFrom('users').select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  if (sharedCount === count && (await lastRecordedAt(old)) >= (await lastRecordedAt(db))) return;
  throw new OperatorError('--from names another database than the one that was backed up, or an older copy of it.');
}

function isDeleted({ later, before }: ChangedAccount): boolean {
  return Boolean(
    (later.deletedAt && !before?.deletedAt) || (later.deletionRequestedAt && !before?.deletionRequestedAt),
  );
}

/** It asks for no payout: one that was sent is found by reconciling. */
function carryDeletion(db: Db, old: Db, { later }: ChangedAccount, now: Date): Promise<void> {
  return withUserLocked(db, later.id, async (trx) => {
    await carryForfeit(trx, old, later.id, now);
    await closeAccount(trx, later.id, now);
    if (later.deletedAt) await eraseAccount(trx, later.id, now);
    // Until its last payout is found, it would seem to be owed nothing.
    else await stageJobs(trx, [{ kind: 'erase', subject: later.id, dueAt: shifted(now, LONGEST_WAIT_MS) }], now);
  });
}

async function carryAccounts(db: Db, old: Db, accounts: ChangedAccount[], now: Date): Promise<void> {
  // An address may have passed from one account to another.
  for (const { later } of accounts) await freeAddress(db, later.id);
  for (const { later, before } of accounts) {
    await withUserLocked(db, later.id, async (trx) => {
      if (before && before.payoutAccountId !== later.payoutAccountId) await retireBeneficiary(trx, before, now);
      await carryAccount(trx, old, later, now);
      await carryAccountRecords(trx, old, later.id);
      for (const { text } of await addressesLeftBy(trx, later.id)) await noteFormerAddress(trx, later.id, text);
    });
  }
}

/**
 * Brings into a restored database what has happened since in `old`, the one that it replaces. That is only read, and
 * may be of 0.2.0. Accounts made since come too, so that what they were paid is held against their own rewards.
 */
export async function carryOver(db: Db, old: Db, now: Date): Promise<Carried> {
  const { changed, sharedCount } = await findChangedAccounts(db, old);
  await requireLater(db, old, sharedCount);
  const [deleted, living] = [changed.filter(isDeleted), changed.filter(({ later }) => !later.deletedAt)];

  for (const { later, before } of changed) if (!before) await addLaterAccount(db, later);
  await carryUnsentPayouts(db, old, now);
  const decisions = await carryDecisions(db, old, now);
  const settlements = await carrySettlements(db, old, now);
  for (const account of deleted) await carryDeletion(db, old, account, now);
  await carryAccounts(db, old, living, now);
  await carryCutLinks(db, old, now);
  await carryTerms(db, old, now);

  return {
    ...decisions,
    settlements,
    deletions: deleted.length,
    newAccounts: living.filter(({ before }) => !before).length,
    suspensions: living.filter(({ later, before }) => later.suspendedAt && !before?.suspendedAt).length,
    addresses: living.filter(({ later, before }) => before && before.email !== later.email).length,
  };
}
