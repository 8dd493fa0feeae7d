import { type Frame, rotate, type Size } from './geometry';

const TEXT_CHANCE = 0.3;
const LEAST_MEAN_CHANCE = 0.5;
const LEAST_PIXELS = 10;
/** The detector marks a line shrunk by a margin that it was trained on, which is this share of area over perimeter. */
const GROWTH = 1.6;
/** A shorter blob is a letter or two, and its shape does not tell its direction. */
export const ELONGATED = 2.5;

/** Takes the blob that holds `start` out of the map, and gives its pixels and their mean chance. */
function takeBlob(chances: Float32Array, width: number, start: number): { pixels: number[]; chance: number } {
  const pixels: number[] = [];
  let sum = 0;
  const take = (at: number): void => {
    const chance = chances[at] ?? 0;
    if (chance <= TEXT_CHANCE) return;
    sum += chance;
    chances[at] = 0;
    pixels.push(at);
  };
  take(start);
  for (const at of pixels) {
    if (at % width > 0) take(at - 1);
    if (at % width < width - 1) take(at + 1);
    if (at >= width) take(at - width);
    take(at + width);
  }
  return { pixels, chance: sum / pixels.length };
}

function mean(count: number, valueAt: (index: number) => number): number {
  let sum = 0;
  for (let index = 0; index < count; index++) sum += valueAt(index);
  return sum / count;
}

/** A blob's pixels, as offsets from their centre, with the direction in which they spread most. */
type Blob = { centre: Frame['centre']; xs: number[]; ys: number[]; angle: number; elongation: number };

function measure(pixels: number[], width: number): Blob {
  const count = pixels.length;
  const [columns, rows] = [pixels.map((at) => (at % width) + 0.5), pixels.map((at) => Math.floor(at / width) + 0.5)];
  const centre = { x: mean(count, (at) => columns[at] as number), y: mean(count, (at) => rows[at] as number) };
  const [xs, ys] = [columns.map((x) => x - centre.x), rows.map((y) => y - centre.y)];
  const product = (a: number[], b: number[]): number => mean(count, (at) => (a[at] as number) * (b[at] as number));
  const [xx, yy, xy] = [product(xs, xs), product(ys, ys), product(xs, ys)];
  const spread = Math.hypot(xx - yy, 2 * xy);
  const elongation = Math.sqrt((xx + yy + spread) / (xx + yy - spread + 1 / 6));
  return { centre, xs, ys, angle: Math.atan2(2 * xy, xx - yy) / 2, elongation };
}

/** The direction that most of the text runs in, from a quarter turn one way to a quarter turn the other. */
export function commonAngle(lines: { angle: number; weight: number }[]): number {
  const meanOf = (some: typeof lines): number => {
    const sumOf = (part: (angle: number) => number): number =>
      some.reduce((sum, { angle, weight }) => sum + weight * part(2 * angle), 0);
    return Math.atan2(sumOf(Math.sin), sumOf(Math.cos)) / 2;
  };
  const rough = meanOf(lines);
  return meanOf(lines.filter(({ angle }) => Math.cos(2 * (angle - rough)) > 0.7));
}

/** Fits a parabola along the blob, so that a curled line is cut out as tightly as a straight one. */
function frameOf({ centre, xs, ys }: Blob, angle: number, mayCurl: boolean): Frame {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = xs.map((x, at) => x * cos + (ys[at] as number) * sin);
  const down = xs.map((x, at) => (ys[at] as number) * cos - x * sin);
  const [first, last] = [along.reduce((a, b) => Math.min(a, b)), along.reduce((a, b) => Math.max(a, b))];
  const [middle, length] = [(first + last) / 2, last - first + 1];
  const squares = along.map((value) => ((2 * (value - middle)) / length) ** 2);
  const average = (valueAt: (index: number) => number): number => mean(xs.length, valueAt);
  const meanSquare = average((at) => squares[at] as number);
  const curve = (at: number): number => (squares[at] as number) - meanSquare;
  const sag = mayCurl ? average((at) => curve(at) * (down[at] as number)) / average((at) => curve(at) ** 2) : 0;
  const thickness = Math.sqrt(12 * average((at) => ((down[at] as number) - sag * curve(at)) ** 2) + 1);
  const margin = (GROWTH * length * thickness) / (2 * (length + thickness));
  const shift = rotate({ x: middle, y: -sag * meanSquare }, angle);
  return {
    centre: { x: centre.x + shift.x, y: centre.y + shift.y },
    width: length + 2 * margin,
    height: thickness + 2 * margin,
    angle,
    sag,
  };
}

/** The lines of text in the detector's map, which this empties, and their common direction. All run within a quarter turn of it. */
export function linesIn(chances: Float32Array, { width }: Size): { lines: Frame[]; angle: number } {
  const blobs: Blob[] = [];
  for (let at = 0; at < chances.length; at++) {
    if ((chances[at] as number) <= TEXT_CHANCE) continue;
    const { pixels, chance } = takeBlob(chances, width, at);
    if (pixels.length >= LEAST_PIXELS && chance >= LEAST_MEAN_CHANCE) blobs.push(measure(pixels, width));
  }
  const long = blobs.filter(({ elongation }) => elongation >= ELONGATED);
  const angle = commonAngle(long.map((blob) => ({ angle: blob.angle, weight: blob.elongation })));
  const lines = blobs.map((blob) => {
    if (blob.elongation < ELONGATED) return frameOf(blob, angle, false);
    const ownAngle = Math.cos(blob.angle - angle) < 0 ? blob.angle + Math.PI : blob.angle;
    return frameOf(blob, ownAngle, blob.elongation > 3 * ELONGATED);
  });
  return { lines, angle };
}
