import { LIMITS } from '../limits';
import { formatCents } from '../money/money';
import type { Advance } from '../schemas/account';
import type { Payout } from '../schemas/payouts';
import { asSentence } from './wording';

// The app and the mail tell of money in the same words.

const SEND_AGAIN = `Send any claim that is missing from your History again, within ${LIMITS.receiptAgeDays} days of buying.`;

const ADVICE: Partial<Record<NonNullable<Payout['failureCause']>, string>> = {
  bank_account: 'Check your bank details, then try again.',
  other: 'You can withdraw it again.',
};

export function whomToAsk(program: { supportEmail: string | null } | null): string {
  return program?.supportEmail ?? "the program's staff";
}

export function describeAdvance({ amountCents }: Advance, whom: string): string {
  const rewards = amountCents === null ? 'rewards' : `${formatCents(amountCents)} of rewards`;
  return `We have paid you more than our records show you earned. You keep it, but your next ${rewards} will go toward it, not into your balance. ${SEND_AGAIN} If you cannot, ask ${whom}.`;
}

/** For rewards of which `repaidCents` went to an advance. */
export function describeRepayment(rewardCents: number, repaidCents: number): string {
  const part = repaidCents < rewardCents ? `${formatCents(repaidCents)} of it` : 'It';
  return `${part} had already been paid to you, in an earlier withdrawal, so it is not in your balance.`;
}

/** Why an open payout is not moving. */
export function describeDelay(delay: NonNullable<Payout['delay']>, whom: string): string | undefined {
  return {
    late: `This is taking longer than usual. The money is still yours. To find out more, ask ${whom}.`,
    held: `This is waiting for a check by our staff. To find out more, ask ${whom}.`,
    suspended: 'This waits until your suspension is lifted.',
    stopped: 'Our staff are calling this off. Unless it was already sent, the money will come back.',
  }[delay];
}

type Failed = Pick<Payout, 'amountCents' | 'failureReason' | 'failureCause' | 'repaidCents'>;

/** Why a payout failed, where its money is, and what to do. */
export function describeFailure({ amountCents, failureReason, failureCause, repaidCents }: Failed): string {
  const backCents = amountCents - repaidCents;
  const isBack = backCents > 0;
  const isLost = repaidCents > 0 && failureCause !== 'already_paid';
  const named = (cents: number): string => (cents === amountCents ? 'The money' : `${formatCents(cents)} of it`);
  return [
    failureReason && asSentence(failureReason),
    isBack && `${named(backCents)} is back in your balance.`,
    isBack && failureCause && ADVICE[failureCause],
    isLost && `${named(repaidCents)} is not in your balance, because our records no longer show that you earned it.`,
    isLost && SEND_AGAIN,
  ]
    .filter(Boolean)
    .join(' ');
}
