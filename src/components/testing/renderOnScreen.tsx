import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

const Stack = createNativeStackNavigator();

/** Lets promises that the native side has already answered run to their end. */
export const settle = (action = () => {}) => act(async () => void (await action()));

/** New buttons take no taps at first. Needs Jest's fake timers. */
export const waitOutDoubleTap = () => settle(() => jest.advanceTimersByTime(500));

function wordsIn(part) {
  if (typeof part === 'string') return [part];
  const { children, 'aria-label': label } = part?.props ?? {};
  return label ? [label] : [children ?? []].flat().flatMap(wordsIn);
}

/** What a screen reader has been moved to, in order, as it would be read. */
export const placesFocused = () =>
  AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([view]) => wordsIn(view).join(', '));

/** Renders on the first screen of a stack. `navigation.navigate('Other')` covers it. */
export async function renderOnScreen(element) {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="First">{() => element}</Stack.Screen>
        <Stack.Screen name="Other">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await settle();
  return navigation;
}
