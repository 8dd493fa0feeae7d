import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../platform/time';
import { Client } from '../../../testing/client';
import { useGate } from '../../../testing/gate';
import { useServer } from '../../../testing/useServer';

const email = 'shopper@example.com';

const askForCode = (server, address = email, headers = {}) =>
  server.stranger.send('POST', '/auth/code', { email: address }, headers);
const verify = (server, code, address = email) =>
  server.stranger.send('POST', '/auth/verify', { email: address, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode(server, address = email) {
  expect((await askForCode(server, address)).status).toBe(204);
  return server.mailbox.codeFor(address);
}

test('a code arrives in the subject and the body, and signs in a new shopper once', async () => {
  const server = await useServer();
  const code = await mailedCode(server);
  expect(server.mailbox.messages[0].raw.split('\r\n\r\n')[1]).toContain(code);

  const { body } = await verify(server, code);
  expect(body.user).toMatchObject({ email, displayName: null, role: 'shopper', country: 'US', payoutAccount: null });
  expect(await new Client(server.url, body.token).ok('GET', '/me')).toEqual(body.user);
  expect(await verify(server, code)).toMatchObject({ status: 401, body: { code: 'wrong_code' } });
});

test('an address is trimmed and compared without case, and a code may be typed with a space', async () => {
  const server = await useServer();
  const { user } = await server.signIn(email);
  const code = await mailedCode(server, ' Shopper@Example.COM ');
  const reply = await verify(server, `${code.slice(0, 3)} ${code.slice(3)}`, 'SHOPPER@example.com');
  expect(reply.body.user.id).toBe(user.id);
});

test.each([
  [9.9, 200],
  [10.1, 401],
])('after %d minutes a code gets %i', async (minutes, status) => {
  const server = await useServer();
  const code = await mailedCode(server);
  server.clock.advance(minutes * MINUTE_MS);
  expect((await verify(server, code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries at once the right code gets %i', async (tries, status) => {
  const server = await useServer();
  const code = await mailedCode(server);
  await Promise.all(Array.from({ length: tries }, () => verify(server, otherThan(code))));
  expect((await verify(server, code)).status).toBe(status);
});

test('replies do not show whether an address has an account', async () => {
  const server = await useServer();
  await server.signIn(email);
  const repliesFor = async (address) => {
    const asked = await askForCode(server, address);
    const tried = await verify(server, otherThan(server.mailbox.codeFor(address)), address);
    return [asked.status, asked.body, tried.status, tried.body];
  };
  expect(await repliesFor(email)).toEqual(await repliesFor('nobody@example.com'));
});

test('codes and tokens are in neither the database nor the log', async () => {
  const server = await useServer();
  const { db } = server.context;
  const code = await mailedCode(server);
  const passcodes = await db.selectFrom('passcodes').selectAll().execute();
  const { token } = (await verify(server, code)).body;
  await new Client(server.url, token).send('GET', `/claims/unknown?token=${token}`);
  const sessions = await db.selectFrom('sessions').selectAll().execute();

  expect([passcodes.length, sessions.length]).toEqual([1, 1]);
  expect(server.logLines.join()).toContain('/auth/verify');
  const written = JSON.stringify([passcodes, sessions, server.logLines]);
  expect(written).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(written).not.toContain(token);
});

test.each(['', 'shopper', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  '%j is refused and nothing is mailed',
  async (address) => {
    const server = await useServer();
    expect(await askForCode(server, address)).toMatchObject({ status: 422, body: { fields: [{ path: 'email' }] } });
    expect(server.mailbox.messages).toEqual([]);
  },
);

test('a mail server that is down gives a plain error, and costs neither the allowance nor the last code', async () => {
  const server = await useServer();
  const code = await mailedCode(server);
  await server.mailbox.stop();
  for (let tried = 0; tried < 6; tried++) {
    expect(await askForCode(server)).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('could not send') },
    });
  }
  expect((await verify(server, code)).status).toBe(200);
});

test('a code whose mail is acknowledged too late works, as does the one before it, and each is counted', async () => {
  const server = await useServer();
  await server.pause();
  server.environment.SMTP_URL += '?socketTimeout=2500';
  await server.resume();
  const earlier = await mailedCode(server, 'other@example.com');
  server.mailbox.beforeAnswer = useGate().hold;

  await Promise.all([askForCode(server), askForCode(server, 'other@example.com')]);
  expect((await verify(server, server.mailbox.codeFor(email))).status).toBe(200);
  expect((await verify(server, earlier, 'other@example.com')).status).toBe(200);
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => askForCode(server)));
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 429]);
});

test('a code works as soon as it arrives, before its mail is acknowledged', async () => {
  const server = await useServer();
  const gate = useGate();
  server.mailbox.beforeAnswer = gate.hold;
  const asking = askForCode(server);
  await gate.reached;
  expect((await verify(server, server.mailbox.codeFor(email))).status).toBe(200);
  gate.open();
  expect((await asking).status).toBe(204);
});

test('a code whose mail is refused does not work', async () => {
  const server = await useServer();
  server.mailbox.beforeAnswer = () => Promise.reject(new Error('Mailbox full'));
  expect((await askForCode(server)).status).toBe(503);
  expect((await verify(server, server.mailbox.codeFor(email))).status).toBe(401);
});

test('a new code replaces the last', async () => {
  const server = await useServer();
  const [first, second] = [await mailedCode(server), await mailedCode(server)];
  if (first !== second) expect((await verify(server, first)).status).toBe(401);
  expect((await verify(server, second)).status).toBe(200);
});

test.each(["o'neil+food@example.com", 'a&b@example.co.uk', 'shopper@example.xn--p1ai'])(
  '%s gets its code, even when pasted with an invisible mark',
  async (address) => {
    const server = await useServer();
    expect((await askForCode(server, `${address}\u200b`)).status).toBe(204);
    expect(server.mailbox.messages).toHaveLength(1);
  },
);

test('an address gets 5 codes in 15 minutes and 20 in a day, and a refusal leaves its last code good', async () => {
  const server = await useServer();
  for (let round = 0; round < 4; round++) {
    for (let sent = 0; sent < 5; sent++) await mailedCode(server);
    const refused = await askForCode(server);
    expect(refused).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(14 * 60);
    expect((await verify(server, server.mailbox.codeFor(email))).status).toBe(200);
    server.clock.advance(15 * MINUTE_MS);
  }
  expect((await askForCode(server)).body.message).toBe('Too many codes have been requested. Try again in 23 hours.');
  server.clock.advance(DAY_MS);
  await mailedCode(server);
});

async function useUpNetwork(server, forwardedFor) {
  const replies = await Promise.all(
    Array.from({ length: 100 }, (_, index) =>
      askForCode(server, `shopper${index}@example.com`, { 'x-forwarded-for': forwardedFor(index) }),
    ),
  );
  expect(new Set(replies.map((reply) => reply.status))).toEqual(new Set([204]));
}

test('a network address gets 100 codes, whatever it claims to be forwarding', async () => {
  const server = await useServer();
  await useUpNetwork(server, (index) => `192.0.2.${index}`);
  expect((await askForCode(server, email, { 'x-forwarded-for': '192.0.2.200' })).status).toBe(429);
});

test('behind a trusted proxy each client counts alone, and an IPv6 subscriber counts as one', async () => {
  const server = await useServer({ environment: { TRUST_PROXY: '127.0.0.1' } });
  await useUpNetwork(server, (index) => `192.0.2.${index}, 2001:db8::${index}`);
  expect((await askForCode(server, email, { 'x-forwarded-for': '2001:db8::ffff' })).status).toBe(429);
  expect((await askForCode(server, email, { 'x-forwarded-for': '2001:db8:0:1::1' })).status).toBe(204);
});

const ACCENTED = 'ana@xn--piata-pta.example';

async function signInByCode(server, email, mailbox) {
  await server.stranger.ok('POST', '/auth/code', { email });
  return (await server.stranger.ok('POST', '/auth/verify', { email, code: server.mailbox.codeFor(mailbox) })).user;
}

test('every spelling of an accented domain opens the account that is stored under xn--, which gets its mail', async () => {
  const server = await useServer();
  const shopper = await server.signIn(ACCENTED);
  for (const email of [
    'ana@piñata.example',
    'ana@pin\u0303ata.example',
    'ANA@PIÑATA.EXAMPLE',
    ACCENTED.toUpperCase(),
  ]) {
    expect(await signInByCode(server, email, ACCENTED)).toMatchObject({ id: shopper.user.id });
  }
  await shopper.addBankDetails();
  await server.sweep();
  expect(server.mailbox.noticesFor(ACCENTED)).toMatchObject([{ headers: expect.stringContaining(`To: ${ACCENTED}`) }]);
});

test('a look-alike domain is another account, whose code goes elsewhere and opens no other', async () => {
  const server = await useServer();
  const { user } = await server.signIn('ana@example.com');
  const [cyrillic, mailbox] = ['ana@ex\u0430mple.com', 'ana@xn--exmple-4nf.com'];
  await server.stranger.ok('POST', '/auth/code', { email: cyrillic });
  const code = server.mailbox.codeFor(mailbox);
  expect((await server.stranger.send('POST', '/auth/verify', { email: user.email, code })).status).toBe(401);
  expect((await signInByCode(server, cyrillic, mailbox)).id).not.toBe(user.id);
  expect(server.mailbox.messages.map(({ to }) => to)).toEqual([mailbox, mailbox]);
});
