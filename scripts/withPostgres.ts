import { spawnSync } from 'node:child_process';
import { findPostgres, POSTGRES_MISSING, startPostgres } from './postgres';

/** Each test makes and drops a database, and none stops the machine. */
const THROWAWAY = ['fsync=off', 'full_page_writes=off', 'wal_level=minimal', 'max_wal_senders=0'];

/** Runs the command on its own command line with TEST_POSTGRES_URL set. */
async function main([command = '', ...args]: string[]): Promise<void> {
  const binDir = findPostgres();
  const url = process.env.TEST_POSTGRES_URL ?? (binDir && (await startPostgres(binDir, THROWAWAY)));
  if (!url) {
    console.error(POSTGRES_MISSING);
    process.exit(1);
  }
  const { status } = spawnSync(command, args, { stdio: 'inherit', env: { ...process.env, TEST_POSTGRES_URL: url } });
  process.exit(status ?? 1);
}

void main(process.argv.slice(2));
