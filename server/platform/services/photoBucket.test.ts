import { describe, expect, test } from 'vitest';
import { TEST_BUCKET_KEYS } from '../../testing/standIns/bucketSettings';
import { useBucketStandIn } from '../../testing/standIns/bucketStandIn';
import { useSeaweed, WEED } from '../../testing/standIns/seaweed';
import { readBucketSettings } from '../settings/settings';
import { openPhotoBucket } from './photoBucket';
import { PhotoStoreUnavailable } from './photoStore';

const [KEY, JPEG] = ['0123ab', Buffer.from('a photo')];

const open = (environment, options = {}) =>
  openPhotoBucket(readBucketSettings(environment), { credentials: TEST_BUCKET_KEYS, ...options });

async function expectEachCallToFail(bucket, cause) {
  const calls = [bucket.write(KEY, JPEG), bucket.read(KEY), bucket.remove(KEY)];
  for (const { reason } of await Promise.allSettled(calls)) {
    expect(reason).toBeInstanceOf(PhotoStoreUnavailable);
    expect(reason.message).toContain(cause);
  }
}

test.skipIf(!WEED)('a real store keeps a photo whole and private, and no version of one that is removed', async () => {
  const { environment, paths, keepVersions } = await useSeaweed();
  const bucket = await open(environment);
  const large = Buffer.alloc(6_000_000, 'a large photo');
  await bucket.write(KEY, large);
  expect((await bucket.read(KEY)).equals(large)).toBe(true);
  expect(await paths()).toEqual(['photos/ab/0123ab.jpg']);
  const listed = [];
  for await (const keys of bucket.keyPages()) listed.push(...keys);
  expect(listed).toEqual([KEY]);
  const unsigned = await fetch(`${environment.AWS_ENDPOINT_URL_S3}/${environment.PHOTO_BUCKET}/photos/ab/0123ab.jpg`);
  expect(unsigned.status).toBe(403);

  const credentials = { ...TEST_BUCKET_KEYS, secretAccessKey: 'mistyped' };
  await expectEachCallToFail(await open(environment, { credentials }), 'SignatureDoesNotMatch');
  await expect((await open({ ...environment, PHOTO_BUCKET: 'mistyped' })).read(KEY)).rejects.toThrow('NoSuchBucket');

  for (const _again of [1, 2]) await bucket.remove(KEY);
  expect([await bucket.read(KEY), await paths()]).toEqual([undefined, []]);

  await bucket.write(KEY, JPEG);
  const versions = await keepVersions();
  for (const key of [KEY, KEY, 'keptab']) await bucket.write(key, JPEG);
  for (const _again of [1, 2]) await bucket.remove(KEY);
  expect(await versions()).toEqual(['photos/ab/keptab.jpg']);
});

describe('against a stand-in', () => {
  test.each(['AccessDenied', 'NoSuchBucket', 'SlowDown'])('%s is an outage, and is named', async (code) => {
    const standIn = await useBucketStandIn();
    standIn.faultFor = () => code;
    await expectEachCallToFail(await open(standIn.environment), code);
  });

  test('a photo that is only marked as deleted is not removed', async () => {
    const standIn = await useBucketStandIn();
    standIn.hidesVersions = true;
    const bucket = await open(standIn.environment);
    await expect(bucket.remove(KEY)).rejects.toThrow('only marked');
    // Some stores add no second marker.
    standIn.hidesVersions = false;
    await expect(bucket.remove(KEY)).rejects.toThrow('only marked');
  });

  test('a passing fault is tried again', async () => {
    const standIn = await useBucketStandIn();
    const faults = ['SlowDown', 'lose the reply'];
    standIn.faultFor = () => faults.shift();
    await (await open(standIn.environment)).write(KEY, JPEG);
    expect([...standIn.objects]).toEqual([['/photos/photos/ab/0123ab.jpg', JPEG]]);
  });

  test('a store that hangs, or a search for credentials that does, ends at the deadline', async () => {
    const standIn = await useBucketStandIn();
    const credentials = () => new Promise(() => {});
    await expectEachCallToFail(await open(standIn.environment, { credentials, deadlineMs: 200 }), 'no answer');
    standIn.faultFor = () => 'hang';
    await expectEachCallToFail(await open(standIn.environment, { deadlineMs: 200 }), 'no answer');
  });

  test.each(['stall', 'cut'])('a %s gives no half photo, and frees its connection', async (fault) => {
    const standIn = await useBucketStandIn();
    standIn.objects.set('/photos/photos/ab/0123ab.jpg', JPEG);
    standIn.faultFor = () => fault;
    const bucket = await open(standIn.environment, { deadlineMs: 2000 });
    // More than the SDK's 50 connections.
    const reads = await Promise.allSettled(Array.from({ length: 60 }, () => bucket.read(KEY)));
    expect(new Set(reads.map(({ reason }) => reason?.name))).toEqual(new Set(['PhotoStoreUnavailable']));
    standIn.faultFor = undefined;
    await expect.poll(() => bucket.read(KEY), { timeout: 20_000 }).toEqual(JPEG);
  });
});
