import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Choices } from '../../../../components/forms/Choices';
import { Field } from '../../../../components/forms/Field';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { type Rejection, rejectionSchema } from '../../../../utils/domain/schemas/review';
import { type RejectReason, rejectReasonField, type Submission } from '../../../../utils/domain/schemas/submissions';
import { nounOf } from '../../../../utils/domain/wording/submissionWording';
import { REJECT_REASONS } from '../../../../utils/format/rejectReasons';
import { photosOf } from '../../../../utils/format/submissions';
import { hasCode, showFailure } from '../../../shared/failures';
import { useShowsKeys } from '../../keys/KeyHints';
import { SUBMITS_ON_ENTER } from '../../questions/dialogFields';
import { KeyedDialog } from '../../questions/KeyedDialog';
import type { QuestionProps } from '../../questions/useQuestion';

const REASONS = rejectReasonField.options;

/** One label may be two of an item's photos, and is then offered once. */
function photoChoices(submission: Submission): { value: string | null; label: string }[] {
  const photos = photosOf(submission).map(({ photoKey, label }) => ({ value: photoKey, label }));
  const distinct = photos.filter(({ value }, at) => photos.findIndex((photo) => photo.value === value) === at);
  return distinct.length > 1 ? [...distinct, { value: null, label: 'Several' }] : distinct;
}

function isOwnWording(note: string): boolean {
  return !['', ...Object.values(REJECT_REASONS).map((known) => known.note)].includes(note.trim());
}

export type TypedRejection = { reason?: RejectReason; note: string };

type RejectDialogProps = QuestionProps<TypedRejection> & {
  submission: Submission;
  initialReason?: RejectReason;
  /** The photo that the reviewer had turned to. */
  initialPhotoKey?: string;
  /** Resolves to the failure to show, if there is one. */
  onReject: (rejection: Rejection) => Promise<unknown>;
};

export function RejectDialog(props: RejectDialogProps): ReactElement {
  const { submission, initialReason, initialPhotoKey, onReject, typed, isVisible, onClose } = props;
  const showsKeys = useShowsKeys();
  const photos = photoChoices(submission);
  const form = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: {
      reason: initialReason ?? typed?.reason,
      note: typed?.note ?? (initialReason ? REJECT_REASONS[initialReason].note : ''),
      photoKey: initialPhotoKey ?? photos.at(-1)?.value,
    },
  });
  const { errors, isSubmitting, isSubmitted } = form.formState;
  const { field: reason } = useController({ control: form.control, name: 'reason' });
  const { field: photo } = useController({ control: form.control, name: 'photoKey' });
  const isAboutPhoto = reason.value === 'unreadable_photo';

  function choose(chosen: RejectReason): void {
    if (!isOwnWording(form.getValues('note')))
      form.setValue('note', REJECT_REASONS[chosen].note, { shouldValidate: isSubmitted });
    reason.onChange(chosen);
    if (chosen === 'other') form.setFocus('note');
  }
  function stepPhoto(by: number): void {
    const at = photos.findIndex(({ value }) => value === photo.value);
    photo.onChange(photos.at((at + by) % photos.length)?.value);
  }
  function close(): void {
    const note = form.getValues('note');
    onClose(isOwnWording(note) ? { reason: reason.value, note } : undefined);
  }
  const submit = form.handleSubmit(async (rejection) => {
    const error = await onReject({ ...rejection, photoKey: isAboutPhoto ? rejection.photoKey : null });
    // The desk asks about that one, where Approve is at hand too.
    if (hasCode(error, 'twin_rejected')) close();
    else if (error) showFailure(form, error);
  });
  const reject = (): unknown => isVisible && !isSubmitting && submit();
  const keys = {
    ...Object.fromEntries(REASONS.map((value, index) => [index + 1, { press: () => choose(value) }])),
    ArrowLeft: isAboutPhoto && { press: () => stepPhoto(-1), repeats: true },
    ArrowRight: isAboutPhoto && { press: () => stepPhoto(1), repeats: true },
  };

  const reasons = REASONS.map((value, index) => ({
    value,
    label: `${showsKeys ? `${index + 1} · ` : ''}${REJECT_REASONS[value].label}`,
  }));
  return (
    <KeyedDialog
      isVisible={isVisible}
      title={`Reject this ${nounOf(submission)}?`}
      confirmLabel="Reject"
      isDestructive
      isBusy={isSubmitting}
      error={errors.root?.message}
      onConfirm={reject}
      onCancel={close}
      keys={keys}
      hints={[[`1–${REASONS.length}`, 'Reason'], isAboutPhoto && ['← →', 'Photo']]}
    >
      <Field label="Reason" error={errors.reason?.message}>
        <Choices look="chips" label="Reason" choices={reasons} value={reason.value} onChange={choose} />
      </Field>
      {isAboutPhoto ? (
        <Field label="Which photo?" error={errors.photoKey?.message}>
          <Choices look="chips" label="Which photo?" choices={photos} value={photo.value} onChange={photo.onChange} />
        </Field>
      ) : null}
      <FormTextField
        control={form.control}
        name="note"
        label="Note to the shopper"
        {...SUBMITS_ON_ENTER}
        onSubmitEditing={reject}
      />
    </KeyedDialog>
  );
}
