import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PayoutScene } from '../../../testing/payoutScene';
import { useServer } from '../../../testing/useServer';
import { ledger } from './ledger';

test('the database refuses to change or remove a ledger entry', async () => {
  const { db } = (await PayoutScene.sent()).server.context;
  await expect(db.updateTable('ledger').set({ availableCents: 0 }).execute()).rejects.toThrow('append-only');
  await expect(db.deleteFrom('ledger').execute()).rejects.toThrow('append-only');
  expect(
    await db.selectFrom('ledger').select(['event', 'pendingCents', 'availableCents']).orderBy('event').execute(),
  ).toEqual([
    { event: 'approved', pendingCents: -320, availableCents: 1200 },
    { event: 'submitted', pendingCents: 320, availableCents: 0 },
    { event: 'withdrawn', pendingCents: 0, availableCents: -1200 },
  ]);
});

test('the database refuses a second refund of one payout, and a balance below zero', async () => {
  const scene = await PayoutScene.sent();
  scene.moveTransfer('FAILED');
  await scene.expectEnding('back in the balance');
  const [payout] = await scene.shopper.payouts();
  const { db, now } = scene.server.context;
  const post = (entry) => db.transaction().execute(entry);

  await expect(post((trx) => ledger.refund(trx, payout, now()))).rejects.toThrow(/unique/i);
  const overdraft = { ...payout, id: randomUUID(), amountCents: 1201 };
  await expect(post((trx) => ledger.withdraw(trx, overdraft, now()))).rejects.toThrow(/check/i);
  await scene.expectEnding('back in the balance');
});

test('a reopening adds the opposite of its decision, and the database refuses to repeat either', async () => {
  const server = await useServer();
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  const { db, now } = server.context;
  await shopper.earn(300, reviewer);
  await shopper.claim();
  const claim = { ...(await shopper.earn(100, reviewer)), amountCents: 80 };
  const post = (entry) => db.transaction().execute(entry);

  await reviewer.ok('POST', `/review/${claim.id}/reopen`);
  await expect(post((trx) => ledger.reopen(trx, claim, now()))).rejects.toThrow(/unique/i);
  await reviewer.approve(claim);
  await expect(post((trx) => ledger.release(trx, 'approved', claim, 80, now()))).rejects.toThrow(/unique/i);

  const entries = db.selectFrom('ledger').select(['round', 'event', 'pendingCents', 'availableCents']);
  expect(await entries.where('subjectId', '=', claim.id).orderBy('round').orderBy('event').execute()).toEqual([
    { round: 0, event: 'approved', pendingCents: -80, availableCents: 100 },
    { round: 0, event: 'reopened', pendingCents: 80, availableCents: -100 },
    { round: 0, event: 'submitted', pendingCents: 80, availableCents: 0 },
    { round: 1, event: 'approved', pendingCents: -80, availableCents: 80 },
  ]);
});
