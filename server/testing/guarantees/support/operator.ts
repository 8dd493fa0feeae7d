import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, onTestFinished, type TestContext } from 'vitest';
import { TRIAL_REVIEWER } from '../../../app/trial';
import { addReviewer } from '../../../features/accounts/users';
import { runCommand } from '../../command';
import { createStorage, POSTGRES_URL } from '../../database/storage';
import type { TestServer } from '../../testServer';
import { useServer } from '../../useServer';

type Environment = Record<string, string>;
type Ran = Awaited<ReturnType<typeof runCommand>>;

export type Operator = {
  /** Where the backup goes. */
  folder: string;
  /** The settings of the empty place that it is restored to. */
  restored: Environment;
  /** What `--from` calls the database that was backed up. */
  old: string;
  run(args: string[], environment: Environment): Promise<Ran>;
  backUp(): Promise<void>;
  /** Gives what the command printed. */
  restore(...options: string[]): Promise<string>;
  /** Stops `server`, restores with `--from`, and starts another server, with the same outside services and a reviewer. */
  replace(server: TestServer): Promise<{ output: string; server: TestServer }>;
};

/** Runs the built commands on the storage that `environment` names. */
export async function useOperator({ skip }: TestContext, cliFile: string, environment: Environment): Promise<Operator> {
  skip(Boolean(POSTGRES_URL && spawnSync('pg_dump', ['--version']).error), 'needs pg_dump and pg_restore');
  const storage = await createStorage();
  onTestFinished(storage.remove);
  const folder = join(storage.environment.DATA_DIR, 'the backup');
  const restored = { ...environment, ...storage.environment, DATA_DIR: `${folder} restored` };
  const address = environment.DATABASE_URL ? new URL(environment.DATABASE_URL) : undefined;
  const inherited = { PATH: process.env.PATH, PGPASSWORD: address && decodeURIComponent(address.password) };
  const old = address ? Object.assign(address, { password: '' }).href : (environment.DATA_DIR as string);

  const run: Operator['run'] = (args, settings) => runCommand(args, { ...inherited, ...settings }, [cliFile]);
  async function succeed(args: string[], settings: Environment): Promise<string> {
    const { code, output } = await run(args, settings);
    expect(code, output).toBe(0);
    return output;
  }
  const restore: Operator['restore'] = (...options) => succeed(['restore', folder, ...options], restored);

  return {
    folder,
    restored,
    old,
    run,
    restore,
    backUp: async () => void (await succeed(['backup', folder], environment)),
    async replace(server) {
      await server.pause();
      const output = await restore('--from', old);
      const next = await useServer({ environment: restored, startAt: server.clock.now().toISOString() });
      await addReviewer(next.context.db, TRIAL_REVIEWER, next.clock.now());
      return { output, server: Object.assign(next, { mailbox: server.mailbox, airwallex: server.airwallex }) };
    },
  };
}
