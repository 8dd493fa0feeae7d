import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { clientConfigFor, startBedrockStandIn } from '../../testing/standIns/bedrockStandIn';
import { createReceiptReader } from './bedrock';

/** It darkens evenly from one end to the other, so that a slice's shade says where it was cut from. */
function strip(width, height) {
  const steps = Buffer.from(Array.from({ length: 256 }, (_, at) => 255 - at));
  const raw = width > height ? { width: 256, height: 1, channels: 1 } : { width: 1, height: 256, channels: 1 };
  return sharp(steps, { raw }).resize(width, height, { fit: 'fill' }).jpeg().toBuffer();
}

async function sentFor(...jpegs) {
  const bedrock = await startBedrockStandIn();
  onTestFinished(bedrock.stop);
  await (await createReceiptReader('test-model', clientConfigFor(bedrock)))(...jpegs);
  const [{ image, moreImages }] = bedrock.requests;
  return Promise.all(
    [image, ...moreImages].map(async (jpeg) => {
      const { data, info } = await sharp(jpeg).raw().toBuffer({ resolveWithObject: true });
      return { jpeg, width: info.width, height: info.height, start: data[0], end: data.at(-1) };
    }),
  );
}

test.each([
  [640, 6000],
  [6000, 640],
])('a receipt of %i by %i goes whole and in order, in slices that overlap and will not be shrunk', async (...size) => {
  const slices = await sentFor(await strip(...size));
  for (const { width, height } of slices) expect([width, height].toSorted((a, b) => a - b)[0]).toBe(640);
  expect(Math.max(...slices.flatMap(({ width, height }) => [width, height]))).toBeLessThanOrEqual(1568);
  expect(slices[0].start).toBeGreaterThan(252);
  expect(slices.at(-1).end).toBeLessThan(3);
  for (const [at, slice] of slices.slice(1).entries()) expect(slice.start).toBeGreaterThan(slices[at].end + 2);
});

test("a phone's ordinary photo goes as it is", async () => {
  const photo = await strip(1732, 2309);
  expect(await sentFor(photo)).toMatchObject([{ jpeg: photo }]);
});

test('five of the tallest photos fit the 20 images of a request', async () => {
  const slices = await sentFor(...Array(5).fill(await strip(500, 8000)));
  expect(slices).toHaveLength(20);
  expect(slices.filter(({ end }) => end < 3)).toHaveLength(5);
});
