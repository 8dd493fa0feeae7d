import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../../platform/time';
import { PayoutScene } from '../../../testing/payoutScene';

test('no status but a failure or a cancellation returns the money', async () => {
  const scene = await PayoutScene.sent();
  for (const status of [
    ...['IN_APPROVAL', 'APPROVAL_RECALLED', 'APPROVAL_REJECTED', 'APPROVAL_BLOCKED', 'SCHEDULED', 'OVERDUE', 'SENT'],
    ...['CANCELLATION_REQUESTED', 'CANCELLED_REQUESTED', 'SOMETHING_NEW', 'PROCESSING'],
  ]) {
    scene.moveTransfer(status);
    await scene.pass(HOUR_MS);
    await scene.expectStatus('processing');
  }
  await scene.expectEnding('paid');
});

test.each([
  ['FAILED', undefined, 'The bank did not accept the payment.'],
  ['CANCELLED', undefined, 'The payment was cancelled.'],
  ['FAILED', '90101 - Invalid account name/number', 'Invalid account name/number'],
  ['FAILED', '90101', 'The bank did not accept the payment.'],
  ['FAILED', 'Account 9876-5432 10123 is closed', 'Account … is closed'],
])('polling finds %s with the reason %s, and the money is returned', async (status, reason, failureReason) => {
  const scene = await PayoutScene.sent();
  scene.moveTransfer(status, reason);
  await scene.expectEnding('back in the balance');
  expect(await scene.shopper.payouts()).toMatchObject([{ failureReason }]);
});

test('paid and then returned: the money goes back to available', async () => {
  const scene = await PayoutScene.sent();
  await scene.pay();
  scene.moveTransfer('CANCELLATION_REQUESTED');
  await scene.pass(DAY_MS);
  await scene.expectStatus('paid');
  scene.moveTransfer('FAILED');
  await scene.expectEnding('back in the balance');
});

test('a closing account is kept while its paid transfer is on the way back', async () => {
  const scene = await PayoutScene.sent();
  await scene.shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  await scene.pay();
  scene.moveTransfer('CANCELLATION_REQUESTED');
  await scene.pass(8 * DAY_MS);
  scene.moveTransfer('CANCELLED');
  await scene.expectEnding('back in the balance');
});
