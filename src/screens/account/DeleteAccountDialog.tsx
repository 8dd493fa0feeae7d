import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../components/forms/FormTextField';
import { Banner } from '../../components/ui/Banner';
import { Dialog } from '../../components/ui/Dialog';
import { useDeleteAccountMutation } from '../../store/api/accountApi';
import { selectDraftRows } from '../../store/drafts/draftRows';
import { useAppSelector } from '../../store/hooks';
import { selectProgram } from '../../store/programSlice';
import { selectUser } from '../../store/session/sessionSlice';
import { formatCents } from '../../utils/domain/money';
import { deletionRequestSchema, type User } from '../../utils/domain/schemas/account';
import type { Program } from '../../utils/domain/schemas/program';
import { reachesMinimum, withdrawalProblem } from '../../utils/domain/withdrawal';
import { countOf } from '../../utils/domain/wording';
import { describeAccount } from '../../utils/format/payoutAccount';
import { showFailure } from '../shared/failures';

function FateOfBalance({ user, program }: { user: User; program: Program }): ReactElement | null {
  const { availableCents, payoutAccount } = user;
  const amount = formatCents(availableCents);
  if (availableCents === 0) return null;
  if (payoutAccount && reachesMinimum(availableCents, program)) {
    const message = `It goes to your ${describeAccount(payoutAccount)}. Until it has arrived, only your Wallet stays open.`;
    return <Banner tone="green" title={`We will pay out ${amount} first`} message={message} />;
  }
  const message = `It is below the minimum withdrawal of ${formatCents(program.minPayoutCents)}.`;
  return <Banner tone="amber" title={`You will lose ${amount}`} message={message} />;
}

function whatElseGoes(pendingCents: number, draftCount: number): string {
  return [
    'Your profile and photos will be erased.',
    pendingCents > 0 && `Submissions worth ${formatCents(pendingCents)} that are still pending will be cancelled.`,
    draftCount > 0 && `${countOf(draftCount, 'unsent draft')} will be removed.`,
    'This cannot be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

type DeleteAccountDialogProps = { isVisible: boolean; onClose: () => void; onAddBankDetails: () => void };

export function DeleteAccountDialog({
  isVisible,
  onClose,
  onAddBankDetails,
}: DeleteAccountDialogProps): ReactElement | null {
  const user = useAppSelector(selectUser);
  const program = useAppSelector(selectProgram);
  const drafts = useAppSelector(selectDraftRows);
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm({ resolver: zodResolver(deletionRequestSchema), defaultValues: { confirm: '' } });
  const { errors, isSubmitting } = form.formState;
  if (!user || !program) return null;

  const confirm = form.handleSubmit(async (request) => {
    const { error } = await deleteAccount(request);
    if (error) showFailure(form, error);
  });
  const close = (): void => {
    form.reset();
    onClose();
  };

  const problem = withdrawalProblem(user.availableCents, user.payoutAccount !== null, program);
  if (problem?.code === 'payout_account_missing') {
    return (
      <Dialog
        isVisible={isVisible}
        title="We pay you before you go"
        message={problem.message}
        confirmLabel="Add bank details"
        onConfirm={() => {
          close();
          onAddBankDetails();
        }}
        onCancel={close}
      />
    );
  }
  return (
    <Dialog
      isVisible={isVisible}
      title="Delete your account?"
      message={whatElseGoes(user.pendingCents, drafts.length)}
      confirmLabel="Delete my account"
      isDestructive
      isBusy={isSubmitting}
      error={errors.root?.message}
      onConfirm={confirm}
      onCancel={close}
    >
      <FateOfBalance user={user} program={program} />
      <FormTextField
        control={form.control}
        name="confirm"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Dialog>
  );
}
