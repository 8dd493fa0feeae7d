import { LIMITS } from '../../../src/utils/domain/limits';
import { Turnstile } from '../../platform/database/turns';
import { SECOND_MS } from '../../platform/time';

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

type Line = { turnstile: Turnstile; members: Set<{ wait?: Wait }> };

const lines = new Map<string, Line>();

/** Runs one `work` at a time for each name. `isAwaited` says whether anyone in that line is waiting. */
export async function inLine<Result>(
  name: string,
  wait: Wait | undefined,
  work: (isAwaited: () => boolean) => Promise<Result>,
): Promise<Result> {
  const line = lines.get(name) ?? { turnstile: new Turnstile(), members: new Set() };
  const member = { wait };
  const isAwaited = (): boolean => [...line.members].some((each) => each.wait?.aborted === false);
  line.members.add(member);
  lines.set(name, line);
  await line.turnstile.enter();
  try {
    return await work(isAwaited);
  } finally {
    line.turnstile.leave();
    line.members.delete(member);
    if (line.members.size === 0) lines.delete(name);
  }
}
