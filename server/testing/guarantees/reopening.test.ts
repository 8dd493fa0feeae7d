import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { changeProgram } from '../../features/program/changeProgram';
import { REJECTION } from '../../features/review/testing/desk';
import { uniquePhoto } from '../inputs/fixtures';
import { useProcesses } from './support/processes';
import { claimOf, twoProcesses } from './support/racing';

const built = useProcesses();
const PAIRS = 10;

/** Each gives a claim's decision, and the request that races its reopening. */
const RIVALS = {
  withdrawal: async ({ shopper }) => {
    await shopper.addBankDetails();
    return ['approve', [shopper, 'POST', '/payouts', { id: randomUUID() }]];
  },
  'deletion of the account': async ({ shopper }) => {
    const { last4 } = (await shopper.addBankDetails()).payoutAccount;
    const shown = { payoutCents: 80, forfeitCents: 0, pendingCents: 0, last4 };
    return ['approve', [shopper, 'DELETE', '/me', { confirm: 'DELETE', shown }]];
  },
  "stranger's claim of its receipt": async ({ server, photo }) => {
    const stranger = await server.signIn();
    return ['reject', [stranger, 'POST', '/claims', await claimOf(stranger, photo)]];
  },
  "stranger's correction that has its receipt further down": async ({ server, photo }) => {
    const stranger = await server.signIn();
    const request = stranger.correctionRequest(await stranger.ok('POST', '/claims', await claimOf(stranger)));
    request.receipt.morePhotoKeys = [await stranger.upload(photo)];
    return ['reject', [stranger, 'POST', '/claims', request]];
  },
};

test('under a budget, of a reopening and whatever would take its money or its receipt, one wins', async () => {
  const { server, race } = await twoProcesses(built);
  const reviewer = await server.reviewer();
  await changeProgram(server.context.db, { budgetCents: 100_000, minPayoutCents: 1 }, server.clock.now());

  for (const [name, rivalOf] of Object.entries(RIVALS)) {
    const pairs = Array.from({ length: PAIRS }, async (_, index) => {
      const [shopper, photo] = [await server.signIn(), await uniquePhoto()];
      const { id } = await shopper.ok('POST', '/claims', await claimOf(shopper, photo));
      const [decision, rival] = await rivalOf({ server, shopper, photo });
      await reviewer.ok('POST', `/review/${id}/${decision}`, decision === 'reject' ? REJECTION : {});
      const reopening = [reviewer, 'POST', `/review/${id}/reopen`];
      return index % 2 ? [rival, reopening] : [reopening, rival];
    });
    const { won, ...refusals } = (await race((await Promise.all(pairs)).flat())).counts;
    expect(won, name).toBe(PAIRS);
    const expected = ['already_handled', 'below_minimum', 'terms_changed', 'duplicate_receipt'];
    expect(expected, name).toEqual(expect.arrayContaining(Object.keys(refusals)));
  }
});
