import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../../platform/time';
import { runCommand } from '../../../testing/command';
import { PayoutScene } from '../../../testing/payoutScene';

test('a return after erasure fails the audit until its settlement is recorded, once', async () => {
  const scene = await PayoutScene.sent();
  const command = (...args) => runCommand(args, scene.server.environment);
  const { id } = scene.shopper.user;
  await scene.shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  await scene.pay();
  await scene.pass(8 * DAY_MS);
  scene.moveTransfer('FAILED');
  await scene.pass(DAY_MS);
  expect(await command('audit')).toMatchObject({ code: 1, output: expect.stringContaining(`account ${id}: $12.00`) });

  expect((await command('settle', id, '--note', ' ')).code).toBe(1);
  expect((await command('settle', id, '--note', 'Check 1042')).code).toBe(0);
  expect(await command('settle', id, '--note', 'Again')).toMatchObject({
    code: 1,
    output: expect.stringContaining('nothing to settle'),
  });
  expect(await command('audit')).toMatchObject({ code: 0, output: expect.stringContaining('Owed:    $0.00') });
  const stored = await scene.server.context.db.selectFrom('settlements').selectAll().execute();
  expect(stored).toMatchObject([{ userId: id, amountCents: -1200, note: 'Check 1042' }]);
});

test("a living shopper's balance cannot be settled away, and an unknown account is named", async () => {
  const scene = await PayoutScene.ready();
  const settle = (id) => runCommand(['settle', id, '--note', 'Paid'], scene.server.environment);
  expect((await settle(scene.shopper.user.id)).output).toContain('nothing to settle');
  expect((await settle(randomUUID())).output).toContain('There is no account');
  expect(await scene.shopper.balances()).toMatchObject({ availableCents: 1200 });
});
