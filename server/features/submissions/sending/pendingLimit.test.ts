import { expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';
import { readBudget } from '../../program/budget';
import { changeProgram } from '../../program/changeProgram';

async function withBudget(budgetCents) {
  const server = await useServer();
  await changeProgram(server.context.db, { budgetCents, supportEmail: 'help@example.org' }, server.clock.now());
  return server;
}

/** Each item earns $3.00. */
async function requestFor(shopper, itemCount) {
  const label = await shopper.upload();
  const item = { priceCents: 1500, upcPhotoKey: label, datePhotoKey: label };
  return shopper.claimRequest({ items: Array(itemCount).fill(item) });
}

async function verdictOf(shopper, request, path = '/claims') {
  const { body } = await shopper.send('POST', path, await request);
  return body.code ?? 'ok';
}

const verdictOn = (shopper, itemCount) => verdictOf(shopper, requestFor(shopper, itemCount));

test('ten claims of 50 items do not take a budget of $1,500, or raise its alerts', async () => {
  const server = await withBudget(150_000);
  const shopper = await server.signIn();
  const requests = await Promise.all(Array.from({ length: 10 }, () => requestFor(shopper, 50)));
  const verdicts = await Promise.all(requests.map((request) => verdictOf(shopper, request)));

  expect(verdicts.toSorted()).toEqual(['ok', ...Array(9).fill('pending_limit')]);
  expect(await readBudget(server.context.db)).toMatchObject({ usedCents: 15_000 });
  await server.sweep();
  expect(server.mailbox.messages).toEqual([]);
});

test.each([
  [150_000, 25],
  [20_000, 10],
])(
  'with a budget of %i cents, %i rewards of $3.00 can be pending, and a decision makes room',
  async (budget, count) => {
    const server = await withBudget(budget);
    const shopper = await server.signIn();
    const { id } = await shopper.ok('POST', '/claims', await requestFor(shopper, count - 1));
    expect(await verdictOn(shopper, 1)).toBe('ok');

    const kept = await shopper.shelfieRequest();
    expect(await verdictOf(shopper, kept, '/shelfies')).toBe('pending_limit');
    await (await server.reviewer()).approve({ id });
    expect(await verdictOf(shopper, kept, '/shelfies')).toBe('ok');
  },
);

test("a mailbox's aliases share the limit, even when they race, and learn no amount of each other's", async () => {
  const server = await withBudget(20_000);
  const aliases = await Promise.all([1, 2, 3, 4, 5, 6].map((tag) => server.signIn(`pat+${tag}@example.com`)));
  const requests = await Promise.all(aliases.map((alias) => requestFor(alias, 4)));
  const replies = await Promise.all(aliases.map((alias, at) => alias.send('POST', '/claims', requests[at])));

  const refusals = replies.filter(({ status }) => status !== 200).map(({ body }) => body);
  expect(refusals).toEqual(Array(4).fill({ code: 'pending_limit', message: expect.not.stringMatching(/\d/) }));
  expect(await verdictOn(await server.signIn('sam@example.com'), 10)).toBe('ok');
});

test("bank numbers that were merely typed use up no one's limit", async () => {
  const server = await withBudget(20_000);
  const shoppers = [await server.signIn(), await server.signIn()];
  for (const shopper of shoppers) await shopper.addBankDetails();
  for (const shopper of shoppers) expect(await verdictOn(shopper, 10)).toBe('ok');
});

test('a correction counts only its difference, and a repeated request is still answered', async () => {
  const server = await withBudget(null);
  const shopper = await server.signIn();
  const request = await requestFor(shopper, 11);
  await shopper.ok('POST', '/claims', request);
  const small = await shopper.claim();
  await changeProgram(server.context.db, { budgetCents: 20_000 }, server.clock.now());

  expect(await verdictOf(shopper, request)).toBe('ok');
  expect(await verdictOf(shopper, shopper.correctionRequest(small, { priceCents: 500 }))).toBe('pending_limit');
  expect(await verdictOf(shopper, shopper.correctionRequest(small, { productName: 'Oat milk' }))).toBe('ok');
});

test("a budget that has no room is named before the person's limit is", async () => {
  const server = await withBudget(3000);
  const shopper = await server.signIn();
  expect([await verdictOn(shopper, 10), await verdictOn(shopper, 1)]).toEqual(['ok', 'budget_spent']);
});
