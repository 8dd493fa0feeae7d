import type { Trx } from './tables';

const lastSteps = new WeakMap<Trx, { step?: () => Promise<void> }>();

/** Runs `work`, and then whatever it has left to `setLastStep`. Either can fail the transaction. */
export async function withLastStep<Result>(trx: Trx, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  const last: { step?: () => Promise<void> } = {};
  lastSteps.set(trx, last);
  const result = await work(trx);
  if (last.step) await last.step();
  return result;
}

/** For a row that all users share. Locked after every other, it is held briefly and can be part of no deadlock. */
export function setLastStep(trx: Trx, step: () => Promise<void>): void {
  const last = lastSteps.get(trx);
  if (!last) throw new Error('This transaction takes no last step. Open it with withUserLocked');
  last.step = step;
}
