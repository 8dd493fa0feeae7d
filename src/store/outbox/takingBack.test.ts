import { describe, expect, test } from 'vitest';
import {
  api,
  deleteDraft,
  detailsEdited,
  device,
  eventually,
  notListedIn,
  recallDraft,
  submissionsOf,
  useApp,
} from '../testing/testApp';

const CLOSE = 'POST /submissions';

describe.each([
  ['claim', 'POST /claims', 'fillDraft', 80],
  ['Shelfie', 'POST /shelfies', 'fillShelfie', 25],
] as const)('a %s', (_kind, route, fill, rewardCents) => {
  /** Its one try has failed, and it is not tried again until it is woken. */
  async function unanswered(fault: 'request' | 'reply' | 'late') {
    const world = await useApp();
    const { app, network } = world;
    network.lose(fault, route, Infinity);
    const draftId = await app[fill]();
    const id = app.submit(draftId);
    await app.hasFailedToSend(draftId);
    app.dispatch((_dispatch, _getState, { outbox }) => outbox.stop());
    network.mend();
    return { ...world, draftId, id };
  }

  test.each(['request', 'reply', 'late'] as const)(
    'edited after a %s fault sends nothing until it is submitted, and is stored once, as edited',
    async (fault) => {
      const { app, network, shopper, draftId, id: firstId } = await unanswered(fault);
      expect(await app.dispatch(recallDraft(draftId))).toBe('recalled');
      await network.deliverLate();
      const listed = await submissionsOf(shopper);
      const hadArrived = fault === 'reply';
      expect(listed).toMatchObject(hadArrived ? [{ id: firstId, status: 'pending' }] : []);
      expect(notListedIn(listed, app.rows())).toMatchObject([
        { message: expect.stringContaining(hadArrived ? 'stands as you sent it' : 'will not be sent') },
      ]);

      app.dispatch(detailsEdited({ draftId, changes: { storeName: 'Hillside Foods' } }));
      const id = app.submit(draftId);
      await app.hasNoDrafts();
      expect(await submissionsOf(shopper)).toMatchObject([{ id, storeName: 'Hillside Foods' }]);
      expect((await shopper.balances()).pendingCents).toBe(rewardCents);
    },
  );

  test('deleted while its request is still on its way never appears', async () => {
    const { app, network, shopper, draftId } = await unanswered('late');
    expect(await app.dispatch(deleteDraft(draftId))).toBe('recalled');
    await network.deliverLate();
    expect(await submissionsOf(shopper)).toEqual([]);
    expect((await shopper.balances()).pendingCents).toBe(0);
  });

  test('deleted during its send is deleted, on the server too', async () => {
    const { app, network, shopper } = await useApp();
    const reply = network.holdReply(route);
    const draftId = await app[fill]();
    app.submit(draftId);
    await reply.isHeld;
    expect(await app.dispatch(deleteDraft(draftId))).toBe('recalled');
    reply.release();
    await eventually(() => expect(app.getState().outbox.sendingId).toBeNull());
    expect([app.rows(), await submissionsOf(shopper), app.getState().toast.message]).toEqual([[], [], 'Draft deleted']);
  });

  test('that was approved meanwhile is not taken back, and is shown as it stands', async () => {
    const { app, server, draftId, id } = await unanswered('reply');
    const { kind } = await (await server.reviewer()).approve({ id }, {});
    expect(await app.dispatch(recallDraft(draftId))).toBe('sent');
    expect(api.endpoints.getSubmission.select({ kind, id })(app.getState()).data).toMatchObject({ status: 'approved' });
    expect(app.rows()).toEqual([]);
  });

  test('whose deletion got no reply is deleted all the same', async () => {
    const { app, network, shopper, draftId } = await unanswered('reply');
    network.lose('reply', 'DELETE');
    expect(await app.dispatch(deleteDraft(draftId))).toBe('unknown');
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toEqual([]);
  });

  test('is not called deleted when the sign-in has ended', async () => {
    const { app, network, draftId } = await unanswered('reply');
    network.answer(CLOSE, 401, { code: 'unauthorized', message: 'Sign in again.' });
    expect(await app.dispatch(deleteDraft(draftId))).toBe('unknown');
  });

  test('deleted from its listing before its reply came does not come back', async () => {
    const { app, draftId, id } = await unanswered('reply');
    await app.dispatch(api.endpoints.deleteSubmission.initiate({ kind: app.draft(draftId).kind, id }));
    expect(app.rows()).toEqual([]);
  });

  test.each([
    ['edited', [recallDraft], [{ status: 'draft' }]],
    ['deleted', [deleteDraft], []],
    ['edited and then deleted', [recallDraft, deleteDraft], []],
  ])('that is %s while the server cannot be asked is not sent on reconnecting', async (_how, presses, rows) => {
    const { app, openApp, shopper, draftId } = await unanswered('request');
    device.setOnline(false);
    await app.close();
    const reopened = await openApp();
    const outcomes = await Promise.all(presses.map((press) => reopened.dispatch(press(draftId))));
    expect(new Set(outcomes)).toEqual(new Set(['unknown']));
    expect(reopened.rows()).toMatchObject([{ message: expect.stringContaining('once we can check') }]);
    device.setOnline(true);
    await eventually(() => expect(reopened.rows()).toMatchObject(rows));
    expect(await submissionsOf(shopper)).toEqual([]);
  });
});

test('a draft submitted offline can be edited offline, not before it is taken back, and says that it left', async () => {
  const { app } = await useApp();
  device.setOnline(false);
  const draftId = await app.fillDraft();
  app.submit(draftId);
  const totalAfterTyping = () => {
    app.dispatch(detailsEdited({ draftId, changes: { total: '12' } }));
    return app.draft(draftId).total;
  };
  expect(totalAfterTyping()).toBe('10.48');
  expect(await app.dispatch(recallDraft(draftId))).toBe('recalled');
  expect(totalAfterTyping()).toBe('12');
  expect(app.rows()).toMatchObject([{ status: 'draft', message: 'It will not be sent until you submit it again.' }]);
});

test('a draft that is uploading stops, and makes no claim', async () => {
  const { app, network } = await useApp();
  const upload = network.holdReply('POST /photos');
  const draftId = await app.fillDraft();
  app.submit(draftId);
  await upload.isHeld;
  expect(await app.dispatch(deleteDraft(draftId))).toBe('recalled');
  upload.release();
  await eventually(() => expect(app.getState().outbox.sendingId).toBeNull());
  expect(network.count('POST /claims')).toBe(0);
});

test('a draft being taken back in one tab is kept, though another tab gets its reply meanwhile', async () => {
  const { app, openApp, network, shopper } = await useApp();
  const draftId = await app.fillDraft();
  const otherTab = await openApp();
  const reply = network.holdReply('POST /claims');
  otherTab.submit(draftId);
  await reply.isHeld;

  const repeat = network.holdReply(CLOSE);
  const recall = app.dispatch(recallDraft(draftId));
  await repeat.isHeld;
  reply.release();
  await eventually(() => expect(otherTab.getState().outbox.sendingId).toBeNull());
  await otherTab.saved();
  repeat.release();

  expect(await recall).toBe('recalled');
  await app.saved();
  const [{ id }] = await submissionsOf(shopper);
  expect(device.storedDrafts()).toMatchObject([{ delivery: { state: 'reopened' }, replaces: { id } }]);
  expect(device.photos.size).toBe(3);
});

test('a slow answer to Edit in one tab leaves alone what another tab has submitted since', async () => {
  const { app, openApp, network, shopper } = await useApp();
  const draftId = await app.fillDraft();
  const reply = network.holdReply('POST /claims');
  const id = app.submit(draftId);
  await reply.isHeld;
  const answer = network.holdReply(CLOSE);
  const recall = app.dispatch(recallDraft(draftId));
  await answer.isHeld;

  await shopper.ok('DELETE', `/claims/${id}`);
  const otherTab = await openApp();
  await eventually(() => expect(otherTab.draft(draftId).delivery.state).toBe('reopened'));
  network.lose('request', 'POST /claims', Infinity);
  otherTab.submit(draftId);
  await otherTab.hasFailedToSend(draftId);
  answer.release();
  await recall;
  await app.saved();
  expect(device.storedDrafts()).toMatchObject([{ delivery: { state: 'posted' }, replaces: null }]);
});

test.each([
  ['edit', recallDraft, 1],
  ['delete', deleteDraft, 0],
])(
  'taking back to %s, which a closed app left half done, is finished at the next launch',
  async (_purpose, takeBack, standing) => {
    const { app, openApp, network, shopper } = await useApp();
    const draftId = await app.fillDraft();
    const first = network.holdReply('POST /claims');
    app.submit(draftId);
    await first.isHeld;
    const second = network.holdReply(CLOSE);
    app.dispatch(takeBack(draftId));
    await second.isHeld;
    await app.close();

    const reopened = await openApp();
    await eventually(() => expect(reopened.rows()).toMatchObject(Array(standing).fill({ status: 'draft' })));
    expect(await submissionsOf(shopper)).toHaveLength(standing);
  },
);
