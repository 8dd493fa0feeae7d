import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readStorageSettings } from '../settings';
import { createStorage, POSTGRES_URL } from '../testing/storage';
import { openDatabase } from './openDatabase';

async function useDatabase() {
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const open = async () => {
    const db = await openDatabase(readStorageSettings(storage.environment), new Date());
    onTestFinished(() => db.destroy());
    return db;
  };
  return { db: await open(), open, dataDir: storage.environment.DATA_DIR };
}

const add = (db, key) => db.insertInto('usageCounts').values({ key, used: 1, resetsAt: '' }).execute();
const keys = async (db) =>
  (await db.selectFrom('usageCounts').select('key').orderBy('key').execute()).map((row) => row.key);
const inTransaction = (db, work) => db.transaction().execute(work);
const statuses = async (promises) => (await Promise.allSettled(promises)).map((result) => result.status);

test('of transactions made at once, one that fails takes back its own writes and no others', async () => {
  const { db } = await useDatabase();
  const failing = async (trx) => {
    await add(trx, 'b');
    throw new Error('Refused');
  };
  const results = await statuses(
    [failing, (trx) => add(trx, 'a'), failing, (trx) => add(trx, 'c')].map((work) => inTransaction(db, work)),
  );
  expect(results).toEqual(['rejected', 'fulfilled', 'rejected', 'fulfilled']);
  expect(await keys(db)).toEqual(['a', 'c']);
});

test('an insert that breaks a constraint fails its transaction with its own error, even as the last statement', async () => {
  const { db } = await useDatabase();
  const repeating = async (trx) => {
    await add(trx, 'a');
    await add(trx, 'a');
  };
  await expect(inTransaction(db, repeating)).rejects.toThrow(/unique/i);
  await expect(inTransaction(db, (trx) => repeating(trx).then(() => keys(trx)))).rejects.toThrow(/unique/i);
  expect(await keys(db)).toEqual([]);
});

test('another connection sees a write as soon as it is acknowledged', async () => {
  const { db, open } = await useDatabase();
  const other = await open();
  const seenAfter = (write) => write.then(() => keys(other));
  const [first, second] = await Promise.all([
    seenAfter(inTransaction(db, (trx) => add(trx, 'a'))),
    seenAfter(add(db, 'b')),
  ]);
  expect(first).toContain('a');
  expect(second).toContain('b');
});

test('a read that fails does not disturb the reads made with it', async () => {
  const { db } = await useDatabase();
  expect(await statuses([keys(db), sql`select * from nowhere`.execute(db), keys(db)])).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
});

test.skipIf(POSTGRES_URL)(
  'when SQLite runs out of room, exactly the writes that were acknowledged are stored',
  async () => {
    const { db } = await useDatabase();
    await sql`pragma max_page_count = 1`.execute(db);
    const names = ['a', 'b'.repeat(100_000), 'c'];
    const results = await statuses(names.map((key) => inTransaction(db, (trx) => add(trx, key))));
    expect(results).toEqual(['rejected', 'rejected', 'fulfilled']);
    expect(await keys(db)).toEqual(['c']);
  },
);

test.skipIf(POSTGRES_URL)("within a minute, what was deleted is in none of SQLite's files", async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const { db, dataDir } = await useDatabase();
  const isOnDisk = () =>
    ['', '-wal'].some((ending) => readFileSync(`${dataDir}/database.sqlite${ending}`).includes('Test Shopper'));
  await add(db, 'Test Shopper');
  await db.deleteFrom('usageCounts').execute();
  expect(isOnDisk()).toBe(true);
  vi.advanceTimersByTime(60_000);
  expect(isOnDisk()).toBe(false);
});

test.runIf(POSTGRES_URL)('connections that PostgreSQL drops are replaced', async () => {
  const { db, open } = await useDatabase();
  await Promise.all([add(db, 'a'), add(db, 'b')]);
  await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`.execute(
    await open(),
  );
  await expect.poll(() => keys(db)).toEqual(['a', 'b']);
});

test('a database from a later release is refused', async () => {
  const { db, open } = await useDatabase();
  await db.insertInto('kysely_migration').values({ name: '9999-later', timestamp: new Date().toISOString() }).execute();
  await expect(open()).rejects.toThrow('9999-later');
});
