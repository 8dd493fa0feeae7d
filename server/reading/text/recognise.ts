import type { Frame } from './geometry';
import type { Models } from './models';
import { cutOut, type Photo, stretchContrast } from './photo';

const LINE_HEIGHT = 48;
/** The model gives one step for each eight columns. */
const STEP = 8;
const MOST_COLUMNS = 1600;
/** The model's cost goes with a line's width, and it reads narrow letters as well as wide ones. */
const USUAL_STRETCH = 0.7;

export type Reading = {
  text: string;
  /** The mean chance of the letters, from 0 to 1. */
  confidence: number;
  /** The chance of each letter of `text`. */
  chances: number[];
};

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

export function columnsFor(line: Frame, { stretch = USUAL_STRETCH }: LineLook): number {
  const natural = (LINE_HEIGHT * line.width) / line.height;
  const columns = Math.max(natural * stretch, Math.min(natural, 2 * LINE_HEIGHT), 2 * STEP);
  return Math.min(MOST_COLUMNS, Math.ceil(columns / STEP) * STEP);
}

/** The likeliest letter at each step. A letter that lasts for several steps counts once. */
function decode(steps: Float32Array, alphabet: string[]): Reading {
  let text = '';
  const chances: number[] = [];
  let previous = 0;
  for (let start = 0; start < steps.length; start += alphabet.length) {
    let best = 0;
    for (let letter = 1; letter < alphabet.length; letter++) {
      if ((steps[start + letter] as number) > (steps[start + best] as number)) best = letter;
    }
    const chance = steps[start + best] as number;
    if (best !== 0 && best === previous) chances.push(Math.max(chance, chances.pop() ?? 0));
    else if (best !== 0) {
      text += alphabet[best];
      chances.push(chance);
    }
    previous = best;
  }
  const kept = chances.slice(text.length - text.trimStart().length, text.trimEnd().length);
  const confidence = kept.reduce((sum, chance) => sum + chance, 0) / Math.max(1, kept.length);
  return { text: text.trim(), confidence, chances: kept };
}

export async function recogniseLine(models: Models, photo: Photo, line: Frame, look: LineLook): Promise<Reading> {
  const size = { width: columnsFor(line, look), height: look.lineHeight ?? LINE_HEIGHT };
  const planes = cutOut(photo, line, size);
  if (look.contrast) stretchContrast(planes);
  const { recognise, alphabet } = look.anyScript ? await models.anyScript() : models.ascii;
  return decode(await recognise(planes, size), alphabet);
}
