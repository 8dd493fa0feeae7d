import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

function renderWithFieldAt(fieldTop) {
  const view = { top: 100, height: 700 };
  render(<FormScrollView testID="form" />);
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  scrollView.scrollTo = jest.fn();
  scrollView.getNativeScrollRef = () => ({ measureInWindow: (report) => report(0, view.top, 390, view.height) });
  const field = { measureInWindow: (report) => report(0, fieldTop, 390, 50) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  function resize(height) {
    view.height = height;
    fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
  }
  return { scrollTo: scrollView.scrollTo, resize };
}

const keyboard = (event) => act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height: 300 } }));

afterEach(() => keyboard('keyboardDidHide'));

test('the field is revealed when the padding comes after the keyboard, as on Android', () => {
  const { scrollTo, resize } = renderWithFieldAt(600);
  keyboard('keyboardDidShow');
  resize(400);
  expect(scrollTo.mock.calls).toEqual([[{ y: 206 }]]);
});

test('and when it comes before, as on iOS', () => {
  const { scrollTo, resize } = renderWithFieldAt(600);
  resize(400);
  keyboard('keyboardDidShow');
  expect(scrollTo.mock.calls).toEqual([[{ y: 206 }]]);
});

test('a field that stays in view is left where it is', () => {
  const { scrollTo, resize } = renderWithFieldAt(200);
  keyboard('keyboardDidShow');
  resize(400);
  expect(scrollTo).not.toHaveBeenCalled();
});
