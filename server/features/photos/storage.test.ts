import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useGate } from '../../testing/gate';
import { photoForm, uniquePhoto } from '../../testing/inputs/fixtures';
import { useServer } from '../../testing/useServer';
import { recordPictureHash } from './storedPhotos';
import { beginUpload, expectIncoming, filesIn } from './testing/uploads';

const MB = 1024 * 1024;

const photoRows = ({ context }) => context.db.selectFrom('photos').selectAll().orderBy('createdAt').execute();

test('an upload that is still arriving when its account is deleted is not kept', async () => {
  const server = await useServer();
  const shopper = await server.signIn();
  const upload = beginUpload(shopper, await uniquePhoto());
  await expectIncoming(server, 1);
  await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  upload.finish();
  expect(await upload.status).toBe(403);
  expect([await photoRows(server), await filesIn(server, 'photos'), await filesIn(server, 'incoming')]).toEqual([
    [],
    [],
    [],
  ]);
});

test('nor is one whose file is written after the deletion and its sweep', async () => {
  const server = await useServer();
  const shopper = await server.signIn();
  const { photoStore } = server.context;
  const [gate, { write }] = [useGate(), photoStore];
  photoStore.write = (key, jpeg) => gate.hold().then(() => write(key, jpeg));
  const reply = shopper.send('POST', '/photos', photoForm(await uniquePhoto()));
  await gate.reached;
  await shopper.ok('DELETE', '/me', { confirm: 'DELETE' });
  await server.sweep();
  gate.open();
  expect((await reply).body.code).toBe('account_closing');
  expect([await photoRows(server), await filesIn(server, 'photos')]).toEqual([[], []]);
});

test('a user may store 300 MB a day, counted as stored and not as sent', async () => {
  const server = await useServer({ startAt: '2027-03-10T12:00:00Z' });
  const shopper = await server.signIn();
  const grain = await sharp(randomBytes(1000 * 1000), { raw: { width: 1000, height: 1000, channels: 1 } })
    .png()
    .toBuffer();
  const { length: storedBytes } = await shopper.ok('GET', `/photos/${await shopper.upload(grain)}`);
  // Stands for the rest of the day's uploads, and leaves room for exactly two more.
  await server.context.db
    .updateTable('dailyUsage')
    .set({ used: 300 * MB - 2 * storedBytes })
    .where('used', '=', storedBytes)
    .execute();

  const replies = await Promise.all([1, 2, 3].map(() => shopper.send('POST', '/photos', photoForm(grain))));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 429]);
  const refused = replies.find(({ status }) => status === 429);
  expect(refused.body.message).toBe('The limit is 300 MB of photos a day. Try again in 12 hours.');
  expect(await filesIn(server, 'photos')).toHaveLength(3);
  await (await server.signIn()).upload(grain);
  server.clock.advance(Number(refused.headers.get('retry-after')) * 1000);
  await shopper.upload(grain);
});

test('a person may have 200 MB of uploads on the way, and more as those end', async () => {
  const server = await useServer();
  const [shopper, alias] = [await server.signIn('pat@example.com'), await server.signIn('pat+1@example.com')];
  const large = Buffer.concat([await uniquePhoto()], 20 * MB - 1000);
  const [first] = Array.from({ length: 10 }, (_, index) => beginUpload(index % 2 ? shopper : alias, large));
  await expectIncoming(server, 10);
  expect(await shopper.send('POST', '/photos', photoForm(large.subarray(0, 2 * MB)))).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining('200 MB') },
  });
  await (await server.signIn()).upload(large);
  first.sending.destroy();
  await expect
    .poll(async () => (await shopper.send('POST', '/photos', photoForm(large))).status, { timeout: 20_000 })
    .toBe(200);
});

test('one picture has one hash, whatever comes after it in the file, and an older photo can be given it', async () => {
  const server = await useServer();
  const shopper = await server.signIn();
  const jpeg = await sharp(await uniquePhoto())
    .jpeg()
    .toBuffer();
  const keys = [
    await shopper.upload(jpeg),
    await shopper.upload(Buffer.concat([jpeg, Buffer.from('x')])),
    await shopper.upload(),
  ];
  const rowsByKey = async () => {
    const rows = await photoRows(server);
    return keys.map((key) => rows.find((row) => row.key === key));
  };
  const [first, appended, other] = await rowsByKey();
  expect(appended.imageHash).not.toBe(first.imageHash);
  expect(appended.pictureHash).toBe(first.pictureHash);
  expect(other.pictureHash).not.toBe(first.pictureHash);

  await server.context.db.updateTable('photos').set({ pictureHash: null }).execute();
  await server.context.photoStore.remove(other.key);
  expect(await recordPictureHash(server.context, first.key)).toBe(first.pictureHash);
  expect(await recordPictureHash(server.context, other.key)).toBeNull();
  expect((await rowsByKey()).map(({ pictureHash }) => pictureHash)).toEqual([first.pictureHash, null, null]);
});
