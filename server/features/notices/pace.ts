import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/tables';
import type { MailJobKind } from '../../platform/database/tables/jobs';
import type { MailEvent } from '../../platform/database/tables/money';
import type { MailFault } from '../../platform/services/mailFaults';
import { DAY_MS, HOUR_MS, MINUTE_MS, shifted, type Timestamp } from '../../platform/time';

// Codes and notices share the mail provider's daily quota, and without a code no one can sign in. So notices give way.
// The counts are in the database for every process to see, and each process can pass a mark by the one mail in hand.

type Pace = {
  /** It goes while all notices together have used less than this share of what the day's codes have left. */
  dayShare: number;
  /** Likewise within the clock's hour. */
  hourShare: number;
  /** How long it stops once the provider has said that a limit is reached. */
  restMs: Record<'over quota' | 'throttled', number>;
};

const ANY_SHARE = Number.POSITIVE_INFINITY;
/** A quota comes back over a day, and codes are to have all of it. */
const LONG_REST_MS = { 'over quota': DAY_MS, throttled: 10 * MINUTE_MS };

const PACES: Record<MailJobKind, Pace> = {
  'urgent mail': {
    dayShare: ANY_SHARE,
    hourShare: ANY_SHARE,
    restMs: { 'over quota': 3 * HOUR_MS, throttled: MINUTE_MS },
  },
  mail: { dayShare: 1 / 2, hourShare: ANY_SHARE, restMs: LONG_REST_MS },
  // Each leads to about three more: a code, word of a bank account, and word of the payout.
  'closing mail': { dayShare: 1 / 4, hourShare: 1 / 48, restMs: LONG_REST_MS },
};

function hourOf(instant: Timestamp): string {
  return instant.slice(0, 'YYYY-MM-DDTHH'.length);
}

/** It never rejects, since what it counts has happened either way. */
export async function countMail({ db, log, now }: Context, outcome: MailEvent | MailFault): Promise<void> {
  if (outcome === 'outage' || outcome === 'deferred' || outcome === 'refused') return;
  if (outcome === 'over quota') log.error("The mail provider's quota is spent. Notices wait, and codes are tried");
  const lastAt = now().toISOString();
  await db
    .insertInto('mailCounts')
    .values({ hour: hourOf(lastAt), event: outcome, count: 1, lastAt })
    .onConflict((conflict) =>
      conflict.columns(['hour', 'event']).doUpdateSet((row) => ({ count: row('mailCounts.count', '+', 1), lastAt })),
    )
    .execute()
    .catch((error: unknown) => log.warn({ err: error }, 'A mail could not be counted'));
}

function total(counts: Row<'mailCounts'>[], wanted: MailEvent): number {
  return counts.reduce((sum, { event, count }) => (event === wanted ? sum + count : sum), 0);
}

export async function isWithinPace({ db, now, settings }: Context, kind: MailJobKind): Promise<boolean> {
  if (!settings.mail) return true;
  const { dayShare, hourShare, restMs } = PACES[kind];
  const at = now().toISOString();
  // Hours that are still to come were counted by a wrong clock.
  const counts = await db
    .selectFrom('mailCounts')
    .selectAll()
    .where((row) => row.between('hour', hourOf(shifted(at, -DAY_MS)), hourOf(at)))
    .execute();
  const isResting = counts.some(
    ({ event, lastAt }) => (event === 'over quota' || event === 'throttled') && at < shifted(lastAt, restMs[event]),
  );
  if (isResting) return false;
  if (dayShare === ANY_SHARE) return true;

  const [quota, codes] = [settings.mailPerDay, total(counts, 'code')];
  // A provider that has taken more codes than that has a larger quota than the setting says.
  const left = codes > quota ? quota : quota - codes;
  const thisHour = counts.filter(({ hour }) => hour === hourOf(at));
  return total(counts, 'notice') < left * dayShare && total(thisHour, 'notice') < left * hourShare;
}

export async function removeOldMailCounts({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('mailCounts')
    .where('hour', '<', hourOf(shifted(now(), -DAY_MS)))
    .execute();
}
