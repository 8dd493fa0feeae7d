import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '../../App';
import { settle, waitOutDoubleTap } from '../../components/testing/renderOnScreen';
import { saveAccount, saveProgram } from '../../store/account/lastKnown';
import { saveCredential } from '../../store/session/sessionStorage';
import { deviceTimeZone, deviceToday } from '../../utils/device/deviceDate';
import { addDays } from '../../utils/domain/calendarDate';
import { localPhotoUri } from '../../utils/photos/photoFiles';
import { hardware } from '../../utils/testing/fakeCameraHardware';

jest.useFakeTimers({ advanceTimers: true });

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await waitOutDoubleTap();
  await settle(() => void fireEvent.press(control));
}

async function rememberSignIn() {
  const terms = { rewardPercent: 20, rewardCapCents: 300, shelfieRewardCents: 25, eligibilityDays: 3 };
  const dates = { startDate: deviceToday(), endDate: addDays(deviceToday(), 30) };
  await saveProgram({ id: 'program', mode: 'trial', minPayoutCents: 1000, maxClaimsPerDay: 10, ...dates, ...terms });
  const profile = { id: 'user', email: 'shopper@example.com', displayName: 'Test Shopper', role: 'shopper' };
  const place = { country: 'US', timeZone: deviceTimeZone() };
  const money = { availableCents: 0, pendingCents: 0, payoutAccount: null };
  const user = { ...profile, ...place, ...money, createdAt: new Date().toISOString(), deletionRequestedAt: null };
  await saveAccount({ user, latest: [] });
  await saveCredential({ userId: user.id, token: 'token' });
}

it('opens signed in with no signal, and takes a claim from the camera to the outbox', async () => {
  axios.defaults.adapter = () => Promise.reject(new Error('Network Error'));
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: false });
    return () => {};
  });
  await rememberSignIn();
  render(<App />);

  await press('New claim');
  await press('Take photo');
  fireEvent.changeText(screen.getByLabelText('Store'), 'Corner Market');
  await press(/^Today/, 'radio');
  fireEvent.changeText(screen.getByLabelText('Receipt total'), '10.48');
  await press('Next');

  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await settle(() => [1, 2].map(() => hardware.see(['upc-a', '036000291452'])));
  expect(await screen.findByDisplayValue('036000291452')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Product name'), 'Greek yogurt');
  fireEvent.changeText(screen.getByLabelText('Price paid'), '4');
  await press('Next');

  await press('Take photo');
  await press(/^Today/, 'radio');
  await press('Next');
  expect(screen.getByTestId('reward')).toHaveTextContent(/\$0\.80/);
  await press('Submit');
  expect(await screen.findByText(/Saved as a draft/)).toBeOnTheScreen();

  const key = (await AsyncStorage.getAllKeys()).find((name) => name.startsWith('draft:user:'));
  const { draft } = JSON.parse(await AsyncStorage.getItem(key));
  expect(draft.delivery).toEqual({ state: 'queued' });
  const photoIds = draft.photos.map(({ id }) => id);
  expect(new Set(await Promise.all(photoIds.map(localPhotoUri))).size).toBe(3);
});
