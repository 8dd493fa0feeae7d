import type { Db } from '../../../platform/database/tables';
import { dropNotices, queueNotice } from '../../notices/queue';
import { type Actor, addRecord } from '../../records/records';
import { noteAccountChanged } from '../links/links';
import { withUserLocked } from '../users';

export type SuspensionChange = { userId: string; isSuspended: boolean; note?: string };

/** Says whether anything changed. Under the user's lock, so nothing is submitted or withdrawn once it has returned. */
export function setSuspended(
  db: Db,
  actor: Actor,
  { userId, isSuspended, note }: SuspensionChange,
  now: Date,
): Promise<boolean> {
  return withUserLocked(db, userId, async (trx, user) => {
    if (user.deletedAt || Boolean(user.suspendedAt) === isSuspended) return false;
    const suspendedAt = isSuspended ? now.toISOString() : null;
    await trx.updateTable('users').set({ suspendedAt }).where('id', '=', userId).execute();
    const action = isSuspended ? 'suspended' : 'restored';
    await addRecord(trx, actor, { action, userId, note }, now);
    await dropNotices(trx, { kinds: ['suspended', 'restored'], userIds: [userId] });
    await queueNotice(trx, { kind: action, userId }, now);
    await noteAccountChanged(trx, userId, now);
    return true;
  });
}
