import { type Kysely, type Migration, PostgresAdapter, sql } from 'kysely';

/** Where the two databases' DDL differs. Released migrations depend on these, so they never change. */
type Spelling = { isPostgres: boolean; text: string; clustered: string };

// Text compares in byte order on both, whatever the locale of the database.
const POSTGRES: Spelling = { isPostgres: true, text: 'text collate "C"', clustered: '' };
const SQLITE: Spelling = { isPostgres: false, text: 'text', clustered: 'without rowid' };

export function migration(statements: (spelling: Spelling) => string[]): Migration {
  return {
    async up(db: Kysely<unknown>) {
      const spelling = db.getExecutor().adapter instanceof PostgresAdapter ? POSTGRES : SQLITE;
      for (const statement of statements(spelling)) await sql.raw(statement).execute(db);
    },
  };
}
