import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TestContext } from 'vitest';
import { POSTGRES_URL } from '../database/storage';
import { useStorage } from '../database/useDatabase';

/** What a release stored, in storage of the running test's own, and not yet upgraded. */
export async function unpackRelease(release: string, { skip }: TestContext) {
  skip(Boolean(POSTGRES_URL && spawnSync('pg_restore', ['--version']).error), 'needs pg_restore');
  const { DATA_DIR: folder, DATABASE_URL } = await useStorage();
  const archive = `server/testing/releases/${release}-${POSTGRES_URL ? 'postgres' : 'sqlite'}.tar.gz`;
  execFileSync('tar', ['-xzf', archive, '-C', folder]);
  if (DATABASE_URL)
    execFileSync('pg_restore', ['--no-owner', `--dbname=${DATABASE_URL}`, join(folder, 'database.dump')]);

  const seen = JSON.parse(readFileSync(join(folder, 'seen.json'), 'utf8'));
  return { folder, seen, environment: { DATA_DIR: join(folder, 'data'), ...(DATABASE_URL && { DATABASE_URL }) } };
}
