import { formatCents } from './money';
import type { DeletionTerms, User } from './schemas/account';
import type { ProgramTerms } from './schemas/program';

type PayoutTerms = Pick<ProgramTerms, 'minPayoutCents'>;

export type WithdrawalProblem = { code: 'below_minimum' | 'payout_account_missing'; message: string };

export function reachesMinimum(availableCents: number, { minPayoutCents }: PayoutTerms): boolean {
  return availableCents > 0 && availableCents >= minPayoutCents;
}

export function withdrawalProblem(
  availableCents: number,
  hasPayoutAccount: boolean,
  terms: PayoutTerms,
): WithdrawalProblem | null {
  if (!reachesMinimum(availableCents, terms)) {
    const message = `The minimum withdrawal is ${formatCents(terms.minPayoutCents)}. You have ${formatCents(availableCents)} available.`;
    return { code: 'below_minimum', message };
  }
  if (!hasPayoutAccount) {
    const message = `Add your bank details first, so that we can send your ${formatCents(availableCents)}.`;
    return { code: 'payout_account_missing', message };
  }
  return null;
}

/** An account that is closing cannot earn its way back to the minimum, so it may withdraw whatever it has. */
export function payoutTermsFor(user: { deletionRequestedAt: string | null }, program: PayoutTerms): PayoutTerms {
  return user.deletionRequestedAt ? { minPayoutCents: 1 } : program;
}

/** A balance of at least the minimum is paid out, a smaller one is lost, and pending rewards are cancelled. */
export function deletionTerms(
  { availableCents, pendingCents, payoutAccount }: Pick<User, 'availableCents' | 'pendingCents' | 'payoutAccount'>,
  terms: PayoutTerms,
): DeletionTerms {
  return reachesMinimum(availableCents, terms)
    ? { payoutCents: availableCents, forfeitCents: 0, pendingCents, last4: payoutAccount?.last4 ?? null }
    : { payoutCents: 0, forfeitCents: availableCents, pendingCents, last4: null };
}
