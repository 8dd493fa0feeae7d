import { createHash } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../platform/time';
import { photoForm, uniquePhoto } from '../../testing/inputs/fixtures';
import { needsSamples, readSample } from '../../testing/inputs/samples';
import { useServer } from '../../testing/useServer';
import { plain } from './testing/files';
import { heicFile } from './testing/heicFile';
import { beginUpload, expectIncoming } from './testing/uploads';

async function useStore() {
  const shopper = await (await useServer()).signIn();
  return async (bytes) => shopper.ok('GET', `/photos/${await shopper.upload(bytes)}`);
}

/** Brightness, 0 to 255, on a coarse grid. */
async function thumbnail(image, side) {
  return [...(await sharp(image).resize(side, side, { fit: 'fill' }).greyscale().raw().toBuffer())];
}

test.each(['jpeg', 'png', 'webp'])(
  'a %s is taken under any name, hashed as sent and served as JPEG',
  async (format) => {
    const shopper = await (await useServer()).signIn();
    const bytes = await plain(40, 30).toFormat(format).toBuffer();
    const { photoKey, imageHash } = await shopper.ok('POST', '/photos', photoForm(bytes, '../../notes.txt'));
    expect(imageHash).toBe(createHash('sha256').update(bytes).digest('hex'));
    const { headers, body } = await shopper.send('GET', `/photos/${photoKey}`);
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 40, height: 30 });
  },
);

test('a photo is turned upright and loses its metadata', async () => {
  const darkOnTheLeft = await plain(40, 40, 'black').extend({ right: 40, background: 'white' }).png().toBuffer();
  const sideways = await sharp(darkOnTheLeft)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();
  const stored = await (await useStore())(sideways);

  const { width, height, exif, icc, orientation } = await sharp(stored).metadata();
  expect({ width, height, exif, icc, orientation }).toEqual({ width: 40, height: 80 });
  expect((await thumbnail(stored, 2)).map((brightness) => brightness > 128)).toEqual([false, false, true, true]);
});

test('what is transparent becomes white, so that dark print stays legible', async () => {
  const stored = await (await useStore())(await plain(8, 8, 'transparent', 4).png().toBuffer());
  expect(await thumbnail(stored, 1)).toEqual([255]);
});

test.each([
  [4000, 3000, 2309, 1732],
  [1200, 7500, 800, 5000],
  [300, 12_000, 200, 8000],
])('%i by %i is stored as %i by %i', async (width, height, storedWidth, storedHeight) => {
  const stored = await (await useStore())(await plain(width, height).jpeg().toBuffer());
  expect(await sharp(stored).metadata()).toMatchObject({ width: storedWidth, height: storedHeight });
});

test.each([
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', () => plain(9, 9).gif().toBuffer()],
  ['an empty file', () => Buffer.alloc(0)],
  ['half a JPEG', async () => (await plain(900, 900).jpeg().toBuffer()).subarray(0, 2000)],
  ['a HEIC that lacks its end', () => heicFile([{ colour: 'red', isPrimary: true }]).subarray(0, -9)],
  ['a HEIC header alone', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
])('%s is refused and nothing is stored', async (_, make) => {
  const server = await useServer();
  const reply = await (await server.signIn()).send('POST', '/photos', photoForm(await make()));
  expect(reply).toMatchObject({ status: 422, body: { code: 'photo_unreadable' } });
  expect(await server.context.db.selectFrom('photos').select('key').execute()).toEqual([]);
});

test('a request with no photo in it says what is needed', async () => {
  const shopper = await (await useServer()).signIn();
  const misnamed = new FormData();
  misnamed.append('file', new Blob([await uniquePhoto()]));
  for (const body of [{ photo: 'text' }, new FormData(), misnamed]) {
    expect(await shopper.send('POST', '/photos', body)).toMatchObject({
      status: 422,
      body: { fields: [{ path: 'photo' }] },
    });
  }
});

test('an upload goes after 7 days unless a submission that is not deleted uses it', async () => {
  const server = await useServer();
  const shopper = await server.signIn();
  const [unused, shared] = [await shopper.upload(), await shopper.upload()];
  const deleted = await shopper.claim({ items: [{ upcPhotoKey: shared, datePhotoKey: shared }] });
  await shopper.shelfie({ photoKey: shared });
  await shopper.ok('DELETE', `/claims/${deleted.id}`);
  const statusesAfter = async (ms) => {
    server.clock.advance(ms);
    await server.sweep();
    return Promise.all(
      [unused, deleted.receipt.photoKey, shared].map(
        async (key) => (await shopper.send('GET', `/photos/${key}`)).status,
      ),
    );
  };

  expect(await statusesAfter(7 * DAY_MS - HOUR_MS)).toEqual([200, 200, 200]);
  expect(await statusesAfter(2 * HOUR_MS)).toEqual([404, 404, 200]);
  const files = await readdir(join(server.environment.DATA_DIR, 'photos'), { recursive: true });
  expect(files.filter((name) => name.endsWith('.jpg'))).toEqual([expect.stringContaining(shared)]);
  const late = await shopper.send('POST', '/claims', await shopper.claimRequest({ receipt: { photoKey: unused } }));
  expect(late.body.code).toBe('photo_missing');
});

test('real rotated JPEGs, a HEIC and a WebP are stored upright', async (context) => {
  needsSamples(context);
  const store = await useStore();
  const stored = await Promise.all(
    ['Landscape_3.jpg', 'Landscape_6.jpg', 'IMG_5195.HEIC', 'barcode.webp'].map((name) =>
      store(readSample(`photos/${name}`)),
    ),
  );
  const sizes = await Promise.all(stored.map((image) => sharp(image).metadata()));
  expect(sizes.map(({ width, height }) => `${width}x${height}`)).toEqual([
    '1800x1200',
    '1800x1200',
    '1760x2272',
    '287x160',
  ]);

  // The two landscapes are one scene stored two ways, so they match only when both are turned correctly.
  const [first, second] = [await thumbnail(stored[0], 8), await thumbnail(stored[1], 8)];
  expect(Math.max(...first.map((brightness, cell) => Math.abs(brightness - second[cell])))).toBeLessThan(30);
});

test('half a real HEIC is refused as incomplete', async (context) => {
  needsSamples(context);
  const shopper = await (await useServer()).signIn();
  const half = readSample('photos/IMG_5195.HEIC').subarray(0, 400_000);
  expect((await shopper.send('POST', '/photos', photoForm(half))).body.message).toContain('incomplete');
});

test('an upload that is abandoned, or cut off by a crash, leaves no file', async () => {
  const server = await useServer();
  const folder = join(server.environment.DATA_DIR, 'incoming');
  const { sending } = beginUpload(await server.signIn(), await uniquePhoto());
  await expectIncoming(server, 1);
  sending.destroy();
  await expectIncoming(server, 0);
  expect(server.logLines.join()).not.toContain('Request failed');

  await writeFile(join(folder, 'left'), '');
  await server.sweep();
  expect(await readdir(folder)).toEqual(['left']);
  server.clock.advance(2 * HOUR_MS);
  await server.sweep();
  expect(await readdir(folder)).toEqual([]);
});

test('a photo whose file is gone is not found, and reads as nothing', async () => {
  const server = await useServer();
  const shopper = await server.signIn();
  const photoKey = await shopper.upload();
  await server.context.photoStore.remove(photoKey);
  expect((await shopper.send('GET', `/photos/${photoKey}`)).status).toBe(404);
  expect((await shopper.ok('POST', '/receipts/read', { photoKey })).totalCents).toBeNull();
});
