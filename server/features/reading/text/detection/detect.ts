import { type Frame, pointIn, type Size } from '../geometry';
import type { Models } from '../models/models';
import { cutOut, type Photo, stretchContrast } from '../photo';
import { linesIn } from './lineFrames';

/** The model halves its input five times. */
const GRID = 32;
/** The runtime keeps the memory of its largest run. */
const PIECE_PIXELS = 520_000;
const OVERLAP = GRID;
const LONGEST_WIDTH = 2560;
export const MOST_PIXELS = 3_000_000;

export type Detection = { lines: Frame[]; angle: number; scale: number };

/** Covers a map of `size` with bands that overlap, and keeps the middle of each. */
async function mapOf(models: Models, photo: Photo, view: Frame, size: Size, contrast: boolean): Promise<Float32Array> {
  const { width, height } = size;
  const tallest = Math.floor(PIECE_PIXELS / width / GRID) * GRID;
  const bands = height <= tallest ? 1 : Math.ceil(height / (tallest - 2 * OVERLAP));
  const kept = Math.ceil(height / bands / GRID) * GRID;
  const chances = new Float32Array(width * height);
  for (let start = 0; start < height; start += kept) {
    const end = Math.min(height, start + kept);
    const [top, bottom] = [Math.max(0, start - OVERLAP), Math.min(height, end + OVERLAP)];
    const centre = pointIn(view, 0, ((top + bottom) / 2 / height - 0.5) * view.height);
    const band = { width, height: bottom - top };
    const planes = cutOut(photo, { ...view, centre, height: (view.height * band.height) / height }, band);
    if (contrast) stretchContrast(planes);
    const found = await models.detect(planes, band);
    chances.set(found.subarray((start - top) * width, (end - top) * width), start * width);
  }
  return chances;
}

/** How the detector sees a part of the photo. */
export type Lens = {
  /** Its pixels for one of the photo's, down the page. The limits above may lower it. */
  scale: number;
  /** The scale along the lines, as a share of that. Narrower words are told better from the lines above and below. */
  squeeze: number;
  contrast: boolean;
};

export async function detectLines(models: Models, photo: Photo, part: Frame, lens: Lens): Promise<Detection> {
  const squeezed = part.width * lens.squeeze;
  const scale = Math.min(lens.scale, Math.sqrt(MOST_PIXELS / (squeezed * part.height)), LONGEST_WIDTH / squeezed);
  const onGrid = (length: number): number => Math.max(1, Math.ceil((length * scale) / GRID - 0.01)) * GRID;
  const size = { width: onGrid(squeezed), height: onGrid(part.height) };
  const view = { ...part, width: size.width / scale / lens.squeeze, height: size.height / scale };
  const { lines, angle } = linesIn(await mapOf(models, photo, view, size, lens.contrast), size.width, 1 / lens.squeeze);
  return {
    scale,
    angle: view.angle + angle,
    lines: lines.map((line) => ({
      centre: pointIn(view, line.centre.x / scale - view.width / 2, line.centre.y / scale - view.height / 2),
      width: line.width / scale,
      height: line.height / scale,
      sag: line.sag / scale,
      angle: view.angle + line.angle,
    })),
  };
}
