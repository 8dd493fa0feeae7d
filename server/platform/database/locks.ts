import type { Trx } from './tables';

/**
 * Transactions that take locks in one order cannot wait for each other in a circle. SQLite has one writer at a time
 * and needs no order, but is held to it too, so that a slip shows on either database.
 */
const LOCK_ORDER = [
  // A shopper's row, under which their money and submissions change.
  'user',
  // The pictures of a receipt that is being claimed.
  'pictures',
  // Whatever a twin of a receipt would share with it.
  'papers',
  // The table: shared by all who write entries, and kept from them while a budget is counted afresh.
  'ledger',
  // What a shopper shares with their linked accounts, while all of their pending rewards are added up.
  'person',
  // The one row, which holds the budget's running total.
  'program',
] as const;

type Lock = (typeof LOCK_ORDER)[number];

const latestLocks = new WeakMap<Trx, Lock>();
const lastSteps = new WeakMap<Trx, { step?: () => Promise<void> }>();

/** `take` sends the statement that locks. It is called at once, so the lock keeps its place within `inOneTrip`. */
export async function takeLock<Result>(trx: Trx, lock: Lock, take: () => Promise<Result>): Promise<Result> {
  const latest = latestLocks.get(trx) ?? lock;
  if (LOCK_ORDER.indexOf(lock) < LOCK_ORDER.indexOf(latest))
    throw new Error(`The ${lock} lock must be taken before the ${latest} lock`);
  latestLocks.set(trx, lock);
  return take();
}

/** Runs `work`, and then whatever it has left to `lockProgramLast`. Either can fail the transaction. */
export async function withLastStep<Result>(trx: Trx, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  const last: { step?: () => Promise<void> } = {};
  lastSteps.set(trx, last);
  const result = await work(trx);
  if (last.step) await takeLock(trx, 'program', last.step);
  return result;
}

/** All users share the row, so `step` is put off until just before the commit. It replaces any earlier one. */
export function lockProgramLast(trx: Trx, step: () => Promise<void>): void {
  const last = lastSteps.get(trx);
  if (!last) throw new Error('This transaction takes no last step. Open it with withUserLocked');
  last.step = step;
}
