import type { Db, Row } from '../../../platform/database/tables';
import type { AirwallexClient } from '../../../platform/services/airwallex/client';
import { advanceCentsOf } from '../ledger/ledger';

export type AdvanceKey = Omit<Row<'advanceKeys'>, 'userId'>;

/** A bank account's link key is such a hash already. */
export function mailboxHash(airwallex: AirwallexClient, mailboxKey: string): string {
  return airwallex.keyedHash(`mailbox ${mailboxKey}`);
}

/** Of each mailbox that the account has had, and each bank account that it has asked for a payout to. */
export async function keysOfAccount(db: Db, airwallex: AirwallexClient, userId: string): Promise<AdvanceKey[]> {
  const keys = await db.selectFrom('linkKeys').selectAll().where('userId', '=', userId).execute();
  return keys
    .filter(({ kind, isPaidTo }) => kind === 'mailbox' || isPaidTo)
    .map(({ kind, linkKey }) => ({ kind, hash: kind === 'mailbox' ? mailboxHash(airwallex, linkKey) : linkKey }));
}

/** Under the user's lock. Nothing is kept for an account that has no advance, and the ledger ends them with it. */
export async function keepWithAdvance(trx: Db, userId: string, keys: AdvanceKey[]): Promise<void> {
  if (keys.length === 0 || (await advanceCentsOf(trx, userId)) === 0) return;
  await trx
    .insertInto('advanceKeys')
    .values(keys.map((key) => ({ ...key, userId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
