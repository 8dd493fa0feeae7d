import { sql } from 'kysely';
import { formatCents } from '../../../src/utils/domain/money/money';
import type { Db } from '../../platform/database/tables';

/** Approved rewards that will never be paid. A forfeit's subject is its account, so the ledger is not scanned. */
export async function sumForfeits(db: Db): Promise<number> {
  const { cents } = await db
    .selectFrom('ledger')
    .select(sql<number>`coalesce(-sum("availableCents"), 0)`.as('cents'))
    .where('subjectId', 'in', db.selectFrom('users').select('id').where('deletionRequestedAt', 'is not', null))
    .where('event', '=', 'forfeited')
    .executeTakeFirstOrThrow();
  return cents;
}

export function forfeitLine(cents: number): string {
  return `Forfeited: ${formatCents(cents)} of approved rewards, in balances that were under the minimum when their accounts were deleted`;
}
