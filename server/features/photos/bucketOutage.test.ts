import { expect, onTestFinished, test, vi } from 'vitest';
import { startSweeps } from '../../platform/jobs/sweeps';
import { DAY_MS, MINUTE_MS } from '../../platform/time';
import { useGate } from '../../testing/gate';
import { photoForm, uniquePhoto } from '../../testing/inputs/fixtures';
import { useBucketStandIn } from '../../testing/standIns/bucketStandIn';
import { useServer } from '../../testing/useServer';
import { readingSweep } from '../submissions/reading/photoReading';
import { claimPaper, drawPapers, readingJobs, useReaders, useScene } from '../submissions/testing/papers';
import { photoRemovalSweep } from './storedPhotos';
import { filesIn } from './testing/uploads';

useReaders();

const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

async function withBucket(options = {}) {
  const bucket = await useBucketStandIn();
  const server = await useServer({ environment: bucket.environment, ...options });
  return { bucket, server, shopper: await server.signIn() };
}

test.each(['AccessDenied', 'hang'])('on %s photos get 503, and the rest is served', async (fault) => {
  const { bucket, server, shopper } = await withBucket({ bucketDeadlineMs: 2000 });
  const key = await shopper.upload();
  const stored = () =>
    server.context.db.selectFrom('dailyUsage').select('used').where('noun', 'like', 'stored%').execute();
  const before = await stored();

  bucket.faultFor = () => fault;
  expect(await shopper.send('POST', '/photos', photoForm(await uniquePhoto()))).toMatchObject(UNAVAILABLE);
  expect(await shopper.send('GET', `/photos/${key}`)).toMatchObject(UNAVAILABLE);
  await shopper.ok('GET', '/home');
  expect(await stored()).toEqual(before);
  expect(server.logLines.join()).toContain('The bucket photos could not store a photo');

  bucket.faultFor = undefined;
  expect([await shopper.ok('GET', `/photos/${key}`)]).toEqual([...bucket.objects.values()]);
  expect(await filesIn(server, 'photos')).toEqual([]);
});

test('a write that landed though it seemed to fail is swept with the unused photos', async () => {
  const { bucket, server, shopper } = await withBucket();
  bucket.faultFor = () => 'lose the reply';
  expect(await shopper.send('POST', '/photos', photoForm(await uniquePhoto()))).toMatchObject(UNAVAILABLE);
  expect(bucket.objects.size).toBe(1);
  bucket.faultFor = undefined;
  server.clock.advance(8 * DAY_MS);
  await server.sweep();
  expect(bucket.objects.size).toBe(0);
});

test('no removal is forgotten, not even of a photo that lands after its account was swept', async () => {
  const { bucket, server, shopper } = await withBucket();
  const gate = useGate();
  bucket.faultFor = (method) => (method === 'PUT' ? gate.hold() : undefined);
  const late = shopper.send('POST', '/photos', photoForm(await uniquePhoto()));
  await gate.reached;
  await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  await server.sweep();
  bucket.faultFor = (method) => (method === 'DELETE' ? 'AccessDenied' : undefined);
  gate.open();
  expect([(await late).status, bucket.objects.size]).toEqual([403, 1]);

  await server.sweep();
  expect(bucket.objects.size).toBe(1);
  server.clock.advance(MINUTE_MS);
  bucket.faultFor = undefined;
  await server.sweep();
  expect([bucket.objects.size, await server.context.db.selectFrom('photos').selectAll().execute()]).toEqual([0, []]);
});

test('a sweep that waits for the bucket does not make the server unhealthy', async () => {
  const { bucket, server, shopper } = await withBucket();
  await shopper.upload();
  await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  bucket.faultFor = () => 'AccessDenied';
  const finished = vi.spyOn(server.context.sweepWatch, 'finished');
  onTestFinished(startSweeps(server.context, [{ ...photoRemovalSweep, everyMs: DAY_MS }]));
  await expect.poll(() => finished.mock.calls, { timeout: 20_000 }).toHaveLength(1);
  expect(bucket.objects.size).toBe(1);
  vi.spyOn(performance, 'now').mockReturnValue(performance.now() + 10 * MINUTE_MS);
  expect(server.context.sweepWatch.stalled()).toEqual([]);
});

test('a reading outlasts any outage, and no claim is approved unread meanwhile', async () => {
  const bucket = await useBucketStandIn();
  const { server, first, reviewer } = await useScene({ environment: bucket.environment });
  const { id, receipt } = await claimPaper(first, (await drawPapers()).morning);
  const { db } = server.context;
  const queued = () => readingJobs(db).execute();

  bucket.faultFor = () => 'NoSuchBucket';
  for (let pass = 0; pass < 5; pass++) {
    await readingSweep.run(server.context);
    server.clock.advance(15 * MINUTE_MS);
  }
  expect(await first.send('POST', '/receipts/read', { photoKey: receipt.photoKey })).toMatchObject(UNAVAILABLE);
  expect(await reviewer.tryToApprove({ id })).toMatchObject(UNAVAILABLE);
  expect(await queued()).toMatchObject([{ tries: 5, failures: 0 }]);

  bucket.faultFor = undefined;
  await server.sweep();
  expect(await queued()).toEqual([]);
  const photo = db.selectFrom('photos').select('fingerprint').where('key', '=', receipt.photoKey);
  expect(await photo.executeTakeFirst()).toEqual({ fingerprint: expect.any(String) });
});
