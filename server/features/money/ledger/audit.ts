import { type RawBuilder, sql } from 'kysely';
import type { Db, Row } from '../../../platform/database/tables';
import { shifted } from '../../../platform/time';
import { rewardsStanding } from '../../program/budget';
import {
  findHeldPayouts,
  type HeldPayout,
  isHeld,
  STUCK_PROCESSING_MS,
  STUCK_REQUESTED_MS,
} from '../payouts/storedPayouts';
import { findUnsendable, type Unsendable } from './unsendable';

/** One user's balances three ways: as stored (less any advance), as the ledger adds up, and as submissions and payouts imply. */
export type Mismatch = {
  userId: string;
  pendingStored: number;
  pendingInLedger: number;
  pendingInRecords: number;
  availableStored: number;
  availableInLedger: number;
  availableInRecords: number;
};

type Totals = {
  users: number;
  pendingCents: number;
  availableCents: number;
  onItsWayCents: number;
  paidCents: number;
};

type StuckPayout = Row<'payouts'> & { lastFault: string | null; ownerSuspendedAt: string | null };

/** An account that needs the operator, and the transfer by which Airwallex can say whose it is. */
export type Unsettled = { id: string; email: string | null; amountCents: number; transferId: string | null };

export type Audit = {
  totals: Totals;
  mismatches: Mismatch[];
  /** The budget's running total, if it is not what the submissions add up to. */
  budgetMismatch: { storedCents: number | null; countedCents: number } | null;
  stuckPayouts: StuckPayout[];
  /** They wait for staff, and are not among the stuck. */
  heldPayouts: HeldPayout[];
  /** Payments that a bank returned after their account was erased. */
  owedToErased: Unsettled[];
  /** Payments for rewards that the database does not hold, as after a restore. */
  advances: Unsettled[];
  unsendable: Unsendable[];
};

// Each check is one statement, so it sees one moment of the database while the server keeps writing.
const findMismatches = sql<Mismatch>`
  select * from (
    select "userId",
      sum(a) as "pendingStored", sum(b) as "pendingInLedger", sum(c) as "pendingInRecords",
      sum(d) as "availableStored", sum(e) as "availableInLedger", sum(f) as "availableInRecords"
    from (
      select id as "userId", "pendingCents" as a, 0 as b, 0 as c, "availableCents" as d, 0 as e, 0 as f from users
      union all
      select "userId", 0, "pendingCents", 0, 0, "availableCents",
        case when event = 'forfeited' then "availableCents" else 0 end
      from ledger
      union all
      select "userId", 0, 0, case when status = 'pending' then "rewardCents" else 0 end,
        0, 0, case when status = 'approved' then "rewardCents" else 0 end
      from submissions
      union all
      select "userId", 0, 0, 0, 0, 0, -"amountCents" from payouts where status <> 'failed'
      union all
      select "userId", 0, 0, 0, 0, 0, "amountCents" from settlements
      union all
      select "fromUserId", 0, 0, 0, 0, 0, "amountCents" from "advanceMoves"
      union all
      select "toUserId", 0, 0, 0, 0, 0, -"amountCents" from "advanceMoves"
      union all
      select "userId", 0, 0, 0, -"amountCents", 0, 0 from advances
    ) as amounts
    group by "userId"
  ) as balances
  where "pendingStored" <> "pendingInLedger" or "pendingStored" <> "pendingInRecords"
    or "availableStored" <> "availableInLedger" or "availableStored" <> "availableInRecords"`;

const findBudgetMismatch = sql<NonNullable<Audit['budgetMismatch']>>`
  select "budgetUsedCents" as "storedCents", ${rewardsStanding} as "countedCents" from program
  where case when "budgetCents" is null then false else "budgetUsedCents" is distinct from ${rewardsStanding} end`;

const addUp = sql<Totals>`
  select count(*) as users,
    coalesce(sum("pendingCents"), 0) as "pendingCents",
    coalesce(sum("availableCents"), 0) as "availableCents",
    (select coalesce(sum("amountCents"), 0) from payouts where status in ('requested', 'processing')) as "onItsWayCents",
    (select coalesce(sum("amountCents"), 0) from payouts where status = 'paid') as "paidCents"
  from users`;

function lastTransfer(status: RawBuilder<boolean>): RawBuilder<string | null> {
  return sql`(select "providerRef" from payouts where "userId" = users.id and "providerRef" is not null and ${status}
    order by payouts."createdAt" desc limit 1)`;
}

const findOwedToErased = sql<Unsettled>`
  select id, email, "availableCents" as "amountCents", ${lastTransfer(sql`status = 'failed'`)} as "transferId"
  from users where "deletedAt" is not null and "availableCents" > 0`;

/** For a row of `users`. */
export const unsentCents = sql<number>`(select coalesce(sum(payouts."amountCents"), 0) from payouts
  where payouts."userId" = users.id and status = 'requested' and "providerRef" is null)`;

/** Leaves out unsent payouts: while there is an advance they are called off, and their money pays it off. */
export const findAdvances = sql<Unsettled>`
  select * from (
    select id, email, ${lastTransfer(sql`status <> 'failed'`)} as "transferId",
      advances."amountCents" - ${unsentCents} as "amountCents"
    from advances join users on users.id = advances."userId"
  ) as sent where "amountCents" > 0`;

/** For a row of `payouts`: what went wrong at its latest attempt, if anything. */
export const lastFault = sql<string | null>`(
  select fault from "payoutAttempts" where "payoutId" = payouts.id order by number desc limit 1)`.as('lastFault');

function findStuckPayouts(db: Db, now: Date): Promise<StuckPayout[]> {
  return db
    .selectFrom('payouts')
    .selectAll()
    .select(lastFault)
    .select((payout) =>
      payout
        .selectFrom('users')
        .select('suspendedAt')
        .whereRef('users.id', '=', 'payouts.userId')
        .as('ownerSuspendedAt'),
    )
    .where((payout) =>
      payout.or([
        payout('status', '=', 'requested').and('createdAt', '<', shifted(now, -STUCK_REQUESTED_MS)),
        // Dated by a wrong clock, so its age is not known.
        payout('status', '=', 'requested').and('createdAt', '>', shifted(now, STUCK_REQUESTED_MS)),
        payout('status', '=', 'processing').and('createdAt', '<', shifted(now, -STUCK_PROCESSING_MS)),
      ]),
    )
    .orderBy('createdAt')
    .execute();
}

export async function audit(db: Db, now: Date): Promise<Audit> {
  return {
    totals: (await addUp.execute(db)).rows[0] as Totals,
    mismatches: (await findMismatches.execute(db)).rows,
    budgetMismatch: (await findBudgetMismatch.execute(db)).rows[0] ?? null,
    stuckPayouts: (await findStuckPayouts(db, now)).filter((payout) => !isHeld(payout)),
    heldPayouts: await findHeldPayouts(db),
    owedToErased: (await findOwedToErased.execute(db)).rows,
    advances: (await findAdvances.execute(db)).rows,
    unsendable: await findUnsendable(db, now),
  };
}
