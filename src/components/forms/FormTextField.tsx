import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  'value' | 'error' | 'ref' | 'onChangeText' | 'onBlur'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A TextField bound to a form, which can then show its error and move the focus to it. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState, formState } = useController({ control, name });
  const { isSubmitting } = formState;
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      // What is being sent is what stays on show. Disabling the field would close the keyboard.
      onChangeText={isSubmitting ? undefined : field.onChange}
      onBlur={field.onBlur}
    />
  );
}
