import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '../../../App';
import { placesFocused, settle, waitOutDoubleTap } from '../../../components/testing/renderOnScreen';
import { saveAccount, saveProgram } from '../../../store/account/lastKnown';
import { saveCredential } from '../../../store/session/sessionStorage';
import { deviceTimeZone, deviceToday } from '../../../utils/device/deviceDate';
import { addDays } from '../../../utils/domain/calendarDate';
import { localPhotoUri } from '../../../utils/photos/photoFiles';
import { hardware } from '../../../utils/testing/fakeCameraHardware';

jest.useFakeTimers({ advanceTimers: true });

const NOW = new Date().toISOString();

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await waitOutDoubleTap();
  await settle(() => void fireEvent.press(control));
}

async function rememberSignIn(correctable = []) {
  const terms = { rewardPercent: 20, rewardCapCents: 300, shelfieRewardCents: 25, eligibilityDays: 3 };
  const dates = { startDate: deviceToday(), endDate: addDays(deviceToday(), 30) };
  await saveProgram({
    id: 'program',
    mode: 'trial',
    minPayoutCents: 1000,
    maxClaimsPerDay: 10,
    maxUnitsPerItem: 4,
    ...dates,
    ...terms,
  });
  const profile = { id: 'user', email: 'shopper@example.com', displayName: 'Test Shopper', role: 'shopper' };
  const place = { country: 'US', timeZone: deviceTimeZone() };
  const money = { availableCents: 0, pendingCents: 0, payoutAccount: null };
  const user = { ...profile, ...place, ...money, createdAt: new Date().toISOString(), deletionRequestedAt: null };
  const row = { storeName: 'Corner Market', productName: 'Greek yogurt', itemCount: 1, submittedAt: NOW };
  await saveAccount({ user, correctable, latest: correctable.map((submission) => ({ ...submission, ...row })) });
  await saveCredential({ userId: user.id, token: 'token' });
}

async function storedDraft() {
  const key = (await AsyncStorage.getAllKeys()).find((name) => name.startsWith('draft:user:'));
  return JSON.parse(await AsyncStorage.getItem(key)).draft;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  axios.defaults.adapter = () => Promise.reject(new Error('Network Error'));
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: false });
    return () => {};
  });
});

it('opens signed in with no signal, and takes a claim from the camera to the outbox', async () => {
  await rememberSignIn();
  render(<App />);

  await press('New claim');
  await press('Take photo');
  await waitFor(() => expect(placesFocused()).toEqual(['Step 1 of 3: Receipt', 'Receipt photo, Photo added']));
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

  const draft = await storedDraft();
  expect(draft.delivery).toEqual({ state: 'queued' });
  const photoIds = draft.photos.map(({ id }) => id);
  expect(new Set(await Promise.all(photoIds.map(localPhotoUri))).size).toBe(3);
});

describe('what was rejected before this launch', () => {
  const decision = { status: 'rejected', reviewedAt: NOW, reviewerId: 'reviewer', approvalNote: null };
  const objection = { rejectReason: 'unreadable_photo', rejectNote: 'It is blurred.', rejectPhotoKey: 'blurred' };
  const chain = { replaces: null, replacedBy: null, firstSentOn: deviceToday(), replacementsLeft: 3 };
  const sent = { id: 'sent', userId: 'user', rewardCents: 80, ...decision, ...objection, ...chain };
  const product = { upc: '00036000291452', productName: 'Greek yogurt', bestByDate: deviceToday(), daysBefore: 0 };

  it('is corrected as a claim with sections, units and an item that has no barcode', async () => {
    const facts = { brand: null, imageUrl: null, priceCents: 200, quantity: 2, rewardCents: 80, declined: false };
    const item = { ...product, ...facts, upcPhotoKey: 'label', datePhotoKey: 'date' };
    const paper = { storeName: 'Corner Market', purchaseDate: deviceToday(), totalCents: 1048, imageHash: 'hash' };
    const receipt = { ...paper, photoKey: 'top', morePhotoKeys: ['blurred', 'bottom'] };
    const items = [item, { ...item, upc: null, productName: 'Rye loaf' }];
    await rememberSignIn([{ ...sent, kind: 'claim', submittedAt: NOW, receipt, items }]);
    render(<App />);

    await press(/^Greek yogurt.*Rejected/);
    await press('Fix and send again');
    await press('Go to that photo');
    await settle(() => void fireEvent.press(screen.getAllByRole('button', { name: 'Retake' })[1]));
    await press('Take photo');
    await press('Next');

    await press(/No barcode/);
    fireEvent.changeText(screen.getByLabelText('Price paid'), '4');
    expect(await screen.findByText(/They add up to \$12\.00/)).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Price paid'), '3');
    await press('Next');
    expect(screen.getByTestId('reward')).toHaveTextContent(/\$2\.00/);
    await press('Submit');
    expect(await screen.findByText(/It will replace the claim that you sent/)).toBeOnTheScreen();

    const draft = await storedDraft();
    expect(draft).toMatchObject({ delivery: { state: 'queued' }, replaces: { id: 'sent' } });
    expect(draft.items[1]).toMatchObject({ hasNoBarcode: true, price: '3', quantity: 2 });
    expect(draft.photos.filter(({ role }) => role === 'receipt').map(({ key }) => key)).toEqual([
      'top',
      null,
      'bottom',
    ]);
  });

  it('is corrected as a Shelfie', async () => {
    const shelf = { storeName: 'Corner Market', shelfPriceCents: 349, photoKey: 'blurred', upcPhotoKey: null };
    await rememberSignIn([{ ...sent, ...product, ...shelf, kind: 'shelfie', createdAt: NOW }]);
    render(<App />);

    await press(/^Greek yogurt.*Rejected/);
    await press('Fix and send again');
    await press('Retake');
    await press('Take photo');
    await press('Submit');
    expect(await screen.findByText(/It will replace the Shelfie that you sent/)).toBeOnTheScreen();
    expect((await storedDraft()).photos).toMatchObject([{ role: 'shelf', key: null, isOnDevice: true }]);
  });
});
