import type { Context } from '../../platform/context';
import type { Db, Row } from '../../platform/database/tables';
import { MINUTE_MS, shifted, type Timestamp } from '../../platform/time';
import { hasMoneyLeft, queueMoneyLeft } from './closing';
import { type Decided, decisionLetter } from './decisionLetter';
import { deliverTo, findAddressee, type Outcome } from './deliver';
import { type Addressee, moneyLeftLetter } from './letters';
import { dropNotices, TIME_TO_UNDO_MS } from './queue';
import { repaidCents } from './toldOfMoney';

const BETWEEN_MAILS_MS = 15 * MINUTE_MS;
const MOST_GATHERED = 500;
const GATHERED = ['decision', 'reopened'] as const;

/** A mail gathers every waiting decision, so it waits until the latest has had its time to be undone. */
async function awaitedUndo(db: Db, userId: string, now: Date): Promise<Timestamp | null> {
  const latest = await db
    .selectFrom('notices')
    .select('createdAt')
    .where('userId', '=', userId)
    .where('kind', 'in', GATHERED)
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

function canBeWorded(to: Addressee, submission: Decided): boolean {
  try {
    return Boolean(decisionLetter(to, [submission], false));
  } catch {
    return false;
  }
}

type Gathered = { noticeIds: string[]; decided: Decided[] };

function itemsOf(db: Db, submissionId: string): Promise<Decided['items']> {
  return db
    .selectFrom('items')
    .select(['productName', 'declined'])
    .where('submissionId', '=', submissionId)
    .orderBy('position')
    .execute();
}

/** One that was corrected has been seen. One that is pending again is news only if its approval was told. */
function isNews({ status, replacedBy, wasToldApproved }: Decided): boolean {
  if (status === 'pending') return wasToldApproved;
  return status === 'approved' || (status === 'rejected' && !replacedBy);
}

async function gather(db: Db, to: Addressee, ownId: string): Promise<Gathered> {
  const waiting = await db
    .selectFrom('notices')
    .innerJoin('submissions', 'submissions.id', 'notices.subject')
    .selectAll('submissions')
    .select(['notices.id as noticeId', 'notices.kind as noticeKind', repaidCents('submissions')])
    .where('notices.userId', '=', to.user.id)
    .where('notices.kind', 'in', GATHERED)
    .orderBy('notices.createdAt')
    .orderBy('notices.kind')
    .limit(MOST_GATHERED)
    .execute();

  const gathered: Gathered = { noticeIds: [], decided: [] };
  for (const first of waiting) {
    const rows = waiting.filter(({ id }) => id === first.id);
    if (first !== rows[0]) continue;
    // The notice of an approval that has not been told would still be waiting, ahead of its reopening's.
    const submission = {
      ...first,
      wasToldApproved: first.noticeKind === 'reopened',
      items: await itemsOf(db, first.id),
    };
    const noticeIds = rows.map(({ noticeId }) => noticeId);
    // A damaged one fails in its own job alone.
    if (!noticeIds.includes(ownId) && !canBeWorded(to, submission)) continue;
    gathered.noticeIds.push(...noticeIds);
    if (isNews(submission)) gathered.decided.push(submission);
  }
  return gathered;
}

async function mailDecisions(context: Context, userId: string, ownId: string): Promise<Outcome> {
  const { db, now } = context;
  const to = await findAddressee(context, userId);
  const { noticeIds, decided } = await gather(db, to, ownId);
  const isMoneyNews = decided.some(({ status }) => status === 'approved') && hasMoneyLeft(to, now());
  const canWithdraw = isMoneyNews && !to.user.suspendedAt;
  const isWanted = decided.length > 0 && to.user.mailsDecisions === 1 && !to.user.deletionRequestedAt;
  // Money approved after claims have closed is told even to those who have turned decisions off.
  const letter = isWanted ? decisionLetter(to, decided, canWithdraw) : canWithdraw && moneyLeftLetter(to);
  const outcome = letter ? await deliverTo(context, to, letter, noticeIds.join()) : 'needless';

  if (outcome !== 'sent' && outcome !== 'needless') return outcome;
  await db.transaction().execute(async (trx) => {
    if (isMoneyNews && !canWithdraw) await queueMoneyLeft(trx, userId, now());
    await dropNotices(trx, { ids: [ownId, ...noticeIds] });
  });
  return outcome;
}

/** Sends one mail for all of the user's waiting decisions, as they stand now. */
export async function tellDecisions(context: Context, notice: Row<'notices'>): Promise<Outcome> {
  const { db, now } = context;
  const userId = notice.userId as string;
  const until = (await awaitedUndo(db, userId, now())) ?? (await awaitedTurn(db, userId, now()));
  if (until) return { until };

  let outcome: Outcome | undefined;
  try {
    outcome = await mailDecisions(context, userId, notice.id);
    return outcome;
  } finally {
    const nextAt = shifted(now(), outcome === 'sent' ? BETWEEN_MAILS_MS : 0);
    await db.updateTable('decisionMails').set({ nextAt }).where('userId', '=', userId).execute();
  }
}
