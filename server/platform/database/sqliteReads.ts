import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import { GroupCommitDriver, isBusy } from './groupCommit';

type Answer = PromiseSettledResult<QueryResult<unknown>>;
type Gathering = { queries: CompiledQuery[]; answers: Promise<Answer[]> };

/** What Kysely holds for one statement or one transaction. It takes the connection for all but a lone `select`. */
class Checkout implements DatabaseConnection {
  connection: DatabaseConnection | undefined;

  constructor(private readonly driver: SharedReadsDriver) {}

  async hold(): Promise<DatabaseConnection> {
    this.connection ??= await this.driver.takeConnection();
    return this.connection;
  }

  executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.connection) return this.connection.executeQuery(query);
    if (query.sql.startsWith('select')) return this.driver.read(query) as Promise<QueryResult<Row>>;
    return this.hold().then((connection) => connection.executeQuery(query));
  }

  async *streamQuery<Row>(query: CompiledQuery, chunkSize?: number): AsyncIterableIterator<QueryResult<Row>> {
    yield* (await this.hold()).streamQuery<Row>(query, chunkSize);
  }
}

/**
 * Runs the lone reads of one turn of the event loop together, after the last of them was asked for. They share one
 * lock of the file, and their requests go on in step, so that more of them share a commit.
 */
export class SharedReadsDriver extends GroupCommitDriver {
  private gathering: Gathering | undefined;

  override async acquireConnection(): Promise<DatabaseConnection> {
    return new Checkout(this);
  }

  takeConnection(): Promise<DatabaseConnection> {
    return super.acquireConnection();
  }

  override async beginTransaction(checkout: DatabaseConnection): Promise<void> {
    await (checkout as Checkout).hold();
    await super.beginTransaction(checkout);
  }

  override async releaseConnection(checkout?: DatabaseConnection): Promise<void> {
    if ((checkout as Checkout).connection) await super.releaseConnection();
  }

  override async destroy(): Promise<void> {
    await this.gathering?.answers.catch(() => {});
    await super.destroy();
  }

  async read(query: CompiledQuery): Promise<QueryResult<unknown>> {
    this.gathering ??= this.gather([]);
    const index = this.gathering.queries.push(query) - 1;
    const answer = (await this.gathering.answers)[index] as Answer;
    if (answer.status === 'rejected') throw answer.reason;
    return answer.value;
  }

  private gather(queries: CompiledQuery[]): Gathering {
    const answers = nextTurn().then(async () => {
      this.gathering = undefined;
      await this.takeConnection();
      try {
        return await this.whenUnlocked(() => this.readTogether(queries));
      } finally {
        await super.releaseConnection();
      }
    });
    return { queries, answers };
  }

  private async readTogether(queries: CompiledQuery[]): Promise<Answer[]> {
    const needsTransaction = queries.length > 1 && !this.database.inTransaction;
    if (needsTransaction) this.run('begin');
    const answers = await Promise.allSettled(queries.map((query) => this.only.executeQuery(query)));
    if (needsTransaction && this.database.inTransaction) this.run('rollback');
    for (const answer of answers) if (answer.status === 'rejected' && isBusy(answer.reason)) throw answer.reason;
    return answers;
  }
}
