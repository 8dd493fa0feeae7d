import { act, render, screen } from '@testing-library/react-native';
import ExpoHaptics from 'expo-haptics/src/ExpoHaptics';
import { AccessibilityInfo, Animated } from 'react-native';
import { Celebration } from './Celebration';

jest.mock('expo-haptics/src/ExpoHaptics', () => ({ notificationAsync: jest.fn(async () => {}) }));

test.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s it moves %i times, and is felt once', async (isReduced, moves) => {
  ExpoHaptics.notificationAsync.mockClear();
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isReduced);
  const start = jest.fn();
  jest.spyOn(Animated, 'timing').mockReturnValue({ start, stop() {} });

  render(<Celebration title="Claim submitted" message="Thank you." />);
  await act(async () => screen.rerender(<Celebration title="Claim submitted" message="Thank you." />));

  expect(screen.getByText('Claim submitted')).toBeTruthy();
  expect(start).toHaveBeenCalledTimes(moves);
  expect(ExpoHaptics.notificationAsync.mock.calls).toEqual([['success']]);
});
