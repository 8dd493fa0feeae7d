import { useEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

const DOUBLE_TAP_MS = 400;

/**
 * A style for buttons that appear where another was just pressed: they take no taps at first, nor just after `scene`
 * changes. Without it a double tap on "Review the oldest" would approve a claim unseen.
 */
export function useDoubleTapGuard(scene: boolean = true): ViewStyle | undefined {
  const [settledScene, setSettledScene] = useState<boolean>();
  if (settledScene === !scene) setSettledScene(undefined);
  useEffect(() => {
    const timer = setTimeout(() => setSettledScene(scene), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [scene]);
  return settledScene === scene ? undefined : styles.guarded;
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'none' },
});
