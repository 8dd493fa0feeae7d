import { sql } from 'kysely';
import { isPostgres } from '../../platform/database/dialects';
import { takeLock } from '../../platform/database/locks';
import { prepared } from '../../platform/database/prepared';
import type { Db, Trx } from '../../platform/database/tables';
import { ApiError } from '../../platform/http/apiError';
import { personLinksOf } from '../accounts/links/person';
import { budgetSpent, readBudget } from '../program/budget';

// So that no one person can take a budget before a reviewer has seen anything of theirs.

const BUDGET_SHARES = 20;
const LEAST_LIMIT_CENTS = 3000;

/** What one of a person's accounts has pending. */
export type Pending = { id: string; pendingCents: number };

/** `replacedCents` is what the submission that it corrects had pending. */
type Reservation = { userId: string; budgetCents: number; rewardCents: number; replacedCents: number };

export function pendingLimitCents(budgetCents: number): number {
  return Math.max(Math.floor(budgetCents / BUDGET_SHARES), LEAST_LIMIT_CENTS);
}

/** A single submission may be of any size. */
export function isOverPendingLimit(otherCents: number, rewardCents: number, budgetCents: number): boolean {
  return otherCents > 0 && otherCents + rewardCents > pendingLimitCents(budgetCents);
}

const selectPending = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('users')
    .select(['id', 'pendingCents'])
    .where('id', '=', userId)
    .union(personLinksOf(db, userId).innerJoin('users', 'users.id', 'other.userId').select(['id', 'pendingCents'])),
);

export function pendingOfPerson(db: Db, userId: string): Promise<Pending[]> {
  return selectPending(db, { userId });
}

/** Any two accounts of a person share a key, so until this transaction ends no other of theirs gets past here. */
async function lockPerson(trx: Trx, userId: string): Promise<void> {
  if (!isPostgres(trx)) return;
  const keys = personLinksOf(trx, userId).select(sql`hashtext(own."linkKey")`.as('lock')).distinct().orderBy('lock');
  await sql`select pg_advisory_xact_lock(2, lock) from ${keys.as('keys')}`.execute(trx);
}

/** `before` was read under the sender's lock, before this reward was reserved. Most people have only that account. */
export async function refusePastPendingLimit(trx: Trx, reservation: Reservation, before: Pending[]): Promise<void> {
  const { userId, budgetCents, rewardCents, replacedCents } = reservation;
  if (rewardCents <= replacedCents) return;
  const accounts = before.filter(({ id }) => id === userId);
  if (before.length > 1) {
    await takeLock(trx, 'person', () => lockPerson(trx, userId));
    accounts.push(...(await pendingOfPerson(trx, userId)).filter(({ id }) => id !== userId));
  }
  const otherCents = accounts.reduce((sum, { pendingCents }) => sum + pendingCents, -replacedCents);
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
