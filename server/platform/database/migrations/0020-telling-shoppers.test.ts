import { Migrator } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../../app/openDatabase';
import { useDatabase, useStorage } from '../../../testing/database/useDatabase';
import { readStorageSettings } from '../../settings/settings';
import { MIGRATIONS } from '.';

test("the upgrade finds living accounts' former addresses, and the payouts that had been paid before", async () => {
  const environment = await useStorage();
  const old = connect(readStorageSettings(environment));
  onTestFinished(() => old.destroy());
  await new Migrator({ db: old, provider: { getMigrations: async () => MIGRATIONS } }).migrateTo('0010-figures');
  await old.insertInto('installation').values({ id: 'installation', mode: 'trial' }).execute();

  for (const [id, deletedAt, failureReason] of [
    ['living', null, 'An earlier payout had already sent this money, or part of it.'],
    ['erased', '2020', 'Account closed'],
  ]) {
    await old.insertInto('users').values({ id, createdAt: '', deletedAt }).execute();
    const note = `from ${id}@example.com to new@example.com`;
    const record = { id, userId: id, at: '', actorLogin: 'operator', action: 'address_changed', note };
    await old.insertInto('records').values(record).execute();
    const payout = { id, userId: id, amountCents: 1200, status: 'failed', createdAt: '', checkCount: 0, failureReason };
    await old.insertInto('payouts').values(payout).execute();
  }

  const db = await useDatabase(environment);
  const rows = (table) => db.selectFrom(table).selectAll().execute();
  expect(await rows('formerAddresses')).toEqual([{ email: 'living@example.com', userId: 'living' }]);
  expect(await rows('repayments')).toEqual([{ subjectId: 'living', amountCents: 1200 }]);
});
