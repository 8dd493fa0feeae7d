import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../../platform/time';
import { upcNumber } from '../../../testing/inputs/fixtures';
import { useServer } from '../../../testing/useServer';

const NOON = { startAt: '2027-03-10T12:00:00Z' };
const send = async (shopper, changes) => shopper.send('POST', '/shelfies', await shopper.shelfieRequest(changes));

test('a Shelfie is pending at the flat reward, once however often it is sent, and can be approved', async () => {
  const server = await useServer();
  const shopper = await server.signIn();
  const request = await shopper.shelfieRequest();
  const shelfie = await shopper.ok('POST', '/shelfies', request);
  expect(shelfie).toMatchObject({
    ...request,
    upc: `00${request.upc}`,
    status: 'pending',
    rewardCents: 25,
    reviewedAt: null,
  });
  expect(await shopper.ok('POST', '/shelfies', request)).toEqual(shelfie);
  expect(await shopper.ok('GET', `/shelfies/${shelfie.id}`)).toEqual(shelfie);
  expect(await shopper.balances()).toEqual({ pendingCents: 25, availableCents: 0 });

  await (await server.reviewer()).approve(shelfie);
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 25 });
});

test('a Shelfie is not reachable as a claim', async () => {
  const shopper = await (await useServer()).signIn();
  const { id } = await shopper.shelfie();
  expect((await shopper.send('GET', `/claims/${id}`)).status).toBe(404);
  expect((await shopper.send('DELETE', `/claims/${id}`)).status).toBe(404);
  expect((await shopper.send('POST', '/claims', await shopper.claimRequest({ id }))).status).toBe(404);
});

test('one is allowed for each shopper, product, store and day', async () => {
  const server = await useServer(NOON);
  const shopper = await server.signIn();
  await shopper.shelfie({ storeName: "Trader Joe's" });
  for (const storeName of ['TRADER JOES ', 'trader joe’s']) {
    expect(await send(shopper, { storeName })).toMatchObject({ status: 409, body: { code: 'duplicate_shelfie' } });
  }

  await shopper.shelfie({ storeName: "Trader Joe's", upc: upcNumber(1) });
  await shopper.shelfie({ storeName: 'Corner Market' });
  await (await server.signIn()).shelfie({ storeName: "Trader Joe's" });
  server.clock.advance(DAY_MS);
  expect((await send(shopper, { storeName: "Trader Joe's" })).status).toBe(200);
});

test('a rejected or deleted Shelfie can be sent again that day, and an approved one cannot', async () => {
  const server = await useServer(NOON);
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  const blurred = await shopper.shelfie();
  await reviewer.ok('POST', `/review/${blurred.id}/reject`, { reason: 'unreadable_photo', note: 'It is blurred.' });
  await shopper.ok('DELETE', `/shelfies/${(await shopper.shelfie()).id}`);
  await reviewer.ok('POST', `/review/${(await shopper.shelfie()).id}/approve`);
  expect((await send(shopper)).body.code).toBe('duplicate_shelfie');
});

test('a Shelfie can be deleted by its owner while it is pending, and a resend then says so', async () => {
  const server = await useServer(NOON);
  const shopper = await server.signIn();
  const request = await shopper.shelfieRequest();
  const path = `/shelfies/${(await shopper.ok('POST', '/shelfies', request)).id}`;
  expect((await (await server.signIn()).send('DELETE', path)).status).toBe(404);
  expect((await shopper.send('DELETE', `/shelfies/${(await shopper.claim()).id}`)).status).toBe(404);

  expect((await shopper.ok('DELETE', path)).status).toBe('deleted');
  expect(await shopper.balances()).toEqual({ pendingCents: 80, availableCents: 0 });
  expect((await shopper.send('DELETE', path)).body.code).toBe('already_handled');
  expect((await shopper.ok('POST', '/shelfies', request)).status).toBe('deleted');
});

test("a Shelfie keeps its barcode photo, which is optional and must be the shopper's", async () => {
  const server = await useServer(NOON);
  const shopper = await server.signIn();
  const { body } = await send(shopper, { upcPhotoKey: await (await server.signIn()).upload() });
  expect(body).toMatchObject({ code: 'photo_missing', fields: [{ path: 'upcPhotoKey' }] });

  const upcPhotoKey = await shopper.upload();
  const { id } = await shopper.shelfie({ upcPhotoKey });
  expect(await shopper.ok('GET', `/shelfies/${id}`)).toMatchObject({ upcPhotoKey });
  expect((await shopper.shelfie({ upc: upcNumber(1) })).upcPhotoKey).toBeNull();
});

test('two weighed packs of one product make one Shelfie', async () => {
  const shopper = await (await useServer(NOON)).signIn();
  await shopper.shelfie({ upc: '201234504993' });
  expect((await send(shopper, { upc: '201234506126' })).body.code).toBe('duplicate_shelfie');
});

test.each([
  [-1, 422],
  [0, 200],
  [3, 200],
  [4, 422],
])('a best-by date %i days from today gets %i', async (days, status) => {
  const shopper = await (await useServer(NOON)).signIn();
  expect((await send(shopper, { bestByDate: shopper.today(days) })).status).toBe(status);
});

test("Shelfies are taken until midnight of the end date in the shopper's zone, and not before the start", async () => {
  const server = await useServer({ startAt: '2027-03-31T23:00:00-10:00' });
  await server.setProgram({ endDate: '2027-03-31' });
  const shopper = await server.signIn(undefined, { timeZone: 'Pacific/Honolulu' });
  expect((await send(shopper)).status).toBe(200);

  server.clock.advance(HOUR_MS);
  expect((await send(shopper)).body.message).toBe('Shelfies closed on Mar 31, 2027.');
  await server.setProgram({ startDate: '2027-04-02', endDate: '2027-04-30' });
  expect((await send(shopper)).body.message).toBe('Shelfies open on Apr 2, 2027.');
});
