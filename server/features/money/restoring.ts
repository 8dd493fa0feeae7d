import { sql } from 'kysely';
import type { Db, Trx } from '../../platform/database/tables';
import { readUser, withUserLocked } from '../accounts/users';
import { advanceCentsOf, ledger } from './ledger/ledger';
import { refundPayout } from './payouts/refund';
import { findPayout } from './payouts/storedPayouts';
import { attemptsAt } from './transfers/attempts';

// Reconciling finds whatever Airwallex did since a backup. These bring over what only `old`, the database that the
// backup replaces, knows of.

/** Without them, money could go back while a call that the backup never saw can still make a transfer. */
async function carryAttempts(trx: Trx, old: Db, payoutId: string): Promise<void> {
  for (const attempt of await attemptsAt(old, payoutId)) {
    await trx
      .insertInto('payoutAttempts')
      .values(attempt)
      .onConflict((conflict) => conflict.columns(['payoutId', 'number']).doUpdateSet(attempt))
      .execute();
  }
}

/** One that was stopped, or ended with no transfer, must not be sent now: its money may have been paid another way. */
export async function carryUnsentPayouts(db: Db, old: Db, now: Date): Promise<void> {
  const unsent = db.selectFrom('payouts').selectAll().where('providerRef', 'is', null);
  for (const payout of await unsent.where('status', '=', 'requested').execute()) {
    const later = await findPayout(old, payout.id);
    if (!later || later.providerRef) continue;
    const { status, failureReason, refusal, failedAt, calledOffAt } = later;
    await withUserLocked(db, payout.userId, async (trx) => {
      await carryAttempts(trx, old, payout.id);
      if (calledOffAt) await trx.updateTable('payouts').set({ calledOffAt }).where('id', '=', payout.id).execute();
      if (status !== 'failed') return;
      const failure = { failureReason, refusal: refusal ?? undefined, failedAt: failedAt ?? now.toISOString() };
      await refundPayout(trx, payout, failure, now, false);
    });
  }
}

/** Gives how many were made since the backup. */
export async function carrySettlements(db: Db, old: Db, now: Date): Promise<number> {
  const known = new Set((await db.selectFrom('settlements').select('id').execute()).map(({ id }) => id));
  const all = await old.selectFrom('settlements').selectAll().orderBy('createdAt').execute();
  const later = all.filter(({ id }) => !known.has(id));
  for (const settlement of later) {
    await withUserLocked(db, settlement.userId, async (trx, { availableCents }) => {
      await trx.insertInto('settlements').values(settlement).execute();
      // What was paid by hand may have come from a bank's return, which reconciling has yet to find.
      await ledger.settle(trx, settlement, now, Math.max(-settlement.amountCents - availableCents, 0));
    });
  }
  return later.length;
}

async function outgoings(db: Db, userId: string): Promise<{ withdrawnCents: number; forfeitedCents: number }> {
  const withdrawn = sql<number>`(select coalesce(sum("amountCents"), 0) from payouts
    where "userId" = ${userId} and status <> 'failed')`;
  const forfeited = sql<number>`(select coalesce(-sum("availableCents"), 0) from ledger
    where "subjectId" = ${userId} and event = 'forfeited')`;
  return db.selectNoFrom([withdrawn.as('withdrawnCents'), forfeited.as('forfeitedCents')]).executeTakeFirstOrThrow();
}

/** Under the user's lock. Of the backup's balance it takes only what was not withdrawn, since reconciling takes that. */
export async function carryForfeit(trx: Trx, old: Db, userId: string, now: Date): Promise<void> {
  const [before, later] = [await outgoings(trx, userId), await outgoings(old, userId)];
  if (before.forfeitedCents > 0) return;
  const { availableCents } = await readUser(trx, userId);
  const reconciledCents =
    availableCents - (await advanceCentsOf(trx, userId)) - (later.withdrawnCents - before.withdrawnCents);
  const amountCents = Math.min(later.forfeitedCents, reconciledCents, availableCents);
  if (amountCents > 0) await ledger.forfeit(trx, { id: userId, userId, amountCents }, now);
}
