import { fireEvent, render, screen, within } from '@testing-library/react-native';
import axios from 'axios';
import { Image } from 'expo-image';
import { Dimensions } from 'react-native';
import { App } from '../../../App';
import { settle, waitOutDoubleTap } from '../../../components/testing/renderOnScreen';
import { saveAccount } from '../../../store/account/lastKnown';
import { saveCredential } from '../../../store/session/sessionStorage';

jest.useFakeTimers({ advanceTimers: true });

const prefetch = jest.spyOn(Image, 'prefetch');
beforeEach(() => prefetch.mockResolvedValue(true));

const NOW = new Date().toISOString();
const person = { id: 'pat', name: 'Pat', email: 'pat@example.com' };
const counts = { pendingCount: 1, approvedCount: 0, rejectedCount: 0, linkedCount: 0 };
const shopper = { ...person, ...counts, createdAt: NOW, canSuspend: true, submissions: [], linkedAccounts: [] };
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
    shopper,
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
  expect(screen.queryByText(/^First:/)).toBeNull();
});

const reviewWith = (fields) => ({ '/review/claim': { status: 200, data: { ...REPLIES['/review/claim'], ...fields } } });
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function cancel() {
  await press('Cancel');
  await waitOutDoubleTap();
}

it('asks before one tap approves a claim that differs from its photo', async () => {
  const check = { field: 'totalCents', itemIndex: null, entered: '$8.00', found: '$3.00', photoKey: 'paper' };
  const sent = await openClaim(reviewWith({ checks: [{ ...check, result: 'differs', region: null }] }));
  await press('Approve $1.60');
  expect(sent).not.toHaveProperty(['/review/claim/approve']);
  expect(screen.getByText('Approve this claim?')).toBeOnTheScreen();
});

it('takes a note with a raised reward', async () => {
  const sent = await openClaim();
  await press('Edit reward');
  type('Reward', '2');
  type('Note to the shopper', 'The loaf was $6.00.');
  await press('Approve $2.00');
  expect(JSON.parse(sent['/review/claim/approve'])).toMatchObject({ rewardCents: 200, note: 'The loaf was $6.00.' });
});

it.each([
  ['Reject', 'Note to the shopper'],
  ['Edit reward', 'Note to the shopper'],
  ['Suspend', 'Note for staff'],
])('keeps the note of %s through Cancel', async (action, label) => {
  await openClaim();
  await press(action);
  if (action === 'Edit reward') type('Reward', '1');
  type(label, 'Let me look again.');
  await cancel();
  await press(action);
  expect(screen.getByDisplayValue('Let me look again.')).toBeOnTheScreen();
});

it('keeps an open Suspend, and its note, while the shopper moves to a column of their own', async () => {
  const window = Dimensions.get('window');
  const resize = (width) => settle(() => Dimensions.set({ window: { ...window, width, fontScale: 1 } }));
  await resize(1000);
  await openClaim();
  await press('Suspend');
  type('Note for staff', 'Let me look again.');
  await resize(1400);
  const note = screen.queryByDisplayValue('Let me look again.');
  await settle(() => Dimensions.set({ window }));
  expect(note).not.toBeNull();
});

it('sends nothing of a cancelled edit with a plain approval', async () => {
  const sent = await openClaim(reviewWith({ warnings: [{ code: 'no_barcode', message: 'An item has none.' }] }));
  await press('Edit reward');
  type('Reward', '1');
  type('Note to the shopper', 'Half was returned.');
  await cancel();
  await press('Approve $1.60');
  await waitOutDoubleTap();
  await settle(() => void fireEvent.press(screen.getAllByRole('button', { name: 'Approve $1.60' }).at(-1)));
  const { rewardCents, note } = JSON.parse(sent['/review/claim/approve']);
  expect([rewardCents, note]).toEqual([160, undefined]);
});

it('offers to suspend those linked accounts that can be', async () => {
  const linkedAccounts = [
    { id: 'chosen', canSuspend: true },
    { id: 'spared', canSuspend: true },
    { id: 'staff', canSuspend: false },
    { id: 'suspended', canSuspend: true, suspendedAt: NOW },
  ].map((linked) => ({ ...linked, email: `pat+${linked.id}@example.com`, by: ['mailbox'] }));
  const sent = await openClaim(reviewWith({ shopper: { ...shopper, linkedAccounts, linkedCount: 4 } }));
  await press('Suspend');
  expect(screen.getAllByRole('checkbox', { name: /Same mailbox/, checked: false })).toHaveLength(2);
  await press(/^pat\+chosen/, 'checkbox');
  await press('Suspend 2 accounts');
  expect(JSON.parse(sent['/review/shoppers/pat/suspend'])).toEqual({ linkedIds: ['chosen'] });
});
