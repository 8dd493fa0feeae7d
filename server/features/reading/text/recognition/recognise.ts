import type { Frame, Size } from '../geometry';
import type { Models } from '../models/models';
import { cutOut, type Photo, stretchContrast } from '../photo';
import { decode, type Reading } from './decode';

const LINE_HEIGHT = 48;
/** The model gives one step for each eight columns. */
const STEP = 8;
const MOST_COLUMNS = 1600;
/** The model's cost goes with a line's width, and it reads narrow letters as well as wide ones. */
const USUAL_STRETCH = 0.7;

export type LineLook = {
  /** The width at which a line is read, as a share of its own. More costs more, and separates crowded letters. */
  stretch?: number;
  /** The pixels of a line's height that the model sees. */
  lineHeight?: 32 | 48;
  /** Chinese and Japanese letters too, where otherwise all text is ASCII. It costs a tenth more. */
  anyScript?: boolean;
  /** For faded print. */
  contrast?: boolean;
};

/** The stretch that gives the model `steps` for each letter of a line. Under two, it reads "22" as "2". */
export function stretchFor(line: Frame, letters: number, steps: number): number {
  return ((letters * steps + 1) * STEP * line.height) / (LINE_HEIGHT * line.width);
}

export function sizeFor(line: Frame, { stretch = USUAL_STRETCH, lineHeight = LINE_HEIGHT }: LineLook): Size {
  const natural = (LINE_HEIGHT * line.width) / line.height;
  const columns = Math.max(natural * stretch, Math.min(natural, 1.5 * LINE_HEIGHT), 2 * STEP);
  return { width: Math.min(MOST_COLUMNS, Math.round(columns / STEP) * STEP), height: lineHeight };
}

export async function recogniseLine(models: Models, photo: Photo, line: Frame, look: LineLook): Promise<Reading> {
  const size = sizeFor(line, look);
  const planes = cutOut(photo, line, size);
  if (look.contrast) stretchContrast(planes);
  const { recognise, alphabet } = look.anyScript ? await models.anyScript() : models.ascii;
  return decode(await recognise(planes, size), alphabet);
}
