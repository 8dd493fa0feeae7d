import { expect, test } from 'vitest';
import { readBudget } from '../../features/program/budget';
import { changeProgram } from '../../features/program/changeProgram';
import { useProcesses } from './support/processes';
import { claimOf, forEachRacer, twoProcesses } from './support/racing';

const built = useProcesses();

function claimsOfFifty(server) {
  return forEachRacer(async () => {
    const shopper = await server.signIn();
    return [shopper, 'POST', '/claims', await claimOf(shopper)];
  });
}

const setBudget = ({ context }, budgetCents) => changeProgram(context.db, { budgetCents }, context.now());

test('of 50 racing claims for the last $0.80 one wins, and support hears of it once', async () => {
  const { server, race } = await twoProcesses(built);
  await server.setProgram({ supportEmail: 'help@example.com' });
  await setBudget(server, 160);
  await (await server.signIn()).claim();
  expect((await race(await claimsOfFifty(server))).counts).toEqual({ won: 1, budget_spent: 49 });
  expect(await readBudget(server.context.db)).toEqual({ budgetCents: 160, usedCents: 160 });
  await expect.poll(() => server.mailbox.noticesFor('help@example.com'), { timeout: 20_000 }).toHaveLength(1);
});

test('a budget that is set while 50 claims race counts each of them once', async () => {
  const { server, race } = await twoProcesses(built);
  const { db } = server.context;
  const racing = race(await claimsOfFifty(server));
  const stored = () => db.selectFrom('submissions').select('id').execute();
  await expect.poll(stored, { interval: 1, timeout: 20_000 }).not.toEqual([]);
  await setBudget(server, 100_000);
  expect((await racing).counts).toEqual({ won: 50 });
  expect((await readBudget(db)).usedCents).toBe(50 * 80);
});

test('corrections, increases, reopenings and claims that race for one budget neither pass it nor deadlock', async () => {
  const { server, race } = await twoProcesses(built);
  const reviewer = await server.reviewer();
  // Each asks for 80 cents more than it holds.
  const requests = await forEachRacer(async (index) => {
    const shopper = await server.signIn();
    const request = [shopper, 'POST', '/claims', await claimOf(shopper)];
    if (index % 5 < 2) return request;
    const claim = await shopper.ok(...request.slice(1));
    const review = `/review/${claim.id}`;
    if (index % 5 === 2) return [reviewer, 'POST', `${review}/approve`, { rewardCents: 160 }];
    if (index % 5 === 3)
      return [shopper, 'POST', '/claims', await shopper.correctionRequest(claim, { priceCents: 800 })];
    await reviewer.ok('POST', `${review}/reject`, { reason: 'other', note: 'No.' });
    return [reviewer, 'POST', `${review}/reopen`];
  });
  await setBudget(server, (20 + 25) * 80);
  expect((await race(requests)).counts).toEqual({ won: 25, budget_spent: 25 });
});

test('two processes send each of 50 notices once', async () => {
  const { server, processes } = await twoProcesses(built);
  const shoppers = await forEachRacer(() => server.signIn());
  await Promise.all(shoppers.map((shopper) => shopper.addBankDetails()));
  const waiting = () => server.context.db.selectFrom('notices').select('id').execute();
  await expect.poll(waiting, { timeout: 20_000 }).toEqual([]);
  await Promise.all(processes.map(({ stop }) => stop()));
  expect(server.mailbox.messages.map(({ to }) => to).sort()).toEqual(shoppers.map(({ user }) => user.email).sort());
});
