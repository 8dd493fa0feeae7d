import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

test('src holds App.tsx and the four folders', () => {
  const entries = readdirSync('src').filter((name) => !name.startsWith('.') && name !== 'App.test.tsx');
  expect(entries.sort()).toEqual(['App.tsx', 'components', 'screens', 'store', 'utils']);
});

/** Lints one import, in a scratch project with this project's rules. */
function isRefused(file, imported) {
  const project = mkdtempSync(join(tmpdir(), 'layout-'));
  onTestFinished(() => rmSync(project, { recursive: true }));
  copyFileSync('biome.json', join(project, 'biome.json'));
  mkdirSync(dirname(join(project, file)), { recursive: true });
  writeFileSync(join(project, file), `import { thing } from '${imported}';\n\nexport const same = thing;\n`);
  const { stderr } = spawnSync(resolve('node_modules/.bin/biome'), ['lint', '--vcs-enabled=false'], {
    cwd: project,
    encoding: 'utf8',
  });
  expect(stderr).toContain('Checked');
  return stderr.includes('noRestrictedImports');
}

test.each([
  ['src/App.tsx', './screens/HomeScreen', '../server/settings'],
  ['src/screens/Flow/Step.tsx', '../../store/api', '../../App'],
  ['src/screens/Home.tsx', '../components/Button', '../../server/settings'],
  ['src/components/Button.tsx', '../utils/domain/money', '../store/api'],
  ['src/components/Button.tsx', 'react-native', 'react-redux'],
  ['src/components/Button.tsx', './Text', '../screens/routes'],
  ['src/store/api.ts', '../utils/settings', '../components/Button'],
  ['src/utils/settings.ts', 'axios', '../store/api'],
  ['src/utils/domain/money.ts', 'zod', 'axios'],
  ['src/utils/domain/money.ts', './schemas/program', '../settings'],
  ['src/utils/domain/schemas/home.ts', '../money', '../../settings'],
  ['server/auth/guard.ts', '../../src/utils/domain/schemas/account', '../../src/utils/settings'],
])('%s may import %s and not %s', (file, allowed, refused) => {
  expect([isRefused(file, allowed), isRefused(file, refused)]).toEqual([false, true]);
});
