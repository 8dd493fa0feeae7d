import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../../platform/time';
import { runCommand } from '../../../testing/command';
import { PayoutScene } from '../../../testing/payoutScene';
import { ANSWERS, finalRefusal } from '../../../testing/standIns/airwallexAnswers';
import { setSuspended } from '../../accounts/staff/suspension';
import { settleAccount } from '../ledger/settlements';
import { cancelPayout } from './callOff';

const STAFF = { login: 'operator' };
const command = (scene, ...args) => runCommand(args, scene.server.environment);

describe("Airwallex's final refusals", () => {
  test.each([
    ['amount_below_transfer_method_limit', /less than/],
    ['amount_beneficiary_receives_below_limit', /less than/],
    ['transfer_amount_below_account_limit', /less than/],
    ['amount_beneficiary_receives_above_cumulative_limit', /over a limit/],
    ['transfer_amount_above_account_limit', /over a limit/],
    ['beneficiary_type_unsupported', /type of account/],
  ])('%s returns the money, and says why', async (code, reason) => {
    const scene = await PayoutScene.ready();
    scene.airwallex.injectFault('createTransfer', finalRefusal(code), Infinity);
    await scene.withdraw();
    await scene.expectStatus('failed');
    expect((await scene.shopper.payouts())[0].failureReason).toMatch(reason);
  });

  test('one returns nothing while an earlier call may still make a transfer', async () => {
    const scene = await PayoutScene.ready();
    scene.airwallex.injectFault('createTransfer', 'late');
    scene.airwallex.injectFault('createTransfer', finalRefusal('transfer_amount_above_account_limit'));
    await scene.withdraw();
    await scene.pass(HOUR_MS / 2);
    await scene.expectStatus('requested');
    scene.airwallex.finishLateCalls();
    await scene.expectEnding('paid');
  });

  test('a closing account whose last payout is too small is named until it is settled, and then erased', async () => {
    const scene = await PayoutScene.ready();
    const { id } = scene.shopper.user;
    scene.airwallex.injectFault('createTransfer', finalRefusal('amount_below_transfer_method_limit'), Infinity);
    await scene.withdraw();
    expect((await scene.audit()).unsendable).toEqual([]);

    await scene.shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
    await scene.pass(1000);
    expect(await command(scene, 'audit')).toMatchObject({
      code: 1,
      output: expect.stringMatching(
        new RegExp(`Cannot be sent to account ${id} .*\\$12.00.*too small.*settle before you pay`),
      ),
    });
    expect((await command(scene, 'settle', id, '--note', 'Gift card 17')).output).toContain('$12.00 that it was owed');
    await scene.pass(DAY_MS);
    expect((await scene.shopper.send('GET', '/me')).status).toBe(401);
    expect(await scene.audit()).toMatchObject({ mismatches: [], unsendable: [], owedToErased: [] });
  });

  test('settling takes only what was refused, and only once', async () => {
    const scene = await PayoutScene.ready();
    const settle = () => settleAccount(scene.server.context.db, scene.shopper.user.id, 'Cheque', new Date());
    scene.airwallex.injectFault('createTransfer', finalRefusal('transfer_amount_above_account_limit'));
    await scene.withdraw();
    await scene.shopper.earn(300, await scene.server.reviewer());
    expect(await settle()).toMatchObject({ amountCents: -1200 });
    await expect(settle()).rejects.toThrow('nothing to settle');
    expect(await scene.shopper.balances()).toMatchObject({ availableCents: 300 });
  });
});

describe('payout cancel', () => {
  const cancel = (scene, id) => cancelPayout(scene.server.context, STAFF, id);

  test("calls off a suspended shopper's payout, and is recorded", async () => {
    const scene = await PayoutScene.ready();
    const { user } = scene.shopper;
    const { id } = await scene.shopper.withdraw();
    await setSuspended(scene.server.context.db, STAFF, { userId: user.id, isSuspended: true }, new Date());
    expect(await command(scene, 'payout', 'cancel', id)).toMatchObject({ code: 0 });
    expect((await command(scene, 'user', 'show', user.email)).output).toMatch(
      new RegExp(`payout cancelled by .*${id}`),
    );
    await scene.expectEnding('back in the balance');
    await expect(cancel(scene, id)).rejects.toThrow('already back in the balance');
    await expect(cancel(scene, randomUUID())).rejects.toThrow('There is no payout');
  });

  test('is refused while a server is sending it', async () => {
    const scene = await PayoutScene.ready();
    const { id } = await scene.shopper.withdraw();
    let refusal: unknown;
    scene.airwallex.injectFault('createTransfer', async () => {
      refusal = await cancel(scene, id).catch((error) => error.message);
    });
    await scene.server.sweep();
    expect(refusal).toMatch(/may still make a transfer/);
    await scene.expectEnding('paid');
  });

  test('is refused when a server sends it during the look-up', async () => {
    const scene = await PayoutScene.ready();
    const { id } = await scene.shopper.withdraw();
    scene.airwallex.injectFault('createTransfer', 'late');
    scene.airwallex.injectFault('findTransfers', () => scene.server.sweep());
    await expect(cancel(scene, id)).rejects.toThrow('may still make a transfer');
    scene.airwallex.finishLateCalls();
    await scene.expectEnding('paid');
  });

  test('finds a transfer whose reply was lost, and changes nothing when it cannot look', async () => {
    const scene = await PayoutScene.ready();
    scene.airwallex.injectFault('createTransfer', 'lost reply');
    await scene.withdraw();
    const id = scene.transfer.request_id;
    scene.server.clock.advance(2 * HOUR_MS);
    scene.airwallex.injectFault('findTransfers', ANSWERS.outage);
    await expect(cancel(scene, id)).rejects.toThrow('Could not ask Airwallex');
    await expect(cancel(scene, id)).rejects.toThrow(`has transfer ${scene.transfer.id}`);
    await scene.expectEnding('paid');
  });

  test('ends a payout that Airwallex keeps answering with an unknown code', async () => {
    const scene = await PayoutScene.ready();
    scene.airwallex.injectFault('createTransfer', ANSWERS.unlistedCode, Infinity);
    await scene.withdraw();
    const [{ id }] = await scene.shopper.payouts();
    await expect(cancel(scene, id)).rejects.toThrow('No more calls will be made');
    for (let quarter = 0; quarter < 5; quarter++) await scene.pass(HOUR_MS / 4);
    expect(scene.airwallex.callCount('createTransfer')).toBe(1);
    await scene.expectEnding('back in the balance');
  });
});
