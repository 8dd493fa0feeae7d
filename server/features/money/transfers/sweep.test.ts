import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../platform/time';
import { useGate } from '../../../testing/gate';
import { fundedShopper, PayoutScene } from '../../../testing/payoutScene';
import { ANSWERS } from '../../../testing/standIns/airwallexAnswers';
import { sweepPayouts } from './sweep';

const PATIENTLY = { timeout: 20_000 };

test.each([
  ['', false],
  [', also after a restart', true],
])('the first retry comes within 10 seconds%s', async (_name, restarts) => {
  const scene = await PayoutScene.ready();
  scene.airwallex.injectFault('createTransfer', 'unreachable');
  await scene.withdraw();
  const [attempt] = await scene.server.context.db.selectFrom('payoutAttempts').select('startedAt').execute();
  if (restarts) {
    await scene.server.pause();
    await scene.server.resume();
  }
  scene.server.clock.set(attempt.startedAt);
  await scene.pass(5 * SECOND_MS);
  await scene.expectStatus('processing');
});

test('a running server sends, retries and polls by itself', async () => {
  const scene = await PayoutScene.ready({ paysByItself: true });
  scene.airwallex.injectFault('createTransfer', 'unreachable');
  await scene.shopper.withdraw();
  await expect
    .poll(() => {
      scene.server.clock.advance(SECOND_MS);
      return scene.shopper.payouts();
    }, PATIENTLY)
    .toMatchObject([{ status: 'paid' }]);
  expect(scene.airwallex.books.transfers()).toHaveLength(1);
});

test('retries back off, to one every 15 minutes', async () => {
  const scene = await PayoutScene.ready();
  scene.airwallex.injectFault('createTransfer', ANSWERS.outage, Infinity);
  await scene.withdraw();
  const callsInAnHour = async () => {
    const before = scene.airwallex.callCount('createTransfer');
    for (let minutes = 0; minutes < 60; minutes += 5) await scene.pass(5 * MINUTE_MS + SECOND_MS);
    return scene.airwallex.callCount('createTransfer') - before;
  };
  expect(await callsInAnHour()).toBeGreaterThan(6);
  expect(await callsInAnHour()).toBe(4);
});

test("a call that hangs does not hold up another payout's first try or its retry", async () => {
  const scene = await PayoutScene.ready();
  const other = await fundedShopper(scene.server);
  await scene.server.sweep();
  const gate = useGate();
  scene.airwallex.injectFault('createTransfer', gate.hold);
  scene.airwallex.injectFault('createTransfer', 'unreachable');
  await other.withdraw();
  const sweeping = sweepPayouts(scene.server.context);
  await gate.reached;

  await scene.shopper.withdraw();
  await expect.poll(() => scene.airwallex.callCount('createTransfer'), PATIENTLY).toBe(2);
  scene.server.clock.advance(5 * SECOND_MS);
  await expect.poll(() => scene.shopper.payouts(), PATIENTLY).toMatchObject([{ status: 'processing' }]);
  expect(await other.payouts()).toMatchObject([{ status: 'requested' }]);

  gate.open();
  await sweeping;
  expect(scene.airwallex.books.transfers()).toHaveLength(2);
});

test('polls that hang do not hold up a new payout, and only a few are made at once', async () => {
  const scene = await PayoutScene.ready();
  for (let count = 0; count < 6; count++) await (await fundedShopper(scene.server)).withdraw();
  await scene.server.sweep();
  const pollsBefore = scene.airwallex.callCount('getTransfer');
  const gate = useGate();
  scene.airwallex.injectFault('getTransfer', gate.hold, Infinity);
  scene.server.clock.advance(HOUR_MS);
  const sweeping = sweepPayouts(scene.server.context);
  await gate.reached;

  await scene.shopper.withdraw();
  await expect.poll(() => scene.shopper.payouts(), PATIENTLY).toMatchObject([{ status: 'processing' }]);
  expect(scene.airwallex.callCount('getTransfer') - pollsBefore).toBe(4);
  gate.open();
  await sweeping;
});

test('of two sweeps at once, one sends the payout', async () => {
  const scene = await PayoutScene.ready();
  await scene.shopper.withdraw();
  await Promise.all([scene.server.sweep(), scene.server.sweep()]);
  expect(scene.airwallex.callCount('createTransfer')).toBe(1);
});

test.each([
  ['succeeds', 0],
  ['is refused', 1],
])("a second sweep whose retry %s during the first one's call pays once", async (_name, refusals) => {
  const scene = await PayoutScene.ready();
  const gate = useGate();
  scene.airwallex.injectFault('createTransfer', gate.hold);
  scene.airwallex.injectFault('createTransfer', ANSWERS.refusal, refusals);
  const first = scene.withdraw();
  await gate.reached;
  await scene.pass(5 * SECOND_MS);
  gate.open();
  await first;
  await scene.expectEnding('paid');
});

test('a paid payout is polled once a day for 30 days', async () => {
  const scene = await PayoutScene.sent();
  await scene.pay();
  const pollsBefore = scene.airwallex.callCount('getTransfer');
  for (let halfDays = 0; halfDays < 70; halfDays++) await scene.pass(DAY_MS / 2 + SECOND_MS);
  expect(scene.airwallex.callCount('getTransfer') - pollsBefore).toBe(30);
});

test('a return on the 30th day is found with no webhook, though a poll fails', async () => {
  const scene = await PayoutScene.sent();
  await scene.pay();
  await scene.pass(29 * DAY_MS);
  scene.moveTransfer('CANCELLED');
  for (const endpoint of ['getTransfer', 'listTransfers']) scene.airwallex.injectFault(endpoint, ANSWERS.outage);
  await scene.pass(DAY_MS);
  await scene.expectStatus('paid');
  await scene.expectEnding('back in the balance');
});
