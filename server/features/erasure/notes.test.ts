import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../platform/time';
import { everythingKeptBy } from '../../testing/database/storedText';
import { changeAddress } from '../accounts/changeAddress';
import { commandActor } from '../records/records';
import { REJECTION, useDesk } from '../review/testing/desk';

async function useNotes() {
  const desk = await useDesk();
  const { server, reviewer } = desk;
  return {
    ...desk,
    erase: (account) => account.ok('DELETE', '/me', { confirm: 'DELETE' }),
    /** Suspends a new account, and gives a way to read its note again. */
    async suspendWith(note) {
      const path = `/review/shoppers/${(await server.signIn()).user.id}`;
      await reviewer.ok('POST', `${path}/suspend`, { note });
      return async () => (await reviewer.ok('GET', path)).suspensionNote;
    },
  };
}

test("an erased address leaves the notes on others' decisions too, whatever the account's address was then", async () => {
  const { server, shopper, reviewer, erase } = await useNotes();
  const moved = await server.signIn('jo.b+shop@gmail.com');
  const [rejected, lowered] = [await shopper.claim(), await shopper.claim()];
  await reviewer.ok('POST', `/review/${rejected.id}/reject`, { ...REJECTION, note: 'Jo.B+shop@gmail.com sent it.' });
  await reviewer.ok('POST', `/review/${lowered.id}/approve`, { rewardCents: 1, note: 'Shared with jo@example.org.' });
  const change = { userId: moved.user.id, from: moved.user.email, to: 'jo@example.org' };
  await changeAddress(server.context.db, commandActor(), change, server.clock.now());
  await erase(await server.signIn(change.to));

  expect((await shopper.ok('GET', `/claims/${rejected.id}`)).rejectNote).toBe('[erased] sent it.');
  expect((await shopper.ok('GET', `/claims/${lowered.id}`)).approvalNote).toBe('Shared with [erased].');
  expect(await everythingKeptBy(server)).not.toMatch(/shop@gmail|job@gmail|jo@example/i);
});

test("an erasure leaves other people's addresses, everyday words, and notes older than the account", async () => {
  const { server, erase, suspendWith } = await useNotes();
  const older = await suspendWith('Same bank account as before.');
  server.clock.advance(MINUTE_MS);
  const alias = await server.signIn('pat+1@example.com', { displayName: 'Will' });
  const latecomer = await server.signIn(undefined, { displayName: 'bank account' });
  const others = 'pat@example.com, jo.pat+1@example.com and pat+1@example.com.au will be asked.';
  const newer = await suspendWith(`Will (pat+1@example.com), ${others}`);
  for (const account of [alias, latecomer]) await erase(account);

  expect(await older()).toBe('Same bank account as before.');
  expect(await newer()).toBe(`[erased] ([erased]), ${others}`);
});

test('a full name leaves the notes to other shoppers, and a name made of everyday words takes none', async () => {
  const { server, shopper, reviewer, erase } = await useNotes();
  const names = ['Élise de Vries', 'sam stone', 'the date', 'The'];
  const accounts = await Promise.all(names.map((displayName) => server.signIn(undefined, { displayName })));
  const notes = ['Élise de Vries sent it.', 'Shared with Sam Stone.', 'The date differs from the date on the pack.'];
  const claims = [await shopper.claim(), await shopper.claim(), await shopper.claim()];
  for (const [at, { id }] of claims.entries()) {
    await reviewer.ok('POST', `/review/${id}/reject`, { ...REJECTION, note: notes[at] });
  }
  for (const account of accounts) await erase(account);

  const kept = await Promise.all(claims.map(async ({ id }) => (await shopper.ok('GET', `/claims/${id}`)).rejectNote));
  expect(kept).toEqual(['[erased] sent it.', 'Shared with [erased].', notes[2]]);
  expect(await everythingKeptBy(server)).not.toMatch(/de Vries|Sam Stone/i);
});

test('accounts that one note names, erased at once, all leave it', async () => {
  const { server, erase, suspendWith } = await useNotes();
  const accounts = await Promise.all(Array.from({ length: 8 }, () => server.signIn()));
  const note = await suspendWith(accounts.map(({ user }) => user.email).join(' '));
  await Promise.all(accounts.map(erase));
  expect(await note()).toBe(accounts.map(() => '[erased]').join(' '));
});

test("the operator's note on a settlement loses the name and address, and keeps the rest", async () => {
  const { server, shopper, erase } = await useNotes();
  const { db } = server.context;
  const note = 'Written off for Pat Quill (pat@example.com), ticket 12';
  const settlement = { id: 'a', userId: shopper.user.id, amountCents: 0, note, createdAt: shopper.user.createdAt };
  await db.insertInto('settlements').values(settlement).execute();
  await erase(shopper);
  expect(await db.selectFrom('settlements').select('note').execute()).toEqual([
    { note: 'Written off for [erased] ([erased]), ticket 12' },
  ]);
});
