import { expect, test } from 'vitest';
import { SWEEPS } from '../../app/sweeps';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../platform/time';
import { useServer } from '../../testing/useServer';

const GMAIL_QUOTA = [550, '5.4.5 Daily user sending limit exceeded.'];
const AFTER_CLOSING = '2027-03-09T12:00:01Z';

async function sweep(server, ...names) {
  for (const { name, run } of SWEEPS) if (names.includes(name)) await run(server.context);
}

/** A program that is about to close, with shoppers who have money left and no mail waiting. */
async function program(shopperCount, environment = {}) {
  const server = await useServer({ startAt: '2027-03-01T18:00:00Z', environment });
  await server.setProgram({ endDate: '2027-03-01' });
  const shoppers = [];
  for (let count = 0; count < shopperCount; count++) shoppers.push(await server.signIn());
  const ids = shoppers.map(({ user }) => user.id);
  if (shopperCount > 0) {
    await server.context.db.updateTable('users').set({ availableCents: 401 }).where('id', 'in', ids).execute();
  }
  return {
    server,
    shoppers,
    askForCode: (email = 'asking@example.com') => server.stranger.send('POST', '/auth/code', { email }),
    /** Skips the mail server, which takes a tenth of a second to greet. Gives the subjects as they are sent. */
    overhear() {
      const subjects = [];
      server.context.sendPasscode = async () => 'acknowledged';
      server.context.sendMail = async ({ subject }) => {
        subjects.push(subject);
        return 'acknowledged';
      };
      return subjects;
    },
    async pass(ms, times = 1) {
      for (let count = 0; count < times; count++) {
        server.clock.advance(ms);
        await sweep(server, 'closing', 'mail');
      }
    },
  };
}

test('by default closing mails a few an hour and a quarter of 500 a day, until everyone is told', async () => {
  const { server, overhear, pass } = await program(140);
  const sent = overhear();
  server.clock.set(AFTER_CLOSING);
  await pass(MINUTE_MS, 3);
  expect(sent).toHaveLength(11);
  await pass(HOUR_MS, 23);
  expect(sent).toHaveLength(125);
  await pass(HOUR_MS, 5);
  expect(sent).toHaveLength(140);
});

test('a larger quota lets more go at once', async () => {
  const { server, overhear, pass } = await program(20, { MAIL_PER_DAY: '50000' });
  const sent = overhear();
  server.clock.set(AFTER_CLOSING);
  await pass(0);
  expect(sent).toHaveLength(20);
});

test('the pace outlasts a process, and the operator is told why mail waits', async () => {
  const { server, pass } = await program(3, { MAIL_PER_DAY: '96' });
  server.clock.set(AFTER_CLOSING);
  await pass(0);
  await server.pause();
  await server.resume();
  await pass(MINUTE_MS);
  expect(server.mailbox.messages).toHaveLength(2);
  expect(server.logLines.join()).toContain('MAIL_PER_DAY');
});

test.each([
  [0, 5],
  [12, 2],
  [20, 0],
  [21, 5],
])('after %i codes on a quota of 20, %i are told of closing that day', async (codeCount, toldCount) => {
  const { server, overhear, askForCode, pass } = await program(6, { MAIL_PER_DAY: '20' });
  const sent = overhear();
  server.clock.set(AFTER_CLOSING);
  for (let count = 0; count < codeCount; count++) await askForCode(`asking-${count}@example.com`);
  await pass(HOUR_MS, 8);
  expect(sent).toHaveLength(toldCount);
});

test('word of a bank account goes before decisions, and those before closing mail', async () => {
  const { server, overhear, pass } = await program(2);
  const sent = overhear();
  const reviewer = await server.reviewer();
  const others = [await server.signIn(), await server.signIn()];
  for (const other of others) {
    const { id } = await other.claim();
    await reviewer.ok('POST', `/review/${id}/reject`, { reason: 'other', note: 'No.' });
  }
  server.clock.set(AFTER_CLOSING);
  await sweep(server, 'closing');
  for (const other of others) await other.addBankDetails();
  await pass(0);
  expect(sent.map((subject) => /bank|rejected|left/.exec(subject)[0]).join()).toBe(
    'bank,bank,rejected,rejected,left,left',
  );
});

test('once the quota is spent notices stop, leave what comes back to codes, and are never given up', async () => {
  const { server, shoppers, askForCode, pass } = await program(3);
  const { mailbox } = server;
  mailbox.limit = GMAIL_QUOTA;
  server.clock.set(AFTER_CLOSING);
  await pass(HOUR_MS, 12);
  expect(mailbox.limitedCount).toBe(1);
  await pass(DAY_MS, 30);

  const { status, body } = await askForCode();
  expect(status).toBe(503);
  expect(body.message).toMatch(/on our side.*few hours/);
  mailbox.limit = undefined;
  expect((await askForCode()).status).toBe(204);
  await shoppers[0].addBankDetails();
  await pass(HOUR_MS);
  expect(mailbox.messages).toHaveLength(1);
  await pass(HOUR_MS, 12);
  expect(mailbox.messages).toHaveLength(2);
  await pass(HOUR_MS, 12);
  expect(shoppers.map(({ user }) => mailbox.noticesFor(user.email).length)).toEqual([2, 1, 1]);
});

test('a limit on the rate stops notices for minutes, and blames no address', async () => {
  const { server, askForCode, pass } = await program(2);
  server.mailbox.limit = [454, 'Throttling failure: Maximum sending rate exceeded.'];
  server.clock.set(AFTER_CLOSING);
  await pass(MINUTE_MS, 3);
  expect(server.mailbox.limitedCount).toBe(1);
  expect((await askForCode()).body.message).toMatch(/on our side.*moment/);
  server.mailbox.limit = undefined;
  await pass(10 * MINUTE_MS);
  expect(server.mailbox.messages).toHaveLength(2);
});

test('an address that is worded like a quota is a bad address, and stops no notice', async () => {
  const { server, askForCode, pass } = await program(1);
  const email = 'submissionquotaexceeded@example.com';
  server.mailbox.refusals.set(email, 550);
  server.clock.set(AFTER_CLOSING);
  expect((await askForCode(email)).body.message).toContain('Check the address');
  await pass(0);
  expect(server.mailbox.messages).toHaveLength(1);
});
