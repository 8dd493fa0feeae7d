import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  AbortedTransactionError,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type QueryResult,
  SelectQueryNode,
  sql,
  type TransactionSettings,
} from 'kysely';
import type { Deadlines } from '../deadlines';
import { isPostgres } from '../dialects';
import type { Trx } from '../tables';
import { type Connection, type ConnectionPool, openPool } from './postgresPool';
import type { Answer } from './statement';

// A write to a socket costs more than most of these queries do, so statements travel together where no caller can tell.

type Send = (text: string, values: unknown[]) => Promise<Answer>;

/** The one that Kysely takes, so that every release waits for every other. */
const MIGRATION_LOCK_ID = '3853314791062309107';
const RAISED = 'P0001';
/**
 * As durable as a plain `commit` by the time that it is answered, but its locks go before the disk is synced. The message
 * is the least that a transaction can write, and syncing that one syncs all before it.
 */
const COMMIT_THEN_SYNC = `set local synchronous_commit = off; commit; select pg_logical_emit_message(true, 'sync', '')`;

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

/** What Kysely holds for one statement or one transaction. It takes a connection for all but a lone `select`. */
class Checkout implements DatabaseConnection {
  private connection: Connection | undefined;
  /** The answer to `begin`, while a transaction is open. */
  private begun: Promise<unknown> | undefined;
  private isBroken = false;

  constructor(
    private readonly pool: ConnectionPool,
    private readonly read: Send,
  ) {}

  async executeQuery<Row>({ query, sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const values = parameters as unknown[];
    const isLoneRead = !this.connection && SelectQueryNode.is(query);
    const { rows = [], rowCount } = await (isLoneRead ? this.read(sql, values) : this.send(sql, values));
    return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('Use inBatches to read many rows');
  }

  /** Does not wait for the answer, so `begin` travels with the first statement, which reports a failure of either. */
  async begin({ isolationLevel, accessMode }: TransactionSettings = {}): Promise<void> {
    this.connection ??= await this.pool.connect();
    const modes = [isolationLevel && `isolation level ${isolationLevel}`, accessMode];
    this.begun ??= this.connection.begin(modes.join(' '));
    this.begun.catch(() => {});
  }

  async commit(): Promise<void> {
    if (!this.begun) return;
    const { command } = await this.send('commit');
    this.begun = undefined;
    // PostgreSQL's answer when an earlier statement has failed.
    if (command === 'ROLLBACK') throw new AbortedTransactionError();
  }

  /** If the update matches no row, the error keeps PostgreSQL from the `commit`, and the savepoint keeps the rest. */
  async commitWith(update: string): Promise<boolean> {
    try {
      await this.send(`savepoint last_update;
        do $$ begin ${update}; if not found then raise 'Left for the server to decide'; end if; end $$;
        ${COMMIT_THEN_SYNC}`);
      this.begun = undefined;
      return true;
    } catch (error) {
      if ((error as { code?: string }).code !== RAISED) throw error;
      await this.send('rollback to last_update');
      return false;
    }
  }

  async rollBack(): Promise<void> {
    if (!this.begun) return;
    this.isBroken = true;
    await this.send('rollback').finally(() => {
      this.begun = undefined;
    });
    this.isBroken = false;
  }

  release(): void {
    this.connection?.release(this.isBroken);
  }

  private async send(text: string, values: unknown[] = []): Promise<Answer> {
    this.connection ??= await this.pool.connect();
    if (!this.begun) return sendAlone(this.connection, text, values);
    return (await Promise.all([this.begun, this.connection.send(text, values)]))[1];
  }
}

function createDriver(pool: ConnectionPool): Driver {
  const read = sharedReads(pool);
  return {
    init: async () => {},
    acquireConnection: async () => new Checkout(pool, read),
    beginTransaction: (checkout: Checkout, settings) => checkout.begin(settings),
    commitTransaction: (checkout: Checkout) => checkout.commit(),
    rollbackTransaction: (checkout: Checkout) => checkout.rollBack(),
    releaseConnection: async (checkout: Checkout) => checkout.release(),
    destroy: pool.end,
  };
}

/** For a transaction, or a connection that is held. */
function withCheckout<Result>(
  db: Pick<Trx, 'getExecutor'>,
  work: (checkout: Checkout) => Promise<Result>,
): Promise<Result> {
  return db.getExecutor().provideConnection((connection) => work(connection as Checkout));
}

/**
 * Commits with one last update, in one trip, so that its row is locked for neither a trip nor a sync of the disk.
 * Gives false, with the transaction as it was, if the update matches no row, and on SQLite, where no trip is saved.
 * The update takes no parameters, so it must hold no user's text.
 */
export async function tryToCommitWith(trx: Trx, update: string): Promise<boolean> {
  return isPostgres(trx) && withCheckout(trx, (checkout) => checkout.commitWith(update));
}

/** Kysely's own lock belongs to a session. This one opens the migrations' transaction early, and ends with it. */
class TransactionLockAdapter extends PostgresAdapter {
  override async acquireMigrationLock(db: Kysely<unknown>): Promise<void> {
    await withCheckout(db, (checkout) => checkout.begin());
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK_ID})`.execute(db);
  }

  override releaseMigrationLock(db: Kysely<unknown>): Promise<void> {
    return withCheckout(db, (checkout) => checkout.rollBack());
  }
}

export function postgresDialect(connectionString: string, deadlines: Deadlines): Dialect {
  return {
    createDriver: () => createDriver(openPool(connectionString, deadlines)),
    createAdapter: () => new TransactionLockAdapter(),
    createQueryCompiler: () => new PostgresQueryCompiler(),
    createIntrospector: (db) => new PostgresIntrospector(db),
  };
}
