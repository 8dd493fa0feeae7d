import { setImmediate as nextTurn } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { POSTGRES_URL } from '../../../testing/database/storage';
import { useDatabase, useStorage } from '../../../testing/database/useDatabase';

const add = (db, key) => db.insertInto('usageCounts').values({ key, used: 1, resetsAt: '' }).execute();
const keys = (db) => db.selectFrom('usageCounts').select('key').orderBy('key').execute();
const writeBothWays = (db) => [add(db, 'a'), db.transaction().execute((trx) => add(trx, 'b'))];

async function useLockedDatabase(deadlines) {
  const environment = await useStorage();
  const db = await useDatabase(environment, { deadlines });
  const outsider = new Sqlite(`${environment.DATA_DIR}/database.sqlite`).exec('begin immediate');
  onTestFinished(() => outsider.close());
  return { db, unlock: () => outsider.exec('commit') };
}

describe.skipIf(POSTGRES_URL)('SQLite', () => {
  test("answers reads while writes wait for an outsider's lock, and then makes the writes", async () => {
    const { db, unlock } = await useLockedDatabase();
    const writes = Promise.all(writeBothWays(db));
    await new Promise((resolve) => setTimeout(resolve, 50));
    expect(await keys(db)).toEqual([]);
    unlock();
    await writes;
    expect(await keys(db)).toEqual([{ key: 'a' }, { key: 'b' }]);
  });

  test("ends a wait for an outsider's lock at its deadline", async () => {
    const { db, unlock } = await useLockedDatabase({ lockMs: 100 });
    const failure = { reason: { name: 'DatabaseUnavailable' } };
    expect(await Promise.allSettled(writeBothWays(db))).toMatchObject([failure, failure]);
    unlock();
    await add(db, 'c');
    expect(await keys(db)).toEqual([{ key: 'c' }]);
  });

  test('lets writes that arrive in successive turns share a commit, which one that fails does not spoil', async () => {
    const db = await useDatabase(await useStorage());
    await add(db, 'taken');
    const framesWrittenBy = async (work) => {
      await sql`pragma wal_checkpoint(truncate)`.execute(db);
      await work();
      return (await sql`pragma wal_checkpoint(passive)`.execute(db)).rows[0].log;
    };
    const readThenWrite = async (turns, write) => {
      for (let turn = 0; turn < turns; turn++) await nextTurn();
      await keys(db);
      return write();
    };

    const ofOne = await framesWrittenBy(() => add(db, 'a'));
    const ofMany = await framesWrittenBy(() =>
      Promise.all([
        readThenWrite(1, () => add(db, 'b')),
        readThenWrite(2, () => db.transaction().execute((trx) => add(trx, 'c'))),
        readThenWrite(2, () => expect(add(db, 'taken')).rejects.toThrow('UNIQUE')),
        readThenWrite(3, () => add(db, 'd')),
      ]),
    );
    expect(ofMany).toBe(ofOne);
    expect((await keys(db)).map(({ key }) => key)).toEqual(['a', 'b', 'c', 'd', 'taken']);
  });

  test('ends a wait for its one connection at the deadline', async () => {
    const db = await useDatabase(await useStorage(), { deadlines: { queueMs: 100 } });
    await expect(db.transaction().execute(() => keys(db))).rejects.toMatchObject({ name: 'DatabaseUnavailable' });
    expect(await keys(db)).toEqual([]);
  });
});
