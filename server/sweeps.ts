import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { eraseClosedAccounts } from './accounts/deletion';
import { removeExpiredPasscodes } from './auth/passcodes';
import { removeExpiredSessions } from './auth/sessions';
import type { Context } from './context';
import { queueClosingNotices } from './notices/closing';
import { sendNotices } from './notices/sweep';
import { countSubmissions } from './operator/counting';
import { removeSpentChallenges } from './passkeys/challenges';
import { deleteRetiredBeneficiaries } from './payouts/payoutAccounts';
import { reconcileWhenDue } from './payouts/reconcileSweep';
import { sweepPayouts } from './payouts/sweep';
import { removeAbandonedUploads } from './photos/incoming';
import { removeUnneededPhotos } from './photos/photoRecords';
import { markSubmissions } from './review/marks';
import { PhotoStoreUnavailable } from './services/photoStore';
import { readQueuedSubmissions } from './submissions/readSubmissions';
import { MINUTE_MS, SECOND_MS } from './time';
import { removeExpiredCounts } from './usage/allowances';
import { keyBankAccounts } from './users/bankLinks';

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
