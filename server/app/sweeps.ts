import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { keyBankAccounts } from '../features/accounts/links/bankLinks';
import { removeSpentChallenges } from '../features/accounts/passkeys/challenges';
import { removeExpiredPasscodes } from '../features/accounts/signIn/passcodes';
import { removeExpiredSessions } from '../features/accounts/signIn/sessions';
import { removeExpiredCounts } from '../features/accounts/usage/allowances';
import { eraseClosedAccounts } from '../features/erasure/deletion';
import { countSubmissions } from '../features/figures/counting';
import { deleteRetiredBeneficiaries } from '../features/money/payouts/payoutAccounts';
import { reconcileWhenDue } from '../features/money/reconciliation/reconcileSweep';
import { sweepPayouts } from '../features/money/transfers/sweep';
import { queueClosingNotices } from '../features/notices/closing';
import { sendNotices } from '../features/notices/sweep';
import { removeAbandonedUploads } from '../features/photos/incoming';
import { removeUnneededPhotos } from '../features/photos/storedPhotos';
import { markSubmissions } from '../features/review/judging/marks';
import { readQueuedSubmissions } from '../features/submissions/reading/photoReading';
import type { Context } from '../platform/context';
import { PhotoStoreUnavailable } from '../platform/services/photoStore';
import { MINUTE_MS, SECOND_MS } from '../platform/time';

/**
 * Work that is safe to repeat, to interrupt, and to run in several processes at once.
 * A pass that can take minutes calls `progressed` as it goes, or it counts as stalled.
 */
type Sweep = (context: Context, stopping?: AbortSignal, progressed?: () => void) => Promise<void>;

/** None rests for over a minute, so that one failure is tried again before it counts as a stall. */
export const SWEEPS: [sweep: Sweep, everyMs: number][] = [
  [reconcileWhenDue, 5 * SECOND_MS],
  [sweepPayouts, SECOND_MS / 2],
  [readQueuedSubmissions, SECOND_MS],
  [markSubmissions, SECOND_MS],
  [countSubmissions, 2 * SECOND_MS],
  [queueClosingNotices, MINUTE_MS],
  [sendNotices, 2 * SECOND_MS],
  [eraseClosedAccounts, MINUTE_MS],
  [deleteRetiredBeneficiaries, MINUTE_MS],
  [keyBankAccounts, MINUTE_MS],
  [removeUnneededPhotos, MINUTE_MS],
  [removeAbandonedUploads, MINUTE_MS],
  [removeExpiredPasscodes, MINUTE_MS],
  [removeSpentChallenges, MINUTE_MS],
  [removeExpiredSessions, MINUTE_MS],
  [removeExpiredCounts, MINUTE_MS],
];

async function runPass(sweep: Sweep, context: Context, stopping: AbortSignal): Promise<void> {
  const { sweepWatch, log } = context;
  sweepWatch.started(sweep.name);
  try {
    await sweep(context, stopping, () => sweepWatch.progressed(sweep.name));
    sweepWatch.finished(sweep.name);
  } catch (error) {
    log.error({ err: error }, `${sweep.name} failed`);
    // Every server shares the bucket's outage. If all failed their health checks, wallets would go down with it.
    if (error instanceof PhotoStoreUnavailable) sweepWatch.finished(sweep.name);
  }
}

/** Gives a function that stops the sweeps and waits for the work in hand. */
export function startSweeps(context: Context, sweeps: typeof SWEEPS = SWEEPS): () => Promise<void> {
  const stop = new AbortController();
  // Each sweep listens as it sleeps, and Node prints a warning past ten.
  setMaxListeners(0, stop.signal);
  const running = sweeps.map(async ([sweep, everyMs]) => {
    while (!stop.signal.aborted) {
      await runPass(sweep, context, stop.signal);
      await sleep(everyMs, undefined, { signal: stop.signal }).catch(() => {});
    }
  });
  return async () => {
    stop.abort();
    await Promise.all(running);
  };
}
