import { findLines, type PageLook } from './findLines';
import { coincide, cornersOf, type Frame, median, regionOf, rotate, upsideDown } from './geometry';
import { loadModels, type Models } from './models';
import type { Page, TextBox } from './page';
import type { Photo } from './photo';
import { columnsFor, type LineLook, recogniseLine, stretchFor } from './recognise';

/** The work for one page: about 150 full rows of a receipt. */
const MOST_COLUMNS = 80_000;
/** What a run of the model costs before its first column. */
const COLUMNS_FOR_A_RUN = 24;
const MOST_LINES = 600;
const STEPS_FOR_A_LETTER = 1.9;
const LEAST_CONFIDENCE = 0.5;
const SURE = 0.93;
const CLEAR_LEAD = 9;
const TRIAL_LINES = 5;
/** A line is cut to this many times its height to try which way up it reads. */
const TRIAL_LENGTH = 7;

export type Look = PageLook &
  LineLook & {
    /** The page is printed in one font, so each line's stretch can follow the letters that have been read. */
    isOneFont?: boolean;
    /** Boxes of an earlier look. A line found in the place of one is not read again. */
    known?: TextBox[];
  };

export type TextReader = {
  /** All the text of a photo, whichever way up it is. Another `look` often reads what the first missed. */
  read(photo: Photo, look?: Look): Promise<Page>;
  /** One line, such as the frame of a box that is in doubt. It costs about a hundredth of a page. */
  readLine(photo: Photo, frame: Frame, look?: LineLook): Promise<TextBox>;
};

async function readLine(models: Models, photo: Photo, frame: Frame, look: LineLook = {}): Promise<TextBox> {
  const corners = cornersOf(frame);
  return { ...(await recogniseLine(models, photo, frame, look)), frame, corners, region: regionOf(corners, photo) };
}

/** Reads a few long lines both ways up. Upside down, the model finds fewer letters and is less sure of them. */
async function isUpsideDown(models: Models, photo: Photo, lines: Frame[], look: LineLook): Promise<boolean> {
  const long = lines.toSorted((a, b) => b.width / b.height - a.width / a.height).slice(0, 3 * TRIAL_LINES);
  const spread = long.filter((_, index) => long.length <= TRIAL_LINES || index % 3 === 2);
  const sureLetters = async (piece: Frame): Promise<number> => {
    const { text, chances } = await recogniseLine(models, photo, piece, look);
    // Turned over, these are still letters or digits, and rows of them are common.
    return chances.filter((chance, at) => chance > SURE && /[^\W_xos0869]/i.test(text.charAt(at))).length;
  };
  let lead = 0;
  for (const line of spread) {
    const piece = { ...line, width: Math.min(line.width, TRIAL_LENGTH * line.height), sag: 0 };
    const upright = await sureLetters(piece);
    // No line reads as well as this upside down.
    if (upright >= CLEAR_LEAD && lead >= 0) return false;
    lead += upright - (await sureLetters(upsideDown(piece)));
    if (Math.abs(lead) >= CLEAR_LEAD) break;
  }
  return lead < 0;
}

/** On a page with more text than can be read in time, the smallest print is left out. */
function withinBudget(lines: Frame[], look: LineLook): Frame[] {
  let columns = 0;
  return lines
    .toSorted((a, b) => b.height - a.height)
    .slice(0, MOST_LINES)
    .filter((line) => {
      columns += columnsFor(line, look) + COLUMNS_FOR_A_RUN;
      return columns <= MOST_COLUMNS;
    });
}

async function read(models: Models, photo: Photo, look: Look = {}): Promise<Page> {
  const found = await findLines(models, photo, look);
  const lines = withinBudget(found.lines, look);
  const turnsOver = look.angle === undefined && (await isUpsideDown(models, photo, lines, look));
  const angle = found.angle + (turnsOver ? Math.PI : 0);
  const boxes: TextBox[] = [];
  const stretches: number[] = [];
  for (const line of lines) {
    const stretch = look.isOneFont && stretches.length > 2 ? median(stretches) : look.stretch;
    const box =
      look.known?.find(({ frame }) => coincide(frame, line)) ??
      (await readLine(models, photo, turnsOver ? upsideDown(line) : line, { ...look, stretch }));
    if (box.confidence >= LEAST_CONFIDENCE) boxes.push(box);
    if (box.confidence >= SURE && box.text.length > 7) {
      stretches.push(Math.min(1.1, Math.max(0.5, stretchFor(line, box.text.length, STEPS_FOR_A_LETTER))));
    }
  }
  const depth = ({ frame }: TextBox): number => rotate(frame.centre, -angle).y;
  return { width: photo.width, height: photo.height, angle, boxes: boxes.sort((a, b) => depth(a) - depth(b)) };
}

/** Loads the models, which a process should do once. They run on the calling thread. */
export async function loadTextReader(): Promise<TextReader> {
  const models = await loadModels();
  return {
    read: (photo, look) => read(models, photo, look),
    readLine: (photo, frame, look) => readLine(models, photo, frame, look),
  };
}
