import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { Banner } from '../../components/feedback/Banner';
import { Button } from '../../components/ui/Button';

type SubmitButtonProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  label: string;
  onPress: () => void;
};

/** A form's main action, under the failure that belongs to no one field. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...button
}: SubmitButtonProps<Values, Output>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control });
  return (
    <>
      {errors.root?.message ? <Banner tone="red" message={errors.root.message} /> : null}
      <Button {...button} isBusy={isSubmitting} />
    </>
  );
}
