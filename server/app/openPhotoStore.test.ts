import { expect, test } from 'vitest';
import { movePhotos } from '../features/photos/movePhotos';
import { photoRemovalSweep } from '../features/photos/storedPhotos';
import { filesIn } from '../features/photos/testing/uploads';
import { openPhotoBucket } from '../platform/services/photoBucket';
import { readSettings } from '../platform/settings/settings';
import { MINUTE_MS } from '../platform/time';
import { photoForm, uniquePhoto } from '../testing/inputs/fixtures';
import { TEST_BUCKET_KEYS } from '../testing/standIns/bucketSettings';
import { useBucketStandIn } from '../testing/standIns/bucketStandIn';
import { useServer } from '../testing/useServer';
import { bucketInUse } from './openPhotoStore';
import { startServer } from './startServer';

const bucketOptions = { credentials: TEST_BUCKET_KEYS };

function startBeside({ environment, context }, changes) {
  const settings = readSettings({ ...environment, PORT: '0', ...changes });
  return startServer(settings, { log: context.log, manualSweeps: true, bucketOptions });
}

test('a server that could not start leaves the photos where they were', async () => {
  const [server, bucket] = [await useServer(), await useBucketStandIn()];
  const PORT = new URL(server.url).port;
  await expect(startBeside(server, { ...bucket.environment, PORT })).rejects.toThrow('Cannot listen');
  expect(await bucketInUse(server.context.db)).toBeNull();
});

test('a server that was left running without the bucket takes no moved photo for lost or removed', async () => {
  const [server, bucket] = [await useServer(), await useBucketStandIn()];
  const shopper = await server.signIn();
  const key = await shopper.upload();
  const second = await startBeside(server, bucket.environment);
  await second.stop();
  await shopper.ok('GET', `/photos/${key}`);
  const { dataDir, photoBucket } = second.context.settings;
  await movePhotos(server.context.db, dataDir, await openPhotoBucket(photoBucket, bucketOptions), () => {});

  expect((await shopper.send('GET', `/photos/${key}`)).status).toBe(503);
  expect((await shopper.send('POST', '/photos', photoForm(await uniquePhoto()))).status).toBe(503);
  expect(server.logLines.join()).toContain('Restart this server with PHOTO_BUCKET=photos');
  await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  await photoRemovalSweep.run(server.context);
  expect(bucket.objects.size).toBe(1);
  server.clock.advance(MINUTE_MS);

  await server.pause();
  Object.assign(server.environment, bucket.environment);
  await server.resume();
  await server.sweep();
  expect([bucket.objects.size, await filesIn(server, 'photos')]).toEqual([0, []]);
});

test('another bucket is taken only once it holds the photos', async () => {
  const bucket = await useBucketStandIn();
  const server = await useServer({ environment: bucket.environment });
  const shopper = await server.signIn();
  await shopper.ok('POST', '/claims', await shopper.claimRequest());
  const startWithOther = () => startBeside(server, { PHOTO_BUCKET: 'other' });

  await expect(startWithOther()).rejects.toThrow(/in the bucket photos, and PHOTO_BUCKET is other.*does not have them/);
  bucket.faultFor = () => 'NoSuchBucket';
  await expect(startWithOther()).rejects.toThrow(/PHOTO_BUCKET is other.*NoSuchBucket/);
  expect(await bucketInUse(server.context.db)).toBe('photos');

  bucket.faultFor = undefined;
  for (const [path, jpeg] of [...bucket.objects]) bucket.objects.set(path.replace('/photos/', '/other/'), jpeg);
  await (await startWithOther()).stop();
  expect(await bucketInUse(server.context.db)).toBe('other');
});
