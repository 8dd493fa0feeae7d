import type { Context } from '../../../platform/context';
import { DAY_MS, HOUR_MS, MINUTE_MS, shifted } from '../../../platform/time';
import { noteCaughtUp } from './lastTold';
import { reconcile } from './reconcile';

const RETRY_AFTER_MS = 15 * MINUTE_MS;
const MOST_PROBLEMS_LOGGED = 20;

/** Reconciles at start, an hour later for a call that was still running at Airwallex then, and daily from there. */
export async function reconcileWhenDue(
  context: Context,
  stopping?: AbortSignal,
  progressed?: () => void,
): Promise<void> {
  const { reconciliation, now, log } = context;
  const startedAt = now();
  const { dueAt } = reconciliation;
  // More than a day ahead, it was booked by a wrong clock.
  if (dueAt && dueAt > startedAt.toISOString() && dueAt <= shifted(startedAt, DAY_MS)) return;

  try {
    const { problems } = await reconcile(context, () => {
      stopping?.throwIfAborted();
      progressed?.();
    });
    await noteCaughtUp(context);
    reconciliation.dueAt = shifted(startedAt, dueAt ? DAY_MS : HOUR_MS);
    if (problems.length > 0) {
      const details = { count: problems.length, problems: problems.slice(0, MOST_PROBLEMS_LOGGED) };
      log.error(details, "Payouts differ from Airwallex's transfers. Run: reconcile");
    }
  } catch (error) {
    if (stopping?.aborted) return;
    if (dueAt) reconciliation.dueAt = shifted(startedAt, RETRY_AFTER_MS);
    log.warn({ err: error }, `Airwallex's transfers could not be listed${dueAt ? '' : ', so no payout is sent yet'}`);
  }
}
