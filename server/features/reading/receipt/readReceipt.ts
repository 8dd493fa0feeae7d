import type { ReceiptFindings } from '../findings';
import type { Allowance } from '../text/allowance';
import { frameAround, holds, median, QUARTER_TURN } from '../text/geometry';
import type { Page, TextBox } from '../text/page';
import { openPhoto, type Photo } from '../text/photo';
import type { Look, TextReader } from '../text/textReader';
import { type ParsedBill, type ParsedReceipt, parseReceipt } from './parseReceipt';
import { isPriced } from './rows/entries';
import { footerWatch } from './secondLooks/footer';
import { withMissedPrices } from './secondLooks/missedPrices';
import { withDoubtsReread } from './secondLooks/rereading';

const SQUEEZE = 0.65;
const QUICK: Look = { lineHeight: 32, isOneFont: true, squeeze: SQUEEZE };
/** The height of a line, in the detector's pixels, in a closer look. */
const CLOSE_LINE_HEIGHT = 25;
const MOST_CLOSE_PIXELS = 1_000_000;
/** The work for one receipt. The first look may use nearly all of it, and another starts only while enough is left. */
export const ALLOWANCE_MS = 4500;
export const LEFT_FOR_ANOTHER = { turn: 3000, closerLook: 1500 };
/** A page with this many letters in words has been seen the right way. */
const ENOUGH_LETTERS = 80;
const WELL_READ = 0.9;

/** Reads the page, and then those lines and places of it that the fields leave in doubt. */
async function attempt(reader: TextReader, photo: Photo, look: Look): Promise<ParsedReceipt> {
  let parsed = parseReceipt(await reader.read(photo, { ...QUICK, ...look }));
  for (const improve of [withDoubtsReread, withMissedPrices]) {
    const page = await improve(reader, photo, parsed, look.known);
    if (page !== parsed.page) parsed = parseReceipt(page);
  }
  return parsed;
}

function wellRead({ boxes }: Page): TextBox[] {
  return boxes.filter(({ confidence }) => confidence >= WELL_READ);
}

function lettersInWords({ page }: ParsedReceipt): number {
  return wellRead(page).reduce((sum, { text }) => sum + (text.match(/\S{5,}/g) ?? []).join('').length, 0);
}

/** Print that is tiny, or spaced so widely that its columns look like lines, shows only at the right size and turn. */
export async function firstAttempt(reader: TextReader, photo: Photo, allowance: Allowance): Promise<ParsedReceipt> {
  let best = await attempt(reader, photo, { wantsOnlyFigures: footerWatch() });
  const turns = [1, -1].map((turn) => ({ angle: best.page.angle + turn * QUARTER_TURN }));
  for (const look of [{ pixels: MOST_CLOSE_PIXELS }, ...turns]) {
    const isSeen = best.findings.purchaseDate || best.findings.totalCents || lettersInWords(best) >= ENOUGH_LETTERS;
    if (isSeen || allowance.ms < LEFT_FOR_ANOTHER.turn) break;
    const other = await attempt(reader, photo, look);
    if (lettersInWords(other) > lettersInWords(best)) best = other;
  }
  return best;
}

/** Whether a closer look might add something. */
export function isWanting({ findings, bill }: ParsedBill): boolean {
  if (bill.isForeign) return false;
  const hasItsLines = bill.addsUp || (bill.total?.isConfirmed && findings.lines.length === 0);
  return !(findings.purchaseDate && findings.totalCents && hasItsLines);
}

/** Finds the lines again, straight, larger and with more contrast, and reads those that are new or were hard to read. */
function closerLook({ page, findings, bill }: ParsedReceipt): Look {
  const known = wellRead(page);
  const lineHeight = median(known.map(({ frame }) => frame.height));
  const lacksOnlyLines = findings.purchaseDate && bill.total?.isConfirmed;
  const { purchases, sums, payment } = bill.sections;
  const itemRows = [
    ...purchases.slice(Math.max(0, purchases.findIndex(isPriced) - 3)),
    ...sums,
    ...payment.slice(0, 2),
  ];
  const within = frameAround(
    (lacksOnlyLines ? itemRows.flatMap(({ row }) => row.boxes) : page.boxes).flatMap(({ corners }) => corners),
    page.angle,
    3 * lineHeight,
  );
  const pixels = SQUEEZE * within.width * within.height * (CLOSE_LINE_HEIGHT / lineHeight) ** 2;
  return { within, angle: page.angle, pixels: Math.min(MOST_CLOSE_PIXELS, pixels), contrast: true, known };
}

/** Null for a photo with no legible print to go by. */
export async function closerAttempt(
  reader: TextReader,
  photo: Photo,
  first: ParsedReceipt,
): Promise<ParsedReceipt | null> {
  return wellRead(first.page).length === 0 ? null : attempt(reader, photo, closerLook(first));
}

/** Each field from the attempt that has more proof of it. */
export function merge(first: ParsedBill, second: ParsedBill): ReceiptFindings {
  const [one, other] = [first.findings, second.findings];
  const { purchaseDate, minuteOfDay } = one.purchaseDate ? one : other;
  const hasBetterLines = !first.bill.addsUp && (second.bill.addsUp || other.lines.length > one.lines.length);
  const [confirmed] = [first, second].filter(({ bill }) => bill.total?.isConfirmed);
  const totalsDiffer = one.totalCents && other.totalCents && one.totalCents.value !== other.totalCents.value;
  return {
    storeName: one.storeName ?? other.storeName,
    purchaseDate,
    minuteOfDay,
    totalCents: confirmed?.findings.totalCents ?? (totalsDiffer ? null : (one.totalCents ?? other.totalCents)),
    isTotalConfirmed: confirmed !== undefined,
    lines: hasBetterLines ? other.lines : one.lines,
  };
}

/** The first page, with what a closer look found where it had nothing. */
function withNewBoxes(first: Page, second: Page): Page {
  const isNew = (box: TextBox): boolean =>
    first.boxes.every(({ frame }) => !holds(frame, box.frame.centre) && !holds(box.frame, frame.centre));
  return { ...first, boxes: [...first.boxes, ...second.boxes.filter(isNew)] };
}

/** `page` holds all that the receipt prints, a card's and a member's details included, and must never be stored. */
export async function readReceipt(
  textReader: TextReader,
  jpeg: Uint8Array,
): Promise<{ findings: ReceiptFindings; page: Page }> {
  const photo = await openPhoto(jpeg, 'b-w');
  const allowance = { ms: ALLOWANCE_MS };
  const reader = textReader.chargingTo(allowance);
  const first = await firstAttempt(reader, photo, allowance);
  const looksAgain = allowance.ms >= LEFT_FOR_ANOTHER.closerLook && isWanting(first);
  const second = looksAgain && (await closerAttempt(reader, photo, first));
  if (!second) return { findings: first.findings, page: first.page };
  return {
    findings: merge(first, second),
    page: withNewBoxes(first.page, second.page),
  };
}
