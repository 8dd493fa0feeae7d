import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { recordsAbout } from '../../records/records';
import { REJECTION, useDesk } from '../testing/desk';

const ITEMS = [{ priceCents: 350 }, { priceCents: 3000 }];

async function useClaim(items = ITEMS) {
  const desk = await useDesk();
  await desk.server.setProgram({ maxUnitsPerItem: 4 });
  const claim = await desk.shopper.claim({ items });
  return {
    ...desk,
    claim,
    decide: (how, body) => desk.reviewer.send('POST', `/review/${claim.id}/${how}`, body),
    seen: () => desk.shopper.ok('GET', `/claims/${claim.id}`),
  };
}

test('a declined item earns nothing, and the shopper sees which and why', async () => {
  const { server, shopper, decide, seen } = await useClaim();
  const twinId = randomUUID();
  await decide('approve', { declinedItems: [1, 1], note: 'The second is not food.', distinctFrom: [twinId] });
  expect(await seen()).toMatchObject({
    rewardCents: 70,
    approvalNote: 'The second is not food.',
    items: [{ declined: false }, { declined: true, rewardCents: 300 }],
  });
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 70 });
  expect(await recordsAbout(server.context.db, shopper.user.id, 9)).toMatchObject([
    {
      action: 'approved',
      actorEmail: 'reviewer@example.com',
      detail: `$0.70 (submitted at $3.70), item 2 declined, another receipt than ${twinId}`,
    },
  ]);
});

test.each([
  [{ rewardCents: 70 }, 'The reviewer lowered the reward from $3.70 to $0.70.'],
  [{ declinedItems: [0] }, 'The reviewer declined 1 item and lowered the reward from $3.70 to $3.00.'],
  [{ rewardCents: 370 }, null],
  [{ rewardCents: 400 }, null],
])('an approval of %j with no note gives the note %j', async (approval, approvalNote) => {
  const { decide, seen } = await useClaim();
  await decide('approve', approval);
  expect((await seen()).approvalNote).toBe(approvalNote);
});

test.each([
  [{ declinedItems: [2] }, 'declinedItems'],
  [{ declinedItems: [0, 1] }, 'declinedItems'],
  [{ declinedItems: [-1] }, 'declinedItems.0'],
  [{ declinedItems: [1], rewardCents: 301 }, 'rewardCents'],
  [{ rewardCents: 1, note: ' ' }, 'note'],
])('an approval of %j is refused at %s', async (approval, path) => {
  const { decide, seen } = await useClaim();
  expect(await decide('approve', approval)).toMatchObject({ status: 422, body: { fields: [{ path }] } });
  expect((await seen()).status).toBe('pending');
});

test('each unit counts toward the most that can be granted, and toward the total', async () => {
  const { reviewer, claim, shopper } = await useClaim([{ quantity: 3 }]);
  expect((await reviewer.ok('GET', `/review/${claim.id}`)).maxRewardCents).toBe(900);
  const over = await shopper.claim({ receipt: { totalCents: 1000 }, items: [{ quantity: 2 }, {}] });
  expect((await reviewer.ok('GET', `/review/${over.id}`)).warnings).toMatchObject([{ code: 'items_exceed_total' }]);
});

test('a rejection can name one of its own photos, and the correction shows what it replaced', async () => {
  const { shopper, reviewer, claim, decide, seen } = await useClaim();
  const rejection = { reason: 'unreadable_photo', note: 'Too dark.' };
  const foreign = await decide('reject', { ...rejection, photoKey: await shopper.upload() });
  expect(foreign).toMatchObject({ status: 422, body: { fields: [{ path: 'photoKey' }] } });
  const rejectPhotoKey = claim.items[1].datePhotoKey;
  await decide('reject', { ...rejection, photoKey: rejectPhotoKey });
  expect(await seen()).toMatchObject({ rejectPhotoKey });

  const second = await shopper.correct(claim, { priceCents: 300 });
  const third = await shopper.correct(second, { priceCents: 310 });
  expect((await reviewer.ok('GET', `/review/${third.id}`)).replaced).toMatchObject([
    { id: second.id, status: 'deleted' },
    { id: claim.id, rejectReason: 'unreadable_photo', rejectNote: 'Too dark.', rejectPhotoKey },
  ]);
});

test("recent decisions are everyone's, newest first, but for those on one's own and those undone", async () => {
  const { shopper, reviewer, colleague, claim, decide } = await useClaim();
  const [shelfie, undone, own] = [await shopper.shelfie(), await shopper.claim(), await reviewer.claim()];
  await colleague.ok('POST', `/review/${shelfie.id}/reject`, REJECTION);
  await decide('approve');
  for (const { id } of [undone, own]) await colleague.approve({ id });
  await colleague.ok('POST', `/review/${undone.id}/reopen`);

  expect((await reviewer.ok('GET', '/review/decisions')).items).toMatchObject([
    {
      id: claim.id,
      status: 'approved',
      revision: 1,
      shopper: { name: 'Pat Quill' },
      reviewer: { name: 'Test Reviewer' },
    },
    { id: shelfie.id, rejectReason: 'date_mismatch', reviewer: { name: 'Other Reviewer' }, canDecide: true },
  ]);
  expect(await reviewer.ok('GET', `/review/${shelfie.id}`)).toMatchObject({
    decidedBy: { name: 'Other Reviewer' },
    shopper: {
      email: 'pat@example.com',
      createdAt: shopper.user.createdAt,
      pendingCount: 1,
      approvedCount: 1,
      rejectedCount: 1,
      submissions: [{ id: undone.id }, { id: claim.id }],
    },
  });
});
