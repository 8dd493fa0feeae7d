import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { LIMITS } from '../../../../src/utils/domain/limits';
import { backOffMs, MINUTE_MS, SECOND_MS } from '../../../platform/time';
import { WorkerPool } from '../../../platform/workers/pool';
import { WorkerError } from '../../../platform/workers/tasks';
import type { ReadingTasks } from '../worker';

/** Two, so that one person's slow photo, or the background's, never holds up everyone else. */
export const readers = new WorkerPool<ReadingTasks>({
  folder: 'features/reading',
  size: 2,
  deadlineMs: LIMITS.secondsPerPhoto * SECOND_MS,
  keptBytes: 340e6,
});

/** A reader peaks at about 280 MB. One that passes this is killed, so that no photo takes the server past its budget. */
export const MOST_READER_BYTES = 450e6;

let offSinceMs: number | undefined;

/** False from when the runtime fails to load until it has loaded, so that no one waits for it to fail again. */
export function canRead(): boolean {
  return offSinceMs === undefined;
}

/** For how long no reader has been able to load. */
export function readingOffMs(): number {
  return offSinceMs === undefined ? 0 : performance.now() - offSinceMs;
}

async function turnOffUntilLoaded(log: Logger, error: unknown): Promise<void> {
  offSinceMs = performance.now();
  log.error(
    { err: error },
    'The photo reader cannot load. Until it does, shoppers will type, and reviewers see no checks',
  );
  for (let tries = 0; !canRead(); tries++) {
    await sleep(backOffMs(tries, SECOND_MS, MINUTE_MS), undefined, { ref: false });
    try {
      await readers.start();
      offSinceMs = undefined;
    } catch (again) {
      log.warn({ err: again }, 'The photo reader has still not loaded');
    }
  }
  log.info('The photo reader has loaded');
}

/** Tells the operator, and says whether it is the reader that is at fault and not the photo. */
export function reportFailure(log: Logger, error: unknown): boolean {
  const reason = error instanceof WorkerError && error.reason;
  if (reason === 'cannot start' && canRead()) void turnOffUntilLoaded(log, error);
  if (reason === 'cannot start' || reason === 'stopped') return true;
  log.warn({ err: error }, 'A photo could not be read');
  return false;
}

/** Has a reader ready for the first shopper. The server does not wait for it, and runs without it. */
export function startReaders(log: Logger): void {
  readers.start().catch((error: unknown) => reportFailure(log, error));
}
