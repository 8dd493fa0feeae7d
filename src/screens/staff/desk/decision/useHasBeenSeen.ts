import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '../../../../components/layout/useDoubleTapGuard';

/** True once something has been on show for longer than a doubled key takes, and until another screen covers it. */
export function useHasBeenSeen(isShown: boolean): boolean {
  const isFocused = useIsFocused();
  const [isSeen, setIsSeen] = useState(false);
  useEffect(() => {
    if (!isFocused) return setIsSeen(false);
    if (!isShown) return;
    const timer = setTimeout(() => setIsSeen(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isFocused, isShown]);
  return isSeen;
}
