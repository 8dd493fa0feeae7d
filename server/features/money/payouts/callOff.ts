import type { Db, Trx } from '../../../platform/database/tables';
import { OperatorError } from '../../../platform/operatorError';
import { type Actor, addRecord } from '../../records/records';
import { applyTransfer } from '../transfers/applyTransfer';
import { isProvedUnsent, searchForTransfer } from '../transfers/attempts';
import { CALLED_OFF, refundPayout } from './refund';
import { findPayout, type PayoutContext, type PayoutRow, withPayoutLocked } from './storedPayouts';

function hasTransfer(payoutId: string, transferId: string | null): string {
  return `Payout ${payoutId} has transfer ${transferId}, so only Airwallex can call it off. If that transfer is cancelled there, the money returns to the balance.`;
}

/** Gives a payout that an operator has named, if it is still to be sent. */
export async function requireUnsent(db: Db, id: string): Promise<PayoutRow> {
  const payout = await findPayout(db, id);
  if (!payout) throw new OperatorError(`There is no payout ${id}. Copy its id from audit or user show.`);
  if (payout.status === 'failed')
    throw new OperatorError(`Payout ${id} has failed, and is already back in the balance.`);
  if (payout.status === 'paid') throw new OperatorError(`Payout ${id} has been paid.`);
  if (payout.providerRef) throw new OperatorError(hasTransfer(id, payout.providerRef));
  return payout;
}

async function stopAttempts(trx: Trx, { id }: PayoutRow, now: Date): Promise<void> {
  await trx.updateTable('payouts').set({ calledOffAt: now.toISOString() }).where('id', '=', id).execute();
}

/**
 * Returns the money of a payout that has no transfer, and rejects with the reason if it cannot. While a recent call may
 * still make one, it stops further calls, which would put the proof off for ever, and leaves the rest to the sweep.
 */
export async function cancelPayout(context: PayoutContext, actor: Actor, id: string): Promise<PayoutRow> {
  const payout = await requireUnsent(context.db, id);
  const search = await searchForTransfer(context, payout).catch(({ message }: Error) => {
    throw new OperatorError(`Could not ask Airwallex whether it has a transfer, so nothing was changed: ${message}`);
  });
  if (search.transfer) {
    await applyTransfer(context, payout, search.transfer);
    await requireUnsent(context.db, id);
    throw new OperatorError(`Airwallex has transfer ${search.transfer.id} under this payout's id. Run: reconcile`);
  }
  if (search.attempts.some(({ outcome }) => outcome === 'duplicate')) {
    throw new OperatorError(
      `Airwallex has said that payout ${id} has a transfer, but does not list it, so nothing was changed. Ask Airwallex about that request id.`,
    );
  }

  const isCancelled = await withPayoutLocked(context, payout, async (trx) => {
    const [current, now] = [await requireUnsent(trx, id), context.now()];
    const isUnsent = await isProvedUnsent(trx, current, search);
    await (isUnsent ? refundPayout(trx, current, CALLED_OFF, now) : stopAttempts(trx, current, now));
    const action = isUnsent ? 'payout_cancelled' : 'payout_stopped';
    await addRecord(trx, actor, { action, userId: payout.userId, detail: id }, now);
    return isUnsent;
  });
  if (isCancelled) return payout;
  throw new OperatorError(
    `Payout ${id} is not called off yet: a call to Airwallex in the last hour may still make a transfer. No more calls will be made, and if that hour brings no transfer, the server returns the money to the balance.`,
  );
}
