import { expect, test } from 'vitest';
import { api, device, eventually, SHOPPER, useApp } from '../testing/testApp';

/** A device as release 0.1.0 left it. These shapes never change: a new field needs a default in lastKnown.ts. */
async function useOldDevice({ user = {}, row = {}, account = {} } = {}) {
  const setup = await useApp();
  const { id } = setup.shopper.user;
  await setup.app.close();
  const record = {
    user: {
      id,
      email: SHOPPER,
      displayName: 'Test Shopper',
      role: 'shopper',
      country: 'US',
      timeZone: 'America/Chicago',
      availableCents: 700,
      pendingCents: 80,
      payoutAccount: { last4: '0123', accountType: 'checking' },
      createdAt: '2027-01-01T10:00:00.000Z',
      deletionRequestedAt: null,
      ...user,
    },
    latest: [
      {
        kind: 'claim',
        id: 'claim',
        status: 'pending',
        rewardCents: 80,
        storeName: 'Corner Market',
        productName: 'Whole milk',
        itemCount: 1,
        submittedAt: '2027-01-02T10:00:00.000Z',
        ...row,
      },
    ],
    ...account,
  };
  const program = {
    id: 'program',
    mode: 'trial',
    startDate: '2027-01-01',
    endDate: '2027-03-31',
    rewardPercent: 15,
    rewardCapCents: 300,
    shelfieRewardCents: 25,
    eligibilityDays: 3,
    minPayoutCents: 1000,
    maxClaimsPerDay: 10,
  };
  device.records.set(`account:${id}`, JSON.stringify(record));
  device.records.set('program', JSON.stringify(program));
  device.token = `${id} ${setup.shopper.token}`;
  device.setOnline(false);
  return { ...setup, record, program, app: await setup.openApp() };
}

test('what release 0.1.0 stored opens whole, offline', async () => {
  const { app, record, program } = await useOldDevice();
  expect(app.getState()).toMatchObject({ session: { user: record.user }, latest: record.latest, program });
});

test("a newer server's role and status are kept", async () => {
  const { app, record } = await useOldDevice({ user: { role: 'operator' }, row: { status: 'on_hold' } });
  expect(app.getState()).toMatchObject({ session: { user: record.user }, latest: record.latest });
});

test("Home's rows lacking a field cost nothing else", async () => {
  const { app, record } = await useOldDevice({ row: { itemCount: undefined } });
  expect(app.getState()).toMatchObject({ session: { user: record.user }, latest: null });
});

test.each([
  ['lacks a required field', { user: { country: undefined } }],
  ['is of another version', { account: { cacheVersion: 2 } }],
])('an account that %s is asked for again, and stays signed in', async (_fault, changes) => {
  const { app, shopper } = await useOldDevice(changes);
  expect(app.getState().session).toMatchObject({ token: shopper.token, user: null });

  device.setOnline(true);
  await app.dispatch(api.endpoints.getMe.initiate());
  await eventually(() => expect(app.getState().session.user).toMatchObject({ email: SHOPPER, country: 'US' }));
});
