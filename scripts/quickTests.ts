import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Whatever comes to import one of these needs a server, a database, a child process or a model. */
const SLOW = [
  'server/app/openDatabase.ts',
  'server/features/reading/text/models/onnxGraph.ts',
  'server/platform/workers/child.ts',
  'server/testing/command.ts',
].map((path) => join(path));

const IMPORT = /^(?:import|export) (?!type )(?:[^;']*from )?'(\.[^']*)'/gm;

const verdicts = new Map<string, boolean>();

/** The linter refuses import circles, so this ends. */
function isSlow(file: string): boolean {
  const known = verdicts.get(file);
  if (known !== undefined) return known;
  const imported = [...readFileSync(file, 'utf8').matchAll(IMPORT)].flatMap(
    ([, target = '']) => ['.ts', '/index.ts'].map((end) => join(dirname(file), target + end)).find(existsSync) ?? [],
  );
  const verdict = SLOW.includes(file) || imported.some(isSlow);
  verdicts.set(file, verdict);
  return verdict;
}

const missing = SLOW.filter((file) => !existsSync(file));
if (missing.length > 0) throw new Error(`These have moved: ${missing.join(', ')}`);

const quick = ['server', 'src', 'scripts']
  .flatMap((root) => readdirSync(root, { recursive: true, encoding: 'utf8' }).map((path) => join(root, path)))
  .filter((path) => /(?<!\.phone)\.test\.ts$/.test(path) && !isSlow(path));

const vitest = ['node_modules/vitest/vitest.mjs', 'run', ...quick, ...process.argv.slice(2)];
process.exit(spawnSync(process.execPath, vitest, { stdio: 'inherit' }).status ?? 1);
