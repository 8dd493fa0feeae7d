import { type Frame, rotate } from '../geometry';
import { type Blob, mean, splitStacked, takeBlobs } from './blobs';

/** The detector marks a line shrunk by a margin that it was trained on, which is this share of area over perimeter. */
const GROWTH = 1.6;
/** A shorter blob is a letter or two, and its shape does not tell its direction. */
const ELONGATED = 2.5;

/** The direction that most of the text runs in. */
function commonAngle(blobs: Blob[]): number {
  // Doubled, the angles of one line read either way are equal.
  const meanOf = (some: Blob[]): number => {
    const sumOf = (part: (angle: number) => number): number =>
      some.reduce((sum, { angle, elongation }) => sum + elongation * part(2 * angle), 0);
    return Math.atan2(sumOf(Math.sin), sumOf(Math.cos)) / 2;
  };
  const long = blobs.filter(({ elongation }) => elongation >= ELONGATED);
  const rough = meanOf(long);
  return meanOf(long.filter(({ angle }) => Math.cos(2 * (angle - rough)) > 0.7));
}

/** Fits a parabola along the blob, so that a curled line is cut out as tightly as a straight one. */
function frameOf({ centre, xs, ys, elongation }: Blob, angle: number, pixelWidth: number): Frame {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = xs.map((x, at) => x * cos + (ys[at] as number) * sin);
  const down = xs.map((x, at) => (ys[at] as number) * cos - x * sin);
  const [first, last] = [along.reduce((a, b) => Math.min(a, b)), along.reduce((a, b) => Math.max(a, b))];
  const [middle, length] = [(first + last) / 2, last - first + 1];
  const squares = along.map((value) => ((2 * (value - middle)) / length) ** 2);
  const average = (valueAt: (index: number) => number): number => mean(xs.length, valueAt);
  const meanSquare = average((at) => squares[at] as number);
  const curve = (at: number): number => (squares[at] as number) - meanSquare;
  const mayCurl = elongation > 3 * ELONGATED;
  const sag = mayCurl ? average((at) => curve(at) * (down[at] as number)) / average((at) => curve(at) ** 2) : 0;
  const thickness = Math.sqrt(12 * average((at) => ((down[at] as number) - sag * curve(at)) ** 2) + 1);
  const margin = (GROWTH * length * thickness) / (2 * (length + thickness * pixelWidth));
  const shift = rotate({ x: middle, y: -sag * meanSquare }, angle);
  return {
    centre: { x: centre.x + shift.x, y: centre.y + shift.y },
    width: length + 2 * margin * pixelWidth,
    height: thickness + 2 * margin,
    angle,
    sag,
  };
}

/** The lines of text in the detector's map, and their common direction. All run within a quarter turn of it. */
export function linesIn(map: Float32Array, width: number, pixelWidth: number): { lines: Frame[]; angle: number } {
  const blobs = takeBlobs(map, width, pixelWidth);
  const angle = commonAngle(blobs);
  const directionOf = (blob: Blob): number => {
    if (blob.elongation < ELONGATED) return angle;
    return Math.cos(blob.angle - angle) < 0 ? blob.angle + Math.PI : blob.angle;
  };
  const lines = blobs
    .flatMap((blob) => splitStacked(blob, blob.elongation > 2 * ELONGATED ? blob.angle : angle))
    .map((blob) => frameOf(blob, directionOf(blob), pixelWidth));
  return { lines, angle };
}
