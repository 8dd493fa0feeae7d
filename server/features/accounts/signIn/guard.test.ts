import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Client } from '../../../testing/client';
import { BANK_DETAILS, photoForm, uniquePhoto } from '../../../testing/inputs/fixtures';
import { useServer } from '../../../testing/useServer';
import { commandActor } from '../../records/records';
import { setSuspended } from '../staff/suspension';
import { addReviewer } from '../users';

const open = (status) => [status, status, status, status];
const SIGNED_IN = [401, 200, 200, 403];
const WALLET = [401, 200, 200, 200];
const OWNER_OR_REVIEWER = [401, 404, 200, 403];
const REVIEWER = [401, 403, 200, 403];

/**
 * What each route answers to a stranger, another shopper, a reviewer and an account that is closing,
 * when it is aimed at the records of `owner`. A suspended reviewer gets what the shopper gets, or else `suspended`.
 */
const RULES = {
  'GET /openapi.json': { statuses: open(200) },
  'GET /health': { statuses: open(200) },
  'GET /program': { statuses: open(200) },
  'POST /auth/code': { statuses: open(204), body: () => ({ email: 'new@example.com' }) },
  'POST /auth/verify': { statuses: open(401), body: ({ owner }) => ({ email: owner.user.email, code: '123456' }) },
  'GET /auth/passkeys': { statuses: open(200) },
  'POST /auth/passkeys/options': { statuses: open(200) },
  'POST /auth/passkeys/verify': { statuses: open(422) },
  'GET /.well-known/apple-app-site-association': { statuses: open(404) },
  'GET /.well-known/assetlinks.json': { statuses: open(404) },
  'GET /me/passkeys': { statuses: SIGNED_IN },
  'POST /me/passkeys/options': { statuses: SIGNED_IN },
  'POST /me/passkeys': { statuses: [401, 422, 422, 403] },
  'DELETE /me/passkeys/{id}': { statuses: [401, 404, 404, 403], aim: () => randomUUID() },
  'POST /webhooks/airwallex': { statuses: open(401), body: () => ({ name: 'payout.transfer.paid' }) },
  'POST /auth/sign-out': { statuses: [401, 204, 204, 204] },
  'GET /me': { statuses: WALLET },
  'PATCH /me': { statuses: WALLET, body: () => ({ displayName: 'New Name' }) },
  'DELETE /me': { statuses: WALLET, suspended: 403, body: () => ({ confirm: 'DELETE' }) },
  'PUT /payout-account': { statuses: WALLET, body: () => BANK_DETAILS },
  'GET /payouts': { statuses: WALLET },
  'GET /payouts/returned': { statuses: WALLET },
  'POST /payouts': { statuses: [401, 404, 404, 404], body: ({ payout }) => ({ id: payout.id }) },
  'GET /home': { statuses: SIGNED_IN },
  'GET /submissions': { statuses: SIGNED_IN },
  'GET /rescued': { statuses: SIGNED_IN },
  'GET /usual-waits': { statuses: WALLET },
  'GET /figures': { statuses: REVIEWER },
  'POST /photos': { statuses: SIGNED_IN, body: async () => photoForm(await uniquePhoto()) },
  'GET /photos/{photoKey}': { statuses: OWNER_OR_REVIEWER, aim: ({ claim }) => claim.receipt.photoKey },
  'POST /receipts/read': {
    statuses: [401, 422, 422, 403],
    body: ({ claim }) => ({ photoKey: claim.receipt.photoKey }),
  },
  'POST /dates/read': {
    statuses: [401, 422, 422, 403],
    body: ({ claim }) => ({ photoKey: claim.items[0].datePhotoKey, near: claim.receipt.purchaseDate }),
  },
  'POST /barcodes/read': {
    statuses: [401, 422, 422, 403],
    body: ({ claim }) => ({ photoKey: claim.items[0].upcPhotoKey }),
  },
  'POST /claims': { statuses: [401, 404, 404, 403], body: ({ owner, claim }) => owner.claimRequest({ id: claim.id }) },
  'GET /claims/{id}': { statuses: OWNER_OR_REVIEWER, aim: ({ claim }) => claim.id },
  'DELETE /claims/{id}': { statuses: [401, 404, 404, 403], aim: ({ claim }) => claim.id },
  'POST /shelfies': {
    statuses: [401, 422, 422, 403],
    suspended: 403,
    body: ({ owner }) => owner.shelfieRequest({ id: randomUUID() }),
  },
  'GET /shelfies/{id}': { statuses: OWNER_OR_REVIEWER, aim: ({ shelfie }) => shelfie.id },
  'DELETE /shelfies/{id}': { statuses: [401, 404, 404, 403], aim: ({ shelfie }) => shelfie.id },
  'POST /claims/check': {
    statuses: [401, 404, 404, 403],
    body: ({ owner, claim }) => owner.claimRequest({ id: claim.id }),
  },
  'POST /shelfies/check': {
    statuses: [401, 422, 422, 403],
    suspended: 403,
    body: ({ owner }) => owner.shelfieRequest({ id: randomUUID() }),
  },
  'POST /submissions/{id}/close': { statuses: SIGNED_IN, aim: ({ claim }) => claim.id },
  'GET /review/queue': { statuses: REVIEWER },
  'POST /review/next': { statuses: REVIEWER },
  'DELETE /review/holds': { statuses: [401, 403, 204, 403] },
  'GET /review/decisions': { statuses: REVIEWER },
  'GET /review/shoppers/{id}': { statuses: REVIEWER, aim: ({ owner }) => owner.user.id },
  'POST /review/shoppers/{id}/suspend': { statuses: REVIEWER, aim: ({ owner }) => owner.user.id },
  'POST /review/shoppers/{id}/restore': { statuses: REVIEWER, aim: ({ owner }) => owner.user.id },
  'POST /review/{id}/reopen': { statuses: REVIEWER, aim: ({ approved }) => approved.id },
  'GET /review/{id}': { statuses: REVIEWER, aim: ({ claim }) => claim.id },
  'POST /review/{id}/approve': { statuses: REVIEWER, aim: ({ claim }) => claim.id },
  'POST /review/{id}/reject': {
    statuses: REVIEWER,
    aim: ({ shelfie }) => shelfie.id,
    body: () => ({ reason: 'other', note: 'No.' }),
  },
};

async function fundedShopper(server) {
  const shopper = await server.signIn();
  await shopper.earn(1000, await server.reviewer());
  await shopper.addBankDetails();
  return shopper;
}

test('every route has a rule', async () => {
  const { paths } = await (await useServer()).stranger.ok('GET', '/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(routes.sort()).toEqual(Object.keys(RULES).sort());
});

test.each(Object.entries(RULES))(
  '%s keeps to its rule',
  async (route, { statuses, suspended = statuses[1], aim, body }) => {
    const server = await useServer();
    const owner = await fundedShopper(server);
    const records = {
      owner,
      claim: await owner.claim(),
      shelfie: await owner.shelfie(),
      payout: await owner.withdraw(),
    };
    records.approved = await owner.earn(100, await server.reviewer());
    const stopped = await server.signIn();
    await addReviewer(server.context.db, stopped.user.email, server.clock.now());
    await setSuspended(
      server.context.db,
      commandActor(),
      { userId: stopped.user.id, isSuspended: true },
      server.clock.now(),
    );
    const closing = await fundedShopper(server);
    await closing.ok('DELETE', '/me', { confirm: 'DELETE' });
    const [method, path] = route.replace(/{\w+}/, aim?.(records)).split(' ');

    const replies = [];
    for (const caller of [server.stranger, await server.signIn(), await server.reviewer(), closing, stopped]) {
      replies.push(await caller.send(method, path, await body?.(records)));
    }
    expect(replies.map((reply) => reply.status)).toEqual([...statuses, suspended]);
    const seenByShopper = JSON.stringify([replies[1].body, replies[4].body]);
    for (const secret of [owner.user.id, records.claim.id, records.payout.id])
      expect(seenByShopper).not.toContain(secret);
  },
);

test('a token that was never issued is no better than none', async () => {
  const server = await useServer();
  expect(await new Client(server.url, 'made-up').send('GET', '/home')).toMatchObject({
    status: 401,
    body: { code: 'unauthorized' },
  });
});
