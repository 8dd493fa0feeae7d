import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;

// `count` and `sum` would otherwise arrive as strings. Cents stay far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once per connection. */
function nameOf(sql: string): string {
  const name = statementNames.get(sql) ?? `s${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

function withNamedStatements(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
  // The cast drops the overload for cursors, which nothing here uses.
  return { query: query as unknown as PostgresPoolClient['query'], release: (broken) => client.release(broken) };
}

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({ connectionString, types, max: POOL_SIZE, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A dropped connection fails its query and is replaced. Without listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({
    pool: { connect: async () => withNamedStatements(await pool.connect()), end: () => pool.end() },
  });
}
