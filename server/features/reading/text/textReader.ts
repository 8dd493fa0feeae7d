import { type Allowance, chargedTo, costOfLine } from './allowance';
import { findLines, type PageLook } from './detection/findLines';
import { coincide, type Frame, rotate, upsideDown } from './geometry';
import { loadModels, type Models } from './models/models';
import type { Page, TextBox } from './page';
import type { Photo } from './photo';
import { type LinesLook, readLine, readLines } from './recognition/readLines';
import { type LineLook, sizeFor } from './recognition/recognise';
import { isUpsideDown } from './wayUp';

/** The work for the lines of one page: about 150 full rows of a receipt. */
const MOST_MS = 4000;
const MOST_LINES = 600;

export type Look = PageLook &
  LinesLook & {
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

async function read(models: Models, allowance: Allowance, photo: Photo, look: Look = {}): Promise<Page> {
  const found = await findLines(models, photo, look);
  const inLine = found.lines.filter(({ angle }) => !look.isOneFont || Math.cos(angle - found.angle) > Math.SQRT1_2);
  const turnsOver = look.angle === undefined && (await isUpsideDown(models, photo, inLine, look));
  const angle = found.angle + (turnsOver ? Math.PI : 0);
  const lines = turnsOver ? inLine.map(upsideDown) : inLine;

  const kept = (look.known ?? []).filter(({ frame }) => lines.some((line) => coincide(frame, line)));
  const fresh = lines.filter((line) => !kept.some(({ frame }) => coincide(frame, line)));
  const downward = (a: Frame, b: Frame): number => rotate(a.centre, -angle).y - rotate(b.centre, -angle).y;
  const boxes = await readLines(
    models,
    photo,
    affordable(fresh, look, Math.min(MOST_MS, allowance.ms)).sort(downward),
    angle,
    look,
  );
  return {
    width: photo.width,
    height: photo.height,
    angle,
    boxes: [...kept, ...boxes].sort((a, b) => downward(a.frame, b.frame)),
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
