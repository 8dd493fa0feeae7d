import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../platform/time';
import { BANK_DETAILS } from '../../../testing/inputs/fixtures';
import { PayoutScene } from '../../../testing/payoutScene';
import { ANSWERS } from '../../../testing/standIns/airwallexAnswers';
import { setSuspended } from '../../accounts/staff/suspension';
import { commandActor } from '../../records/records';
import { cancelPayout } from './callOff';

const returned = async ({ shopper }) => (await shopper.ok('GET', '/payouts/returned')).items;
const delayOf = async ({ shopper }) => (await shopper.payouts())[0].delay;

describe('a payout that failed', () => {
  test.each([
    ['FAILED', '90701 Account closed', 'bank_account', true],
    ['FAILED', '91401 System error', 'other', false],
    ['CANCELLED', undefined, 'other', false],
  ])('as %s, with "%s", has the cause %s, and its mail the same advice', async (status, reason, cause, isBlamed) => {
    const scene = await PayoutScene.sent();
    scene.moveTransfer(status, reason);
    await scene.pass(HOUR_MS);
    expect(await returned(scene)).toMatchObject([{ failureCause: cause, repaidCents: 0, isToPresentAccount: true }]);
    const { text } = scene.server.mailbox
      .noticesFor(scene.shopper.user.email)
      .find((mail) => /go thr/.test(mail.subject));
    expect(text.includes('Check your bank details')).toBe(isBlamed);
  });

  test('is listed until its money is withdrawn again, and knows of new bank details that end alike', async () => {
    const scene = await PayoutScene.ready();
    scene.airwallex.injectFault('createTransfer', ANSWERS.refusal);
    await scene.withdraw();
    await scene.shopper.ok('PUT', '/payout-account', { ...BANK_DETAILS, lastName: 'Corrected' });
    expect(await returned(scene)).toMatchObject([{ failureCause: 'refused', isToPresentAccount: false }]);
    await scene.withdraw();
    expect(await returned(scene)).toEqual([]);
  });

  test('is listed when its return is noticed only after a later withdrawal', async () => {
    const scene = await PayoutScene.sent();
    await scene.pay();
    scene.moveTransfer('FAILED', 'Account closed');
    await scene.shopper.earn(1000, await scene.server.reviewer());
    scene.server.clock.advance(MINUTE_MS);
    await scene.withdraw();
    await scene.pass(DAY_MS);
    expect(await returned(scene)).toMatchObject([{ amountCents: 1200 }]);
  });
});

describe('a payout that waits', () => {
  test('is late after an hour with no transfer, or five days with one', async () => {
    const scene = await PayoutScene.ready();
    await scene.shopper.withdraw();
    expect(await delayOf(scene)).toBeNull();
    scene.server.clock.advance(HOUR_MS + MINUTE_MS);
    expect(await delayOf(scene)).toBe('late');
    await scene.pass(0);
    expect(await delayOf(scene)).toBeNull();
    await scene.pass(5 * DAY_MS);
    expect(await delayOf(scene)).toBe('late');
  });

  test('says that it waits for a suspension to end, and that staff have stopped it', async () => {
    const scene = await PayoutScene.ready();
    const { server, shopper } = scene;
    scene.airwallex.injectFault('createTransfer', ANSWERS.outage);
    await scene.withdraw();
    await setSuspended(server.context.db, commandActor(), { userId: shopper.user.id, isSuspended: true }, new Date());
    expect(await delayOf(scene)).toBe('suspended');
    const [{ id }] = await shopper.payouts();
    await expect(cancelPayout(server.context, commandActor(), id)).rejects.toThrow('not called off yet');
    expect(await delayOf(scene)).toBe('stopped');
  });
});
