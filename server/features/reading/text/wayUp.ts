import { type Frame, upsideDown } from './geometry';
import type { Models } from './models/models';
import type { Photo } from './photo';
import { type LineLook, recogniseLine } from './recognition/recognise';

const SURE = 0.93;
const CLEAR_LEAD = 7;
const TRIAL_LINES = 5;
/** A line is cut to this many times its height. */
const TRIAL_LENGTH = 6;

/** Reads a few long lines both ways up. Upside down, the model finds fewer letters and is less sure of them. */
export async function isUpsideDown(models: Models, photo: Photo, lines: Frame[], look: LineLook): Promise<boolean> {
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
