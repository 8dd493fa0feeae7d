import pg from 'pg';
import { DatabaseUnavailable, type Deadlines } from '../deadlines';
import { returnsEveryColumn } from '../dialects';
import { type Answer, Statement } from './statement';

const POOL_SIZE = 16;
/** Connection trouble, a deadlock, too many connections, a lock, statement or idle timeout, and a shutdown. */
const PASSING_TROUBLE = /^(08...|40P01|53300|55P03|25P03|57...)$/;

export type Connection = {
  /** A pooler such as PgBouncer may give each transaction another session, so nothing can be kept in one. */
  isBehindPooler: boolean;
  /** Opens a transaction under the deadlines. */
  begin(modes?: string): Promise<unknown>;
  /** Statements sent before the event loop next runs leave in one write. */
  send(text: string, values?: unknown[]): Promise<Answer>;
  release(isBroken?: boolean): void;
};

export type ConnectionPool = { connect(): Promise<Connection>; end(): Promise<void> };

const statementNames = new Map<string, string | undefined>();

/** A named statement is planned once per connection. One that returns `*` would fail once a column is added. */
function nameOf(text: string): string | undefined {
  if (!statementNames.has(text))
    statementNames.set(text, returnsEveryColumn(text) ? undefined : `s${statementNames.size}`);
  return statementNames.get(text);
}

function classified(error: Error & { code?: string }): Error {
  const isRefusal = error instanceof pg.DatabaseError && !PASSING_TROUBLE.test(error.code ?? '');
  return isRefusal ? error : new DatabaseUnavailable(error.message || error.code, { cause: error });
}

function send(client: pg.Client, answerMs: number, text: string, values: unknown[], name?: string): Promise<Answer> {
  const { stream } = client.connection;
  stream.cork();
  process.nextTick(() => stream.uncork());
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => stream.destroy(new Error('PostgreSQL did not answer in time')), answerMs);
    client.query(
      new Statement(text, values, name, (error, answer) => {
        clearTimeout(timer);
        if (error) reject(classified(error));
        else resolve(answer);
      }),
    );
  });
}

function setTimeouts(scope: 'session' | 'local', deadlines: Deadlines): string {
  return `set ${scope} statement_timeout = ${deadlines.statementMs}; set ${scope} lock_timeout = ${deadlines.lockMs};
    set ${scope} idle_in_transaction_session_timeout = ${deadlines.idleInTransactionMs}`;
}

export function openPool(connectionString: string, deadlines: Deadlines): ConnectionPool {
  const { answerMs, queueMs } = deadlines;
  const behindPooler = new WeakSet<pg.ClientBase>();
  const localTimeouts = setTimeouts('local', deadlines);

  async function setUp(client: pg.Client & { processID?: number }): Promise<void> {
    // A dropped connection fails its query and is replaced. Without a listener it would also end the process.
    client.on('error', () => {});
    // A silent peer never answers a goodbye, and the open socket would keep the process alive.
    const { stream } = client.connection;
    stream.once('finish', () => stream.destroy());

    // A pooler greets its clients with a process id of its own making.
    const { rows } = await send(client, queueMs, 'select pg_backend_pid() as id', []);
    if (rows[0].id === client.processID) await send(client, queueMs, setTimeouts('session', deadlines), []);
    else behindPooler.add(client);
  }

  const pool = new pg.Pool({
    connectionString,
    pipeline: true,
    max: POOL_SIZE,
    connectionTimeoutMillis: queueMs,
    onConnect: (client) => setUp(client as pg.Client),
  });
  pool.on('error', () => {});

  return {
    async connect() {
      const client = await pool.connect().catch((error: Error) => Promise.reject(classified(error)));
      const isBehindPooler = behindPooler.has(client);
      return {
        isBehindPooler,
        begin: (modes = '') =>
          send(client, answerMs, `begin ${modes}${isBehindPooler ? `; ${localTimeouts}` : ''}`, []),
        send: (text, values = []) =>
          send(client, answerMs, text, values, values.length > 0 && !isBehindPooler ? nameOf(text) : undefined),
        release: (isBroken) => client.release(isBroken),
      };
    },
    end: () => pool.end(),
  };
}
