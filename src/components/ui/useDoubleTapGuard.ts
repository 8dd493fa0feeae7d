import { useEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

const DOUBLE_TAP_MS = 400;

/**
 * A style for buttons that appear where another was just pressed: they take no taps at first, nor once they are
 * leaving. Without it a double tap on "Review the oldest" would approve a claim unseen.
 */
export function useDoubleTapGuard(isShown = true): ViewStyle | undefined {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (!isShown) return setIsReady(false);
    const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isShown]);
  return isShown && isReady ? undefined : styles.guarded;
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'none' },
});
