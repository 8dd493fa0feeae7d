import { sql } from 'kysely';
import { LIMITS } from '../../../../src/utils/domain/limits';
import type { User } from '../../../../src/utils/domain/schemas/account';
import type { Payout, ReturnedPayouts } from '../../../../src/utils/domain/schemas/payouts';
import { prepared } from '../../../platform/database/prepared';
import type { Db } from '../../../platform/database/tables';
import { PAGE_SIZE, type Position, past } from '../../../platform/http/paging';
import { DAY_MS, shifted } from '../../../platform/time';
import { failureCauseOf, repaidCents } from '../../notices/toldOfMoney';
import { isHeld, OPEN_STATUSES, type PayoutRow, STUCK_PROCESSING_MS, STUCK_REQUESTED_MS } from './storedPayouts';

type Owner = Pick<User, 'id' | 'suspendedAt'>;

/** Never why one is held, which is about other accounts. */
function delayOf(payout: PayoutRow, owner: Owner, now: Date): Payout['delay'] {
  if (!OPEN_STATUSES.includes(payout.status)) return null;
  const isUnsent = payout.status === 'requested';
  if (isUnsent && payout.calledOffAt) return 'stopped';
  if (isUnsent && owner.suspendedAt) return 'suspended';
  if (isHeld(payout)) return 'held';
  const since = payout.releasedAt ?? payout.createdAt;
  return since < shifted(now, isUnsent ? -STUCK_REQUESTED_MS : -STUCK_PROCESSING_MS) ? 'late' : null;
}

export function toPayout(row: PayoutRow & { repaidCents: number }, owner: Owner, now: Date): Payout {
  const { accountLast4: last4, accountType } = row;
  return {
    ...row,
    account: last4 && accountType ? { last4, accountType } : null,
    paidAt: row.status === 'paid' ? row.paidAt : null,
    failureCause: failureCauseOf(row),
    delay: delayOf(row, owner, now),
  };
}

function payoutsOf(db: Db, userId: string) {
  return db
    .selectFrom('payouts')
    .selectAll('payouts')
    .select(repaidCents('payouts'))
    .where('payouts.userId', '=', userId);
}

export async function showPayout(db: Db, owner: Owner, id: string, now: Date): Promise<Payout> {
  return toPayout(await payoutsOf(db, owner.id).where('id', '=', id).executeTakeFirstOrThrow(), owner, now);
}

const selectPage = prepared((db, { userId, from }: { userId: string; from: Position }) =>
  payoutsOf(db, userId)
    .where(past('createdAt', '<', from))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1)),
);

export async function listPayouts(db: Db, owner: Owner, from: Position, now: Date): Promise<Payout[]> {
  return (await selectPage(db, { userId: owner.id, from })).map((row) => toPayout(row, owner, now));
}

/**
 * When a failed payout's money could first be withdrawn again. That is when the ledger got it back, which can be long
 * after Airwallex's date. But money that went to an advance may have been withdrawn again before a restore.
 */
const withdrawableAt = sql`case when exists (select 1 from repayments where repayments."subjectId" = payouts.id)
  then payouts."failedAt" else ledger."createdAt" end`;

const selectReturned = prepared((db, { userId }: { userId: string }) =>
  payoutsOf(db, userId)
    .innerJoin('users', 'users.id', 'payouts.userId')
    .innerJoin('ledger', (join) => join.onRef('subjectId', '=', 'payouts.id').on('event', '=', sql.lit('returned')))
    .select(['ledger.createdAt as returnedAt', 'payoutAccountId'])
    .where('status', '=', sql.lit('failed'))
    .where(sql<boolean>`not exists (select 1 from payouts as later
      where later."userId" = payouts."userId" and later."createdAt" > ${withdrawableAt})`)
    .where(sql<boolean>`not exists (select 1 from settlements as later
      where later."userId" = payouts."userId" and later."createdAt" > ledger."createdAt")`)
    .orderBy('ledger.createdAt', 'desc'),
);

/**
 * The failed payouts whose money has not been withdrawn again, latest first. One whose money went to an advance is listed
 * while the claims behind it could be sent again, unless its owner has that money already.
 */
export async function listReturned(db: Db, owner: User, now: Date): Promise<ReturnedPayouts> {
  const recently = shifted(now, -LIMITS.receiptAgeDays * DAY_MS);
  const rows = (await selectReturned(db, { userId: owner.id })).filter((row) =>
    row.repaidCents < row.amountCents
      ? owner.availableCents > 0
      : row.returnedAt > recently && failureCauseOf(row) !== 'already_paid',
  );
  return {
    items: rows.map((row) => ({
      ...toPayout(row, owner, now),
      isToPresentAccount: row.beneficiaryId !== null && row.beneficiaryId === row.payoutAccountId,
    })),
  };
}
