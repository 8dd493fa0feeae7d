import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

test('src holds App.tsx and the four folders', () => {
  const entries = readdirSync('src').filter((name) => !name.startsWith('.') && name !== 'App.test.tsx');
  expect(entries.sort()).toEqual(['App.tsx', 'components', 'screens', 'store', 'utils']);
});

/** Lints these files in a scratch project with this project's rules, and gives the linter's report. */
function lint(files) {
  const project = mkdtempSync(join(tmpdir(), 'layout-'));
  onTestFinished(() => rmSync(project, { recursive: true }));
  copyFileSync('biome.json', join(project, 'biome.json'));
  for (const [file, source] of Object.entries(files)) {
    mkdirSync(dirname(join(project, file)), { recursive: true });
    writeFileSync(join(project, file), source);
  }
  const { stderr } = spawnSync(resolve('node_modules/.bin/biome'), ['lint', '--vcs-enabled=false'], {
    cwd: project,
    encoding: 'utf8',
  });
  expect(stderr).toContain('Checked');
  return stderr;
}

function isRefused(file, imported) {
  const source = `import { thing } from '${imported}';\n\nexport const same = thing;\n`;
  return lint({ [file]: source }).includes('noRestrictedImports');
}

test.each(['src/store', 'server/features/money'])(
  'in %s an import circle is refused, even one of types alone',
  (folder) => {
    const outer = { [`${folder}/outer.ts`]: "import type { Inner } from './inner';\n\nexport type Outer = Inner[];\n" };
    const withInner = (source) => lint({ ...outer, [`${folder}/inner.ts`]: source });
    expect(withInner('export type Inner = string;\n')).not.toContain('noImportCycles');
    expect(withInner("import type { Outer } from './outer';\n\nexport type Inner = { outer: Outer };\n")).toContain(
      'noImportCycles',
    );
  },
);

test.each([
  ['src/App.tsx', './screens/HomeScreen', '../server/settings'],
  ['src/screens/Flow/Step.tsx', '../../store/api', '../../App'],
  ['src/screens/Home.tsx', '../components/Button', '../../server/settings'],
  ['src/components/Button.tsx', '../utils/domain/money', '../store/api'],
  ['src/components/Button.tsx', 'react-native', 'react-redux'],
  ['src/components/Button.tsx', './Text', '../screens/routes'],
  ['src/store/api.ts', '../utils/settings', '../components/Button'],
  ['src/utils/settings.ts', 'axios', '../store/api'],
  ['src/utils/domain/limits.ts', 'zod', 'axios'],
  ['src/utils/domain/limits.ts', './schemas/program', '../settings'],
  ['src/utils/domain/money/rewards.ts', 'zod', 'axios'],
  ['src/utils/domain/money/rewards.ts', '../limits', '../../settings'],
  ['src/utils/domain/schemas/home.ts', '../money/money', '../../device/settings'],
  ['server/app/buildApp.ts', '../../src/utils/domain/schemas/account', '../../src/utils/settings'],
])('%s may import %s and not %s', (file, allowed, refused) => {
  expect([isRefused(file, allowed), isRefused(file, refused)]).toEqual([false, true]);
});
