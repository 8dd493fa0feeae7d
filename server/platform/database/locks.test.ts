import { expect, test } from 'vitest';
import { useDatabase, useStorage } from '../../testing/database/useDatabase';
import { lockProgramLast, takeLock, withLastStep } from './locks';
import { inOneTrip } from './prepared';

async function useLocking() {
  const db = await useDatabase(await useStorage());
  const taken = [];
  const take = (trx, lock) => takeLock(trx, lock, async () => taken.push(lock));
  return { taken, take, transact: (work) => db.transaction().execute((trx) => withLastStep(trx, work)) };
}

test('locks may be skipped or repeated, and the last step waits for all of them', async () => {
  const { taken, take, transact } = await useLocking();
  await transact(async (trx) => {
    lockProgramLast(trx, async () => taken.push('program'));
    for (const lock of ['user', 'papers', 'ledger', 'ledger']) await take(trx, lock);
  });
  await transact((trx) => take(trx, 'user'));
  expect(taken).toEqual(['user', 'papers', 'ledger', 'ledger', 'program', 'user']);
});

test.each([
  ['pictures', 'user'],
  ['papers', 'pictures'],
  ['ledger', 'papers'],
  ['person', 'ledger'],
  ['program', 'person'],
])('with the %s lock held, the %s lock is refused before it is asked for', async (first, second) => {
  const { taken, take, transact } = await useLocking();
  await expect(transact((trx) => inOneTrip(take(trx, first), take(trx, second)))).rejects.toThrow(
    `The ${second} lock must be taken before the ${first} lock`,
  );
  expect(taken).toEqual([first]);
});
