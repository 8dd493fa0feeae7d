import { type Expression, type SqlBool, sql } from 'kysely';
import { addDays, type CalendarDate } from '../../../../src/utils/domain/calendarDate';
import { productKey } from '../../../../src/utils/domain/products/barcode';
import { storeKey } from '../../../../src/utils/domain/submissions/storeName';
import type { Trx } from '../../../platform/database/tables';
import { isStanding } from '../storedSubmissions';

type Report = { userId: string; upc: string; storeName: string; exceptId: string | null };

/** A correction is of the day when it was first sent, as well as of its own. */
export function isOfDate(date: CalendarDate): Expression<SqlBool> {
  return sql`${date} in ("localDate", "firstSentOn") and "submittedAt" >= ${addDays(date, -1)}`;
}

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
