import { expect, test } from 'vitest';
import { openPhotoFolder } from '../../platform/services/photoStore';
import { runCommand, startNode } from '../../testing/command';
import { useGate } from '../../testing/gate';
import { useProcesses } from '../../testing/guarantees/support/processes';
import { useBucketStandIn } from '../../testing/standIns/bucketStandIn';
import { useSeaweed, WEED } from '../../testing/standIns/seaweed';
import { useServer } from '../../testing/useServer';
import { filesIn } from './testing/uploads';

const { cliFile } = useProcesses();
const move = ({ environment }) => runCommand(['photos', 'move'], environment, [cliFile]);

async function restartWith(server, changes) {
  await server.pause();
  Object.assign(server.environment, changes);
  await server.resume();
}

/** A server that stored photos in its data folder, and now runs with the bucket. */
async function withEarlierPhotos(bucket, count) {
  const server = await useServer();
  const shopper = await server.signIn();
  const keys = await Promise.all(Array.from({ length: count }, () => shopper.upload()));
  const photos = () => Promise.all(keys.map((key) => shopper.ok('GET', `/photos/${key}`)));
  const before = await photos();
  await restartWith(server, bucket.environment);
  return { server, shopper, expectAllServed: async () => expect(await photos()).toEqual(before) };
}

test.skipIf(!WEED)('photos move into a real bucket under a running server, and a stray file stays', async () => {
  const seaweed = await useSeaweed();
  const { server, shopper, expectAllServed } = await withEarlierPhotos(seaweed, 12);
  await (await openPhotoFolder(server.environment.DATA_DIR)).write('stray0', Buffer.from('not ours'));
  await shopper.upload();
  await expectAllServed();

  expect(await move(server)).toEqual({
    code: 0,
    output: expect.stringMatching(/100% \| 13 of 13.*Moved 12 photos\.\nLeft 1 file/s),
  });
  await expectAllServed();
  expect([await filesIn(server, 'photos'), (await seaweed.paths()).length]).toEqual([['stray0.jpg'], 13]);
  expect(await move(server)).toEqual({ code: 0, output: expect.stringContaining('Moved 0 photos') });
});

test('a move that is killed, refused or given back other bytes loses nothing, and carries on', async () => {
  const bucket = await useBucketStandIn();
  const { server, expectAllServed } = await withEarlierPhotos(bucket, 20);
  let writes = 0;
  bucket.faultFor = (method) => (method === 'PUT' && ++writes > 5 ? 'hang' : undefined);
  const killed = startNode([cliFile, 'photos', 'move'], server.environment);
  // Eight are in hand once five have gone.
  await expect.poll(() => writes, { timeout: 30_000 }).toBe(13);
  await killed.stop('SIGKILL');
  expect(await filesIn(server, 'photos')).toHaveLength(15);
  await expectAllServed();

  for (const [fault, cause] of Object.entries({ AccessDenied: 'AccessDenied', corrupt: 'did not give back' })) {
    bucket.faultFor = () => fault;
    expect(await move(server)).toEqual({ code: 1, output: expect.stringContaining(cause) });
    expect(await filesIn(server, 'photos')).toHaveLength(15);
  }
  bucket.faultFor = undefined;
  expect(await move(server)).toEqual({ code: 0, output: expect.stringContaining('Moved 15 photos') });
  expect([await filesIn(server, 'photos'), bucket.objects.size]).toEqual([[], 20]);
  await expectAllServed();
});

test('a photo whose account is deleted as it moves is kept in neither place', async () => {
  const bucket = await useBucketStandIn();
  const { server, shopper } = await withEarlierPhotos(bucket, 1);
  const gate = useGate();
  bucket.faultFor = (method) => (method === 'PUT' ? gate.hold() : undefined);
  const moving = move(server);
  await gate.reached;
  await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  await server.sweep();
  gate.open();
  expect([(await moving).code, await filesIn(server, 'photos'), bucket.objects.size]).toEqual([0, [], 0]);
});

test('nothing moves before a server knows the bucket, and no server starts without it afterwards', async () => {
  const bucket = await useBucketStandIn();
  const server = await useServer();
  expect(await move(server)).toEqual({ code: 1, output: expect.stringContaining('Set PHOTO_BUCKET') });
  expect(await move({ environment: { ...server.environment, ...bucket.environment } })).toEqual({
    code: 1,
    output: expect.stringContaining('Restart every server'),
  });

  await restartWith(server, bucket.environment);
  await expect(restartWith(server, { PHOTO_BUCKET: '' })).rejects.toThrow('The photos are in the bucket photos');
  await restartWith(server, { PHOTO_BUCKET: 'none' });
  await restartWith(server, { PHOTO_BUCKET: '' });
  await (await server.signIn()).upload();
  expect([(await filesIn(server, 'photos')).length, bucket.objects.size]).toEqual([1, 0]);
});
