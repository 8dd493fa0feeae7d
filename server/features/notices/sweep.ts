import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/tables';
import type { MailJobKind } from '../../platform/database/tables/jobs';
import { jobSweep } from '../../platform/jobs/jobSweep';
import type { Job } from '../../platform/jobs/jobs';
import { isAnyReady } from '../../platform/jobs/leases';
import type { JobHandler, JobOutcome } from '../../platform/jobs/runJob';
import { DAY_MS, HOUR_MS, SECOND_MS, shifted } from '../../platform/time';
import { isWithinPace } from './pace';
import { dropNotices, MAIL_JOBS } from './queue';
import { tell } from './tell';

const GIVEN_UP_AFTER_MS = 3 * DAY_MS;

/** When each server last logged that mail is held back. */
const warnedAtMs = new WeakMap<Context, number>();

/** A refusal may be the mail server's mistake, so it is believed only after days. */
async function afterRefusal({ db, log, now }: Context, notice: Row<'notices'>): Promise<JobOutcome> {
  const { id, kind, userId, refusedSince } = notice;
  if (!refusedSince) {
    await db.updateTable('notices').set({ refusedSince: now().toISOString() }).where('id', '=', id).execute();
  }
  if (!refusedSince || refusedSince > shifted(now(), -GIVEN_UP_AFTER_MS)) return 'put off';
  log.error({ userId, kind }, 'A notice was refused for days, and has been given up');
  await dropNotices(db, { ids: [id] });
  return 'done';
}

async function send(context: Context, { subject: id }: Job): Promise<JobOutcome> {
  const notice = await context.db.selectFrom('notices').selectAll().where('id', '=', id).executeTakeFirst();
  if (!notice) return 'done';
  const outcome = await tell(context, notice);
  if (typeof outcome === 'object') return outcome;
  if (outcome === 'refused') return afterRefusal(context, notice);
  if (outcome === 'deferred') return 'put off';
  if (outcome !== 'sent' && outcome !== 'needless') return 'outage';
  await dropNotices(context.db, { ids: [id] });
  return 'done';
}

async function isTurnOf(context: Context, kind: MailJobKind): Promise<boolean> {
  const { db, log, now } = context;
  if (!(await isAnyReady(db, kind, now()))) return false;
  for (const before of MAIL_JOBS.slice(0, MAIL_JOBS.indexOf(kind))) {
    if (await isAnyReady(db, before, now())) return false;
  }
  if (await isWithinPace(context, kind)) return true;
  if (Math.abs(now().getTime() - (warnedAtMs.get(context) ?? 0)) > HOUR_MS) {
    warnedAtMs.set(context, now().getTime());
    log.warn({ kind }, "Notices wait, to leave room for codes. If the provider's quota is larger, set MAIL_PER_DAY");
  }
  return false;
}

const handlers = MAIL_JOBS.map(
  (kind): JobHandler => ({ kind, run: send, isPossible: (context) => isTurnOf(context, kind) }),
);

export const mailSweep = jobSweep('mail', 2 * SECOND_MS, handlers);
