import { LIMITS } from '../../src/utils/domain/limits';
import { tidyLine } from '../../src/utils/domain/schemas/fields';
import type { Context } from '../context';
import type { Trx } from '../database/tables';
import { ledger } from '../ledger/ledger';
import type { Transfer } from '../services/airwallex/client';
import { DAY_MS, MINUTE_MS, SECOND_MS, shifted, type Timestamp } from '../time';

import { type PayoutRow, withPayoutLocked } from './records';

const FIRST_WAIT_MS = 4 * SECOND_MS;
const LONGEST_WAIT_MS = 15 * MINUTE_MS;
/** A bank can still return a payment that was reported paid. */
const PAID_WATCHED_FOR_MS = 30 * DAY_MS;
const STANDS_PAID_AFTER_MS = 7 * DAY_MS;

export function nextCheckAfter(checkCount: number, now: Date): Timestamp {
  return shifted(now, Math.min(FIRST_WAIT_MS * 2 ** checkCount, LONGEST_WAIT_MS));
}

/** The only way that money goes back. Failed is final, so it goes back once. */
export async function failPayout(trx: Trx, payout: PayoutRow, failureReason: string | null, now: Date): Promise<void> {
  if (payout.status === 'failed') return;
  await trx
    .updateTable('payouts')
    .set({ status: 'failed', failureReason, nextCheckAt: null })
    .where('id', '=', payout.id)
    .execute();
  await ledger.refund(trx, payout, now);
}

function shopperSafeReason({ failureReason, status }: Transfer): string {
  // A bank's wording may quote the account's number, which is never stored.
  const reason = tidyLine(failureReason ?? '')
    .replace(/\d(?:[ -]?\d){3,}/g, '…')
    .slice(0, LIMITS.nameLength);
  return reason || (status === 'FAILED' ? 'The bank did not accept the payment.' : 'The payment was cancelled.');
}

function stillPaid(payout: PayoutRow, now: Date): Partial<PayoutRow> {
  const checkedAt = now.toISOString();
  const paidAt = payout.paidAt ?? checkedAt;
  const standsAt = shifted(paidAt, STANDS_PAID_AFTER_MS);
  const stoodPaidAt = payout.stoodPaidAt ?? (checkedAt >= standsAt ? checkedAt : null);
  const tomorrow = shifted(now, DAY_MS);
  const dueAt = !stoodPaidAt && standsAt < tomorrow ? standsAt : tomorrow;
  const isWatched = checkedAt < shifted(paidAt, PAID_WATCHED_FOR_MS);
  return { status: 'paid', paidAt, stoodPaidAt, checkCount: 0, nextCheckAt: isWatched ? dueAt : null };
}

function progressOf(payout: PayoutRow, transfer: Transfer, now: Date): Partial<PayoutRow> {
  // Reads can finish out of order, so nothing but a failure takes a payout back from paid.
  if (transfer.status === 'PAID' || payout.status === 'paid') return stillPaid(payout, now);
  if (payout.status === 'processing' || transfer.status.startsWith('CANCEL')) return {};
  return { status: 'processing', checkCount: 1, nextCheckAt: nextCheckAfter(0, now) };
}

/** Brings a payout into line with its transfer, as just read from Airwallex. */
export async function applyTransfer(context: Context, payout: PayoutRow, transfer: Transfer): Promise<void> {
  const { now, log } = context;
  if (transfer.requestId !== payout.id)
    throw new Error(`Transfer ${transfer.id} does not belong to payout ${payout.id}`);
  const hasFailed = transfer.status === 'FAILED' || transfer.status === 'CANCELLED';

  await withPayoutLocked(context, payout, async (trx, current) => {
    if (current.providerRef && current.providerRef !== transfer.id) {
      // Its failure would refund a payout that its own transfer is paying.
      log.error({ payoutId: current.id, transferId: transfer.id }, 'Airwallex has a second transfer for one payout');
      return;
    }
    const progress = hasFailed || current.status === 'failed' ? {} : progressOf(current, transfer, now());
    await trx
      .updateTable('payouts')
      .set({ ...progress, providerRef: transfer.id })
      .where('id', '=', current.id)
      .execute();
    // A bank's wording may name the shopper, and erasing an account takes the beneficiary off its payouts.
    if (hasFailed) await failPayout(trx, current, current.beneficiaryId && shopperSafeReason(transfer), now());
    if (transfer.status === 'PAID' && current.status === 'failed') {
      log.error({ payoutId: current.id, transferId: transfer.id }, 'Airwallex reports a refunded payout as paid');
    }
  });
}
