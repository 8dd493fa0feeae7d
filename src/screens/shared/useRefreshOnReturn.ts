import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Catches up with what others changed while another screen was on top. */
export function useRefreshOnReturn(refresh: () => unknown): void {
  const hasBeenShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenShown.current) refresh();
      hasBeenShown.current = true;
    }, [refresh]),
  );
}
