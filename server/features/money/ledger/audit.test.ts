import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../platform/time';
import { fundedShopper, PayoutScene } from '../../../testing/payoutScene';
import { ANSWERS } from '../../../testing/standIns/airwallexAnswers';

test('adds up what is pending, available, on its way and paid', async () => {
  const scene = await PayoutScene.sent();
  await scene.pay();
  await scene.shopper.claim();
  await fundedShopper(scene.server, 700);
  await (await fundedShopper(scene.server, 1100)).withdraw();
  expect(await scene.audit()).toEqual({
    totals: { users: 4, pendingCents: 80, availableCents: 700, onItsWayCents: 1100, paidCents: 1200 },
    mismatches: [],
    heldPayouts: [],
    unsendable: [],
    budgetMismatch: null,
    stuckPayouts: [],
    owedToErased: [],
    advances: [],
  });
});

test.each([
  ['an available balance', 'users', { availableCents: 1 }, { availableStored: 1, availableInLedger: 0 }],
  ['a pending balance', 'users', { pendingCents: 1 }, { pendingStored: 1, pendingInLedger: 0 }],
  ['a reward', 'submissions', { rewardCents: 1201 }, { availableStored: 0, availableInRecords: 1 }],
  ["a payout's status", 'payouts', { status: 'failed' }, { availableStored: 0, availableInRecords: 1200 }],
])('catches %s that was changed outside the ledger', async (_name, table, change, mismatch) => {
  const scene = await PayoutScene.sent();
  const userId = scene.shopper.user.id;
  await scene.server.context.db
    .updateTable(table)
    .set(change)
    .where(table === 'users' ? 'id' : 'userId', '=', userId)
    .execute();
  expect((await scene.audit()).mismatches).toMatchObject([{ userId, ...mismatch }]);
});

test('lists a payout that is requested for over an hour, or under way for over 5 days', async () => {
  const scene = await PayoutScene.ready();
  scene.airwallex.injectFault('createTransfer', ANSWERS.emptyWallet, 3);
  await scene.withdraw();
  for (const [ms, stuck] of [
    [58 * MINUTE_MS, []],
    [3 * MINUTE_MS, [{ status: 'requested', amountCents: 1200 }]],
    [4 * DAY_MS, []],
    [DAY_MS, [{ status: 'processing', amountCents: 1200 }]],
  ]) {
    await scene.pass(ms);
    expect((await scene.audit()).stuckPayouts).toMatchObject(stuck);
  }
});
