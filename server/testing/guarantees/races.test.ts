import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { Client } from '../client';
import { createStorage } from '../database/storage';
import { uniquePhoto } from '../inputs/fixtures';
import { fundedShopper } from '../payoutScene';
import { useProcesses } from './support/processes';
import { claimOf, forEachRacer, twoProcesses } from './support/racing';

const built = useProcesses();
const { serve, expectAuditToAgree } = built;

test('of 50 racing withdrawals one wins, and the two processes make one transfer of it', async () => {
  const { server, race, processes } = await twoProcesses(built);
  const shopper = await fundedShopper(server);
  const { counts } = await race(await forEachRacer(() => [shopper, 'POST', '/payouts', { id: randomUUID() }]));
  expect(counts).toEqual({ won: 1, below_minimum: 49 });

  await expect.poll(() => shopper.payouts(), { timeout: 20_000 }).toMatchObject([{ status: 'processing' }]);
  await Promise.all(processes.map(({ stop }) => stop()));
  expect(server.airwallex.books.transfers()).toMatchObject([{ transfer_amount: '12.00' }]);
  expect(server.airwallex.callCount('createTransfer')).toBe(1);
});

test("of 50 racing claims by one shopper the daily limit's number win", async () => {
  const { server, race } = await twoProcesses(built);
  const shopper = await server.signIn();
  const { counts } = await race(await forEachRacer(async () => [shopper, 'POST', '/claims', await claimOf(shopper)]));
  expect(counts).toEqual({ won: 10, daily_limit: 40 });
  expect(await shopper.balances()).toEqual({ pendingCents: 800, availableCents: 0 });
});

test('50 racing copies of one claim all succeed, and store it once', async () => {
  const { server, race } = await twoProcesses(built);
  const shopper = await server.signIn();
  const claim = await claimOf(shopper);
  expect((await race(await forEachRacer(() => [shopper, 'POST', '/claims', claim]))).counts).toEqual({ won: 50 });
  expect(await shopper.balances()).toEqual({ pendingCents: 80, availableCents: 0 });
});

test('of 50 shoppers racing to use one receipt one wins', async () => {
  const { server, race } = await twoProcesses(built);
  const receipt = await uniquePhoto();
  const requests = await forEachRacer(async () => {
    const shopper = await server.signIn();
    return [shopper, 'POST', '/claims', await claimOf(shopper, receipt)];
  });
  expect((await race(requests)).counts).toEqual({ won: 1, duplicate_receipt: 49 });
});

test('of 50 racing approvals, rejections and deletions of one claim one wins', async () => {
  const { server, race } = await twoProcesses(built);
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  const { id } = await shopper.claim();
  const decision = (index) =>
    [
      [reviewer, 'POST', `/review/${id}/approve`, { rewardCents: 100 + index }],
      [reviewer, 'POST', `/review/${id}/reject`, { reason: 'other', note: 'No.' }],
      [shopper, 'DELETE', `/claims/${id}`],
    ][index % 3];
  const { counts, winner } = await race(await forEachRacer(decision));
  expect(counts).toEqual({ won: 1, already_handled: 49 });
  const availableCents = winner.status === 'approved' ? winner.rewardCents : 0;
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents });
});

test('two processes that start at once on an empty database both come up', async () => {
  const { environment, remove } = await createStorage();
  onTestFinished(remove);
  const processes = await Promise.all([serve(environment), serve(environment)]);
  const [first, second] = await Promise.all(processes.map(({ url }) => new Client(url).ok('GET', '/program')));
  expect(first).toEqual(second);
  await expectAuditToAgree(environment);
});
