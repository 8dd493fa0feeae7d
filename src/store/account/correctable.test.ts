import { expect, test } from 'vitest';
import { api, device, eventually, signOut, submissionsOf, useApp } from '../testing/testApp';

function storedCopies() {
  const [, text = '{}'] = [...device.records].find(([key]) => key.startsWith('account:')) ?? [];
  return JSON.parse(text).correctable;
}

async function withListedClaim() {
  const world = await useApp();
  const claim = await world.shopper.claim();
  device.comeToForeground();
  await eventually(() => expect(storedCopies()).toEqual([claim]));
  return { ...world, claim };
}

test('a claim that Home has listed is corrected after a restart with no signal, though never opened', async () => {
  const { app, openApp, shopper, claim } = await withListedClaim();
  await app.close();
  device.setOnline(false);
  await (await openApp()).close();

  const reopened = await openApp();
  await reopened.look(claim);
  const { data: copy } = api.endpoints.getSubmission.select({ kind: 'claim', id: claim.id })(reopened.getState());
  const id = reopened.submit(reopened.correct(copy, '5'));
  device.setOnline(true);
  await reopened.hasNoDrafts();
  expect(await submissionsOf(shopper)).toMatchObject([{ id, rewardCents: 100 }]);
  await reopened.showHome();
  await eventually(() => expect(storedCopies()).toMatchObject([{ id }]));
});

test('a copy is asked for once, and again at each decision, which its unsent changes learn of', async () => {
  const { app, server, network, claim } = await withListedClaim();
  const reviewer = await server.reviewer();
  const refreshHome = () => app.dispatch(api.endpoints.getHome.initiate(undefined, { forceRefetch: true }));
  app.correct(claim, '5');
  await refreshHome();

  await reviewer.ok('POST', `/review/${claim.id}/reject`, { reason: 'other', note: 'Wrong store.' });
  await refreshHome();
  await eventually(() => expect(storedCopies()).toMatchObject([{ rejectNote: 'Wrong store.' }]));
  expect(app.rows()).toMatchObject([{ message: expect.stringContaining('stays rejected') }]);

  await reviewer.ok('POST', `/review/${claim.id}/reopen`, {});
  await reviewer.approve(claim, {});
  await refreshHome();
  await eventually(() => expect(app.rows()).toMatchObject([{ message: expect.stringContaining('approved') }]));
  expect([storedCopies(), network.count(`GET /claims/${claim.id}`)]).toEqual([[], 3]);
});

test('a rejected claim that has been sent again is not offered for a second correction', async () => {
  const { app, openApp, server, claim } = await withListedClaim();
  await (await server.reviewer()).ok('POST', `/review/${claim.id}/reject`, { reason: 'other', note: 'Wrong price.' });
  device.comeToForeground();
  await eventually(() => expect(storedCopies()).toMatchObject([{ status: 'rejected' }]));
  await app.close();

  const reopened = await openApp();
  await reopened.showHome();
  const id = reopened.submit(reopened.correct(storedCopies()[0], '5'));
  await eventually(() => expect(storedCopies()).toMatchObject([{ id }, { id: claim.id, replacedBy: id }]));
});

test('the copies leave the device at sign-out', async () => {
  const { app, claim } = await withListedClaim();
  await app.dispatch(signOut());
  await eventually(() => expect([...device.records.values()].join()).not.toContain(claim.id));
});
