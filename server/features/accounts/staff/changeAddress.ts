import { isUniqueViolation } from '../../../platform/database/dialects';
import type { Db } from '../../../platform/database/tables';
import { OperatorError } from '../../../platform/operatorError';
import { queueNotice } from '../../notices/queue';
import { type Actor, addRecord } from '../../records/records';
import { addressChangeNote } from '../aliases';
import { addMailboxKey } from '../links/links';
import { endSessionsForMove, noteFormerAddress } from '../moving';
import { forgetPasskeys } from '../passkeys/storedPasskeys';
import { forgetSignIns } from '../signIn/signIn';
import { readUser, withUserLocked } from '../users';

type AddressChange = { userId: string; from: string; to: string };

/** The old mailbox may be in other hands, so every way in that it opened is closed. */
export async function changeAddress(db: Db, actor: Actor, change: AddressChange, now: Date): Promise<void> {
  const { userId, from, to } = change;
  if (from === to) throw new OperatorError('The new address is the same as the old one.');

  await withUserLocked(db, userId, async (trx) => {
    if ((await readUser(trx, userId)).email !== from) throw new OperatorError(`No account has the address ${from}.`);
    await trx.updateTable('users').set({ email: to }).where('id', '=', userId).execute();
    await addMailboxKey(trx, userId, to, now);
    await noteFormerAddress(trx, userId, from);
    await endSessionsForMove(trx, userId);
    await forgetPasskeys(trx, userId);
    await forgetSignIns(trx, from);
    await addRecord(trx, actor, { action: 'address_changed', userId, note: addressChangeNote(from, to) }, now);
    await queueNotice(trx, { kind: 'new_address', userId }, now);
    await queueNotice(trx, { kind: 'old_address', userId, subject: from }, now);
  }).catch((error: unknown) => {
    if (!isUniqueViolation(error)) throw error;
    throw new OperatorError(
      `${to} has an account already. Its owner can delete it in Settings, which frees the address.`,
    );
  });
}
