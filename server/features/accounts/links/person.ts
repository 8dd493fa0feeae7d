import { sql } from 'kysely';
import { prepared } from '../../../platform/database/prepared';
import type { Db } from '../../../platform/database/tables';
import { addLinkKey, linksOf } from './links';

// A person is an account, with those that share its mailbox, or that have each asked for a payout to one bank account.
// Anyone can type another's bank numbers, so that alone uses up no one's limits. Limits and turns go by person.

/** A row for each key by which another account is the same person as this one. */
export function personLinksOf(db: Db, userId: string) {
  // A condition for each side, so that numbers which the account merely typed are never looked up.
  return linksOf(db, userId)
    .where(sql<boolean>`(own.kind = 'mailbox' or own."isPaidTo" = 1)`)
    .where(sql<boolean>`(other.kind = 'mailbox' or other."isPaidTo" = 1)`);
}

const selectOthers = prepared((db, { userId }: { userId: string }) =>
  personLinksOf(db, userId).select('other.userId').distinct(),
);

/** This account first. */
export async function accountsOfPerson(db: Db, userId: string): Promise<string[]> {
  return [userId, ...(await selectOthers(db, { userId })).map((other) => other.userId)];
}

/** Notes that the account has asked for a payout to the bank account that was saved as this beneficiary. */
export async function markPaidTo(db: Db, userId: string, beneficiaryId: string): Promise<void> {
  await db
    .updateTable('linkKeys')
    .set({ isPaidTo: 1 })
    .where('userId', '=', userId)
    .where('beneficiaryId', '=', beneficiaryId)
    .execute();
}

/** The same, for a payout that only its transfer tells of. */
export async function addPaidBankKey(db: Db, userId: string, linkKey: string, now: Date): Promise<void> {
  await addLinkKey(db, { userId, linkKey, kind: 'bank', secretId: null }, now);
  await db
    .updateTable('linkKeys')
    .set({ isPaidTo: 1 })
    .where('userId', '=', userId)
    .where('linkKey', '=', linkKey)
    .execute();
}
