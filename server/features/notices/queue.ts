import { randomUUID } from 'node:crypto';
import type { Db, Row, Trx } from '../../platform/database/tables';
import type { MailJobKind } from '../../platform/database/tables/jobs';
import type { BudgetAlert, NoticeKind } from '../../platform/database/tables/money';
import { dropJobs, stageJobs } from '../../platform/jobs/jobs';
import { SECOND_MS, shifted } from '../../platform/time';

export type NewNotice =
  /** `subject` is the id of the submission or payout, the bank account's last four digits, or the passkey's name. */
  | {
      kind: 'decision' | 'reopened' | 'payout_paid' | 'payout_failed' | 'bank_account' | 'passkey';
      userId: string;
      subject: string;
    }
  /** `subject` is the address that the account has left, to which the mail goes. */
  | { kind: 'old_address'; userId: string; subject: string }
  | { kind: 'money_left' | 'suspended' | 'restored' | 'new_address'; userId: string }
  /** `subject` is the two claims' ids, with a space between. */
  | { kind: 'paid_twin'; subject: string }
  | { kind: BudgetAlert };

/** Gives a reviewer time to undo a slip before it is mailed. */
export const TIME_TO_UNDO_MS = 15 * SECOND_MS;

const UNDOABLE: NoticeKind[] = ['decision', 'reopened', 'suspended', 'restored'];

const DROPPED_AT_ONCE = 500;

/** In the order in which they go. */
export const MAIL_JOBS: MailJobKind[] = ['urgent mail', 'mail', 'closing mail'];

/** What is urgent lets its reader stop a loss. */
const JOB_OF: Record<NoticeKind, MailJobKind> = {
  bank_account: 'urgent mail',
  passkey: 'urgent mail',
  new_address: 'urgent mail',
  old_address: 'urgent mail',
  paid_twin: 'urgent mail',
  budget_low: 'urgent mail',
  budget_spent: 'urgent mail',
  decision: 'mail',
  reopened: 'mail',
  suspended: 'mail',
  restored: 'mail',
  payout_paid: 'mail',
  payout_failed: 'mail',
  money_left: 'closing mail',
};

export function stageNotices(trx: Trx, notices: Pick<Row<'notices'>, 'id' | 'kind'>[], now: Date): Promise<void> {
  const jobs = notices.map(({ id, kind }) => ({
    kind: JOB_OF[kind],
    subject: id,
    dueAt: UNDOABLE.includes(kind) ? shifted(now, TIME_TO_UNDO_MS) : null,
  }));
  return stageJobs(trx, jobs, now);
}

/** Belongs in the transaction of the event that it tells of. A job sends it. */
export async function queueNotice(trx: Trx, notice: NewNotice, now: Date): Promise<void> {
  const row = { id: randomUUID(), ...notice, createdAt: now.toISOString() };
  await trx.insertInto('notices').values(row).execute();
  await stageNotices(trx, [row], now);
}

type Chosen = { kinds?: NoticeKind[]; userIds?: string[]; ids?: string[] };

/** Drops the waiting notices that match all that is given, and their jobs. */
export async function dropNotices(db: Db, { kinds, userIds, ids }: Chosen): Promise<void> {
  if ([kinds, userIds, ids].some((list) => list?.length === 0)) return;
  let removal = db.deleteFrom('notices');
  if (kinds) removal = removal.where('kind', 'in', kinds);
  if (userIds) removal = removal.where('userId', 'in', userIds);
  if (ids) removal = removal.where('id', 'in', ids);
  const dropped = await removal.returning(['id', 'kind']).execute();

  for (const jobKind of MAIL_JOBS) {
    const subjects = dropped.filter(({ kind }) => JOB_OF[kind] === jobKind).map(({ id }) => id);
    while (subjects.length > 0) await dropJobs(db, jobKind, subjects.splice(0, DROPPED_AT_ONCE));
  }
}

export async function forgetNotices(trx: Trx, userId: string): Promise<void> {
  await dropNotices(trx, { userIds: [userId] });
  await trx.deleteFrom('decisionMails').where('userId', '=', userId).execute();
}
