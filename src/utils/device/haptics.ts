import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** A phone with no motor, or with it switched off, may refuse, which is no fault. */
export function feelSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
