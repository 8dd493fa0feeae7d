import type { Warning } from '../../../../src/utils/domain/schemas/review';
import type { Db, Row } from '../../../platform/database/tables';
import type { FigureTables } from '../../../platform/database/tables/figures';

/** For `report`. A claim that was approved before it was read can turn out to have a twin, or not to have one after all. */
export async function noteApprovedTwins(
  db: Db,
  { id, status }: Row<'submissions'>,
  warnings: Warning[],
): Promise<void> {
  if (status !== 'approved') return;
  const twinIds = warnings.flatMap(({ blocksApproval, submissionId }) => (blocksApproval && submissionId) || []);
  const tables = db.withTables<FigureTables>();
  await tables
    .deleteFrom('approvedTwins')
    .where((pair) => pair('firstId', '=', id).or('secondId', '=', id))
    .execute();
  for (const twinId of twinIds) {
    await tables
      .insertInto('approvedTwins')
      .values(id < twinId ? { firstId: id, secondId: twinId } : { firstId: twinId, secondId: id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
