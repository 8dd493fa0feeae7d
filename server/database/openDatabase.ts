import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';
import type { Mode } from '../../src/utils/domain/schemas/program';
import { OperatorError } from '../operatorError';
import { seedTrial } from '../program/trial';
import type { StorageSettings } from '../settings';
import * as firstRelease from './migrations/0001-first-release';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

const MIGRATIONS = { '0001-first-release': firstRelease };

async function connectAndMigrate({ dataDir, databaseUrl }: StorageSettings): Promise<Db> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(join(dataDir, 'database.sqlite'));
  const db = new Kysely<Tables>({ dialect });
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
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
      throw new OperatorError(
        `This database was made in ${made.mode} mode and MODE is ${mode}. Set MODE=${made.mode}, or use another DATA_DIR or DATABASE_URL.`,
      );
    }
  });
}

/** Opens the database, making or migrating it as needed. Several processes may do so at once. */
export async function openDatabase(settings: StorageSettings, now: Date): Promise<Db> {
  const db = await connectAndMigrate(settings).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`The database could not be opened. Check DATA_DIR and DATABASE_URL: ${message || code}`);
  });
  try {
    await adoptMode(db, settings.mode, now);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
