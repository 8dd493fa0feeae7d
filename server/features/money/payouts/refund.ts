import type { Trx } from '../../../platform/database/tables';
import type { PayoutRefusal } from '../../../platform/database/tables/money';
import type { Timestamp } from '../../../platform/time';
import { queueNotice } from '../../notices/queue';
import { OWN_REASONS } from '../../notices/toldOfMoney';
import { ledger } from '../ledger/ledger';
import type { PayoutRow } from './storedPayouts';

/** `failureReason` is for the shopper. */
export type Failure = { failureReason: string | null; refusal?: PayoutRefusal; failedAt?: Timestamp };

export const ALREADY_PAID: Failure = { failureReason: OWN_REASONS.alreadyPaid };
export const CALLED_OFF: Failure = { failureReason: "The program's staff called it off.", refusal: 'called_off' };

/** The only way that money goes back. Failed is final, so it goes back once. */
export async function refundPayout(
  trx: Trx,
  payout: PayoutRow,
  failure: Failure,
  now: Date,
  isNews = true,
): Promise<void> {
  if (payout.status === 'failed') return;
  await trx
    .updateTable('payouts')
    .set({ status: 'failed', failedAt: now.toISOString(), ...failure, nextCheckAt: null })
    .where('id', '=', payout.id)
    .execute();
  await ledger.refund(trx, payout, now);
  if (isNews) await queueNotice(trx, { kind: 'payout_failed', userId: payout.userId, subject: payout.id }, now);
}
