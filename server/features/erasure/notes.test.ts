import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../platform/time';
import { everythingKeptBy } from '../../testing/database/storedText';
import { uniquePhoto } from '../../testing/inputs/fixtures';
import { changeAddress } from '../accounts/staff/changeAddress';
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
  await reviewer.approve(lowered, { rewardCents: 1, note: 'Shared with jo@example.org.' });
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

describe('names', () => {
  async function useNames(displayName) {
    const notes = await useNotes();
    const { server, shopper, reviewer } = notes;
    const leaver = await server.signIn('sam@example.com', { displayName });
    return {
      ...notes,
      leaver,
      async rename(name, afterMs = MINUTE_MS) {
        server.clock.advance(afterMs);
        await leaver.ok('PATCH', '/me', { displayName: name });
      },
      /** Rejects a claim of another shopper, and gives a way to read its note as they do. */
      async rejectWith(note, changes, owner = shopper) {
        const { id } = await owner.claim(changes);
        await reviewer.ok('POST', `/review/${id}/reject`, { ...REJECTION, note });
        return async () => (await owner.ok('GET', `/claims/${id}`)).rejectNote;
      },
    };
  }

  test('a former name leaves notes that were written before the change and after it', async () => {
    const { server, leaver, erase, rename, rejectWith } = await useNames('Sam Stone');
    const before = await rejectWith('Sam Stone sent it.');
    await rename('Sam Rivers');
    await rename('Nobody Special');
    const after = await rejectWith('Sam Stone, or Sam Rivers.');
    await erase(leaver);
    expect([await before(), await after()]).toEqual(['[erased] sent it.', '[erased], or [erased].']);
    expect(await everythingKeptBy(server)).not.toMatch(/Stone|Rivers|Nobody Special/);
  });

  test('few of many names are kept, and those are the ones that staff can have seen', async () => {
    const { server, leaver, erase, rename, rejectWith } = await useNames('Sam Stone');
    await rename('Brief Alias', DAY_MS);
    const brief = await rejectWith('Brief Alias sent it.');
    await rename('Whole Foods', SECOND_MS);
    await rename('Name Zero', SECOND_MS);
    for (let count = 1; count < 30; count++) await rename(`Name ${count}`);
    const later = await rejectWith('Sam Stone got it at Whole Foods.');
    expect((await server.context.db.selectFrom('heldNames').selectAll().execute()).length).toBeLessThan(10);
    await erase(leaver);
    expect([await brief(), await later()]).toEqual(['[erased] sent it.', '[erased] got it at Whole Foods.']);
  });

  test('a name takes nothing that was written before it was chosen, nor a store, nor everyday words', async () => {
    const { leaver, erase, rename, rejectWith, suspendWith } = await useNames('bank account');
    const texts = ['Ask Acme Dairy.', 'Not from Fresh Mart.', 'Please send it to Support'];
    const notes = [await rejectWith(texts[0])];
    for (const name of ['Acme Dairy', 'Fresh Mart', texts[2]]) await rename(name);
    notes.push(await rejectWith(texts[1], { receipt: { storeName: 'Fresh Mart' } }), await rejectWith(texts[2]));
    notes.push(await suspendWith('Same bank account as before.'));
    await erase(leaver);
    expect(await Promise.all(notes.map((read) => read()))).toEqual([...texts, 'Same bank account as before.']);
  });

  test('a first or last name alone leaves the notes on twins, shared photos and linked accounts, and no others', async () => {
    const { server, shopper, leaver, erase, rejectWith } = await useNames('sam stone');
    const photo = await uniquePhoto();
    const own = await leaver.claim({ items: [{ datePhotoKey: await leaver.upload(photo) }] });
    const notes = [
      await rejectWith("Sam sent it. See Sam's, not Samantha's.", { receipt: { totalCents: own.receipt.totalCents } }),
      await rejectWith('Ms Stone sent this stone fruit.', { items: [{ datePhotoKey: await shopper.upload(photo) }] }),
      await rejectWith('You are Sam.', {}, await server.signIn('sam+2@example.com')),
      await rejectWith('Sam will call you.'),
    ];
    await erase(leaver);
    expect(await Promise.all(notes.map((read) => read()))).toEqual([
      "[erased] sent it. See [erased]'s, not Samantha's.",
      'Ms [erased] sent this stone fruit.',
      'You are [erased].',
      'Sam will call you.',
    ]);
  });

  test('a name that was never recorded is known by the address beside it, also in a note without a record', async () => {
    const { server, leaver, erase, rejectWith } = await useNames('Nobody Special');
    const notes = [await rejectWith('Sent by Sam Stone (sam@example.com).'), await rejectWith('Sam Stone again.')];
    await server.context.db.deleteFrom('records').execute();
    await erase(leaver);
    expect([await notes[0](), await notes[1]()]).toEqual(['Sent by [erased] ([erased]).', '[erased] again.']);
  });

  test('a former address that another account has taken leaves the notes from before it was given up', async () => {
    const { server, leaver, erase, rejectWith } = await useNames('Sam Stone');
    const before = await rejectWith('sam@example.com sent it.');
    const change = { userId: leaver.user.id, from: 'sam@example.com', to: 'moved@example.com' };
    await changeAddress(server.context.db, commandActor(), change, server.clock.now());
    server.clock.advance(MINUTE_MS);
    await server.signIn(change.from);
    const after = await rejectWith('sam@example.com sent it.');
    await erase(await server.signIn(change.to));
    expect([await before(), await after()]).toEqual(['[erased] sent it.', 'sam@example.com sent it.']);
  });
});
