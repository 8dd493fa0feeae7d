import type { Page, TextBox } from '../text/page';
import type { Photo } from '../text/photo';
import { stretchFor } from '../text/recognise';
import type { TextReader } from '../text/textReader';
import { asDigits, squash } from './words';

const SURE_CHANCE = 0.97;
const MOST_BOXES = 30;
/** What is left of a reading's chances when two others each saw something else. */
const DISPUTED = 0.75;

function agree(one: TextBox, other: TextBox): boolean {
  return squash(asDigits(one.text)) === squash(asDigits(other.text));
}

/** Reads a box larger and wider. If that gives other letters, a third reading decides. */
async function readAgain(reader: TextReader, photo: Photo, first: TextBox): Promise<TextBox> {
  const { frame, text } = first;
  const second = await reader.readLine(photo, frame, { stretch: stretchFor(frame, text.length, 2.2) });
  if (agree(first, second)) return second.confidence > first.confidence ? second : first;
  const longer = { ...frame, width: frame.width + frame.height / 2 };
  const third = await reader.readLine(photo, longer, { stretch: stretchFor(longer, text.length, 2.8), contrast: true });
  const seconded = [second, first].find((reading) => agree(reading, third));
  if (seconded) return seconded;
  const surest = [first, second, third].reduce((a, b) => (b.confidence > a.confidence ? b : a));
  return { ...surest, chances: surest.chances.map((chance) => chance * DISPUTED) };
}

/** The page with better readings of those `boxes` that have a letter in doubt. */
export async function withSecondLook(reader: TextReader, photo: Photo, page: Page, boxes: TextBox[]): Promise<Page> {
  const doubtful = [...new Set(boxes)].filter(({ chances }) => Math.min(...chances) < SURE_CHANCE);
  const better = new Map<TextBox, TextBox>();
  for (const box of doubtful.slice(0, MOST_BOXES)) better.set(box, await readAgain(reader, photo, box));
  return { ...page, boxes: page.boxes.map((box) => better.get(box) ?? box) };
}
