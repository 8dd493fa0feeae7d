import type { Db } from '../../platform/database/tables';
import { endEverySignIn, removeDoubtfulPasskeys, removeEveryRole } from '../accounts/restoring/waysIn';
import { noteRestored } from '../money/ledger/unreconciled';
import { dropSentNotices } from '../notices/restoring';
import { commandActor } from '../records/records';

export type Removed = { signIns: number; passkeys: number; notices: number; staffAddresses: string[] };

/** Takes from a restored database whatever may have been withdrawn or done since its backup. */
export async function makeSafe(db: Db, old: Db | undefined, now: Date): Promise<Removed> {
  await noteRestored(db, now);
  return {
    signIns: await endEverySignIn(db),
    passkeys: await removeDoubtfulPasskeys(db, old),
    staffAddresses: await removeEveryRole(db, commandActor(), now),
    notices: await dropSentNotices(db, old),
  };
}
