import { type ReactElement, useState } from 'react';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { useWithdrawMutation } from '../../store/api/payoutsApi';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/toastSlice';
import { formatCents } from '../../utils/domain/money';
import type { User } from '../../utils/domain/schemas/account';
import type { Program } from '../../utils/domain/schemas/program';
import { payoutTermsFor, withdrawalProblem } from '../../utils/domain/withdrawal';
import { describeAccount } from '../../utils/format/payoutAccount';
import { messageOf } from '../shared/failures';

type WithdrawButtonProps = { user: User; program: Program; onAddBankDetails: () => void };

export function WithdrawButton({ user, program, onAddBankDetails }: WithdrawButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const [withdraw, withdrawal] = useWithdrawMutation();
  const [step, setStep] = useState<'idle' | 'refused' | 'asking'>('idle');
  // The balance drops to zero behind the dialog, which goes on naming the amount that it asked about.
  const [askedCents, setAskedCents] = useState(0);
  const { availableCents, payoutAccount } = user;
  const problem = withdrawalProblem(availableCents, payoutAccount !== null, payoutTermsFor(user, program));
  // The reply was lost but the money has left, so there is nothing to try again.
  if (step === 'asking' && withdrawal.isError && availableCents === 0) setStep('idle');

  function ask(): void {
    withdrawal.reset();
    setAskedCents(availableCents);
    setStep(problem ? 'refused' : 'asking');
  }

  async function confirm(): Promise<void> {
    const { data: payout } = await withdraw();
    if (!payout) return;
    setStep('idle');
    dispatch(toastShown(`Withdrawal of ${formatCents(payout.amountCents)} requested`));
  }

  if (problem?.code === 'payout_account_missing') return <Button label="Add bank details" onPress={onAddBankDetails} />;
  return (
    <>
      {step === 'refused' && problem ? <Banner tone="red" message={problem.message} /> : null}
      <Button
        label={problem ? 'Withdraw' : `Withdraw ${formatCents(availableCents)}`}
        variant={problem ? 'tinted' : 'filled'}
        onPress={ask}
      />
      {payoutAccount ? (
        <Dialog
          isVisible={step === 'asking'}
          title={`Withdraw ${formatCents(askedCents)}?`}
          message={`Your whole available balance goes to your ${describeAccount(payoutAccount)}. There is no fee.`}
          confirmLabel="Confirm withdrawal"
          isBusy={withdrawal.isLoading}
          error={messageOf(withdrawal.error)}
          onConfirm={confirm}
          onCancel={() => setStep('idle')}
        />
      ) : null}
    </>
  );
}
