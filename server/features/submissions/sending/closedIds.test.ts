import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../../../src/utils/domain/limits';
import { useServer } from '../../../testing/useServer';

const close = (shopper, id) => shopper.ok('POST', `/submissions/${id}/close`);
const CLOSED = { status: 409, body: { code: 'id_closed' } };

describe.each([
  ['/claims', 'claimRequest'],
  ['/shelfies', 'shelfieRequest'],
])('at %s', (path, requestOf) => {
  test('a late request under a closed id is refused, and the same is taken under a new one', async () => {
    const shopper = await (await useServer()).signIn();
    const request = await shopper[requestOf]();
    expect(await close(shopper, request.id)).toEqual({ submission: null });
    expect(await close(shopper, request.id.toUpperCase())).toEqual({ submission: null });
    expect(await shopper.send('POST', path, request)).toMatchObject(CLOSED);
    expect((await shopper.balances()).pendingCents).toBe(0);
    expect((await shopper.send('POST', path, { ...request, id: randomUUID() })).status).toBe(200);
  });

  test('closing gives what had arrived, and leaves it as it is', async () => {
    const shopper = await (await useServer()).signIn();
    const request = await shopper[requestOf]();
    const stored = await shopper.ok('POST', path, request);
    expect(await close(shopper, stored.id)).toEqual({ submission: stored });
    expect(await shopper.ok('POST', path, request)).toEqual(stored);
  });

  test("another's id can be neither closed nor told from an unused one", async () => {
    const server = await useServer();
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const request = await owner[requestOf]();
    expect(await close(other, request.id)).toEqual({ submission: null });
    const stored = await owner.ok('POST', path, request);
    expect(await close(other, request.id)).toEqual({ submission: null });
    expect(await owner.ok('GET', `${path}/${stored.id}`)).toEqual(stored);
    expect((await server.stranger.send('POST', `/submissions/${stored.id}/close`)).status).toBe(401);
  });
});

test('a correction under a closed id leaves its claim as it was', async () => {
  const shopper = await (await useServer()).signIn();
  const claim = await shopper.claim();
  const correction = shopper.correctionRequest(claim, { priceCents: 500 });
  await close(shopper, correction.id);
  expect(await shopper.send('POST', '/claims', correction)).toMatchObject(CLOSED);
  expect(await shopper.ok('GET', `/claims/${claim.id}`)).toEqual(claim);
});

test("only a shopper's latest closed ids are kept, and they go with the account", async () => {
  const server = await useServer();
  const [shopper, other] = [await server.signIn(), await server.signIn()];
  const kept = async ({ user }) =>
    (await server.context.db.selectFrom('closedIds').select('id').where('userId', '=', user.id).execute())
      .map(({ id }) => id)
      .sort();
  const ids = Array.from({ length: LIMITS.closedIds + 2 }, () => randomUUID());
  await close(other, ids[0]);
  for (const id of ids) await close(shopper, id);
  expect(await kept(shopper)).toEqual(ids.slice(2).sort());

  await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  expect([await kept(shopper), await kept(other)]).toEqual([[], [ids[0]]]);
});

test('an id that is closed again stays closed, though it is the oldest that is kept', async () => {
  const shopper = await (await useServer()).signIn();
  const request = await shopper.claimRequest();
  const laterIds = Array.from({ length: LIMITS.closedIds - 1 }, () => randomUUID());
  for (const id of [request.id, ...laterIds, request.id]) await close(shopper, id);
  expect(await shopper.send('POST', '/claims', request)).toMatchObject(CLOSED);
});
