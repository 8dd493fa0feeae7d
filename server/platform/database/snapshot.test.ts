import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { PGBOUNCER, usePgBouncer } from '../../testing/database/pgBouncer';
import { POSTGRES_URL } from '../../testing/database/storage';
import { useDatabase, useStorage } from '../../testing/database/useDatabase';
import { useGate } from '../../testing/gate';
import { inBatches, inSnapshot } from './snapshot';

const NUMBERS = Array.from({ length: 5000 }, (_, index) => index + 1);
const POOL_SIZE = 16;

/** Many pages of them. */
async function useNumbers(route = async (url) => url) {
  const storage = await useStorage();
  const db = await useDatabase(storage, { url: await route(storage.DATABASE_URL) });
  await sql`create table numbers (number integer, padding text)`.execute(db);
  await sql`with recursive upward (number) as (select 1 union all select number + 1 from upward where number < ${sql.lit(NUMBERS.length)})
    insert into numbers select number, ${'x'.repeat(200)} from upward`.execute(db);
  return db;
}

async function readAll(snapshot, query) {
  const rows = [];
  for await (const batch of inBatches(snapshot, query)) rows.push(...batch);
  return rows;
}

const numbersIn = (db) => db.selectFrom('numbers').select('number');
const numberOf = ({ number }) => number;

test('batches hold each row once and in order, whether a query keeps all, few or none', async () => {
  await inSnapshot(await useNumbers(), async (snapshot) => {
    for (const step of [1, 1000, 9999]) {
      const rows = await readAll(snapshot, numbersIn(snapshot).where(sql`number % ${sql.lit(step)} = 0`));
      expect(rows.map(numberOf)).toEqual(NUMBERS.filter((number) => number % step === 0));
    }
    expect(await readAll(snapshot, snapshot.selectFrom('payouts').select('id'))).toEqual([]);
  });
});

test.runIf(POSTGRES_URL)(
  'no further connection is waited for, and those that come late see the same moment',
  async () => {
    const [db, gate] = [await useNumbers(), useGate()];
    const others = Array.from({ length: POOL_SIZE - 1 }, (_, index) =>
      db.transaction().execute(async (trx) => {
        await sql`update numbers set number = 0 where number % ${POOL_SIZE} = ${index}`.execute(trx);
        await gate.hold();
      }),
    );

    await inSnapshot(db, async (snapshot) => {
      async function countReaders() {
        const rows = await readAll(snapshot, numbersIn(snapshot).select(sql`pg_backend_pid()`.as('reader')));
        expect(rows.map(numberOf)).toEqual(NUMBERS);
        return new Set(rows.map(({ reader }) => reader)).size;
      }
      expect(await countReaders()).toBe(1);
      gate.open();
      await Promise.all(others);
      await vi.waitFor(async () => expect(await countReaders()).toBe(3), 10_000);
    });
  },
);

test.runIf(POSTGRES_URL && PGBOUNCER)('more snapshots than a pooler has sessions are all read whole', async () => {
  const db = await useNumbers(usePgBouncer);
  const read = () => inSnapshot(db, (snapshot) => readAll(snapshot, numbersIn(snapshot)));
  for (const rows of await Promise.all(Array.from({ length: 5 }, read))) expect(rows.map(numberOf)).toEqual(NUMBERS);
});
