import { sql } from 'kysely';
import { type CalendarDate, dateInZone } from '../../../src/utils/domain/calendarDate';
import { haveClaimsClosed } from '../../../src/utils/domain/money/withdrawal';
import type { Row, Trx } from '../../platform/database/tables';
import type { Addressee } from './letters';
import { dropNotices, queueNotice, stageNotices } from './queue';

export function hasMoneyLeft({ user, program }: Addressee, now: Date): boolean {
  return user.availableCents > 0 && haveClaimsClosed(program, dateInZone(now, user.timeZone));
}

/** Takes the place of any that is waiting. */
export async function queueMoneyLeft(trx: Trx, userId: string, now: Date): Promise<void> {
  await dropNotices(trx, { kinds: ['money_left'], userIds: [userId] });
  await queueNotice(trx, { kind: 'money_left', userId }, now);
}

/** For each who has money left, in the place of any that still waits from an earlier end. */
export async function queueClosingNotices(trx: Trx, endDate: CalendarDate, now: Date): Promise<void> {
  await dropNotices(trx, { kinds: ['money_left'] });
  const { rows } = await sql<Pick<Row<'notices'>, 'id' | 'kind'>>`insert into notices (id, kind, "userId", "createdAt")
    select id || ${sql.lit(`/${endDate}`)}, 'money_left', id, ${sql.lit(now.toISOString())}
    from users where "availableCents" > 0 and "deletedAt" is null
    returning id, kind`.execute(trx);
  await stageNotices(trx, rows, now);
}
