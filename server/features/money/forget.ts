import type { Row, Trx } from '../../platform/database/tables';
import { retireBeneficiary } from './payouts/retiredBeneficiaries';

/** For an account that is being erased. Its ledger and the amounts of its payouts stay. */
export async function forgetBankDetails(trx: Trx, user: Row<'users'>, now: Date): Promise<void> {
  await retireBeneficiary(trx, user, now);
  await trx
    .updateTable('payouts')
    .set({ beneficiaryId: null, accountLast4: null, accountType: null, failureReason: null })
    .where('userId', '=', user.id)
    .execute();
}

/** The rest of each note stays, since it is the operator's account of the money. */
export async function forgetInSettlements(trx: Trx, userId: string, clear: (note: string) => string): Promise<void> {
  for (const { id, note } of await trx.selectFrom('settlements').selectAll().where('userId', '=', userId).execute()) {
    await trx
      .updateTable('settlements')
      .set({ note: clear(note) })
      .where('id', '=', id)
      .execute();
  }
}
