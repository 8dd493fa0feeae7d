import { Migrator } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../../app/openDatabase';
import { useStorage } from '../../../testing/database/useDatabase';
import { readStorageSettings } from '../../settings/settings';
import { MIGRATIONS } from '.';

const on = (day) => `2027-03-0${day}T12:00:00.000Z`;

test('claims that 0.2.0 left open to correction get the terms of the day when they were sent', async () => {
  const db = connect(readStorageSettings(await useStorage()));
  onTestFinished(() => db.destroy());
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  await migrator.migrateTo('0010-figures');
  const sent = { kind: 'claim', userId: 'shopper', rewardCents: 1, localDate: '', storeName: '', storeKey: '' };
  const listed = { productName: '', itemCount: 1 };
  const others = { shelfieRewardCents: 25, eligibilityDays: 3, minPayoutCents: 1000, maxClaimsPerDay: 10 };
  const stored = {
    users: { id: 'shopper', email: 'shopper@example.com', createdAt: on(1) },
    program: { id: 'program', startDate: '', endDate: '', rewardPercent: 5, rewardCapCents: 150, ...others },
    submissions: [
      { ...sent, ...listed, id: 'a', status: 'pending', submittedAt: on(2) },
      { ...sent, ...listed, id: 'b', status: 'rejected', submittedAt: on(4) },
      { ...sent, ...listed, id: 'c', status: 'pending', submittedAt: on(6) },
    ],
    records: [
      { at: on(1), detail: 'rewardPercent none to 20, rewardCapCents none to 300' },
      { at: on(3), detail: 'rewardPercent 20 to 10' },
      { at: on(5), detail: 'endDate 2027-04-01 to 2027-05-01, rewardPercent 10 to 5, rewardCapCents 300 to 150' },
    ].map((change) => ({ id: change.at, action: 'terms_changed', ...change })),
  };
  for (const [table, rows] of Object.entries(stored)) await db.insertInto(table).values(rows).execute();

  expect((await migrator.migrateToLatest()).error).toBeUndefined();
  expect(
    await db.selectFrom('submissions').select(['rewardPercent', 'rewardCapCents']).orderBy('id').execute(),
  ).toEqual([
    { rewardPercent: 20, rewardCapCents: 300 },
    { rewardPercent: 10, rewardCapCents: 300 },
    { rewardPercent: 5, rewardCapCents: 150 },
  ]);
});
