import { LIMITS } from '../../../../src/utils/domain/limits';
import { tidyLine } from '../../../../src/utils/domain/typedText';
import type { Trx } from '../../../platform/database/tables';
import type { Transfer } from '../../../platform/services/airwallex/transfers';
import type { Timestamp } from '../../../platform/time';
import { queueNotice } from '../../notices/queue';
import { refundPayout } from '../payouts/refund';
import { type PayoutContext, type PayoutRow, withPayoutLocked } from '../payouts/storedPayouts';
import { isNews } from '../reconciliation/lastTold';
import { isInFuture, nextCheckAfter, stillPaid } from './schedule';

export function hasFailed({ status }: Transfer): boolean {
  return status === 'FAILED' || status === 'CANCELLED';
}

function shopperSafeReason({ failureReason, status }: Transfer): string {
  const reason = tidyLine(failureReason ?? '')
    // Airwallex puts a code of its own first.
    .replace(/^\W*\d{5}\b\W*/, '')
    // A bank's wording may quote the account's number, which is never stored.
    .replace(/\d(?:[ -]?\d){3,}/g, '…')
    .slice(0, LIMITS.nameLength);
  return reason || (status === 'FAILED' ? 'The bank did not accept the payment.' : 'The payment was cancelled.');
}

/** When Airwallex says that it took its present status. That is in whole seconds, and may not be given. */
function changedAt({ createdAt }: PayoutRow, { updatedAt }: Transfer): Timestamp | null {
  return updatedAt && (updatedAt > createdAt ? updatedAt : createdAt);
}

function progressOf(payout: PayoutRow, transfer: Transfer, now: Date): Partial<PayoutRow> {
  if (transfer.status === 'PAID') return stillPaid(payout, changedAt(payout, transfer), now);
  // Reads can finish out of order, so nothing but a failure takes a payout back from paid.
  if (payout.status !== 'requested' || transfer.status.startsWith('CANCEL')) return {};
  return { status: 'processing', checkCount: 1, nextCheckAt: nextCheckAfter(0, now) };
}

/** Brings a payout into line with its own transfer, and tells its owner of news. The caller holds their lock. */
export async function followTransfer(
  trx: Trx,
  payout: PayoutRow,
  transfer: Transfer,
  now: Date,
  isToBeTold: boolean,
): Promise<void> {
  const createdAt = isInFuture(payout.createdAt, new Date(transfer.createdAt)) ? transfer.createdAt : payout.createdAt;
  const progress = hasFailed(transfer) ? {} : progressOf({ ...payout, createdAt }, transfer, now);
  await trx
    .updateTable('payouts')
    .set({ ...progress, createdAt, providerRef: transfer.id })
    .where('id', '=', payout.id)
    .execute();
  if (isToBeTold && progress.status === 'paid' && payout.status !== 'paid') {
    await queueNotice(trx, { kind: 'payout_paid', userId: payout.userId, subject: payout.id }, now);
  }
  if (!hasFailed(transfer)) return;
  // A bank's wording may name the shopper, and erasing an account takes the beneficiary off its payouts.
  const failureReason = payout.beneficiaryId && shopperSafeReason(transfer);
  const failedAt = changedAt({ ...payout, createdAt }, transfer) ?? now.toISOString();
  await refundPayout(trx, payout, { failureReason, failedAt }, now, isToBeTold);
}

/** Whether this payout's money is what the transfer moves. A refunded payout's is back in the balance. */
export function accountsFor(payout: PayoutRow, transfer: Transfer): boolean {
  if (payout.status === 'failed') return false;
  if (payout.providerRef) return payout.providerRef === transfer.id;
  return payout.id === transfer.requestId && (hasFailed(transfer) || payout.amountCents === transfer.amountCents);
}

/** Acts on a transfer as just read from Airwallex. One that the payout does not account for is left to reconciliation. */
export async function applyTransfer(context: PayoutContext, payout: PayoutRow, transfer: Transfer): Promise<void> {
  const isToBeTold = await isNews(context);
  await withPayoutLocked(context, payout, async (trx, current) => {
    if (accountsFor(current, transfer)) return followTransfer(trx, current, transfer, context.now(), isToBeTold);
    const ids = { payoutId: current.id, transferId: transfer.id };
    // A refund here would be of a payout that its own transfer is paying.
    if (current.status !== 'failed') context.log.error(ids, 'Airwallex has a second transfer for one payout');
    else if (transfer.status === 'PAID') context.log.error(ids, 'Airwallex reports a refunded payout as paid');
  });
}
