import { fireEvent, render, screen } from '@testing-library/react-native';
import { DailyChart } from './DailyChart';

const FIGURES = {
  today: '2027-03-10',
  startDate: '2027-03-01',
  endDate: '2027-05-29',
  days: [
    { date: '2027-03-01', claims: 3, shelfies: 1, spendCents: 265 },
    { date: '2027-03-10', claims: 1, shelfies: 0, spendCents: 80 },
  ],
};

test('the chart is summed up for a screen reader, follows a finger, and can be read as a list', () => {
  render(<DailyChart figures={FIGURES} isWide={false} />);
  const chart = screen.getByLabelText(
    'Chart of 10 days: 4 claims, 1 Shelfie, $3.45. Spend was highest on Mar 1, 2027, at $2.65.',
  );
  expect(screen.getByText('Mar 10, 2027: 1 claim, $0.80')).toBeOnTheScreen();

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(chart, 'responderMove', { nativeEvent: { locationX: 45 } });
  expect(screen.getByText('Mar 2, 2027: 0 claims, $0.00')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Show list' }));
  expect(screen.getByText('3 claims, 1 Shelfie, $2.65')).toBeOnTheScreen();
});
