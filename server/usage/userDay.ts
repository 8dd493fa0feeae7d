import { type Expression, type SqlBool, sql } from 'kysely';
import { addDays, type CalendarDate, dateInZone } from '../../src/utils/domain/calendarDate';
import { DAY_MS, MINUTE_MS, shifted, type Timestamp } from '../time';

/** Every zone's midnight falls on a quarter hour. */
const STEP_MS = 15 * MINUTE_MS;

/** The day by which a user's daily limits count. */
export type UserDay = {
  date: CalendarDate;
  startsAt: Timestamp;
  endsAt: Timestamp;
  /** No zone is a whole day from UTC, so whatever counts toward this day was done between these. */
  earliest: Timestamp;
  latest: Timestamp;
};

function dayAround(nowMs: number, timeZone: string): UserDay {
  const date = dateInZone(new Date(nowMs), timeZone);
  const isSameDate = (ms: number): boolean => dateInZone(new Date(ms), timeZone) === date;
  let startMs = Math.floor(nowMs / STEP_MS) * STEP_MS;
  let endMs = startMs + STEP_MS;
  while (isSameDate(startMs - STEP_MS)) startMs -= STEP_MS;
  while (isSameDate(endMs)) endMs += STEP_MS;
  const [startsAt, endsAt] = [new Date(startMs).toISOString(), new Date(endMs).toISOString()];
  return { date, startsAt, endsAt, earliest: addDays(date, -1), latest: shifted(endsAt, DAY_MS) };
}

const daysByZone = new Map<string, UserDay>();

export function userDay(now: Date, timeZone: string): UserDay {
  const [zone, instant] = [timeZone.toLowerCase(), now.toISOString()];
  const known = daysByZone.get(zone);
  if (known && known.startsAt <= instant && instant < known.endsAt) return known;
  const day = dayAround(now.getTime(), timeZone);
  daysByZone.set(zone, day);
  return day;
}

/**
 * Whether what was done at `timeColumn`, on the user's date of that moment in `dateColumn`, counts toward `day`.
 * A change of zone begins no new day: going east leaves the time since midnight, and going west leaves the date.
 * What a wrong clock dated far ahead counts toward no day until then.
 */
export function countsToward(day: UserDay, timeColumn: string, dateColumn: string): Expression<SqlBool> {
  const [time, date] = [sql.ref(timeColumn), sql.ref(dateColumn)];
  return sql`(${time} between ${day.earliest} and ${day.latest} and (${time} >= ${day.startsAt} or ${date} >= ${day.date}))`;
}
