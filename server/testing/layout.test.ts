import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';
import { expect, test } from 'vitest';

/** From the bottom up. A part imports only from the rows before its own. */
const LAYERS = [
  ['time', 'hash', 'log', 'operatorError', 'drawn'],
  ['settings', 'dotEnv', 'database', 'sweepWatch'],
  ['services', 'http'],
  ['workers'],
  ['context'],
  ['records', 'notices'],
  ['users', 'usage'],
  ['program'],
  ['ledger'],
  ['auth', 'health'],
  ['photos', 'payouts', 'passkeys'],
  ['reading'],
  ['submissions'],
  ['review', 'accounts'],
  ['operator'],
  ['app', 'sweeps'],
  ['startServer'],
  ['demo', 'check'],
  ['admin'],
  ['cli'],
];

const partOf = (path) => path.split(sep)[0].replace(/\.ts$/, '');
const layerOf = (part) => LAYERS.findIndex((parts) => parts.includes(part));

test("the server's folders import one way, types included", () => {
  const sources = readdirSync('server', { recursive: true }).filter(
    (path) => path.endsWith('.ts') && !/\.test\.ts$|testing/.test(path),
  );
  const wrongWay = sources.flatMap((path) => {
    const part = partOf(path);
    expect(layerOf(part), `${part} needs a row`).not.toBe(-1);
    return [...readFileSync(join('server', path), 'utf8').matchAll(/(?:from |import\()'(\.[^']*)'/g)]
      .map(([, target]) => partOf(relative('server', join('server', dirname(path), target))))
      .filter((imported) => imported !== part && layerOf(imported) >= layerOf(part))
      .map((imported) => `${path} imports ${imported}`);
  });
  expect(wrongWay).toEqual([]);
});
