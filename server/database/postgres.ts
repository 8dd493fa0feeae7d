import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

// A write to a socket costs more than most of these queries do, so this file is about sending them in fewer writes.

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;

type Send = (text: string, values: unknown[]) => Promise<Pick<pg.QueryResult, 'command' | 'rowCount' | 'rows'>>;

// `count` and `sum` would otherwise arrive as strings. Cents stay far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once per connection. */
function nameOf(text: string): string {
  const name = statementNames.get(text) ?? `s${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/** Statements sent before the event loop next runs leave in one write. */
function send(client: pg.PoolClient, text: string, values: unknown[]): ReturnType<Send> {
  const { stream } = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
  return new Promise((resolve, reject) => {
    // Built from its text and named afterwards, because pg copies a configuration object slowly.
    const query = new pg.Query(text, values, (error, result) => (error ? reject(error) : resolve(result)));
    client.query(values.length > 0 ? Object.assign(query, { name: nameOf(text) }) : query);
  });
}

/** Reads outside a transaction that are asked for in one turn of the event loop share a connection. */
function sharedReads(pool: pg.Pool): Send {
  let gathering: { client: Promise<pg.PoolClient>; unanswered: number } | undefined;

  async function closeGathering(): Promise<pg.PoolClient> {
    await nextTurn();
    gathering = undefined;
    return pool.connect();
  }

  return async (text, values) => {
    gathering ??= { client: closeGathering(), unanswered: 0 };
    const group = gathering;
    group.unanswered++;
    const client = await group.client;
    try {
      return await send(client, text, values);
    } finally {
      if (--group.unanswered === 0) client.release();
    }
  };
}

/** Its failure stops the transaction anyway. To learn what a write did there, use `returning`, not the row count. */
function needsNoAnswer(text: string): boolean {
  return text === 'begin' || (/^(insert|update) /.test(text) && !text.includes(' returning '));
}

/** What Kysely holds for one statement or one transaction. It takes a connection of its own only to write. */
function checkOut(pool: pg.Pool, read: Send): PostgresPoolClient {
  let client: pg.PoolClient | undefined;
  let isTransaction = false;
  let unanswered: Promise<unknown>[] = [];

  const query: Send = async (text, values) => {
    if (!client && text.startsWith('select')) return read(text, values);
    client ??= await pool.connect();
    isTransaction ||= text === 'begin';
    const answer = send(client, text, values);
    const earlier = unanswered;

    if (isTransaction && needsNoAnswer(text)) {
      // It travels with the next statement, which reports its failure.
      answer.catch(() => {});
      earlier.push(answer);
      return { command: '', rowCount: null, rows: [] };
    }
    unanswered = [];
    if (text !== 'rollback') await Promise.all([...earlier, answer]);
    return answer;
  };

  // The cast drops the overload for cursors, which nothing here uses.
  return { query: query as unknown as PostgresPoolClient['query'], release: (broken) => client?.release(broken) };
}

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({
    connectionString,
    types,
    pipeline: true,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A dropped connection fails its query and is replaced. Without listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const read = sharedReads(pool);
  return new PostgresDialect({ pool: { connect: async () => checkOut(pool, read), end: () => pool.end() } });
}
