import { expect, test } from 'vitest';
import { DAY_MS, device, draftOpened, eventually, readingStatus, startDraft, useApp } from '../../testing/testApp';

function hasStatuses(app, draftId: string, statuses: object[]) {
  return eventually(() =>
    expect(
      app.draft(draftId).photos.map((photo) => readingStatus(app.getState(), app.draft(draftId), photo)),
    ).toMatchObject(statuses),
  );
}

const READ = { state: 'read' };

test('photos taken offline are read on reconnecting, those of the open draft alone, and uploaded once', async () => {
  const { app, network } = await useApp();
  device.setOnline(false);
  await app.fillDraft();
  const draftId = await app.fillDraft();
  app.dispatch(draftOpened(draftId));
  await hasStatuses(app, draftId, Array(3).fill({ state: 'offline' }));

  device.setOnline(true);
  await hasStatuses(app, draftId, [READ, READ, READ]);
  app.submit(draftId);
  await eventually(() => expect(app.rows()).toHaveLength(1));
  const routes = ['photos', 'receipts/read', 'barcodes/read', 'dates/read'];
  expect(routes.map((route) => network.count(`POST /${route}`))).toEqual([3, 1, 1, 1]);
});

test('a reading that failed is asked for again on return to the app, and not before', async () => {
  const { app, network } = await useApp();
  network.lose('reply', 'POST /receipts/read');
  const draftId = app.dispatch(startDraft('claim'));
  await app.addPhoto(draftId, 'receipt');
  await hasStatuses(app, draftId, [{ state: 'failed' }]);
  expect(network.count('POST /receipts/read')).toBe(1);
  device.comeToForeground();
  await hasStatuses(app, draftId, [READ]);
});

test.each([
  [1, 'read'],
  [2, 'failed'],
])(
  'a reading that was not ready in time is asked for once more: after %i such answers it is %s',
  async (times, state) => {
    const { app, network } = await useApp();
    network.answer('POST /dates/read', 200, { bestByDate: null, printed: null, unavailable: true }, times);
    const draftId = app.dispatch(startDraft('claim'));
    await app.addPhoto(draftId, 'date', 'item');
    await hasStatuses(app, draftId, [{ state }]);
    expect(network.count('POST /dates/read')).toBe(2);
  },
);

test('a photo that the server will not take says why as soon as it is added', async () => {
  const { app } = await useApp();
  const draftId = app.dispatch(startDraft('claim'));
  await app.addPhoto(draftId, 'receipt', null, Buffer.from('not a picture'));
  await hasStatuses(app, draftId, [{ state: 'refused', message: expect.stringContaining('JPEG') }]);
});

test.each([
  ['POST /receipts/read', { storeName: 'Corner Market', lines: [{ name: 'PEARS', priceCents: 99, quantity: 1.4 }] }],
  ['POST /photos', { key: 'under another name' }],
])(
  'a reply to %s that the stored format cannot hold counts as a failure, and the draft stays',
  async (route, reply) => {
    const { app, network } = await useApp();
    network.answer(route, 200, reply);
    const draftId = app.dispatch(startDraft('claim'));
    await app.addPhoto(draftId, 'receipt');
    await hasStatuses(app, draftId, [{ state: 'failed' }]);
    await app.saved();
    expect(app.rows()).toMatchObject([{ id: draftId }]);
  },
);

test('a photo whose upload has expired is uploaded again to be read', async () => {
  const { app, server, network } = await useApp();
  network.lose('request', 'POST /receipts/read');
  const draftId = app.dispatch(startDraft('claim'));
  await app.addPhoto(draftId, 'receipt');
  await hasStatuses(app, draftId, [{ state: 'failed' }]);
  server.clock.advance(8 * DAY_MS);
  await server.sweep();

  app.dispatch(draftOpened(draftId));
  await hasStatuses(app, draftId, [READ]);
  expect(network.count('POST /photos')).toBe(2);
});
