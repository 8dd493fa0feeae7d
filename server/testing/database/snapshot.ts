import { type Kysely, sql } from 'kysely';
import type { Context } from '../../platform/context';

type Rows = Record<string, unknown>[];
type AnyDb = Kysely<Record<string, Rows[number]>>;

/** Every row of every table. */
export type Snapshot = [table: string, rows: Rows][];

export async function takeSnapshot(context: Context): Promise<Snapshot> {
  const db = context.db as unknown as AnyDb;
  const snapshot: Snapshot = [];
  for (const { name } of await db.introspection.getTables()) {
    snapshot.push([name, await db.selectFrom(name).selectAll().execute()]);
  }
  return snapshot;
}

/** Lets a transaction rewrite the ledger and take the tables in any order. Gives what puts that right again. */
async function liftGuards(trx: AnyDb, isPostgres: boolean): Promise<string[]> {
  if (isPostgres) {
    await sql`set local session_replication_role = replica`.execute(trx);
    return [];
  }
  await sql`pragma defer_foreign_keys = on`.execute(trx);
  const { rows } = await sql<{ name: string; sql: string }>`
    select name, sql from sqlite_master where type = 'trigger'`.execute(trx);
  for (const { name } of rows) await sql`drop trigger ${sql.id(name)}`.execute(trx);
  return rows.map((trigger) => trigger.sql);
}

/** Leaves the server as a restore and a start would, in a few milliseconds. */
export async function restoreSnapshot(context: Context, snapshot: Snapshot): Promise<void> {
  const db = context.db as unknown as AnyDb;
  await db.transaction().execute(async (trx) => {
    const triggers = await liftGuards(trx, Boolean(context.settings.databaseUrl));
    for (const [table] of snapshot) await trx.deleteFrom(table).execute();
    for (const [table, rows] of snapshot) if (rows.length > 0) await trx.insertInto(table).values(rows).execute();
    for (const trigger of triggers) await sql.raw(trigger).execute(trx);
  });
  context.reconciliation = {};
}

/** Does `work` after a backup, and then restores that backup. */
export async function forgetting<Result>(server: { context: Context }, work: () => Promise<Result>): Promise<Result> {
  const backup = await takeSnapshot(server.context);
  const result = await work();
  await restoreSnapshot(server.context, backup);
  return result;
}
