import type { Expression, SqlBool } from 'kysely';
import { productKey } from '../../../../src/utils/domain/products/barcode';
import { storeKey } from '../../../../src/utils/domain/submissions/storeName';
import type { Trx } from '../../../platform/database/tables';
import { isStanding } from '../storedSubmissions';

type Report = { userId: string; upc: string; storeName: string; exceptId: string | null };

/** Whether the shopper has a pending or approved Shelfie of this product and store, among those of one day. */
export async function isReported(trx: Trx, report: Report, isOfDay: Expression<SqlBool>): Promise<boolean> {
  const reported = await trx
    .selectFrom('submissions')
    .innerJoin('items', 'items.submissionId', 'submissions.id')
    .select(['id', 'upc'])
    .where('userId', '=', report.userId)
    .where(isOfDay)
    .where('kind', '=', 'shelfie')
    .where(isStanding)
    .where('storeKey', '=', storeKey(report.storeName))
    .execute();
  return reported.some(({ id, upc }) => id !== report.exceptId && upc && productKey(upc) === productKey(report.upc));
}
