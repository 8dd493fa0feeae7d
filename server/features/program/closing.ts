import { dateInZone } from '../../../src/utils/domain/calendarDate';
import { haveClaimsClosed } from '../../../src/utils/domain/money/withdrawal';
import type { Context } from '../../platform/context';
import { queueClosingNotices } from '../notices/closing';

/** Twelve hours behind UTC, where a day ends last. */
const LAST_ZONE = 'Etc/GMT+12';

/** Once claims have closed for everyone, has those with money left told. A later end date does so again. */
export async function announceClosing({ db, now }: Context): Promise<void> {
  const program = await db.selectFrom('program').select(['startDate', 'endDate', 'closingToldFor']).executeTakeFirst();
  if (!program || !haveClaimsClosed(program, dateInZone(now(), LAST_ZONE))) return;
  const { endDate, closingToldFor } = program;
  if (closingToldFor && closingToldFor >= endDate) return;

  await db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('program')
      .set({ closingToldFor: endDate })
      .where('closingToldFor', 'is not distinct from', closingToldFor)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await queueClosingNotices(trx, endDate, now());
  });
}
