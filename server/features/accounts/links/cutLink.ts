import type { Db, Row } from '../../../platform/database/tables';
import { OperatorError } from '../../../platform/operatorError';
import { type Actor, addRecord } from '../../records/records';
import { withUsersLocked } from '../users';
import { linkedIds, noteAccountChanged } from './links';

type Account = Pick<Row<'users'>, 'id' | 'email'>;

/** Staff have found them to be two people. From now on they share no limit, turn or warning, whatever else they share. */
export async function cutLink(db: Db, actor: Actor, one: Account, other: Account, now: Date): Promise<void> {
  if (one.id === other.id) throw new OperatorError('Name two different accounts.');
  await withUsersLocked(db, [one.id, other.id], async (trx) => {
    if (!(await linkedIds(trx, one.id)).includes(other.id)) {
      throw new OperatorError(`${one.email} and ${other.email} are not linked, so nothing was changed.`);
    }
    for (const [{ id: userId }, { id: otherId }] of [
      [one, other],
      [other, one],
    ] as const) {
      await trx.insertInto('cutLinks').values({ userId, otherId, cutAt: now.toISOString() }).execute();
      await addRecord(trx, actor, { action: 'unlinked', userId, detail: `from account ${otherId}` }, now);
      await noteAccountChanged(trx, userId, now);
    }
  });
}
