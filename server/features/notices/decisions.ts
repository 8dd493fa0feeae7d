import type { Context } from '../../platform/context';
import type { Db, Row } from '../../platform/database/tables';
import { MINUTE_MS, shifted, type Timestamp } from '../../platform/time';
import { hasMoneyLeft, queueMoneyLeft } from './closing';
import { decisionLetter } from './decisionLetter';
import { deliverTo, findAddressee, type Outcome } from './deliver';
import { moneyLeftLetter } from './letters';
import { TIME_TO_UNDO_MS } from './queue';

const BETWEEN_MAILS_MS = 15 * MINUTE_MS;
const MOST_GATHERED = 500;

/** A mail gathers every waiting decision, so it waits until the latest has had its time to be undone. */
async function awaitedUndo(db: Db, userId: string, now: Date): Promise<Timestamp | null> {
  const latest = await db
    .selectFrom('notices')
    .select('createdAt')
    .where('userId', '=', userId)
    .where('kind', '=', 'decision')
    .where((notice) => notice.between('createdAt', shifted(now, 1 - TIME_TO_UNDO_MS), shifted(now, TIME_TO_UNDO_MS)))
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  return latest ? shifted(latest.createdAt, TIME_TO_UNDO_MS) : null;
}

/** Only its holder mails this user about decisions, in any process. Gives the time of the next turn if it is not yet. */
async function awaitedTurn(db: Db, userId: string, now: Date): Promise<Timestamp | null> {
  const nextAt = shifted(now, BETWEEN_MAILS_MS);
  const taken = await db
    .insertInto('decisionMails')
    .values({ userId, nextAt })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ nextAt })
        // One that is further off than any wait was set by a wrong clock.
        .where((turn) =>
          turn('decisionMails.nextAt', '<=', now.toISOString()).or(
            'decisionMails.nextAt',
            '>',
            shifted(nextAt, BETWEEN_MAILS_MS),
          ),
        ),
    )
    .returning('userId')
    .executeTakeFirst();
  if (taken) return null;
  const turn = await db.selectFrom('decisionMails').select('nextAt').where('userId', '=', userId).executeTakeFirst();
  return turn?.nextAt ?? nextAt;
}

async function gather(db: Db, userId: string): Promise<{ noticeIds: string[]; decided: Row<'submissions'>[] }> {
  const rows = await db
    .selectFrom('notices')
    .innerJoin('submissions', 'submissions.id', 'notices.subject')
    .selectAll('submissions')
    .select('notices.id as noticeId')
    .where('notices.userId', '=', userId)
    .where('notices.kind', '=', 'decision')
    .orderBy('notices.createdAt')
    .limit(MOST_GATHERED)
    .execute();
  // One that is pending again gets a new notice with its next decision, and one that was corrected has been seen.
  const standing = rows.filter(
    ({ status, replacedBy }) => status === 'approved' || (status === 'rejected' && !replacedBy),
  );
  return {
    noticeIds: rows.map(({ noticeId }) => noticeId),
    decided: [...new Map(standing.map((row) => [row.id, row])).values()],
  };
}

/** Sends one mail for all of the user's waiting decisions, as they stand now. */
export async function tellDecisions(context: Context, notice: Row<'notices'>): Promise<Outcome> {
  const { db, now } = context;
  const userId = notice.userId as string;
  const until = (await awaitedUndo(db, userId, now())) ?? (await awaitedTurn(db, userId, now()));
  if (until) return { until };

  const { noticeIds, decided } = await gather(db, userId);
  const to = await findAddressee(context, userId);
  const isMoneyNews = decided.some(({ status }) => status === 'approved') && hasMoneyLeft(to, now());
  const canWithdraw = isMoneyNews && !to.user.suspendedAt;
  const isWanted = decided.length > 0 && to.user.mailsDecisions === 1 && !to.user.deletionRequestedAt;
  // Money approved after claims have closed is told even to those who have turned decisions off.
  const letter = isWanted ? decisionLetter(to, decided, canWithdraw) : canWithdraw && moneyLeftLetter(to);
  const outcome = letter ? await deliverTo(context, to, letter, noticeIds.join()) : 'needless';

  const mayHaveGone = outcome === 'sent' || outcome === 'unacknowledged';
  await db.transaction().execute(async (trx) => {
    if (outcome === 'sent' || outcome === 'needless') {
      if (isMoneyNews && !canWithdraw) await queueMoneyLeft(trx, userId, now());
      await trx
        .deleteFrom('notices')
        .where('id', 'in', [notice.id, ...noticeIds])
        .execute();
    }
    const nextAt = shifted(now(), mayHaveGone ? BETWEEN_MAILS_MS : 0);
    await trx.updateTable('decisionMails').set({ nextAt }).where('userId', '=', userId).execute();
  });
  return outcome;
}
