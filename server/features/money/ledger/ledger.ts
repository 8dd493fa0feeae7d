import { takeLock } from '../../../platform/database/locks';
import { inOneTrip, prepared } from '../../../platform/database/prepared';
import type { Db, Row, Trx } from '../../../platform/database/tables';
import type { LedgerEvent } from '../../../platform/database/tables/money';
import { stageJobs } from '../../../platform/jobs/jobs';
import { type BalanceChange, moveBalances } from '../../accounts/wallet';
import { countAgainstBudget, REWARD_EVENTS } from '../../program/budget';
import { isProgramRow } from '../../program/programRow';
import { addRepayment, dropRepayment, giveBackToLatest, repayFromLatest } from './repayments';

/** A submission, payout or settlement, and the amount of it that moves. */
type Subject = { id: string; userId: string; amountCents: number };

type Entry = Omit<Row<'ledger'>, 'budgetCents'>;

const insertEntry = prepared((db, entry: Entry) => db.insertInto('ledger').values(entry));

const insertReservation = prepared((db, entry: Entry) =>
  db
    .insertInto('ledger')
    .values({ ...entry, budgetCents: db.selectFrom('program').select('budgetCents').where(isProgramRow) }),
);

type Posting = Partial<BalanceChange> & { shortfallCents?: number; round?: number };

const selectAdvance = prepared((db, { userId }: { userId: string }) =>
  db.selectFrom('advances').select('amountCents').where('userId', '=', userId),
);

/** What this user has been paid beyond their recorded rewards. While there is any, their available balance is zero. */
export async function advanceCentsOf(db: Db, userId: string): Promise<number> {
  const [advance] = await selectAdvance(db, { userId });
  return advance?.amountCents ?? 0;
}

async function setAdvance(trx: Trx, userId: string, amountCents: number): Promise<void> {
  await trx.deleteFrom('advances').where('userId', '=', userId).execute();
  if (amountCents > 0) await trx.insertInto('advances').values({ userId, amountCents }).execute();
  else await trx.deleteFrom('advanceKeys').where('userId', '=', userId).execute();
}

const selectAdvances = prepared((db, { userId }: { userId: string }) =>
  db.selectNoFrom((query) => [
    query.selectFrom('advances').select('amountCents').where('userId', '=', userId).as('ownCents'),
    query.selectFrom('advanceKeys').select('userId').where('userId', '<>', userId).limit(1).as('otherHolderId'),
  ]),
);

/** Gives the user's own advance, and has any other account's looked at, which this money may have to pay off too. */
async function beforeCredit(trx: Trx, event: LedgerEvent, userId: string, now: Date): Promise<number> {
  const [found] = await selectAdvances(trx, { userId });
  const mayBeOthers =
    event === 'approved' ? found?.otherHolderId : event === 'returned' || event === 'advance_passed_on';
  if (mayBeOthers) await stageJobs(trx, [{ kind: 'follow advance', subject: userId }], now);
  return found?.ownCents ?? 0;
}

const selectEntries = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('ledger')
    .select(['event', 'round', 'pendingCents', 'availableCents'])
    .where('subjectId', '=', id)
    .orderBy('round'),
);

/**
 * A credit pays off any advance first. `shortfallCents` is the part of a debit that becomes one.
 * The tables refuse a second entry for one subject, event and round, and a balance below zero.
 */
async function post(
  trx: Trx,
  event: LedgerEvent,
  { id, userId }: Pick<Subject, 'id' | 'userId'>,
  { pendingCents = 0, availableCents = 0, shortfallCents = 0, round = 0 }: Posting,
  now: Date,
): Promise<void> {
  let advanceCents = shortfallCents > 0 ? await advanceCentsOf(trx, userId) : 0;
  if (availableCents > 0) advanceCents = await beforeCredit(trx, event, userId, now);
  const advanceChange = shortfallCents - Math.min(advanceCents, Math.max(availableCents, 0));
  if (advanceChange !== 0) await setAdvance(trx, userId, advanceCents + advanceChange);
  if (advanceChange < 0 && (event === 'approved' || event === 'returned')) await addRepayment(trx, id, -advanceChange);
  const createdAt = now.toISOString();
  const insert = event === 'submitted' ? insertReservation : insertEntry;
  const [, [program]] = await inOneTrip(
    takeLock(trx, 'ledger', () =>
      insert(trx, { subjectId: id, event, round, userId, pendingCents, availableCents, createdAt }),
    ),
    moveBalances(trx, { userId, pendingCents, availableCents: availableCents + advanceChange }),
  );
  if (typeof program?.budgetCents !== 'number') return;
  const rewardChange = REWARD_EVENTS.includes(event) ? pendingCents + availableCents : 0;
  const writtenOffCents = event === 'settled' ? Math.max(availableCents, 0) : 0;
  const usedChange = rewardChange + advanceChange + writtenOffCents;
  if (usedChange !== 0) countAgainstBudget(trx, event, usedChange, now);
}

function debit(amountCents: number, balanceCents: number): Posting {
  return { availableCents: -amountCents, shortfallCents: Math.max(amountCents - balanceCents, 0) };
}

/**
 * The only writer of balances. Each call belongs in the transaction that changes its subject's status.
 * A transaction whose rewards would pass the budget fails as it ends, with `budget_spent`.
 */
export const ledger = {
  reserve: (trx: Trx, reward: Subject, now: Date): Promise<void> =>
    post(trx, 'submitted', reward, { pendingCents: reward.amountCents }, now),

  /** Ends a reservation. `grantedCents` is what the reviewer allowed, which may be more or less than it. */
  async release(
    trx: Trx,
    event: 'approved' | 'rejected' | 'deleted',
    reward: Subject,
    grantedCents: number,
    now: Date,
  ): Promise<void> {
    const round = (await selectEntries(trx, { id: reward.id })).filter((entry) => entry.event === 'reopened').length;
    await post(trx, event, reward, { pendingCents: -reward.amountCents, availableCents: grantedCents, round }, now);
  },

  /** Undoes the last decision, and gives the reward as it was submitted, which is pending again. */
  async reopen(trx: Trx, submission: Pick<Subject, 'id' | 'userId'>, now: Date): Promise<number> {
    const entries = await selectEntries(trx, { id: submission.id });
    const decision = entries.findLast(({ event }) => event === 'approved' || event === 'rejected');
    if (!decision) throw new Error(`Submission ${submission.id} has no decision to undo`);
    const { round } = decision;
    const pendingCents = Math.abs(decision.pendingCents);
    await post(trx, 'reopened', submission, { pendingCents, availableCents: -decision.availableCents, round }, now);
    await dropRepayment(trx, submission.id);
    return pendingCents;
  },

  withdraw: (trx: Trx, payout: Subject, now: Date): Promise<void> =>
    post(trx, 'withdrawn', payout, { availableCents: -payout.amountCents }, now),

  /** A withdrawal that Airwallex has already made, and that may be more than the `balanceCents` on record. */
  recordWithdrawn: (trx: Trx, payout: Subject, balanceCents: number, now: Date): Promise<void> =>
    post(trx, 'withdrawn', payout, debit(payout.amountCents, balanceCents), now),

  /** `balanceCents` is that of the account which takes it over, and pays what it can at once. */
  async moveAdvance(trx: Trx, move: Row<'advanceMoves'>, balanceCents: number, now: Date): Promise<void> {
    const { id, fromUserId, toUserId, amountCents } = move;
    const regainedCents = amountCents - (await advanceCentsOf(trx, fromUserId));
    if (regainedCents > 0) await giveBackToLatest(trx, fromUserId, regainedCents);
    await post(trx, 'advance_passed_on', { id, userId: fromUserId }, { availableCents: amountCents }, now);
    await post(trx, 'advance_taken_over', { id, userId: toUserId }, debit(amountCents, balanceCents), now);
    await repayFromLatest(trx, toUserId, Math.min(amountCents, balanceCents));
  },

  refund: (trx: Trx, payout: Subject, now: Date): Promise<void> =>
    post(trx, 'returned', payout, { availableCents: payout.amountCents }, now),

  forfeit: (trx: Trx, balance: Subject, now: Date): Promise<void> =>
    post(trx, 'forfeited', balance, { availableCents: -balance.amountCents }, now),

  settle: (trx: Trx, settlement: Subject, now: Date, shortfallCents = 0): Promise<void> =>
    post(trx, 'settled', settlement, { availableCents: settlement.amountCents, shortfallCents }, now),
};
