import { sql } from 'kysely';
import { dateInZone } from '../../../src/utils/domain/calendarDate';
import { haveClaimsClosed } from '../../../src/utils/domain/withdrawal';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/database/tables';
import type { Addressee } from './letters';
import { queueNotice } from './queue';

/** Twelve hours behind UTC, where a day ends last. */
const LAST_ZONE = 'Etc/GMT+12';

export function hasMoneyLeft({ user, program }: Addressee, now: Date): boolean {
  return user.availableCents > 0 && haveClaimsClosed(program, dateInZone(now, user.timeZone));
}

/** Takes the place of any that is waiting. */
export async function queueMoneyLeft(trx: Trx, userId: string, now: Date): Promise<void> {
  await trx.deleteFrom('notices').where('userId', '=', userId).where('kind', '=', 'money_left').execute();
  await queueNotice(trx, { kind: 'money_left', userId }, now);
}

/** Once claims have closed for everyone, queues a notice for each who has money left. A later end date does so again. */
export async function queueClosingNotices({ db, now }: Context): Promise<void> {
  const program = await db.selectFrom('program').select(['startDate', 'endDate', 'closingToldFor']).executeTakeFirst();
  if (!program || !haveClaimsClosed(program, dateInZone(now(), LAST_ZONE))) return;
  const { endDate, closingToldFor } = program;
  if (closingToldFor && closingToldFor >= endDate) return;

  const at = sql.lit(now().toISOString());
  await db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('program')
      .set({ closingToldFor: endDate })
      .where('closingToldFor', 'is not distinct from', closingToldFor)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    await sql`insert into notices (id, kind, "userId", "createdAt", "dueAt")
      select id || ${sql.lit(`/${endDate}`)}, 'money_left', id, ${at}, ${at}
      from users where "availableCents" > 0 and "deletedAt" is null`.execute(trx);
  });
}
