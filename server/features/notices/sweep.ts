import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/tables';
import { HOUR_MS, MINUTE_MS, SECOND_MS, shifted } from '../../platform/time';
import type { Outcome } from './deliver';
import { tell } from './tell';

type Notice = Row<'notices'>;

const BATCH = 20;
/** Longer than a try can take. A notice whose process was killed is taken up again after this. */
const LEASE_MS = 5 * MINUTE_MS;
/** An outage is tried again for ever, and a mail that was refused for about three days. */
const AFTER_OUTAGE = { firstMs: 10 * SECOND_MS, longestMs: 15 * MINUTE_MS };
const AFTER_REFUSAL = { firstMs: MINUTE_MS, longestMs: 6 * HOUR_MS };
const MOST_REFUSALS = 20;

function findDue({ db, now }: Context): Promise<Notice[]> {
  // One that is booked further ahead than any wait was booked by a wrong clock.
  const latestBooking = shifted(now(), 2 * AFTER_REFUSAL.longestMs);
  return (
    db
      .selectFrom('notices')
      .selectAll()
      .where((notice) => notice('dueAt', '<=', now().toISOString()).or('dueAt', '>', latestBooking))
      // Closing mails everyone at once, and must not hold up word of a new bank account.
      .orderBy(sql`kind = 'money_left'`)
      .orderBy('dueAt')
      .limit(BATCH)
      .execute()
  );
}

/** Of two processes that find a notice due, one gets it. */
async function lease({ db, now }: Context, { id, dueAt }: Notice): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('notices')
    .set({ dueAt: shifted(now(), LEASE_MS) })
    .where('id', '=', id)
    .where('dueAt', '=', dueAt)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Null when the notice is done with. */
function nextTry({ tries, refusals }: Notice, outcome: Outcome, now: Date): Partial<Notice> | null {
  const after = ({ firstMs, longestMs }: typeof AFTER_OUTAGE, count: number): string =>
    shifted(now, Math.min(firstMs * 2 ** count, longestMs));
  if (typeof outcome === 'object') return { dueAt: outcome.until };
  if (outcome === 'outage' || outcome === 'deferred') return { tries: tries + 1, dueAt: after(AFTER_OUTAGE, tries) };
  if (outcome === 'sent' || outcome === 'needless' || refusals + 1 >= MOST_REFUSALS) return null;
  return { refusals: refusals + 1, dueAt: after(AFTER_REFUSAL, refusals) };
}

async function attempt(context: Context, notice: Notice): Promise<Outcome> {
  const { db, log, now } = context;
  const outcome = await tell(context, notice);
  const changes = nextTry(notice, outcome, now());
  if (changes) await db.updateTable('notices').set(changes).where('id', '=', notice.id).execute();
  else await db.deleteFrom('notices').where('id', '=', notice.id).execute();
  if (!changes && outcome === 'refused') {
    log.error({ userId: notice.userId, kind: notice.kind }, 'A notice was refused for days, and has been given up');
  }
  return outcome;
}

/** Sends the notices that are due. An outage ends the pass, since the rest would fare no better. */
export async function sendNotices(context: Context, stopping?: AbortSignal, progressed?: () => void): Promise<void> {
  for (let due = await findDue(context); due.length > 0; due = await findDue(context)) {
    for (const notice of due) {
      if (stopping?.aborted) return;
      if ((await lease(context, notice)) && (await attempt(context, notice)) === 'outage') return;
      progressed?.();
    }
  }
}
