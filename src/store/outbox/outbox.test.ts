import { describe, expect, test } from 'vitest';
import type { Claim } from '../../utils/domain/schemas/submissions';
import { photosOf } from '../../utils/format/submissions';
import {
  api,
  DAY_MS,
  device,
  draftOpened,
  eventually,
  notListedIn,
  OTHER,
  signOut,
  submissionsOf,
  submitDraft,
  useApp,
} from '../testing/testApp';
import { backOffMs } from './Outbox';

test('an offline claim survives closing the app, a 401, another account and a lost reply, and arrives once', async () => {
  const { app, openApp, server, network, shopper } = await useApp();
  device.setOnline(false);
  const draftId = await app.fillDraft();
  const id = app.submit(draftId);
  await app.close();

  const reopened = await openApp();
  expect(reopened.rows()).toMatchObject([{ id: draftId, status: 'waiting' }]);
  const authorization = `Bearer ${reopened.getState().session.token}`;
  await server.stranger.send('POST', '/auth/sign-out', undefined, { authorization });
  device.setOnline(true);
  await eventually(() => expect(reopened.getState().session.user).toBeNull());

  await reopened.signIn(OTHER);
  expect(reopened.rows()).toEqual([]);
  await reopened.dispatch(signOut());
  expect(network.count('POST /claims')).toBe(0);

  const neverAnswered = network.holdReply('POST /claims');
  await reopened.signIn();
  await neverAnswered.isHeld;
  await reopened.close();
  expect(device.storedDrafts()).toMatchObject([{ delivery: { state: 'posted' } }]);

  await openApp();
  await eventually(() => expect(device.photos.size).toBe(0));
  expect(device.storedDrafts()).toEqual([]);
  expect(await submissionsOf(shopper)).toMatchObject([{ id, status: 'pending', rewardCents: 80 }]);
  expect(await submissionsOf(await server.signIn(OTHER))).toEqual([]);
  const keys = photosOf(await shopper.ok<Claim>('GET', `/claims/${id}`)).map(({ photoKey }) => photoKey);
  expect(new Set(keys).size).toBe(3);
  for (const key of keys) expect((await shopper.send('GET', `/photos/${key}`)).status).toBe(200);
});

describe('sending', () => {
  test('drafts go one at a time, oldest first, with progress, and the balance follows', async () => {
    const { app, network } = await useApp();
    device.setOnline(false);
    const [first, second] = [await app.fillDraft(), await app.fillDraft()];
    app.dispatch(submitDraft(second));
    app.dispatch(submitDraft(first));
    const reply = network.holdReply('POST /claims');
    device.setOnline(true);
    await reply.isHeld;

    expect(app.getState().outbox).toMatchObject({ sendingId: first, progress: 1 });
    expect(app.rows().map(({ status }) => status)).toEqual(['waiting', 'sending']);
    expect(network.count('POST /photos')).toBe(3);
    reply.release();
    await app.hasNoDrafts();
    await eventually(() => expect(app.getState().session.user.pendingCents).toBe(160));
  });

  test('a second tap on Submit sends nothing more', async () => {
    const { app, shopper } = await useApp();
    const draftId = await app.fillDraft();
    const id = app.submit(draftId);
    expect(app.submit(draftId)).toBe(id);
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ id }]);
  });

  test('a submission whose reply is slow is listed once', async () => {
    const { app, network } = await useApp();
    const reply = network.holdReply('POST /claims');
    const id = app.submit(await app.fillDraft());
    await reply.isHeld;
    await app.dispatch(api.endpoints.getHome.initiate(undefined, { forceRefetch: true }));
    const { latest } = app.getState();
    expect([...latest, ...notListedIn(latest, app.rows())]).toMatchObject([{ id, status: 'pending' }]);
  });

  test('a photo that is being uploaded for the reader is not sent twice', async () => {
    const { app, network } = await useApp();
    const draftId = await app.fillDraft();
    const upload = network.holdReply('POST /photos');
    app.dispatch(draftOpened(draftId));
    await upload.isHeld;
    app.dispatch(submitDraft(draftId));
    await eventually(() => expect(app.rows()).toMatchObject([{ status: 'sending' }]));
    upload.release();
    await app.hasNoDrafts();
    expect(network.count('POST /photos')).toBe(3);
  });

  test('online with the server down, the claim is sent by itself when the server returns', async () => {
    const { app, server, shopper } = await useApp();
    await server.pause();
    const draftId = await app.fillDraft();
    const id = app.submit(draftId);
    await app.hasFailedToSend(draftId);
    await server.resume();
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ id }]);
  });

  test.each(['request', 'reply', 'portal'] as const)(
    'a lost %s ends in one claim and no repeated upload',
    async (fault) => {
      const { app, network, shopper } = await useApp();
      network.lose(fault, 'POST /claims');
      app.dispatch(submitDraft(await app.fillDraft()));
      await app.hasNoDrafts();
      expect(await submissionsOf(shopper)).toHaveLength(1);
      expect(network.count('POST /photos')).toBe(3);
      expect(app.getState().toast).toEqual({ message: 'Claim submitted' });
    },
  );

  test('the wait doubles up to a minute, and is never shorter than the server asks', () => {
    for (const [failures, most] of [
      [1, 1_000],
      [4, 8_000],
      [2_000, 60_000],
    ]) {
      expect(backOffMs(failures)).toBeGreaterThanOrEqual(most * 0.75);
      expect(backOffMs(failures)).toBeLessThanOrEqual(most);
    }
    expect(backOffMs(1, 90_000)).toBe(90_000);
  });

  test('nothing is posted until the device has recorded that it may have been', async () => {
    const { app, network } = await useApp();
    const draftId = await app.fillDraft();
    device.isFull = true;
    app.dispatch(submitDraft(draftId));
    await app.hasFailedToSend(draftId);
    expect(network.count('POST /claims')).toBe(0);
    expect(app.draft(draftId).delivery.state).toBe('queued');
    device.isFull = false;
    await app.hasNoDrafts();
    expect(network.count('POST /claims')).toBe(1);
  });

  test('an upload that has expired is sent again, and only that one', async () => {
    const { app, server, network, shopper } = await useApp();
    const draftId = await app.fillDraft();
    await app.dispatch((_dispatch, _getState, { outbox }) => outbox.keyFor(draftId, app.draft(draftId).photos[0].id));
    server.clock.advance(8 * DAY_MS);
    await server.sweep();

    const id = app.submit(draftId);
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ id }]);
    expect([network.count('POST /claims'), network.count('POST /photos')]).toEqual([2, 4]);
  });
});

describe('a Shelfie', () => {
  test('made offline outlasts a restart and a lost reply, and arrives once with both its photos', async () => {
    const { app, openApp, network, shopper } = await useApp();
    device.setOnline(false);
    const id = app.submit(await app.fillShelfie());
    await app.close();

    const reopened = await openApp();
    expect(reopened.rows()).toMatchObject([{ kind: 'shelfie', status: 'waiting', rewardCents: 25 }]);
    network.lose('reply', 'POST /shelfies');
    device.setOnline(true);
    await reopened.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ id, kind: 'shelfie', rewardCents: 25 }]);
    expect(photosOf(await shopper.ok('GET', `/shelfies/${id}`))).toHaveLength(2);
    expect(reopened.getState().toast).toEqual({ message: 'Shelfie submitted' });
  });

  test('that was rejected can be sent again that day', async () => {
    const { app, server, shopper } = await useApp();
    const id = app.submit(await app.fillShelfie());
    await app.hasNoDrafts();
    await (await server.reviewer()).ok('POST', `/review/${id}/reject`, { reason: 'unreadable_photo', note: 'Blurred' });
    app.submit(await app.fillShelfie());
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ status: 'pending' }, { status: 'rejected' }]);
  });
});

test.each(['POST /photos', 'POST /claims'])('switching accounts during %s mixes nothing up', async (route) => {
  const { app, network, shopper } = await useApp();
  const reply = network.holdReply(route);
  const id = app.submit(await app.fillDraft());
  await reply.isHeld;
  await app.dispatch(signOut());
  await app.signIn(OTHER);
  const otherBearer = `Bearer ${app.getState().session.token}`;
  reply.release();

  await app.showHome();
  expect(app.getState()).toMatchObject({ toast: null, latest: [], session: { user: { pendingCents: 0 } } });
  expect(api.endpoints.getSubmission.select({ kind: 'claim', id })(app.getState()).data).toBeUndefined();
  expect(network.requests('POST').filter(({ authorization }) => authorization === otherBearer)).toEqual([]);

  await app.dispatch(signOut());
  await app.signIn();
  await eventually(() => expect(device.storedDrafts()).toEqual([]));
  expect(await submissionsOf(shopper)).toMatchObject([{ id }]);
});
