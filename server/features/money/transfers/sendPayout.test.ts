import { describe, expect, test } from 'vitest';
import { invalid } from '../../../platform/services/airwallex/standIn/operations';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../platform/time';
import { useGate } from '../../../testing/gate';
import { PayoutScene } from '../../../testing/payoutScene';
import { ANSWERS } from '../../../testing/standIns/airwallexAnswers';

const NOT_LISTED = { status: 200, body: { items: [] } };

/** The first attempt has met `fault`. */
async function afterFault(fault, times = 1) {
  const scene = await PayoutScene.ready();
  scene.airwallex.injectFault('createTransfer', fault, times);
  await scene.withdraw();
  // What is tested here has to hold without the daily reconciliation.
  scene.airwallex.injectFault('listTransfers', ANSWERS.outage, Infinity);
  return scene;
}

describe('an unknown outcome', () => {
  test('a lost reply: the retry finds the transfer and makes no other', async () => {
    const scene = await afterFault('lost reply');
    await scene.expectStatus('requested');
    await scene.expectEnding('paid');
    expect(scene.airwallex.callCount('createTransfer')).toBe(1);
  });

  test('a lost reply for a transfer that then fails', async () => {
    const scene = await afterFault('lost reply');
    scene.moveTransfer('CANCELLED');
    await scene.expectEnding('back in the balance');
  });

  test.each([
    ['a dropped connection', 'unreachable'],
    ['a 503', ANSWERS.outage],
    ['a 429', ANSWERS.rateLimit],
    ['a 401', ANSWERS.expiredToken],
    ['a 409 request_pending', ANSWERS.stillRunning],
    ['request_pending as a 400', { ...ANSWERS.stillRunning, status: 400 }],
    ['an empty program wallet', ANSWERS.emptyWallet],
    ['an outage given as a 400', ANSWERS.outageAs400],
    ['a 400 whose code is not listed', ANSWERS.unlistedCode],
    ["a gateway's own 400", ANSWERS.gatewayRefusal],
    ['a reply that is no transfer', ANSWERS.nonsense],
  ])('days of %s leave the payout requested, and it is paid afterwards', async (_name, fault) => {
    const scene = await afterFault(fault, Infinity);
    for (const ms of [2 * HOUR_MS, 3 * DAY_MS]) await scene.pass(ms);
    await scene.expectStatus('requested');
    await scene.expectEnding('paid');
  });

  test('a 400 service_unavailable whose transfer appears later: one transfer, and nothing to withdraw again', async () => {
    const scene = await afterFault(ANSWERS.outageThenTransfer);
    await scene.expectStatus('requested');
    scene.airwallex.finishLateCalls();
    await scene.expectEnding('paid');
  });

  test('the audit names the code that keeps a payout waiting', async () => {
    const scene = await afterFault(ANSWERS.unlistedCode, Infinity);
    await scene.pass(2 * HOUR_MS);
    expect((await scene.audit()).stuckPayouts).toMatchObject([
      { lastFault: 'Airwallex answered 400 operation_failed' },
    ]);
  });

  test('a login that is refused with a 400 is no refusal of the transfer', async () => {
    const scene = await PayoutScene.ready();
    scene.server.clock.advance(HOUR_MS);
    scene.airwallex.injectFault('login', ANSWERS.refusal);
    await scene.withdraw();
    await scene.expectStatus('requested');
    await scene.expectEnding('paid');
  });

  test('a timeout, then a 401 on the retry: still requested', async () => {
    const scene = await PayoutScene.ready();
    const gate = useGate();
    scene.airwallex.injectFault('createTransfer', gate.hold);
    scene.airwallex.injectFault('createTransfer', ANSWERS.expiredToken, Infinity);
    await scene.withdraw();
    await scene.pass(10 * SECOND_MS);
    expect(scene.server.logLines.join()).toMatch(/TimeoutError.*answered 401/s);
    await scene.expectStatus('requested');

    gate.open();
    await expect.poll(() => scene.airwallex.books.transfers()).toHaveLength(1);
    await scene.expectEnding('paid');
  });

  test('each attempt is on record before the call', async () => {
    const scene = await PayoutScene.ready();
    let attempts = [];
    scene.airwallex.injectFault('createTransfer', async () => {
      attempts = await scene.server.context.db.selectFrom('payoutAttempts').selectAll().execute();
    });
    await scene.withdraw();
    expect(attempts).toMatchObject([{ payoutId: scene.transfer.request_id, number: 1, outcome: 'unknown' }]);
  });

  test('a restart between the debit and the call', async () => {
    const scene = await PayoutScene.ready();
    await scene.shopper.withdraw();
    await scene.server.pause();
    await scene.server.resume();
    await scene.expectStatus('requested');
    await scene.expectEnding('paid');
  });
});

describe('once Airwallex has forgotten the request id', () => {
  test.each([8, 31, 95])('a retry after %i days finds the transfer', async (days) => {
    const scene = await afterFault('lost reply');
    await scene.pass(days * DAY_MS);
    await scene.expectEnding('paid');
  });

  test('the look-up covers attempts that are more than 30 days apart', async () => {
    const scene = await afterFault('unreachable');
    scene.airwallex.injectFault('createTransfer', 'lost reply');
    await scene.pass(65 * DAY_MS);
    await scene.pass(40 * DAY_MS);
    await scene.expectEnding('paid');
    expect(scene.airwallex.callCount('createTransfer')).toBe(2);
  });

  test.each([
    ['fails', ANSWERS.outage],
    ['is refused', ANSWERS.refusal],
    ['gives no list', ANSWERS.nonsense],
    [
      'ignores its filter',
      { status: 200, body: { has_more: true, items: [{ id: 'a', request_id: 'b', status: 'PAID' }] } },
    ],
  ])('nothing is created while the look-up %s', async (_name, fault) => {
    const scene = await afterFault('lost reply');
    scene.airwallex.injectFault('findTransfers', fault, Infinity);
    await scene.pass(8 * DAY_MS);
    await scene.expectStatus('requested');
    await scene.expectEnding('paid');
  });

  test('a payout restored from before its first attempt is not sent again', async () => {
    const scene = await afterFault('lost reply');
    await scene.server.context.db.deleteFrom('payoutAttempts').execute();
    await scene.pass(8 * DAY_MS);
    await scene.expectEnding('paid');
  });
});

describe('a repeated request id', () => {
  test.each(['duplicate_request_id', 'request_id_duplicate'])(
    'after %s nothing is refunded or created, however long the transfer stays unlisted',
    async (code) => {
      const scene = await afterFault('lost reply');
      scene.airwallex.injectFault('findTransfers', NOT_LISTED, Infinity);
      scene.airwallex.injectFault('createTransfer', { status: 400, body: { code } });
      for (const ms of [2 * HOUR_MS, 8 * DAY_MS]) await scene.pass(ms);
      await scene.expectStatus('requested');
      await scene.expectEnding('paid');
    },
  );

  test('a call that is still running at the retry makes the only transfer', async () => {
    const scene = await afterFault('late');
    scene.airwallex.injectFault('createTransfer', ANSWERS.stillRunning);
    await scene.pass(10 * SECOND_MS);
    scene.airwallex.finishLateCalls();
    await scene.expectEnding('paid');
  });
});

describe('a refusal', () => {
  test('returns the money once, with a reason, and the shopper can withdraw again', async () => {
    const scene = await afterFault(ANSWERS.refusal);
    expect(await scene.shopper.payouts()).toMatchObject([{ failureReason: expect.stringContaining('bank details') }]);
    await scene.expectEnding('back in the balance');
    await scene.withdraw();
    expect(scene.airwallex.books.transfers()).toMatchObject([{ transfer_amount: '12.00' }]);
  });

  test("of a field that the server chose does not blame the shopper's bank details", async () => {
    const scene = await afterFault(invalid('reason'));
    expect(await scene.shopper.payouts()).toMatchObject([{ failureReason: expect.stringContaining('on our side') }]);
    await scene.expectEnding('back in the balance');
  });

  test('returns nothing when the look-up after it fails', async () => {
    const scene = await PayoutScene.ready();
    scene.airwallex.injectFault('createTransfer', ANSWERS.refusal);
    scene.airwallex.injectFault('findTransfers', ANSWERS.outage);
    await scene.withdraw();
    await scene.expectStatus('requested');
  });

  test('returns nothing when the look-up after it finds a transfer', async () => {
    const scene = await afterFault('lost reply');
    scene.airwallex.injectFault('findTransfers', NOT_LISTED);
    scene.airwallex.injectFault('createTransfer', ANSWERS.refusal);
    await scene.pass(2 * HOUR_MS);
    await scene.expectStatus('processing');
    await scene.expectEnding('paid');
  });

  test('returns nothing within an hour of an unknown outcome, which may still arrive', async () => {
    const scene = await afterFault('late');
    scene.airwallex.injectFault('createTransfer', ANSWERS.refusal, Infinity);
    await scene.pass(20 * MINUTE_MS);
    await scene.expectStatus('requested');
    scene.airwallex.finishLateCalls();
    await scene.expectEnding('paid');
  });

  test('returns the money once that hour is over', async () => {
    const scene = await afterFault('unreachable');
    scene.airwallex.injectFault('createTransfer', ANSWERS.refusal, Infinity);
    await scene.pass(58 * MINUTE_MS);
    await scene.expectStatus('requested');
    await scene.pass(3 * MINUTE_MS);
    await scene.expectStatus('failed');
    await scene.expectEnding('back in the balance');
  });
});
