import { expect, test } from 'vitest';
import { everythingKeptBy } from '../../../testing/database/storedText';
import { useServer } from '../../../testing/useServer';
import { commandActor } from '../../records/records';
import { changeAddress } from './changeAddress';

const [from, to] = ['old@example.com', 'new@example.com'];

async function moved() {
  const server = await useServer();
  const shopper = await server.signIn(from);
  await changeAddress(server.context.db, commandActor(), { userId: shopper.user.id, from, to }, server.clock.now());
  return { server, shopper };
}

test('both addresses are mailed, and the old one does not learn the new', async () => {
  const { server } = await moved();
  await server.sweep();
  expect(server.mailbox.noticesFor(to)).toMatchObject([{ text: expect.stringContaining('Sign in with this address') }]);
  expect(server.mailbox.noticesFor(from)).toMatchObject([{ text: expect.stringContaining('another address') }]);
  expect(server.mailbox.noticesFor(from)[0].text).not.toContain(to);
});

test('a device that was signed in is told why it no longer is', async () => {
  const { shopper } = await moved();
  expect(await shopper.send('GET', '/me')).toMatchObject({ status: 401, body: { reason: 'address_changed' } });
});

test('the old address starts a new account only when it means to, and a wrong code learns nothing', async () => {
  const { server, shopper } = await moved();
  await server.stranger.ok('POST', '/auth/code', { email: from });
  const code = server.mailbox.codeFor(from);
  const verify = (changes) => server.stranger.send('POST', '/auth/verify', { email: from, code, ...changes });
  const wrongCode = code === '111111' ? '222222' : '111111';
  expect((await verify({ unlessMoved: true, code: wrongCode })).body.code).toBe('wrong_code');
  expect(await verify({ unlessMoved: true })).toMatchObject({ status: 409, body: { code: 'address_changed' } });

  const { user } = (await verify({})).body;
  expect(user.id).not.toBe(shopper.user.id);
  await server.stranger.ok('POST', '/auth/code', { email: from });
  expect((await verify({ unlessMoved: true, code: server.mailbox.codeFor(from) })).body.user.id).toBe(user.id);
});

test('erasing the account erases its old address, even from mail that waits', async () => {
  const { server } = await moved();
  await (await server.signIn(to)).ok('DELETE', '/me', { confirm: 'DELETE' });
  await server.sweep();
  expect(await everythingKeptBy(server)).not.toContain(from);
});

test('an old address that another account has taken is not said to start a new one', async () => {
  const { server } = await moved();
  const { id: userId, email } = (await server.signIn()).user;
  await changeAddress(server.context.db, commandActor(), { userId, from: email, to: from }, server.clock.now());
  await server.sweep();
  const textAt = (address) => server.mailbox.noticesFor(address).find(({ subject }) => /moved/.test(subject)).text;
  expect(textAt(email)).toContain('would start a new, empty account');
  expect(textAt(from)).toContain('now signs in to another account');
});
