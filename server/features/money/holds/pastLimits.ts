import { formatCents } from '../../../../src/utils/domain/money/money';
import type { Db, Row } from '../../../platform/database/tables';
import type { Timestamp } from '../../../platform/time';
import { accountsOfPerson, personLinksOf } from '../../accounts/links/person';
import { isOverPendingLimit, pendingLimitCents } from '../pendingLimit';

// Limits are applied as submissions arrive, to the accounts that are known by then to be one person. A withdrawal can
// show that more of them were, and their history is then held to the same limits.

type Entry = Row<'ledger'>;

/** Says, for staff, how a person first passed it after `since`. Their entries come oldest first. */
type Limit = (entries: Entry[], since: Timestamp) => string | undefined;

const pendingLimit: Limit = (entries, since) => {
  let pendingCents = 0;
  for (const [index, { event, userId, createdAt, budgetCents, pendingCents: rewardCents }] of entries.entries()) {
    const [otherCents, before] = [pendingCents, entries[index - 1]];
    pendingCents += rewardCents;
    if (event !== 'submitted' || budgetCents === null || createdAt <= since) continue;
    const replacedCents = before?.userId === userId && before.createdAt === createdAt ? -before.pendingCents : 0;
    if (rewardCents > replacedCents && isOverPendingLimit(otherCents, rewardCents, budgetCents)) {
      const limit = formatCents(pendingLimitCents(budgetCents));
      return `it and its linked accounts had ${formatCents(pendingCents)} pending on ${createdAt.slice(0, 10)}, when one person could have ${limit}`;
    }
  }
  return undefined;
};

const LIMITS: Limit[] = [pendingLimit];

export async function limitsPassed(db: Db, userId: string, since: Timestamp): Promise<string[]> {
  if ((await accountsOfPerson(db, userId)).length === 1) return [];
  const accounts = db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .union(personLinksOf(db, userId).select('other.userId as id'));
  const entries = await db
    .selectFrom('submissions')
    .innerJoin('ledger', 'ledger.subjectId', 'submissions.id')
    .selectAll('ledger')
    .where('submissions.userId', 'in', accounts)
    .orderBy('ledger.createdAt')
    // A correction ends one reservation and makes another at one instant.
    .orderBy('ledger.pendingCents')
    .execute();
  return LIMITS.flatMap((limit) => limit(entries, since) ?? []);
}
