import { expect, test } from 'vitest';
import { useProcesses } from './support/processes';
import { twoProcesses } from './support/racing';

const built = useProcesses();
const PAIRS = 20;

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

test('a correction that races an approval ends with exactly one of them', async () => {
  const { server, race } = await twoProcesses(built);
  const reviewer = await server.reviewer();
  const shoppers = await times(PAIRS, () => server.signIn());
  const claims = await Promise.all(shoppers.map((shopper) => shopper.claim()));
  const requests = shoppers.flatMap((shopper, index) => {
    const correction = [shopper, 'POST', '/claims', shopper.correctionRequest(claims[index], { priceCents: 450 })];
    const approval = [reviewer, 'POST', `/review/${claims[index].id}/approve`, {}];
    return index % 2 ? [correction, approval] : [approval, correction];
  });

  expect((await race(requests)).counts).toEqual({ won: PAIRS, already_handled: PAIRS });
  for (const shopper of shoppers) {
    const { items } = await shopper.ok('GET', '/submissions');
    expect([
      { statuses: ['approved'], pendingCents: 0, availableCents: 80 },
      { statuses: ['pending'], pendingCents: 90, availableCents: 0 },
    ]).toContainEqual({ statuses: items.map(({ status }) => status), ...(await shopper.balances()) });
  }
});

test('of racing corrections of one claim one wins, though each has another receipt', async () => {
  const { server, race } = await twoProcesses(built);
  const shopper = await server.signIn();
  const { id } = await shopper.claim();
  const requests = await times(PAIRS, async () => [
    shopper,
    'POST',
    '/claims',
    await shopper.claimRequest({ replaces: id }),
  ]);

  expect((await race(requests)).counts).toEqual({ won: 1, already_handled: PAIRS - 1 });
  expect(await shopper.balances()).toEqual({ pendingCents: 80, availableCents: 0 });
});

test('an id that is closed while its request arrives is either stored and told of, or refused', async () => {
  const { server, processes } = await twoProcesses(built);
  const pairs = await times(PAIRS, async (index) => {
    const shopper = await server.signIn();
    const [path, body] =
      index % 2 ? ['/claims', await shopper.claimRequest()] : ['/shelfies', await shopper.shelfieRequest()];
    const [sender, closer] = processes.map(({ url }) => shopper.at(url));
    await Promise.all([sender.ok('GET', '/me'), closer.ok('GET', '/me')]);
    return { sender, closer, path, body };
  });

  await times(PAIRS, async (index) => {
    const { sender, closer, path, body } = pairs[index];
    const [sent, { submission }] = await Promise.all([
      sender.send('POST', path, body),
      closer.ok('POST', `/submissions/${body.id}/close`),
    ]);
    expect(sent.body).toMatchObject(submission ?? { code: 'id_closed' });
    expect((await sender.balances()).pendingCents).toBe(submission?.rewardCents ?? 0);
  });
});
