import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../platform/time';
import { forgetting } from '../../../testing/database/snapshot';
import { fundedShopper, PayoutScene } from '../../../testing/payoutScene';
import { settleAccount } from '../ledger/settlements';
import { cancelPayout } from '../payouts/callOff';

function copyTransfer(scene, changes) {
  const created_at = scene.server.clock.now().toISOString();
  return scene.airwallex.books.addTransfer({ ...scene.transfer, request_id: randomUUID(), created_at, ...changes });
}

test("another installation's transfers are left alone, but never one to a shopper of ours", async () => {
  const scene = await PayoutScene.sent();
  const metadata = (user_id) => JSON.stringify({ user_id, installation: 'another' });
  copyTransfer(scene, { metadata: metadata(randomUUID()), beneficiary_id: 'theirs' });
  copyTransfer(scene, { metadata: metadata(scene.shopper.user.id), transfer_amount: '1.00' });
  await scene.pass(DAY_MS);
  expect((await scene.audit()).advances).toMatchObject([{ id: scene.shopper.user.id, amountCents: 100 }]);
});

describe("a failed transfer that is sent again from Airwallex's own site", () => {
  async function failed() {
    const scene = await PayoutScene.sent();
    scene.moveTransfer('FAILED');
    await scene.pass(HOUR_MS);
    return scene;
  }

  const copies = [
    ['with its metadata', {}],
    ['without', { metadata: '{}', request_id: null }],
  ];

  test.each(copies)('%s is found before the shopper is paid it again', async (_name, changes) => {
    const scene = await failed();
    copyTransfer(scene, changes);
    await scene.withdraw();
    expect(scene.airwallex.books.transfers()).toHaveLength(2);
    await scene.pass(DAY_MS);
    expect(await scene.shopper.balances()).toMatchObject({ availableCents: 0 });
    expect(await scene.audit()).toMatchObject({ mismatches: [], advances: [] });
    expect(scene.server.logLines.join()).not.toContain('Payouts differ');
  });

  test.each(['before', 'after'])('is found after a restore, with a backup %s the first was sent', async (when) => {
    const scene = await (when === 'after' ? PayoutScene.sent() : PayoutScene.ready());
    await forgetting(scene.server, async () => {
      if (when === 'before') await scene.withdraw();
      scene.moveTransfer('FAILED');
      await scene.pass(HOUR_MS);
      copyTransfer(scene, { metadata: '{}', status: 'PAID' });
    });
    await scene.pass(3 * DAY_MS);
    expect(await scene.shopper.balances()).toMatchObject({ availableCents: 0 });
    expect(await scene.audit()).toMatchObject({ mismatches: [], advances: [] });
  });

  test.each(copies)('%s is not taken again from an erased account that was then settled', async (_name, changes) => {
    const scene = await PayoutScene.sent();
    await scene.shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
    await scene.pay();
    for (const days of [8, 1]) await scene.pass(days * DAY_MS);
    scene.moveTransfer('FAILED');
    await scene.pass(DAY_MS);
    copyTransfer(scene, { ...changes, status: 'PAID' });
    await settleAccount(scene.server.context.db, scene.shopper.user.id, 'Sent again', scene.server.clock.now());
    await scene.pass(DAY_MS);
    expect(await scene.audit()).toMatchObject({ mismatches: [], advances: [], owedToErased: [] });
  });

  test('leaves the balance within a day, and a gift of another amount does not', async () => {
    const scene = await failed();
    copyTransfer(scene, { metadata: '{}' });
    copyTransfer(scene, { metadata: '{}', transfer_amount: '5.00' });
    await scene.pass(DAY_MS);
    expect(await scene.shopper.balances()).toMatchObject({ availableCents: 0 });
    expect((await scene.audit()).advances).toEqual([]);
  });
});

describe.each([
  ['PAID', 'paidAt', /has been paid/],
  ['FAILED', 'failedAt', /did not go through/],
])('a transfer that became %s', (status, date, subject) => {
  function countMail({ server }) {
    const told = [];
    server.context.sendMail = async (mail) => {
      if (subject.test(mail.subject)) told.push(mail);
      return 'acknowledged';
    };
    return told;
  }

  test.each(['before', 'after'])('keeps its date and is told of once, with a backup %s it was sent', async (when) => {
    const scene = await PayoutScene.ready();
    const told = countMail(scene);
    await (when === 'after' ? scene.withdraw() : scene.shopper.withdraw());
    const day = scene.server.clock.now().toISOString().slice(0, 10);
    await forgetting(scene.server, async () => {
      await scene.server.sweep();
      scene.moveTransfer(status);
      await scene.pass(HOUR_MS);
    });
    await scene.pass(3 * DAY_MS);
    expect(await scene.shopper.payouts()).toMatchObject([{ [date]: expect.stringContaining(day) }]);
    expect(told).toHaveLength(1);
  });

  test('is told of once, though a backup that has a later outcome is restored twice', async () => {
    const scene = await PayoutScene.sent();
    const told = countMail(scene);
    const other = await fundedShopper(scene.server);
    scene.moveTransfer(status);
    scene.server.clock.advance(MINUTE_MS);
    await cancelPayout(scene.server.context, { login: 'operator' }, (await other.withdraw()).id);
    for (let restores = 0; restores < 2; restores++) await forgetting(scene.server, () => scene.pass(HOUR_MS));
    await scene.pass(DAY_MS);
    expect(told.filter(({ to }) => to === scene.shopper.user.email)).toHaveLength(1);
  });

  test('while the server was stopped is told of when it starts', async () => {
    const scene = await PayoutScene.sent();
    await scene.server.pause();
    scene.moveTransfer(status);
    await scene.server.resume();
    const told = countMail(scene);
    await scene.pass(DAY_MS);
    expect(told).toHaveLength(1);
  });
});
