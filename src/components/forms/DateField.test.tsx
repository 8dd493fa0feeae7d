import androidDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { deviceDateAt, deviceNoonOn, deviceToday } from '../../utils/device/deviceDate';
import { settle, waitOutDoubleTap } from '../testing/renderOnScreen';
import { DateField } from './DateField';

const onChange = jest.fn();
const press = (name) => settle(() => fireEvent.press(screen.getByRole('button', { name })));

// Each opens the field, answers the system's picker, and gives the timestamps that the picker was shown.
async function answerOnAndroid({ day, isCancelled }) {
  androidDialog.open.mockImplementation(async ({ value }) => ({
    action: isCancelled ? 'dismissedAction' : 'dateSetAction',
    timestamp: day ? deviceNoonOn(day).getTime() : value,
  }));
  await press('Best-by date');
  const [{ value, maximumDate }] = androidDialog.open.mock.lastCall;
  return [value, maximumDate];
}

async function answerOnIos({ day, isCancelled }) {
  await press('Best-by date');
  const calendar = screen.UNSAFE_getByType('RNDateTimePicker');
  const { date, maximumDate } = calendar.props;
  if (day) fireEvent(calendar, 'change', { nativeEvent: { timestamp: deviceNoonOn(day).getTime(), utcOffset: 0 } });
  await waitOutDoubleTap();
  await press(isCancelled ? 'Cancel' : 'Done');
  return [date, maximumDate];
}

async function pick(props, answer) {
  render(<DateField label="Best-by date" value={null} onChange={onChange} {...props} />);
  const timestamps = await (Platform.OS === 'ios' ? answerOnIos : answerOnAndroid)(answer);
  return timestamps.map((timestamp) => timestamp && deviceDateAt(new Date(timestamp)));
}

// The sheet's fade would otherwise run on after each test.
jest.useFakeTimers();
beforeEach(() => onChange.mockClear());

it('opens on its value, within its limit, and gives the chosen day', async () => {
  const props = { value: '2027-03-13', maximumDate: '2027-03-31' };
  expect(await pick(props, { day: '2027-03-16' })).toEqual(Object.values(props));
  expect(onChange.mock.calls).toEqual([['2027-03-16']]);
});

it('lets today be chosen when it is empty', async () => {
  await pick({}, {});
  expect(onChange.mock.calls).toEqual([[deviceToday()]]);
});

it('opens on the nearest allowed day when today is not one', async () => {
  await pick({ maximumDate: '2020-05-01' }, {});
  expect(onChange.mock.calls).toEqual([['2020-05-01']]);
});

it('changes nothing when cancelled', async () => {
  await pick({ value: '2027-03-13' }, { day: '2027-03-16', isCancelled: true });
  expect(onChange).not.toHaveBeenCalled();
});

it('shows its value and its error', () => {
  render(<DateField label="Best-by date" value="2027-03-13" onChange={onChange} error="Too early." />);
  expect(screen.getByRole('button', { name: 'Best-by date' })).toHaveAccessibilityValue({ text: 'Mar 13, 2027' });
  expect(screen.getByText('Too early.')).toBeOnTheScreen();
});
