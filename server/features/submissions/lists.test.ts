import { expect, test } from 'vitest';
import { upcNumber } from '../../testing/inputs/fixtures';
import { useServer } from '../../testing/useServer';

async function allPages(client, path) {
  const pages = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await client.ok('GET', `${path}?cursor=${cursor}`);
    pages.push(page.items.map((item) => item.id));
    cursor = page.nextCursor;
  }
  return pages;
}

test('History runs newest first, the queue oldest first, and Home shows the latest five', async () => {
  const server = await useServer();
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  const ids = [(await shopper.claim()).id];
  for (let serial = 0; serial < 40; serial++) ids.push((await shopper.shelfie({ upc: upcNumber(serial) })).id);

  const history = await allPages(shopper, '/submissions');
  expect(history.map((page) => page.length)).toEqual([20, 20, 1]);
  expect(history.flat()).toEqual(ids.toReversed());
  expect((await allPages(reviewer, '/review/queue')).flat()).toEqual(ids);
  expect((await shopper.ok('GET', '/home')).latest.map((row) => row.id)).toEqual(ids.toReversed().slice(0, 5));

  await server.context.db.updateTable('submissions').set({ submittedAt: server.clock.now().toISOString() }).execute();
  expect((await allPages(shopper, '/submissions')).flat(), 'rows of one instant are neither lost nor repeated').toEqual(
    ids.toSorted().toReversed(),
  );
});

test('History filters by status', async () => {
  const server = await useServer();
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  const [pending, approved] = [await shopper.shelfie(), await shopper.earn(80, reviewer)];
  const listed = async (status) => (await shopper.ok('GET', `/submissions?status=${status}`)).items;

  expect(await listed('pending')).toEqual([
    {
      kind: 'shelfie',
      id: pending.id,
      status: 'pending',
      rewardCents: 25,
      storeName: 'Corner Market',
      productName: 'Greek yogurt',
      imageUrl: null,
      itemCount: 1,
      replacedBy: null,
      submittedAt: pending.createdAt,
    },
  ]);
  expect(await listed('approved')).toMatchObject([{ kind: 'claim', id: approved.id }]);
  expect(await listed('rejected')).toEqual([]);
  expect(await listed('')).toHaveLength(2);
});

test.each(['status=deleted', 'cursor=nonsense'])('%s is refused by name', async (query) => {
  const shopper = await (await useServer()).signIn();
  expect(await shopper.send('GET', `/submissions?${query}`)).toMatchObject({
    status: 422,
    body: { fields: [{ path: query.split('=')[0] }] },
  });
});
