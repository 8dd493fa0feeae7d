import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../platform/database/tables';
import type { FigureTables } from '../../platform/database/tables/figures';

export type TwinPair = FigureTables['approvedTwins'];

/** The record of an approval names each claim that its reviewer found to be another receipt. */
function isApprovedUncompared(id: keyof TwinPair, otherId: keyof TwinPair): RawBuilder<boolean> {
  return sql`exists (
    select 1 from submissions where submissions.id = ${sql.ref(id)} and status = 'approved' and not exists (
      select 1 from records where records."userId" = submissions."userId" and "submissionId" = submissions.id
        and action = 'approved' and detail like '%' || ${sql.ref(otherId)} || '%'
    )
  )`;
}

/** Pairs of approved claims that may show one receipt, and that no reviewer has said differ. */
export function uncomparedTwins(db: Db): Promise<TwinPair[]> {
  return db
    .withTables<FigureTables>()
    .selectFrom('approvedTwins')
    .select(['firstId', 'secondId'])
    .where(isApprovedUncompared('firstId', 'secondId'))
    .where(isApprovedUncompared('secondId', 'firstId'))
    .orderBy('firstId')
    .orderBy('secondId')
    .execute();
}
