import { setImmediate as nextTurn } from 'node:timers/promises';
import { type SqliteDatabase, SqliteDriver } from 'kysely';

type Group = { hasEnded: Promise<void>; isLost: boolean };

/**
 * Lets the transactions of one turn of the event loop share a commit, and so one sync of the disk.
 * Each can still fail alone. No query made while a group is open gets its answer, a read included,
 * until that group is on disk, so nothing is ever reported that a crash could take back.
 */
export class GroupCommitDriver extends SqliteDriver {
  private group: Group | undefined;
  /** The first member has no savepoint: it needs none, and one makes a very large transaction slow. */
  private isFirstMember = false;

  constructor(private readonly database: SqliteDatabase) {
    super({ database });
  }

  override async beginTransaction(): Promise<void> {
    this.isFirstMember = !this.group;
    if (this.group) return this.run('savepoint member');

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
    await super.releaseConnection();
    if (!hasLostGroup) await group?.hasEnded;
  }

  override async destroy(): Promise<void> {
    await this.group?.hasEnded.catch(() => {});
    await super.destroy();
  }

  private async commit(group: Group): Promise<void> {
    // Waits for any member that is still at work.
    await this.acquireConnection();
    try {
      if (group.isLost) throw new Error('A failed write took back the transactions that shared its commit');
      this.group = undefined;
      this.commitOrRollBack();
    } finally {
      await super.releaseConnection();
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
