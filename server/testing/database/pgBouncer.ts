import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { freePort, postgresOwner } from '../../../scripts/postgres';

export const PGBOUNCER = ['/usr/sbin', ...(process.env.PATH ?? '').split(delimiter)]
  .map((folder) => join(folder, 'pgbouncer'))
  .find((file) => existsSync(file));

/** PgBouncer on loopback, in transaction mode, handing its few sessions round. Gives the database's address through it. */
export async function usePgBouncer(databaseUrl: string): Promise<string> {
  const target = new URL(databaseUrl);
  const [folder, port] = await Promise.all([mkdtemp(join(tmpdir(), 'food-waste-rewards-pgbouncer-')), freePort()]);
  const password = target.password && `password=${decodeURIComponent(target.password)}`;
  const settings = [
    '[databases]',
    `* = host=${target.hostname} port=${target.port || 5432} user=${target.username} ${password}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
    'pool_mode = transaction',
    'default_pool_size = 4',
    'server_round_robin = 1',
  ];
  await chmod(folder, 0o755);
  await writeFile(join(folder, 'pgbouncer.ini'), settings.join('\n'));

  const child = spawn(PGBOUNCER as string, ['pgbouncer.ini'], { cwd: folder, ...postgresOwner() });
  const exited = once(child, 'close');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await Promise.all([exited, rm(folder, { recursive: true })]);
  });
  let log = '';
  child.stderr.on('data', (text) => {
    log += text;
  });
  await expect.poll(() => log, { timeout: 20_000 }).toContain('process up');
  return Object.assign(target, { host: `127.0.0.1:${port}` }).href;
}
