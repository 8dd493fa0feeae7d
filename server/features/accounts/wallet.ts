import { prepared } from '../../platform/database/prepared';
import type { Db, Row, Trx } from '../../platform/database/tables';
import type { Timestamp } from '../../platform/time';
import { isProgramRow } from '../program/programRow';

// What the care of money changes in a user's row.

export type BalanceChange = { pendingCents: number; availableCents: number };

type PayoutAccount = Pick<Row<'users'>, 'payoutAccountId' | 'payoutLast4' | 'payoutAccountType'>;

/** For the ledger alone. */
export const moveBalances = prepared((db, move: { userId: string } & BalanceChange) =>
  db
    .updateTable('users')
    .set((user) => ({
      pendingCents: user('pendingCents', '+', move.pendingCents),
      availableCents: user('availableCents', '+', move.availableCents),
    }))
    .where('id', '=', move.userId)
    // It rides along to cost no statement. It has to be read after the entry is inserted: see `setBudget`.
    .returning((user) => user.selectFrom('program').select('budgetCents').where(isProgramRow).as('budgetCents')),
);

export async function setPayoutAccount(trx: Trx, userId: string, account: PayoutAccount): Promise<void> {
  await trx.updateTable('users').set(account).where('id', '=', userId).execute();
}

/** Holds the record of a shopper who joined after a backup was taken. It leaves an account that exists as it is. */
export async function addNamelessAccount(db: Db, id: string, createdAt: Timestamp, now: Date): Promise<void> {
  const deletedAt = now.toISOString();
  await db
    .insertInto('users')
    .values({ id, createdAt, deletionRequestedAt: deletedAt, deletedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
