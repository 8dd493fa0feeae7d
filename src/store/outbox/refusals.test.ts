import { describe, expect, test } from 'vitest';
import { setSuspended } from '../../../server/features/accounts/staff/suspension';
import { changeProgram } from '../../../server/features/program/changeProgram';
import { commandActor } from '../../../server/features/records/records';
import { uniquePhoto } from '../../../server/testing/inputs/fixtures';
import {
  api,
  DAY_MS,
  detailsEdited,
  device,
  eventually,
  ITEM,
  itemEdited,
  submissionsOf,
  useApp,
} from '../testing/testApp';

const NOON = { startAt: '2027-03-10T18:00:00Z' };

function isRefused(app, message: RegExp) {
  return eventually(() =>
    expect(app.rows()).toMatchObject([{ status: 'refused', message: expect.stringMatching(message) }]),
  );
}

function isFree(app) {
  const message = 'It will not be sent until you submit it again.';
  return eventually(() => expect(app.rows()).toMatchObject([{ status: 'draft', message }]));
}

test("a refused draft keeps the server's message, blocks no other, and stops being refused once it is changed", async () => {
  const { app, shopper } = await useApp();
  const receiptBytes = await uniquePhoto();
  await shopper.claim({ receipt: { photoKey: await shopper.upload(receiptBytes) } });
  const draftId = await app.fillDraft({ receiptBytes });
  const nextId = await app.fillDraft();
  app.submit(draftId);
  app.submit(nextId);
  await isRefused(app, /already/);

  await app.addPhoto(draftId, 'receipt');
  expect(app.rows()).toMatchObject([
    { status: 'draft', message: expect.stringContaining('until you submit it again') },
  ]);
  app.submit(draftId);
  await app.hasNoDrafts();
  expect(await submissionsOf(shopper)).toHaveLength(3);
});

test("a claim refused for another's receipt stops being refused once that claim is rejected, across a restart", async () => {
  const { app, openApp, server } = await useApp();
  const [other, receiptBytes] = [await server.signIn(), await uniquePhoto()];
  const { id } = await other.claim({ receipt: { photoKey: await other.upload(receiptBytes) } });
  app.submit(await app.fillDraft({ receiptBytes }));
  await isRefused(app, /already/);
  await app.close();
  await (await server.reviewer()).ok('POST', `/review/${id}/reject`, { reason: 'other', note: 'Not theirs.' });
  const reopened = await openApp();
  await reopened.showHome();
  await isFree(reopened);
});

test('a claim past the pending limit stops being refused once an earlier one is reviewed', async () => {
  const { app, server, shopper } = await useApp();
  await changeProgram(server.context.db, { budgetCents: 10_000 }, new Date());
  const earlier = await shopper.claim({ items: Array(10).fill({ priceCents: 1500 }) });
  app.submit(await app.fillDraft());
  await isRefused(app, /waiting for review/);
  await (await server.reviewer()).approve(earlier);
  device.comeToForeground();
  await isFree(app);
});

test('a refusal gives way to the next, where another rule now stands in the way', async () => {
  const { app, server, shopper } = await useApp();
  const draftId = await app.fillDraft();
  await changeProgram(server.context.db, { budgetCents: 50 }, new Date());
  app.submit(draftId);
  await isRefused(app, /budget/);
  server.clock.advance(15 * DAY_MS);
  device.comeToForeground();
  await isRefused(app, /older than 14 days/);
  expect(await submissionsOf(shopper)).toEqual([]);
});

test('a Shelfie refused as a repeat stops being refused once the first is deleted', async () => {
  const { app, shopper } = await useApp();
  const { kind, id } = await shopper.shelfie();
  app.submit(await app.fillShelfie());
  await isRefused(app, /already reported/);
  await app.dispatch(api.endpoints.deleteSubmission.initiate({ kind, id }));
  await isFree(app);
});

test("a newer server's refusal is shown in its own words and not tried again", async () => {
  const { app, network } = await useApp();
  network.answer('POST /claims', 409, { code: 'budget_gone', message: 'The budget is spent.' });
  app.submit(await app.fillDraft());
  await isRefused(app, /^The budget is spent\.$/);
  expect(network.count('POST /claims')).toBe(1);
});

test.each([429, 503])('an upload that gets %i waits and is sent', async (status) => {
  const { app, network, shopper } = await useApp();
  network.answer('POST /photos', status, { code: 'unavailable', message: 'Not now.' });
  const id = app.submit(await app.fillDraft());
  await app.hasNoDrafts();
  expect(await submissionsOf(shopper)).toMatchObject([{ id }]);
});

test.each([
  ['has vanished from the device', (id) => device.photos.delete(id), /^Date photo: .*Take it again/],
  ['the server cannot open', (id) => device.photos.set(id, Buffer.from('not a picture')), /^Date photo: /],
])('a photo that %s is named, and the refusal stands until it is retaken', async (_fault, spoil, message) => {
  const { app } = await useApp();
  const draftId = await app.fillDraft();
  spoil(app.draft(draftId).photos.find(({ role }) => role === 'date').id);
  app.submit(draftId);
  await isRefused(app, message);

  app.dispatch(detailsEdited({ draftId, changes: { total: '11' } }));
  await isRefused(app, message);
  await app.addPhoto(draftId, 'date', ITEM);
  expect(app.rows()).toMatchObject([{ status: 'draft' }]);
});

test('a refusal of one item among several says which', async () => {
  const { app, shopper } = await useApp();
  const draftId = await app.fillDraft();
  const changes = { barcode: '036000291452', productName: 'Ham', price: '2', bestByDate: shopper.today(9) };
  app.dispatch(itemEdited({ draftId, itemId: 'second', changes }));
  for (const role of ['barcode', 'date'] as const) await app.addPhoto(draftId, role, 'second');
  app.submit(draftId);
  await isRefused(app, /^Item 2: Not eligible/);
});

test('a Shelfie whose date passed while it waited is refused with thanks and the reason', async () => {
  const { app, server, shopper } = await useApp(NOON);
  device.setOnline(false);
  app.submit(await app.fillShelfie());
  server.clock.advance(2 * DAY_MS);
  device.setOnline(true);
  await isRefused(app, /^Thank you.*Mar 11, 2027, passed before it could be sent/);
  expect(await submissionsOf(shopper)).toEqual([]);
});

describe('at the daily limit', () => {
  async function useAppAtLimit() {
    const world = await useApp(NOON);
    await world.server.setProgram({ maxClaimsPerDay: 1, startDate: '2027-02-01' });
    await world.app.dispatch(api.endpoints.getHome.initiate(undefined, { forceRefetch: true }));
    const claimedBytes = await uniquePhoto();
    await world.shopper.claim({ receipt: { photoKey: await world.shopper.upload(claimedBytes) } });
    return { ...world, claimedBytes };
  }

  test('a claim waits for tomorrow, across a restart', async () => {
    const { app, openApp, server, network, shopper } = await useAppAtLimit();
    app.submit(await app.fillDraft({ daysAgo: 13 }));
    const held = [{ status: 'waiting', message: 'You reached the daily limit, so it will send itself the next day.' }];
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

  test('tomorrow is not promised for a receipt that will be too old by then', async () => {
    const { app } = await useAppAtLimit();
    app.submit(await app.fillDraft({ daysAgo: 14 }));
    await isRefused(app, /tomorrow will be too late/);
  });

  test('tomorrow is not promised for a duplicate', async () => {
    const { app, claimedBytes } = await useAppAtLimit();
    app.submit(await app.fillDraft({ receiptBytes: claimedBytes }));
    await isRefused(app, /already/);
  });
});

describe.each([
  ['budget', (db, _userId, isBarred) => changeProgram(db, { budgetCents: isBarred ? 10 : null }, new Date())],
  ['suspended', (db, userId, isSuspended) => setSuspended(db, commandActor(), { userId, isSuspended }, new Date())],
])('a refusal that says "%s"', (word, setBarred) => {
  test.each(['fillDraft', 'fillShelfie'])('keeps what %s made, and ends with its cause', async (fill) => {
    const { app, server, shopper } = await useApp();
    const draftId = await app[fill]();
    await setBarred(server.context.db, shopper.user.id, true);
    app.submit(draftId);
    await isRefused(app, new RegExp(word));
    expect(app.draft(draftId).delivery.photoId).toBeNull();

    await setBarred(server.context.db, shopper.user.id, false);
    device.comeToForeground();
    await isFree(app);
    expect(await submissionsOf(shopper)).toEqual([]);
    const id = app.submit(draftId);
    await app.hasNoDrafts();
    expect(await submissionsOf(shopper)).toMatchObject([{ id }]);
  });
});
