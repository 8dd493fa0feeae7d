import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../platform/time';
import { Client } from '../../../testing/client';
import { useServer } from '../../../testing/useServer';

const email = 'shopper@example.com';
const USED_UP = { status: 401, body: { code: 'wrong_code', message: expect.stringContaining('used up') } };

/** `network(n)` acts on the shopper's address from the nth network address. */
async function useNetworks() {
  const server = await useServer({ environment: { TRUST_PROXY: '127.0.0.1' } });
  const network = (serial) => {
    const post = (path, body) => server.stranger.send('POST', path, body, { 'x-forwarded-for': `192.0.2.${serial}` });
    const ask = () => post('/auth/code', { email });
    const type = (code) => post('/auth/verify', { email, code });
    const unmailedCode = () =>
      ['111111', '222222', '333333'].find((code) => !JSON.stringify(server.mailbox.messages).includes(code));
    return {
      ask,
      type,
      guess: () => type(unmailedCode()),
      async getCode() {
        expect((await ask()).status).toBe(204);
        return server.mailbox.codeFor(email);
      },
    };
  };
  return { server, network };
}

test('nothing that one network does all day stops the owner on another, even one who then changes network', async () => {
  const { server, network } = await useNetworks();
  const stranger = network(1);
  const pester = async () => {
    for (let round = 0; round < 6; round++) {
      await stranger.ask();
      await Promise.all(Array.from({ length: 6 }, stranger.guess));
    }
  };
  for (let round = 0; round < 5; round++) {
    const code = await network(2).getCode();
    await pester();
    const owner = network(2 + (round % 2));
    await owner.guess();
    expect((await owner.type(code)).status).toBe(200);
    server.clock.advance(16 * MINUTE_MS);
  }
  expect((await stranger.ask()).status).toBe(429);
});

test('a code works from the network that asked for an earlier one', async () => {
  const { network } = await useNetworks();
  const earlier = await network(1).getCode();
  expect((await network(1).type(await network(2).getCode())).status).toBe(200);
  expect((await network(1).type(earlier)).status).toBe(401);
});

test('the fifth wrong try says that the tries are used up, as does the right code after it', async () => {
  const owner = (await useNetworks()).network(1);
  const code = await owner.getCode();
  for (let tried = 0; tried < 4; tried++) expect((await owner.guess()).body.message).toContain('wrong or has expired');
  expect(await owner.guess()).toMatchObject(USED_UP);
  expect(await owner.type(code)).toMatchObject(USED_UP);
  expect((await owner.type(await owner.getCode())).status).toBe(200);
});

test('all networks together get 100 guesses in a day, which a sign-in does not give back', async () => {
  const { server, network } = await useNetworks();
  const guessFromMany = async (count, first) => {
    const replies = await Promise.all(Array.from({ length: count }, (_, index) => network(first + index).guess()));
    return replies.filter(({ status }) => status === 401).length;
  };
  const first = await network(0).getCode();
  expect(await guessFromMany(60, 1)).toBe(60);
  expect((await network(0).type(first)).status).toBe(200);

  const second = await network(0).getCode();
  expect(await guessFromMany(60, 100)).toBe(40);
  expect(await network(0).type(second)).toMatchObject({
    status: 429,
    body: { message: 'The tries for this address are used up. Try again in 24 hours.' },
  });
  server.clock.advance(DAY_MS);
  expect((await network(0).type(await network(0).getCode())).status).toBe(200);
});

test('all networks together get 100 codes mailed to one address in a day', async () => {
  const { network } = await useNetworks();
  const replies = await Promise.all(Array.from({ length: 101 }, (_, serial) => network(serial).ask()));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
});

test('a code that is typed twice at once signs in once', async () => {
  const { network } = await useNetworks();
  const code = await network(1).getCode();
  const replies = await Promise.all([network(1).type(code), network(2).type(code)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('signing in while the account is being deleted fails neither, and erases every trace', async () => {
  const { server, network } = await useNetworks();
  const { db } = server.context;
  for (let race = 0; race < 15; race++) {
    const shopper = await server.signIn(email);
    const code = await network(race).getCode();
    await network(race).guess();
    const [deletion, signIn] = await Promise.all([
      shopper.send('DELETE', '/me', { confirm: 'DELETE' }),
      network(race).type(code),
    ]);
    expect(deletion).toMatchObject({ status: 200, body: { status: 'deleted' } });
    expect([200, 401]).toContain(signIn.status);
  }

  await network(99).getCode();
  await network(99).guess();
  await (await server.signIn(email)).ok('DELETE', '/me', { confirm: 'DELETE' });
  for (const table of ['passcodes', 'wrongGuesses'])
    expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
});

test('after a lost reply the code works again, for the device that typed it alone, and not for long', async () => {
  const { server, network } = await useNetworks();
  const request = { email, code: await network(1).getCode(), id: randomUUID() };
  const verify = (changes = {}) => server.stranger.send('POST', '/auth/verify', { ...request, ...changes });
  const lost = await verify();
  const again = await verify();
  expect(again).toMatchObject({ status: 200, body: { user: lost.body.user } });
  // The first request may be the one that arrives last.
  for (const { body } of [lost, again]) await new Client(server.url, body.token).ok('GET', '/me');

  const otherCode = request.code === '111111' ? '222222' : '111111';
  for (const changes of [{ id: randomUUID() }, { id: undefined }, { code: otherCode }, { email: 'b@example.com' }]) {
    expect((await verify(changes)).status).toBe(401);
  }
  server.clock.advance(9 * MINUTE_MS);
  expect((await verify()).status).toBe(200);
  server.clock.advance(2 * MINUTE_MS);
  expect((await verify()).status).toBe(401);
});

test('a code does not work again once its sign-in has been ended', async () => {
  const { server, network } = await useNetworks();
  const request = { email, code: await network(1).getCode(), id: randomUUID() };
  const { token } = await server.stranger.ok('POST', '/auth/verify', request);
  await new Client(server.url, token).ok('POST', '/auth/sign-out');
  expect((await server.stranger.send('POST', '/auth/verify', request)).status).toBe(401);
});

test('signing out with the token of a repeat ends the one whose reply was lost, and the code with it', async () => {
  const { server, network } = await useNetworks();
  const otherDevice = await server.signIn(email);
  const request = { email, code: await network(1).getCode(), id: randomUUID() };
  const verify = () => server.stranger.send('POST', '/auth/verify', request);
  const [lost, again] = [await verify(), await verify()].map(({ body }) => new Client(server.url, body.token));
  await again.ok('POST', '/auth/sign-out');
  expect([(await verify()).status, (await lost.send('GET', '/me')).status]).toEqual([401, 401]);
  await otherDevice.ok('GET', '/me');
});
