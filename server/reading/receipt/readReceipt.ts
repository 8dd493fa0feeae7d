import type { ReceiptFindings } from '../findings';
import { cornersOf, frameAround, median, QUARTER_TURN, regionOf } from '../text/geometry';
import type { Page } from '../text/page';
import { openPhoto, type Photo } from '../text/photo';
import type { Look, TextReader } from '../text/textReader';
import { type ParsedReceipt, parseReceipt } from './parseReceipt';
import { withSecondLook } from './secondLook';

const SQUEEZE = 0.6;
const QUICK: Look = { lineHeight: 32, isOneFont: true, squeeze: SQUEEZE };
/** The height of a line, in the detector's pixels, in a closer look. */
const CLOSE_LINE_HEIGHT = 25;
const MOST_CLOSE_PIXELS = 1_200_000;
/** A page with more boxes has had its share of time. */
const MOST_BOXES = 300;
const FEW_BOXES = 80;
const WELL_READ = 0.9;

type Attempt = ParsedReceipt & { page: Page };

async function attempt(reader: TextReader, photo: Photo, look: Look): Promise<Attempt> {
  const first = await reader.read(photo, look);
  const unconfirmed = parseReceipt(first).unconfirmed.filter((box) => !look.known?.includes(box));
  const page = await withSecondLook(reader, photo, first, unconfirmed);
  return { ...parseReceipt(page), page };
}

/** Finds the lines again, larger and with more contrast, and reads those that are new or were hard to read. */
function closerLook({ boxes, angle, width, height }: Page): Look {
  const lineHeight = median(boxes.map(({ frame }) => frame.height));
  const text = frameAround(
    boxes.flatMap(({ corners }) => corners),
    angle,
    3 * lineHeight,
  );
  return {
    angle,
    region: regionOf(cornersOf(text), { width, height }),
    pixels: Math.min(MOST_CLOSE_PIXELS, SQUEEZE * text.width * text.height * (CLOSE_LINE_HEIGHT / lineHeight) ** 2),
    ...QUICK,
    contrast: true,
    known: boxes.filter(({ confidence }) => confidence >= WELL_READ),
  };
}

function merge(first: Attempt, second: Attempt): Attempt {
  const [one, other] = [first.findings, second.findings];
  const dated = one.purchaseDate ? one : other;
  const totalled = second.isTotalConfirmed && !first.isTotalConfirmed ? other : one;
  const hasBetterLines = !first.linesAddUp && (second.linesAddUp || other.lines.length > one.lines.length);
  return {
    ...second,
    findings: {
      storeName: one.storeName ?? other.storeName,
      purchaseDate: dated.purchaseDate,
      minuteOfDay: dated.minuteOfDay,
      totalCents: totalled.totalCents ?? other.totalCents,
      lines: hasBetterLines ? other.lines : one.lines,
    },
  };
}

function isBlank({ findings }: Attempt): boolean {
  return !findings.purchaseDate && !findings.totalCents && findings.lines.length === 0;
}

function lettersRead({ page }: Attempt): number {
  return page.boxes.reduce(
    (sum, { text, confidence }) => sum + (confidence >= WELL_READ && text.length > 4 ? text.length : 0),
    0,
  );
}

/** Print that is tiny, or spaced so widely that its columns look like lines, shows only at the right turn and size. */
async function firstAttempt(reader: TextReader, photo: Photo): Promise<Attempt> {
  let best = await attempt(reader, photo, QUICK);
  for (const look of [
    { pixels: MOST_CLOSE_PIXELS },
    ...[1, -1].map((turn) => ({ angle: best.page.angle + turn * QUARTER_TURN })),
  ]) {
    if (!isBlank(best) || best.page.boxes.length > FEW_BOXES) break;
    const other = await attempt(reader, photo, { ...QUICK, ...look });
    if (lettersRead(other) > lettersRead(best)) best = other;
  }
  return best;
}

function needsCloserLook({ findings, page, linesAddUp, isTotalConfirmed }: Attempt): boolean {
  if (page.boxes.length === 0 || page.boxes.length > MOST_BOXES) return false;
  return (
    !findings.purchaseDate || !findings.totalCents || !(linesAddUp || (isTotalConfirmed && findings.lines.length === 0))
  );
}

/** `page` holds all that the receipt prints, a card's and a member's details included, and must never be stored. */
export async function readReceipt(
  reader: TextReader,
  jpeg: Uint8Array,
): Promise<{ findings: ReceiptFindings; page: Page }> {
  const photo = await openPhoto(jpeg, 'b-w');
  const first = await firstAttempt(reader, photo);
  const { findings, page } = needsCloserLook(first)
    ? merge(first, await attempt(reader, photo, closerLook(first.page)))
    : first;
  return { findings, page };
}
