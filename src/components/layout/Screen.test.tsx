import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { Screen } from './Screen';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const PHONE = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } };
const HEADER_HEIGHT = 91;
const KEYBOARD_HEIGHT = 300;

function Form({ error }) {
  return (
    <SafeAreaProvider initialMetrics={PHONE}>
      <Screen footer={<Button label="Save" onPress={() => {}} />}>
        <TextField label="ZIP code" hint="Five digits." error={error} />
      </Screen>
    </SafeAreaProvider>
  );
}

test('under a header, the footer rises to the top of the keyboard', async () => {
  render(<Form />);
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  const layout = { ...PHONE.frame, height: PHONE.frame.height - HEADER_HEIGHT };
  await act(async () => fireEvent(frame(), 'layout', { persist() {}, nativeEvent: { layout } }));

  const endCoordinates = { screenX: 0, screenY: 844 - KEYBOARD_HEIGHT, width: 390, height: KEYBOARD_HEIGHT };
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));

  expect(frame().children[0]).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - PHONE.insets.bottom });
});

test("a field's error is spoken once, and then read with the field", () => {
  render(<Form />);
  expect(screen.getByLabelText('ZIP code')).toHaveProp('accessibilityHint', 'Five digits.');

  screen.rerender(<Form error="Enter a five-digit ZIP code." />);
  screen.rerender(<Form error="Enter a five-digit ZIP code." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a five-digit ZIP code.']]);
  expect(screen.getByLabelText('ZIP code')).toHaveProp('accessibilityHint', 'Enter a five-digit ZIP code.');
});
