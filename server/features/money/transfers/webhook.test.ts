import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../../platform/time';
import { PayoutScene } from '../../../testing/payoutScene';
import { ANSWERS } from '../../../testing/standIns/airwallexAnswers';
import { deliverWebhook, signatureHeaders, transferEvent } from '../../../testing/standIns/webhooks';

async function announce(scene, status, transfer = scene.transfer) {
  expect((await deliverWebhook(scene.server, transferEvent(transfer, status))).status).toBe(200);
}

test.each([
  ['data', (data) => data],
  ['data.object', (object) => ({ object })],
])('an event with its transfer in %s is acted on at once', async (_name, wrap) => {
  const scene = await PayoutScene.sent();
  scene.moveTransfer('PAID');
  const event = transferEvent(scene.transfer, 'PAID');
  expect((await deliverWebhook(scene.server, { ...event, data: wrap(event.data) })).status).toBe(200);
  await scene.expectStatus('paid');
});

test('failed, cancelled, then a late "processing", each repeated: $12.00 is returned once', async () => {
  const scene = await PayoutScene.sent();
  for (const status of ['FAILED', 'CANCELLED']) {
    scene.moveTransfer(status);
    await Promise.all([announce(scene, status), announce(scene, status), announce(scene, status)]);
    await scene.expectStatus('failed');
  }
  await announce(scene, 'PROCESSING');
  await announce(scene, 'PAID');
  await scene.expectEnding('back in the balance');
  expect(scene.server.logLines.filter((line) => line.includes('"err"'))).toEqual([]);
});

test('the status comes from reading the transfer, never from the event', async () => {
  const scene = await PayoutScene.sent();
  for (const status of ['FAILED', 'PAID']) {
    await announce(scene, status);
    await scene.expectStatus('processing');
  }
  await scene.expectEnding('paid');
});

test('a forged event gets 401, and causes no read', async () => {
  const scene = await PayoutScene.sent();
  const pollsBefore = scene.airwallex.callCount('getTransfer');
  const body = JSON.stringify(transferEvent(scene.transfer, 'FAILED'));
  const signed = signatureHeaders(scene.airwallex.settings.webhookSecret, body);
  for (const [sent, headers] of [
    [body, {}],
    [body, signatureHeaders('not the secret', body)],
    [body, { ...signed, 'x-timestamp': '1' }],
    [body, { ...signed, 'x-signature': signed['x-signature'].slice(2) }],
    [`${body} `, signed],
    [undefined, signed],
  ]) {
    expect((await scene.server.stranger.send('POST', '/webhooks/airwallex', sent, headers)).status).toBe(401);
  }
  expect(scene.airwallex.callCount('getTransfer')).toBe(pollsBefore);
  await scene.expectEnding('paid');
});

test('a signed event that is about something else gets 200, and causes no read', async () => {
  const scene = await PayoutScene.sent();
  const pollsBefore = scene.airwallex.callCount('getTransfer');
  await announce(scene, 'funding.failed');
  await announce(scene, 'FAILED', { ...scene.transfer, id: randomUUID(), request_id: randomUUID() });
  expect((await deliverWebhook(scene.server, { name: 'payout.transfer.failed' })).status).toBe(200);
  expect(scene.airwallex.callCount('getTransfer')).toBe(pollsBefore);
});

test('an event that arrives in place of the reply finds its payout by the request id', async () => {
  const scene = await PayoutScene.ready();
  scene.airwallex.injectFault('createTransfer', 'lost reply');
  await scene.withdraw();
  await announce(scene, 'PROCESSING');
  await scene.expectStatus('processing');
  await scene.expectEnding('paid');
});

test('a return announced after polling has ended is not lost, even if its transfer cannot be read just then', async () => {
  const scene = await PayoutScene.sent();
  await scene.pay();
  await scene.pass(40 * DAY_MS);
  scene.moveTransfer('FAILED');
  scene.airwallex.injectFault('getTransfer', ANSWERS.outage);
  await announce(scene, 'FAILED');
  await scene.expectStatus('paid');
  await scene.expectEnding('back in the balance');
});

test('the failure of a second transfer under the same request id refunds nothing', async () => {
  const scene = await PayoutScene.sent();
  scene.airwallex.books.addTransfer(scene.transfer);
  scene.moveTransfer('FAILED');
  await announce(scene, 'FAILED');
  await scene.expectEnding('paid');
  expect(scene.server.logLines.join()).toContain('a second transfer for one payout');
});

test('failed is final, and a transfer that is paid afterwards is logged as an error', async () => {
  const scene = await PayoutScene.sent();
  for (const status of ['FAILED', 'PAID']) {
    scene.moveTransfer(status);
    await announce(scene, status);
    await scene.expectStatus('failed');
  }
  expect(scene.server.logLines.join()).toContain('reports a refunded payout as paid');
});
