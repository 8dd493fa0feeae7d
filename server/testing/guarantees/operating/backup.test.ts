import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { trialBooksFile } from '../../../app/connectAirwallex';
import { connect } from '../../../app/openDatabase';
import { addReviewer } from '../../../features/accounts/users';
import { Books } from '../../../platform/services/airwallex/standIn/books';
import { readStorageSettings } from '../../../platform/settings/settings';
import { DAY_MS, HOUR_MS } from '../../../platform/time';
import { runCommand, startNode } from '../../command';
import { POSTGRES_URL } from '../../database/storage';
import { photoFilesOf } from '../../database/storedText';
import { useStorage } from '../../database/useDatabase';
import { fundedShopper } from '../../payoutScene';
import { unpackRelease } from '../../releases/unpackRelease';
import { useBucketStandIn } from '../../standIns/bucketStandIn';
import { useServer } from '../../useServer';
import { startLoad } from '../support/load';
import { useOperator } from '../support/operator';
import { expectWholeClaim, useProcesses } from '../support/processes';

const DATABASE_FILE = POSTGRES_URL ? 'database.dump' : 'database.sqlite';
const PATIENTLY = { timeout: 20_000 };
const { cliFile, serve } = useProcesses();

const refusal = (words) => ({ code: 1, output: expect.stringContaining(words) });

async function useClaimed(context, environment = {}) {
  const server = await useServer({ environment });
  const shopper = await server.signIn();
  const claim = await shopper.claim();
  return { server, shopper, claim, operator: await useOperator(context, cliFile, server.environment) };
}

/** Starts a command, and kills it when it first asks the bucket for anything. */
async function killAtBucket(bucket, args, environment) {
  const command = startNode([cliFile, ...args], { PATH: process.env.PATH, ...environment });
  bucket.faultFor = () => command.stop('SIGKILL').then(() => 'hang');
  expect(await command.exited, command.output()).toBeNull();
  bucket.faultFor = undefined;
}

async function migrationsOf(environment) {
  const db = connect(readStorageSettings(environment));
  return (await sql`select name from kysely_migration`.execute(db).finally(() => db.destroy())).rows;
}

test('a backup taken while claims are coming in restores whole', async (context) => {
  const server = await useServer();
  const operator = await useOperator(context, cliFile, server.environment);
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
  await addReviewer(restored.context.db, reviewer.user.email, new Date());
  const viewer = await restored.reviewer();
  for (const { id } of stored) await expectWholeClaim(viewer, await reviewer.ok('GET', `/claims/${id}`));
  for (const folder of [operator.folder, operator.restored.DATA_DIR]) expect(statSync(folder).mode & 0o777).toBe(0o700);
});

test('after a restore, no withdrawal made since the backup is paid again', async (context) => {
  // In the past, so that Airwallex has forgotten every request id by the time of the restore.
  const server = await useServer({ startAt: new Date(Date.now() - 10 * DAY_MS).toISOString() });
  const operator = await useOperator(context, cliFile, server.environment);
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
  await reviewer.approve(pending);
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
  const idleServer = await useServer({ environment: operator.restored });
  await addReviewer(idleServer.context.db, reviewer.user.email, new Date());
  const signedIn = new Map();
  for (const account of [reviewer, idle, simple, failed, unsent, returned, earner]) {
    signedIn.set(account, await idleServer.signIn(account.user.email));
  }
  const { url } = await serve(operator.restored);
  const again = (account) => signedIn.get(account).at(url);
  // Asked for the moment that the server is up, whether or not it has heard from Airwallex.
  await Promise.all([simple, earner].map((shopper) => again(shopper).send('POST', '/payouts', { id: randomUUID() })));
  await again(reviewer).approve(pending);

  const statusesOf = async (shopper) => (await again(shopper).payouts()).map(({ status }) => status);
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

  for (const shopper of [idle, failed]) expect(await again(shopper).balances()).toMatchObject({ availableCents: 1200 });
  for (const shopper of [simple, unsent, returned, earner]) {
    expect(await again(shopper).balances()).toMatchObject({ availableCents: 0 });
  }
  expect(books.transfers()).toEqual(transfers);
});

test.for(['0.1.0', '0.2.0'])(
  'a backup of %s restores, be it by the shell steps or the command',
  async (release, context) => {
    const { folder, environment } = await unpackRelease(release, context);
    const operator = await useOperator(context, cliFile, environment);
    const byShell = join(folder, 'by the shell');
    cpSync(environment.DATA_DIR, byShell, { recursive: true });
    if (POSTGRES_URL) cpSync(join(folder, DATABASE_FILE), join(byShell, DATABASE_FILE));
    const migrations = await migrationsOf(environment);
    const whole = /Restored the database, and [1-9]\d* photos.*Every balance agrees/s;

    expect((await operator.run(['restore', byShell], await useStorage())).output).toMatch(whole);
    await operator.backUp();
    expect(await operator.restore(...(release === '0.1.0' ? [] : ['--from', operator.old]))).toMatch(whole);
    expect(await migrationsOf(environment)).toEqual(migrations);
  },
);

test('a restore writes over nothing, and neither does a backup', async (context) => {
  const { server, shopper, claim, operator } = await useClaimed(context);
  await operator.backUp();
  const later = await shopper.claim();

  expect(await operator.run(['backup', operator.folder], server.environment)).toEqual(refusal('is not empty'));
  expect(await operator.run(['restore', operator.folder], server.environment)).toEqual(refusal('is not empty'));
  if (POSTGRES_URL) {
    const newFolderOnly = { ...server.environment, DATA_DIR: operator.restored.DATA_DIR };
    expect(await operator.run(['restore', operator.folder], newFolderOnly)).toEqual(refusal('is not empty'));
  }
  for (const sent of [claim, later]) await expectWholeClaim(shopper, sent);
  expect(await operator.restore()).toContain('3 photos');
});

test('a damaged backup, or one of another mode, is refused and leaves its place empty', async (context) => {
  const { operator } = await useClaimed(context);
  await operator.backUp();
  const damaged = `${operator.folder} damaged`;
  cpSync(operator.folder, damaged, { recursive: true });
  truncateSync(join(damaged, DATABASE_FILE), statSync(join(damaged, DATABASE_FILE)).size - 3000);

  expect(await operator.run(['restore', damaged], operator.restored)).toEqual(refusal('Not restored'));
  const live = { ...operator.restored, MODE: 'live' };
  expect(await operator.run(['restore', operator.folder], live)).toEqual(refusal('made in trial mode'));
  expect(existsSync(operator.restored.DATA_DIR)).toBe(false);
  expect(await operator.restore()).toContain('Every balance agrees');
});

test("a bucket's photos are backed up, and restored to another bucket or to the data folder", async (context) => {
  const [bucket, another] = [await useBucketStandIn(), await useBucketStandIn()];
  const { server, shopper, claim, operator } = await useClaimed(context, bucket.environment);
  await operator.backUp();
  expect(await photoFilesOf(server)).toEqual([]);

  Object.assign(operator.restored, another.environment);
  expect(await operator.restore()).toContain('3 photos to the bucket photos');
  expect(another.objects).toEqual(bucket.objects);

  const environment = await useStorage();
  expect(await operator.run(['restore', operator.folder], environment)).toMatchObject({ code: 0 });
  await expectWholeClaim(await (await useServer({ environment })).signIn(shopper.user.email), claim);
});

test('without --from too, the server removes what its bucket gained since the backup, and nothing else', async (context) => {
  const bucket = await useBucketStandIn();
  const { server, shopper, operator } = await useClaimed(context, bucket.environment);
  await shopper.upload();
  for (const path of ['notes.txt', 'photos/ab/logo.jpg', 'photos/ab/0123cd.jpg']) {
    bucket.objects.set(`/photos/${path}`, Buffer.from('Not ours'));
  }
  const kept = new Map(bucket.objects);
  await operator.backUp();
  await shopper.claim();
  await server.pause();

  const output = await operator.restore();
  const restored = await useServer({ environment: operator.restored });
  restored.clock.advance(5 * HOUR_MS);
  await restored.sweep();
  expect(bucket.objects.size).toBe(kept.size + 3);
  restored.clock.advance(2 * HOUR_MS);
  await restored.sweep();
  expect(bucket.objects).toEqual(kept);
  expect(output).toContain('will remove 3 later photos');
});

test("a restore into another installation's bucket has none of its photos removed", async (context) => {
  const bucket = await useBucketStandIn();
  const { operator } = await useClaimed(context, bucket.environment);
  await operator.backUp();
  bucket.objects.set('/another/photos/ab/0123ab.jpg', Buffer.from('Not ours'));

  operator.restored.PHOTO_BUCKET = 'another';
  await operator.restore();
  const restored = await useServer({ environment: operator.restored });
  restored.clock.advance(DAY_MS);
  await restored.sweep();
  expect(bucket.objects.has('/another/photos/ab/0123ab.jpg')).toBe(true);
});

test('a password in --from is refused, and one in PGPASSWORD is used', async (context) => {
  const { operator } = await useClaimed(context);
  await operator.backUp();
  const heard = [];
  const asksForPassword = Buffer.from('520000000800000003', 'hex');
  const postgres = createServer((socket) =>
    socket.once('data', () => {
      socket.once('data', (answer) => socket.end(() => heard.push(answer.subarray(5, -1).toString())));
      socket.write(asksForPassword);
    }),
  );
  await once(postgres.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void postgres.close());
  const place = `127.0.0.1:${postgres.address().port}/old`;
  const restoreFrom = (old, more = {}) =>
    operator.run(['restore', operator.folder, '--from', `postgres://${old}`], { ...operator.restored, ...more });

  for (const old of [`pat:s3cret@${place}`, `pat@site:s3cret@${place}`, `pat@${place}?password=s3cret`]) {
    const ran = await restoreFrom(old);
    expect(ran).toEqual(refusal('PGPASSWORD'));
    expect(ran.output).not.toContain('s3cret');
  }
  await restoreFrom(`pat@${place}`, { PGPASSWORD: 'p@ss/word' });
  expect(heard).toEqual(['p@ss/word']);
});

test('a backup that fails or is killed cannot be restored, and one that lacks photos says so', async (context) => {
  const bucket = await useBucketStandIn();
  const { server, operator } = await useClaimed(context, bucket.environment);
  bucket.faultFor = () => 'AccessDenied';
  expect(await operator.run(['backup', operator.folder], server.environment)).toEqual(refusal('No backup was made'));
  expect(existsSync(operator.folder)).toBe(false);

  await killAtBucket(bucket, ['backup', operator.folder], server.environment);
  expect(await operator.run(['restore', operator.folder], operator.restored)).toEqual(refusal('never finished'));

  bucket.objects.clear();
  const lacking = `${operator.folder} lacking`;
  expect(await operator.run(['backup', lacking], server.environment)).toEqual(refusal('MISSING: 3 photos'));
  expect(await operator.run(['restore', lacking], operator.restored)).toEqual(refusal('lacks 3 photos'));
});

test('no server starts on a restore that was killed', async (context) => {
  const bucket = await useBucketStandIn();
  const { operator } = await useClaimed(context, bucket.environment);
  await operator.backUp();

  await killAtBucket(bucket, ['restore', operator.folder], operator.restored);
  await expect(serve(operator.restored)).rejects.toThrow('a restore into it has not finished');
});

test("a trial's transfers are backed up with it", async (context) => {
  const { server, operator } = await useClaimed(context);
  const booksIn = (dataDir) => new Books(trialBooksFile({ dataDir }));
  const key = booksIn(server.environment.DATA_DIR).apiKey();
  await operator.backUp();
  await operator.restore();
  expect(booksIn(operator.restored.DATA_DIR).apiKey()).toBe(key);
});

test.runIf(POSTGRES_URL)(
  "PostgreSQL's programs are named when missing, and given no password to show",
  async (context) => {
    const { server, operator } = await useClaimed(context);
    const programs = `${operator.folder} programs`;
    mkdirSync(programs);
    const backUpFrom = (url) =>
      operator.run(['backup', operator.folder], { ...server.environment, DATABASE_URL: url.href, PATH: programs });
    const url = new URL(server.environment.DATABASE_URL);
    expect(await backUpFrom(url)).toEqual(refusal('pg_dump is not installed'));

    writeFileSync(join(programs, 'pg_dump'), '#!/bin/sh\necho "$@ with $PGPASSWORD." >&2; exit 1', { mode: 0o700 });
    url.password ||= 'p@ss/word';
    const password = decodeURIComponent(url.password);
    const inQuery = Object.assign(new URL(url), { password: '', search: new URLSearchParams({ password }).toString() });
    const bare = Object.assign(new URL(url), { password: '' });
    for (const given of [url, inQuery]) {
      const { output } = await backUpFrom(given);
      expect(output).toContain(`--dbname=${bare} `);
      expect(output).toContain(` with ${password}.`);
    }
  },
);
