import { addDays, type CalendarDate, dateInZone, formatDate } from '../../../../src/utils/domain/calendarDate';
import { LIMITS } from '../../../../src/utils/domain/limits';
import { DAYS_AFTER_REJECTION } from '../../../../src/utils/domain/submissions/corrections';
import { countOf } from '../../../../src/utils/domain/wording/wording';
import type { Db, Row } from '../../../platform/database/tables';
import { findJob } from '../../../platform/jobs/jobs';
import { OperatorError } from '../../../platform/operatorError';
import type { Timestamp } from '../../../platform/time';
import { linksOf } from '../../accounts/links/links';

// A write-off leaves no advance for a reward to pay off, so a lost receipt that is approved after it is paid twice.

/** A shopper chooses their time zone, so their calendar can be a day ahead of UTC at first and a day behind at last. */
const DAYS_FOR_TIME_ZONES = 2;

type Wait = { cause: string; endsOn: CalendarDate };

function waitsAfter(instants: { at: Timestamp | null }[], days: number, cause: string): Wait[] {
  const endOf = (at: Timestamp) => addDays(dateInZone(new Date(at), 'UTC'), days + DAYS_FOR_TIME_ZONES + 1);
  return instants.flatMap(({ at }) => (at ? { cause, endsOn: endOf(at) } : []));
}

/** A receipt is no later than the transfer that paid for it, and that is no later than any move of its advance. */
async function advanceRecordedAt(db: Db, userId: string): Promise<{ at: Timestamp }[]> {
  const sent = db.selectFrom('payouts').where('userId', '=', userId).where('providerRef', 'is not', null);
  const moved = db.selectFrom('advanceMoves').where('toUserId', '=', userId);
  return sent.select('createdAt as at').unionAll(moved.select('createdAt as at')).execute();
}

function refuse(why: string): never {
  throw new OperatorError(`Nothing was written off, since ${why}.`);
}

/** Any submission counts, whatever it shows, since a correction can bring another receipt under its dates. */
export async function refuseEarlyWriteOff(
  db: Db,
  { id, deletedAt }: Pick<Row<'users'>, 'id' | 'deletedAt'>,
  now: Date,
): Promise<void> {
  const aliases = await linksOf(db, id).where('own.kind', '=', 'mailbox').select('other.userId').execute();
  const submissions = await db
    .selectFrom('submissions')
    .select(['status', 'reviewedAt as at'])
    .where('userId', 'in', [id, ...aliases.map(({ userId }) => userId)])
    .where('status', 'in', ['pending', 'rejected'])
    .where('replacedBy', 'is', null)
    .execute();
  const rejected = submissions.filter(({ status }) => status === 'rejected');

  const [longest] = [
    ...waitsAfter(await advanceRecordedAt(db, id), LIMITS.receiptAgeDays, 'a lost receipt could still be claimed'),
    ...waitsAfter(
      rejected,
      DAYS_AFTER_REJECTION.claim,
      'a rejected submission at its mailbox could still be corrected',
    ),
    // An erased account has no aliases to look at. The daily reconciling passes its advance to any that it had.
    ...waitsAfter([{ at: deletedAt }], 0, "this deleted account's advance may yet follow its mailbox to another"),
  ].sort((one, other) => other.endsOn.localeCompare(one.endsOn));
  if (longest && longest.endsOn > dateInZone(now, 'UTC')) {
    refuse(`${longest.cause}. Run settle again on ${formatDate(longest.endsOn)} (UTC)`);
  }

  const pendingCount = submissions.length - rejected.length;
  if (pendingCount > 0) {
    const waiting = `${countOf(pendingCount, 'submission')} waiting for review`;
    refuse(`its mailbox has ${waiting}, which may pay off the advance. Run settle again after that`);
  }
  for (const { userId } of aliases) {
    if (!(await findJob(db, 'follow advance', userId))) continue;
    refuse('any rewards of another account at its mailbox have yet to be set against it. A running server does that');
  }
}
