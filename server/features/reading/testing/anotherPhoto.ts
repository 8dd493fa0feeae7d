import sharp from 'sharp';
import { type Random, seededRandom } from '../../../commands/drawn/random';

type Pixels = { data: Buffer; width: number; height: number };

const TABLE = [96, 84, 72];

/** Looks at the picture from a tilted, leaning camera, under uneven light, through a noisy sensor. */
function rephotograph({ data, width, height }: Pixels, random: Random): Pixels {
  const tilt = (random.pick([-1, 1]) * random.between(1.5, 7) * Math.PI) / 180;
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const scale = random.between(0.75, 0.95);
  const [leanX, leanY] = [random.between(-0.1, 0.1) / width, random.between(-0.1, 0.1) / height];
  const outWidth = Math.round((width * cos + height * Math.abs(sin)) * scale * 1.06);
  const outHeight = Math.round((height * cos + width * Math.abs(sin)) * scale * 1.06);
  const exposure = random.between(0.8, 1.02);
  const [shadeX, shadeY] = [random.between(-0.2, 0.2) / outWidth, random.between(-0.2, 0.2) / outHeight];
  const grain = random.between(3, 9);

  const out = new Uint8ClampedArray(outWidth * outHeight * 3);
  for (let row = 0, at = 0; row < outHeight; row++) {
    for (let column = 0; column < outWidth; column++) {
      const [fromCentreX, fromCentreY] = [column - outWidth / 2, row - outHeight / 2];
      const u = (fromCentreX * cos + fromCentreY * sin) / scale;
      const v = (fromCentreY * cos - fromCentreX * sin) / scale;
      const depth = 1 + u * leanX + v * leanY;
      const [x, y] = [u / depth + width / 2, v / depth + height / 2];
      const isInside = x >= 0 && y >= 0 && x < width - 1 && y < height - 1;
      const [right, down] = [x % 1, y % 1];
      const corner = (Math.floor(y) * width + Math.floor(x)) * 3;
      const light = exposure + fromCentreX * shadeX + fromCentreY * shadeY;
      const noise = random.between(-grain, grain);
      for (let channel = 0; channel < 3; channel++) {
        const above = corner + channel;
        const below = above + width * 3;
        const value = isInside
          ? ((data[above] as number) * (1 - right) + (data[above + 3] as number) * right) * (1 - down) +
            ((data[below] as number) * (1 - right) + (data[below + 3] as number) * right) * down
          : (TABLE[channel] as number);
        out[at++] = value * light + noise;
      }
    }
  }
  return { data: Buffer.from(out.buffer), width: outWidth, height: outHeight };
}

/** A second photo of what `picture` shows, as a JPEG. The same `seed` gives the same one. */
export async function anotherPhoto(
  picture: Buffer | Promise<Buffer>,
  seed: number | string = 1,
  turn: 0 | 90 | 180 | 270 = 0,
): Promise<Buffer> {
  const random = seededRandom(seed);
  const { data, info } = await sharp(await picture)
    .autoOrient()
    .resize(3000, 3000, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const photo = rephotograph({ data, width: info.width, height: info.height }, random);
  return sharp(photo.data, { raw: { width: photo.width, height: photo.height, channels: 3 } })
    .rotate(turn)
    .jpeg({ quality: random.whole(65, 88) })
    .toBuffer();
}
