import type { Db, Row } from '../../platform/database/tables';

/** The note of an `address_changed` record, which is all that remembers a former address. */
export function addressChangeNote(from: string, to: string): string {
  return `from ${from} to ${to}`;
}

/** Every address that the account has had, but for those that another account has now. */
export async function addressesOf(db: Db, { id, email }: Row<'users'>): Promise<string[]> {
  const changes = await db
    .selectFrom('records')
    .select('note')
    .where('userId', '=', id)
    .where('action', '=', 'address_changed')
    .execute();
  const addresses = [email, ...changes.map(({ note }) => note?.split(' ')[1])].flatMap((address) => address ?? []);
  const taken = await db
    .selectFrom('users')
    .select('email')
    .where('email', 'in', addresses)
    .where('id', '<>', id)
    .execute();
  return addresses.filter((address) => !taken.some((other) => other.email === address));
}
