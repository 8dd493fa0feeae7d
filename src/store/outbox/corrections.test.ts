import { describe, expect, test } from 'vitest';
import { claimOnReceipt } from '../drafts/corrections/claimedReceipt';
import {
  api,
  correctionDetached,
  DAY_MS,
  deleteDraft,
  device,
  draftOpened,
  eventually,
  ITEM,
  itemEdited,
  recallDraft,
  startCorrection,
  submissionsOf,
  useApp,
} from '../testing/testApp';

async function withClaim(changes?: object) {
  const world = await useApp();
  return { ...world, claim: await world.shopper.claim(changes) };
}

async function decide(server, { id }, decision: 'approve' | 'reject', body = {}) {
  return (await server.reviewer()).ok('POST', `/review/${id}/${decision}`, body);
}

test('a claim from another device is sent again whole with one price changed, and no upload', async () => {
  const { app, server, shopper, network } = await useApp();
  await server.setProgram({ maxUnitsPerItem: 4 });
  const claim = await shopper.claim({
    receipt: { morePhotoKeys: [await shopper.upload()] },
    items: [{ brand: 'Meadow Dairy' }, { upc: null, productName: 'Rye loaf', priceCents: 129, quantity: 3 }],
  });
  const id = app.submit(app.correct(claim, '4.50'));
  await app.hasNoDrafts();
  const corrected = await shopper.ok('GET', `/claims/${id}`);
  expect(corrected).toMatchObject({ replaces: claim.id, receipt: claim.receipt });
  expect(corrected.items).toEqual([{ ...claim.items[0], priceCents: 450, rewardCents: 90 }, claim.items[1]]);
  expect([network.count('POST /photos'), (await shopper.balances()).pendingCents]).toEqual([0, 168]);
});

test('Edit alone leaves no draft, and a second Edit opens the changes that were begun', async () => {
  const { app, claim } = await withClaim();
  app.dispatch(startCorrection(claim));
  await app.saved();
  expect([app.rows(), device.storedDrafts()]).toEqual([[], []]);
  const draftId = app.correct(claim, '5');
  expect(app.dispatch(startCorrection(claim))).toBe(draftId);
  expect(app.rows()).toMatchObject([{ rewardCents: 100, message: expect.stringContaining('stands as you sent it') }]);
});

test('Edit alone does not erase the changes that another tab has stored', async () => {
  const { app, openApp, claim } = await withClaim();
  const otherTab = await openApp();
  app.correct(claim, '5');
  await app.saved();
  otherTab.dispatch(startCorrection(claim));
  await otherTab.saved();
  expect(device.storedDrafts()).toMatchObject([{ items: [{ price: '5' }] }]);
  expect(otherTab.rows()).toMatchObject([{ rewardCents: 100 }]);
});

test('a correction made offline outlives the app, and the claim stands until it arrives', async () => {
  const { app, openApp, shopper, claim } = await withClaim();
  device.setOnline(false);
  const id = app.submit(app.correct(claim, '5'));
  await app.close();
  const reopened = await openApp();
  expect(reopened.rows()).toMatchObject([{ status: 'waiting', message: 'It will replace the claim that you sent.' }]);
  expect(await submissionsOf(shopper)).toMatchObject([{ id: claim.id }]);
  device.setOnline(true);
  await reopened.hasNoDrafts();
  expect(await submissionsOf(shopper)).toMatchObject([{ id, rewardCents: 100 }]);
});

test('a rejected Shelfie is sent again that day, with only its retaken photo uploaded', async () => {
  const { app, server, shopper, network } = await useApp();
  const sent = await shopper.shelfie({ upcPhotoKey: await shopper.upload() });
  const rejected = await decide(server, sent, 'reject', { reason: 'unreadable_photo', note: 'Too dark.' });
  const draftId = app.dispatch(startCorrection(rejected));
  await app.addPhoto(draftId, 'shelf', draftId);
  expect(app.rows()).toMatchObject([{ message: 'The Shelfie stays rejected until you submit these changes.' }]);
  const id = app.submit(draftId);
  await app.hasNoDrafts();
  const { photoKey, ...resent } = await shopper.ok('GET', `/shelfies/${id}`);
  expect(resent).toMatchObject({ status: 'pending', replaces: sent.id, upcPhotoKey: sent.upcPhotoKey });
  expect([photoKey === sent.photoKey, network.count('POST /photos')]).toEqual([false, 1]);
});

test('a receipt that has grown too old since its rejection is corrected as of the day it was first sent', async () => {
  const { app, server, shopper } = await useApp();
  const firstSentOn = shopper.today();
  const claim = await shopper.claim();
  server.clock.advance(12 * DAY_MS);
  const rejected = await decide(server, claim, 'reject', { reason: 'other', note: 'Wrong price.' });
  server.clock.advance(6 * DAY_MS);
  const draftId = app.correct(rejected, '5');
  expect(app.draft(draftId).replaces.countsFrom).toBe(firstSentOn);
  app.submit(draftId);
  await app.hasNoDrafts();
  expect((await shopper.balances()).pendingCents).toBe(100);
});

describe('a claim that changes while it is being corrected', () => {
  test('stands if it was approved, and the draft says so', async () => {
    const { app, server, shopper, claim } = await withClaim();
    const draftId = app.correct(claim, '5');
    await decide(server, claim, 'approve');
    app.submit(draftId);
    await eventually(() => expect(app.draft(draftId).replaces.obstacle).toMatch(/already been approved/));
    expect(app.rows()).toMatchObject([{ status: 'refused', message: expect.stringContaining('approved') }]);
    expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 80 });
  });

  test('gives the draft its rejection', async () => {
    const { app, server, claim } = await withClaim();
    const draftId = app.correct(claim, '5');
    await decide(server, claim, 'reject', { reason: 'other', note: 'Wrong store.' });
    await app.look(claim);
    expect(app.draft(draftId).replaces).toMatchObject({ rejection: { note: 'Wrong store.' }, obstacle: null });
  });

  test("keeps another device's correction", async () => {
    const { app, shopper, claim } = await withClaim();
    const draftId = app.correct(claim, '5');
    const { id } = await shopper.correct(claim, { priceCents: 450 });
    app.submit(draftId);
    await eventually(() => expect(app.rows()).toMatchObject([{ message: expect.stringContaining('been corrected') }]));
    expect(await submissionsOf(shopper)).toMatchObject([{ id, rewardCents: 90 }]);
  });

  test('is not called deleted when a correction has taken its place', async () => {
    const { app, shopper, claim } = await withClaim();
    await shopper.correct(claim, { priceCents: 450 });
    const { error } = await app.dispatch(api.endpoints.deleteSubmission.initiate(claim));
    expect(error.message).toBe('This claim has already been corrected.');
  });

  test('can be sent as a new claim once another device has deleted it', async () => {
    const { app, shopper, claim } = await withClaim();
    const draftId = app.correct(claim, '5');
    await shopper.ok('DELETE', `/claims/${claim.id}`);
    await app.look(claim);
    expect(app.rows()).toMatchObject([{ status: 'refused', message: expect.stringContaining('deleted') }]);
    app.dispatch(correctionDetached({ draftId }));
    const id = app.submit(draftId);
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ id, rewardCents: 100 }]);
  });

  test('takes its unsent changes along when it is deleted here', async () => {
    const { app, claim } = await withClaim();
    app.correct(claim, '5');
    await app.dispatch(api.endpoints.deleteSubmission.initiate(claim));
    expect(app.rows()).toEqual([]);
  });
});

describe('with no reply', () => {
  async function sendUnanswered({ app, network }, draftId: string, fault = 'reply') {
    network.lose(fault, 'POST /claims', Infinity);
    const id = app.submit(draftId);
    await app.hasFailedToSend(draftId);
    app.dispatch((_dispatch, _getState, { outbox }) => outbox.stop());
    network.mend();
    return id;
  }

  test.each(['request', 'reply', 'late'])(
    'after a %s fault, a correction edited again leaves one claim',
    async (fault) => {
      const world = await withClaim();
      const { app, network, shopper, claim } = world;
      const draftId = app.correct(claim, '5');
      const firstId = await sendUnanswered(world, draftId, fault);
      expect(await app.dispatch(recallDraft(draftId))).toBe('recalled');
      await network.deliverLate();
      expect(await submissionsOf(shopper)).toMatchObject([
        fault === 'reply' ? { id: firstId, rewardCents: 100 } : { id: claim.id, rewardCents: 80 },
      ]);

      app.dispatch(itemEdited({ draftId, itemId: app.draft(draftId).items[0].id, changes: { price: '6' } }));
      const id = app.submit(draftId);
      await app.hasNoDrafts();
      expect(await submissionsOf(shopper)).toMatchObject([{ id, rewardCents: 120 }]);
    },
  );

  test('a correction that is taken back does not find its receipt claimed by what it replaced', async () => {
    const world = await withClaim();
    const { app, network, claim } = world;
    const draftId = app.correct(claim, '5');
    app.dispatch(draftOpened(draftId));
    await eventually(() => expect(app.draft(draftId).photos[0].reading).toMatchObject({ ownClaimId: claim.id }));
    await sendUnanswered(world, draftId);
    network.lose('request', 'POST /receipts/read', Infinity);
    await app.dispatch(recallDraft(draftId));
    expect(claimOnReceipt(app.draft(draftId))).toBeNull();
  });

  test.each(['request', 'late'])('after a %s fault, discarded changes leave the claim as it was', async (fault) => {
    const world = await withClaim();
    const { app, network, shopper, claim } = world;
    const draftId = app.correct(claim, '5');
    await sendUnanswered(world, draftId, fault);
    expect(await app.dispatch(deleteDraft(draftId))).toBe('recalled');
    await network.deliverLate();
    expect([app.rows(), await shopper.ok('GET', `/claims/${claim.id}`)]).toEqual([[], claim]);
  });

  test('discarding a correction that had arrived never deletes the claim, and says that it came too late', async () => {
    const world = await withClaim();
    const { app, shopper, claim } = world;
    const draftId = app.correct(claim, '5');
    const id = await sendUnanswered(world, draftId);
    expect(await app.dispatch(deleteDraft(draftId))).toBe('sent');
    expect([app.rows(), await submissionsOf(shopper)]).toMatchObject([[], [{ id, status: 'pending' }]]);
    expect(app.getState().toast.message).toBe('Your changes were sent before they could be discarded.');
  });

  test("editing the day's last claim spends no other", async () => {
    const world = await useApp();
    const { app, server, shopper } = world;
    await server.setProgram({ maxClaimsPerDay: 1 });
    const draftId = await app.fillDraft();
    await sendUnanswered(world, draftId);
    await app.dispatch(recallDraft(draftId));
    app.dispatch(itemEdited({ draftId, itemId: ITEM, changes: { price: '5' } }));
    const id = app.submit(draftId);
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ id, rewardCents: 100 }]);
  });

  test('the third correction in a row is not taken back, since no fourth could follow', async () => {
    const world = await withClaim();
    const { app, shopper } = world;
    const second = await shopper.correct(await shopper.correct(world.claim, { priceCents: 410 }), { priceCents: 420 });
    const draftId = app.correct(second, '5');
    const id = await sendUnanswered(world, draftId);
    expect(await app.dispatch(recallDraft(draftId))).toBe('sent');
    expect([app.rows(), await submissionsOf(shopper)]).toMatchObject([[], [{ id }]]);
  });

  test('a draft whose claim another device has corrected does not come back', async () => {
    const world = await useApp();
    const { app, shopper } = world;
    const id = await sendUnanswered(world, await app.fillDraft());
    await shopper.correct(await shopper.ok('GET', `/claims/${id}`), { priceCents: 450 });
    device.comeToForeground();
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ rewardCents: 90 }]);
  });

  test('a claim that is edited from its listing leaves one draft', async () => {
    const world = await useApp();
    const { app, shopper } = world;
    const id = await sendUnanswered(world, await app.fillDraft());
    const draftId = app.correct(await shopper.ok('GET', `/claims/${id}`), '5');
    expect(app.rows()).toMatchObject([{ id: draftId, status: 'draft' }]);
  });
});
