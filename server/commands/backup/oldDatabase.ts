import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { Kysely, SqliteDialect } from 'kysely';
import { connect, describeDatabase, isOurs, sqliteFile } from '../../app/openDatabase';
import type { Db } from '../../platform/database/tables';
import { OperatorError } from '../../platform/operatorError';
import type { StorageSettings } from '../../platform/settings/settings';
import { openReadOnly } from './databaseCopies';

/** The database that a restore replaces. It is only read, so it keeps the tables of its release: 0.2.0 or later. */
export type OldDatabase = { db: Db; name: string; dataDir?: string };

async function requireReadable(db: Db, { mode }: StorageSettings): Promise<void> {
  if (!(await isOurs(db))) throw new Error('nothing has been stored there.');
  const made = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  if (made.mode !== mode) throw new Error(`it was made in ${made.mode} mode and MODE is ${mode}.`);
  if (made.photoBucket === undefined) throw new Error('it is of 0.1.0. Run audit on it first, which upgrades it.');
}

export async function openOldDatabase(place: string, settings: StorageSettings): Promise<OldDatabase> {
  const isAddress = place.includes('://');
  const old = { ...settings, dataDir: resolve(place), databaseUrl: isAddress ? place : undefined };
  const name = describeDatabase(old);
  const refuse = (why: string): never => {
    throw new OperatorError(`cannot use --from ${name}: ${why}`);
  };
  if (isAddress ? !/^postgres(ql)?:/.test(place) : !existsSync(sqliteFile(old.dataDir))) {
    refuse('there is no database there. Give the old data folder, or a postgres:// address.');
  }
  const db: Db = isAddress
    ? connect(old)
    : new Kysely({ dialect: new SqliteDialect({ database: async () => openReadOnly(sqliteFile(old.dataDir)) }) });
  await requireReadable(db, settings).catch(async ({ message }: Error) => {
    await db.destroy();
    refuse(message);
  });
  return { db, name, dataDir: isAddress ? undefined : old.dataDir };
}
