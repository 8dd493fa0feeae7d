import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { POSTGRES_URL } from '../testing/database/storage';
import { useDatabase, useStorage } from '../testing/database/useDatabase';
import { describeDatabase } from './openDatabase';

async function useNewDatabase() {
  const environment = await useStorage();
  const open = () => useDatabase(environment);
  return { db: await open(), open, dataDir: environment.DATA_DIR };
}

const add = (db, key) => db.insertInto('usageCounts').values({ key, used: 1, resetsAt: '' }).execute();
const keys = async (db) =>
  (await db.selectFrom('usageCounts').select('key').orderBy('key').execute()).map((row) => row.key);
const inTransaction = (db, work) => db.transaction().execute(work);
const statuses = async (promises) => (await Promise.allSettled(promises)).map((result) => result.status);

test('of transactions made at once, one that fails takes back its own writes and no others', async () => {
  const { db } = await useNewDatabase();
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
  const { db } = await useNewDatabase();
  const repeating = async (trx) => {
    await add(trx, 'a');
    await add(trx, 'a');
  };
  await expect(inTransaction(db, repeating)).rejects.toThrow(/unique/i);
  await expect(inTransaction(db, (trx) => repeating(trx).then(() => keys(trx)))).rejects.toThrow(/unique/i);
  expect(await keys(db)).toEqual([]);
});

test('inside a transaction, a write reports its rows and its failure at once', async () => {
  const { db } = await useNewDatabase();
  await inTransaction(db, async (trx) => {
    expect(await add(trx, 'a')).toMatchObject([{ numInsertedOrUpdatedRows: 1n }]);
    expect(await trx.updateTable('usageCounts').set({ used: 2 }).execute()).toMatchObject([{ numUpdatedRows: 1n }]);
  });
  let hasGoneOn = false;
  const repeating = async (trx) => {
    await add(trx, 'a');
    hasGoneOn = true;
  };
  await expect(inTransaction(db, repeating)).rejects.toThrow(/unique/i);
  expect(hasGoneOn).toBe(false);
});

test('a column that another process adds breaks no statement that has already run', async () => {
  const { db, open } = await useNewDatabase();
  await add(db, 'a');
  const read = () => db.selectFrom('usageCounts').selectAll().where('key', '=', 'a').execute();
  const write = () =>
    inTransaction(db, (trx) => trx.updateTable('usageCounts').set({ used: 2 }).returningAll().execute());
  await write();
  await read();
  await sql`alter table "usageCounts" add column note text`.execute(await open());
  const row = { key: 'a', used: 2, resetsAt: '', note: null };
  expect([await write(), await read()]).toEqual([[row], [row]]);
});

test('another connection sees a write as soon as it is acknowledged', async () => {
  const { db, open } = await useNewDatabase();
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
  const { db } = await useNewDatabase();
  expect(await statuses([keys(db), sql`select * from nowhere`.execute(db), keys(db)])).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
});

test.skipIf(POSTGRES_URL)(
  'when SQLite runs out of room, exactly the writes that were acknowledged are stored',
  async () => {
    const { db } = await useNewDatabase();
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
  const { db, dataDir } = await useNewDatabase();
  const isOnDisk = () =>
    ['', '-wal'].some((ending) => readFileSync(`${dataDir}/database.sqlite${ending}`).includes('Test Shopper'));
  await add(db, 'Test Shopper');
  await db.deleteFrom('usageCounts').execute();
  expect(isOnDisk()).toBe(true);
  vi.advanceTimersByTime(60_000);
  expect(isOnDisk()).toBe(false);
});

test.runIf(POSTGRES_URL)('connections that PostgreSQL drops are replaced', async () => {
  const { db, open } = await useNewDatabase();
  await Promise.all([add(db, 'a'), add(db, 'b')]);
  await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`.execute(
    await open(),
  );
  await expect.poll(() => keys(db)).toEqual(['a', 'b']);
});

test('a database from a later release is refused', async () => {
  const { db, open } = await useNewDatabase();
  await db.insertInto('kysely_migration').values({ name: '9999-later', timestamp: new Date().toISOString() }).execute();
  await expect(open()).rejects.toThrow('9999-later');
});

test.each([
  'postgres://me:secret@db.example.com:5432/rewards',
  'postgres://me:s?e=c@ret@db.example.com:5432/rewards?sslmode=require',
  'postgres://me@db.example.com:5432/rewards?password=se@cret',
  'postgres://db.example.com:5432/rewards?user=me@example.com&password=secret',
])('%s is named without its password', (databaseUrl) => {
  expect(describeDatabase({ databaseUrl })).toBe('postgres://db.example.com:5432/rewards');
});

test('a password stays out of an address that names its database in the query', () => {
  const databaseUrl = 'postgres://me@db.example.com?database=rewards&password=se@cret';
  expect(describeDatabase({ databaseUrl })).not.toContain('cret');
});
