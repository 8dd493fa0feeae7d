import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Dialog } from '../../../../components/feedback/Dialog';
import { Choices } from '../../../../components/forms/Choices';
import { Field } from '../../../../components/forms/Field';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { type Rejection, rejectionSchema } from '../../../../utils/domain/schemas/review';
import { type RejectReason, rejectReasonField, type Submission } from '../../../../utils/domain/schemas/submissions';
import { nounOf } from '../../../../utils/domain/wording/submissionWording';
import { REJECT_REASONS } from '../../../../utils/format/rejectReasons';
import { photosOf } from '../../../../utils/format/submissions';
import { showFailure } from '../../../shared/failures';
import { KeyHints, useShowsKeys } from '../../keys/KeyHints';
import { useKeys } from '../../keys/useKeys';
import type { QuestionProps } from '../../useQuestion';
import { SUBMITS_ON_ENTER } from './dialogFields';

const REASONS = rejectReasonField.options;

/** One label may be two of an item's photos, and is then offered once. */
function photoChoices(submission: Submission): { value: string | null; label: string }[] {
  const photos = photosOf(submission).map(({ photoKey, label }) => ({ value: photoKey, label }));
  const distinct = photos.filter(({ value }, at) => photos.findIndex((photo) => photo.value === value) === at);
  return distinct.length > 1 ? [...distinct, { value: null, label: 'Several' }] : distinct;
}

type RejectDialogProps = QuestionProps & {
  submission: Submission;
  initialReason?: RejectReason;
  /** The photo that the reviewer had turned to. */
  initialPhotoKey?: string;
  /** Resolves to the failure to show, if there is one. */
  onReject: (rejection: Rejection) => Promise<unknown>;
};

export function RejectDialog(props: RejectDialogProps): ReactElement {
  const { submission, initialReason, initialPhotoKey, onReject, isVisible, onClose } = props;
  const showsKeys = useShowsKeys();
  const photos = photoChoices(submission);
  const form = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: {
      reason: initialReason,
      note: initialReason ? REJECT_REASONS[initialReason].note : '',
      photoKey: initialPhotoKey ?? photos.at(-1)?.value,
    },
  });
  const { errors, isSubmitting, isSubmitted } = form.formState;
  const { field: reason } = useController({ control: form.control, name: 'reason' });
  const { field: photo } = useController({ control: form.control, name: 'photoKey' });
  const isAboutPhoto = reason.value === 'unreadable_photo';

  function choose(chosen: RejectReason): void {
    const note = form.getValues('note').trim();
    const isOwnWording = note !== '' && !Object.values(REJECT_REASONS).some((known) => known.note === note);
    if (!isOwnWording) form.setValue('note', REJECT_REASONS[chosen].note, { shouldValidate: isSubmitted });
    reason.onChange(chosen);
    if (chosen === 'other') form.setFocus('note');
  }
  function stepPhoto(by: number): void {
    const at = photos.findIndex(({ value }) => value === photo.value);
    photo.onChange(photos.at((at + by) % photos.length)?.value);
  }
  const submit = form.handleSubmit(async (rejection) => {
    const error = await onReject({ ...rejection, photoKey: isAboutPhoto ? rejection.photoKey : null });
    if (error) showFailure(form, error);
  });
  const reject = (): unknown => isVisible && !isSubmitting && submit();
  useKeys(
    isVisible &&
      !isSubmitting && {
        ...Object.fromEntries(REASONS.map((value, index) => [index + 1, { press: () => choose(value) }])),
        ArrowLeft: isAboutPhoto && { press: () => stepPhoto(-1), repeats: true },
        ArrowRight: isAboutPhoto && { press: () => stepPhoto(1), repeats: true },
        Enter: { press: reject },
      },
    'dialog',
  );

  const reasons = REASONS.map((value, index) => ({
    value,
    label: `${showsKeys ? `${index + 1} · ` : ''}${REJECT_REASONS[value].label}`,
  }));
  return (
    <Dialog
      isVisible={isVisible}
      title={`Reject this ${nounOf(submission)}?`}
      confirmLabel="Reject"
      isDestructive
      isBusy={isSubmitting}
      error={errors.root?.message}
      onConfirm={reject}
      onCancel={onClose}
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
      <KeyHints
        hints={[
          [`1–${REASONS.length}`, 'Reason'],
          isAboutPhoto && ['← →', 'Photo'],
          ['Enter', 'Reject'],
          ['Esc', 'Cancel'],
        ]}
      />
    </Dialog>
  );
}
