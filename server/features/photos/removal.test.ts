import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { jobsSetAside, SET_ASIDE_AT_FAILURES } from '../../platform/jobs/jobs';
import { photoPath } from '../../platform/services/photoStore';
import { DAY_MS, HOUR_MS } from '../../platform/time';
import { useBucketStandIn } from '../../testing/standIns/bucketStandIn';
import { useServer } from '../../testing/useServer';

/** Gives the key of each account's photo. */
async function eraseAccountsWithPhotos(server, count) {
  const keys = [];
  while (keys.length < count) {
    const shopper = await server.signIn();
    keys.push(await shopper.upload());
    await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  }
  return keys;
}

async function sweepHourly(server, times) {
  for (let hour = 0; hour < times; hour++) {
    await server.sweep().catch(() => {});
    server.clock.advance(HOUR_MS);
  }
}

const setAside = async ({ context }) => (await jobsSetAside(context.db)).map(({ subject }) => subject);

test('a file that cannot be removed keeps no other, is set aside by name, and goes once it can', async () => {
  const server = await useServer();
  const { db, photoStore, settings } = server.context;
  const [stuck, other] = await eraseAccountsWithPhotos(server, 2);
  const path = join(settings.dataDir, photoPath(stuck));
  await rm(path);
  await mkdir(path);

  await sweepHourly(server, 1);
  expect(await photoStore.read(other)).toBeUndefined();
  await sweepHourly(server, SET_ASIDE_AT_FAILURES);
  expect(await setAside(server)).toEqual([stuck]);

  await rm(path, { recursive: true });
  server.clock.advance(DAY_MS);
  await server.sweep();
  expect([await setAside(server), await db.selectFrom('photos').selectAll().execute()]).toEqual([[], []]);
});

test('photos that the bucket will not remove keep no other, even when they are more than a pass tries', async () => {
  const bucket = await useBucketStandIn();
  const server = await useServer({ environment: bucket.environment });
  const stuck = (await eraseAccountsWithPhotos(server, 4)).slice(0, 3);
  bucket.faultFor = (method, path) =>
    method === 'DELETE' && stuck.some((key) => path.includes(key)) ? 'AccessDenied' : undefined;

  await sweepHourly(server, 2);
  expect(bucket.objects.size).toBe(3);
  await sweepHourly(server, SET_ASIDE_AT_FAILURES);
  expect(await setAside(server)).toEqual(stuck);
});

test('a bucket that is down is held against no photo', async () => {
  const bucket = await useBucketStandIn();
  const server = await useServer({ environment: bucket.environment });
  await eraseAccountsWithPhotos(server, 1);
  bucket.faultFor = () => 'NoSuchBucket';
  await sweepHourly(server, SET_ASIDE_AT_FAILURES + 1);
  expect([bucket.objects.size, await setAside(server)]).toEqual([1, []]);
  bucket.faultFor = undefined;
  await server.sweep();
  expect(bucket.objects.size).toBe(0);
});
