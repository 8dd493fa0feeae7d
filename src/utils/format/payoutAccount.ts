import type { AccountType, PayoutAccount } from '../domain/schemas/payouts';
import { inWords } from '../domain/wording/codes';

/** "Checking". */
export function accountTypeName(accountType: AccountType): string {
  return inWords(accountType);
}

/** "checking account ending in 6789". */
export function describeAccount({ accountType, last4 }: PayoutAccount): string {
  return `${accountTypeName(accountType).toLowerCase()} account ending in ${last4}`;
}
