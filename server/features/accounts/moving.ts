import type { Db, Trx } from '../../platform/database/tables';
import { sha256 } from '../../platform/hash';
import { ApiError, signedOut } from '../../platform/http/apiError';

// What keeps the owner of an account that was given a new address from starting an empty one at the old.

export async function noteFormerAddress(trx: Trx, userId: string, email: string): Promise<void> {
  await trx
    .insertInto('formerAddresses')
    .values({ email, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function endSessionsForMove(trx: Trx, userId: string): Promise<void> {
  const ended = trx.selectFrom('sessions').select(['tokenHash', 'userId']).where('userId', '=', userId);
  await trx.insertInto('movedSessions').columns(['tokenHash', 'userId']).expression(ended).execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
}

/** The answer to a token that opens nothing. */
export async function refusalOfToken(db: Db, token: string): Promise<ApiError> {
  const moved = await db
    .selectFrom('movedSessions')
    .select('userId')
    .where('tokenHash', '=', sha256(token))
    .executeTakeFirst();
  if (!moved) return signedOut();
  const message = 'This account has a new e-mail address. Sign in with that one.';
  return new ApiError('unauthorized', message, { reason: 'address_changed' });
}

/** Only for someone who has shown that the mailbox is theirs. It never names the new address. */
export async function requireNotMoved(db: Db, email: string): Promise<void> {
  const moved = await db
    .selectFrom('formerAddresses')
    .select('userId')
    .where('email', '=', email)
    .where(({ not, exists }) => not(exists(db.selectFrom('users').select('id').where('users.email', '=', email))))
    .executeTakeFirst();
  if (!moved) return;
  const message = 'The account at this address was moved to another one, with its balance. Sign in with that address.';
  throw new ApiError('address_changed', message);
}
