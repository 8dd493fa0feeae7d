import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { toFailure } from '../../store/api/failure';
import { toastShown } from '../../store/appWide/toastSlice';
import { useAppDispatch } from '../../store/hooks';
import { showFailure } from './failures';

/** Tells how saving `subject` ended: a failure on its form, or in a toast if the shopper has left meanwhile. */
export function useSaveOutcome<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  subject: string,
): (error: unknown) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (error) => {
    if (error && navigation.isFocused()) return showFailure(form, error);
    const { code, message } = toFailure(error);
    const failed = code === 'unreachable' ? 'may not be saved' : 'not saved';
    dispatch(toastShown(error ? `${subject} ${failed}. ${message}` : `${subject} saved`));
  };
}
