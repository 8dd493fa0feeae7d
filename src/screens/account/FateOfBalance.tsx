import type { ReactElement } from 'react';
import { Banner, BannerAction } from '../../components/feedback/Banner';
import { addDays, formatDate } from '../../utils/domain/calendarDate';
import { formatCents } from '../../utils/domain/money/money';
import { deletionTerms, firstDayWithNoMinimum, type PayoutTerms } from '../../utils/domain/money/withdrawal';
import type { User } from '../../utils/domain/schemas/account';
import type { Program } from '../../utils/domain/schemas/program';
import { asSentence } from '../../utils/domain/wording/wording';
import { describeAccount } from '../../utils/format/payoutAccount';
import { useToday } from '../shared/useToday';
import { useReturnedPayouts } from '../wallet/usePayouts';

type FateOfBalanceProps = { user: User; terms: PayoutTerms; program: Program; onChangeBankDetails: () => void };

/** What deleting the account now would do with its balance. */
export function FateOfBalance({ user, terms, program, onChangeBankDetails }: FateOfBalanceProps): ReactElement | null {
  const today = useToday();
  const returned = useReturnedPayouts(user);
  const { payoutCents, forfeitCents } = deletionTerms(user, terms);
  if (forfeitCents > 0) {
    const day = firstDayWithNoMinimum(program);
    const from = day === addDays(today, 1) ? 'tomorrow' : formatDate(day);
    const message = `It is below the minimum withdrawal of ${formatCents(terms.minPayoutCents)}. From ${from} there is no minimum, so if you wait until then, it can be paid to you.`;
    return <Banner tone="amber" title={`You will lose ${formatCents(forfeitCents)}`} message={message} />;
  }
  if (payoutCents === 0 || !user.payoutAccount) return null;

  const [amount, bank] = [formatCents(payoutCents), describeAccount(user.payoutAccount)];
  const failed = returned?.find((payout) => payout.isToPresentAccount && payout.failureCause !== 'already_paid');
  if (!failed) {
    const title = `We will ${returned ? 'pay' : 'try to pay'} out ${amount} first`;
    return <Banner tone="green" title={title} message={`It goes to your ${bank}.`} />;
  }
  const reason = failed.failureReason ? ` ${asSentence(failed.failureReason)}` : '';
  return (
    <Banner
      tone="amber"
      title={`Paying out ${amount} may fail`}
      message={`A withdrawal to your ${bank} failed.${reason} We would try it again, and keep your Wallet open until you are paid.`}
    >
      <BannerAction label="Change bank details" onPress={onChangeBankDetails} />
    </Banner>
  );
}
