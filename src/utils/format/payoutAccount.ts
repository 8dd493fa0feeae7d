import type { User } from '../domain/schemas/account';
import type { AccountType } from '../domain/schemas/payouts';

export const ACCOUNT_TYPE_NAMES: Record<AccountType, string> = { checking: 'Checking', savings: 'Savings' };

/** "checking account ending in 6789". */
export function describeAccount({ accountType, last4 }: NonNullable<User['payoutAccount']>): string {
  return `${accountType} account ending in ${last4}`;
}
