import { execFile } from 'node:child_process';
import { chmod, copyFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { connect, describeDatabase, sqliteFile, UNFINISHED_RESTORE } from '../../app/openDatabase';
import type { Db } from '../../platform/database/tables';
import { OperatorError } from '../../platform/operatorError';
import type { StorageSettings } from '../../platform/settings/settings';
import { finish, syncFile, UNFINISHED } from './newFolder';

const WAIT_FOR_LOCK_MS = 15_000;
const MARK_UNFINISHED = `create table ${UNFINISHED_RESTORE} (id integer)`;

/** Where a backup in `folder` has its database. */
export function databaseIn(folder: string, isPostgres: boolean): string {
  return isPostgres ? join(folder, 'database.dump') : sqliteFile(folder);
}

export function openReadOnly(file: string): Sqlite.Database {
  return new Sqlite(file, { readonly: true, timeout: WAIT_FOR_LOCK_MS });
}

/** One moment of a database that may be in use, without what it has deleted. */
export async function copySqlite(from: string, to: string): Promise<void> {
  const database = openReadOnly(from);
  try {
    database.prepare('vacuum into ?').run(to);
  } finally {
    database.close();
  }
  await chmod(to, 0o600);
  await syncFile(to);
}

/** Anyone on the machine can read a command line, so the password goes in the environment. */
async function runPostgresProgram(program: string, url: string, args: string[]): Promise<void> {
  const { password } = new pg.Client(url);
  const address = url
    .replace(/(?<=[?&])password=[^&]*&?/g, '')
    .replace(/[?&]$/, '')
    .replace(/^(\w+:\/\/[^:/@]*):[^/]*@/, '$1@');
  const env = { ...process.env, ...(password && { PGPASSWORD: password }) };
  await promisify(execFile)(program, ['--no-password', `--dbname=${address}`, ...args], { env }).catch(
    ({ code, stderr }: { code?: string; stderr?: string }) => {
      throw new OperatorError(
        code === 'ENOENT'
          ? `${program} is not installed, or not on the PATH. It comes with PostgreSQL's client programs (postgresql-client).`
          : `${program} failed: ${stderr?.trim()}`,
      );
    },
  );
}

export function dumpDatabase({ dataDir, databaseUrl }: StorageSettings, file: string): Promise<void> {
  if (!databaseUrl) return copySqlite(sqliteFile(dataDir), file);
  return runPostgresProgram('pg_dump', databaseUrl, ['--format=custom', `--file=${file}`]);
}

async function loadSqlite(file: string, target: string): Promise<void> {
  const { size } = await stat(file);
  await copyFile(file, target + UNFINISHED);
  await chmod(target + UNFINISHED, 0o600);
  const database = new Sqlite(target + UNFINISHED);
  try {
    const verdict = database.pragma('quick_check(1)', { simple: true });
    // SQLite reads the missing end of a last page as zeros.
    const isCutShort = size % Number(database.pragma('page_size', { simple: true })) !== 0;
    if (isCutShort) throw new OperatorError(`${file} has been cut short.`);
    if (verdict !== 'ok') throw new OperatorError(`${file} is damaged: ${verdict}`);
    database.exec(MARK_UNFINISHED);
  } finally {
    database.close();
  }
  await finish(target);
}

async function postgresTables(db: Db): Promise<string[]> {
  const tables = sql<{ name: string }>`select tablename as name from pg_tables where schemaname = current_schema()`;
  return (await tables.execute(db)).rows.map(({ name }) => name);
}

async function emptyPostgres(db: Db): Promise<void> {
  const tables = (await postgresTables(db)).map((name) => sql.id(name));
  await sql`drop function if exists refuse_ledger_change cascade`.execute(db);
  await sql`drop table ${sql.join(tables)} cascade`.execute(db);
}

/**
 * Loads a backup's database and has `prepare` make it fit to serve. Until then it is marked, so that nothing else
 * opens it even after a kill. If anything fails, PostgreSQL is left empty. SQLite's file goes with its folder.
 */
export async function loadDatabase<Result>(
  file: string,
  settings: StorageSettings,
  prepare: () => Promise<Result>,
): Promise<Result> {
  const { dataDir, databaseUrl } = settings;
  if (!databaseUrl) await loadSqlite(file, sqliteFile(dataDir));
  const db = connect(settings);
  let isFilling = false;
  try {
    if (databaseUrl) {
      if ((await postgresTables(db)).length > 0) {
        throw new OperatorError(
          `${describeDatabase(settings)} is not empty, and nothing is written over. Point DATABASE_URL at a new database.`,
        );
      }
      await sql.raw(MARK_UNFINISHED).execute(db);
      isFilling = true;
      await runPostgresProgram('pg_restore', databaseUrl, ['--single-transaction', '--no-owner', file]);
      // A dump has no statistics, and without them the first queries read whole tables.
      await sql`analyze`.execute(db);
    }
    const result = await prepare();
    await db.schema.dropTable(UNFINISHED_RESTORE).execute();
    return result;
  } catch (error) {
    // The first failure is the one to report. After a second, the mark stays.
    if (isFilling) await emptyPostgres(db).catch(() => {});
    throw error;
  } finally {
    await db.destroy();
  }
}
