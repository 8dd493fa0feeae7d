import { cornersOf, type Frame, median, pointIn, regionOf } from '../geometry';
import type { Models } from '../models/models';
import type { Page, TextBox } from '../page';
import type { Photo } from '../photo';
import { type LineLook, recogniseLine, stretchFor } from './recognise';

const STEPS_FOR_A_LETTER = 1.85;
const LEAST_CONFIDENCE = 0.5;
const SURE = 0.93;
/** In heights of a line: one that is worth skimming, and the end of it that is read. */
const LONG_LINE = 6;
const LINE_END = 2.6;

export type LinesLook = LineLook & {
  /** The page is printed in one font and direction, so each line's stretch can follow the letters already read. */
  isOneFont?: boolean;
  /**
   * Whether only figures are wanted below the boxes read so far. From then on, a long line that ends in words and not
   * in figures is left out, at a fifth of the cost of reading it.
   */
  wantsOnlyFigures?: (above: Page) => boolean;
};

export async function readLine(models: Models, photo: Photo, frame: Frame, look: LineLook = {}): Promise<TextBox> {
  const corners = cornersOf(frame);
  return { ...(await recogniseLine(models, photo, frame, look)), frame, corners, region: regionOf(corners, photo) };
}

async function endsInWords(models: Models, photo: Photo, line: Frame, look: LineLook): Promise<boolean> {
  const width = LINE_END * line.height;
  const end = { ...line, width, sag: 0, centre: pointIn(line, (line.width - width) / 2, 0) };
  return !/\d|[AP]M$/.test((await recogniseLine(models, photo, end, look)).text);
}

/** Reads the lines in their order, and leaves out those that are not text. */
export async function readLines(
  models: Models,
  photo: Photo,
  lines: Frame[],
  angle: number,
  look: LinesLook,
): Promise<TextBox[]> {
  const boxes: TextBox[] = [];
  const stretches: number[] = [];
  let skims = false;
  for (const line of lines) {
    const lineLook = look.isOneFont && stretches.length > 2 ? { ...look, stretch: median(stretches) } : look;
    if (line.width > LONG_LINE * line.height) {
      skims ||= look.wantsOnlyFigures?.({ width: photo.width, height: photo.height, angle, boxes }) ?? false;
      if (skims && (await endsInWords(models, photo, line, lineLook))) continue;
    }
    const box = await readLine(models, photo, line, lineLook);
    if (box.confidence >= LEAST_CONFIDENCE) boxes.push(box);
    if (box.confidence >= SURE && box.text.length > 7) {
      stretches.push(Math.min(1.1, Math.max(0.5, stretchFor(line, box.text.length, STEPS_FOR_A_LETTER))));
    }
  }
  return boxes;
}
