import { type Expression, type SqlBool, sql } from 'kysely';
import { addDays } from '../../src/utils/domain/calendarDate';
import { prepared } from '../database/prepared';
import type { Trx } from '../database/tables';
import type { Timestamp } from '../time';
import { countsToward, type UserDay, userDay } from '../usage/userDay';
import { isStanding, type Sender } from './records';
import type { Purchase } from './twins';

/** Nothing that counts toward today was sent before `since`. */
export type Today = UserDay & { now: Timestamp; since: Timestamp };

export function todayIn(timeZone: string, now: Date): Today {
  const day = userDay(now, timeZone);
  return { ...day, now: now.toISOString(), since: addDays(day.date, -2) };
}

/** A submission also counts until midnight in the zone that it was sent from, wherever midnight has just passed. */
export function wasSentToday(today: Today): Expression<SqlBool> {
  return sql`(${countsToward(today, 'submittedAt', 'localDate')}
    or ("dayEndsAt" > ${today.now} and "dayEndsAt" <= ${today.latest}))`;
}

export type Standing = {
  /** Set when a submission has this id already. */
  storedId: string | null;
  /** Of this kind. */
  sentToday: number;
  queued: number;
  /** Pending and approved claims with this date and total. */
  samePurchases: number;
};

type Given = Sender & { today: Today; since: Timestamp; purchaseDate: string | null; totalCents: number | null };

const selectStanding = prepared((db, given: Given) => {
  const countWhere = (condition: Expression<SqlBool>) => sql<number>`count(*) filter (where ${condition})`;
  const isSamePurchase = sql`"purchaseDate" = ${given.purchaseDate} and "totalCents" = ${given.totalCents}`;
  return db
    .selectFrom('submissions')
    .select([
      db.selectFrom('submissions').select('id').where('id', '=', given.id).as('storedId'),
      countWhere(sql`kind = ${given.kind} and ${wasSentToday(given.today)}`).as('sentToday'),
      sql<number>`count("readTurn")`.as('queued'),
      countWhere(sql`${isSamePurchase} and ${isStanding}`).as('samePurchases'),
    ])
    .where('userId', '=', given.userId)
    .where('submittedAt', '>=', given.since);
});

/** All that a new submission needs to know of its sender's recent ones, from one pass over them. */
export async function findStanding(trx: Trx, sender: Sender, today: Today, purchase?: Purchase): Promise<Standing> {
  const { purchaseDate = null, totalCents = null } = purchase ?? {};
  // No zone is a whole day ahead of UTC, so no claim for a purchase was sent before the day before.
  const since = purchaseDate && purchaseDate < today.date ? addDays(purchaseDate, -1) : today.since;
  const [standing] = await selectStanding(trx, { ...sender, today, since, purchaseDate, totalCents });
  return standing as Standing;
}
