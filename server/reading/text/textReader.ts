import { type Allowance, chargedTo, costOfLine } from './allowance';
import { findLines, type PageLook } from './findLines';
import { coincide, cornersOf, type Frame, median, regionOf, rotate, upsideDown } from './geometry';
import { loadModels, type Models } from './models';
import type { Page, TextBox } from './page';
import type { Photo } from './photo';
import { type LineLook, recogniseLine, sizeFor, stretchFor } from './recognise';
import { isUpsideDown } from './wayUp';

/** The work for the lines of one page: about 150 full rows of a receipt. */
const MOST_MS = 4000;
const MOST_LINES = 600;
const STEPS_FOR_A_LETTER = 1.9;
const LEAST_CONFIDENCE = 0.5;
const SURE = 0.93;

export type Look = PageLook &
  LineLook & {
    /** The page is printed in one font and direction, so each line's stretch can follow the letters already read. */
    isOneFont?: boolean;
    /** Boxes of an earlier look. A line found in the place of one is not read again. */
    known?: TextBox[];
  };

export type TextReader = {
  /** All the text of a photo, whichever way up it is. Another `look` often reads what the first missed. */
  read(photo: Photo, look?: Look): Promise<Page>;
  /** One line, such as the frame of a box that is in doubt. It costs about a hundredth of a page. */
  readLine(photo: Photo, frame: Frame, look?: LineLook): Promise<TextBox>;
  /** A reader that takes its work out of `allowance`, and reads no more of a page than is left. */
  chargingTo(allowance: Allowance): TextReader;
};

async function readLine(models: Models, photo: Photo, frame: Frame, look: LineLook = {}): Promise<TextBox> {
  const corners = cornersOf(frame);
  return { ...(await recogniseLine(models, photo, frame, look)), frame, corners, region: regionOf(corners, photo) };
}

/** On a page with more text than can be read in `ms`, the smallest print is left out. */
function affordable(lines: Frame[], look: LineLook, ms: number): Frame[] {
  let cost = 0;
  return lines
    .toSorted((a, b) => b.height - a.height)
    .slice(0, MOST_LINES)
    .filter((line) => {
      cost += costOfLine(sizeFor(line, look));
      return cost <= ms;
    });
}

async function readLines(models: Models, photo: Photo, lines: Frame[], look: Look): Promise<TextBox[]> {
  const boxes: TextBox[] = [];
  const stretches: number[] = [];
  for (const line of lines) {
    const stretch = look.isOneFont && stretches.length > 2 ? median(stretches) : look.stretch;
    const box = await readLine(models, photo, line, { ...look, stretch });
    if (box.confidence >= LEAST_CONFIDENCE) boxes.push(box);
    if (box.confidence >= SURE && box.text.length > 7) {
      stretches.push(Math.min(1.1, Math.max(0.5, stretchFor(line, box.text.length, STEPS_FOR_A_LETTER))));
    }
  }
  return boxes;
}

async function read(models: Models, allowance: Allowance, photo: Photo, look: Look = {}): Promise<Page> {
  const found = await findLines(models, photo, look);
  const inLine = found.lines.filter(({ angle }) => !look.isOneFont || Math.cos(angle - found.angle) > Math.SQRT1_2);
  const turnsOver = look.angle === undefined && (await isUpsideDown(models, photo, inLine, look));
  const angle = found.angle + (turnsOver ? Math.PI : 0);
  const lines = turnsOver ? inLine.map(upsideDown) : inLine;

  const kept = (look.known ?? []).filter(({ frame }) => lines.some((line) => coincide(frame, line)));
  const fresh = lines.filter((line) => !kept.some(({ frame }) => coincide(frame, line)));
  const boxes = await readLines(models, photo, affordable(fresh, look, Math.min(MOST_MS, allowance.ms)), look);
  const depth = ({ frame }: TextBox): number => rotate(frame.centre, -angle).y;
  return {
    width: photo.width,
    height: photo.height,
    angle,
    boxes: [...kept, ...boxes].sort((a, b) => depth(a) - depth(b)),
  };
}

function readerOf(loaded: Models, allowance: Allowance): TextReader {
  const models = chargedTo(allowance, loaded);
  return {
    read: (photo, look) => read(models, allowance, photo, look),
    readLine: (photo, frame, look) => readLine(models, photo, frame, look),
    chargingTo: (other) => readerOf(loaded, other),
  };
}

/** Loads the models, which a process should do once. They run on the calling thread. */
export async function loadTextReader(): Promise<TextReader> {
  return readerOf(await loadModels(), { ms: Number.POSITIVE_INFINITY });
}
