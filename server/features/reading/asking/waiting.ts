import { LIMITS } from '../../../../src/utils/domain/limits';
import { SECOND_MS } from '../../../platform/time';

/** Someone is waiting for a reading until this aborts. The background has none. */
export type Wait = AbortSignal;

/** Leaves a moment for the reply, which is promised within the limit. */
export const WAIT_MS = (LIMITS.secondsPerPhoto - 0.5) * SECOND_MS;

/** Outlasts a reader's deadline, for a caller that must learn whether a photo can be read at all. */
export const LONG_WAIT_MS = (LIMITS.secondsPerPhoto + 4) * SECOND_MS;

export function startWait(ms: number = WAIT_MS): Wait {
  return AbortSignal.timeout(ms);
}

/** Says whether `work` ended in time. If not it goes on, and what it stores serves whoever asks next. */
export function endsWithin(wait: Wait, work: Promise<unknown>): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => resolve(false);
    if (wait.aborted) giveUp();
    wait.addEventListener('abort', giveUp);
    work.then(() => resolve(true), reject).finally(() => wait.removeEventListener('abort', giveUp));
  });
}
