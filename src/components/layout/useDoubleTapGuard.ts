import { useEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

export const DOUBLE_TAP_MS = 400;

/**
 * A style for buttons that appear where another was just pressed: they take no taps at first, nor once they are
 * leaving. Without it a double tap on "Review the oldest" would approve a claim unseen. Buttons that stay in
 * place and come to act on another `subject` are guarded anew.
 */
export function useDoubleTapGuard(isShown = true, subject = ''): ViewStyle | undefined {
  const [readyFor, setReadyFor] = useState<string | null>(null);
  useEffect(() => {
    if (!isShown) return setReadyFor(null);
    const timer = setTimeout(() => setReadyFor(subject), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isShown, subject]);
  return isShown && readyFor === subject ? undefined : styles.guarded;
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'none' },
});
