import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** Props for a Pressable that is a radio or a checkbox. react-native-web answers Space on buttons only. */
export function pressOnSpace(onPress: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
