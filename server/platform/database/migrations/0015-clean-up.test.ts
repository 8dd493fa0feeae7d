import { Migrator } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../../app/openDatabase';
import { useStorage } from '../../../testing/database/useDatabase';
import { useServer } from '../../../testing/useServer';
import { readStorageSettings } from '../../settings/settings';
import { MIGRATIONS } from '.';

test('the photos, closed accounts and beneficiaries that 0.2.0 left waiting all go', async () => {
  const environment = await useStorage();
  const old = connect(readStorageSettings(environment));
  onTestFinished(() => old.destroy());
  await new Migrator({ db: old, provider: { getMigrations: async () => MIGRATIONS } }).migrateTo('0010-figures');
  const createdAt = new Date().toISOString();
  const stored = {
    users: { id: 'closing', email: 'closing@example.com', createdAt, deletionRequestedAt: createdAt },
    photos: { key: '0123ab', imageHash: 'hash', createdAt },
    retiredBeneficiaries: { id: 'retired', userId: 'closing' },
  };
  for (const [table, row] of Object.entries(stored)) await old.insertInto(table).values(row).execute();

  const server = await useServer({ environment });
  const { db, photoStore } = server.context;
  await photoStore.write('0123ab', Buffer.from('a photo'));
  await server.sweep();
  expect(await photoStore.read('0123ab')).toBeUndefined();
  expect(await db.selectFrom('users').select('email').where('id', '=', 'closing').execute()).toEqual([{ email: null }]);
  expect(server.airwallex.callCount('deleteBeneficiary')).toBe(1);
});
