import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import type { Mode } from '../../src/utils/domain/schemas/program';
import { MIGRATIONS } from '../database/migrations';
import { postgresDialect } from '../database/postgres';
import { sqliteDialect } from '../database/sqlite';
import type { Db } from '../database/tables';
import { OperatorError } from '../operatorError';
import { seedTrial } from '../program/trial';
import type { StorageSettings } from '../settings';

const NOTHING_STORED =
  'nothing has been stored there. Check DATA_DIR and DATABASE_URL, and the folder that holds .env.';

function sqliteFile(dataDir: string): string {
  return join(dataDir, 'database.sqlite');
}

/** Where the database is, with no password. */
export function describeDatabase({ dataDir, databaseUrl }: StorageSettings): string {
  return databaseUrl?.replace(/\/\/.*@/, '//').replace(/\?.*/, '') ?? sqliteFile(dataDir);
}

async function connect({ dataDir, databaseUrl }: StorageSettings, mustExist: boolean): Promise<Db> {
  if (!mustExist) await mkdir(dataDir, { recursive: true, mode: 0o700 });
  if (databaseUrl) return new Kysely({ dialect: postgresDialect(databaseUrl) });
  if (mustExist && !existsSync(sqliteFile(dataDir))) throw new Error(NOTHING_STORED);
  return new Kysely({ dialect: sqliteDialect(sqliteFile(dataDir)) });
}

async function migrate(db: Db, mustExist: boolean): Promise<void> {
  if (mustExist && (await db.introspection.getTables()).length === 0) throw new Error(NOTHING_STORED);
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

/** Opens the database, making or migrating it as needed. Several processes may do so at once. */
export async function openDatabase(settings: StorageSettings, now: Date, { mustExist = false } = {}): Promise<Db> {
  let db: Db | undefined;
  try {
    db = await connect(settings, mustExist);
    await migrate(db, mustExist);
    await adoptMode(db, settings.mode, now);
    return db;
  } catch (error) {
    await db?.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot use the database at ${describeDatabase(settings)}: ${message || code}`);
  }
}
