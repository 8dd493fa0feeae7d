import { type Expression, type SqlBool, sql } from 'kysely';
import { LIMITS } from '../../../../src/utils/domain/limits';
import type { Submission } from '../../../../src/utils/domain/schemas/submissions';
import type { Db, Trx } from '../../../platform/database/tables';
import { ApiError } from '../../../platform/http/apiError';
import { requireOpenAccount, withUserLocked } from '../../accounts/users';
import { findStored, type Sender, toSubmission } from '../storedSubmissions';

// A request that got no answer may still be on its way, so a server that lacks it now settles nothing. Closing its id
// does. Both take the sender's lock, so either the request is stored first and is told of, or it finds its id closed.

type OwnId = Pick<Sender, 'id' | 'userId'>;

export function isIdClosed({ id, userId }: OwnId): Expression<SqlBool> {
  return sql`exists (select 1 from "closedIds" where "closedIds"."userId" = ${userId} and "closedIds".id = ${id})`;
}

export function idClosed(): ApiError {
  return new ApiError('id_closed', 'This was taken back before it arrived. Submit it again if you still want it sent.');
}

/** Counted and not dated, so that no clock can open an id again. */
async function addToLatest(trx: Trx, { id, userId }: OwnId): Promise<void> {
  const { last } = await trx
    .selectFrom('closedIds')
    .select(trx.fn.max<number | null>('serial').as('last'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  const serial = (last ?? 0) + 1;
  const added = await trx
    .insertInto('closedIds')
    .values({ userId, id, serial })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) return;
  await trx
    .deleteFrom('closedIds')
    .where('userId', '=', userId)
    .where('serial', '<=', serial - LIMITS.closedIds)
    .execute();
}

/** Gives what this user stored under the id. Otherwise it is closed to them alone, even if it is someone else's. */
export function closeId(db: Db, ownId: OwnId): Promise<Submission | null> {
  return withUserLocked(db, ownId.userId, async (trx, user) => {
    requireOpenAccount(user);
    const stored = await findStored(trx, ownId.id);
    if (stored?.submission.userId === ownId.userId) return toSubmission(stored);
    await addToLatest(trx, ownId);
    return null;
  });
}

export async function forgetClosedIds(trx: Trx, userId: string): Promise<void> {
  await trx.deleteFrom('closedIds').where('userId', '=', userId).execute();
}
