import sharp from 'sharp';
import { type Frame, pointIn, rotate, type Size } from './geometry';

/** A decoded photo, row by row: a byte of grey for each pixel, or bytes of red, green and blue. */
export type Photo = Size & { pixels: Uint8Array };

function channelsOf({ pixels, width, height }: Photo): number {
  return pixels.length / (width * height);
}

/** Grey is quicker to read, but loses print that differs from its ground only in colour. */
export async function openPhoto(jpeg: Uint8Array, colours: 'srgb' | 'b-w' = 'srgb'): Promise<Photo> {
  const { data, info } = await sharp(jpeg)
    .removeAlpha()
    .toColourspace(colours)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** How many samples across one output pixel keep thin strokes when it covers `step` of the photo's. */
function samplesFor(step: number): number {
  return Math.min(4, Math.ceil(step / 2));
}

function clamp(value: number, most: number): number {
  return value < 0 ? 0 : Math.min(value, most);
}

/** One channel of a frame. Each sample mixes the four pixels around it, and the photo's edge is repeated beyond it. */
function samplePlane(photo: Photo, channel: number, frame: Frame, size: Size, plane: Float32Array): void {
  const { pixels, width, height } = photo;
  const channels = channelsOf(photo) | 0;
  const [across, down] = [samplesFor(frame.width / size.width), samplesFor(frame.height / size.height)];
  const [columns, rows] = [size.width * across, size.height * down];
  const [topX, topY, target] = [new Float64Array(columns), new Float64Array(columns), new Int32Array(columns)];
  for (let column = 0; column < columns; column++) {
    const top = pointIn(frame, ((column + 0.5) / columns - 0.5) * frame.width, (0.5 / rows - 0.5) * frame.height);
    topX[column] = top.x - 0.5;
    topY[column] = top.y - 0.5;
    target[column] = column / across;
  }
  const step = rotate({ x: 0, y: frame.height / rows }, frame.angle);
  const weight = 1 / (127.5 * across * down);
  const right = width > 1 ? channels : 0;
  const below = height > 1 ? channels * width : 0;
  const lastX = Math.max(0, width - 1.001);
  const lastY = Math.max(0, height - 1.001);
  for (let row = 0; row < rows; row++) {
    const rowStart = Math.floor(row / down) * size.width;
    const shiftX = row * step.x;
    const shiftY = row * step.y;
    for (let column = 0; column < columns; column++) {
      const x = clamp((topX[column] as number) + shiftX, lastX);
      const y = clamp((topY[column] as number) + shiftY, lastY);
      const part = x - (x | 0);
      const from = channels * ((y | 0) * width + (x | 0)) + channel;
      const upper = (pixels[from] as number) * (1 - part) + (pixels[from + right] as number) * part;
      const lower = (pixels[from + below] as number) * (1 - part) + (pixels[from + below + right] as number) * part;
      (plane[rowStart + (target[column] as number)] as number) += (upper + (lower - upper) * (y - (y | 0))) * weight;
    }
  }
}

/**
 * A frame of the photo, straightened and scaled to `size`, as the models take it: planes of blue, green and red, from
 * -1 to 1. A page has hundreds of frames, and a pipeline of sharp's for each would cost as much as reading them.
 */
export function cutOut(photo: Photo, frame: Frame, size: Size): Float32Array {
  const length = size.width * size.height;
  const planes = new Float32Array(3 * length).fill(-1);
  for (let at = 0; at < 3; at++) {
    const plane = planes.subarray(at * length, (at + 1) * length);
    if (at < channelsOf(photo)) samplePlane(photo, channelsOf(photo) - 1 - at, frame, size, plane);
    else plane.set(planes.subarray(0, length));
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
  for (let at = 0; at < planes.length; at++) (counts[(((planes[at] as number) + 1) * (LEVELS / 2)) | 0] as number)++;
  const levelAt = (share: number): number => {
    let seen = 0;
    let level = 0;
    for (; seen < share * planes.length; level++) seen += counts[level] as number;
    return (level - 1) / (LEVELS / 2) - 1;
  };
  const light = levelAt(1 - CLIPPED_SHARE);
  const range = Math.max(NARROWEST_RANGE, light - levelAt(CLIPPED_SHARE));
  for (let at = 0; at < planes.length; at++) {
    planes[at] = 1 - 2 * clamp((light - (planes[at] as number)) / range, 1);
  }
}
