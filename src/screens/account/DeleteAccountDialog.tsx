import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../../components/feedback/Banner';
import { Dialog } from '../../components/feedback/Dialog';
import { FormTextField } from '../../components/forms/FormTextField';
import { useDeleteAccountMutation } from '../../store/api/accountApi';
import { selectDraftRows } from '../../store/drafts/shown/draftRows';
import { useAppSelector } from '../../store/hooks';
import { formatCents } from '../../utils/domain/money/money';
import {
  deletionTerms,
  type PayoutTerms,
  withdrawalProblem,
  withdrawalTerms,
} from '../../utils/domain/money/withdrawal';
import { deletionRequestSchema, type User } from '../../utils/domain/schemas/account';
import type { Program } from '../../utils/domain/schemas/program';
import { countOf } from '../../utils/domain/wording/wording';
import { describeChanges, type ShownTerms } from '../../utils/format/termsChanges';
import { showFailure } from '../shared/failures';
import { useToday } from '../shared/useToday';
import { FateOfBalance } from './FateOfBalance';

/** The account and its minimum withdrawal as the dialog describes them. */
type Standing = { user: User; terms: PayoutTerms };

function termsOf({ user, terms }: Standing): ShownTerms {
  const { availableCents, pendingCents, payoutAccount } = user;
  return { availableCents, pendingCents, minPayoutCents: terms.minPayoutCents, last4: payoutAccount?.last4 ?? null };
}

function whatGoes({ user: { pendingCents, payoutAccount } }: Standing, draftCount: number): string {
  return [
    'Your profile and photos will be erased.',
    // Only an account with bank details can have had a payout.
    payoutAccount &&
      'If a payout is due or under a week old, your account stays until a week after it is paid, in case the bank returns it. Only the Wallet is open meanwhile.',
    pendingCents > 0 && `Submissions worth ${formatCents(pendingCents)} that are still pending will be cancelled.`,
    draftCount > 0 && `${countOf(draftCount, 'unsent draft')} will be removed.`,
    'This cannot be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

type DeleteAccountDialogProps = {
  user: User;
  program: Program;
  isVisible: boolean;
  onClose: () => void;
  onAddBankDetails: () => void;
};

/** The request carries what is on show. When that changes, the dialog says how, and DELETE has to be typed again. */
export function DeleteAccountDialog({
  user,
  program,
  isVisible,
  onClose,
  onAddBankDetails,
}: DeleteAccountDialogProps): ReactElement {
  const drafts = useAppSelector(selectDraftRows);
  const [deleteAccount] = useDeleteAccountMutation();
  const form = useForm({ resolver: zodResolver(deletionRequestSchema), defaultValues: { confirm: '' } });
  const { errors, isSubmitting } = form.formState;
  const today = useToday();
  const terms = useMemo(() => withdrawalTerms(user, program, today), [user, program, today]);
  const [shown, setShown] = useState({ user, terms, changes: '' });

  const changes = describeChanges(termsOf(shown), termsOf({ user, terms }));
  useEffect(() => {
    if (!changes || isSubmitting) return;
    setShown({ user, terms, changes: isVisible ? changes : '' });
    form.reset();
  }, [changes, isSubmitting, isVisible, user, terms, form]);

  const confirm = form.handleSubmit(async (request) => {
    const { error } = await deleteAccount({ ...request, shown: deletionTerms(shown.user, shown.terms) });
    if (error) showFailure(form, error);
  });
  const close = (): void => {
    form.reset();
    setShown({ ...shown, changes: '' });
    onClose();
  };
  const openBankDetails = (): void => {
    close();
    onAddBankDetails();
  };

  const changesNote = shown.changes ? (
    <Banner tone="amber" isAlert title="Something has changed" message={shown.changes} />
  ) : null;
  const problem = withdrawalProblem(shown.user.availableCents, shown.user.payoutAccount !== null, shown.terms);
  if (problem?.code === 'payout_account_missing') {
    return (
      <Dialog
        isVisible={isVisible}
        title="We pay you before you go"
        message={problem.message}
        confirmLabel="Add bank details"
        onConfirm={openBankDetails}
        onCancel={close}
      >
        {changesNote}
      </Dialog>
    );
  }
  return (
    <Dialog
      isVisible={isVisible}
      title="Delete your account?"
      message={whatGoes(shown, drafts.length)}
      confirmLabel="Delete my account"
      isDestructive
      isBusy={isSubmitting}
      error={errors.root?.message}
      onConfirm={confirm}
      onCancel={close}
    >
      {changesNote}
      <FateOfBalance user={shown.user} terms={shown.terms} program={program} onChangeBankDetails={openBankDetails} />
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
