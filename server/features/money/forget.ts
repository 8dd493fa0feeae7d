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

export async function rewriteSettlementNote(trx: Trx, id: string, note: string): Promise<void> {
  await trx.updateTable('settlements').set({ note }).where('id', '=', id).execute();
}
