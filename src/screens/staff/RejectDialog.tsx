import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Choices } from '../../components/forms/Choices';
import { Field } from '../../components/forms/Field';
import { FormTextField } from '../../components/forms/FormTextField';
import { Dialog } from '../../components/ui/Dialog';
import { type Rejection, rejectionSchema } from '../../utils/domain/schemas/review';
import { type RejectReason, rejectReasonField } from '../../utils/domain/schemas/submissions';
import { REJECT_REASONS } from '../../utils/format/rejectReasons';
import { showFailure } from '../shared/failures';

const REASONS = rejectReasonField.options.map((value) => ({ value, label: REJECT_REASONS[value].label }));

type RejectDialogProps = {
  isVisible: boolean;
  title: string;
  initialReason?: RejectReason;
  /** Resolves to the failure to show, if there is one. */
  onReject: (rejection: Rejection) => Promise<unknown>;
  onCancel: () => void;
};

export function RejectDialog({ initialReason, onReject, ...dialog }: RejectDialogProps): ReactElement {
  const form = useForm<Rejection>({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { reason: initialReason, note: initialReason ? REJECT_REASONS[initialReason].note : '' },
  });
  const { errors, isSubmitting, isSubmitted } = form.formState;
  const { field: reason } = useController({ control: form.control, name: 'reason' });

  function choose(chosen: RejectReason): void {
    const note = form.getValues('note').trim();
    const isOwnWording = note !== '' && !Object.values(REJECT_REASONS).some((known) => known.note === note);
    if (!isOwnWording) form.setValue('note', REJECT_REASONS[chosen].note, { shouldValidate: isSubmitted });
    reason.onChange(chosen);
  }

  const reject = form.handleSubmit(async (rejection) => {
    const error = await onReject(rejection);
    if (error) showFailure(form, error);
  });

  return (
    <Dialog
      {...dialog}
      confirmLabel="Reject"
      isDestructive
      isBusy={isSubmitting}
      error={errors.root?.message}
      onConfirm={reject}
    >
      <Field label="Reason" error={errors.reason?.message}>
        <Choices look="chips" label="Reason" choices={REASONS} value={reason.value} onChange={choose} />
      </Field>
      <FormTextField control={form.control} name="note" label="Note to the shopper" multiline />
    </Dialog>
  );
}
