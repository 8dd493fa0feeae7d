import { describe, expect, test } from 'vitest';
import { api, device, eventually, OTHER, SHOPPER, signOut, useApp } from '../testing/testApp';

const { getMe, getSubmissions, deleteAccount } = api.endpoints;

describe('the session', () => {
  test('opens offline, signed in, with the last known program and balances', async () => {
    const { app, openApp, shopper } = await useApp();
    const { id } = await shopper.claim();
    await app.showHome();
    await app.close();

    device.setOnline(false);
    const reopened = await openApp();
    await reopened.showHome();
    expect(reopened.getState()).toMatchObject({
      session: { user: { email: SHOPPER, pendingCents: 80 } },
      latest: [{ id }],
      program: { rewardPercent: 20 },
    });
  });

  test('signing out works offline, erases the cached account and keeps the drafts', async () => {
    const { app, openApp } = await useApp();
    const draftId = await app.fillDraft();
    device.setOnline(false);
    await app.dispatch(signOut());

    expect(app.rows()).toEqual([]);
    expect(app.getState().api.queries).toEqual({});
    expect((await openApp()).getState().session.user).toBeNull();
    expect([...device.records.values()].join()).not.toContain(SHOPPER);
    expect(device.storedDrafts()).toMatchObject([{ id: draftId }]);
  });

  test("a Wi-Fi sign-in page is not taken for the server's reply", async () => {
    const { app, network } = await useApp();
    network.lose('portal', 'GET /program');
    expect((await app.dispatch(api.endpoints.getProgram.initiate())).error).toMatchObject({ code: 'unreachable' });
    expect(app.getState().program).toMatchObject({ rewardPercent: 20 });
  });

  test('signing out revokes the token', async () => {
    const { app, server } = await useApp();
    const authorization = `Bearer ${app.getState().session.token}`;
    await app.dispatch(signOut());
    expect((await server.stranger.send('GET', '/me', undefined, { authorization })).status).toBe(401);
  });

  describe('a sign-out that the server has not heard of', () => {
    async function signedOutUnheard(cutOff) {
      const setup = await useApp();
      const { token } = setup.app.getState().session;
      const headers = { authorization: `Bearer ${token}` };
      const status = async () => (await setup.server.stranger.send('GET', '/me', undefined, headers)).status;
      cutOff(setup.network);
      await setup.app.dispatch(signOut());
      expect(await status()).toBe(200);
      expect([...device.records.values()].join()).not.toContain(token);
      const expectRevoked = () =>
        eventually(async () => expect([await status(), device.tokensToRevoke]).toEqual([401, []]));
      return { ...setup, expectRevoked };
    }

    test('is sent when the connection returns', async () => {
      const { expectRevoked } = await signedOutUnheard(() => device.setOnline(false));
      device.setOnline(true);
      await expectRevoked();
    });

    test.each([
      ['a Wi-Fi sign-in page', (network) => network.lose('portal', 'POST /auth/sign-out', Infinity)],
      ['an outage', (network) => network.answer('POST /auth/sign-out', 503, {}, Infinity)],
    ])('outlasts %s, and is sent at the next launch, under another account', async (_name, cutOff) => {
      const { app, openApp, network, expectRevoked } = await signedOutUnheard(cutOff);
      await app.signIn(OTHER);
      await app.close();
      network.mend();
      const reopened = await openApp();
      await expectRevoked();
      expect((await reopened.dispatch(getMe.initiate()).unwrap()).email).toBe(OTHER);
    });

    test('is dropped once the server says that the token is dead', async () => {
      const { app, network } = await useApp();
      network.lose('reply', 'POST /auth/sign-out');
      await app.dispatch(signOut());
      expect(device.tokensToRevoke).toHaveLength(1);
      device.comeToForeground();
      await eventually(() => expect(device.tokensToRevoke).toEqual([]));
    });
  });

  test("a 401 in an old tab returns it to sign-in and spares the other tab's newer sign-in", async () => {
    const { app, openApp } = await useApp();
    const oldTab = await openApp();
    await app.dispatch(signOut());
    await app.signIn(OTHER);

    await oldTab.showHome();
    expect(oldTab.getState().session).toMatchObject({ user: null, ending: { email: SHOPPER, reason: undefined } });
    expect((await openApp()).getState().session.user.email).toBe(OTHER);
  });

  test("a late 401 for one account does not end the next one's session", async () => {
    const { app, server, network } = await useApp();
    const authorization = `Bearer ${app.getState().session.token}`;
    await server.stranger.send('POST', '/auth/sign-out', undefined, { authorization });
    const reply = network.holdReply('GET /me');
    const late = app.dispatch(getMe.initiate());
    await reply.isHeld;
    await app.dispatch(signOut());
    await app.signIn(OTHER);
    reply.release();
    await late;
    await app.showHome();
    expect(app.getState().session.user.email).toBe(OTHER);
  });

  test("the device's time zone is saved at sign-in and follows the device", async () => {
    const { shopper } = await useApp();
    expect(await shopper.ok('GET', '/me')).toMatchObject({ timeZone: 'America/Chicago' });
    device.timeZone = 'Pacific/Honolulu';
    device.comeToForeground();
    await eventually(async () => expect(await shopper.ok('GET', '/me')).toMatchObject({ timeZone: device.timeZone }));
  });

  test.each([
    ['reconnecting', () => [false, true].forEach(device.setOnline)],
    ['return to the foreground', () => device.comeToForeground()],
  ])('balances and lists refresh on %s', async (_moment, happen) => {
    const { app, shopper } = await useApp();
    await app.dispatch(getSubmissions.initiate({}));
    const { id } = await shopper.claim();
    happen();
    await eventually(() => {
      expect(app.getState().session.user.pendingCents).toBe(80);
      expect(getSubmissions.select({})(app.getState()).data.pages[0].items).toMatchObject([{ id }]);
    });
  });
});

describe('what needs a connection', () => {
  async function useAppWithMoney() {
    const setup = await useApp();
    await setup.shopper.earn(1200, await setup.server.reviewer());
    await setup.shopper.addBankDetails();
    return setup;
  }

  test('an account that is closing on another device is recognised as closing', async () => {
    const { app, shopper } = await useAppWithMoney();
    await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
    await app.showHome();
    await eventually(() => expect(app.getState().session.user.deletionRequestedAt).not.toBeNull());
  });

  test('closing the account here keeps it signed in for its last payout', async () => {
    const { app } = await useAppWithMoney();
    await app.dispatch(deleteAccount.initiate({ confirm: 'DELETE' })).unwrap();
    await eventually(() => expect(app.getState().session.user.deletionRequestedAt).not.toBeNull());
  });
});
