import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type RootOperationNode,
  type SqliteDatabase,
  SqliteDriver,
} from 'kysely';
import { DatabaseUnavailable, type Deadlines } from '../deadlines';
import { Turnstile } from '../turns';

const LONGEST_PAUSE_MS = 16;
/** A larger group saves little more, and its first member waits for it. */
const ENOUGH_MEMBERS = 32;
const WRITES: RootOperationNode['kind'][] = ['InsertQueryNode', 'UpdateQueryNode', 'DeleteQueryNode'];

type Group = { hasEnded: Promise<void>; isLost: boolean };

export function isBusy(error: unknown): boolean {
  return String((error as { code?: string }).code).startsWith('SQLITE_BUSY');
}

/**
 * Lets the transactions and lone writes that arrive together share a commit, and so one sync of the disk.
 * Each can still fail alone. No query made while a group is open gets its answer, a read included,
 * until that group is on disk, so nothing is ever reported that a crash could take back.
 */
export class GroupCommitDriver extends SqliteDriver {
  private group: Group | undefined;
  private gathering: Promise<void> | undefined;
  private gatheredCount = 0;
  /** The first member has no savepoint: it needs none, and one makes a very large transaction slow. */
  private isFirstMember = false;
  private readonly turnstile = new Turnstile();
  private connection!: DatabaseConnection;

  constructor(
    private readonly database: SqliteDatabase,
    private readonly deadlines: Deadlines,
  ) {
    super({ database });
  }

  override async init(): Promise<void> {
    await super.init();
    // Taken for good. The turnstile shares it out, since Kysely's own queue has no deadline.
    const only = await super.acquireConnection();
    this.connection = {
      executeQuery: (query) => this.execute(query, () => only.executeQuery(query)),
      streamQuery: (query, chunkSize) => only.streamQuery(query, chunkSize),
    };
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    await this.turnstile.enter(this.deadlines.queueMs);
    return this.connection;
  }

  override async beginTransaction(): Promise<void> {
    if (!this.group) await this.gather();
    await this.whenUnlocked(() => this.joinGroup());
  }

  private async execute<Result>({ query }: CompiledQuery, run: () => Promise<Result>): Promise<Result> {
    if (this.database.inTransaction) return run();
    if (!WRITES.includes(query.kind)) return this.whenUnlocked(run);
    // A lone write needs no savepoint, since a statement that fails undoes itself.
    await this.gather();
    await this.whenUnlocked(async () => this.group ?? this.openGroup());
    return run();
  }

  /** Most requests read before they write, and so cannot join a group that is open. This lets them get as far first. */
  private async gather(): Promise<void> {
    this.gatheredCount++;
    this.gathering ??= this.untilNoMoreCome();
    this.turnstile.leave();
    await this.gathering;
    await this.turnstile.enter();
  }

  private async untilNoMoreCome(): Promise<void> {
    await nextTurn();
    for (let before = 0; before < this.gatheredCount && this.gatheredCount < ENOUGH_MEMBERS; ) {
      before = this.gatheredCount;
      await nextTurn();
    }
    [this.gathering, this.gatheredCount] = [undefined, 0];
  }

  /** Waits out another process's lock. SQLite's own waiting would stop the event loop, and with it every read. */
  private async whenUnlocked<Result>(attempt: () => Promise<Result>): Promise<Result> {
    let giveUpAtMs: number | undefined;
    for (let pauseMs = 1; ; pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS)) {
      try {
        return await attempt();
      } catch (cause) {
        if (!isBusy(cause)) throw cause;
        giveUpAtMs ??= performance.now() + this.deadlines.lockMs;
        if (performance.now() > giveUpAtMs) throw new DatabaseUnavailable('Another process keeps it locked', { cause });
      }
      this.turnstile.leave();
      await sleep(pauseMs);
      await this.turnstile.enter();
    }
  }

  private async joinGroup(): Promise<void> {
    this.isFirstMember = !this.group;
    if (this.group) this.run('savepoint member');
    else this.openGroup();
  }

  private openGroup(): void {
    // Takes the write lock at once. A transaction that read first would fail, not wait, if another process wrote.
    this.run('begin immediate');
    const group: Group = { isLost: false, hasEnded: nextTurn().then(() => this.commit(group)) };
    // Its members hear of a failure when they release the connection.
    group.hasEnded.catch(() => {});
    this.group = group;
  }

  override async commitTransaction(): Promise<void> {
    if (!this.isFirstMember) this.run('release member');
  }

  override async rollbackTransaction(): Promise<void> {
    if (this.isFirstMember) return this.run('rollback');
    this.run('rollback to member');
    this.run('release member');
  }

  override async releaseConnection(): Promise<void> {
    const { group } = this;
    // Its first member failed, or SQLite rolled it all back on a full disk. Either way this member has its error.
    const hasLostGroup = group && !this.database.inTransaction;
    if (hasLostGroup) {
      group.isLost = true;
      this.group = undefined;
    }
    this.turnstile.leave();
    if (!hasLostGroup) await group?.hasEnded;
  }

  override async destroy(): Promise<void> {
    await this.group?.hasEnded.catch(() => {});
    await super.destroy();
  }

  private async commit(group: Group): Promise<void> {
    // Waits for any member that is still at work.
    await this.turnstile.enter();
    try {
      if (group.isLost) throw new Error('A failed write took back the transactions that shared its commit');
      this.group = undefined;
      this.commitOrRollBack();
    } finally {
      this.turnstile.leave();
    }
  }

  private commitOrRollBack(): void {
    try {
      this.run('commit');
    } finally {
      if (this.database.inTransaction) this.run('rollback');
    }
  }

  private run(statement: string): void {
    this.database.prepare(statement).run([]);
  }
}
