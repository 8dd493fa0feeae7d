import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { toFailure } from '../../store/api/failure';

export function messageOf(error: unknown): string | undefined {
  return error ? toFailure(error).message : undefined;
}

export function hasCode(error: unknown, code: ReturnType<typeof toFailure>['code']): boolean {
  return toFailure(error).code === code;
}

/** Puts each of the server's refusals beside its field. One that names no field becomes the form's `root` error. */
export function showFailure<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const failure = toFailure(error);
  const refusals = failure.fields
    .map(({ path, message }) => ({ name: path as FieldPath<Values>, message }))
    .filter(({ name }) => typeof form.getValues(name) === 'string');
  if (refusals.length === 0) form.setError('root', { message: failure.message });
  for (const [index, { name, message }] of refusals.entries()) {
    form.setError(name, { message }, { shouldFocus: index === 0 });
  }
}
