import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmdirSync, rmSync, statSync, symlinkSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, type TestContext, test } from 'vitest';
import { photoFilesOf } from '../../database/storedText';
import { photoForm, uniquePhoto } from '../../inputs/fixtures';
import { fundedShopper } from '../../payoutScene';
import { useServer } from '../../useServer';
import { expectWholeClaim, useProcesses } from '../support/processes';

const DISK_BYTES = 16 * 1024 * 1024;
const PAGE_BYTES = 4096;
const SERVER_ERROR = { status: 500, body: { code: 'server_error' } };
const { serve, expectAuditToAgree } = useProcesses();

function useSmallDisk({ skip }: TestContext) {
  const folder = mkdtempSync(join(tmpdir(), 'food-waste-rewards-disk-'));
  onTestFinished(() => rmdirSync(folder));
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_BYTES}`, 'tmpfs', folder]);
  skip(mounted.status !== 0, 'needs to mount a tmpfs, which takes root on Linux');
  onTestFinished(() => void spawnSync('umount', [folder]));

  const ballast = join(folder, 'ballast');
  return {
    folder,
    fill: () => expect(() => writeFileSync(ballast, Buffer.alloc(DISK_BYTES + 1))).toThrow('ENOSPC'),
    freeOnePage: () => truncateSync(ballast, statSync(ballast).size - PAGE_BYTES),
    empty: () => rmSync(ballast),
  };
}

test("when SQLite's disk is full, nothing is half written, and the server works again once there is room", async (context) => {
  const disk = useSmallDisk(context);
  const server = await useServer({ environment: { DATA_DIR: disk.folder, DATABASE_URL: '' } });
  const running = await serve(server.environment);
  const shopper = (await fundedShopper(server)).at(running.url);
  const request = await shopper.claimRequest({ items: [{}, {}] });
  const { db } = server.context;
  const snapshot = () =>
    Promise.all(
      ['users', 'submissions', 'items', 'ledger', 'payouts', 'photos'].map((table) =>
        db.selectFrom(table).selectAll().execute(),
      ),
    );
  const before = await snapshot();

  disk.fill();
  expect(await shopper.send('POST', '/payouts', { id: randomUUID() })).toMatchObject(SERVER_ERROR);
  expect(await shopper.balances()).toEqual({ pendingCents: 0, availableCents: 1200 });
  // Room comes back a page at a time, so the claim is cut short at each of its writes in turn.
  let failures = 0;
  let reply = await shopper.send('POST', '/claims', request);
  for (; reply.status !== 200; failures++) {
    expect(reply).toMatchObject(SERVER_ERROR);
    expect(await snapshot()).toEqual(before);
    disk.freeOnePage();
    reply = await shopper.send('POST', '/claims', request);
  }
  expect(failures).toBeGreaterThan(5);
  expect(running.output()).toContain('SQLITE_FULL');

  disk.empty();
  await expectWholeClaim(shopper, reply.body);
  expect(await shopper.balances()).toEqual({ pendingCents: 160, availableCents: 1200 });
  expect(await shopper.withdraw()).toMatchObject({ amountCents: 1200 });
  await expectAuditToAgree(server.environment);
});

test('of claims that arrive together on a nearly full disk, exactly the acknowledged ones are stored', async (context) => {
  const disk = useSmallDisk(context);
  const server = await useServer({ environment: { DATA_DIR: disk.folder, DATABASE_URL: '' } });
  const shopper = (await server.signIn()).at((await serve(server.environment)).url);
  const requests = await Promise.all(Array.from({ length: 8 }, () => shopper.claimRequest()));

  disk.fill();
  const acknowledged = new Set();
  while (acknowledged.size < requests.length) {
    const replies = await Promise.all(requests.map((request) => shopper.send('POST', '/claims', request)));
    for (const reply of replies) {
      if (reply.status === 200) acknowledged.add(reply.body.id);
      else expect(reply).toMatchObject(SERVER_ERROR);
    }
    const stored = await server.context.db.selectFrom('submissions').select('id').execute();
    expect(new Set(stored.map(({ id }) => id))).toEqual(acknowledged);
    disk.freeOnePage();
  }
  expect(await shopper.balances()).toEqual({ pendingCents: 640, availableCents: 0 });
});

test("when the photos' disk is full, an upload fails and leaves no file", async (context) => {
  const disk = useSmallDisk(context);
  const server = await useServer();
  const photos = join(server.environment.DATA_DIR, 'photos');
  rmdirSync(photos);
  symlinkSync(disk.folder, photos);
  const shopper = (await server.signIn()).at((await serve(server.environment)).url);

  disk.fill();
  expect(await shopper.send('POST', '/photos', photoForm(await uniquePhoto()))).toMatchObject(SERVER_ERROR);
  disk.empty();
  expect(await photoFilesOf(server)).toEqual([]);
  await expectWholeClaim(shopper, await shopper.claim());
});
