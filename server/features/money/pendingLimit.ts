import { type SqlBool, sql } from 'kysely';
import { isPostgres } from '../../platform/database/dialects';
import { takeLock } from '../../platform/database/locks';
import { prepared } from '../../platform/database/prepared';
import type { Trx } from '../../platform/database/tables';
import { ApiError } from '../../platform/http/apiError';
import { personLinksOf } from '../accounts/links/person';
import { budgetSpent, readBudget } from '../program/budget';

// So that no one person can take a budget before a reviewer has seen anything of theirs.

const BUDGET_SHARES = 20;
const LEAST_LIMIT_CENTS = 3000;

/** As read under the sender's lock, before this reward was reserved. */
type Reserver = { id: string; pendingCents: number; hasOtherAccounts: SqlBool };

/** `replacedCents` is what the submission that it corrects had pending. */
type Reservation = { budgetCents: number; rewardCents: number; replacedCents: number };

export function pendingLimitCents(budgetCents: number): number {
  return Math.max(Math.floor(budgetCents / BUDGET_SHARES), LEAST_LIMIT_CENTS);
}

/** A single submission may be of any size. */
export function isOverPendingLimit(otherCents: number, rewardCents: number, budgetCents: number): boolean {
  return otherCents > 0 && otherCents + rewardCents > pendingLimitCents(budgetCents);
}

const selectOthers = prepared((db, { userId }: { userId: string }) =>
  personLinksOf(db, userId).innerJoin('users', 'users.id', 'other.userId').select(['id', 'pendingCents']).distinct(),
);

/** Any two accounts of a person share a key, so until this transaction ends no other of theirs gets past here. */
async function lockPerson(trx: Trx, userId: string): Promise<void> {
  if (!isPostgres(trx)) return;
  const keys = personLinksOf(trx, userId).select(sql`hashtext(own."linkKey")`.as('lock')).distinct().orderBy('lock');
  await sql`select pg_advisory_xact_lock(2, lock) from ${keys.as('keys')}`.execute(trx);
}

async function pendingOfOthers(trx: Trx, userId: string): Promise<number> {
  await takeLock(trx, 'person', () => lockPerson(trx, userId));
  return (await selectOthers(trx, { userId })).reduce((sum, { pendingCents }) => sum + pendingCents, 0);
}

export async function refusePastPendingLimit(trx: Trx, sender: Reserver, reservation: Reservation): Promise<void> {
  const { budgetCents, rewardCents, replacedCents } = reservation;
  if (rewardCents <= replacedCents) return;
  const elsewhereCents = sender.hasOtherAccounts ? await pendingOfOthers(trx, sender.id) : 0;
  const otherCents = sender.pendingCents - replacedCents + elsewhereCents;
  if (!isOverPendingLimit(otherCents, rewardCents, budgetCents)) return;

  // This refusal promises that a review will make room, so a budget that has none is named first.
  const budget = await readBudget(trx);
  const [neededCents, leftCents] = [
    rewardCents - replacedCents,
    budget ? budget.budgetCents - budget.usedCents : Infinity,
  ];
  if (neededCents > leftCents) throw budgetSpent('submitted', neededCents, leftCents);
  // It gives no amount, since some of that may be another account's.
  throw new ApiError(
    'pending_limit',
    'This would be more than one person can have waiting for review. Submit it again once earlier submissions have been reviewed.',
  );
}
