import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message on a phone when it appears or changes. In a browser, `role="alert"` does that. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
