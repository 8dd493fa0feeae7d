import { fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '../App';
import { waitOutDoubleTap } from '../components/testing/renderOnScreen';

jest.useFakeTimers({ now: new Date('2027-03-13T12:00:00') });

const program = {
  id: 'program',
  mode: 'trial',
  startDate: '2027-03-01',
  endDate: '2027-05-29',
  rewardPercent: 15,
  rewardCapCents: 250,
  shelfieRewardCents: 25,
  eligibilityDays: 3,
  minPayoutCents: 1000,
  maxClaimsPerDay: 5,
};

it('opens on Welcome with no signal, and its form works', async () => {
  axios.defaults.adapter = () => Promise.reject(new Error('Network Error'));
  render(<App />);

  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'shopper.example.com');
  await waitOutDoubleTap();
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  expect(await screen.findByText(/Enter .*e-mail address/)).toBeOnTheScreen();
});

it("shows the program from the server's address", async () => {
  const adapter = jest.fn(async () => ({ status: 200, headers: {}, data: program }));
  axios.defaults.adapter = adapter;
  render(<App />);

  expect(await screen.findByText('Runs until May 29, 2027')).toBeOnTheScreen();
  expect(screen.getByText('15% back')).toBeOnTheScreen();
  expect(screen.getByText('up to $2.50 an item')).toBeOnTheScreen();
  expect(axios.getUri(adapter.mock.lastCall[0])).toBe('http://localhost:3000/program');
});
