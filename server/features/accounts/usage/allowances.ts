import { sql } from 'kysely';
import type { User } from '../../../../src/utils/domain/schemas/account';
import { countOf } from '../../../../src/utils/domain/wording/wording';
import type { Context } from '../../../platform/context';
import { prepared } from '../../../platform/database/prepared';
import type { Db } from '../../../platform/database/tables';
import { sha256 } from '../../../platform/hash';
import { ApiError } from '../../../platform/http/apiError';
import { HOUR_MS, MINUTE_MS, SECOND_MS, shifted, type Timestamp } from '../../../platform/time';
import { countsToward, type UserDay, userDay } from './userDay';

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
          // A window that ends far later than a new one would was opened by a wrong clock.
          const isRunning = row('usageCounts.resetsAt', '>', now.toISOString()).and(
            'usageCounts.resetsAt',
            '<',
            shifted(now, 2 * windowMs),
          );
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

export function tooMany(refusal: string, waitMs: number): ApiError {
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

type DailyAllowance = {
  noun: string;
  most: number;
  /** How much this use takes. One by default. */
  amount?: number;
  /** The limit in words, where it is not a count of `noun`. */
  limitText?: string;
};

type DailyUse = { userId: string; noun: string; day: UserDay; amount: number; mostBefore: number };

const addDailyUse = prepared((db, { userId, noun, day, amount, mostBefore }: DailyUse) => {
  const isSameDay = countsToward(day, 'dailyUsage', 'lastUsedAt');
  const usedBefore = sql<number>`case when ${isSameDay} then "dailyUsage".used else 0 end`;
  const later = (column: 'localDate' | 'dayEndsAt') => {
    const [stored, given] = [sql.id('dailyUsage', column), sql.id('excluded', column)];
    return sql<string>`case when ${isSameDay} and ${stored} > ${given} then ${stored} else ${given} end`;
  };
  return db
    .insertInto('dailyUsage')
    .values({ userId, noun, localDate: day.date, dayEndsAt: day.endsAt, lastUsedAt: day.now, used: amount })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'noun'])
        .doUpdateSet({
          localDate: later('localDate'),
          dayEndsAt: later('dayEndsAt'),
          lastUsedAt: day.now,
          used: sql`${usedBefore} + excluded.used`,
        })
        .where(usedBefore, '<=', mostBefore),
    )
    .returning('used');
});

/** Counts by the user's own day. A use that does not fit is refused, and takes nothing. */
export async function spendDailyAllowance(
  { db, now }: Pick<Context, 'db' | 'now'>,
  user: Pick<User, 'id' | 'timeZone'>,
  { noun, most, amount = 1, limitText = countOf(most, noun) }: DailyAllowance,
): Promise<void> {
  const day = userDay(now(), user.timeZone);
  const [spent] = await addDailyUse(db, { userId: user.id, noun, day, amount, mostBefore: most - amount });
  if (!spent) throw tooMany(`The limit is ${limitText} a day.`, Date.parse(day.endsAt) - now().getTime());
}

/** For a use that came to nothing through the server's own fault. */
export async function returnDailyAllowance(db: Db, userId: string, noun: string, amount: number): Promise<void> {
  await db
    .updateTable('dailyUsage')
    .set((row) => ({ used: row('used', '-', amount) }))
    .where('userId', '=', userId)
    .where('noun', '=', noun)
    .where('used', '>=', amount)
    .execute();
}

export async function removeExpiredCounts({ db, now }: Context): Promise<void> {
  await db.deleteFrom('usageCounts').where('resetsAt', '<=', now().toISOString()).execute();
}
