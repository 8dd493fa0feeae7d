import type { Person } from '../../../../src/utils/domain/schemas/staff';
import { prepared } from '../../../platform/database/prepared';
import type { Db } from '../../../platform/database/tables';

const selectPeople = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('users').select(['id', 'displayName as name', 'email']).where('id', 'in', ids),
);

/** Gives a look-up of these accounts' names and addresses, for staff. */
export async function findUserNames(db: Db, ids: (string | null)[]): Promise<(id: string) => Person> {
  const known = [...new Set(ids)].filter((id) => id !== null);
  const people = known.length > 0 ? await selectPeople(db, { ids: known }) : [];
  return (id) => people.find((person) => person.id === id) ?? { id, name: null, email: null };
}
