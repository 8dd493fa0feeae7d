import { type SqlBool, sql } from 'kysely';

/** There is one program, and this is the id of its row. */
export const PROGRAM_ID = 'program';

/** The table has one row, but a busy budget leaves thousands of dead versions of it for a scan to wade through. */
export const isProgramRow = sql<SqlBool>`program.id = ${sql.lit(PROGRAM_ID)}`;
