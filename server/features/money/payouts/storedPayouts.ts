import { sql } from 'kysely';
import type { PayoutStatus } from '../../../../src/utils/domain/schemas/payouts';
import type { Context } from '../../../platform/context';
import type { Db, Row, Trx } from '../../../platform/database/tables';
import { DAY_MS, HOUR_MS } from '../../../platform/time';
import { type LockedUser, withUserLocked } from '../../accounts/users';
import { isNews, noteTold } from '../reconciliation/lastTold';

export type PayoutRow = Row<'payouts'>;

/** All that the care of payouts needs, so that a command can do it with no server. */
export type PayoutContext = Pick<Context, 'db' | 'log' | 'now' | 'airwallex' | 'settings' | 'reconciliation'>;

export type HeldPayout = PayoutRow & { email: string | null };

export const OPEN_STATUSES: PayoutStatus[] = ['requested', 'processing'];

// A transfer is normally made within seconds, and paid within two business days.
export const STUCK_REQUESTED_MS = HOUR_MS;
export const STUCK_PROCESSING_MS = 5 * DAY_MS;

export function findPayout(db: Db, id: string): Promise<PayoutRow | undefined> {
  return db.selectFrom('payouts').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Whether it waits for staff. */
export function isHeld({ status, heldFor, releasedAt }: Pick<PayoutRow, 'status' | 'heldFor' | 'releasedAt'>): boolean {
  return status === 'requested' && heldFor !== null && releasedAt === null;
}

export async function findHeldPayouts(db: Db): Promise<HeldPayout[]> {
  const payouts = await db
    .selectFrom('payouts')
    .innerJoin('users', 'users.id', 'payouts.userId')
    .selectAll('payouts')
    .select('email')
    .where('heldFor', 'is not', null)
    .where('status', '=', sql.lit('requested'))
    .orderBy('payouts.createdAt')
    .execute();
  return payouts.filter(isHeld);
}

/** The payouts that have one of these transfers, or the request id of one. */
export async function payoutsNamedBy(db: Db, transfers: { id: string; requestId: string }[]): Promise<PayoutRow[]> {
  if (transfers.length === 0) return [];
  const transferIds = transfers.map(({ id }) => id);
  const requestIds = transfers.map(({ requestId }) => requestId);
  return db
    .selectFrom('payouts')
    .selectAll()
    .where((payout) => payout('providerRef', 'in', transferIds).or('id', 'in', requestIds))
    .execute();
}

/** Runs `work` on the payout as it stands once its owner is locked, and logs any change of status that it commits. */
export async function withPayoutLocked<Result>(
  context: PayoutContext,
  { id, userId }: PayoutRow,
  work: (trx: Trx, current: PayoutRow, owner: LockedUser) => Promise<Result>,
): Promise<Result> {
  const { db, log } = context;
  const { before, result, after } = await withUserLocked(db, userId, async (trx, owner) => {
    const before = (await findPayout(trx, id)) as PayoutRow;
    return { before, result: await work(trx, before, owner), after: (await findPayout(trx, id)) as PayoutRow };
  });
  if (after.status !== before.status) {
    log.info(
      { payoutId: id, userId, transferId: after.providerRef, amountCents: after.amountCents },
      `A payout is now ${after.status}`,
    );
    if (!OPEN_STATUSES.includes(after.status) && (await isNews(context))) await noteTold(context, after);
  }
  return result;
}
