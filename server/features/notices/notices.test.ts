import { describe, expect, test, vi } from 'vitest';
import { jobsSetAside } from '../../platform/jobs/jobs';
import { printMail } from '../../platform/services/mail';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../platform/time';
import { everythingKeptBy } from '../../testing/database/storedText';
import { useGate } from '../../testing/gate';
import { PayoutScene } from '../../testing/payoutScene';
import { ANSWERS } from '../../testing/standIns/airwallexAnswers';
import { useServer } from '../../testing/useServer';
import { setSuspended } from '../accounts/staff/suspension';
import { commandActor } from '../records/records';
import { mailSweep } from './sweep';

const BANK_SUBJECT = 'A bank account was added to Food Waste Rewards';

const subjects = (server, { user }) => server.mailbox.noticesFor(user.email).map(({ subject }) => subject);
const waiting = (server) => server.context.db.selectFrom('notices').selectAll().execute();

async function pass(server, ms) {
  server.clock.advance(ms);
  await mailSweep.run(server.context);
}

/** A shopper with one notice waiting. */
async function withNotice(server, email?) {
  const shopper = await server.signIn(email);
  await shopper.addBankDetails();
  return shopper;
}

describe('what is told', () => {
  const aboutPayouts = ({ server, shopper }) =>
    server.mailbox.noticesFor(shopper.user.email).filter(({ subject }) => /paid|go through/.test(subject));

  test('a new bank account, with a link and whom to ask', async () => {
    const server = await useServer({ environment: { PUBLIC_URL: 'https://rewards.example.com' } });
    await server.setProgram({ supportEmail: 'help@example.com' });
    const shopper = await withNotice(server);
    await server.sweep();
    expect(server.mailbox.noticesFor(shopper.user.email)).toMatchObject([
      {
        subject: BANK_SUBJECT,
        text: expect.stringMatching(/ending in \d{4} .*https:\/\/rewards\.example\.com\/app\/wallet.*help@example/s),
      },
    ]);
    expect(await waiting(server)).toEqual([]);
  });

  test("a suspension and its end, without staff's note, and not one that has ended by then", async () => {
    const server = await useServer();
    const shopper = await server.signIn();
    const change = { userId: shopper.user.id, note: 'Forged receipts' };
    const set = (isSuspended) =>
      setSuspended(server.context.db, commandActor(), { ...change, isSuspended }, server.clock.now());
    for (const changes of [[true], [false], [true, false, true, false]]) {
      for (const isSuspended of changes) await set(isSuspended);
      await pass(server, MINUTE_MS);
    }
    const [suspended, restored] = ['is suspended', 'is no longer suspended'].map((end) => `Your account ${end}`);
    expect(subjects(server, shopper)).toEqual([suspended, restored, restored]);
    expect(JSON.stringify(server.mailbox.messages)).not.toContain('Forged');
  });

  test('a payout that is paid, once however often it is polled, and again if the bank returns it', async () => {
    const scene = await PayoutScene.sent();
    expect(aboutPayouts(scene)).toEqual([]);
    await scene.pay();
    await scene.pass(2 * DAY_MS);
    scene.moveTransfer('FAILED', 'Account closed');
    await scene.pass(DAY_MS);
    expect(aboutPayouts(scene)).toMatchObject([
      { subject: 'Your $12.00 has been paid' },
      {
        subject: 'Your withdrawal of $12.00 did not go through',
        text: expect.stringMatching(/Account closed.*\$12\.00 available/s),
      },
    ]);
  });

  test('a payout that Airwallex refuses', async () => {
    const scene = await PayoutScene.ready();
    scene.airwallex.injectFault('createTransfer', ANSWERS.refusal);
    await scene.withdraw();
    expect(aboutPayouts(scene)).toMatchObject([{ subject: expect.stringContaining('did not go through') }]);
  });

  test('not "paid", for one that was returned while the mail waited', async () => {
    const scene = await PayoutScene.sent();
    scene.server.mailbox.isDown = true;
    await scene.pay();
    scene.moveTransfer('FAILED');
    scene.server.mailbox.isDown = false;
    await scene.pass(DAY_MS);
    expect(aboutPayouts(scene)).toMatchObject([{ subject: expect.stringContaining('did not go through') }]);
  });

  test("a closing account's last payout, a week before the account is erased", async () => {
    const scene = await PayoutScene.ready();
    await scene.shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
    await scene.server.sweep();
    await scene.pay();
    expect(aboutPayouts(scene)).toMatchObject([{ text: expect.stringContaining('It is erased once') }]);
  });

  test('nothing to an erased account, whose waiting notices go with it', async () => {
    const server = await useServer();
    const shopper = await withNotice(server, 'leaving@example.com');
    await shopper.earn(100, await server.reviewer());
    server.mailbox.refusals.set('leaving@example.com', 550);
    await pass(server, MINUTE_MS);
    expect(await waiting(server)).toHaveLength(2);

    await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
    expect(await waiting(server)).toEqual([]);
    expect(await everythingKeptBy(server)).not.toMatch(/leaving@|Test Shopper/);
  });

  test('a trial prints the mail, set apart from its other lines', async () => {
    const server = await useServer();
    const print = vi.fn();
    await withNotice(server, 'shopper@example.com');
    await mailSweep.run({ ...server.context, sendMail: printMail(print), publicUrl: null });
    const [heading, ...lines] = print.mock.lastCall[0].split('\n');
    expect(heading).toBe(`Mail to shopper@example.com: ${BANK_SUBJECT}`);
    expect(lines.filter((line) => !line.startsWith('  | ') || /null|Wallet:/.test(line))).toEqual([]);
  });
});

describe('delivery', () => {
  test('an outage of any length and a restart fail no request, and lose no notice', async () => {
    const server = await useServer();
    server.mailbox.isDown = true;
    const shoppers = [await withNotice(server), await withNotice(server)];
    for (let day = 0; day < 50; day++) await pass(server, DAY_MS);
    await server.pause();
    await server.resume();
    server.mailbox.isDown = false;
    await pass(server, 15 * MINUTE_MS);
    await pass(server, DAY_MS);
    expect(shoppers.map((shopper) => subjects(server, shopper))).toEqual([[BANK_SUBJECT], [BANK_SUBJECT]]);
  });

  test('a bad address holds up no other, and is given up after days; a full mailbox is not', async () => {
    const server = await useServer();
    const [bad, full, good] = [await withNotice(server), await withNotice(server), await withNotice(server)];
    server.mailbox.refusals.set(bad.user.email, 550).set(full.user.email, 452);
    await pass(server, 0);
    expect(subjects(server, good)).toEqual([BANK_SUBJECT]);

    for (let hours = 0; hours < 48; hours++) await pass(server, HOUR_MS);
    expect(await waiting(server)).toHaveLength(2);
    for (let hours = 0; hours < 48; hours++) await pass(server, HOUR_MS);
    expect(await waiting(server)).toMatchObject([{ userId: full.user.id }]);
    expect(server.logLines.join()).toContain('has been given up');
    expect(await jobsSetAside(server.context.db)).toEqual([]);
  });

  test('a notice that one sweep is sending is left alone by another, until that one has clearly died', async () => {
    const server = await useServer();
    const shopper = await withNotice(server);
    const gate = useGate();
    server.mailbox.beforeAnswer = gate.hold;
    const first = mailSweep.run(server.context);
    await gate.reached;
    server.mailbox.beforeAnswer = undefined;
    await pass(server, MINUTE_MS / 2);
    expect(subjects(server, shopper)).toHaveLength(1);

    await pass(server, 2 * MINUTE_MS);
    const ids = server.mailbox
      .noticesFor(shopper.user.email)
      .map(({ headers }) => /^Message-ID: .*/im.exec(headers)[0]);
    expect(ids).toEqual([expect.stringContaining('@example.com>'), ids[0]]);
    gate.open();
    await first;
  });

  test('a damaged notice is set aside by name, and stops no other', async () => {
    const server = await useServer();
    const [damaged, sound] = [await withNotice(server), await withNotice(server)];
    const { db } = server.context;
    await db.updateTable('notices').set({ createdAt: 'damaged' }).where('userId', '=', damaged.user.id).execute();
    await pass(server, 0);
    expect(subjects(server, sound)).toEqual([BANK_SUBJECT]);
    for (let hours = 0; hours < 5; hours++) await pass(server, HOUR_MS);
    expect(await jobsSetAside(db)).toMatchObject([{ subject: (await waiting(server))[0].id }]);
  });

  test('a mail server that is slow to acknowledge gets a notice once', async () => {
    const server = await useServer();
    await server.pause();
    server.environment.SMTP_URL += '?socketTimeout=1000';
    await server.resume();
    const shopper = await withNotice(server);
    server.mailbox.beforeAnswer = useGate().hold;
    for (let hours = 0; hours < 3; hours++) await pass(server, HOUR_MS);
    expect(subjects(server, shopper)).toEqual([BANK_SUBJECT]);
  });

  test('a notice that a wrong clock dated far ahead is due at once', async () => {
    const server = await useServer();
    server.clock.skew(30 * DAY_MS);
    const shopper = await withNotice(server);
    server.clock.skew(0);
    await pass(server, 0);
    expect(subjects(server, shopper)).toEqual([BANK_SUBJECT]);
  });
});
