import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { BANK_DETAILS } from '../../../testing/inputs/fixtures';
import { fundedShopper, PayoutScene } from '../../../testing/payoutScene';

const earnMore = async ({ server, shopper }) => shopper.earn(300, await server.reviewer());
const changeAccount = ({ shopper }) =>
  shopper.ok('PUT', '/payout-account', { ...BANK_DETAILS, accountNumber: '557070' });

describe('"Withdraw $12.00 to 0123?"', () => {
  const shown = { amountCents: 1200, last4: '0123' };

  test.each([
    ['a larger amount', earnMore, 'balance has changed to $15.00'],
    ['another account', changeAccount, 'bank account has changed'],
  ])('never sends %s', async (_name, change, message) => {
    const scene = await PayoutScene.ready();
    await change(scene);
    const reply = await scene.shopper.send('POST', '/payouts', { id: randomUUID(), shown });
    expect(reply).toMatchObject({
      status: 409,
      body: { code: 'terms_changed', message: expect.stringContaining(message) },
    });
    expect(await scene.shopper.payouts()).toEqual([]);
  });

  test('sends that, and a retry gets the payout with the account that it went to', async () => {
    const scene = await PayoutScene.ready();
    const request = { id: randomUUID(), shown };
    const payout = await scene.shopper.ok('POST', '/payouts', request);
    await changeAccount(scene);
    expect(await scene.shopper.ok('POST', '/payouts', request)).toEqual(payout);
    expect(payout).toMatchObject({ amountCents: 1200, account: { last4: '0123', accountType: 'checking' } });
  });
});

describe('deleting an account', () => {
  const paysOut = { payoutCents: 1200, forfeitCents: 0, pendingCents: 0, last4: '0123' };
  const deleteAs = (shopper, shown) => shopper.send('DELETE', '/me', { confirm: 'DELETE', shown });

  test.each([
    ['the minimum is raised', ({ server }) => server.setProgram({ minPayoutCents: 2000 })],
    ['a reward is approved', earnMore],
    ['the bank account changes', changeAccount],
    ['a claim is sent from another device', ({ shopper }) => shopper.claim()],
  ])('is refused when, after "We will pay out $12.00 first", %s', async (_name, change) => {
    const scene = await PayoutScene.ready();
    await change(scene);
    const before = await scene.shopper.ok('GET', '/me');
    expect(await deleteAs(scene.shopper, paysOut)).toMatchObject({ status: 409, body: { code: 'terms_changed' } });
    expect(await scene.shopper.ok('GET', '/me')).toEqual(before);
  });

  test('forfeits no approval that lands while the dialog is open', async () => {
    const { server } = await PayoutScene.ready();
    const shopper = await fundedShopper(server, 1);
    await shopper.earn(900, await server.reviewer());
    const shown = { payoutCents: 0, forfeitCents: 1, pendingCents: 0, last4: null };
    expect((await deleteAs(shopper, shown)).body.code).toBe('terms_changed');
    expect((await deleteAs(shopper, { ...shown, forfeitCents: 901 })).body).toEqual({ status: 'deleted' });
  });

  test('goes ahead as shown, and a retry gets the same answer', async () => {
    const { shopper } = await PayoutScene.ready();
    for (const _ of [1, 2]) expect((await deleteAs(shopper, paysOut)).body).toEqual({ status: 'closing' });
    expect(await shopper.payouts()).toMatchObject([{ amountCents: 1200 }]);
  });
});
