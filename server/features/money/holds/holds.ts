import type { Db, Trx } from '../../../platform/database/tables';
import { OperatorError } from '../../../platform/operatorError';
import type { Timestamp } from '../../../platform/time';
import { accountsOfPerson } from '../../accounts/links/person';
import { withUserLocked } from '../../accounts/users';
import { type Actor, addRecord } from '../../records/records';
import { advancesSharing } from '../advances/followMailbox';
import { requireUnsent } from '../payouts/callOff';
import { isHeld, type PayoutContext, type PayoutRow, withPayoutLocked } from '../payouts/storedPayouts';
import { limitsPassed } from './pastLimits';

const OVER_LIMIT = 'Over a limit: ';
const BETWEEN_REASONS = '; ';

function latest(instants: (Timestamp | null)[]): Timestamp {
  return instants.reduce<Timestamp>((last, instant) => (instant && instant > last ? instant : last), '');
}

/** A release answers for all that the account had shown by then. */
async function limitReasons(db: Db, userId: string): Promise<string[]> {
  const held = await db
    .selectFrom('payouts')
    .select(['createdAt', 'heldFor', 'releasedAt'])
    .where('userId', '=', userId)
    .where('heldFor', 'is not', null)
    .orderBy('createdAt', 'desc')
    .execute();
  const releasedAt = latest(held.map((payout) => payout.releasedAt));
  const passed = await limitsPassed(db, userId, releasedAt);
  if (passed.length > 0 || held.length === 0) return passed.map((reason) => OVER_LIMIT + reason);

  // Erasing the other account takes the link away, so a reason stands until staff release a payout or cut a link.
  const cuts = await db.selectFrom('cutLinks').select('cutAt').where('userId', '=', userId).execute();
  const answeredAt = latest([releasedAt, ...cuts.map(({ cutAt }) => cutAt)]);
  const unanswered = held.find(({ createdAt }) => createdAt > answeredAt);
  return unanswered?.heldFor?.split(BETWEEN_REASONS).filter((reason) => reason.startsWith(OVER_LIMIT)) ?? [];
}

/**
 * Says whether the payout waits for staff, and notes why. It is asked before each attempt, and not at the withdrawal,
 * because reconciliation has had its say by then, and of two withdrawals at once each can see the other.
 */
export async function holdIfDoubted(context: PayoutContext, payout: PayoutRow): Promise<boolean> {
  if (payout.heldFor) return isHeld(payout);
  const advances = await advancesSharing(context, payout.userId, 'bank');
  const reasons = [
    ...(await limitReasons(context.db, payout.userId)),
    ...advances.map(
      ({ id }) => `It has asked for a payout to the bank account of ${id}, which was paid beyond its rewards`,
    ),
  ];
  if (reasons.length === 0) return false;

  const heldFor = reasons.join(BETWEEN_REASONS);
  await withPayoutLocked(context, payout, async (trx, current) => {
    if (current.status !== 'requested' || current.heldFor) return;
    await trx.updateTable('payouts').set({ heldFor }).where('id', '=', payout.id).execute();
    context.log.warn({ payoutId: payout.id }, 'A payout waits for staff. Run: audit');
  });
  return true;
}

/** Erasure takes an account's links away, so its person's unsent payouts are first held for what those show. */
export async function holdBeforeErasure(trx: Trx, userId: string): Promise<void> {
  const [, ...otherIds] = await accountsOfPerson(trx, userId);
  for (const otherId of otherIds) {
    const reasons = await limitReasons(trx, otherId);
    if (reasons.length === 0) continue;
    await trx
      .updateTable('payouts')
      .set({ heldFor: reasons.join(BETWEEN_REASONS) })
      .where('userId', '=', otherId)
      .where('status', '=', 'requested')
      .where('heldFor', 'is', null)
      .execute();
  }
}

/** Gives when its owner was suspended, if they are, since it then goes on waiting for that to end. */
export async function releasePayout(db: Db, actor: Actor, id: string, now: Date): Promise<Timestamp | null> {
  const { userId } = await requireUnsent(db, id);
  return withUserLocked(db, userId, async (trx, owner) => {
    const payout = await requireUnsent(trx, id);
    if (payout.calledOffAt) throw new OperatorError(`Payout ${id} is being called off, so it will not be sent.`);
    if (!isHeld(payout)) throw new OperatorError(`Payout ${id} is not waiting for staff, so nothing was changed.`);
    const at = now.toISOString();
    await trx
      .updateTable('payouts')
      .set({ releasedAt: at, nextCheckAt: at, checkCount: 0 })
      .where('id', '=', id)
      .execute();
    await addRecord(trx, actor, { action: 'payout_released', userId, detail: id }, now);
    return owner.suspendedAt;
  });
}
