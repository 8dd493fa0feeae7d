import Sqlite from 'better-sqlite3';
import {
  type Dialect,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type SqliteStatement,
} from 'kysely';
import { MINUTE_MS } from '../../time';
import type { Deadlines } from '../deadlines';
import { returnsEveryColumn } from '../dialects';
import { rowMaker } from '../rows';
import { GroupCommitDriver, isBusy } from './groupCommit';

const WAIT_TO_OPEN_MS = 15_000;

const PRAGMAS = [
  'synchronous = FULL',
  'foreign_keys = ON',
  // Erased names and addresses must not linger in free pages.
  'secure_delete = ON',
  // Savepoints would otherwise spill to temporary files.
  'temp_store = MEMORY',
  // In pages of 4 KB. A longer log copies each busy page back less often.
  'wal_autocheckpoint = 20000',
  // From here on the driver does the waiting.
  'busy_timeout = 0',
];

/** When two processes switch a new database at once, SQLite refuses one of them and does not wait. */
function switchToWal(database: Sqlite.Database): void {
  for (const giveUpAtMs = Date.now() + WAIT_TO_OPEN_MS; ; ) {
    try {
      database.pragma('journal_mode = WAL');
      return;
    } catch (error) {
      if (!isBusy(error) || Date.now() > giveUpAtMs) throw error;
    }
  }
}

/** The log keeps old copies of pages, erased text included. If anything is using it, the next try will do. */
function emptyLog(database: Sqlite.Database): void {
  try {
    database.pragma('wal_checkpoint(TRUNCATE)');
  } catch {
    // A transaction is open, or the disk is full, which the next write reports.
  }
}

function prepare(database: Sqlite.Database, sql: string): SqliteStatement {
  const statement = database.prepare<unknown[], unknown[]>(sql);
  if (!statement.reader || returnsEveryColumn(sql)) return statement;

  const toRow = rowMaker(statement.columns().map(({ name }) => name));
  statement.raw();
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

function open(file: string): SqliteDatabase {
  const database = new Sqlite(file, { timeout: WAIT_TO_OPEN_MS });
  switchToWal(database);
  for (const pragma of PRAGMAS) database.pragma(pragma);
  const emptying = setInterval(emptyLog, MINUTE_MS, database).unref();

  const statements = new Map<string, SqliteStatement>();
  return {
    get inTransaction() {
      return database.inTransaction;
    },
    close() {
      clearInterval(emptying);
      database.close();
    },
    prepare(sql) {
      const statement = statements.get(sql) ?? prepare(database, sql);
      statements.set(sql, statement);
      return statement;
    },
  };
}

/** Runs migrations in a transaction, so that a crash or a second process never sees half of one. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string, deadlines: Deadlines): Dialect {
  return {
    createDriver: () => new GroupCommitDriver(open(file), deadlines),
    createAdapter: () => new AtomicMigrationAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
