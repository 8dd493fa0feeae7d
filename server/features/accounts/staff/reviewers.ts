import type { Db } from '../../../platform/database/tables';
import { type Actor, addRecord } from '../../records/records';
import { upsertUser } from '../users';

/** Makes the account if a new reviewer has none. Says whether the role changed. */
export function setReviewer(db: Db, actor: Actor, email: string, isReviewer: boolean, now: Date): Promise<boolean> {
  const role = isReviewer ? 'reviewer' : 'shopper';
  return db.transaction().execute(async (trx) => {
    if (isReviewer) await upsertUser(trx, email, now);
    const changed = await trx
      .updateTable('users')
      .set({ role })
      .where('email', '=', email)
      .where('role', '<>', role)
      .returning('id')
      .executeTakeFirst();
    const action = isReviewer ? 'reviewer_added' : 'reviewer_removed';
    if (changed) await addRecord(trx, actor, { action, userId: changed.id }, now);
    return changed !== undefined;
  });
}
