import { Migrator } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../../app/openDatabase';
import { MIGRATIONS } from '../../../platform/database/migrations';
import { readStorageSettings } from '../../../platform/settings/settings';
import { useDatabase, useStorage } from '../../../testing/database/useDatabase';
import { newReviewer, REJECTION, refusal, useDesk } from '../../review/testing/desk';
import { mailboxKey } from './links';

const MAILBOXES = {
  'staff+1@example.com': 'staff@example.com',
  'staff+a+b.c@example.com': 'staff@example.com',
  'first.last@example.com': 'first.last@example.com',
  'f.irst.last+x.y@gmail.com': 'firstlast@gmail.com',
  'first.last@googlemail.com': 'firstlast@gmail.com',
  'first.last@notgmail.com': 'first.last@notgmail.com',
  '+15551234@example.com': '+15551234@example.com',
};

test.each(Object.entries(MAILBOXES))('mail to %s arrives at %s', (email, mailbox) => {
  expect(mailboxKey(email)).toBe(mailbox);
});

test('the upgrade gives each account the same key', async () => {
  const environment = await useStorage();
  const old = connect(readStorageSettings(environment));
  onTestFinished(() => old.destroy());
  await new Migrator({ db: old, provider: { getMigrations: async () => MIGRATIONS } }).migrateTo('0001-first-release');
  const users = [...Object.keys(MAILBOXES), null].map((email) => ({ id: email ?? 'erased', email, createdAt: '' }));
  await old.insertInto('users').values(users).execute();
  await old.insertInto('installation').values({ id: 'installation', mode: 'trial' }).execute();

  const keys = await (await useDatabase(environment)).selectFrom('linkKeys').selectAll().execute();
  expect(Object.fromEntries(keys.map(({ userId, linkKey }) => [userId, linkKey]))).toEqual(MAILBOXES);
});

test('staff@ cannot approve staff+1@, and another reviewer sees the link', async () => {
  const { server, reviewer, colleague } = await useDesk();
  const alias = await server.signIn('staff+1@example.com');
  const [pending, decided] = [await alias.claim(), await alias.earn(80, reviewer)];
  for (const [path, body] of [
    [`${pending.id}/approve`],
    [`${pending.id}/reject`, REJECTION],
    [`${decided.id}/reopen`],
    [`shoppers/${alias.user.id}/restore`],
  ]) {
    expect(await colleague.send('POST', `/review/${path}`, body)).toMatchObject(
      refusal(403, 'own_submission', /linked/),
    );
  }
  expect(await colleague.ok('POST', '/review/next')).toEqual({ id: null });
  expect(await colleague.ok('GET', `/review/${pending.id}`)).toMatchObject({ canDecide: false });
  expect((await colleague.ok('GET', '/review/queue')).items).toMatchObject([{ canDecide: false, hold: null }]);

  expect(await reviewer.ok('GET', `/review/${pending.id}`)).toMatchObject({
    canDecide: true,
    warnings: [{ code: 'linked_account', message: 'This account is linked to 1 other account, by a mailbox.' }],
    shopper: { linkedCount: 1, linkedAccounts: [{ email: 'staff@example.com', by: ['mailbox'] }] },
  });
  await reviewer.approve(pending);
  expect([await alias.balances(), await colleague.balances()]).toMatchObject([
    { availableCents: 160 },
    { availableCents: 0 },
  ]);
});

test('dots part two mailboxes anywhere but at Gmail', async () => {
  const { server } = await useDesk();
  const nextFor = async (host) => {
    const { id } = await (await server.signIn(`a.b@${host}`)).claim();
    return (await (await newReviewer(server, `ab@${host}`)).ok('POST', '/review/next')).id === id;
  };
  expect([await nextFor('example.com'), await nextFor('gmail.com')]).toEqual([true, false]);
});
