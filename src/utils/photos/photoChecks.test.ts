import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { heicFile } from '../../../server/features/photos/testing/heicFile';
import { heicSize } from './heicSize';
import { requireWhole } from './photoChecks';

const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
const picture = (side = 200) =>
  sharp({ create: { width: side, height: side, channels: 3, background: 'grey', noise } });

/** As a camera writes it, with a small JPEG inside its first segment. */
async function withThumbnail(): Promise<Buffer> {
  const [photo, thumbnail] = await Promise.all([picture().jpeg().toBuffer(), picture(16).jpeg().toBuffer()]);
  const length = thumbnail.length + 2;
  return Buffer.concat([
    photo.subarray(0, 2),
    Buffer.from([0xff, 0xe1, length >> 8, length & 0xff]),
    thumbnail,
    photo.subarray(2),
  ]);
}

describe.each([
  ['a JPEG', () => picture().jpeg().toBuffer()],
  ['a progressive JPEG', () => picture().jpeg({ progressive: true }).toBuffer()],
  ['a JPEG with a thumbnail', withThumbnail],
  ['a PNG', () => picture().png().toBuffer()],
  ['a WebP', () => picture().webp().toBuffer()],
])('%s', (_name, draw) => {
  test('is whole, also with something after its end', async () => {
    const bytes = await draw();
    expect(() => requireWhole(bytes)).not.toThrow();
    expect(() => requireWhole(Buffer.concat([bytes, Buffer.from('a motion clip')]))).not.toThrow();
  });

  test.each([0.01, 0.5, 0.95])('is damaged when %d of it is there', async (share) => {
    const bytes = await draw();
    expect(() => requireWhole(bytes.subarray(0, Math.floor(bytes.length * share)))).toThrow('damaged or incomplete');
  });
});

describe('a HEIC', () => {
  test('is damaged without the end of its picture', () => {
    const bytes = heicFile([{ colour: 'red', isPrimary: true }]);
    expect(() => requireWhole(bytes)).not.toThrow();
    expect(() => requireWhole(bytes.subarray(0, -5))).toThrow('damaged or incomplete');
  });

  test.each([0, 1])('has the size of its primary image, which is number %i', (primary) => {
    const sides = [10_000, 64];
    const bytes = heicFile(sides.map((side, at) => ({ colour: 'red', side, isPrimary: at === primary })));
    expect(heicSize(bytes)).toEqual({ width: sides[primary], height: sides[primary] });
  });

  test('with a header alone has no size', () => {
    expect(() => heicSize(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'))).toThrow('no meta box');
  });
});
