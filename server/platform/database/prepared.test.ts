import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useDatabase, useStorage } from '../../testing/database/useDatabase';
import { inOneTrip, prepared } from './prepared';

const counts = (db) => db.selectFrom('usageCounts').select('key').orderBy('key');
const row = (key) => ({ key, used: 1, resetsAt: '' });

test('each call binds its own values, whatever the order of its keys and the length of its arrays', async () => {
  const db = await useDatabase(await useStorage());
  const insert = prepared((db, { rows }) => db.insertInto('usageCounts').values(rows));
  await insert(db, { rows: [row('a')] });
  await insert(db, { rows: [{ resetsAt: '', used: 2, key: 'b' }] });
  await insert(db, { rows: [row('c'), row('d')] });
  const select = prepared((db, { keys, used }) => counts(db).where('key', 'in', keys).where('used', '=', used));
  expect(await select(db, { keys: ['a', 'b'], used: 2 })).toEqual([{ key: 'b' }]);
  expect(await select(db, { used: 1, keys: ['a', 'b', 'd'] })).toEqual([{ key: 'a' }, { key: 'd' }]);
});

test('statements sent in one trip run in order, and the first failure takes them all back', async () => {
  const db = await useDatabase(await useStorage());
  const insert = prepared((db, given) => db.insertInto('usageCounts').values(given));
  const select = prepared(counts);
  const together = (work) => db.transaction().execute((trx) => inOneTrip(...work(trx)));
  expect(await together((trx) => [select(trx, {}), insert(trx, row('a')), select(trx, {})])).toEqual([
    [],
    [],
    [{ key: 'a' }],
  ]);

  const late = (trx) =>
    insert(trx, row('b'))
      .then(() => select(trx, {}))
      .then(() => insert(trx, row('c')));
  await expect(together((trx) => [late(trx), insert(trx, row('a')), insert(trx, row('d'))])).rejects.toThrow(/unique/i);
  expect(await select(db, {})).toEqual([{ key: 'a' }]);
});

test('bytes are one value', async () => {
  const db = await useDatabase(await useStorage());
  const measure = prepared((db, { bytes }) => db.selectNoFrom(sql`length(cast(${bytes} as text))`.as('length')));
  const [[short], [long]] = [
    await measure(db, { bytes: Buffer.from('a') }),
    await measure(db, { bytes: Buffer.from('abc') }),
  ];
  expect(long.length).toBeGreaterThan(short.length);
});

test.each([
  ['a nested array', (db, { of }) => counts(db).where('key', 'in', of.keys), { of: { keys: ['a'] } }],
  ['$if', (db, { only }) => counts(db).$if(only, (query) => query.where('used', '=', 1)), { only: true }],
  ['a branch', (db, { key }) => (key ? counts(db).where('key', '=', key) : counts(db)), { key: 'a' }],
  ['a default', (db, { key }) => counts(db).where('key', '=', key ?? 'a'), { key: 'b' }],
  ['a sum', (db, { used }) => counts(db).where('key', '=', used + 1), { used: 1 }],
  ['joined text', (db, { key }) => counts(db).where('key', 'like', `${key}%`), { key: 'a' }],
  ['a property', (db, { key }) => counts(db).where('used', '=', key.length ?? 0), { key: 'a' }],
])('%s is refused', async (_, build, params) => {
  const db = await useDatabase(await useStorage());
  await expect(prepared(build)(db, params)).rejects.toThrow('A prepared query cannot');
});

test.each([
  ['one more key', { displayName: 'B', role: 'reviewer' }],
  ['one fewer', {}],
  ['another key', { role: 'reviewer' }],
  ['undefined', { displayName: undefined }],
  ['an object for a value', { displayName: { first: 'B' } }],
])('a later call with %s is refused', async (_, changes) => {
  const db = await useDatabase(await useStorage());
  const update = prepared((db, given) => db.updateTable('users').set(given));
  await update(db, { displayName: 'A' });
  await expect(update(db, changes)).rejects.toThrow('A prepared query cannot');
});

test('no prepared query of the server uses $if, whose condition could compare a parameter unnoticed', () => {
  const declarations = readdirSync('server', { recursive: true })
    .filter((path) => /(?<!\.test)\.ts$/.test(path))
    .flatMap((path) => readFileSync(join('server', path), 'utf8').split(/\n\n(?=\S)/))
    .filter((declaration) => declaration.includes('prepared('));
  expect(declarations).not.toEqual([]);
  expect(declarations.filter((declaration) => declaration.includes('.$if('))).toEqual([]);
});
