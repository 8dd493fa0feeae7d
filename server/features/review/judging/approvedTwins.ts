import { type RawBuilder, sql } from 'kysely';
import type { Warning } from '../../../../src/utils/domain/schemas/review';
import type { Context } from '../../../platform/context';
import type { Db, Row } from '../../../platform/database/tables';
import { queueNotice } from '../../notices/queue';

export type TwinPair = Row<'approvedTwins'>;

/** The record of an approval names each claim that its reviewer found to be another receipt. A restore may have lost one. */
function isApprovedUncompared(id: keyof TwinPair, otherId: keyof TwinPair): RawBuilder<boolean> {
  return sql`(exists (
    select 1 from submissions where submissions.id = ${sql.ref(id)} and status = 'approved' and not exists (
      select 1 from records where records."userId" = submissions."userId" and "submissionId" = submissions.id
        and action = 'approved' and detail like '%' || ${sql.ref(otherId)} || '%'
    )
  ) or ${sql.ref(id)} in (
    select "claimId" from "paidReceipts" where not exists (
      select 1 from submissions where submissions.id = "claimId" and status = 'approved'
    )
  ))`;
}

function uncompared(db: Db) {
  return db
    .selectFrom('approvedTwins')
    .select(['firstId', 'secondId'])
    .where(isApprovedUncompared('firstId', 'secondId'))
    .where(isApprovedUncompared('secondId', 'firstId'));
}

/** Pairs of approved claims that may show one receipt, and that no reviewer has said differ. */
export function uncomparedTwins(db: Db): Promise<TwinPair[]> {
  return uncompared(db).orderBy('firstId').orderBy('secondId').execute();
}

/** Staff are told of a pair when it is first found, unless a reviewer has compared the two. */
function notePair({ db, now }: Context, pair: TwinPair): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const isNew = await trx
      .insertInto('approvedTwins')
      .values(pair)
      .onConflict((conflict) => conflict.doNothing())
      .returning('firstId')
      .executeTakeFirst();
    if (
      !isNew ||
      !(await uncompared(trx)
        .where(({ and }) => and(pair))
        .executeTakeFirst())
    )
      return;
    await queueNotice(trx, { kind: 'paid_twin', subject: `${pair.firstId} ${pair.secondId}` }, now());
  });
}

/** A claim that was approved before it was read can turn out to have a twin, or not to have one after all. */
export async function noteApprovedTwins(
  context: Context,
  { id, status }: Row<'submissions'>,
  warnings: Warning[],
): Promise<void> {
  if (status !== 'approved') return;
  const twinIds = warnings.flatMap(({ blocksApproval, submissionId }) => (blocksApproval && submissionId) || []);
  const stillAlike = [id, ...twinIds];
  await context.db
    .deleteFrom('approvedTwins')
    .where((pair) => pair('firstId', '=', id).or('secondId', '=', id))
    .where((pair) => pair('firstId', 'not in', stillAlike).or('secondId', 'not in', stillAlike))
    .execute();
  for (const twinId of twinIds) {
    await notePair(context, id < twinId ? { firstId: id, secondId: twinId } : { firstId: twinId, secondId: id });
  }
}
