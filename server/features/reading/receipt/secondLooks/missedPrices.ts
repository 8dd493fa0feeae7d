import { type Frame, holds, pointIn, rotate } from '../../text/geometry';
import type { Page, TextBox } from '../../text/page';
import type { Photo } from '../../text/photo';
import type { TextReader } from '../../text/textReader';
import type { ParsedReceipt } from '../parseReceipt';
import { type Entry, SUMS } from '../rows/entries';

const WHOLE_PRICE = /^-?\$?\d{1,4}\.\d\d ?-? ?[A-Z]{0,2}$/;
const LEAST_CHANCE = 0.7;
const MOST_ROWS = 20;
/** A price is looked for this many rows from one that was read, at most. */
const FURTHEST = 5;

function priceBox({ row }: Entry): TextBox | undefined {
  return row.boxes.slice(1).findLast(({ text }) => WHOLE_PRICE.test(text));
}

/** Where a row's price would be: in the place of the nearest one that was read, with room for another digit. */
function placeOfPrice(entry: Entry, entries: Entry[], { angle }: Page): Frame | null {
  const drop = ({ row }: Entry): number => entry.row.middle - row.middle;
  const [nearest] = entries.filter(priceBox).sort((a, b) => Math.abs(drop(a)) - Math.abs(drop(b)));
  const model = nearest && priceBox(nearest)?.frame;
  if (!model || Math.abs(drop(nearest)) > FURTHEST * model.height) return null;
  const [start, shift] = [pointIn(model, -model.height / 4, 0), rotate({ x: 0, y: drop(nearest) }, angle)];
  return { ...model, centre: { x: start.x + shift.x, y: start.y + shift.y }, width: model.width + model.height / 2 };
}

/** The detector often misses a faint price, or finds half of it. The page with those read where they should stand. */
export async function withMissedPrices(reader: TextReader, photo: Photo, { page, bill }: ParsedReceipt): Promise<Page> {
  const { purchases, sums, payment } = bill.sections;
  const lacking = [
    ...(bill.total?.isConfirmed ? [] : bill.entries.filter(({ role }) => SUMS.includes(role) || role === 'tender')),
    ...(bill.addsUp ? [] : purchases.filter(({ role }) => role === 'plain' || role === 'fee')),
  ].filter(({ row, amount }) => !amount || !/^\d+\.\d\d$/.test(row.text.slice(amount.start, amount.end)));
  const frames = lacking.flatMap((entry) => placeOfPrice(entry, [...purchases, ...sums, ...payment], page) ?? []);
  let { boxes } = page;
  for (const frame of frames.slice(0, MOST_ROWS)) {
    if (boxes.some((box) => holds(frame, box.frame.centre) && (WHOLE_PRICE.test(box.text) || box.text.length > 8)))
      continue;
    const price = await reader.readLine(photo, frame, { lineHeight: 32, stretch: 0.75, contrast: true });
    if (WHOLE_PRICE.test(price.text) && Math.min(...price.chances) >= LEAST_CHANCE) {
      boxes = [...boxes.filter((box) => !holds(frame, box.frame.centre)), price];
    }
  }
  return boxes === page.boxes ? page : { ...page, boxes };
}
