import { pointIn } from '../../text/geometry';
import type { Page, TextBox } from '../../text/page';
import type { Photo } from '../../text/photo';
import { stretchFor } from '../../text/recognition/recognise';
import type { TextReader } from '../../text/textReader';
import type { ParsedReceipt } from '../parseReceipt';
import type { Entry } from '../rows/entries';
import { asDigits, squash } from '../rows/words';

/** Under these chances a box is read again. A name is only shown to the shopper, so it must look garbled. */
const SURE = { field: 0.93, price: 0.88, name: 0.8 };
/** At most half a second of work. */
const MOST_LETTERS = 200;
/** What is left of a reading's chances when two others each saw something else. */
const DISPUTED = 0.75;

const LIKE_A_DATE =
  /\d[-/.]\S{1,2}[-/.]\d|\d\/\d{3}|\d{3}\/\d|\d:\d\d|\b(jan|feb|mar|apr|may|ju[nl1]|aug|sep|[o0]ct|nov|dec)[a-z]*\W*\d/i;
/** The box may end in the middle of a faint year. */
const CUT_YEAR = /\/20$/;
const ONE_DECIMAL = /(^|[$ ])\d+\.\d$/;
const LIKE_A_PRICE = /\d[.,:]\d|\.\d\d|^\W*\d{2,4}\D{0,3}$/;

function boxesOf(entries: Entry[], like: RegExp): TextBox[] {
  return entries.flatMap(({ row }) => row.boxes).filter(({ text }) => like.test(text));
}

/** Boxes with a letter in doubt, on which a field rests that nothing confirms. The most important come first. */
function doubtfulBoxes({ findings, bill, date }: ParsedReceipt): TextBox[] {
  const { entries, sections, total } = bill;
  const under = (least: number, boxes: TextBox[]): TextBox[] =>
    boxes.filter(({ chances }) => Math.min(...chances) < least);
  const closing = [...sections.sums.slice(0, 8), ...sections.payment.slice(0, 4)];
  const named = bill.charges.map(({ purchase }) => purchase.named);
  return [
    ...(date
      ? date.boxes.filter(({ text }) => date.chance < SURE.field || CUT_YEAR.test(text))
      : under(SURE.field, boxesOf(entries, LIKE_A_DATE))),
    // A doubled digit can be lost with no sign of doubt.
    ...(total?.isConfirmed
      ? []
      : [...boxesOf(total ? [total.entry] : [], LIKE_A_PRICE), ...boxesOf(entries, ONE_DECIMAL)]),
    ...under(SURE.field, total?.isConfirmed ? [] : boxesOf(closing, total ? LIKE_A_PRICE : /./)),
    ...under(SURE.field, findings.storeName ? [] : boxesOf(entries.slice(0, 4), /[a-z]{3}/i)),
    ...under(SURE.price, bill.addsUp ? [] : boxesOf(sections.purchases, LIKE_A_PRICE)),
    ...boxesOf(named, /[a-z]{3}/i).filter(({ confidence }) => confidence < SURE.name),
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
  const { text, frame: found } = first;
  const added = CUT_YEAR.test(text) ? 1.2 * found.height : 0;
  const frame = { ...found, width: found.width + added, centre: pointIn(found, added / 2, 0) };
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
