import { expect, test } from 'vitest';
import { useServer } from '../../../testing/useServer';

const REJECTION = { reason: 'date_mismatch', note: 'The date in the photo differs.' };

async function usePendingClaim(changes) {
  const server = await useServer();
  const [shopper, reviewer] = [await server.signIn(), await server.reviewer()];
  const { id } = await shopper.claim(changes);
  const actions = {
    approve: (body) => reviewer.tryToApprove({ id }, body),
    reject: (body = REJECTION) => reviewer.send('POST', `/review/${id}/reject`, body),
    delete: () => shopper.send('DELETE', `/claims/${id}`),
  };
  return { shopper, reviewer, id, actions };
}

test.each([0, 80, 600])(
  'a pending $3.80 approved at %i cents leaves pending and adds that much',
  async (rewardCents) => {
    const { shopper, reviewer, actions } = await usePendingClaim({
      items: [{ priceCents: 400 }, { priceCents: 3000 }],
    });
    expect((await actions.approve({ rewardCents })).body).toMatchObject({
      status: 'approved',
      rewardCents,
      reviewerId: reviewer.user.id,
    });
    expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: rewardCents });
  },
);

test.each([-1, 601, 80.5, '80'])(
  'a reward of %j for two items is refused, and the claim stays pending',
  async (rewardCents) => {
    const { shopper, actions } = await usePendingClaim({ items: [{}, {}] });
    expect(await actions.approve({ rewardCents })).toMatchObject({
      status: 422,
      body: { fields: [{ path: 'rewardCents' }] },
    });
    expect(await shopper.balances()).toEqual({ pendingCents: 160, availableCents: 0 });
  },
);

test('a misspelt reward approves nothing', async () => {
  const { actions } = await usePendingClaim();
  expect(await actions.approve({ reward_cents: 1 })).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('rewardCents') },
  });
});

test('a Shelfie counts as one item', async () => {
  const { shopper, reviewer } = await usePendingClaim();
  const approval = `/review/${(await shopper.shelfie()).id}/approve`;
  expect((await reviewer.send('POST', approval, { rewardCents: 301 })).body.message).toBe(
    'The reward can be at most $3.00.',
  );
  expect((await reviewer.send('POST', approval, { rewardCents: 300 })).status).toBe(200);
});

test('a rejection needs a reason and a note, and the shopper sees both', async () => {
  const { shopper, id, actions } = await usePendingClaim();
  expect((await actions.reject({ note: 'No.' })).body.fields).toEqual([
    { path: 'reason', message: 'Choose a reason.' },
  ]);
  expect((await actions.reject({ reason: 'other', note: ' \n' })).body.fields).toMatchObject([{ path: 'note' }]);

  await actions.reject();
  expect(await shopper.ok('GET', `/claims/${id}`)).toMatchObject({
    status: 'rejected',
    rejectReason: REJECTION.reason,
    rejectNote: REJECTION.note,
    reviewedAt: expect.any(String),
  });
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 0 });
});

test.each(['approve', 'reject', 'delete'])('after %s, every other outcome is already handled', async (first) => {
  const { shopper, reviewer, actions } = await usePendingClaim();
  expect((await actions[first]()).status).toBe(200);
  for (const second of Object.values(actions))
    expect(await second()).toMatchObject({ status: 409, body: { code: 'already_handled' } });
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: first === 'approve' ? 80 : 0 });
  expect((await reviewer.ok('GET', '/review/queue')).items).toEqual([]);
});

test('a reviewer cannot review their own submission, and their queue leaves it out', async () => {
  const { reviewer, id } = await usePendingClaim();
  const own = await reviewer.claim();
  expect((await reviewer.ok('GET', '/review/queue')).items).toMatchObject([{ id }]);
  for (const [method, ending, body] of [
    ['GET', ''],
    ['POST', '/approve'],
    ['POST', '/reject', REJECTION],
  ]) {
    expect(await reviewer.send(method, `/review/${own.id}${ending}`, body)).toMatchObject({
      status: 403,
      body: { code: 'own_submission' },
    });
  }
});
