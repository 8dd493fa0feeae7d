import type { Page, TextBox } from '../text/page';
import type { Photo } from '../text/photo';
import { stretchFor } from '../text/recognise';
import type { TextReader } from '../text/textReader';
import type { Entry } from './entries';
import type { ParsedReceipt } from './parseReceipt';
import { asDigits, squash } from './words';

const SURE_CHANCE = 0.93;
/** A name is only shown to the shopper, so it is read again only when it looks garbled. */
const SURE_NAME = 0.85;
/** At most half a second of work. */
const MOST_LETTERS = 200;
/** What is left of a reading's chances when two others each saw something else. */
const DISPUTED = 0.75;

const LIKE_A_DATE =
  /\d[-/.]\S{1,2}[-/.]\d|\d\/\d{3}|\d{3}\/\d|\d:\d\d|\b(jan|feb|mar|apr|may|ju[nl1]|aug|sep|[o0]ct|nov|dec)[a-z]*\W*\d/i;
const LIKE_A_PRICE = /\d[.,:]\d|\.\d\d|^\W*\d{2,4}\D{0,3}$/;

function boxesOf(entries: Entry[], like: RegExp): TextBox[] {
  return entries.flatMap(({ row }) => row.boxes).filter(({ text }) => like.test(text));
}

/** Boxes with a letter in doubt, on which a field rests that nothing confirms. The most important come first. */
function doubtfulBoxes({ findings, bill, date }: ParsedReceipt): TextBox[] {
  const { entries, sections, total } = bill;
  const unconfirmed = [
    ...(date ? date.boxes.filter(() => date.chance < SURE_CHANCE) : boxesOf(entries, LIKE_A_DATE)),
    ...(total?.isConfirmed
      ? []
      : boxesOf([...sections.sums.slice(0, 8), ...sections.payment.slice(0, 4)], total ? LIKE_A_PRICE : /./)),
    ...(findings.storeName ? [] : boxesOf(entries.slice(0, 4), /[a-z]{3}/i)),
    ...(bill.addsUp ? [] : boxesOf(sections.purchases, LIKE_A_PRICE)),
  ];
  const names = boxesOf(
    bill.charges.map(({ purchase }) => purchase.named),
    /[a-z]{3}/i,
  );
  return [
    ...unconfirmed.filter(({ chances }) => Math.min(...chances) < SURE_CHANCE),
    ...names.filter(({ confidence }) => confidence < SURE_NAME),
  ];
}

function agree(one: TextBox, other: TextBox): boolean {
  return squash(asDigits(one.text)) === squash(asDigits(other.text));
}

function weighted(box: TextBox, weigh: (chance: number) => number): TextBox {
  return { ...box, chances: box.chances.map(weigh) };
}

/** Reads a box larger and wider. If that gives other letters, a third reading decides. */
async function readAgain(reader: TextReader, photo: Photo, first: TextBox): Promise<TextBox> {
  const { frame, text } = first;
  const second = await reader.readLine(photo, frame, { stretch: stretchFor(frame, text.length, 2.2) });
  if (agree(first, second)) return weighted(second.confidence > first.confidence ? second : first, Math.sqrt);
  const longer = { ...frame, width: frame.width + frame.height / 2 };
  const third = await reader.readLine(photo, longer, { stretch: stretchFor(longer, text.length, 2.6), contrast: true });
  const surest = [first, second, third].reduce((a, b) => (b.confidence > a.confidence ? b : a));
  return [second, first].find((reading) => agree(reading, third)) ?? weighted(surest, (chance) => chance * DISPUTED);
}

/** The page with better readings of its doubtful boxes, but for those that are `settled`. */
export async function withDoubtsReread(
  reader: TextReader,
  photo: Photo,
  parsed: ParsedReceipt,
  settled: TextBox[] = [],
): Promise<Page> {
  let letters = 0;
  const doubtful = [...new Set(doubtfulBoxes(parsed))]
    .filter((box) => !settled.includes(box))
    .filter(({ text }) => {
      letters += text.length + 2;
      return letters <= MOST_LETTERS;
    });
  const better = new Map<TextBox, TextBox>();
  for (const box of doubtful) better.set(box, await readAgain(reader, photo, box));
  const { page } = parsed;
  return better.size === 0 ? page : { ...page, boxes: page.boxes.map((box) => better.get(box) ?? box) };
}
