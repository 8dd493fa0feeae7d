import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { waitOutDoubleTap } from '../testing/renderOnScreen';
import { Dialog } from './Dialog';

jest.useFakeTimers();

test.each([
  { isBusy: false, confirmations: 1, cancellations: 2 },
  { isBusy: true, confirmations: 0, cancellations: 0 },
])(
  'with isBusy $isBusy, its buttons and the system Back button act or are ignored',
  async ({ isBusy, ...expected }) => {
    const [onConfirm, onCancel] = [jest.fn(), jest.fn()];
    render(<Dialog isVisible title="Withdraw $12.00?" confirmLabel="Confirm" {...{ isBusy, onConfirm, onCancel }} />);
    await waitOutDoubleTap();

    fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect({ confirmations: onConfirm.mock.calls.length, cancellations: onCancel.mock.calls.length }).toEqual(expected);
  },
);

test('it takes no tap as it opens, nor as it fades away', async () => {
  const onConfirm = jest.fn();
  const dialog = (isVisible) => (
    <Dialog isVisible={isVisible} title="Withdraw?" confirmLabel="Confirm" onConfirm={onConfirm} onCancel={() => {}} />
  );
  const tap = () => fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
  render(dialog(true));
  tap();
  expect(onConfirm).not.toHaveBeenCalled();

  await waitOutDoubleTap();
  tap();
  screen.rerender(dialog(false));
  tap();
  expect(onConfirm).toHaveBeenCalledTimes(1);
});
