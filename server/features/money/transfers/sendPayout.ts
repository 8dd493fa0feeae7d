import type { Context } from '../../../platform/context';
import type { Transfer } from '../../../platform/services/airwallex/transfers';
import type { AirwallexRefusal } from '../../../platform/services/airwallex/transport';
import { HOUR_MS } from '../../../platform/time';
import { readUser } from '../../accounts/users';
import { advanceCentsOf } from '../ledger/ledger';
import { ALREADY_PAID_REASON, refundPayout } from '../payouts/refund';
import { type PayoutRow, withPayoutLocked } from '../payouts/storedPayouts';
import { applyTransfer } from './applyTransfer';
import { type Attempt, attemptsAt, mayHaveTransfer, meaningOf, recordFailure } from './attempts';
import { isInFuture } from './schedule';

/** An older payout may have been sent after a backup was taken, with no attempt on record once that is restored. */
const SENT_WITHOUT_LOOKING_MS = HOUR_MS;
const BANK_DETAILS_REASON = 'Our payment provider refused the transfer. Check your bank details and try again.';
const OUR_FAULT_REASON = 'The transfer could not be made, because of a fault on our side. Try again later.';

/** Searches the payout's whole life, since a database restored from a backup does not know of every attempt. */
async function lookUp({ db, airwallex, now }: Context, payout: PayoutRow): Promise<Transfer | undefined> {
  // A wrong clock dated it, or is the one in use, so its life may have begun at any time since its owner's.
  const { createdAt } = isInFuture(payout.createdAt, now()) ? await readUser(db, payout.userId) : payout;
  return airwallex.findTransfer(payout.id, createdAt);
}

/**
 * Undefined when the payout has moved on, or when another process has made an attempt that our look-up predates.
 * Also while its owner is suspended: it then keeps its turns, and goes out at the first one after they are restored.
 */
function recordAttempt(context: Context, payout: PayoutRow, number: number): Promise<Attempt | undefined> {
  return withPayoutLocked(context, payout, async (trx, current, owner) => {
    if (current.status !== 'requested' || current.providerRef || owner.suspendedAt) return undefined;
    if ((await advanceCentsOf(trx, payout.userId)) > 0) return undefined;
    return trx
      .insertInto('payoutAttempts')
      .values({ payoutId: payout.id, number, startedAt: context.now().toISOString(), outcome: 'unknown', fault: null })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
  });
}

/** Returns the money, unless the `attemptCount` attempts so far have made a transfer or still can. */
async function giveUp(context: Context, payout: PayoutRow, attemptCount: number, reason: string): Promise<void> {
  const searchedAt = context.now();
  const transfer = await lookUp(context, payout);
  if (transfer) return applyTransfer(context, payout, transfer);

  await withPayoutLocked(context, payout, async (trx, current) => {
    const attempts = await attemptsAt(trx, payout.id);
    const isUnsent = attempts.length === attemptCount && !mayHaveTransfer(attempts, searchedAt);
    if (current.status === 'requested' && !current.providerRef && isUnsent) {
      await refundPayout(trx, current, reason, context.now());
    }
  });
}

async function attemptTransfer(context: Context, payout: PayoutRow, attempt: Attempt): Promise<void> {
  const { id, userId, beneficiaryId, amountCents } = payout;
  let transfer: Transfer;
  try {
    const order = { requestId: id, userId, beneficiaryId: beneficiaryId as string, amountCents };
    transfer = await context.airwallex.createTransfer(order);
  } catch (error) {
    await recordFailure(context.db, attempt, error as Error);
    if (!meaningOf(error).isFinal) throw error;
    context.log.warn({ err: error, payoutId: id }, 'Airwallex refused a transfer');
    const reason = (error as AirwallexRefusal).faultsBankDetails ? BANK_DETAILS_REASON : OUR_FAULT_REASON;
    return giveUp(context, payout, attempt.number, reason);
  }
  await applyTransfer(context, payout, transfer);
}

/**
 * Makes one try at giving a requested payout its transfer. It rejects when the outcome is not known, and the
 * payout then stays requested. Airwallex forgets a request id after 7 days, so every retry looks first.
 */
export async function sendPayout(context: Context, payout: PayoutRow): Promise<void> {
  const earlier = await attemptsAt(context.db, payout.id);
  // Reconciliation has found that this money, or some of it, went out before.
  if ((await advanceCentsOf(context.db, payout.userId)) > 0) {
    return giveUp(context, payout, earlier.length, ALREADY_PAID_REASON);
  }

  const ageMs = Math.abs(context.now().getTime() - Date.parse(payout.createdAt));
  const existing = earlier.length === 0 && ageMs < SENT_WITHOUT_LOOKING_MS ? undefined : await lookUp(context, payout);
  if (existing) return applyTransfer(context, payout, existing);
  if (earlier.some(({ outcome }) => outcome === 'duplicate')) {
    throw new Error('Airwallex has said that a transfer exists, but does not list it');
  }

  const attempt = await recordAttempt(context, payout, earlier.length + 1);
  if (attempt) await attemptTransfer(context, payout, attempt);
}
