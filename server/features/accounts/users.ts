import { randomUUID } from 'node:crypto';
import type { User } from '../../../src/utils/domain/schemas/account';
import type { ProgramTerms } from '../../../src/utils/domain/schemas/program';
import { takeLock, withLastStep } from '../../platform/database/locks';
import { prepared } from '../../platform/database/prepared';
import type { Db, Row, Trx } from '../../platform/database/tables';
import { inTurn } from '../../platform/database/turns';
import { accountClosing, accountSuspended } from '../../platform/http/apiError';
import { addMailboxKey } from './links/links';

/** The id of the account that has this address now. */
export async function findHolderOf(db: Db, email: string): Promise<string | undefined> {
  return (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst())?.id;
}

/** Makes the account if the address has none, and applies `changes` either way. */
export async function upsertUser(
  db: Db,
  email: string,
  now: Date,
  changes: { role?: User['role'] } = {},
): Promise<Row<'users'>> {
  const user = await db
    .insertInto('users')
    .values({ id: randomUUID(), email, createdAt: now.toISOString(), ...changes })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email, ...changes }))
    .returningAll()
    .executeTakeFirstOrThrow();
  await addMailboxKey(db, user.id, email, now);
  return user;
}

export async function addReviewer(db: Db, email: string, now: Date): Promise<void> {
  await upsertUser(db, email, now, { role: 'reviewer' });
}

const LOCKED_COLUMNS = [
  'id',
  'availableCents',
  'pendingCents',
  'payoutAccountId',
  'deletionRequestedAt',
  'deletedAt',
  'suspendedAt',
] as const;

export type LockedUser = Pick<Row<'users'>, (typeof LOCKED_COLUMNS)[number]>;

const lockRow = prepared((db, { userId }: { userId: string }) =>
  db
    .updateTable('users')
    .set((row) => ({ pendingCents: row.ref('pendingCents') }))
    .where('id', '=', userId)
    .returning(LOCKED_COLUMNS),
);

/** An UPDATE of the user's row, which locks on both databases. It must be the first statement of `inUsersTurn`. */
export async function lockUser(trx: Trx, userId: string): Promise<LockedUser> {
  const [user] = await takeLock(trx, 'user', () => lockRow(trx, { userId }));
  if (!user) throw new Error(`There is no user ${userId}`);
  return user;
}

/** `withUserLocked` for work that calls `lockUser` itself, so that its first query can travel with the lock. */
export function inUsersTurn<Result>(db: Db, userId: string, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  return inTurn(db, `user ${userId}`, () => db.transaction().execute((trx) => withLastStep(trx, work)));
}

/** Runs `work` in a transaction that no other change to this user's money can overlap, in any process. */
export function withUserLocked<Result>(
  db: Db,
  userId: string,
  work: (trx: Trx, user: LockedUser) => Promise<Result>,
): Promise<Result> {
  return inUsersTurn(db, userId, async (trx) => work(trx, await lockUser(trx, userId)));
}

/** The same for two users. They are locked in the order of their ids, so that two such transactions cannot deadlock. */
export function withUsersLocked<Result>(
  db: Db,
  userIds: [string, string],
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  const [first, second] = userIds.toSorted() as [string, string];
  return withUserLocked(db, first, async (trx) => {
    await lockUser(trx, second);
    return work(trx);
  });
}

/** The guard has checked this already, but a deletion may have won the lock since. */
export function requireOpenAccount(user: LockedUser): void {
  if (user.deletionRequestedAt) throw accountClosing();
}

/** Comes after the look-up of a repeated id, so that what was taken before the suspension is still answered. */
export function requireNotSuspended(
  user: Pick<User, 'suspendedAt'>,
  program: Pick<ProgramTerms, 'supportEmail'>,
): void {
  if (user.suspendedAt) throw accountSuspended(program.supportEmail);
}

export function readUser(db: Db, id: string): Promise<Row<'users'>> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}
