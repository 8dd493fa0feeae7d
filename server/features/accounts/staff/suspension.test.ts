import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../../platform/time';
import { everythingKeptBy } from '../../../testing/database/storedText';
import { recordsAbout } from '../../records/records';
import { REJECTION, refusal, useDesk } from '../../review/testing/desk';

const change = (reviewer, how, { user }, body?) => reviewer.send('POST', `/review/shoppers/${user.id}/${how}`, body);

test('a suspended shopper signs in and reads, is told whom to ask, and cannot submit, withdraw or delete', async () => {
  const { server, shopper, reviewer } = await useDesk();
  await server.setProgram({ supportEmail: 'help@example.com' });
  await shopper.earn(1000, reviewer);
  await shopper.addBankDetails();
  const sent = await shopper.claimRequest();
  const claim = await shopper.ok('POST', '/claims', sent);
  expect((await change(reviewer, 'suspend', shopper, { note: 'Five aliases.' })).body).toMatchObject({
    suspendedAt: expect.any(String),
    suspensionNote: 'Five aliases.',
  });

  const { email } = shopper.user;
  await server.stranger.ok('POST', '/auth/code', { email });
  const { user } = await server.stranger.ok('POST', '/auth/verify', { email, code: server.mailbox.codeFor(email) });
  expect(user.suspendedAt).toEqual(expect.any(String));
  expect(JSON.stringify(await shopper.ok('GET', '/home'))).not.toContain('Five aliases');
  expect(await shopper.ok('POST', '/claims', sent)).toEqual(claim);

  const requests = [
    ['POST', '/claims', shopper.correctionRequest(claim)],
    ['POST', '/claims', await shopper.claimRequest()],
    ['POST', '/shelfies', await shopper.shelfieRequest()],
    ['POST', '/payouts', { id: randomUUID() }],
    ['DELETE', '/me', { confirm: 'DELETE' }],
  ];
  for (const request of requests) {
    expect(await shopper.send(...request)).toMatchObject(refusal(403, 'suspended', /write to help@example\.com/));
  }
  expect((await change(reviewer, 'restore', shopper)).body).toMatchObject({ suspendedAt: null, suspensionNote: null });
  for (const request of requests) await shopper.ok(...request);
});

test('an unsent payout waits for the restoration, and a repeated suspension is recorded once', async () => {
  const { server, shopper, reviewer, colleague } = await useDesk();
  await shopper.earn(1000, reviewer);
  await shopper.addBankDetails();
  const payout = await shopper.withdraw();
  for (const staff of [colleague, reviewer]) await change(staff, 'suspend', shopper);
  await server.sweep();
  expect(await shopper.ok('POST', '/payouts', { id: payout.id })).toMatchObject({ status: 'requested' });
  expect(server.airwallex.books.transfers()).toEqual([]);

  await change(reviewer, 'restore', shopper);
  server.clock.advance(20 * MINUTE_MS);
  await server.sweep();
  expect(server.airwallex.books.transfers()).toHaveLength(1);
  expect(await recordsAbout(server.context.db, shopper.user.id, 9)).toMatchObject([
    { action: 'restored', actorEmail: 'reviewer@example.com' },
    { action: 'suspended', actorEmail: 'staff@example.com' },
    { action: 'approved' },
  ]);
});

test('the desk suspends neither a reviewer nor an account that is not there', async () => {
  const { reviewer, colleague } = await useDesk();
  expect(await change(reviewer, 'suspend', colleague)).toMatchObject(refusal(422, 'invalid', /operator/));
  expect(await change(reviewer, 'suspend', reviewer)).toMatchObject(refusal(403, 'own_submission'));
  expect(await change(reviewer, 'suspend', { user: { id: randomUUID() } })).toMatchObject(refusal(404, 'not_found'));
  expect((await reviewer.ok('GET', `/review/shoppers/${colleague.user.id}`)).canSuspend).toBe(false);
});

test('an erased account leaves no name or address in a record, a note or a link', async () => {
  const { server, shopper, reviewer } = await useDesk();
  const other = await server.signIn();
  const act = ({ id }, how, body?) => reviewer.ok('POST', `/review/${id}/${how}`, body);
  const claim = await shopper.claim();
  await act(claim, 'reject', { ...REJECTION, note: 'Sorry, Pat Quill.' });
  await act(claim, 'reopen');
  await act(claim, 'approve', { rewardCents: 1, note: 'Less, Pat Quill.' });
  await change(reviewer, 'suspend', shopper, { note: 'Ask pat@example.com.' });
  await change(reviewer, 'restore', shopper);
  await change(reviewer, 'suspend', other, { note: 'Same as PAT QUILL (pat@example.com), not Pat Quillon.' });
  await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });

  const { suspensionNote } = await reviewer.ok('GET', `/review/shoppers/${other.user.id}`);
  expect(suspensionNote).toBe('Same as [erased] ([erased]), not Pat Quillon.');
  expect(await recordsAbout(server.context.db, shopper.user.id, 9)).toHaveLength(5);
  expect(await everythingKeptBy(server)).not.toMatch(/pat quill\W|pat@example/i);
});
