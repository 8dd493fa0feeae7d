import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type { TextFieldProps } from '../../components/TextField';
import { type EntryErrors, FIELD_NAMES, type FieldName } from './entryErrors';

export type EntryForm = {
  /** The field's error, once the shopper has tried to go on. */
  errorOf: (name: FieldName) => string | undefined;
  /** Props for a text field. Its error also shows once the shopper has left it with something in it. */
  textField: (name: FieldName, value: string) => Pick<TextFieldProps, 'value' | 'error' | 'onBlur' | 'ref'>;
  /** Names the fields to check, some of which may have scrolled out of sight. */
  summary: string | undefined;
  /** Runs `proceed` if nothing is wrong, and shows what is otherwise. */
  attempt: (proceed: () => void) => void;
};

function listed(names: string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}

/** Decides when errors show. The values live elsewhere, since a draft is also filled in by the receipt reader. */
export function useEntryForm(errors: EntryErrors): EntryForm {
  const [hasTried, setHasTried] = useState(false);
  const [left, setLeft] = useState<FieldName[]>([]);
  const inputs = useRef<Partial<Record<FieldName, TextInput | null>>>({});
  const wrong = (Object.keys(errors) as FieldName[]).filter((name) => errors[name]);

  return {
    errorOf: (name) => (hasTried ? errors[name] : undefined),
    textField: (name, value) => ({
      value,
      error: hasTried || (value !== '' && left.includes(name)) ? errors[name] : undefined,
      onBlur: () => value !== '' && setLeft([...left, name]),
      ref: (input) => {
        inputs.current[name] = input;
      },
    }),
    summary: hasTried && wrong[0] ? `Check the ${listed(wrong.map((name) => FIELD_NAMES[name]))}.` : undefined,
    attempt: (proceed) => {
      setHasTried(wrong.length > 0);
      if (wrong[0]) return inputs.current[wrong[0]]?.focus();
      Keyboard.dismiss();
      proceed();
    },
  };
}
