import sharp from 'sharp';
import { type Frame, pointIn, rotate, type Size } from './geometry';

/** A decoded photo: red, green and blue bytes, row by row. */
export type Photo = Size & { pixels: Uint8Array };

export async function openPhoto(jpeg: Uint8Array): Promise<Photo> {
  const { data, info } = await sharp(jpeg)
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** How many samples across one output pixel keep thin strokes when it covers `step` of the photo's. */
function samplesFor(step: number): number {
  return Math.min(4, Math.ceil(step / 1.7));
}

/**
 * A frame of the photo, straightened and scaled to `size`, as the models take it: planes of blue, green and red, from
 * -1 to 1. A page has hundreds of frames, and a pipeline of sharp's for each would cost as much as reading them.
 */
export function cutOut(photo: Photo, frame: Frame, size: Size): Float32Array {
  const { pixels, width, height } = photo;
  const plane = size.width * size.height;
  const planes = new Float32Array(3 * plane);
  const [across, down] = [samplesFor(frame.width / size.width), samplesFor(frame.height / size.height)];
  const [columns, rows] = [size.width * across, size.height * down];
  const step = rotate({ x: 0, y: frame.height / rows }, frame.angle);
  const tops = Array.from({ length: columns }, (_, column) =>
    pointIn(frame, ((column + 0.5) / columns - 0.5) * frame.width, (0.5 / rows - 0.5) * frame.height),
  );
  const topX = Float64Array.from(tops, ({ x }) => x - 0.5);
  const topY = Float64Array.from(tops, ({ y }) => y - 0.5);
  const weight = 1 / (127.5 * across * down);
  const [right, below] = [width > 1 ? 3 : 0, height > 1 ? 3 * width : 0];
  const [lastX, lastY] = [width - 1.001, height - 1.001];
  planes.fill(-1);
  for (let row = 0; row < rows; row++) {
    const rowStart = Math.floor(row / down) * size.width;
    for (let column = 0; column < columns; column++) {
      const x = Math.max(0, Math.min(lastX, (topX[column] as number) + row * step.x));
      const y = Math.max(0, Math.min(lastY, (topY[column] as number) + row * step.y));
      const partX = x - (x | 0);
      const partY = y - (y | 0);
      let from = 3 * ((y | 0) * width + (x | 0));
      for (let to = 2 * plane + rowStart + ((column / across) | 0); to >= 0; to -= plane, from++) {
        const upper = (pixels[from] as number) * (1 - partX) + (pixels[from + right] as number) * partX;
        const lower = (pixels[from + below] as number) * (1 - partX) + (pixels[from + below + right] as number) * partX;
        planes[to] = (planes[to] as number) + (upper + (lower - upper) * partY) * weight;
      }
    }
  }
  return planes;
}

const LEVELS = 256;
const CLIPPED_SHARE = 0.01;
/** Blank paper is not stretched so far that its grain looks like print. */
const NARROWEST_RANGE = 0.25;

/** Spreads the levels of a cut-out over the whole range, for faded print. */
export function stretchContrast(planes: Float32Array): void {
  const counts = new Uint32Array(LEVELS + 1);
  for (const value of planes) (counts[Math.round((value + 1) * (LEVELS / 2))] as number)++;
  const levelAt = (share: number): number => {
    let seen = 0;
    let level = 0;
    for (; seen < share * planes.length; level++) seen += counts[level] as number;
    return (level - 1) / (LEVELS / 2) - 1;
  };
  const light = levelAt(1 - CLIPPED_SHARE);
  const range = Math.max(NARROWEST_RANGE, light - levelAt(CLIPPED_SHARE));
  for (let at = 0; at < planes.length; at++) {
    planes[at] = Math.max(-1, Math.min(1, 1 - (2 * (light - (planes[at] as number))) / range));
  }
}
