import { describe, expect, test } from 'vitest';
import { uniquePhoto } from '../../../server/testing/fixtures';
import type { Review } from '../../utils/domain/schemas/review';
import type { Claim } from '../../utils/domain/schemas/submissions';
import { photosOf } from '../../utils/format/submissions';
import {
  api,
  DAY_MS,
  deleteDraft,
  device,
  eventually,
  OTHER,
  readReceipt,
  recallDraft,
  receiptEdited,
  signOut,
  submissionsOf,
  submitDraft,
  useApp,
} from '../testing/testApp';
import { backOffMs } from './backOff';

test('an offline claim survives closing the app, a 401, another account and a lost reply, and arrives once', async () => {
  const { app, openApp, server, network, shopper } = await useApp();
  device.setOnline(false);
  const draftId = await app.fillDraft();
  app.dispatch(submitDraft(draftId));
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
  expect(device.storedDrafts()).toMatchObject([{ isUnanswered: true }]);

  await openApp();
  await eventually(() => expect(device.photos.size).toBe(0));
  expect(device.storedDrafts()).toEqual([]);
  expect(await submissionsOf(shopper)).toMatchObject([{ id: draftId, status: 'pending', rewardCents: 80 }]);
  expect(await submissionsOf(await server.signIn(OTHER))).toEqual([]);
  const keys = photosOf(await shopper.ok<Claim>('GET', `/claims/${draftId}`)).map(({ photoKey }) => photoKey);
  expect(new Set(keys).size).toBe(3);
  for (const key of keys) expect((await shopper.send('GET', `/photos/${key}`)).status).toBe(200);
});

describe('a receipt that was photographed offline', () => {
  async function submitOffline() {
    const world = await useApp();
    device.setOnline(false);
    const draftId = await world.app.fillDraft();
    world.app.dispatch(submitDraft(draftId));
    return { ...world, draftId };
  }

  test('is read for the reviewer, and the claim neither waits for that nor changes', async () => {
    const { app, server, draftId } = await submitOffline();
    let answer = () => {};
    const after = new Promise<void>((resolve) => {
      answer = resolve;
    });
    server.bedrock.answerWith({
      after,
      input: { storeName: 'Other', purchaseDate: null, totalCents: 4107, lines: [] },
    });
    device.setOnline(true);
    await app.hasNoDrafts();
    answer();

    const reviewer = await server.reviewer();
    await eventually(async () =>
      expect(await reviewer.ok<Review>('GET', `/review/${draftId}`)).toMatchObject({
        submission: { receipt: { storeName: 'Corner Market', totalCents: 1048 } },
        reading: { totalCents: 4107 },
        warnings: [{ code: 'differs_from_receipt' }],
      }),
    );
  });

  test('is sent although the reading fails, and retries do not ask for it again', async () => {
    const { app, network, shopper, draftId } = await submitOffline();
    network.lose('request', 'POST /receipts/read');
    network.lose('request', 'POST /claims');
    device.setOnline(true);
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ id: draftId }]);
    expect([network.count('POST /claims'), network.count('POST /receipts/read')]).toEqual([2, 1]);
  });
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

  test('the receipt that is being uploaded for the reader is not sent twice', async () => {
    const { app, network } = await useApp();
    const draftId = await app.fillDraft();
    const upload = network.holdReply('POST /photos');
    app.dispatch(readReceipt(draftId, app.draft(draftId).receipt.photoId));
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
    app.dispatch(submitDraft(draftId));
    await app.hasFailedToSend(draftId);
    await server.resume();
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ id: draftId }]);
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
    device.isFull = false;
    await app.hasNoDrafts();
    expect(network.count('POST /claims')).toBe(1);
  });

  test('an upload that has expired is sent again, and only that one', async () => {
    const { app, server, network, shopper } = await useApp();
    const draftId = await app.fillDraft();
    await app.dispatch(readReceipt(draftId, app.draft(draftId).receipt.photoId));
    server.clock.advance(8 * DAY_MS);
    await server.sweep();

    app.dispatch(submitDraft(draftId));
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ id: draftId }]);
    expect([network.count('POST /claims'), network.count('POST /photos')]).toEqual([2, 4]);
  });
});

describe('refusals', () => {
  test("a refused draft keeps the server's message, blocks no other, and can be mended", async () => {
    const { app, shopper } = await useApp();
    const receiptBytes = await uniquePhoto();
    await shopper.claim({ receipt: { photoKey: await shopper.upload(receiptBytes) } });
    const draftId = await app.fillDraft({ receiptBytes });
    const nextId = await app.fillDraft();
    app.dispatch(submitDraft(draftId));
    app.dispatch(submitDraft(nextId));
    await eventually(() =>
      expect(app.rows()).toMatchObject([{ id: draftId, status: 'refused', message: expect.stringMatching(/already/) }]),
    );

    app.dispatch(receiptEdited({ draftId, changes: { photoId: await device.takePhoto() } }));
    app.dispatch(submitDraft(draftId));
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toHaveLength(3);
  });

  test('a photo that has vanished from the device is asked for again', async () => {
    const { app } = await useApp();
    const draftId = await app.fillDraft();
    device.photos.delete(app.draft(draftId).items[0].datePhotoId);
    app.dispatch(submitDraft(draftId));
    await eventually(() =>
      expect(app.rows()).toMatchObject([{ status: 'refused', message: expect.stringContaining('Take it again') }]),
    );
  });

  test('the daily limit waits for tomorrow, across a restart', async () => {
    const { app, openApp, server, network, shopper } = await useApp({ startAt: '2027-03-10T18:00:00Z' });
    await server.setProgram({ maxClaimsPerDay: 1 });
    await shopper.claim();
    app.dispatch(submitDraft(await app.fillDraft()));
    const held = [{ status: 'waiting', message: expect.stringContaining("today's limit") }];
    await eventually(() => expect(app.rows()).toMatchObject(held));
    await app.close();

    const reopened = await openApp();
    device.comeToForeground();
    await reopened.saved();
    expect(reopened.rows()).toMatchObject(held);
    expect(network.count('POST /claims')).toBe(1);

    server.clock.advance(DAY_MS);
    device.comeToForeground();
    await reopened.hasNoDrafts();
    expect(await submissionsOf(shopper)).toHaveLength(2);
  });
});

describe('taking a draft back', () => {
  async function unansweredDraft(fault: 'request' | 'reply') {
    const setup = await useApp();
    setup.network.lose(fault, 'POST /claims', Infinity);
    const draftId = await setup.app.fillDraft();
    setup.app.dispatch(submitDraft(draftId));
    await setup.app.hasFailedToSend(draftId);
    return { ...setup, draftId };
  }

  test('one that was submitted offline can be edited offline, and not before it is taken back', async () => {
    const { app } = await useApp();
    device.setOnline(false);
    const draftId = await app.fillDraft();
    app.dispatch(submitDraft(draftId));
    const totalAfterTyping = () => {
      app.dispatch(receiptEdited({ draftId, changes: { total: '12' } }));
      return app.draft(draftId).receipt.total;
    };
    expect(totalAfterTyping()).toBe('10.48');
    expect(await app.dispatch(recallDraft(draftId))).toBe('recalled');
    expect(totalAfterTyping()).toBe('12');
  });

  test('one that is uploading stops, and makes no claim', async () => {
    const { app, network, shopper } = await useApp();
    const upload = network.holdReply('POST /photos');
    const draftId = await app.fillDraft();
    app.dispatch(submitDraft(draftId));
    await upload.isHeld;
    expect(await app.dispatch(deleteDraft(draftId))).toBe('recalled');
    upload.release();
    await eventually(() => expect(app.getState().outbox.sendingId).toBeNull());
    expect(await submissionsOf(shopper)).toEqual([]);
  });

  test('one that is being posted waits for the answer', async () => {
    const { app, network } = await useApp();
    const reply = network.holdReply('POST /claims');
    const draftId = await app.fillDraft();
    app.dispatch(submitDraft(draftId));
    await reply.isHeld;
    const recall = app.dispatch(recallDraft(draftId));
    reply.release();
    expect(await recall).toBe('sent');
  });

  test('one with no answer that did arrive is shown as the claim it became', async () => {
    const { app, draftId } = await unansweredDraft('reply');
    expect(await app.dispatch(deleteDraft(draftId))).toBe('sent');
    expect(api.endpoints.getClaim.select(draftId)(app.getState()).data).toMatchObject({ status: 'pending' });
  });

  test('one with no answer that did arrive is not listed beside its claim', async () => {
    const { app, draftId } = await unansweredDraft('reply');
    await eventually(async () => {
      await app.showHome();
      expect(app.rows()).toEqual([]);
    });
    expect(app.getState().session.latest).toMatchObject([{ id: draftId }]);
  });

  test('one with no answer stays until the server can say that it never arrived', async () => {
    const { app, openApp, draftId } = await unansweredDraft('request');
    device.setOnline(false);
    await app.close();
    const reopened = await openApp();
    expect(await reopened.dispatch(deleteDraft(draftId))).toBe('unknown');
    expect(reopened.rows()).toMatchObject([{ status: 'waiting' }]);

    device.setOnline(true);
    expect(await reopened.dispatch(recallDraft(draftId))).toBe('recalled');
    expect(reopened.draft(draftId)).toMatchObject({ isQueued: false, isUnanswered: false });
  });
});

test.each(['POST /photos', 'POST /claims'])('switching accounts during %s mixes nothing up', async (route) => {
  const { app, network, shopper } = await useApp();
  const reply = network.holdReply(route);
  const draftId = await app.fillDraft();
  app.dispatch(submitDraft(draftId));
  await reply.isHeld;
  await app.dispatch(signOut());
  await app.signIn(OTHER);
  const otherBearer = `Bearer ${app.getState().session.token}`;
  reply.release();

  await app.showHome();
  expect(app.getState()).toMatchObject({ toast: null, session: { latest: [], user: { pendingCents: 0 } } });
  expect(api.endpoints.getClaim.select(draftId)(app.getState()).data).toBeUndefined();
  expect(network.requests('POST').filter(({ authorization }) => authorization === otherBearer)).toEqual([]);

  await app.dispatch(signOut());
  await app.signIn();
  await eventually(() => expect(device.storedDrafts()).toEqual([]));
  expect(await submissionsOf(shopper)).toMatchObject([{ id: draftId }]);
});
