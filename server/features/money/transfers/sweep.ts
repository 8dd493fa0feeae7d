import { setTimeout as sleep } from 'node:timers/promises';
import type { PayoutStatus } from '../../../../src/utils/domain/schemas/payouts';
import type { Context } from '../../../platform/context';
import { SECOND_MS, type Timestamp } from '../../../platform/time';
import type { PayoutRow } from '../payouts/storedPayouts';
import { applyTransfer } from './applyTransfer';
import { latestBooking, nextCheckAfter } from './schedule';
import { sendPayout } from './sendPayout';

/**
 * Sending and polling each have calls of their own, so that a shopper who is waiting for money never queues behind
 * routine looks at old payouts. Together they stay within the 10 at once that Airwallex's sandbox allows.
 */
const SENDING = { statuses: ['requested'], callsAtOnce: 6 } as const;
const POLLING = { statuses: ['processing', 'paid'], callsAtOnce: 4 } as const;
const LOOK_AGAIN_MS = SECOND_MS / 2;

/** `inHand` holds the checks under way, by payout id. */
type Lane = (typeof SENDING | typeof POLLING) & { inHand: Map<string, Promise<unknown>> };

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

async function check(context: Context, payout: PayoutRow): Promise<void> {
  try {
    if (!payout.providerRef) return await sendPayout(context, payout);
    await applyTransfer(context, payout, await context.airwallex.getTransfer(payout.providerRef));
  } catch (error) {
    context.log.warn({ err: error, payoutId: payout.id }, 'A payout could not be advanced and will be tried again');
  }
}

function findDue({ db, now }: Context, { statuses, callsAtOnce }: Lane): Promise<PayoutRow[]> {
  const first = (status: PayoutStatus, comparison: '<=' | '>', instant: Timestamp): Promise<PayoutRow[]> =>
    db
      .selectFrom('payouts')
      .selectAll()
      .where('nextCheckAt', comparison, instant)
      .where('status', '=', status)
      .orderBy('nextCheckAt')
      .limit(callsAtOnce)
      .execute();
  const searches = statuses.flatMap((status) => [
    first(status, '<=', now().toISOString()),
    first(status, '>', latestBooking(status === 'paid', now())),
  ]);
  return Promise.all(searches).then((found) => found.flat());
}

/** Starts as many due checks as the lane has room for, and says whether it has or had anything to do. */
async function fill(context: Context, lane: Lane): Promise<boolean> {
  const { callsAtOnce, inHand } = lane;
  const busyIds = [...inHand.keys()];
  const due = await findDue(context, lane);

  for (const waiting of due.filter(({ id }) => !busyIds.includes(id)).slice(0, callsAtOnce - busyIds.length)) {
    const payout = await takeTurn(context, waiting);
    if (!payout) continue;
    const done = check(context, payout).finally(() => inHand.delete(payout.id));
    inHand.set(payout.id, done);
  }
  return busyIds.length + due.length > 0;
}

/**
 * Sends requested payouts, retries them, and polls the ones that are under way or lately paid, until none is due.
 * It keeps taking up payouts while calls are under way, so that one that hangs holds up no other.
 */
export async function sweepPayouts(context: Context, stopping?: AbortSignal, progressed?: () => void): Promise<void> {
  // A restored database does not know what has been paid, so nothing is sent until Airwallex has said.
  const lanes = (context.reconciliation.dueAt ? [SENDING, POLLING] : [POLLING]).map(
    (lane): Lane => ({ ...lane, inHand: new Map() }),
  );
  const underWay = (): Promise<unknown>[] => lanes.flatMap(({ inHand }) => [...inHand.values()]);
  try {
    while (!stopping?.aborted) {
      let isBusy = false;
      for (const lane of lanes) if (await fill(context, lane)) isBusy = true;
      if (!isBusy) return;
      progressed?.();
      if (underWay().length > 0) await Promise.race([...underWay(), sleep(LOOK_AGAIN_MS)]);
    }
  } finally {
    await Promise.all(underWay());
  }
}
