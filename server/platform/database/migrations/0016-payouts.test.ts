import { Migrator, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../../app/openDatabase';
import { useDatabase, useStorage } from '../../../testing/database/useDatabase';
import { readStorageSettings } from '../../settings/settings';
import { MIGRATIONS } from '.';

test('the upgrade finds the bank accounts that payouts can be tied to, and names the installation by its age', async () => {
  const environment = await useStorage();
  const old = connect(readStorageSettings(environment));
  onTestFinished(() => old.destroy());
  await new Migrator({ db: old, provider: { getMigrations: async () => MIGRATIONS } }).migrateTo('0010-figures');
  await sql`update kysely_migration set "timestamp" = '2020-01-01T00:00:00.000Z' where name like '0001%'`.execute(old);
  await old.insertInto('installation').values({ id: 'installation', mode: 'trial' }).execute();

  const accounts = {
    typed: { keys: ['a'], paidTo: null },
    paid: { keys: ['a'], paidTo: { beneficiaryId: 'current' } },
    'saved again': { keys: ['a'], paidTo: { beneficiaryId: 'former', accountLast4: '0123' } },
    changed: { keys: ['a', 'b'], paidTo: { beneficiaryId: 'former', accountLast4: '9999' } },
  };
  for (const [id, { keys, paidTo }] of Object.entries(accounts)) {
    await old
      .insertInto('users')
      .values({ id, createdAt: '', payoutAccountId: 'current', payoutLast4: '0123' })
      .execute();
    await old
      .insertInto('linkKeys')
      .values(keys.map((linkKey) => ({ linkKey, userId: id, kind: 'bank' })))
      .execute();
    const payout = { id, userId: id, amountCents: 1, status: 'paid', createdAt: '', checkCount: 0, ...paidTo };
    if (paidTo) await old.insertInto('payouts').values(payout).execute();
  }

  const db = await useDatabase(environment);
  const paid = await db.selectFrom('linkKeys').select('userId').where('isPaidTo', '=', 1).orderBy('userId').execute();
  expect(paid).toEqual([{ userId: 'paid' }, { userId: 'saved again' }]);
  expect(await db.selectFrom('installationName').selectAll().execute()).toEqual([{ name: '2020-01-01T00:00:00.000Z' }]);
});
