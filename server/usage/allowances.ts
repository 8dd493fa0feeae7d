import { dateInZone } from '../../src/utils/domain/calendarDate';
import type { User } from '../../src/utils/domain/schemas/account';
import { countOf } from '../../src/utils/domain/wording';
import type { Context } from '../context';
import type { Db } from '../database/tables';
import { sha256 } from '../hash';
import { ApiError } from '../http/apiError';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, shifted, type Timestamp } from '../time';

/** Counts live in the database, so that every process shares them and a restart resets nothing. */
async function count(db: Db, key: string, windowMs: number, now: Date): Promise<{ used: number; resetsAt: Timestamp }> {
  const fresh = { used: 1, resetsAt: shifted(now, windowMs) };
  return (
    db
      .insertInto('usageCounts')
      // Hashed, because a key may hold an e-mail or network address.
      .values({ key: sha256(key), ...fresh })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((row) => {
          const isRunning = row('usageCounts.resetsAt', '>', now.toISOString());
          return {
            used: row
              .case()
              .when(isRunning)
              .then(row('usageCounts.used', '+', 1))
              .else(fresh.used)
              .end(),
            resetsAt: row.case().when(isRunning).then(row.ref('usageCounts.resetsAt')).else(fresh.resetsAt).end(),
          };
        }),
      )
      .returning(['used', 'resetsAt'])
      .executeTakeFirstOrThrow()
  );
}

function tooMany(refusal: string, waitMs: number): ApiError {
  const wait =
    waitMs > HOUR_MS ? countOf(Math.ceil(waitMs / HOUR_MS), 'hour') : countOf(Math.ceil(waitMs / MINUTE_MS), 'minute');
  return new ApiError('rate_limited', `${refusal} Try again in ${wait}.`, {
    retryAfterSeconds: Math.ceil(waitMs / SECOND_MS),
  });
}

type Allowance = { key: string; most: number; windowMs: number; refusal: string };

/** The window opens at its first use. */
export async function spendAllowance(db: Db, { key, most, windowMs, refusal }: Allowance, now: Date): Promise<void> {
  const { used, resetsAt } = await count(db, key, windowMs, now);
  if (used > most) throw tooMany(refusal, Date.parse(resetsAt) - now.getTime());
}

export async function returnAllowance(db: Db, key: string): Promise<void> {
  await db
    .updateTable('usageCounts')
    .set((row) => ({ used: row('used', '-', 1) }))
    .where('key', '=', sha256(key))
    .execute();
}

function msUntilTomorrow(now: Date, timeZone: string): number {
  // Every zone's midnight falls on a quarter hour.
  const step = 15 * MINUTE_MS;
  const today = dateInZone(now, timeZone);
  let next = (Math.floor(now.getTime() / step) + 1) * step;
  while (dateInZone(new Date(next), timeZone) === today) next += step;
  return next - now.getTime();
}

/** Counts by the user's own date. The count is kept for as long as it is that date anywhere. */
export async function spendDailyAllowance({ db, now }: Context, user: User, noun: string, most: number): Promise<void> {
  const { used } = await count(db, `${noun} ${user.id} ${dateInZone(now(), user.timeZone)}`, 3 * DAY_MS, now());
  if (used > most) throw tooMany(`The limit is ${countOf(most, noun)} a day.`, msUntilTomorrow(now(), user.timeZone));
}

export async function removeExpiredCounts({ db, now }: Context): Promise<void> {
  await db.deleteFrom('usageCounts').where('resetsAt', '<=', now().toISOString()).execute();
}
