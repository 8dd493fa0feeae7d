import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type { TextFieldProps } from '../../components/forms/TextField';
import { type EntryErrors, FIELD_NAMES, type FieldName } from './entryErrors';

type FieldProps = Pick<TextFieldProps, 'value' | 'error' | 'onChangeText' | 'onFocus' | 'onBlur' | 'ref'>;

export type EntryForm = {
  /** The field's error, once the shopper has tried to go on. */
  errorOf: (name: FieldName) => string | undefined;
  /** Props for a text field. Its error also shows once the shopper has left it with something in it. */
  textField: (name: FieldName, value: string) => FieldProps;
  /**
   * The same, for a field that the reader or the look-up fills while its entry is null. It is not filled while
   * the shopper is in it, or their next keys would be added to the answer.
   */
  fillableField: (name: FieldName, value: string, enter: (text: string | null) => void) => FieldProps;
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

  const textField: EntryForm['textField'] = (name, value) => ({
    value,
    error: hasTried || (value !== '' && left.includes(name)) ? errors[name] : undefined,
    onBlur: () => value !== '' && setLeft([...left, name]),
    ref: (input) => {
      inputs.current[name] = input;
    },
  });

  return {
    errorOf: (name) => (hasTried ? errors[name] : undefined),
    textField,
    fillableField(name, value, enter) {
      const field = { ...textField(name, value), onChangeText: enter };
      return value === '' ? { ...field, onFocus: () => enter(''), onBlur: () => enter(null) } : field;
    },
    summary: hasTried && wrong[0] ? `Check the ${listed(wrong.map((name) => FIELD_NAMES[name]))}.` : undefined,
    attempt: (proceed) => {
      setHasTried(wrong.length > 0);
      if (wrong[0]) return inputs.current[wrong[0]]?.focus();
      Keyboard.dismiss();
      proceed();
    },
  };
}
