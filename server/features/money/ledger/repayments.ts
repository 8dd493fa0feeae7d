import type { Db, Trx } from '../../../platform/database/tables';
import type { Timestamp } from '../../../platform/time';
import { repaidCents } from '../../notices/toldOfMoney';

// Which rewards and returns went to an advance, so that none is said to be in a balance. No balance depends on it.

export async function addRepayment(trx: Trx, subjectId: string, amountCents: number): Promise<void> {
  await trx
    .insertInto('repayments')
    .values({ subjectId, amountCents })
    .onConflict((conflict) =>
      conflict
        .column('subjectId')
        .doUpdateSet((row) => ({ amountCents: row('repayments.amountCents', '+', amountCents) })),
    )
    .execute();
}

export async function dropRepayment(trx: Trx, subjectId: string): Promise<void> {
  await trx.deleteFrom('repayments').where('subjectId', '=', subjectId).execute();
}

type Credit = { id: string; cents: number; repaidCents: number };

function latestCredits(trx: Trx, userId: string): Promise<Credit[]> {
  const approvals = trx
    .selectFrom('submissions')
    .select(['id', 'rewardCents as cents', 'reviewedAt as at', repaidCents('submissions')])
    .where('userId', '=', userId)
    .where('status', '=', 'approved');
  const returns = trx
    .selectFrom('payouts')
    .select(['id', 'amountCents as cents', 'failedAt as at', repaidCents('payouts')])
    .where('userId', '=', userId)
    .where('status', '=', 'failed');
  return approvals.unionAll(returns).orderBy('at', 'desc').execute();
}

/** What a balance pays of another account's advance is counted against what came into it last. */
export async function repayFromLatest(trx: Trx, userId: string, amountCents: number): Promise<void> {
  let leftCents = amountCents;
  for (const credit of await latestCredits(trx, userId)) {
    const cents = Math.min(leftCents, credit.cents - credit.repaidCents);
    if (cents > 0) await addRepayment(trx, credit.id, cents);
    leftCents -= cents;
  }
}

/** The other way, for money that comes back into the balance because that advance was never paid after all. */
export async function giveBackToLatest(trx: Trx, userId: string, amountCents: number): Promise<void> {
  let leftCents = amountCents;
  for (const credit of await latestCredits(trx, userId)) {
    const cents = Math.min(leftCents, credit.repaidCents);
    if (cents === 0) continue;
    await (cents === credit.repaidCents ? dropRepayment(trx, credit.id) : addRepayment(trx, credit.id, -cents));
    leftCents -= cents;
  }
}

/** What has become of a submission's reward, beyond what its status says. */
export function rewardHistory(db: Db, id: string): Promise<{ repaidCents: number; reopenedAt: Timestamp | null }> {
  const takenBack = db
    .selectFrom('ledger')
    .select('createdAt')
    .where('subjectId', '=', id)
    .where('event', '=', 'reopened')
    .where('availableCents', '<', 0)
    .orderBy('round', 'desc')
    .limit(1);
  return db
    .selectFrom('submissions')
    .select([repaidCents('submissions'), takenBack.as('reopenedAt')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}
