import { useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { HAS_KEYS } from '../keys/useKeys';

/** A note of several lines. In a browser Enter sends it, and Shift with Enter starts a new line. */
export const SUBMITS_ON_ENTER = { multiline: true, blurOnSubmit: HAS_KEYS };

/** Moves the focus to a field, once its dialog has taken the focus for itself. */
export function useFirstFocus<Values extends FieldValues, Output>(
  { setFocus }: UseFormReturn<Values, unknown, Output>,
  name: FieldPath<Values> | undefined,
): void {
  useEffect(() => {
    if (!name) return;
    const frame = requestAnimationFrame(() => setFocus(name, { shouldSelect: true }));
    return () => cancelAnimationFrame(frame);
  }, [name, setFocus]);
}
