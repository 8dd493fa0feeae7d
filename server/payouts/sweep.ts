import pLimit from 'p-limit';
import type { Context } from '../context';
import { applyTransfer, nextCheckAfter, type PayoutRow } from './payoutStatus';
import { sendPayout } from './sendPayout';

/** Well under what Airwallex allows at once, with room for a second process. */
const CALLS_AT_ONCE = 4;
const PAYOUTS_PER_SWEEP = 100;

/**
 * Books the next check before making this one, so that a failure or a crash needs no clean-up to be retried.
 * Of two processes that find a payout due, one gets it.
 */
function takeTurn({ db, now }: Context, { id, checkCount, nextCheckAt }: PayoutRow): Promise<PayoutRow | undefined> {
  return db
    .updateTable('payouts')
    .set({ checkCount: checkCount + 1, nextCheckAt: nextCheckAfter(checkCount, now()) })
    .where('id', '=', id)
    .where('nextCheckAt', '=', nextCheckAt)
    .returningAll()
    .executeTakeFirst();
}

async function check(context: Context, due: PayoutRow): Promise<void> {
  try {
    const payout = await takeTurn(context, due);
    if (!payout) return;
    if (payout.providerRef)
      await applyTransfer(context, payout, await context.airwallex.getTransfer(payout.providerRef));
    else await sendPayout(context, payout);
  } catch (error) {
    context.log.warn({ err: error, payoutId: due.id }, 'A payout could not be advanced and will be tried again');
  }
}

/** Sends requested payouts, retries them, and polls the ones that are under way or lately paid. */
export async function sweepPayouts(context: Context, stopping?: AbortSignal): Promise<void> {
  const due = await context.db
    .selectFrom('payouts')
    .selectAll()
    .where('nextCheckAt', '<=', context.now().toISOString())
    // A shopper who is waiting for money goes before a routine look at an old payout.
    .orderBy((payout) => payout.case().when('status', '=', 'requested').then(0).else(1).end())
    .orderBy('nextCheckAt')
    .limit(PAYOUTS_PER_SWEEP)
    .execute();
  await pLimit(CALLS_AT_ONCE).map(due, (payout) => (stopping?.aborted ? undefined : check(context, payout)));
}
