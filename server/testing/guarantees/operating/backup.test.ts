import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync, symlinkSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, type TestContext, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../../platform/time';
import { runCommand } from '../../command';
import { createStorage, POSTGRES_URL } from '../../database/storage';
import { fundedShopper } from '../../payoutScene';
import { useServer } from '../../useServer';
import { startLoad } from '../support/load';
import { expectWholeClaim, useProcesses } from '../support/processes';

const DATABASE = POSTGRES_URL ? 'PostgreSQL' : 'SQLite';
const PROGRAMS = POSTGRES_URL ? ['pg_dump', 'pg_restore', 'psql'] : ['sqlite3'];
const MANUAL = readFileSync('docs/backup.md', 'utf8');
const PATIENTLY = { timeout: 20_000 };
const { cliFile, serve } = useProcesses();

/** The first shell block under a heading of the manual. */
function commandsUnder(heading) {
  const section = MANUAL.split(/^#+ /m).find((text) => text.startsWith(`${heading}\n`));
  return /^```sh\n(.*?)^```/ms.exec(section)[1];
}

/** Follows the manual in a folder of its own, backing up `server` and restoring to empty storage. */
async function useOperator({ skip }: TestContext, server) {
  const missing = ['sh', ...PROGRAMS].filter((program) => spawnSync(program, ['--version']).error);
  skip(missing.length > 0, `needs ${missing.join(', ')}`);
  const { environment, remove } = await createStorage();
  onTestFinished(remove);
  const folder = environment.DATA_DIR;
  symlinkSync(cliFile, join(folder, 'food-waste-rewards'));
  const restored = { ...server.environment, ...environment, DATA_DIR: join(folder, 'restored data') };

  async function run(script, settings) {
    const PATH = [folder, dirname(process.execPath), process.env.PATH].join(delimiter);
    const env = { ...settings, PATH, BACKUP: join(folder, 'the backup') };
    return (await promisify(execFile)('sh', ['-euc', script], { cwd: folder, env })).stdout;
  }
  return {
    restored,
    backUp: () => run(commandsUnder(`Back up ${DATABASE}`), server.environment),
    restore: () => run(commandsUnder(`Restore ${DATABASE}`), restored),
  };
}

test('a backup taken while claims are coming in restores whole', async (context) => {
  const server = await useServer();
  const operator = await useOperator(context, server);
  await server.setProgram({ maxClaimsPerDay: 1000, minPayoutCents: 1 });
  const { url } = await serve(server.environment);
  const reviewer = await server.reviewer();
  const shoppers = await Promise.all([1, 2, 3, 4].map(async () => (await fundedShopper(server, 1)).at(url)));

  const load = startLoad(shoppers, reviewer);
  await load.more(20);
  const acknowledgedIds = load.claims.map(({ id }) => id);
  await operator.backUp();
  await load.more(8);
  expect(await load.stop()).toBe(0);

  expect(await operator.restore()).toContain('Every balance agrees');
  const restored = await useServer({ environment: operator.restored });
  const stored = await restored.context.db.selectFrom('submissions').select('id').execute();
  expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds));
  expect(stored.length).toBeLessThan(shoppers.length + load.claims.length);
  for (const { id } of stored)
    await expectWholeClaim(reviewer.at(restored.url), await reviewer.ok('GET', `/claims/${id}`));
});

test('after a restore by the manual, no withdrawal made since the backup is paid again', async (context) => {
  // In the past, so that Airwallex has forgotten every request id by the time of the restore.
  const server = await useServer({ startAt: new Date(Date.now() - 10 * DAY_MS).toISOString() });
  const operator = await useOperator(context, server);
  const { books } = server.airwallex;
  const reviewer = await server.reviewer();
  const withdraw = async (shopper, status) => {
    const { id } = await shopper.withdraw();
    await server.sweep();
    const [transfer] = books.transfersFor(id);
    books.setStatus(transfer.id, status);
    server.clock.advance(HOUR_MS);
    await server.sweep();
    return transfer;
  };

  const [idle, simple, failed, unsent, returned, earner] = await Promise.all(
    [1, 2, 3, 4, 5, 6].map(() => fundedShopper(server)),
  );
  const toBeReturned = await withdraw(returned, 'PAID');
  const pending = await earner.claim();
  await unsent.withdraw();
  await operator.backUp();

  await withdraw(simple, 'PAID');
  await withdraw(failed, 'CANCELLED');
  await reviewer.ok('POST', `/review/${pending.id}/approve`);
  await withdraw(earner, 'PAID');
  await earner.earn(1100, reviewer);
  await withdraw(earner, 'PAID');
  const newcomer = await fundedShopper(server, 1005);
  await withdraw(newcomer, 'PAID');
  books.setStatus(toBeReturned.id, 'CANCELLED');
  server.clock.advance(DAY_MS);
  await server.sweep();
  await withdraw(returned, 'PAID');
  books.payTransfersMadeBy(server.clock.now().toISOString());
  await server.pause();
  server.clock.set(new Date().toISOString());
  const transfers = books.transfers();

  await operator.restore();
  const { url } = await serve(operator.restored);
  // Asked for the moment that the server is up, whether or not it has heard from Airwallex.
  await Promise.all([simple, earner].map((shopper) => shopper.at(url).send('POST', '/payouts', { id: randomUUID() })));
  await reviewer.at(url).ok('POST', `/review/${pending.id}/approve`);

  const statusesOf = async (shopper) => (await shopper.at(url).payouts()).map(({ status }) => status);
  for (const shopper of [simple, unsent, returned, earner]) {
    await expect.poll(() => statusesOf(shopper), PATIENTLY).toContain('paid');
    await expect.poll(() => statusesOf(shopper), PATIENTLY).not.toContain('requested');
  }
  const { code, output } = await runCommand(['reconcile'], operator.restored, [cliFile]);
  const named = [...output.matchAll(/^Paid beyond its rewards, account (\S+) .*: (\S+), by/gm)];
  expect(named.map(([, id, amount]) => [id, amount]).sort()).toEqual(
    [
      [earner.user.id, '$11.00'],
      [newcomer.user.id, '$10.05'],
    ].sort(),
  );
  expect([code, output]).toEqual([1, expect.stringContaining('Every balance agrees')]);

  for (const shopper of [idle, failed])
    expect(await shopper.at(url).balances()).toMatchObject({ availableCents: 1200 });
  for (const shopper of [simple, unsent, returned, earner]) {
    expect(await shopper.at(url).balances()).toMatchObject({ availableCents: 0 });
  }
  expect(books.transfers()).toEqual(transfers);
});
