import type { Db, Row, Trx } from '../../../platform/database/tables';
import { notFound } from '../../../platform/http/apiError';
import { type Caller, endOtherSessions, requireStillSignedIn } from '../signIn/sessions';
import { withUserLocked } from '../users';

/** How an authenticator knows the account. It names no one, and survives a change of address. */
export function userHandleOf(userId: string): string {
  return Buffer.from(userId).toString('base64url');
}

export function passkeysOf(db: Db, userId: string): Promise<Row<'passkeys'>[]> {
  return db.selectFrom('passkeys').selectAll().where('userId', '=', userId).orderBy('createdAt').execute();
}

/** Signs out every other device, since a lost phone or an intruder that added the passkey came in with a code. */
export function removePasskey(db: Db, caller: Caller, id: string): Promise<void> {
  return withUserLocked(db, caller.user.id, async (trx, user) => {
    await requireStillSignedIn(trx, caller);
    await trx
      .deleteFrom('passkeys')
      .where('id', '=', id)
      .where('userId', '=', user.id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    await endOtherSessions(trx, caller);
  });
}

/** Under the account's lock. */
export async function forgetPasskeys(trx: Trx, userId: string): Promise<void> {
  await trx.deleteFrom('passkeys').where('userId', '=', userId).execute();
}
