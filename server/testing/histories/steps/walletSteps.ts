import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '../../../platform/time';
import { BANK_DETAILS } from '../../inputs/fixtures';
import { PLAIN_WITHDRAWAL, pick, SHOPPER_COUNT, type Steps } from '../randomSteps';
import { expectReply } from '../replies';
import type { World } from '../world';
import { spoilSending } from './providerSteps';
import { reopen, setSuspension } from './reviewerSteps';
import { claim } from './shopperSteps';

export async function setBankDetails(world: World, { who }: Steps['setBankDetails']): Promise<void> {
  const shopper = world.shopper(who);
  const { account, model } = shopper;
  const { status } = await account.send('PUT', '/payout-account', {
    ...BANK_DETAILS,
    accountNumber: `9${world.sharersOfBank(shopper).length > 0 ? '' : shopper.mailbox.replace(/\D/g, '') || who % SHOPPER_COUNT}0123`,
  });
  // A spoiled login gives 503, and saves nothing.
  assert.ok((model.state === 'erased' ? [401] : [200, 503]).includes(status), `PUT /payout-account gave ${status}`);
  model.hasBankDetails ||= status === 200;
}

function debit(world: World, who: number, id: string): void {
  const shopper = world.shopper(who);
  const payout = shopper.model.withdraw(id);
  payout.mustWait = shopper.model.wasJointlyOver && world.personOf(shopper).length > 1;
}

export async function withdraw(world: World, step: Steps['withdraw']): Promise<void> {
  const { who, twice, faults, triesAtOnce, suspendedAtOnce } = step;
  const { account, model } = world.shopper(who);
  const id = randomUUID();
  const fields = { id, amountCents: model.availableCents, status: 'requested' };
  const expectation = { tried: ['withdrawal'], verdict: model.withdrawalVerdict, fields, twice };
  if (!(await expectReply(world, [account, 'POST', '/payouts', { id }], expectation))) return;
  if (model.payouts.at(-1)?.status === 'failed') world.reached.add('withdrawn again after a failure');
  debit(world, who, id);
  if (suspendedAtOnce) await setSuspension(world, { who, isSuspended: true });
  for (const fault of faults) spoilSending(world, { fault, times: 1 });
  for (let tries = 0; tries < triesAtOnce; tries++) await world.pass(5 * SECOND_MS);
}

export async function reopenAfterWithdrawing(
  world: World,
  { receipt }: Steps['reopenAfterWithdrawing'],
): Promise<void> {
  await withdraw(world, PLAIN_WITHDRAWAL);
  const items = [{ priceCents: 1500, quantity: 3, lacksBarcode: false }];
  await claim(world, { who: 0, twice: false, receipt, items, approvedAtOnce: true });
  await reopen(world, { who: 0, back: 0, aim: 'first approved', approvedAgain: false });
}

export async function resendWithdrawal(world: World, { who, back, byOther }: Steps['resendWithdrawal']): Promise<void> {
  const payout = pick(world.shopper(who).model.payouts, back);
  if (!payout) return;
  const { account, model } = world.shopper(who + Number(byOther));
  await expectReply(world, [account, 'POST', '/payouts', { id: payout.id }], {
    tried: ['resent to /payouts', model.isSuspended && 'resent while suspended'],
    verdict: model.walletVerdict === 'ok' && byOther ? 'not_found' : model.walletVerdict,
    fields: { id: payout.id, amountCents: payout.amountCents, status: payout.status, createdAt: payout.createdAt },
  });
}

export async function deleteAccount(world: World, step: Steps['deleteAccount']): Promise<void> {
  const { who, suspendedFirst, earnsALittleOn: receipt } = step;
  const items = [{ priceCents: 400, quantity: 1, lacksBarcode: false }];
  if (receipt !== null) await claim(world, { who, twice: false, receipt, items, approvedAtOnce: true });
  if (suspendedFirst) await setSuspension(world, { who, isSuspended: true });
  const { account, model } = world.shopper(who);
  const expectation = { tried: ['account deletion'], verdict: model.deletionVerdict };
  const reply = await expectReply(world, [account, 'DELETE', '/me', { confirm: 'DELETE' }], expectation);
  if (!reply || model.state !== 'open') return;
  if (model.withdrawalVerdict === 'ok') {
    // The server chooses the id of a last payout.
    const last = (await account.payouts()).find((payout) => !model.payouts.some(({ id }) => id === payout.id));
    assert.ok(last, 'Deleting the account made no last payout');
    debit(world, who, last.id);
    world.reached.add('last payout');
  }
  model.close();
  if (model.forfeitedCents > 0) world.reached.add('balance forfeited');
}
