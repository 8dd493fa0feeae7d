import type { Row, Trx } from '../../platform/database/tables';
import { linkedIds, noteAccountChanged } from './links/links';
import { forgetPasskeys } from './passkeys/storedPasskeys';
import { forgetSignIns } from './signIn/signIn';

export async function markClosing(trx: Trx, userId: string, now: Date): Promise<void> {
  await trx
    .updateTable('users')
    .set({ deletionRequestedAt: now.toISOString() })
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .execute();
}

/** Its sessions stay until they expire: they open nothing, and let another device be told what became of the account. */
export async function forgetAccount(trx: Trx, { id, email }: Row<'users'>, now: Date): Promise<void> {
  for (const linkedId of await linkedIds(trx, id)) await noteAccountChanged(trx, linkedId, now);
  for (const table of ['linkKeys', 'dailyUsage', 'heldNames', 'formerAddresses', 'movedSessions'] as const)
    await trx.deleteFrom(table).where('userId', '=', id).execute();
  await forgetPasskeys(trx, id);
  await forgetSignIns(trx, email);
  await trx
    .updateTable('users')
    .set({
      email: null,
      displayName: null,
      role: 'shopper',
      timeZone: 'UTC',
      payoutAccountId: null,
      payoutLast4: null,
      payoutAccountType: null,
      deletedAt: now.toISOString(),
    })
    .where('id', '=', id)
    .execute();
}
