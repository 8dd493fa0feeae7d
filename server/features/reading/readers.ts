import type { Logger } from 'pino';
import { LIMITS } from '../../../src/utils/domain/limits';
import { MINUTE_MS, SECOND_MS } from '../../platform/time';
import { WorkerPool } from '../../platform/workers/pool';
import { WorkerError } from '../../platform/workers/tasks';
import type { ReadingTasks } from './worker';

/** Two, so that one shopper's slow photo, or the background's, never holds up everyone else. */
export const readers = new WorkerPool<ReadingTasks>({
  folder: 'features/reading',
  size: 2,
  deadlineMs: LIMITS.secondsPerPhoto * SECOND_MS,
  keptBytes: 340e6,
});

/** A reader peaks at about 280 MB. One that passes this is killed, so that no photo takes the server past its budget. */
export const MOST_READER_BYTES = 450e6;

const NEXT_START_AFTER_MS = 5 * MINUTE_MS;

let nextStartAtMs = 0;

/** False for a while after the runtime has failed to load, so that no one waits for it to fail again. */
export function canRead(): boolean {
  return performance.now() >= nextStartAtMs;
}

/** Tells the operator, and says whether it is the reader that is at fault and not the photo. */
export function reportFailure(log: Logger, error: unknown): boolean {
  const reason = error instanceof WorkerError && error.reason;
  if (reason === 'cannot start') {
    nextStartAtMs = performance.now() + NEXT_START_AFTER_MS;
    log.error(
      { err: error },
      'The photo reader cannot load on this machine. Shoppers will type, and reviewers will see no checks',
    );
  } else if (reason !== 'stopped') {
    log.warn({ err: error }, 'A photo could not be read');
  }
  return reason === 'cannot start' || reason === 'stopped';
}

/** Has a reader ready for the first shopper. The server does not wait for it, and runs without it. */
export function startReaders(log: Logger): void {
  readers.start().catch((error: unknown) => reportFailure(log, error));
}
