import { Migrator } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../../app/openDatabase';
import { Account } from '../../../testing/account';
import { useStorage } from '../../../testing/database/useDatabase';
import { useServer } from '../../../testing/useServer';
import { sha256 } from '../../hash';
import { readStorageSettings } from '../../settings/settings';
import { MINUTE_MS, shifted } from '../../time';
import { MIGRATIONS } from '.';

test("the first release's codes, tries, sessions, look-alike zones and minimum of 0 all work", async () => {
  const environment = await useStorage();
  const old = connect(readStorageSettings(environment));
  onTestFinished(() => old.destroy());
  await new Migrator({ db: old, provider: { getMigrations: async () => MIGRATIONS } }).migrateTo('0001-first-release');

  const [createdAt, expiresAt] = [new Date().toISOString(), shifted(new Date(), 10 * MINUTE_MS)];
  const passcode = { salt: 'salt', codeHash: sha256('salt123456'), expiresAt };
  const amounts = {
    rewardPercent: 20,
    rewardCapCents: 300,
    shelfieRewardCents: 25,
    eligibilityDays: 3,
    maxClaimsPerDay: 10,
  };
  const stored = {
    installation: { id: 'installation', mode: 'trial' },
    program: { id: 'program', startDate: '2020-01-01', endDate: '2099-01-01', ...amounts, minPayoutCents: 0 },
    users: { id: 'shopper', email: 'shopper@example.com', timeZone: 'Asia/\u212Aolkata', createdAt },
    sessions: { tokenHash: sha256('token'), userId: 'shopper', expiresAt },
    passcodes: [
      { ...passcode, email: 'shopper@example.com', triesLeft: 1 },
      { ...passcode, email: 'spent@example.com', triesLeft: 0 },
    ],
  };
  for (const [table, rows] of Object.entries(stored)) await old.insertInto(table).values(rows).execute();

  const server = await useServer({ environment });
  const verify = (email) => server.stranger.send('POST', '/auth/verify', { email, code: '123456' });
  expect((await verify('spent@example.com')).status).toBe(401);
  const { user } = (await verify('shopper@example.com')).body;
  expect(user).toMatchObject({ id: 'shopper', timeZone: 'Asia/Kolkata' });
  const shopper = new Account(server.url, 'token', user);
  await shopper.claim();
  expect((await shopper.ok('GET', '/home')).program.minPayoutCents).toBe(1);
});
