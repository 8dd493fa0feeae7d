import { addDays, type CalendarDate } from '../calendarDate';
import { lastDayToClaim } from '../programWindow';
import type { DeletionTerms, User } from '../schemas/account';
import type { ProgramTerms } from '../schemas/program';
import { formatCents } from './money';

export type PayoutTerms = Pick<ProgramTerms, 'minPayoutCents'>;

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
    const message =
      terms.minPayoutCents > 1
        ? `The minimum withdrawal is ${formatCents(terms.minPayoutCents)}. You have ${formatCents(availableCents)} available.`
        : 'You have nothing available to withdraw.';
    return { code: 'below_minimum', message };
  }
  if (!hasPayoutAccount) {
    const message = `Add your bank details first, so that we can send your ${formatCents(availableCents)}.`;
    return { code: 'payout_account_missing', message };
  }
  return null;
}

type ClosingTerms = Pick<ProgramTerms, 'startDate' | 'endDate' | 'minPayoutCents'>;

export function haveClaimsClosed(program: Pick<ProgramTerms, 'startDate' | 'endDate'>, today: CalendarDate): boolean {
  return today > lastDayToClaim(program);
}

export function firstDayWithNoMinimum(program: ClosingTerms): CalendarDate {
  return addDays(lastDayToClaim(program), 1);
}

/** Whoever can no longer earn their way to the minimum has none: once claims have closed, or the account is closing. */
export function withdrawalTerms(
  user: Pick<User, 'deletionRequestedAt'>,
  program: ClosingTerms,
  today: CalendarDate,
): PayoutTerms {
  const canEarn = !user.deletionRequestedAt && !haveClaimsClosed(program, today);
  return { minPayoutCents: canEarn ? program.minPayoutCents : 1 };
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
