import { type RawBuilder, sql } from 'kysely';
import { dateInZone } from '../../../../src/utils/domain/calendarDate';
import { haveClaimsClosed } from '../../../../src/utils/domain/money/withdrawal';
import type { Db } from '../../../platform/database/tables';
import type { PayoutRefusal } from '../../../platform/database/tables/money';

export type Unsendable = { id: string; email: string | null; amountCents: number; refusal: PayoutRefusal };

function hasNoLater(table: 'payouts' | 'settlements'): RawBuilder<boolean> {
  return sql`not exists (select 1 from ${sql.table(table)} as later
    where later."userId" = payouts."userId" and later."createdAt" > payouts."createdAt")`;
}

/** Balances that were refused at their last withdrawal, and that their owners can do nothing about. */
export async function findUnsendable(db: Db, now: Date): Promise<Unsendable[]> {
  const program = await db.selectFrom('program').select(['startDate', 'endDate']).executeTakeFirst();
  const refused = await db
    .selectFrom('payouts')
    .innerJoin('users', 'users.id', 'payouts.userId')
    .select(['users.id', 'email', 'timeZone', 'deletionRequestedAt', 'availableCents', 'amountCents', 'refusal'])
    .where('refusal', 'is not', null)
    .where('availableCents', '>', 0)
    .where('deletedAt', 'is', null)
    .where(hasNoLater('payouts'))
    .where(hasNoLater('settlements'))
    .$narrowType<{ refusal: PayoutRefusal }>()
    .execute();

  return refused
    .filter(({ refusal, deletionRequestedAt, timeZone, availableCents, amountCents }) => {
      if (deletionRequestedAt) return true;
      if (refusal !== 'too_small') return refusal !== 'called_off';
      return program && haveClaimsClosed(program, dateInZone(now, timeZone)) && availableCents <= amountCents;
    })
    .map(({ id, email, refusal, availableCents, amountCents }) => ({
      id,
      email,
      refusal,
      amountCents: Math.min(availableCents, amountCents),
    }));
}
