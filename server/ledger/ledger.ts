import { prepared } from '../database/prepared';
import type { Row, Trx } from '../database/tables';
import type { LedgerEvent } from '../database/tables/money';

/** A submission or payout, and the amount of it that moves. */
type Subject = { id: string; userId: string; amountCents: number };

const insertEntry = prepared((db, entry: Row<'ledger'>) => db.insertInto('ledger').values(entry));

const moveBalances = prepared((db, entry: Row<'ledger'>) =>
  db
    .updateTable('users')
    .set((user) => ({
      pendingCents: user('pendingCents', '+', entry.pendingCents),
      availableCents: user('availableCents', '+', entry.availableCents),
    }))
    .where('id', '=', entry.userId),
);

// The tables refuse a second entry for one subject and event, and a balance below zero.
async function post(
  trx: Trx,
  event: LedgerEvent,
  { id, userId }: Subject,
  { pendingCents = 0, availableCents = 0 }: { pendingCents?: number; availableCents?: number },
  now: Date,
): Promise<void> {
  const entry = { subjectId: id, event, userId, pendingCents, availableCents, createdAt: now.toISOString() };
  await insertEntry(trx, entry);
  await moveBalances(trx, entry);
}

/** The only writer of balances. Each call belongs in the transaction that changes its subject's status. */
export const ledger = {
  reserve: (trx: Trx, reward: Subject, now: Date): Promise<void> =>
    post(trx, 'submitted', reward, { pendingCents: reward.amountCents }, now),

  /** Ends a reservation. `grantedCents` is what the reviewer allowed, which may be more or less than it. */
  release: (
    trx: Trx,
    event: 'approved' | 'rejected' | 'deleted',
    reward: Subject,
    grantedCents: number,
    now: Date,
  ): Promise<void> =>
    post(trx, event, reward, { pendingCents: -reward.amountCents, availableCents: grantedCents }, now),

  withdraw: (trx: Trx, payout: Subject, now: Date): Promise<void> =>
    post(trx, 'withdrawn', payout, { availableCents: -payout.amountCents }, now),

  refund: (trx: Trx, payout: Subject, now: Date): Promise<void> =>
    post(trx, 'returned', payout, { availableCents: payout.amountCents }, now),

  forfeit: (trx: Trx, balance: Subject, now: Date): Promise<void> =>
    post(trx, 'forfeited', balance, { availableCents: -balance.amountCents }, now),
};
