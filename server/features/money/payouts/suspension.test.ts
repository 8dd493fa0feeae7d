import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../platform/time';
import { PayoutScene } from '../../../testing/payoutScene';

async function set({ server, shopper }, action: 'suspend' | 'restore') {
  await (await server.reviewer()).ok('POST', `/review/shoppers/${shopper.user.id}/${action}`, { note: 'Checking.' });
}

test('a suspended shopper can neither withdraw nor delete the account, and is told whom to ask', async () => {
  const scene = await PayoutScene.ready();
  await scene.server.setProgram({ supportEmail: 'help@example.com' });
  await set(scene, 'suspend');
  const refusal = { status: 403, body: { code: 'suspended', message: expect.stringContaining('help@example.com') } };
  expect(await scene.shopper.send('POST', '/payouts', { id: randomUUID() })).toMatchObject(refusal);
  expect(await scene.shopper.send('DELETE', '/me', { confirm: 'DELETE' })).toMatchObject(refusal);
  expect(await scene.shopper.balances()).toEqual({ pendingCents: 0, availableCents: 1200 });
});

test('an unsent payout waits, still answers to its id, and goes out once after the restoring', async () => {
  const scene = await PayoutScene.ready();
  const { id } = await scene.shopper.withdraw();
  await set(scene, 'suspend');
  for (const ms of [0, MINUTE_MS, 40 * DAY_MS]) await scene.pass(ms);
  expect(scene.airwallex.callCount('createTransfer')).toBe(0);
  expect(await scene.shopper.ok('POST', '/payouts', { id })).toMatchObject({ id, status: 'requested' });
  expect((await scene.audit()).stuckPayouts).toMatchObject([{ id, ownerSuspendedAt: expect.any(String) }]);

  await set(scene, 'restore');
  await scene.pass(15 * MINUTE_MS);
  await scene.expectStatus('processing');
  await scene.expectEnding('paid');
});

test('a payout that went out unacknowledged before the suspension is still followed', async () => {
  const scene = await PayoutScene.ready();
  scene.airwallex.injectFault('createTransfer', 'lost reply');
  await scene.withdraw();
  await set(scene, 'suspend');
  await scene.expectEnding('paid');
});

test('an account that is suspended while it closes is erased only once it is restored', async () => {
  const scene = await PayoutScene.ready();
  await scene.shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  await scene.server.sweep();
  await set(scene, 'suspend');
  await scene.pay();
  for (const ms of [8 * DAY_MS, DAY_MS]) await scene.pass(ms);
  expect((await scene.shopper.send('GET', '/me')).status).toBe(200);

  await set(scene, 'restore');
  await scene.pass(MINUTE_MS);
  expect((await scene.shopper.send('GET', '/me')).status).toBe(401);
});
