import { formatCents } from './money';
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
