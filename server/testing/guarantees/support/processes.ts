import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import type { Claim } from '../../../../src/utils/domain/schemas/submissions';
import type { Client } from '../../client';
import { fromSource, runCommand, startServe } from '../../command';

type Environment = Record<string, string | undefined>;

export type Processes = {
  cliFile: string;
  /** A server process that is killed when the test ends. */
  serve(environment: Environment): ReturnType<typeof startServe>;
  expectAuditToAgree(environment: Environment): Promise<void>;
};

/** Builds the server once for a test file: built, it starts several times faster than from source. */
export function useProcesses(): Processes {
  // Inside node_modules, where the build finds its packages.
  const folder = resolve('node_modules/.cache', `server-${randomUUID()}`);
  const cliFile = join(folder, 'cli.mjs');
  beforeAll(() => void execFileSync(process.execPath, [...fromSource('scripts/buildServer.ts'), folder]));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  return {
    cliFile,
    async serve(environment) {
      const server = await startServe(environment, [cliFile]);
      onTestFinished(async () => void (await server.stop('SIGKILL')));
      return server;
    },
    async expectAuditToAgree(environment) {
      expect(await runCommand(['audit'], environment, [cliFile])).toMatchObject({
        code: 0,
        output: expect.stringContaining('Every balance agrees'),
      });
    },
  };
}

/** The claim is there with all its items, and each of its photos is a JPEG from its first byte to its last. */
export async function expectWholeClaim(client: Client, { id, receipt, items }: Claim): Promise<void> {
  expect(await client.ok('GET', `/claims/${id}`)).toMatchObject({ receipt, items });
  for (const key of [receipt.photoKey, ...items.flatMap((item) => [item.upcPhotoKey, item.datePhotoKey])]) {
    expect((await client.ok<Buffer>('GET', `/photos/${key}`)).toString('hex')).toMatch(/^ffd8.*ffd9$/);
  }
}
