import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Dialog } from './Dialog';

jest.useFakeTimers();
// react-native-modal uses InteractionManager, which warns that it is deprecated.
jest.spyOn(console, 'warn').mockImplementation(() => {});

test.each([
  { isBusy: false, confirmations: 1, cancellations: 2 },
  { isBusy: true, confirmations: 0, cancellations: 0 },
])('with isBusy $isBusy, its buttons and the system Back button act or are ignored', ({ isBusy, ...expected }) => {
  const [onConfirm, onCancel] = [jest.fn(), jest.fn()];
  render(<Dialog isVisible title="Withdraw $12.00?" confirmLabel="Confirm" {...{ isBusy, onConfirm, onCancel }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect({ confirmations: onConfirm.mock.calls.length, cancellations: onCancel.mock.calls.length }).toEqual(expected);
});
