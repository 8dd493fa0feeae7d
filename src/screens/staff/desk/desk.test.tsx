import { fireEvent, render, screen, within } from '@testing-library/react-native';
import axios from 'axios';
import { Image } from 'expo-image';
import { App } from '../../../App';
import { settle, waitOutDoubleTap } from '../../../components/testing/renderOnScreen';
import { saveAccount } from '../../../store/account/lastKnown';
import { saveCredential } from '../../../store/session/sessionStorage';

jest.useFakeTimers({ advanceTimers: true });

const NOW = new Date().toISOString();
const person = { id: 'pat', name: 'Pat', email: 'pat@example.com' };
const counts = { pendingCount: 1, approvedCount: 0, rejectedCount: 0, linkedCount: 0 };
const item = { priceCents: 400, quantity: 1, bestByDate: '2027-01-07', daysBefore: 2, rewardCents: 80, upc: null };
const claim = {
  kind: 'claim',
  id: 'claim',
  status: 'pending',
  rewardCents: 160,
  submittedAt: NOW,
  receipt: { photoKey: 'paper', morePhotoKeys: [], storeName: 'Market', purchaseDate: '2027-01-05', totalCents: 800 },
  items: ['Soap', 'Loaf'].map((productName) => ({ ...item, productName, upcPhotoKey: 'label', datePhotoKey: 'date' })),
};
const row = {
  ...claim,
  productName: 'Soap',
  storeName: 'Market',
  itemCount: 2,
  shopper: person,
  marks: [],
  canDecide: true,
};
const REPLIES = {
  '/review/queue': { items: [row], nextCursor: null, count: 1, cleanCount: 1, oldestSubmittedAt: NOW },
  '/review/next': { id: null },
  '/review/claim': {
    submission: claim,
    revision: 0,
    canDecide: true,
    maxRewardCents: 600,
    checks: [],
    warnings: [],
    replaced: [],
    stillReading: false,
    shopper: { ...person, ...counts, createdAt: NOW, submissions: [], linkedAccounts: [] },
  },
  '/review/claim/approve': { ...claim, status: 'approved', revision: 1 },
};

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await waitOutDoubleTap();
  await settle(() => void fireEvent.press(control));
}

async function openClaim(replies = {}) {
  const sent = {};
  axios.defaults.adapter = async ({ url, data }) => {
    sent[url] = data;
    const reply = replies[url] ?? (REPLIES[url] && { status: 200, data: REPLIES[url] });
    return reply ? { ...reply, headers: {} } : Promise.reject(new Error('Network Error'));
  };
  const profile = { id: 'user', email: 'staff@example.com', displayName: 'Sam', role: 'reviewer', country: 'US' };
  const money = { availableCents: 0, pendingCents: 0, payoutAccount: null, deletionRequestedAt: null };
  await saveAccount({ user: { ...profile, ...money, timeZone: 'UTC', createdAt: NOW }, latest: [] });
  await saveCredential({ userId: 'user', token: 'token' });
  render(<App />);

  await press(/Reviewer queue/);
  await press(/^Soap \+ 1 more/);
  return sent;
}

it('lets a reviewer decline an item by touch, with its photos kept off the disk', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const sent = await openClaim();
  await press('Decline Soap', 'checkbox');
  expect(screen.queryByLabelText('Keys')).toBeNull();
  expect(prefetch).toHaveBeenCalledWith(expect.stringMatching(/\/photos\/paper$/), {
    cachePolicy: 'memory',
    headers: { Authorization: 'Bearer token' },
  });
  await press('Approve $0.80');
  fireEvent.changeText(screen.getByLabelText('Note to the shopper'), 'Soap is not food.');
  await waitOutDoubleTap();
  await settle(() => void fireEvent.press(screen.getAllByRole('button', { name: 'Approve $0.80' }).at(-1)));
  expect(await screen.findByRole('button', { name: 'Undo the last decision' })).toBeOnTheScreen();
  expect(JSON.parse(sent['/review/claim/approve'])).toMatchObject({
    rewardCents: 80,
    declinedItems: [0],
    note: 'Soap is not food.',
  });
});

it('says what is known of a twin that a restore has lost, and offers no retry', async () => {
  const message = 'Its approval was lost when a backup was restored.';
  const twin = { code: 'same_receipt', message, photoKey: 'paper', submissionId: 'lost', blocksApproval: true };
  await openClaim({
    '/review/claim': { status: 200, data: { ...REPLIES['/review/claim'], warnings: [twin] } },
    '/claims/lost': { status: 404, data: { code: 'not_found', message: 'We could not find that.' } },
  });
  const otherSide = await screen.findByLabelText('Other claim');
  expect(await within(otherSide).findByText(message)).toBeOnTheScreen();
  expect(within(otherSide).queryByText('Try again')).toBeNull();
});
