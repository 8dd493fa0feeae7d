import { sql } from 'kysely';
import { formatCents } from '../../../src/utils/domain/money/money';
import { isPostgres } from '../../platform/database/dialects';
import { lockProgramLast, takeLock } from '../../platform/database/locks';
import { tryToCommitWith } from '../../platform/database/postgres/postgres';
import { prepared } from '../../platform/database/prepared';
import type { Db, Row, Trx } from '../../platform/database/tables';
import type { BudgetAlert, LedgerEvent } from '../../platform/database/tables/money';
import { ApiError } from '../../platform/http/apiError';
import { dropNotices, queueNotice } from '../notices/queue';
import { PROGRAM_ID } from './programRow';

const LOW_AT_PERCENT = 80;
/** An alert stands until the budget has recovered by a tenth, so that a wobble about its mark mails nobody. */
const LOW_ABOVE_PERCENT = 70;
const SPENT_ABOVE_PERCENT = 90;
/** Stands in for a Shelfie's reward in a program whose Shelfies earn nothing. */
const SMALL_REWARD_CENTS = 25;
/** Only these can be refused. Any other tells of money that has gone already. */
export const REWARD_EVENTS: LedgerEvent[] = ['submitted', 'approved', 'rejected', 'deleted', 'reopened'];

export const BUDGET_COLUMNS = ['budgetCents', 'budgetUsedCents'] as const;
const FUNDS_COLUMNS = [...BUDGET_COLUMNS, 'budgetAlert', 'shelfieRewardCents', 'rewardCapCents'] as const;

type Funds = Pick<Row<'program'>, (typeof FUNDS_COLUMNS)[number]>;

export type Budget = { budgetCents: number; usedCents: number };

/** What a budget counts: every pending and approved reward, and advances, written off or not. It reads all submissions. */
export const rewardsStanding = sql<number>`(
  (select coalesce(sum("rewardCents"), 0) from submissions where status in ('pending', 'approved'))
  + (select coalesce(sum("amountCents"), 0) from advances)
  + (select coalesce(sum("amountCents"), 0) from settlements where "amountCents" > 0))`;

export async function readBudget(db: Db): Promise<Budget | null> {
  const row = await db.selectFrom('program').select(BUDGET_COLUMNS).executeTakeFirst();
  return row && row.budgetCents !== null ? { budgetCents: row.budgetCents, usedCents: row.budgetUsedCents ?? 0 } : null;
}

function roomIn({ budgetCents, budgetUsedCents }: Pick<Funds, 'budgetCents' | 'budgetUsedCents'>): number {
  return (budgetCents ?? Number.POSITIVE_INFINITY) - (budgetUsedCents ?? 0);
}

/** A budget seldom ends at zero, so it is spent once it cannot pay the smallest usual reward. */
export function isBudgetSpent(funds: Omit<Funds, 'budgetAlert'>): boolean {
  const smallCents = funds.shelfieRewardCents || SMALL_REWARD_CENTS;
  return roomIn(funds) < Math.min(smallCents, funds.rewardCapCents || smallCents);
}

function usesMoreThan({ budgetCents, budgetUsedCents }: Funds, percent: number): boolean {
  return (budgetUsedCents ?? 0) * 100 > (budgetCents ?? 0) * percent;
}

function standingAlert(funds: Funds): BudgetAlert | null {
  const { budgetCents, budgetUsedCents, budgetAlert } = funds;
  if (budgetCents === null) return null;
  if (isBudgetSpent(funds)) return 'budget_spent';
  if (budgetAlert === 'budget_spent' && usesMoreThan(funds, SPENT_ABOVE_PERCENT)) return 'budget_spent';
  if (budgetAlert && usesMoreThan(funds, LOW_ABOVE_PERCENT)) return 'budget_low';
  return (budgetUsedCents ?? 0) * 100 >= budgetCents * LOW_AT_PERCENT ? 'budget_low' : null;
}

/** The caller holds the program's row, so each alert is raised once. */
async function updateAlert(trx: Trx, funds: Funds, now: Date): Promise<void> {
  const kind = standingAlert(funds);
  if (kind === funds.budgetAlert) return;
  await trx.updateTable('program').set({ budgetAlert: kind }).execute();
  if (kind && funds.budgetAlert !== 'budget_spent') await queueNotice(trx, { kind }, now);
}

/**
 * Matches no row if the increase could spend the budget or change `standingAlert`. Any other needs no decision, so it can
 * travel with the commit, and the claims behind it at the program's row hardly wait.
 */
function uneventfulIncrease(cents: number): string {
  const used = `("budgetUsedCents" + ${cents})`;
  return `update program set "budgetUsedCents" = ${used}
    where id = '${PROGRAM_ID}' and ${used} + greatest("shelfieRewardCents", ${SMALL_REWARD_CENTS}) <= "budgetCents"
    and case "budgetAlert"
      when 'budget_spent' then ${used} * 100 > "budgetCents" * ${SPENT_ABOVE_PERCENT}
      when 'budget_low' then ${used} * 100 > "budgetCents" * ${LOW_ABOVE_PERCENT}
      else ${used} * 100 < "budgetCents" * ${LOW_AT_PERCENT} end`;
}

const addToUsed = prepared((db, { cents }: { cents: number }) =>
  db
    .updateTable('program')
    .set((program) => ({ budgetUsedCents: program('budgetUsedCents', '+', cents) }))
    .returning(FUNDS_COLUMNS),
);

export function budgetSpent(event: LedgerEvent, neededCents: number, leftCents: number): ApiError {
  const message =
    event === 'submitted'
      ? "The program's budget has no room for this reward. Some may come free, so you can try again later."
      : `This takes ${formatCents(neededCents)} more from the budget, which has ${formatCents(leftCents)} left.`;
  return new ApiError('budget_spent', message);
}

const netChanges = new WeakMap<Trx, number>();

/** A transaction is judged by its net change, so a correction that asks for no more is taken however little is left. */
export function countAgainstBudget(trx: Trx, event: LedgerEvent, changeCents: number, now: Date): void {
  const cents = (netChanges.get(trx) ?? 0) + changeCents;
  netChanges.set(trx, cents);
  lockProgramLast(trx, async () => {
    if (cents === 0 || (cents > 0 && (await tryToCommitWith(trx, uneventfulIncrease(cents))))) return;
    const [funds] = await addToUsed(trx, { cents });
    if (!funds) return;
    if (cents > 0 && roomIn(funds) < 0 && REWARD_EVENTS.includes(event))
      throw budgetSpent(event, cents, Math.max(roomIn(funds) + cents, 0));
    await updateAlert(trx, funds, now);
  });
}

/** Refuses as the transaction's last step would, for one that is only a check and never gets there. */
export async function requireRoomInBudget(trx: Trx): Promise<void> {
  const cents = netChanges.get(trx) ?? 0;
  const budget = cents > 0 ? await readBudget(trx) : null;
  const leftCents = budget ? Math.max(budget.budgetCents - budget.usedCents, 0) : cents;
  if (cents > leftCents) throw budgetSpent('submitted', cents, leftCents);
}

/**
 * Must come before `setBudget` and any other write of its transaction. It waits for those who have written to the
 * ledger, whose rewards the count then sees. Later writers wait for it, and then see the budget.
 * On SQLite every transaction is alone already.
 */
export async function pauseLedger(trx: Trx): Promise<void> {
  await takeLock(trx, 'ledger', async () => isPostgres(trx) && sql`lock table ledger in share mode`.execute(trx));
}

/** Counts afresh what is used. A budget below that takes nothing back, and refuses whatever would add to it. */
export async function setBudget(trx: Trx, budgetCents: number | null, now: Date): Promise<void> {
  const { numUpdatedRows } = await trx
    .updateTable('program')
    .set({ budgetCents, budgetAlert: null })
    .where('budgetCents', 'is distinct from', budgetCents)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await dropNotices(trx, { kinds: ['budget_low', 'budget_spent'] });
  const funds = await trx
    .updateTable('program')
    .set({ budgetUsedCents: budgetCents === null ? null : rewardsStanding })
    .returning(FUNDS_COLUMNS)
    .executeTakeFirstOrThrow();
  await updateAlert(trx, funds, now);
}
