import { type Expression, type SqlBool, sql } from 'kysely';
import { addDays, type CalendarDate, dateInZone } from '../../../../src/utils/domain/calendarDate';
import { DAY_MS, MINUTE_MS, shifted, type Timestamp } from '../../../platform/time';

/** Every zone's midnight falls on a quarter hour. */
const STEP_MS = 15 * MINUTE_MS;

/** The day by which a user's daily limits count. */
export type UserDay = {
  now: Timestamp;
  date: CalendarDate;
  startsAt: Timestamp;
  endsAt: Timestamp;
  /** Whatever counts toward this day, from any zone, was done between these. */
  earliest: Timestamp;
  latest: Timestamp;
};

type Day = Omit<UserDay, 'now'>;

function dayAround(nowMs: number, timeZone: string): Day {
  const date = dateInZone(new Date(nowMs), timeZone);
  const isSameDate = (ms: number): boolean => dateInZone(new Date(ms), timeZone) === date;
  let startMs = Math.floor(nowMs / STEP_MS) * STEP_MS;
  let endMs = startMs + STEP_MS;
  while (isSameDate(startMs - STEP_MS)) startMs -= STEP_MS;
  while (isSameDate(endMs)) endMs += STEP_MS;
  const [startsAt, endsAt] = [new Date(startMs).toISOString(), new Date(endMs).toISOString()];
  return { date, startsAt, endsAt, earliest: addDays(date, -2), latest: shifted(endsAt, DAY_MS) };
}

const daysByZone = new Map<string, Day>();

export function userDay(now: Date, timeZone: string): UserDay {
  const [zone, instant] = [timeZone.toLowerCase(), now.toISOString()];
  const known = daysByZone.get(zone);
  const day = known && known.startsAt <= instant && instant < known.endsAt ? known : dayAround(now.getTime(), timeZone);
  daysByZone.set(zone, day);
  return { ...day, now: instant };
}

/**
 * Whether a row counts toward `day`. The row holds its time, and the `localDate` and `dayEndsAt` of the user's day then.
 * A change of zone begins no new day: a row counts until its own day has ended, and toward any day that had begun by
 * its time or has its date. What a wrong clock dated far ahead counts toward no day until then.
 */
export function countsToward(
  day: UserDay,
  table: 'submissions' | 'dailyUsage',
  timeColumn: string,
): Expression<SqlBool> {
  const [time, date, endsAt] = [timeColumn, 'localDate', 'dayEndsAt'].map((column) => sql.id(table, column));
  return sql`(${time} between ${day.earliest} and ${day.latest}
    and (${endsAt} > ${day.now} or ${time} >= ${day.startsAt} or ${date} >= ${day.date}))`;
}
