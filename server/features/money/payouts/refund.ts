import type { Trx } from '../../../platform/database/tables';
import { queueNotice } from '../../notices/queue';
import { ledger } from '../ledger/ledger';
import type { PayoutRow } from './storedPayouts';

export const ALREADY_PAID_REASON = 'An earlier payout had already sent this money, or part of it.';

/** The only way that money goes back. Failed is final, so it goes back once. */
export async function refundPayout(
  trx: Trx,
  payout: PayoutRow,
  failureReason: string | null,
  now: Date,
): Promise<void> {
  if (payout.status === 'failed') return;
  await trx
    .updateTable('payouts')
    .set({ status: 'failed', failureReason, failedAt: now.toISOString(), nextCheckAt: null })
    .where('id', '=', payout.id)
    .execute();
  await ledger.refund(trx, payout, now);
  await queueNotice(trx, { kind: 'payout_failed', userId: payout.userId, subject: payout.id }, now);
}
