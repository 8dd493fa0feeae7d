import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { expect, test } from 'vitest';

/** From the bottom up. A part imports only from those before it. */
const PARTS = [
  'platform',
  ...['records', 'notices', 'program', 'accounts', 'money', 'photos', 'reading', 'submissions'].map(feature),
  ...['review', 'figures', 'erasure', 'restore'].map(feature),
  'app',
  'commands',
];

function feature(name) {
  return join('features', name);
}

const partOf = (path) => PARTS.find((part) => path.startsWith(part + sep));

const sources = readdirSync('server', { recursive: true })
  .filter((path) => path.endsWith('.ts') && !/\.test\.ts$|testing/.test(path))
  .map((path) => ({ path, part: partOf(path), text: readFileSync(join('server', path), 'utf8') }));

test('every source file is in a known part', () => {
  expect(sources.filter(({ part }) => !part).map(({ path }) => path)).toEqual([]);
});

test("the server's parts import one way, types included", () => {
  const wrongWay = sources.flatMap(({ path, part, text }) =>
    [...text.matchAll(/(?:from |import\()'(\.[^']*)'/g)]
      .map(([, target]) => partOf(join(dirname(path), target)))
      .filter((imported) => PARTS.indexOf(imported) > PARTS.indexOf(part))
      .map((imported) => `${path} imports ${imported}`),
  );
  expect(wrongWay).toEqual([]);
});

test('each table is written by one part', () => {
  const writers = new Map();
  for (const { part, text } of sources.filter(({ path }) => !/migrations|standIn/.test(path))) {
    const writes = /\b(?:insertInto|updateTable|deleteFrom)\('(\w+)|`\s*(?:insert into|update|delete from) "?(\w+)/g;
    for (const [, built, written] of text.matchAll(writes)) {
      writers.set(built ?? written, new Set(writers.get(built ?? written)).add(part));
    }
  }
  expect(writers.get('ledger')).toEqual(new Set([feature('money')]));
  expect([...writers].filter(([, parts]) => parts.size > 1)).toEqual([]);
});
