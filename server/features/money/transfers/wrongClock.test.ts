import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../platform/time';
import { restoreSnapshot, takeSnapshot } from '../../../testing/database/snapshot';
import { PayoutScene } from '../../../testing/payoutScene';
import { ANSWERS } from '../../../testing/standIns/airwallexAnswers';

const YEAR_MS = 365 * DAY_MS;

/** Only the server's clock is wrong: Airwallex keeps its own. */
async function whileClockIsOff(scene, byMs, work = () => scene.server.sweep()) {
  const { db } = scene.server.context;
  await db.updateTable('sessions').set({ expiresAt: '2999-01-01T00:00:00.000Z' }).execute();
  scene.server.clock.skew(byMs);
  await work();
  scene.server.clock.skew(0);
}

test('a retry that was booked while the clock was a year ahead is made at once', async () => {
  const scene = await PayoutScene.ready();
  await scene.shopper.withdraw();
  scene.airwallex.injectFault('createTransfer', ANSWERS.outage);
  await whileClockIsOff(scene, YEAR_MS);
  await scene.pass(3 * SECOND_MS);
  await scene.expectStatus('processing');
  await scene.expectEnding('paid');
});

test('a withdrawal that was asked for then is sent, and takes the date of its transfer', async () => {
  const scene = await PayoutScene.ready();
  await whileClockIsOff(scene, YEAR_MS, () => scene.shopper.withdraw());
  await scene.pass(3 * SECOND_MS);
  await scene.expectStatus('processing');
  expect((await scene.shopper.payouts())[0].createdAt.slice(0, 19)).toBe(scene.transfer.created_at.slice(0, 19));
});

test.each([
  ['ahead', YEAR_MS],
  ['behind', -YEAR_MS],
])(
  'a reply lost while the clock was a year %s leads to no second transfer, however late the retry',
  async (_name, byMs) => {
    const scene = await PayoutScene.ready();
    await scene.server.sweep();
    scene.airwallex.injectFault('createTransfer', 'lost reply');
    scene.airwallex.injectFault('listTransfers', ANSWERS.outage, Infinity);
    await whileClockIsOff(scene, byMs, () => scene.withdraw());
    await scene.pass(9 * DAY_MS);
    await scene.expectEnding('paid');
    expect(scene.airwallex.callCount('createTransfer')).toBe(1);
  },
);

test('an unknown outcome dated a year ahead holds back the refund of a refusal for an hour, not a year', async () => {
  const scene = await PayoutScene.ready();
  await scene.shopper.withdraw();
  scene.airwallex.injectFault('createTransfer', 'unreachable');
  scene.airwallex.injectFault('createTransfer', ANSWERS.refusal, Infinity);
  await whileClockIsOff(scene, YEAR_MS);
  await scene.pass(3 * SECOND_MS);
  await scene.expectStatus('requested');
  await scene.pass(2 * HOUR_MS);
  await scene.expectStatus('failed');
});

test('a payout first seen paid then gets its true date, and its closing account is erased on time', async () => {
  const scene = await PayoutScene.sent();
  await scene.shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  scene.moveTransfer('PAID');
  await whileClockIsOff(scene, YEAR_MS);
  await scene.pass(3 * SECOND_MS);
  const [{ paidAt }] = await scene.shopper.payouts();
  expect(Date.parse(paidAt)).toBeLessThanOrEqual(scene.server.clock.now().getTime());
  await scene.pass(8 * DAY_MS);
  expect((await scene.shopper.send('GET', '/me')).status).toBe(401);
});

test('the daily reconciliation goes on', async () => {
  const scene = await PayoutScene.sent();
  await scene.pay();
  await scene.pass(8 * DAY_MS);
  await scene.pass(30 * DAY_MS);
  await whileClockIsOff(scene, YEAR_MS);
  scene.moveTransfer('FAILED');
  await scene.pass(DAY_MS);
  await scene.expectStatus('failed');
});

test('a restored server that starts with its clock behind still finds the latest transfers', async () => {
  const scene = await PayoutScene.ready();
  const backup = await takeSnapshot(scene.server.context);
  await scene.pass(5 * DAY_MS);
  await scene.withdraw();
  await restoreSnapshot(scene.server.context, backup);
  await scene.shopper.withdraw();
  await whileClockIsOff(scene, -YEAR_MS);
  expect(scene.airwallex.books.transfers()).toHaveLength(1);
  expect(await scene.shopper.balances()).toMatchObject({ availableCents: 0 });
});

test('a payout first seen paid while the clock was behind keeps its closing account for 7 days', async () => {
  const scene = await PayoutScene.sent();
  await scene.shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  scene.moveTransfer('PAID');
  await whileClockIsOff(scene, -YEAR_MS);
  await scene.pass(3 * SECOND_MS);
  const [{ createdAt, paidAt }] = await scene.shopper.payouts();
  expect(Date.parse(paidAt)).toBeGreaterThanOrEqual(Date.parse(createdAt));
  await scene.pass(8 * DAY_MS);
  expect((await scene.shopper.send('GET', '/me')).status).toBe(401);
});
