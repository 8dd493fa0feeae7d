import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, type TestContext, test } from 'vitest';
import { fundedShopper } from '../testing/payoutScene';
import { createStorage, POSTGRES_URL } from '../testing/storage';
import { useServer } from '../testing/useServer';
import { DAY_MS, HOUR_MS } from '../time';
import { startLoad } from './testing/load';
import { expectWholeClaim, useProcesses } from './testing/processes';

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
  const [, definitions] = commandsUnder(`Restore ${DATABASE}`).split('\n\n');
  return {
    restored,
    backUp: () => run(commandsUnder(`Back up ${DATABASE}`), server.environment),
    restore: () => run(commandsUnder(`Restore ${DATABASE}`), restored),
    follow: (heading) => run(definitions + commandsUnder(heading), restored),
    listTransfers(transfers) {
      const columns = (made) => [
        made.id,
        made.request_id,
        JSON.parse(made.metadata).user_id,
        made.transfer_amount,
        made.status,
      ];
      writeFileSync(join(folder, 'transfers.csv'), transfers.map((made) => `${columns(made)}\n`).join(''));
    },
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
  await operator.follow('Catch up with Airwallex');
  expect(await operator.follow('Wait for the checks')).toBe('2\n');
  const { url } = await serve(operator.restored);
  await expect.poll(() => operator.follow('Wait for the checks'), PATIENTLY).toBe('0\n');
  await expect.poll(() => returned.at(url).payouts(), PATIENTLY).toMatchObject([{ status: 'failed' }]);
  await reviewer.at(url).ok('POST', `/review/${pending.id}/approve`);
  expect(await simple.at(url).balances(), 'the danger').toMatchObject({ availableCents: 1200 });

  operator.listTransfers([...transfers, ...transfers]);
  const printed = await operator.follow('Record the forgotten withdrawals');
  expect([...printed.matchAll(/^(\S+) was paid (\d+) cents/gm)].map(([, who, cents]) => [who, cents]).sort()).toEqual(
    [
      [earner.user.email, '1100'],
      [newcomer.user.id, '1005'],
    ].sort(),
  );
  expect(await operator.follow('Record the forgotten withdrawals')).toContain('Every balance agrees');

  for (const shopper of [idle, failed])
    expect(await shopper.at(url).balances()).toMatchObject({ availableCents: 1200 });
  for (const shopper of [simple, unsent, returned, earner]) {
    const again = await shopper.at(url).send('POST', '/payouts', { id: randomUUID() });
    expect(again.body.message).toContain('You have $0.00 available');
    await expect.poll(async () => (await shopper.at(url).payouts())[0].status, PATIENTLY).toBe('paid');
  }
  expect(books.transfers()).toEqual(transfers);
});
