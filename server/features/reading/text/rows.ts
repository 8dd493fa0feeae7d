import type { Region } from '../findings';
import { median, type Point, regionAround, rotate } from './geometry';
import type { Page, TextBox } from './page';
import { follow, type Placed, type SlopeField, STEEPEST, slopeField } from './slopes';

/** Boxes that stand on one printed line, from left to right. Its measures are pixels of the page turned upright. */
export type Row = {
  boxes: TextBox[];
  /** The boxes' text, with two spaces between one box and the next. */
  text: string;
  /** The chance of each letter of `text`. */
  chances: number[];
  region: Region;
  right: number;
  middle: number;
  height: number;
};

type Piece = Placed & { box: TextBox };

/** Two boxes whose middles are further apart than this share of their height are on different lines. */
const MOST_OFFSET = 0.55;
/** Boxes have margins, so neighbours may overlap by this share of their height. */
const MOST_OVERLAP = 1.2;
/** The gap, in heights of a line, over which a lean has its whole effect. */
const LEANING_GAP = 5;

function place(box: TextBox, pageAngle: number): Piece {
  const { centre, width, height, angle, sag } = box.frame;
  return { box, ...rotate(centre, -pageAngle), width, height, sag, slope: Math.sin(angle - pageAngle) };
}

function overlap(a: Piece, b: Piece): boolean {
  const shared = (a.width + b.width) / 2 - Math.abs(a.x - b.x);
  return shared > Math.min(MOST_OVERLAP * Math.min(a.height, b.height), 0.7 * Math.min(a.width, b.width));
}

/** The middle of a box's left (-1) or right (1) end. */
function endOf({ x, y, width, slope, sag }: Piece, side: number): Point {
  return { x: x + (side * width) / 2, y: y + (side * width * slope) / 2 + sag };
}

/** Whether two boxes cannot be on one line, whatever links them through others. */
function clash(a: Piece, b: Piece): boolean {
  const [from, to] = a.x < b.x ? [endOf(a, 1), endOf(b, -1)] : [endOf(b, 1), endOf(a, -1)];
  const height = Math.max(a.height, b.height);
  return overlap(a, b) || (to.x - from.x < 2 * height && Math.abs(to.y - from.y) > 0.75 * height);
}

/** Pairs of boxes that may share a line, the surest first. */
function links(all: Piece[], field: SlopeField, lean: number): { a: Piece; b: Piece; cost: number }[] {
  const found: ReturnType<typeof links> = [];
  for (const a of all) {
    for (const b of all) {
      const height = (a.height + b.height) / 2;
      if (b.x <= a.x || Math.abs(b.y - a.y) > height + STEEPEST * (b.x - a.x) || overlap(a, b)) continue;
      const [from, to] = [endOf(a, 1), endOf(b, -1)];
      const gap = Math.max(0, to.x - from.x) / height;
      const offset = Math.abs((to.y - follow(field, from, to.x)) / height - lean * Math.min(1, gap / LEANING_GAP));
      if (offset <= MOST_OFFSET) found.push({ a, b, cost: offset + gap / 100 });
    }
  }
  return found.sort((one, other) => one.cost - other.cost);
}

function toRow(members: Piece[], middleOf: (piece: Piece) => number): Row {
  const ordered = members.toSorted((a, b) => a.x - b.x);
  const widest = members.reduce((a, b) => (b.width > a.width ? b : a));
  return {
    boxes: ordered.map(({ box }) => box),
    text: ordered.map(({ box }) => box.text).join('  '),
    chances: ordered.flatMap(({ box }) => [1, 1, ...box.chances]).slice(2),
    region: regionAround(ordered.map(({ box }) => box.region)),
    right: Math.max(...members.map(({ x, width }) => x + width / 2)),
    middle: middleOf(widest),
    height: widest.height,
  };
}

/**
 * The page's printed lines, from the top down. A crease in a wide gap cannot be seen from the text beside it: `lean`
 * supposes that lines drop there by that share of their height.
 */
export function rowsOf(page: Page, lean = 0): Row[] {
  const all = page.boxes.map((box) => place(box, page.angle));
  const field = slopeField(all, median(all.map(({ height }) => height)));
  const groupOf = new Map(all.map((piece) => [piece, [piece]]));
  for (const { a, b } of links(all, field, lean)) {
    const [one = [], other = []] = [groupOf.get(a), groupOf.get(b)];
    if (one === other || one.some((first) => other.some((second) => clash(first, second)))) continue;
    const joined = [...one, ...other];
    for (const member of joined) groupOf.set(member, joined);
  }
  const centreX = median(all.map(({ x }) => x));
  return [...new Set(groupOf.values())]
    .map((members) => toRow(members, (piece) => follow(field, piece, centreX)))
    .sort((a, b) => a.middle - b.middle);
}

/** The chance of the least sure letter or digit from `start` up to `end` of a row's text. */
export function leastChance({ text, chances }: Row, start: number, end: number): number {
  return Math.min(1, ...chances.slice(start, end).filter((_, at) => /[a-z\d]/i.test(text.charAt(start + at))));
}

/** The boxes that hold a row's text from `start` up to `end`. */
export function boxesAt({ boxes }: Row, start: number, end: number): TextBox[] {
  let next = 0;
  return boxes.filter(({ text }) => {
    const from = next;
    next += text.length + 2;
    return from < end && from + text.length > start;
  });
}
