import { z } from 'zod';
import type { Trx } from '../../../platform/database/tables';
import { sha256 } from '../../../platform/hash';
import type { Transfer } from '../../../platform/services/airwallex/transfers';
import { addPaidBankKey } from '../../accounts/links/person';
import { readUser, withUserLocked } from '../../accounts/users';
import { addNamelessAccount } from '../../accounts/wallet';
import { keepWithAdvance } from '../advances/advanceKeys';
import { ledger } from '../ledger/ledger';
import { ALREADY_PAID, refundPayout } from '../payouts/refund';
import { findPayout, type PayoutContext, type PayoutRow, payoutsNamedBy } from '../payouts/storedPayouts';
import { accountsFor, followTransfer } from '../transfers/applyTransfer';

/** The same in every process, so that two cannot both record one transfer. */
function idFrom(transfer: Transfer): string {
  return sha256(transfer.id).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

async function insertPayout(trx: Trx, id: string, userId: string, transfer: Transfer, now: Date): Promise<PayoutRow> {
  const user = await readUser(trx, userId);
  const isCurrentAccount = user.payoutAccountId === transfer.beneficiaryId;
  const payout = await trx
    .insertInto('payouts')
    .values({
      id,
      userId,
      amountCents: transfer.amountCents,
      status: 'processing',
      beneficiaryId: user.deletedAt ? null : transfer.beneficiaryId,
      accountLast4: isCurrentAccount ? user.payoutLast4 : null,
      accountType: isCurrentAccount ? user.payoutAccountType : null,
      providerRef: transfer.id,
      createdAt: transfer.createdAt,
      nextCheckAt: now.toISOString(),
      checkCount: 0,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await ledger.recordWithdrawn(trx, payout, user.availableCents, new Date(transfer.createdAt));

  const { mailboxHash, bankHash } = transfer;
  if (bankHash && !user.deletedAt) await addPaidBankKey(trx, userId, bankHash, now);
  const hashes = [
    ['mailbox', mailboxHash],
    ['bank', bankHash],
  ] as const;
  await keepWithAdvance(
    trx,
    userId,
    hashes.flatMap(([kind, hash]) => (hash ? { kind, hash } : [])),
  );
  return payout;
}

/**
 * Makes a payout of a transfer that none accounts for, and takes it from its shopper's balance.
 * Says whether it did: another process may have been first.
 */
export async function adoptTransfer(
  { db, now, log }: PayoutContext,
  userId: string,
  transfer: Transfer,
): Promise<boolean> {
  await addNamelessAccount(db, userId, transfer.createdAt, now());
  const payout = await withUserLocked(db, userId, async (trx) => {
    const named = await payoutsNamedBy(trx, [transfer]);
    if (named.some((known) => accountsFor(known, transfer)) || (await findPayout(trx, idFrom(transfer)))) return;

    // The app keeps a withdrawal's id until it is answered, so that a retry finds this payout.
    const namesake = named.find(({ id }) => id === transfer.requestId);
    const id = namesake || !z.uuid().safeParse(transfer.requestId).success ? idFrom(transfer) : transfer.requestId;
    const adopted = await insertPayout(trx, id, userId, transfer, now());
    // The database that made the transfer has told of it.
    await followTransfer(trx, adopted, transfer, now(), false);
    // Asked for again after a restore, for another amount. Its request id is spent.
    if (namesake?.userId === userId && namesake.status === 'requested' && !namesake.providerRef) {
      await refundPayout(trx, namesake, ALREADY_PAID, now());
    }
    return adopted;
  });
  if (payout) {
    const { id: payoutId, amountCents } = payout;
    log.warn({ payoutId, userId, transferId: transfer.id, amountCents }, 'A transfer had no payout, and was recorded');
  }
  return payout !== undefined;
}
