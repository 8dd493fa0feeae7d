import { type RawBuilder, sql } from 'kysely';
import type { Rescued } from '../../../../src/utils/domain/schemas/progress';
import { prepared } from '../../../platform/database/prepared';
import type { Db } from '../../../platform/database/tables';

function overRescuedItems(amount: RawBuilder<number>): RawBuilder<number> {
  return sql`case when status = 'approved' and submissions.kind = 'claim' then (
    select coalesce(sum(${amount}), 0) from items where items."submissionId" = submissions.id and declined = 0
  ) else 0 end`;
}

/** What a row of `submissions` rescued. A Shelfie only reports an item, so it rescues none. */
export const rescuedUnits = overRescuedItems(sql`quantity`);
export const rescuedValueCents = overRescuedItems(sql`quantity * "priceCents"`);

const selectRescued = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('submissions')
    .select([
      sql<number>`coalesce(sum(${rescuedUnits}), 0)`.as('items'),
      sql<number>`coalesce(sum(${rescuedValueCents}), 0)`.as('valueCents'),
      sql<number>`coalesce(sum("rewardCents"), 0)`.as('earnedCents'),
    ])
    .where('userId', '=', userId)
    .where('status', '=', sql.lit('approved')),
);

export async function rescuedBy(db: Db, userId: string): Promise<Rescued> {
  const [rescued] = await selectRescued(db, { userId });
  return rescued as Rescued;
}
