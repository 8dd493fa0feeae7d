import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../../components/forms/TextField';
import type { FieldName } from './formChecks';
import type { ShownForm } from './useEntryForm';

type EntryFieldProps = Omit<TextFieldProps, 'value' | 'error' | 'ref' | 'onChangeText' | 'onBlur'> & {
  form: ShownForm;
  name: FieldName;
  onEnter: (text: string) => void;
  showsErrorAtOnce?: boolean;
};

/** A text field of a draft. It does not fill itself while the shopper is in it, or their next keys would join the answer. */
export function EntryField({
  form,
  name,
  onEnter,
  showsErrorAtOnce = false,
  onFocus,
  ...props
}: EntryFieldProps): ReactElement {
  const { field } = useController({ control: form.control, name });
  const [isKeptEmpty, setIsKeptEmpty] = useState(false);
  const value = isKeptEmpty ? '' : (form.values[name] ?? '');
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={value}
      error={form.errorOf(name, { atOnce: showsErrorAtOnce })}
      onFocus={(event) => {
        setIsKeptEmpty(value === '');
        onFocus?.(event);
      }}
      onChangeText={(text) => {
        setIsKeptEmpty(false);
        onEnter(text);
      }}
      onBlur={() => {
        setIsKeptEmpty(false);
        if (value !== '') field.onBlur();
      }}
    />
  );
}
