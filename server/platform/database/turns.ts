import { DatabaseUnavailable, REQUEST_DEADLINES } from './deadlines';
import type { Db } from './tables';

/** Lets one caller through at a time, in order of arrival. */
export class Turnstile {
  isTaken = false;
  private readonly waiting = new Set<() => void>();

  async enter(withinMs?: number): Promise<void> {
    if (!this.isTaken) {
      this.isTaken = true;
      return;
    }
    await new Promise<void>((resolve, reject) => {
      const giveUp = (): void => {
        this.waiting.delete(admit);
        reject(new DatabaseUnavailable('Earlier work did not make way in time'));
      };
      const timer = withinMs === undefined ? undefined : setTimeout(giveUp, withinMs);
      const admit = (): void => {
        clearTimeout(timer);
        resolve();
      };
      this.waiting.add(admit);
    });
  }

  leave(): void {
    const [next] = this.waiting;
    this.isTaken = next !== undefined && this.waiting.delete(next);
    next?.();
  }
}

/** A name, or a thing that stands for itself. */
export type TurnKey = string | object;

const turnstiles = new WeakMap<Db, Map<TurnKey, Turnstile>>();

/**
 * Runs one `work` at a time for each key. It queues in memory, where waiting takes no connection: however many requests
 * pile up behind one stuck row, they hold one between them. `isPatient` is for work that has deadlines of its own.
 */
export async function inTurn<Result>(
  db: Db,
  key: TurnKey,
  work: () => Promise<Result>,
  { isPatient = false } = {},
): Promise<Result> {
  const byKey = turnstiles.get(db) ?? new Map<TurnKey, Turnstile>();
  const turnstile = byKey.get(key) ?? new Turnstile();
  turnstiles.set(db, byKey.set(key, turnstile));

  await turnstile.enter(isPatient ? undefined : REQUEST_DEADLINES.queueMs);
  try {
    return await work();
  } finally {
    turnstile.leave();
    if (!turnstile.isTaken) byKey.delete(key);
  }
}
