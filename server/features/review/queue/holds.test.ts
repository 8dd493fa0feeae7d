import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../platform/time';
import { useProcesses } from '../../../testing/guarantees/support/processes';
import { twoProcesses } from '../../../testing/guarantees/support/racing';
import { newReviewer, REJECTION, useDesk } from '../testing/desk';

const built = useProcesses();
const next = async (reviewer, body?) => (await reviewer.ok('POST', '/review/next', body)).id;

async function useQueue(length) {
  const desk = await useDesk();
  const ids = [];
  while (ids.length < length) ids.push((await desk.shopper.claim()).id);
  return { ...desk, ids };
}

test('opening a submission holds it for 5 minutes, which steers next and shows in the queue', async () => {
  const { server, reviewer, colleague, ids } = await useQueue(2);
  expect((await reviewer.ok('GET', `/review/${ids[0]}`)).hold).toBeNull();
  const hold = { reviewer: { id: reviewer.user.id, name: 'Test Reviewer' } };
  expect((await colleague.ok('GET', '/review/queue')).items).toMatchObject([{ hold }, { hold: null }]);
  expect((await colleague.ok('GET', `/review/${ids[0]}`)).hold).toMatchObject(hold);
  expect(await next(reviewer)).toBe(ids[0]);

  server.clock.advance(4.5 * MINUTE_MS);
  expect(await next(colleague)).toBe(ids[1]);
  server.clock.advance(0.5 * MINUTE_MS + 1);
  expect((await colleague.ok('GET', '/review/queue')).items[0].hold).toBeNull();
  expect(await next(colleague)).toBe(ids[0]);
  expect(await next(reviewer)).toBeNull();
});

test('a hold refuses nothing', async () => {
  const { shopper, reviewer, colleague, ids } = await useQueue(3);
  for (const id of ids) await reviewer.ok('GET', `/review/${id}`);
  await colleague.approve({ id: ids[0] });
  await colleague.ok('POST', `/review/${ids[1]}/reject`, REJECTION);
  await shopper.ok('DELETE', `/claims/${ids[2]}`);
  expect(await next(reviewer)).toBeNull();
});

test('the one that is loaded ahead is held too, and a skipped one is let go', async () => {
  const { reviewer, colleague, ids } = await useQueue(4);
  expect(await next(reviewer)).toBe(ids[0]);
  expect(await next(reviewer, { after: ids[0] })).toBe(ids[1]);
  expect(await next(colleague)).toBe(ids[2]);

  expect(await next(reviewer, { skip: [ids[0], ids[2]] })).toBe(ids[1]);
  expect(await next(reviewer, { skip: [ids[0]], after: ids[1] })).toBe(ids[3]);
  expect(await next(colleague, { after: ids[2] })).toBe(ids[0]);

  await colleague.ok('DELETE', '/review/holds');
  const { items } = await colleague.ok('GET', '/review/queue');
  expect(items.map(({ hold }) => hold?.reviewer.id)).toEqual([
    undefined,
    reviewer.user.id,
    undefined,
    reviewer.user.id,
  ]);
});

test("a reviewer's desk lets go of its own holds, and leaves those of their other desks", async () => {
  const { reviewer, colleague, ids } = await useQueue(3);
  const newDesk = (desk = randomUUID()) => {
    return (method, path, body?) => reviewer.send(method, `/review/${path}`, body, { 'review-desk': desk });
  };
  const held = async () => (await colleague.ok('GET', '/review/queue')).items.map(({ hold }) => hold !== null);
  const [one, other] = [newDesk(), newDesk()];
  await one('POST', 'next');
  await one('POST', 'next', { after: ids[0] });
  for (const id of [ids[0], ids[2], ids[2]]) await other('GET', id);
  await other('POST', 'next', { skip: [ids[0], ids[1]] });
  expect(await held()).toEqual([true, true, true]);

  await other('GET', ids[1]);
  await other('DELETE', 'holds');
  expect(await held()).toEqual([true, true, false]);
  await other('GET', ids[1]);
  await one('DELETE', 'holds');
  expect(await held()).toEqual([false, true, false]);
  expect((await newDesk('%')('DELETE', 'holds')).status).toBe(422);
});

test('a submission can be looked at without being held', async () => {
  const { reviewer, colleague, ids } = await useQueue(1);
  await reviewer.ok('GET', `/review/${ids[0]}?hold=false`);
  expect(await next(colleague)).toBe(ids[0]);
});

test('a hold that a wrong clock took does not last', async () => {
  const { server, reviewer, colleague, ids } = await useQueue(1);
  server.clock.skew(DAY_MS);
  await next(reviewer);
  server.clock.skew(0);
  expect(await next(colleague)).toBe(ids[0]);
});

test("the queue counts and dates all but the reviewer's own, on every page", async () => {
  const { server, shopper, reviewer } = await useDesk();
  expect(await reviewer.ok('GET', '/review/queue')).toMatchObject({ count: 0, oldestSubmittedAt: null });
  await server.setProgram({ maxClaimsPerDay: 30 });
  await reviewer.claim();
  const claims = [];
  while (claims.length < 22) claims.push(await shopper.claim());

  const first = await reviewer.ok('GET', '/review/queue');
  const second = await reviewer.ok('GET', `/review/queue?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(claims.map(({ id }) => id));
  expect(second).toMatchObject({
    count: 22,
    cleanCount: 0,
    oldestSubmittedAt: claims[0].submittedAt,
    nextCursor: null,
  });
  expect(first.items[0]).toMatchObject({ shopper: { name: 'Pat Quill', email: 'pat@example.com' }, marks: ['unread'] });
  expect(await next(reviewer)).toBe(claims[0].id);
});

test('a queue of thousands is counted again after half a minute', async () => {
  const { server, shopper, reviewer, ids } = await useQueue(1);
  const { db } = server.context;
  const row = await db.selectFrom('queue').selectAll().executeTakeFirst();
  const copy = () => ({ ...row, submissionId: randomUUID() });
  for (let batch = 0; batch < 10; batch++)
    await db
      .insertInto('queue')
      .values(Array.from({ length: 200 }, copy))
      .execute();
  const count = async () => (await reviewer.ok('GET', '/review/queue')).count;

  expect(await count()).toBe(2001);
  await shopper.ok('DELETE', `/claims/${ids[0]}`);
  expect(await count()).toBe(2001);
  server.clock.advance(MINUTE_MS / 2);
  expect(await count()).toBe(2000);
});

test('two reviewers at two processes clear 40 submissions, and none is opened twice', async () => {
  const { server, processes } = await twoProcesses(built);
  await server.setProgram({ maxClaimsPerDay: 40 });
  const shopper = await server.signIn();
  const photoKey = await shopper.upload();
  const items = [{ upcPhotoKey: photoKey, datePhotoKey: photoKey }];
  const sent = await Promise.all(Array.from({ length: 40 }, () => shopper.claim({ items })));
  const reviewers = [await server.reviewer(), await newReviewer(server, 'staff@example.com')];

  const shifts = await Promise.all(
    reviewers.map(async (account, index) => {
      const reviewer = account.at(processes[index].url);
      const offered = new Set();
      for (let id = await next(reviewer); id; id = await next(reviewer)) {
        offered.add(id).add((await next(reviewer, { after: id })) ?? id);
        await reviewer.ok('POST', `/review/${id}/reject`, REJECTION);
      }
      return [...offered];
    }),
  );
  expect(shifts.flat().sort()).toEqual(sent.map(({ id }) => id).sort());
}, 120_000);
