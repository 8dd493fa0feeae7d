import { APP_PATHS } from '../../../src/utils/domain/appPaths';
import { dateInZone, formatDate } from '../../../src/utils/domain/calendarDate';
import { formatCents } from '../../../src/utils/domain/money/money';
import { lastDayToClaim } from '../../../src/utils/domain/programWindow';
import type { Advance } from '../../../src/utils/domain/schemas/account';
import { describeAdvance, describeFailure, whomToAsk } from '../../../src/utils/domain/wording/moneyWording';
import type { Row } from '../../platform/database/tables';
import type { Timestamp } from '../../platform/time';
import { failureCauseOf } from './toldOfMoney';

/** No subject holds what a user wrote. */
export type Letter = { subject: string; paragraphs: (string | false | null)[] };

/** Whom a letter is for, and the program, as they stand when it is sent. */
export type Addressee = {
  user: Row<'users'>;
  advance: Advance | null;
  program: Row<'program'>;
  publicUrl: string | null;
};

export function linkTo({ publicUrl }: Addressee, label: string, path: string): string | null {
  return publicUrl && `${label}: ${publicUrl}${path}`;
}

export function dayOf({ user }: Addressee, instant: Timestamp): string {
  return formatDate(dateInZone(new Date(instant), user.timeZone));
}

export function walletLink(to: Addressee): string | null {
  return linkTo(to, 'Your Wallet', APP_PATHS.wallet);
}

function withdrawal(to: Addressee, { amountCents, createdAt, accountLast4 }: Row<'payouts'>): string {
  const destination = accountLast4 ? ` to your account ending in ${accountLast4}` : '';
  return `The ${formatCents(amountCents)} that you withdrew on ${dayOf(to, createdAt)}${destination}`;
}

export function paidLetter(to: Addressee, payout: Row<'payouts'>): Letter {
  return {
    subject: `Your ${formatCents(payout.amountCents)} has been paid`,
    paragraphs: [
      `${withdrawal(to, payout)} has been paid. Your bank may take a little longer to show it.`,
      to.user.deletionRequestedAt &&
        'You asked us to delete your account. It is erased once your last payout has stood for a week, in case the bank returns it.',
      walletLink(to),
    ],
  };
}

/** The balance, and why it does not grow if it cannot. */
export function balanceOf({ user, advance, program }: Addressee): string {
  const balance = `You have ${formatCents(user.availableCents)} available.`;
  return advance && !user.deletionRequestedAt ? `${balance} ${describeAdvance(advance, whomToAsk(program))}` : balance;
}

export function failedLetter(to: Addressee, payout: Row<'payouts'> & { repaidCents: number }): Letter {
  const { availableCents, deletionRequestedAt } = to.user;
  const [amount, failureCause] = [formatCents(payout.amountCents), failureCauseOf(payout)];
  const wasPaid = failureCause === 'already_paid';
  return {
    subject: wasPaid ? `Your ${amount} was not sent a second time` : `Your withdrawal of ${amount} did not go through`,
    paragraphs: [
      `${withdrawal(to, payout)} ${wasPaid ? 'was called off' : 'did not go through'}.`,
      describeFailure({ ...payout, failureCause }),
      balanceOf(to),
      availableCents > 0 && deletionRequestedAt && 'Your account will not be deleted until you have withdrawn it.',
      walletLink(to),
    ],
  };
}

export function noMinimum({ user, program }: Addressee): string {
  const how = user.payoutAccountId ? 'Open your Wallet' : 'Add your bank details in your Wallet';
  return `Claims closed on ${formatDate(lastDayToClaim(program))}, so there is no minimum any more. ${how} to withdraw your ${formatCents(user.availableCents)}.`;
}

export function moneyLeftLetter(to: Addressee): Letter {
  const { availableCents, pendingCents } = to.user;
  return {
    subject: `You have ${formatCents(availableCents)} left to withdraw`,
    paragraphs: [
      noMinimum(to),
      pendingCents > 0 && `Another ${formatCents(pendingCents)} is waiting for review.`,
      walletLink(to),
    ],
  };
}

export function budgetLetter({ kind, createdAt }: Row<'notices'>, budgetCents: number, usedCents: number): Letter {
  const isSpent = kind === 'budget_spent';
  const news = isSpent ? 'was spent' : 'was 80% used';
  return {
    subject: `The Food Waste Rewards budget is ${isSpent ? 'spent' : '80% used'}`,
    paragraphs: [
      `The budget of ${formatCents(budgetCents)} ${news} on ${formatDate(createdAt.slice(0, 10))} (UTC). Pending and approved rewards now come to ${formatCents(usedCents)}.`,
      'A submission that does not fit is refused, and stays on its phone as a draft. What has been approved is still paid, and a rejection frees its share.',
      'To raise the budget, run: food-waste-rewards program set --budget-cents CENTS',
    ],
  };
}

export function paidTwinLetter({ subject }: Row<'notices'>, publicUrl: string | null): Letter {
  const claims = (subject ?? '').split(' ').map((id) => (publicUrl ? publicUrl + APP_PATHS.review(id) : id));
  return {
    subject: 'One receipt may have been approved twice',
    paragraphs: [
      'These two claims were both approved before it was known that they may show one receipt. No reviewer had compared them.',
      claims.join('\n'),
      'If they do, reopen the later one and reject it, before its money is withdrawn. The audit command lists them until then.',
    ],
  };
}
