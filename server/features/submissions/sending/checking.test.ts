import { describe, expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';
import { changeProgram } from '../../program/changeProgram';

async function tablesOf({ context: { db } }) {
  const tables = ['submissions', 'items', 'queue', 'ledger', 'jobs', 'photos', 'program', 'users'];
  return Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute()));
}

describe.each([
  ['/claims', 'claimRequest', 80],
  ['/shelfies', 'shelfieRequest', 25],
])('a check at %s', (path, requestOf, rewardCents) => {
  test('answers as sending would, to the last cent of a budget, and stores nothing', async () => {
    const server = await useServer();
    const shopper = await server.signIn();
    const request = await shopper[requestOf]();
    const setBudget = (budgetCents) => changeProgram(server.context.db, { budgetCents }, server.clock.now());
    const check = (body) => shopper.send('POST', `${path}/check`, body);

    await setBudget(rewardCents - 1);
    expect(await check(request)).toMatchObject({ status: 409, body: { code: 'budget_spent' } });
    await setBudget(rewardCents);
    const before = await tablesOf(server);
    expect((await check(request)).status).toBe(204);
    expect(await tablesOf(server)).toEqual(before);

    await shopper.ok('POST', path, request);
    const repeat = await check({ ...request, id: crypto.randomUUID() });
    expect(repeat.body.code).toMatch(/^duplicate_/);
  });
});

test('a check of a correction leaves the claim, and counts only the difference', async () => {
  const server = await useServer();
  const shopper = await server.signIn();
  const claim = await shopper.claim();
  await changeProgram(server.context.db, { budgetCents: 100 }, server.clock.now());
  const check = (priceCents) => shopper.send('POST', '/claims/check', shopper.correctionRequest(claim, { priceCents }));
  expect([(await check(500)).status, (await check(505)).status]).toEqual([204, 409]);
  expect(await shopper.ok('GET', `/claims/${claim.id}`)).toEqual(claim);
});
