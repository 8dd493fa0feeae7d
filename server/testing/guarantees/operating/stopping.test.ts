import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../../platform/time';
import { useGate } from '../../gate';
import { BANK_DETAILS } from '../../inputs/fixtures';
import { fundedShopper, PayoutScene } from '../../payoutScene';
import { useServer } from '../../useServer';
import { startLoad } from '../support/load';
import { expectWholeClaim, useProcesses } from '../support/processes';

const KILLS = 20;
const { serve, expectAuditToAgree } = useProcesses();

test('after each of 20 kills under load, all that was acknowledged is there', { timeout: 300_000 }, async () => {
  const server = await useServer();
  await server.setProgram({ maxClaimsPerDay: 1000, minPayoutCents: 1 });
  const reviewer = await server.reviewer();
  const shoppers = await Promise.all([1, 2, 3, 4].map(() => fundedShopper(server, 1)));
  // With no connection of the test's own left open, killing both processes makes SQLite recover from its log.
  await server.pause();
  const processes = await Promise.all([serve(server.environment), serve(server.environment)]);
  const loads = [];

  for (let round = 0; round < KILLS; round++) {
    const victims = [[0], [1], [0, 1]][round % 3];
    const load = startLoad(
      shoppers.map((shopper, index) => shopper.at(processes[index % 2].url)),
      reviewer,
    );
    loads.push(load);
    await load.more(3 + (round % 4));
    // Moves the kill through the steps of a request.
    await sleep(round);
    await Promise.all(victims.map((index) => processes[index].stop('SIGKILL')));
    expect(await load.stop()).toBeGreaterThan(0);

    const restarts = victims.map(async (index) => {
      processes[index] = await serve(server.environment);
    });
    await Promise.all([...restarts, expectAuditToAgree(server.environment)]);
    await Promise.all(load.claims.map((claim) => expectWholeClaim(reviewer.at(processes[victims[0]].url), claim)));
  }

  await Promise.all(processes.map(({ stop }) => stop()));
  await server.resume();
  server.clock.advance(HOUR_MS);
  await server.sweep();
  const { db } = server.context;
  const submissions = await db.selectFrom('submissions').selectAll().execute();
  const payouts = await db.selectFrom('payouts').selectAll().execute();
  const idsOf = (rows) => rows.map(({ id }) => id);

  expect(await db.selectFrom('items').select('upc').execute()).toHaveLength(submissions.length);
  expect(idsOf(submissions)).toEqual(expect.arrayContaining(loads.flatMap((load) => idsOf(load.claims))));
  expect(idsOf(submissions.filter(({ status }) => status === 'approved'))).toEqual(
    expect.arrayContaining(loads.flatMap((load) => load.approvedIds)),
  );
  expect(idsOf(payouts)).toEqual(expect.arrayContaining(loads.flatMap((load) => idsOf(load.payouts))));
  expect(payouts.length).toBeGreaterThan(0);
  const sent = server.airwallex.books.transfers().map((made) => `${made.request_id} ${made.transfer_amount}`);
  expect(sent.sort()).toEqual(payouts.map(({ id, amountCents }) => `${id} ${(amountCents / 100).toFixed(2)}`).sort());
});

test('a kill during the call to Airwallex pays once', async () => {
  const scene = await PayoutScene.ready();
  const gate = useGate();
  scene.airwallex.injectFault('createTransfer', gate.hold);
  await scene.shopper.withdraw();
  const running = await serve(scene.server.environment);
  await gate.reached;
  await running.stop('SIGKILL');
  gate.open();
  await expect.poll(() => scene.airwallex.books.transfers()).toHaveLength(1);
  await scene.expectEnding('paid');
});

test('SIGTERM closes the port, lets a request in flight finish, and exits with 0', async () => {
  const server = await useServer();
  const running = await serve(server.environment);
  const shopper = (await server.signIn()).at(running.url);
  const gate = useGate();
  server.airwallex.injectFault('createBeneficiary', gate.hold);
  const saving = shopper.send('PUT', '/payout-account', BANK_DETAILS);
  await gate.reached;

  const exited = running.stop('SIGTERM');
  const isRefused = () =>
    shopper.send('GET', '/health').then(
      () => false,
      () => true,
    );
  await expect.poll(isRefused, { timeout: 5000 }).toBe(true);
  gate.open();
  expect(await saving).toMatchObject({ status: 200, body: { payoutAccount: { last4: '0123' } } });
  expect(await exited).toBe(0);
});

test('SIGTERM waits for a transfer that is being made, and records it', async () => {
  const scene = await PayoutScene.ready();
  const running = await serve(scene.server.environment);
  scene.airwallex.injectFault('createTransfer', async () => {
    running.child.kill('SIGTERM');
    await sleep(300);
  });
  await scene.shopper.withdraw();
  expect(await running.exited).toBe(0);
  await scene.expectStatus('processing');
});
