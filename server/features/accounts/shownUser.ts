import type { User } from '../../../src/utils/domain/schemas/account';
import type { Db, Row } from '../../platform/database/tables';
import { accountDeleted } from '../../platform/http/apiError';
import { advanceCents, toAdvance } from '../notices/toldOfMoney';

export const USER_COLUMNS = [
  'users.id',
  'email',
  'displayName',
  'role',
  'timeZone',
  'availableCents',
  'pendingCents',
  'payoutLast4',
  'payoutAccountType',
  'createdAt',
  'deletionRequestedAt',
  'suspendedAt',
  'mailsDecisions',
  advanceCents,
] as const;

type UserRow = Omit<Row<'users'>, 'payoutAccountId' | 'deletedAt'> & { advanceCents: number | null };

export function toUser(row: UserRow): User {
  if (row.email === null) throw accountDeleted();
  const { payoutLast4: last4, payoutAccountType: accountType } = row;
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    role: row.role,
    country: 'US',
    timeZone: row.timeZone,
    availableCents: row.availableCents,
    pendingCents: row.pendingCents,
    advance: toAdvance(row.advanceCents),
    payoutAccount: last4 && accountType ? { last4, accountType } : null,
    createdAt: row.createdAt,
    deletionRequestedAt: row.deletionRequestedAt,
    suspendedAt: row.suspendedAt,
    mailsDecisions: row.mailsDecisions === 1,
  };
}

/** The account as its owner is shown it. */
export async function showUser(db: Db, id: string): Promise<User> {
  return toUser(await db.selectFrom('users').select(USER_COLUMNS).where('id', '=', id).executeTakeFirstOrThrow());
}
