import { request } from 'node:http';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../../platform/time';
import { BANK_DETAILS, photoForm, uniquePhoto, upcNumber } from '../../../testing/inputs/fixtures';
import { WITH_BEDROCK } from '../../../testing/testServer';
import { useServer } from '../../../testing/useServer';

const MB = 1024 * 1024;
const NOON = { startAt: '2027-03-10T12:00:00Z' };

async function repeat(times, action) {
  for (let done = 0; done < times; done += 10)
    await Promise.all(Array.from({ length: 10 }, (_, index) => action(done + index)));
}

/** Announces a body and never sends it, so only a refusal made without reading it can arrive. */
function statusBeforeBody({ url, token }, path, type, length) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': type, 'content-length': length };
  return new Promise((resolve, reject) => {
    const sending = request(url + path, { method: 'POST', headers }, (reply) => {
      resolve(reply.statusCode);
      sending.destroy();
    });
    sending.on('error', reject).flushHeaders();
  });
}

test('a photo may be 20 MB', async () => {
  const shopper = await (await useServer()).signIn();
  const paddedTo = async (size) => photoForm(Buffer.concat([await uniquePhoto()], size));
  expect((await shopper.send('POST', '/photos', await paddedTo(20 * MB))).status).toBe(200);
  expect(await shopper.send('POST', '/photos', await paddedTo(20 * MB + 1))).toMatchObject({
    status: 413,
    body: { message: 'A photo or a PDF can be at most 20 MB.' },
  });
  expect(await statusBeforeBody(shopper, '/photos', 'multipart/form-data; boundary=x', 21 * MB)).toBe(413);
});

test('a photo may be 60 megapixels, which is judged from its header', async () => {
  const shopper = await (await useServer()).signIn();
  const jpeg = (height) =>
    sharp({ create: { width: 10_000, height, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer();
  expect((await shopper.send('POST', '/photos', photoForm(await jpeg(6000)))).status).toBe(200);
  const headerAlone = (await jpeg(6001)).subarray(0, 4096);
  expect(await shopper.send('POST', '/photos', photoForm(headerAlone))).toMatchObject({
    status: 413,
    body: { message: 'A photo can be at most 60 megapixels.' },
  });
});

test('a JSON body may be 256 KB', async () => {
  const shopper = await (await useServer()).signIn();
  expect((await shopper.send('PATCH', '/me', '{}'.padEnd(256 * 1024))).status).toBe(200);
  expect(await statusBeforeBody(shopper, '/claims', 'application/json', 256 * 1024 + 1)).toBe(413);
});

test.each([
  ['items', 50, (count) => ({ items: Array(count).fill({}) })],
  ['receipt.storeName', 200, (length) => ({ receipt: { storeName: 'x'.repeat(length) } })],
  ['items.0.productName', 200, (length) => ({ items: [{ productName: 'x'.repeat(length) }] })],
  ['items.0.brand', 200, (length) => ({ items: [{ brand: 'x'.repeat(length) }] })],
  ['receipt.totalCents', 1_000_000, (totalCents) => ({ receipt: { totalCents } })],
])("a claim's %s may reach %i", async (path, most, changesFor) => {
  const shopper = await (await useServer()).signIn();
  const send = async (size) => shopper.send('POST', '/claims', await shopper.claimRequest(changesFor(size)));
  expect(await send(most + 1)).toMatchObject({ status: 422, body: { fields: [{ path }] } });
  expect((await send(most)).status).toBe(200);
});

test('a display name may have 200 characters and a note 1,000', async () => {
  const server = await useServer();
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  const { id } = await shopper.claim();
  const rename = async (length) => (await shopper.send('PATCH', '/me', { displayName: 'x'.repeat(length) })).status;
  const reject = async (length) =>
    (await reviewer.send('POST', `/review/${id}/reject`, { reason: 'other', note: 'x'.repeat(length) })).status;
  expect([await rename(201), await rename(200), await reject(1001), await reject(1000)]).toEqual([422, 200, 422, 200]);
});

test('a user may upload 1,000 photos a day, and is told when tomorrow comes', async () => {
  const server = await useServer(NOON);
  const shopper = await server.signIn(undefined, { timeZone: 'America/New_York' });
  const bytes = await uniquePhoto();
  await repeat(1000, () => shopper.upload(bytes));
  expect(await statusBeforeBody(shopper, '/photos', 'multipart/form-data; boundary=x', MB)).toBe(429);

  const { headers, body } = await shopper.send('POST', '/photos', photoForm(bytes));
  expect(body.message).toBe('The limit is 1,000 photos a day. Try again in 17 hours.');
  await (await server.signIn()).upload(bytes);
  server.clock.advance(Number(headers.get('retry-after')) * 1000);
  await shopper.upload(bytes);
});

test('a user may have 100 receipts read a day', async () => {
  const server = await useServer({ ...NOON, ...WITH_BEDROCK });
  const shopper = await server.signIn();
  const photoKey = await shopper.upload();
  await repeat(100, () => shopper.ok('POST', '/receipts/read', { photoKey }));
  const calls = server.bedrock.requests.length;
  expect((await shopper.send('POST', '/receipts/read', { photoKey })).status).toBe(429);
  expect(server.bedrock.requests).toHaveLength(calls);
});

test('a user may send 100 Shelfies a day, and they use up no claims', async () => {
  const server = await useServer(NOON);
  const shopper = await server.signIn();
  const photoKey = await shopper.upload();
  await repeat(100, (serial) => shopper.shelfie({ photoKey, upc: upcNumber(serial) }));
  const oneMore = await shopper.shelfieRequest({ upc: upcNumber(100) });
  expect(await shopper.send('POST', '/shelfies', oneMore)).toMatchObject({
    status: 409,
    body: { code: 'daily_limit' },
  });
  await shopper.claim();
  server.clock.advance(12 * HOUR_MS);
  await shopper.ok('POST', '/shelfies', oneMore);
});

test('a user may change their bank account 50 times a day', async () => {
  const server = await useServer(NOON);
  const shopper = await server.signIn();
  await repeat(50, () => shopper.addBankDetails());
  expect((await shopper.send('PUT', '/payout-account', BANK_DETAILS)).status).toBe(429);
  expect(server.airwallex.callCount('createBeneficiary')).toBe(50);
});
