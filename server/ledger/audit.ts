import { sql } from 'kysely';
import type { Db, Row } from '../database/tables';
import { DAY_MS, HOUR_MS, shifted } from '../time';

// A transfer is normally made within seconds, and paid within two business days.
const STUCK_REQUESTED_MS = HOUR_MS;
const STUCK_PROCESSING_MS = 5 * DAY_MS;

/** One user's balances three ways: as stored, as the ledger adds up, and as submissions and payouts imply. */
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

export type Audit = {
  totals: Totals;
  mismatches: Mismatch[];
  stuckPayouts: Row<'payouts'>[];
  /** Payments that a bank returned after their account was erased. Only the transfer still says whose they are. */
  owedToErased: { id: string; availableCents: number; transferId: string | null }[];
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
    ) as amounts
    group by "userId"
  ) as balances
  where "pendingStored" <> "pendingInLedger" or "pendingStored" <> "pendingInRecords"
    or "availableStored" <> "availableInLedger" or "availableStored" <> "availableInRecords"`;

const addUp = sql<Totals>`
  select count(*) as users,
    coalesce(sum("pendingCents"), 0) as "pendingCents",
    coalesce(sum("availableCents"), 0) as "availableCents",
    (select coalesce(sum("amountCents"), 0) from payouts where status in ('requested', 'processing')) as "onItsWayCents",
    (select coalesce(sum("amountCents"), 0) from payouts where status = 'paid') as "paidCents"
  from users`;

export async function audit(db: Db, now: Date): Promise<Audit> {
  const [totals] = (await addUp.execute(db)).rows as [Totals];
  const mismatches = (await findMismatches.execute(db)).rows;
  const stuckPayouts = await db
    .selectFrom('payouts')
    .selectAll()
    .where((payout) =>
      payout.or([
        payout('status', '=', 'requested').and('createdAt', '<', shifted(now, -STUCK_REQUESTED_MS)),
        payout('status', '=', 'processing').and('createdAt', '<', shifted(now, -STUCK_PROCESSING_MS)),
      ]),
    )
    .orderBy('createdAt')
    .execute();
  const owedToErased = await db
    .selectFrom('users')
    .select(['id', 'availableCents'])
    .select((user) =>
      user
        .selectFrom('payouts')
        .select('providerRef')
        .whereRef('userId', '=', 'users.id')
        .where('status', '=', 'failed')
        .orderBy('payouts.createdAt', 'desc')
        .limit(1)
        .as('transferId'),
    )
    .where('deletedAt', 'is not', null)
    .where('availableCents', '>', 0)
    .execute();
  return { totals, mismatches, stuckPayouts, owedToErased };
}
