import { randomUUID } from 'node:crypto';
import type { Trx } from '../../platform/database/tables';
import type { BudgetAlert } from '../../platform/database/tables/money';
import { SECOND_MS, shifted } from '../../platform/time';

export type NewNotice =
  /** `subject` is the id of the submission or payout, the bank account's last four digits, or the passkey's name. */
  | { kind: 'decision' | 'payout_paid' | 'payout_failed' | 'bank_account' | 'passkey'; userId: string; subject: string }
  | { kind: 'money_left'; userId: string }
  /** `subject` is the two claims' ids, with a space between. */
  | { kind: 'paid_twin'; subject: string }
  | { kind: BudgetAlert };

/** Gives a reviewer time to undo a slip before it is mailed. */
export const TIME_TO_UNDO_MS = 15 * SECOND_MS;

/** Belongs in the transaction of the event that it tells of. A sweep sends it. */
export async function queueNotice(trx: Trx, notice: NewNotice, now: Date): Promise<void> {
  const dueAt = shifted(now, notice.kind === 'decision' ? TIME_TO_UNDO_MS : 0);
  await trx
    .insertInto('notices')
    .values({ id: randomUUID(), ...notice, createdAt: now.toISOString(), dueAt })
    .execute();
}

export async function forgetNotices(trx: Trx, userId: string): Promise<void> {
  await trx.deleteFrom('notices').where('userId', '=', userId).execute();
  await trx.deleteFrom('decisionMails').where('userId', '=', userId).execute();
}
