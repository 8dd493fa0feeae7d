import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Dialect, type Kysely, PostgresAdapter, PostgresDialect, type PostgresPoolClient, sql } from 'kysely';
import type { Deadlines } from './deadlines';
import { type Answer, type Connection, type ConnectionPool, openPool } from './postgresPool';

// A write to a socket costs more than most of these queries do, so statements travel together where no caller can tell.

type Send = (text: string, values: unknown[]) => Promise<Answer>;

/** The one that Kysely takes, so that every release waits for every other. */
const MIGRATION_LOCK_ID = '3853314791062309107';

/** Behind a pooler only a transaction can carry deadlines, so there a lone statement gets one of its own. */
async function sendAlone(connection: Connection, text: string, values: unknown[]): Promise<Answer> {
  if (!connection.isBehindPooler) return connection.send(text, values);
  const answers = [connection.begin(), connection.send(text, values), connection.send('commit')] as const;
  await Promise.allSettled(answers);
  return (await Promise.all(answers))[1];
}

/** Runs of one `select` that are asked for in one turn of the event loop share a connection. No other waits on them. */
function sharedReads(pool: ConnectionPool): Send {
  const gathering = new Map<string, { connection: Promise<Connection>; unanswered: number }>();

  async function closeGathering(text: string): Promise<Connection> {
    await nextTurn();
    gathering.delete(text);
    return pool.connect();
  }

  return async (text, values) => {
    const group = gathering.get(text) ?? { connection: closeGathering(text), unanswered: 0 };
    gathering.set(text, group);
    group.unanswered++;
    const connection = await group.connection;
    try {
      return await sendAlone(connection, text, values);
    } finally {
      if (--group.unanswered === 0) connection.release();
    }
  };
}

/** What Kysely holds for one statement or one transaction. It takes a connection of its own only to write. */
function checkOut(pool: ConnectionPool, read: Send): PostgresPoolClient {
  let connection: Connection | undefined;
  let begun: Promise<unknown> | undefined;

  const query: Send = async (text, values) => {
    if (!connection && text.startsWith('select')) return read(text, values);
    connection ??= await pool.connect();
    if (text === 'begin' || text.startsWith('start transaction')) {
      // It has nothing to report, so it travels with the next statement.
      begun = connection.begin(text);
      begun.catch(() => {});
      return { command: 'BEGIN', rowCount: null, rows: [] };
    }
    if (!begun) return sendAlone(connection, text, values);
    const answers = Promise.all([begun, connection.send(text, values)]);
    if (text === 'commit' || text === 'rollback') begun = undefined;
    return (await answers)[1];
  };

  // The cast drops the overload for cursors, which nothing here uses.
  return { query: query as unknown as PostgresPoolClient['query'], release: (broken) => connection?.release(broken) };
}

/** Kysely's own lock belongs to a session. This one opens the migrations' transaction early, and ends with it. */
class TransactionLockAdapter extends PostgresAdapter {
  override async acquireMigrationLock(db: Kysely<unknown>): Promise<void> {
    await sql`begin`.execute(db);
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK_ID})`.execute(db);
  }

  override async releaseMigrationLock(db: Kysely<unknown>): Promise<void> {
    await sql`rollback`.execute(db);
  }
}

export function postgresDialect(connectionString: string, deadlines: Deadlines): Dialect {
  const pool = openPool(connectionString, deadlines);
  const read = sharedReads(pool);
  const dialect = new PostgresDialect({ pool: { connect: async () => checkOut(pool, read), end: pool.end } });
  return Object.assign(dialect, { createAdapter: () => new TransactionLockAdapter() });
}
