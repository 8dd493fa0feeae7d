import type { Region } from '../../findings';
import { cornersOf, cornersOfRegion, type Frame, frameAround, median } from '../geometry';
import type { Models } from '../models/models';
import type { Photo } from '../photo';
import { type Detection, detectLines } from './detect';

const WHOLE: Region = { x: 0, y: 0, width: 1, height: 1 };
const FIRST_PIXELS = 400_000;
const MOST_ENLARGEMENT = 2;
/** Heights of a line in the detector's pixels. Under the least, it drops words and runs lines together. */
const LEAST_LINE_HEIGHT = 13;
const GOOD_LINE_HEIGHT = 21;
const MOST_TILT = Math.PI / 20;
/** No camera's picture is this many times as tall as it is wide: it is a scan or a PDF's pages, and all paper. */
const STRIP = 2.5;

export type PageLook = {
  /** Only this part of the photo is read. */
  region?: Region;
  /** The same, for a part that is turned. */
  within?: Frame;
  /** How many pixels the detector sees, up to 3 million. Left out, it follows the size of the print. */
  pixels?: number;
  /** The direction of the text, as `Page.angle` gives it. Left out, it is found. */
  angle?: number;
  /** For tight rows in one direction: the detector sees the lines at this share of their length. */
  squeeze?: number;
  /** For faded print. */
  contrast?: boolean;
};

/** The height of the ordinary print. Lines that have run together, and headings, are taller. */
function lineHeightOf(lines: Frame[]): number {
  const heights = lines.map(({ height }) => height);
  return median(heights.filter((height) => height <= 1.25 * median(heights)));
}

/** Looks over the photo, and then closer and straighter where its print turns out small or turned. */
export async function findLines(models: Models, photo: Photo, look: PageLook): Promise<Detection> {
  const { region = WHOLE, pixels, angle, squeeze = 1, contrast = false } = look;
  const part = look.within ?? frameAround(cornersOfRegion(region, photo), angle ?? 0, 0.5);
  // A photo that is wider than tall is often a receipt on its side.
  const firstSqueeze = angle === undefined && part.width > part.height ? 1 : squeeze;
  const fitted = Math.sqrt((pixels ? pixels / firstSqueeze : FIRST_PIXELS) / (part.width * part.height));
  const scale = pixels ? fitted : Math.min(fitted, MOST_ENLARGEMENT);
  const first = await detectLines(models, photo, part, { scale, squeeze: firstSqueeze, contrast });
  if (first.lines.length === 0) return first;

  const lineHeight = lineHeightOf(first.lines);
  const isSmall = !pixels && lineHeight * first.scale < LEAST_LINE_HEIGHT;
  const isTurned = angle === undefined && Math.abs(first.angle) > MOST_TILT;
  if (!isSmall && !isTurned) return first;
  // Print that is too small is found only in patches, so more of the photo is taken around it.
  const margin = (isSmall ? 8 : 3) * lineHeight;
  const isAllPaper = !isTurned && part.height > STRIP * part.width;
  const text = isAllPaper ? part : frameAround(first.lines.flatMap(cornersOf), angle ?? first.angle, margin);
  const closer = pixels ? first.scale : Math.max(first.scale, GOOD_LINE_HEIGHT / lineHeight);
  return detectLines(models, photo, text, { scale: closer, squeeze, contrast });
}
