import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../../platform/time';
import { useServer } from '../../../testing/useServer';

const statusOf = async (account) => (await account.send('GET', '/me')).status;

test('signing out revokes that token alone', async () => {
  const server = await useServer();
  const [phone, laptop] = [await server.signIn('shopper@example.com'), await server.signIn('shopper@example.com')];
  expect((await phone.send('POST', '/auth/sign-out', '')).status).toBe(204);
  expect([await statusOf(phone), await statusOf(laptop)]).toEqual([401, 200]);
});

test('a token ends after 180 days with no sweep, and a sweep removes it an hour later', async () => {
  const server = await useServer();
  const shopper = await server.signIn();
  server.clock.advance(180 * DAY_MS - HOUR_MS);
  expect(await statusOf(shopper)).toBe(200);
  server.clock.advance(HOUR_MS);
  expect(await statusOf(shopper)).toBe(401);

  await server.sweep();
  server.clock.advance(HOUR_MS);
  await server.sweep();
  expect(await server.context.db.selectFrom('sessions').selectAll().execute()).toEqual([]);
});

test('a clock that is a year ahead for a moment ends no session', async () => {
  const server = await useServer();
  const shopper = await server.signIn();
  for (const jumpMs of [0, 365 * DAY_MS, 3000, -365 * DAY_MS, HOUR_MS, HOUR_MS]) {
    server.clock.advance(jumpMs);
    await server.sweep();
  }
  expect(await statusOf(shopper)).toBe(200);
});

test('another device is told that its account was deleted, and gets nothing of a new one at that address', async () => {
  const server = await useServer();
  const [phone, laptop] = [await server.signIn('shopper@example.com'), await server.signIn('shopper@example.com')];
  await phone.ok('DELETE', '/me', { confirm: 'DELETE' });
  await server.signIn('shopper@example.com');
  expect(await laptop.send('GET', '/me')).toMatchObject({
    status: 401,
    body: { code: 'unauthorized', message: 'This account has been deleted.', reason: 'account_deleted' },
  });
});
