import type { Db, Row, Trx } from '../database/tables';
import { notFound } from '../http/apiError';
import { withUserLocked } from '../users/users';

/** How an authenticator knows the account. It names no one, and survives a change of address. */
export function userHandleOf(userId: string): string {
  return Buffer.from(userId).toString('base64url');
}

export function passkeysOf(db: Db, userId: string): Promise<Row<'passkeys'>[]> {
  return db.selectFrom('passkeys').selectAll().where('userId', '=', userId).orderBy('createdAt').execute();
}

export async function removePasskey(db: Db, userId: string, id: string): Promise<void> {
  const { numDeletedRows } = await withUserLocked(db, userId, (trx) =>
    trx.deleteFrom('passkeys').where('id', '=', id).where('userId', '=', userId).executeTakeFirstOrThrow(),
  );
  if (numDeletedRows === 0n) throw notFound();
}

/** Under the account's lock. */
export async function forgetPasskeys(trx: Trx, userId: string): Promise<void> {
  await trx.deleteFrom('passkeys').where('userId', '=', userId).execute();
}
