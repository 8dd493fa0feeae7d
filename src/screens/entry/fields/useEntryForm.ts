import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { OpenDraft } from '../draft/openDraft';
import {
  awaitedFields,
  type EntryForm,
  type EntryValues,
  FIELD_NAMES,
  type FieldName,
  fieldNamesOf,
  schemaOf,
} from './formChecks';

export const STILL_READING = 'Still reading. Wait a moment, or type it in.';

export type ShownForm = {
  control: Control<EntryValues, unknown, unknown>;
  values: EntryValues;
  /** The field's error, once the shopper has left it with something in it or has tried to go on. */
  errorOf: (name: FieldName, options?: { atOnce: boolean }) => string | undefined;
  /** Names the fields to check, some of which may have scrolled out of sight. */
  summary: string | undefined;
  /** Empty fields that may still fill themselves. They are not wrong yet. */
  awaited: FieldName[];
  /** Runs `proceed` if nothing is wrong, and shows what is otherwise. */
  attempt: (proceed: () => void) => void;
};

const KEEP_STATE = { keepErrors: true, keepTouched: true, keepIsSubmitted: true };

function listed(names: string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}

/** The form follows the draft, which readings and look-ups also fill in. */
export function useEntryForm(open: OpenDraft, form: EntryForm): ShownForm {
  const { values } = form;
  const awaited = awaitedFields(form, open);
  const { control, formState, handleSubmit, trigger, setFocus } = useForm<EntryValues, unknown, unknown>({
    values,
    resolver: zodResolver(schemaOf(form, awaited)),
    resetOptions: KEEP_STATE,
    shouldFocusError: false,
  });
  const { errors, touchedFields, isSubmitted } = formState;

  // A field can turn right or wrong through another part of the draft, such as the receipt's total.
  useEffect(() => {
    trigger();
  }, [trigger, open.draft, open.program, awaited.join()]);

  const wrong = fieldNamesOf(form).filter((name) => errors[name]);
  const toCheck = wrong[0] && `Check the ${listed(wrong.map((name) => FIELD_NAMES[name]))}.`;
  return {
    control,
    values,
    awaited,
    errorOf(name, options) {
      const isDue = isSubmitted || (values[name] !== '' && (options?.atOnce || touchedFields[name]));
      return isDue ? errors[name]?.message : undefined;
    },
    summary: isSubmitted ? toCheck : undefined,
    attempt(proceed) {
      const goOn = (): void => {
        Keyboard.dismiss();
        proceed();
      };
      handleSubmit(goOn, (found) => setFocus(fieldNamesOf(form).find((name) => found[name]) ?? 'photo'))();
    },
  };
}
