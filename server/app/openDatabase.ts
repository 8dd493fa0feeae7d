import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import type { Mode } from '../../src/utils/domain/schemas/program';
import { COMMAND_DEADLINES, type Deadlines } from '../platform/database/deadlines';
import { MIGRATIONS } from '../platform/database/migrations';
import { postgresDialect } from '../platform/database/postgres/postgres';
import { sqliteDialect } from '../platform/database/sqlite/sqlite';
import type { Db } from '../platform/database/tables';
import { OperatorError } from '../platform/operatorError';
import type { StorageSettings } from '../platform/settings/settings';
import { seedTrial } from './trial';

type Options = {
  mustExist?: boolean;
  onMade?: () => void;
  /** Only the restore itself may open what it has not finished. */
  isRestoring?: boolean;
  /** For what follows the migrations, which always have a command's. */
  deadlines?: Deadlines;
};

const NOTHING_STORED =
  'nothing has been stored there. Check DATA_DIR and DATABASE_URL, and the folder that holds .env. ' +
  'To begin a new database, run: program set --start DATE --end DATE';

/** A table that a restore makes before all else, and drops when it has finished. */
export const UNFINISHED_RESTORE = 'unfinished_restore';

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'database.sqlite');
}

/** Where the database is, with no password. */
export function describeDatabase({ dataDir, databaseUrl }: StorageSettings): string {
  // A password may be in the query and hold an @, or be before the host and hold a ?.
  const upToPath = databaseUrl?.replace(/[?&]password=.*/, '').replace(/([^/]\/[^/@]*)\?\w+=.*/, '$1');
  return upToPath?.replace(/\/\/.*@/, '//').replace(/\?.*/, '') ?? sqliteFile(dataDir);
}

/** Neither checks nor migrates what it finds. */
export function connect({ dataDir, databaseUrl }: StorageSettings, deadlines = COMMAND_DEADLINES): Db {
  const dialect = databaseUrl ? postgresDialect(databaseUrl, deadlines) : sqliteDialect(sqliteFile(dataDir), deadlines);
  return new Kysely({ dialect });
}

/** A mistyped address can name a database that holds another program's tables. */
export async function isOurs(db: Db, isRestoring = false): Promise<boolean> {
  const names = (await db.introspection.getTables()).map(({ name }) => name);
  if (names.includes(UNFINISHED_RESTORE) && !isRestoring) {
    throw new OperatorError(
      'a restore into it has not finished. If that was stopped, restore again into an empty place.',
    );
  }
  return names.includes('installation') && names.includes('ledger');
}

async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) throw error;
}

/** Trial balances must never become real money, so a database keeps the mode it was made in. */
async function adoptMode(db: Db, mode: Mode, now: Date): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const created = await trx
      .insertInto('installation')
      .values({ id: 'installation', mode })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created && mode === 'trial') await seedTrial(trx, now);

    const made = await trx.selectFrom('installation').select('mode').executeTakeFirstOrThrow();
    if (made.mode !== mode) {
      throw new Error(
        `it was made in ${made.mode} mode and MODE is ${mode}. Set MODE=${made.mode}, or use another DATA_DIR or DATABASE_URL.`,
      );
    }
  });
}

async function bringUpToDate(
  settings: StorageSettings,
  now: Date,
  { mustExist, onMade, isRestoring }: Options,
): Promise<void> {
  const { dataDir, databaseUrl, mode } = settings;
  if (!mustExist) await mkdir(dataDir, { recursive: true, mode: 0o700 });
  else if (!databaseUrl && !existsSync(sqliteFile(dataDir))) throw new Error(NOTHING_STORED);

  const db = connect(settings);
  try {
    const isNew = !(await isOurs(db, isRestoring));
    if (isNew && mustExist) throw new Error(NOTHING_STORED);
    await migrate(db);
    await adoptMode(db, mode, now);
    if (isNew) onMade?.();
  } finally {
    await db.destroy();
  }
}

/** Opens the database, making or migrating it as needed. Several processes may do so at once. */
export async function openDatabase(settings: StorageSettings, now: Date, options: Options = {}): Promise<Db> {
  await bringUpToDate(settings, now, options).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot use the database at ${describeDatabase(settings)}: ${message || code}`);
  });
  return connect(settings, options.deadlines);
}
