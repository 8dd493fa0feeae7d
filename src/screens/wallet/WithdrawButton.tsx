import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { Dialog } from '../../components/feedback/Dialog';
import { Button } from '../../components/ui/Button';
import { formatCents } from '../../utils/domain/money/money';
import { withdrawalProblem, withdrawalTerms } from '../../utils/domain/money/withdrawal';
import type { User } from '../../utils/domain/schemas/account';
import type { Payout } from '../../utils/domain/schemas/payouts';
import type { Program } from '../../utils/domain/schemas/program';
import { describeAccount } from '../../utils/format/payoutAccount';
import { useToday } from '../shared/useToday';
import { useWithdrawal } from './useWithdrawal';

type WithdrawButtonProps = {
  user: User;
  program: Program;
  payouts: readonly Payout[] | undefined;
  onAddBankDetails: () => void;
};

export function WithdrawButton({ user, program, payouts, onAddBankDetails }: WithdrawButtonProps): ReactElement {
  const { availableCents, payoutAccount, deletionRequestedAt } = user;
  const today = useToday();
  const problem = withdrawalProblem(availableCents, payoutAccount !== null, withdrawalTerms(user, program, today));
  const { question, ...withdrawal } = useWithdrawal(user, !problem, payouts);
  const [isRefused, setIsRefused] = useState(false);

  function press(): void {
    setIsRefused(Boolean(problem));
    if (!problem) withdrawal.ask();
  }

  if (problem?.code === 'payout_account_missing') return <Button label="Add bank details" onPress={onAddBankDetails} />;
  return (
    <>
      {isRefused && problem ? <Banner tone="red" message={problem.message} /> : null}
      {problem && deletionRequestedAt ? null : (
        <Button
          label={problem ? 'Withdraw' : `Withdraw ${formatCents(availableCents)}`}
          variant={problem ? 'tinted' : 'filled'}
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
