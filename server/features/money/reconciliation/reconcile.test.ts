import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../platform/time';
import { runCommand } from '../../../testing/command';
import { forgetting } from '../../../testing/database/snapshot';
import { fundedShopper, PayoutScene } from '../../../testing/payoutScene';
import { ANSWERS } from '../../../testing/standIns/airwallexAnswers';
import { settleAccount } from '../ledger/settlements';

const command = (scene, ...args) => runCommand(args, scene.server.environment);
const sentDollars = (scene) => scene.airwallex.books.transfers().map((transfer) => transfer.transfer_amount);

function addTransfer(scene, changes) {
  const created_at = scene.server.clock.now().toISOString();
  const metadata = JSON.stringify({ user_id: scene.shopper.user.id });
  const order = { request_id: randomUUID(), beneficiary_id: 'b', transfer_amount: '0.01', created_at, metadata };
  return scene.airwallex.books.addTransfer({ ...order, ...changes });
}

describe('after a restore', () => {
  test('a forgotten withdrawal becomes a payout again, under its own id, and leaves the balance', async () => {
    const scene = await PayoutScene.ready();
    await forgetting(scene.server, () => scene.withdraw());
    await scene.server.sweep();
    await scene.expectStatus('processing');
    const again = await scene.shopper.ok('POST', '/payouts', { id: scene.transfer.request_id });
    expect(again).toMatchObject({ providerRef: scene.transfer.id, account: { last4: '0123' } });
    await scene.expectEnding('paid');
  });

  test('nothing is sent until the listing succeeds, and a withdrawal made meanwhile is called off', async () => {
    const scene = await PayoutScene.ready();
    await forgetting(scene.server, () => scene.withdraw());
    scene.airwallex.injectFault('listTransfers', ANSWERS.outage, Infinity);
    await scene.shopper.earn(300, await scene.server.reviewer());
    await scene.withdraw();
    await scene.pass(DAY_MS);
    expect(scene.server.logLines.join()).toContain('so no payout is sent yet');

    scene.airwallex.clearFaults();
    await scene.pass(MINUTE_MS);
    expect(sentDollars(scene)).toEqual(['12.00']);
    expect((await scene.shopper.payouts())[0]).toMatchObject({
      status: 'failed',
      failureReason: expect.stringContaining('already sent'),
    });
    expect(await scene.shopper.balances()).toMatchObject({ availableCents: 300 });
    expect(await scene.audit()).toMatchObject({ mismatches: [], advances: [] });
  });

  test('a withdrawal sent again under its old id, for more, is not taken for the old transfer', async () => {
    const scene = await PayoutScene.ready();
    await forgetting(scene.server, () => scene.withdraw());
    await scene.shopper.earn(300, await scene.server.reviewer());
    await scene.shopper.ok('POST', '/payouts', { id: scene.transfer.request_id });
    await scene.server.sweep();
    expect(sentDollars(scene)).toEqual(['12.00']);
    expect(await scene.shopper.balances()).toMatchObject({ availableCents: 300 });
  });

  test('a payout that was unsent in the backup, then refused and withdrawn again, is not sent as well', async () => {
    const scene = await PayoutScene.ready();
    await scene.shopper.withdraw();
    await forgetting(scene.server, async () => {
      scene.airwallex.injectFault('createTransfer', ANSWERS.refusal);
      await scene.server.sweep();
      await scene.withdraw();
    });
    await scene.pass(2 * HOUR_MS);
    expect(sentDollars(scene)).toEqual(['12.00']);
    expect(await scene.shopper.balances()).toMatchObject({ availableCents: 0 });
    expect(await scene.audit()).toMatchObject({ mismatches: [], advances: [], stuckPayouts: [] });
  });

  test('money that an unsent payout is about to give back is neither named by the audit nor written off', async () => {
    const scene = await PayoutScene.ready({ startAt: new Date(Date.now() - 20 * DAY_MS).toISOString() });
    await forgetting(scene.server, async () => {
      await scene.shopper.earn(300, await scene.server.reviewer());
      await scene.withdraw();
    });
    await scene.shopper.withdraw();
    expect((await command(scene, 'reconcile')).output).toMatch(/Paid beyond its rewards.*: \$3\.00/);
    const settled = await command(scene, 'settle', scene.shopper.user.id, '--note', 'Lost with the disk');
    expect(settled.output).toContain('$3.00 that it was paid is written off');
    await scene.server.sweep();
    expect(sentDollars(scene)).toEqual(['15.00']);
    expect(await scene.audit()).toMatchObject({ mismatches: [], advances: [], totals: { availableCents: 0 } });
  });

  test('rewards that were paid and are approved a second time only pay off what was sent', async () => {
    const scene = await PayoutScene.ready();
    const reviewer = await scene.server.reviewer();
    const { id } = await scene.shopper.claim();
    await forgetting(scene.server, async () => {
      await reviewer.approve({ id });
      await scene.withdraw();
    });
    await scene.server.sweep();
    expect(await scene.audit()).toMatchObject({ mismatches: [], advances: [{ amountCents: 80 }] });

    await reviewer.approve({ id }, { rewardCents: 100 });
    expect(await scene.shopper.balances()).toEqual({ pendingCents: 0, availableCents: 20 });
    expect(await scene.audit()).toMatchObject({ mismatches: [], advances: [] });
  });

  test('the transfer of a shopper who joined after the backup is recorded, and named until it is settled', async () => {
    const scene = await PayoutScene.ready();
    const { user } = await forgetting(scene.server, async () => {
      const newcomer = await fundedShopper(scene.server, 1005);
      await newcomer.withdraw();
      await scene.server.sweep();
      return newcomer;
    });
    const reconciled = await command(scene, 'reconcile');
    expect(reconciled.output).toContain('Recorded 1 that had no payout');
    expect(reconciled.output).toMatch(new RegExp(`account ${user.id} .*\\$10.05, by transfer ${scene.transfer.id}`));
    expect(reconciled.code).toBe(1);

    const early = await command(scene, 'settle', user.id, '--note', 'Lost with the disk');
    expect(early).toMatchObject({ code: 1, output: expect.stringContaining('Nothing was written off') });
    await settleAccount(scene.server.context.db, user.id, 'Lost with the disk', new Date(Date.now() + 20 * DAY_MS));
    expect(await command(scene, 'reconcile')).toMatchObject({ code: 0, output: expect.stringContaining('Recorded 0') });
  });

  test('a call that was still running at the start is found an hour later', async () => {
    const scene = await PayoutScene.ready();
    scene.airwallex.injectFault('createTransfer', 'late');
    await forgetting(scene.server, () => scene.withdraw());
    await scene.server.sweep();
    scene.airwallex.finishLateCalls();
    await scene.pass(HOUR_MS);
    await scene.expectStatus('processing');
  });
});

test('a return after day 30, with no webhook, is noticed within a day', async () => {
  const scene = await PayoutScene.sent();
  await scene.pay();
  for (const days of [8, 30, 30]) await scene.pass(days * DAY_MS);
  scene.moveTransfer('CANCELLED');
  await scene.pass(DAY_MS);
  await scene.expectStatus('failed');
});

test('a transfer that appears after its payout was refunded is taken from the balance', async () => {
  const scene = await PayoutScene.ready();
  scene.airwallex.injectFault('createTransfer', { ...ANSWERS.refusal, isLate: true });
  await scene.withdraw();
  await scene.expectStatus('failed');
  scene.airwallex.finishLateCalls();
  await scene.pass(DAY_MS);
  expect((await scene.shopper.payouts()).map(({ status }) => status).sort()).toEqual(['failed', 'processing']);
  expect(await scene.shopper.balances()).toMatchObject({ availableCents: 0 });
});

test("every page is read, and other business's transfers are left alone", async () => {
  const scene = await PayoutScene.ready();
  for (let count = 0; count < 130; count++) addTransfer(scene);
  for (const metadata of ['{}', '{"user_id":"42"}', 'null']) addTransfer(scene, { metadata, request_id: null });
  await scene.server.sweep();
  expect(await scene.shopper.balances()).toMatchObject({ availableCents: 1200 - 130 });
});

test('a page that fails is asked for again, without starting the listing over', async () => {
  const scene = await PayoutScene.ready();
  for (let count = 0; count < 101; count++) addTransfer(scene);
  scene.airwallex.injectFault('listTransfers', async () => {});
  scene.airwallex.injectFault('listTransfers', ANSWERS.rateLimit);
  await scene.server.sweep();
  expect(await scene.shopper.balances()).toMatchObject({ availableCents: 1200 - 101 });
  expect(scene.airwallex.callCount('listTransfers')).toBe(3);
});

test.each([
  ['gives no list', ANSWERS.nonsense],
  ['has more but no bookmark', { status: 200, body: { items: [], has_more: true } }],
  ['repeats a bookmark', { status: 200, body: { items: [], page_after: 'same' } }],
])('a listing that %s has not succeeded', async (_name, fault) => {
  const scene = await PayoutScene.ready();
  scene.airwallex.injectFault('listTransfers', fault, Infinity);
  await scene.withdraw();
  expect(sentDollars(scene)).toEqual([]);
  await scene.expectEnding('paid');
});

test('two commands at once record a transfer once', async () => {
  const scene = await PayoutScene.ready();
  addTransfer(scene, { transfer_amount: '5.00' });
  const runs = await Promise.all([command(scene, 'reconcile'), command(scene, 'reconcile')]);
  expect(runs.map(({ code }) => code)).toEqual([0, 0]);
  expect(await scene.shopper.balances()).toMatchObject({ availableCents: 700 });
});

test('the command exits with 1 on a transfer that Airwallex does not list, and when it cannot list', async () => {
  const scene = await PayoutScene.sent();
  scene.airwallex.injectFault('listTransfers', { status: 200, body: { items: [] } });
  expect(await command(scene, 'reconcile')).toMatchObject({
    code: 1,
    output: expect.stringContaining(`CANNOT MEND: Airwallex does not list transfer ${scene.transfer.id}`),
  });
  scene.airwallex.injectFault('listTransfers', ANSWERS.outage);
  expect(await command(scene, 'reconcile')).toMatchObject({ code: 1, output: expect.stringContaining('answered 503') });
});
