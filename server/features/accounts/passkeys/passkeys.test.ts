import { expect, onTestFinished, test, vi } from 'vitest';
import { SoftAuthenticator } from '../../../../src/utils/testing/softAuthenticator';
import { HOUR_MS, MINUTE_MS } from '../../../platform/time';
import { Client } from '../../../testing/client';
import { startServe } from '../../../testing/command';
import { useGate } from '../../../testing/gate';
import { useServer } from '../../../testing/useServer';
import { commandActor } from '../../records/records';
import { changeAddress } from '../staff/changeAddress';

const ORIGIN = 'https://rewards.example.com';
const environment = { PUBLIC_URL: ORIGIN, ANDROID_CERT_SHA256: 'FB'.repeat(32), TRUST_PROXY: '127.0.0.1' };
const ANDROID_ORIGIN = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;
const REFUSED = { status: 401, body: { code: 'passkey_refused' } };
const NOT_ADDED = { status: 422, body: { message: expect.stringContaining('not added') } };

const add = async (account, device, quirks?) =>
  account.send('POST', '/me/passkeys', device.create(await account.ok('POST', '/me/passkeys/options'), quirks));
const answer = async ({ stranger }, device, quirks?) =>
  device.get(await stranger.ok('POST', '/auth/passkeys/options'), quirks);
const verify = ({ stranger }, assertion) => stranger.send('POST', '/auth/passkeys/verify', assertion);
const signIn = async (server, device, quirks?) => verify(server, await answer(server, device, quirks));
const rows = ({ context }, table) => context.db.selectFrom(table).selectAll().execute();

async function withPasskey() {
  const server = await useServer({ environment });
  const [shopper, device] = [await server.signIn(), new SoftAuthenticator(ORIGIN)];
  const { body: passkey } = await add(shopper, device);
  return { server, shopper, device, passkey };
}

test('a passkey signs in with no address, from the web and from the Android app, until it is removed', async () => {
  const { server, shopper, device, passkey } = await withPasskey();
  expect(passkey).toEqual({ id: passkey.id, name: 'Unknown device', createdAt: expect.any(String), lastUsedAt: null });
  for (const origin of [ORIGIN, ANDROID_ORIGIN]) {
    const { body } = await signIn(server, device, { origin });
    expect(await new Client(server.url, body.token).ok('GET', '/me')).toEqual(shopper.user);
  }
  expect((await shopper.ok('GET', '/me/passkeys')).items).toEqual([{ ...passkey, lastUsedAt: expect.any(String) }]);
  expect((await shopper.ok('POST', '/me/passkeys/options')).excludeCredentials).toMatchObject([{ id: device.id }]);

  const other = await server.signIn();
  expect((await other.ok('GET', '/me/passkeys')).items).toEqual([]);
  expect((await other.send('DELETE', `/me/passkeys/${passkey.id}`)).status).toBe(404);
  const begunBefore = await answer(server, device);
  await shopper.ok('DELETE', `/me/passkeys/${passkey.id}`);
  expect(await verify(server, begunBefore)).toMatchObject(REFUSED);
});

test('removing a passkey signs out the devices that added or used it, and not the one that removes it', async () => {
  const { server, shopper, device, passkey } = await withPasskey();
  const byPasskey = async () => new Client(server.url, (await signIn(server, device)).body.token);
  const clients = [shopper, await byPasskey(), await byPasskey(), await server.signIn()];
  const statuses = () => Promise.all(clients.map(async (client) => (await client.send('GET', '/me')).status));

  expect((await clients[3].send('DELETE', `/me/passkeys/${passkey.id}`)).status).toBe(404);
  expect(await statuses()).toEqual([200, 200, 200, 200]);
  await clients[2].ok('DELETE', `/me/passkeys/${passkey.id}`);
  expect(await statuses()).toEqual([401, 401, 200, 200]);
});

test('its owner is mailed about a new passkey, and not about one that was refused', async () => {
  const { server, shopper, device } = await withPasskey();
  expect(await add(shopper, device)).toMatchObject(NOT_ADDED);
  await server.sweep();
  expect(server.mailbox.noticesFor(shopper.user.email)).toMatchObject([
    { subject: expect.stringContaining('passkey') },
  ]);
});

test('a challenge works once, even when two processes are sent it together', async () => {
  const { server, device } = await withPasskey();
  const second = await startServe(server.environment);
  onTestFinished(() => second.stop());
  const elsewhere = { stranger: new Client(second.url) };
  expect((await verify(elsewhere, await answer(server, device))).status).toBe(200);

  const assertion = await answer(server, device);
  const replies = await Promise.all([server, elsewhere, server, elsewhere].map((to) => verify(to, assertion)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
});

test('a challenge has one spelling and one purpose, and expires', async () => {
  const { server, shopper, device } = await withPasskey();
  const options = await server.stranger.ok('POST', '/auth/passkeys/options');
  const forAdding = await shopper.ok('POST', '/me/passkeys/options');
  for (const challenge of [`${options.challenge}=`, forAdding.challenge, 'A'.repeat(75), '', 7]) {
    expect(await verify(server, device.get({ ...options, challenge }))).toMatchObject(REFUSED);
  }
  const registration = new SoftAuthenticator(ORIGIN).create(forAdding);
  expect(await (await server.signIn()).send('POST', '/me/passkeys', registration)).toMatchObject(NOT_ADDED);

  const late = await answer(server, device);
  server.clock.advance(4 * MINUTE_MS);
  expect((await verify(server, device.get(options))).status).toBe(200);
  await shopper.ok('POST', '/me/passkeys', registration);
  const again = new SoftAuthenticator(ORIGIN).create(forAdding);
  expect(await shopper.send('POST', '/me/passkeys', again)).toMatchObject(NOT_ADDED);
  server.clock.advance(MINUTE_MS);
  expect(await verify(server, late)).toMatchObject(REFUSED);
});

test('another origin, app or domain is refused, and so is a device that did not verify its user', async () => {
  const { server, shopper, device } = await withPasskey();
  for (const quirks of [
    { origin: 'https://rewards.example.com.evil.example' },
    { origin: 'http://rewards.example.com' },
    { origin: `android:apk-key-hash:${'A'.repeat(43)}` },
    { rpId: 'example.com' },
    { isVerified: false },
  ]) {
    expect(await signIn(server, device, quirks)).toMatchObject(REFUSED);
    expect(await add(shopper, new SoftAuthenticator(ORIGIN), quirks)).toMatchObject(NOT_ADDED);
  }
});

test("a foreign key is refused, and cannot take over a passkey's id", async () => {
  const { server, shopper, device } = await withPasskey();
  const impostor = new SoftAuthenticator(ORIGIN, device.id);
  expect(await signIn(server, new SoftAuthenticator(ORIGIN))).toMatchObject(REFUSED);
  expect(await signIn(server, impostor)).toMatchObject(REFUSED);
  expect(await add(await server.signIn(), impostor)).toMatchObject(NOT_ADDED);
  const { id, response } = await answer(server, device);
  expect(await verify(server, { id, response: { ...response, userHandle: 'b3RoZXI' } })).toMatchObject(REFUSED);
  expect(await verify(server, { id, response: { ...response, clientDataJSON: 'AAAA' } })).toMatchObject(REFUSED);
  expect((await verify(server, { id, response })).body.user.id).toBe(shopper.user.id);
});

test('a passkey that is on its way when the address is changed opens nothing', async () => {
  const server = await useServer({ environment });
  const [shopper, device, gate] = [await server.signIn(), new SoftAuthenticator(ORIGIN), useGate()];
  const registration = device.create(await shopper.ok('POST', '/me/passkeys/options'));
  const { db, now } = server.context;
  // The library hashes the domain's name as it checks, which is after the guard and before the lock.
  const digest = crypto.subtle.digest.bind(crypto.subtle);
  const hashing = vi.spyOn(crypto.subtle, 'digest');
  hashing.mockImplementationOnce((...given) => gate.hold().then(() => digest(...given)));
  onTestFinished(() => hashing.mockRestore());

  const adding = shopper.send('POST', '/me/passkeys', registration);
  await gate.reached;
  const { id: userId, email: from } = shopper.user;
  await changeAddress(db, commandActor(), { userId, from, to: 'new@example.com' }, now());
  gate.open();
  expect((await adding).status).toBe(401);
  expect(await signIn(server, device)).toMatchObject(REFUSED);
});

test('a counter that goes back shows a copied key', async () => {
  const { server, device } = await withPasskey();
  expect((await signIn(server, device, { counter: 4_000_000_000 })).status).toBe(200);
  expect(await signIn(server, device, { counter: 5 })).toMatchObject(REFUSED);
  expect(await signIn(server, device, { counter: 5, isSynced: true })).toMatchObject(REFUSED);
});

test.each(['now', 'by 0.2.0'])('a synced passkey that was added %s may have any counter', async (when) => {
  const { server, shopper } = await withPasskey();
  const device = new SoftAuthenticator(ORIGIN);
  await add(shopper, device, { counter: 7, isSynced: true });
  if (when !== 'now') await server.context.db.updateTable('passkeys').set({ isSynced: null }).execute();
  for (const counter of [3, 3, 0, 9])
    expect((await signIn(server, device, { counter, isSynced: true })).status).toBe(200);
  expect(await signIn(server, device, { counter: 1 })).toMatchObject(REFUSED);
});

test.each(['packed', 'android-key'])(
  "a security key's %s attestation, which iOS asks for, goes unread",
  async (format) => {
    const { server, shopper } = await withPasskey();
    const key = new SoftAuthenticator(ORIGIN);
    expect(await add(shopper, key, { format, isVerified: false })).toMatchObject(NOT_ADDED);
    expect((await add(shopper, key, { format })).status).toBe(200);
    expect((await signIn(server, key)).status).toBe(200);
  },
);

test('an account holds ten passkeys, however they race, and adds twenty a day', async () => {
  const server = await useServer({ environment, startAt: '2027-03-10T12:00:00Z' });
  const shopper = await server.signIn();
  const addMany = (length) => Promise.all(Array.from({ length }, () => shopper.ok('POST', '/me/passkeys/options')));
  for (const _round of [1, 2]) {
    const registrations = (await addMany(12)).map((options) => new SoftAuthenticator(ORIGIN).create(options));
    await Promise.all(registrations.map((registration) => shopper.send('POST', '/me/passkeys', registration)));
    const { items } = await shopper.ok('GET', '/me/passkeys');
    expect(items).toHaveLength(10);
    expect((await shopper.send('POST', '/me/passkeys/options')).body.message).toContain('Remove one first');
    for (const { id } of items) await shopper.ok('DELETE', `/me/passkeys/${id}`);
  }
  expect((await add(shopper, new SoftAuthenticator(ORIGIN))).status).toBe(429);
});

test('a network that asks too often waits, and leaves one row behind', async () => {
  const server = await useServer({ environment });
  const ask = () => server.stranger.send('POST', '/auth/passkeys/options');
  const options = (await Promise.all(Array.from({ length: 200 }, ask))).at(-1).body;
  expect((await ask()).status).toBe(429);
  expect((await verify(server, new SoftAuthenticator(ORIGIN).get(options))).status).toBe(429);
  expect([(await rows(server, 'usageCounts')).length, await rows(server, 'spentChallenges')]).toEqual([1, []]);
  const fromElsewhere = { 'x-forwarded-for': '192.0.2.7' };
  expect((await server.stranger.send('POST', '/auth/passkeys/options', undefined, fromElsewhere)).status).toBe(200);
});

test('passkeys are erased with the account, and spent challenges once they are long expired', async () => {
  const { server, shopper, device } = await withPasskey();
  await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  expect(await signIn(server, device)).toMatchObject(REFUSED);
  server.clock.advance(HOUR_MS + MINUTE_MS);
  await server.sweep();
  expect([await rows(server, 'passkeys'), await rows(server, 'spentChallenges')]).toEqual([[], []]);
});
