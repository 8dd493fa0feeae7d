import { execFile } from 'node:child_process';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '../../scripts/expoCli';
import { BUILD_ENVIRONMENT } from './webBuild';

const run = promisify(execFile);

/** False in a shallow clone, or a copy with no history. */
export function hasCommit(commit: string): Promise<boolean> {
  return run('git', ['cat-file', '-e', commit], { cwd: PROJECT_ROOT }).then(
    () => true,
    () => false,
  );
}

/** Builds the web app of an earlier commit with today's packages, and lends its folder to `use`. */
export async function withEarlierWebBuild(commit: string, use: (webDir: string) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(path.join(tmpdir(), 'earlier-release-'));
  try {
    const archive = path.join(folder, 'source.tar');
    await run('git', ['archive', '--output', archive, commit], { cwd: PROJECT_ROOT });
    await run('tar', ['-xf', archive], { cwd: folder });
    await symlink(path.join(PROJECT_ROOT, 'node_modules'), path.join(folder, 'node_modules'));
    const options = { cwd: folder, env: { ...process.env, ...BUILD_ENVIRONMENT } };
    await run(process.execPath, ['--import', 'tsx', 'scripts/buildWeb.ts', 'web'], options);
    await use(path.join(folder, 'web'));
  } finally {
    await rm(folder, { recursive: true });
  }
}
