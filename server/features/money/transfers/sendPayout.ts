import type { Context } from '../../../platform/context';
import type { TransferOrder } from '../../../platform/services/airwallex/client';
import type { Transfer } from '../../../platform/services/airwallex/transfers';
import type { AirwallexRefusal, TransferLimit } from '../../../platform/services/airwallex/transport';
import { HOUR_MS } from '../../../platform/time';
import { OWN_REASONS } from '../../notices/toldOfMoney';
import { advancesSharing, takeOverAdvances } from '../advances/followMailbox';
import { holdIfDoubted } from '../holds/holds';
import { advanceCentsOf } from '../ledger/ledger';
import { ALREADY_PAID, CALLED_OFF, type Failure, refundPayout } from '../payouts/refund';
import { isHeld, type PayoutRow, withPayoutLocked } from '../payouts/storedPayouts';
import { adoptIfSentAgain } from '../reconciliation/reconcile';
import { applyTransfer } from './applyTransfer';
import {
  type Attempt,
  attemptsAt,
  isProvedUnsent,
  lookUp,
  meaningOf,
  recordFailure,
  searchForTransfer,
} from './attempts';
import { orderFor } from './order';

/** An older payout may have been sent after a backup was taken, with no attempt on record once that is restored. */
const SENT_WITHOUT_LOOKING_MS = HOUR_MS;
const LIMIT_REASONS: Record<TransferLimit, string> = {
  too_small:
    'This is less than our payment provider can send. If you cannot add to it, ask support to pay it another way.',
  too_large: 'This is over a limit on what our payment provider can send. Ask support to pay it another way.',
  account_type:
    'Our payment provider cannot pay this type of account. Try another, or ask support to pay it another way.',
};

function failureOf({ limit, faultsBankDetails }: AirwallexRefusal): Failure {
  if (limit) return { failureReason: LIMIT_REASONS[limit], refusal: limit };
  return { failureReason: faultsBankDetails ? OWN_REASONS.bankDetails : OWN_REASONS.ourFault };
}

/**
 * Undefined when the payout has moved on, or when another process has made an attempt that our look-up predates.
 * Also while its owner is suspended: it then keeps its turns, and goes out at the first one after they are restored.
 */
function recordAttempt(context: Context, payout: PayoutRow, number: number): Promise<Attempt | undefined> {
  return withPayoutLocked(context, payout, async (trx, current, owner) => {
    if (current.status !== 'requested' || current.providerRef || current.calledOffAt || owner.suspendedAt)
      return undefined;
    if (isHeld(current) || (await advanceCentsOf(trx, payout.userId)) > 0) return undefined;
    if ((await advancesSharing({ ...context, db: trx }, payout.userId, 'mailbox')).length > 0) return undefined;
    return trx
      .insertInto('payoutAttempts')
      .values({ payoutId: payout.id, number, startedAt: context.now().toISOString(), outcome: 'unknown', fault: null })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
  });
}

/** Returns the money, unless an attempt has made a transfer or still can. */
async function giveUp(context: Context, payout: PayoutRow, failure: Failure): Promise<void> {
  const search = await searchForTransfer(context, payout);
  if (search.transfer) return applyTransfer(context, payout, search.transfer);
  await withPayoutLocked(context, payout, async (trx, current) => {
    if (await isProvedUnsent(trx, current, search)) await refundPayout(trx, current, failure, context.now());
  });
}

async function attemptTransfer(
  context: Context,
  payout: PayoutRow,
  order: TransferOrder,
  attempt: Attempt,
): Promise<void> {
  let transfer: Transfer;
  try {
    transfer = await context.airwallex.createTransfer(order);
  } catch (error) {
    await recordFailure(context.db, attempt, error as Error);
    if (!meaningOf(error).isFinal) throw error;
    context.log.warn({ err: error, payoutId: payout.id }, 'Airwallex refused a transfer');
    return giveUp(context, payout, failureOf(error as AirwallexRefusal));
  }
  await applyTransfer(context, payout, transfer);
}

/**
 * Makes one try at giving a requested payout its transfer. It rejects when the outcome is not known, and the
 * payout then stays requested. Airwallex forgets a request id after 7 days, so every retry looks first.
 */
export async function sendPayout(context: Context, payout: PayoutRow): Promise<void> {
  if (payout.calledOffAt) return giveUp(context, payout, CALLED_OFF);
  if (!isHeld(payout)) await adoptIfSentAgain(context, payout);
  await takeOverAdvances(context, payout.userId);
  // Reconciliation has found that this money, or some of it, went out before.
  if ((await advanceCentsOf(context.db, payout.userId)) > 0) return giveUp(context, payout, ALREADY_PAID);

  const earlier = await attemptsAt(context.db, payout.id);
  // The order comes first, since it may have to learn which bank account this is.
  const order = await orderFor(context, payout);
  if ((await holdIfDoubted(context, payout)) && earlier.length === 0) return;

  const ageMs = Math.abs(context.now().getTime() - Date.parse(payout.createdAt));
  const existing = earlier.length === 0 && ageMs < SENT_WITHOUT_LOOKING_MS ? undefined : await lookUp(context, payout);
  if (existing) return applyTransfer(context, payout, existing);
  if (earlier.some(({ outcome }) => outcome === 'duplicate')) {
    throw new Error('Airwallex has said that a transfer exists, but does not list it');
  }

  const attempt = await recordAttempt(context, payout, earlier.length + 1);
  if (attempt) await attemptTransfer(context, payout, order, attempt);
}
