import { AbortedTransactionError, sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { PGBOUNCER, usePgBouncer } from '../../../testing/database/pgBouncer';
import { POSTGRES_URL } from '../../../testing/database/storage';
import { useDatabase, useStorage } from '../../../testing/database/useDatabase';
import { useGate } from '../../../testing/gate';
import { useTcpProxy } from '../../../testing/standIns/tcpProxy';
import { useServer } from '../../../testing/useServer';
import { tryToCommitWith } from './postgres';

const UNAVAILABLE = { name: 'DatabaseUnavailable' };
const rename = (db) => db.updateTable('users').set({ displayName: 'New Name' }).execute();

/** Resolves once `statement` holds its lock, which lasts until the gate opens. */
async function holdLock(db, statement) {
  const gate = useGate();
  const ended = db.transaction().execute((trx) => statement.execute(trx).then(gate.hold));
  await gate.reached;
  return () => Promise.all([gate.open(), ended]);
}

describe
  .runIf(POSTGRES_URL)
  .each([['directly', async (url) => url], ...(PGBOUNCER ? [['through PgBouncer', usePgBouncer]] : [])])(
  'PostgreSQL, reached %s,',
  (_, route) => {
    async function useRoute(deadlines) {
      const environment = await useStorage();
      const url = await route(environment.DATABASE_URL);
      return { db: await useDatabase(environment, { url, deadlines }), other: await useDatabase(environment) };
    }

    test('is migrated by several processes at once, and keeps no lock', async () => {
      const environment = await useStorage();
      const url = await route(environment.DATABASE_URL);
      const [db] = await Promise.all([1, 2, 3].map(() => useDatabase(environment, { url })));
      const locks = sql`select * from pg_locks join pg_database on oid = database
      where locktype = 'advisory' and datname = current_database()`;
      expect((await locks.execute(db)).rows).toEqual([]);
    });

    test('serves thirty shoppers at once', async () => {
      const { DATABASE_URL } = await useStorage();
      const server = await useServer({ environment: { DATABASE_URL: await route(DATABASE_URL) } });
      const shop = async () => {
        const shopper = await server.signIn();
        const { id } = await shopper.claim();
        expect((await shopper.ok('GET', '/home')).latest).toMatchObject([{ id }]);
      };
      await Promise.all(Array.from({ length: 30 }, shop));
    });

    test('ends a statement at its deadline', async () => {
      const { db } = await useRoute({ statementMs: 200 });
      const slow = (db) => sql`select pg_sleep(${5})`.execute(db);
      await expect(slow(db)).rejects.toMatchObject(UNAVAILABLE);
      await expect(db.transaction().execute(slow)).rejects.toMatchObject(UNAVAILABLE);
    });

    test('ends a wait for a lock at its deadline', async () => {
      const { db, other } = await useRoute({ lockMs: 200 });
      const unlock = await holdLock(other, sql`select * from users for update`);
      await expect(rename(db)).rejects.toMatchObject({ ...UNAVAILABLE, cause: { code: '55P03' } });
      await expect(db.transaction().execute(rename)).rejects.toMatchObject({ cause: { code: '55P03' } });
      await unlock();
      await rename(db);
    });

    test('takes back a transaction that stands idle', async () => {
      const { db, other } = await useRoute({ idleInTransactionMs: 500 });
      const commit = await holdLock(db, sql`select * from users for update`);
      await rename(other);
      await expect(commit()).rejects.toMatchObject(UNAVAILABLE);
    });

    test('commits with a last update that matches, and is left open by one that does not', async () => {
      const { db, other } = await useRoute();
      const firstName = async () => (await other.selectFrom('users').select('displayName').execute())[0].displayName;
      const update = (condition) => `update program set "rewardPercent" = 7 where ${condition}`;
      await db.transaction().execute(async (trx) => {
        await rename(trx);
        expect(await tryToCommitWith(trx, update('false'))).toBe(false);
        expect(await firstName()).not.toBe('New Name');
        expect(await tryToCommitWith(trx, update('true'))).toBe(true);
        expect(await firstName()).toBe('New Name');
      });
      expect(await db.selectFrom('program').select('rewardPercent').execute()).toEqual([{ rewardPercent: 7 }]);
    });

    test('has synced a commit with a last update by the time that it answers', async () => {
      const { db } = await useRoute();
      for (let percent = 1; percent <= 10; percent++) {
        const written = await db.transaction().execute(async (trx) => {
          await rename(trx);
          const { rows } = await sql`select pg_current_wal_insert_lsn() as place`.execute(trx);
          await tryToCommitWith(trx, `update program set "rewardPercent" = ${percent}`);
          return rows[0].place;
        });
        const { rows } = await sql`select pg_current_wal_flush_lsn() > ${written} as "isSynced"`.execute(db);
        expect(rows).toEqual([{ isSynced: true }]);
      }
    });

    test('reports a commit that an earlier failure turned into a rollback', async () => {
      const { db } = await useRoute();
      const failing = (trx) => sql`select missing`.execute(trx).catch(() => {});
      await expect(db.transaction().execute(failing)).rejects.toThrow(AbortedTransactionError);
    });

    test('answers a read while another, asked for just before it, is held up', async () => {
      const { db, other } = await useRoute();
      const unlock = await holdLock(other, sql`lock table sessions`);
      const held = db.selectFrom('sessions').select('userId').execute();
      expect(await db.selectFrom('installation').select('mode').execute()).toEqual([{ mode: 'trial' }]);
      await unlock();
      expect(await held).toEqual([]);
    });
  },
);

test.runIf(POSTGRES_URL)('a connection that goes silent fails its statement, and is replaced', async () => {
  const environment = await useStorage();
  const proxy = await useTcpProxy(environment.DATABASE_URL);
  const db = await useDatabase(environment, { url: proxy.url, deadlines: { answerMs: 2000 } });
  void proxy.silenceAt('New Name');
  await expect(rename(db)).rejects.toMatchObject(UNAVAILABLE);
  await rename(db);
});

test.runIf(POSTGRES_URL)('a wait for a connection ends at its deadline', async () => {
  const environment = await useStorage();
  const proxy = await useTcpProxy(environment.DATABASE_URL);
  const db = await useDatabase(environment, { url: proxy.url, deadlines: { queueMs: 200 } });
  proxy.silenceAll();
  const failures = await Promise.all(Array.from({ length: 20 }, () => rename(db).catch((error) => error)));
  expect(failures).toMatchObject(Array(20).fill(UNAVAILABLE));
});

test.runIf(POSTGRES_URL)("migrations wait for longer than a request's deadlines", async () => {
  const environment = await useStorage();
  const unlock = await holdLock(await useDatabase(environment), sql`lock table kysely_migration`);
  setTimeout(unlock, 500);
  await expect(
    useDatabase(environment, { deadlines: { lockMs: 1, statementMs: 1, answerMs: 1 } }),
  ).resolves.toBeDefined();
});
