import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { PhotoStoreUnavailable } from '../services/photoStore';

/** Work that each server takes up on a timer. It is safe to repeat, to interrupt, and to run in several at once. */
export type Sweep = {
  name: string;
  /** At most a minute, so that one failure is tried again before it counts as a stall. */
  everyMs: number;
  /** A pass that can take minutes calls `progressed` as it goes, or it counts as stalled. */
  run(context: Context, stopping?: AbortSignal, progressed?: () => void): Promise<void>;
};

async function runPass({ name, run }: Sweep, context: Context, stopping: AbortSignal): Promise<void> {
  const { sweepWatch, log } = context;
  sweepWatch.started(name);
  try {
    await run(context, stopping, () => sweepWatch.progressed(name));
    sweepWatch.finished(name);
  } catch (error) {
    log.error({ err: error }, `${name} failed`);
    // Every server shares the bucket's outage. If all failed their health checks, wallets would go down with it.
    if (error instanceof PhotoStoreUnavailable) sweepWatch.finished(name);
  }
}

/** Gives a function that stops the sweeps and waits for the work in hand. */
export function startSweeps(context: Context, sweeps: Sweep[]): () => Promise<void> {
  const stop = new AbortController();
  // Each sweep listens as it sleeps, and Node prints a warning past ten.
  setMaxListeners(0, stop.signal);
  const running = sweeps.map(async (sweep) => {
    while (!stop.signal.aborted) {
      await runPass(sweep, context, stop.signal);
      await sleep(sweep.everyMs, undefined, { signal: stop.signal }).catch(() => {});
    }
  });
  return async () => {
    stop.abort();
    await Promise.all(running);
  };
}
