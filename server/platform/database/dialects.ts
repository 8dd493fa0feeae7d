import { PostgresAdapter } from 'kysely';
import type { Db } from './tables';

const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'];

export function isPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

export function isUniqueViolation(error: unknown): boolean {
  return UNIQUE_VIOLATIONS.includes(String((error as { code?: string }).code));
}

/** What such a statement returns changes when a column is added, so neither driver may remember its columns. */
export function returnsEveryColumn(sql: string): boolean {
  return /\*(?!\))/.test(sql);
}

export async function hasTable(db: Db, table: string): Promise<boolean> {
  return (await db.introspection.getTables()).some(({ name }) => name === table);
}

/** PostgreSQL's answer to any statement in a transaction that has already failed. */
export function followsFailure(error: unknown): boolean {
  return (error as { code?: string }).code === '25P02';
}
