import { prepared } from '../../../platform/database/prepared';
import type { Db } from '../../../platform/database/tables';
import { linksOf } from './links';

// A person is an account, with those that share its mailbox. Limits and turns go by person.

/** A row for each key by which another account is the same person as this one. */
export function personLinksOf(db: Db, userId: string) {
  return linksOf(db, userId).where('own.kind', '=', 'mailbox');
}

const selectOthers = prepared((db, { userId }: { userId: string }) =>
  personLinksOf(db, userId).select('other.userId').distinct(),
);

/** This account first. */
export async function accountsOfPerson(db: Db, userId: string): Promise<string[]> {
  return [userId, ...(await selectOthers(db, { userId })).map((other) => other.userId)];
}
