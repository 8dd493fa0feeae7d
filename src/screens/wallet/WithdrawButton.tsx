import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { Dialog } from '../../components/feedback/Dialog';
import { Button } from '../../components/ui/Button';
import { fetchStanding } from '../../store/account/accountActions';
import { useAppDispatch } from '../../store/hooks';
import { formatCents } from '../../utils/domain/money/money';
import { type WithdrawalProblem, withdrawalProblem, withdrawalTerms } from '../../utils/domain/money/withdrawal';
import type { User } from '../../utils/domain/schemas/account';
import type { Payout } from '../../utils/domain/schemas/payouts';
import type { Program } from '../../utils/domain/schemas/program';
import { describeAccount } from '../../utils/format/payoutAccount';
import { messageOf } from '../shared/failures';
import { useToday } from '../shared/useToday';
import { useWithdrawal } from './useWithdrawal';

type WithdrawButtonProps = {
  user: User;
  program: Program;
  payouts: readonly Payout[] | undefined;
  onAddBankDetails: () => void;
};

export function WithdrawButton({ user, program, payouts, onAddBankDetails }: WithdrawButtonProps): ReactElement {
  const { availableCents, deletionRequestedAt } = user;
  const dispatch = useAppDispatch();
  const today = useToday();
  const problemOf = (account: User, terms: Program): WithdrawalProblem | null =>
    withdrawalProblem(account.availableCents, account.payoutAccount !== null, withdrawalTerms(account, terms, today));
  const problem = problemOf(user, program);
  const { question, ...withdrawal } = useWithdrawal(user, !problem, payouts);
  const [check, setCheck] = useState<{ isBusy?: boolean; isRefused?: boolean; error?: string }>({});

  // The figures on show may be old, so nothing is refused by them.
  async function press(): Promise<void> {
    setCheck({ isBusy: Boolean(problem) });
    if (!problem) return withdrawal.ask(user);
    try {
      const [account, terms] = await dispatch(fetchStanding());
      const isRefused = problemOf(account, terms) !== null;
      setCheck({ isRefused });
      if (!isRefused) withdrawal.ask(account);
    } catch (error) {
      setCheck({ isRefused: true, error: messageOf(error) });
    }
  }

  if (problem?.code === 'payout_account_missing') return <Button label="Add bank details" onPress={onAddBankDetails} />;
  return (
    <>
      {check.isRefused && problem ? <Banner tone="red" message={check.error ?? problem.message} /> : null}
      {problem && deletionRequestedAt ? null : (
        <Button
          label={problem ? 'Withdraw' : `Withdraw ${formatCents(availableCents)}`}
          variant={problem ? 'tinted' : 'filled'}
          isBusy={check.isBusy}
          onPress={press}
        />
      )}
      {question ? (
        <Dialog
          isVisible={question.isOpen}
          title={`Withdraw ${formatCents(question.availableCents)}?`}
          message={`Your whole available balance goes to your ${describeAccount(question)}. There is no fee.`}
          confirmLabel="Confirm withdrawal"
          isBusy={withdrawal.isSending}
          error={withdrawal.error}
          onConfirm={withdrawal.confirm}
          onCancel={withdrawal.close}
        >
          {question.changes ? (
            <Banner tone="amber" isAlert title="Nothing was sent. Please check again" message={question.changes} />
          ) : null}
        </Dialog>
      ) : null}
    </>
  );
}
