import type { Region } from '../findings';
import { regionAround, rotate } from './geometry';
import type { Page, TextBox } from './page';

/** Boxes that stand on one printed line, from left to right. Its measures are pixels of the page turned upright. */
export type Row = {
  boxes: TextBox[];
  /** The boxes' text, with two spaces between one box and the next. */
  text: string;
  /** The chance of each letter of `text`. */
  chances: number[];
  region: Region;
  left: number;
  right: number;
  middle: number;
  height: number;
};

type Placed = { box: TextBox; x: number; y: number; width: number; height: number; slope: number };

/** Two boxes whose middles are further apart than this share of their height are on different lines. */
const MOST_OFFSET = 0.55;
/** Boxes have margins, so neighbours may overlap by this share of their height. */
const MOST_OVERLAP = 1.2;
const STEEPEST = 0.35;

function place(box: TextBox, pageAngle: number): Placed {
  const { centre, width, height, angle } = box.frame;
  return { box, ...rotate(centre, -pageAngle), width, height, slope: Math.tan(angle - pageAngle) };
}

/** Paper curls and photos have perspective, so the slope of a line is taken from the long boxes near it. */
function slopeNear(all: Placed[], x: number, y: number, height: number): number {
  let [sum, weights] = [0, 0.5];
  for (const other of all) {
    if (Math.abs(other.slope) > STEEPEST) continue;
    const distance = Math.hypot((other.x - x) / 4, other.y - y) / height;
    const weight = Math.max(0, other.width / other.height - 2.5) ** 2 / (1 + distance ** 2) ** 1.5;
    sum += weight * other.slope;
    weights += weight;
  }
  return sum / weights;
}

function overlap(a: Placed, b: Placed): boolean {
  const shared = (a.width + b.width) / 2 - Math.abs(a.x - b.x);
  return shared > Math.min(MOST_OVERLAP * Math.min(a.height, b.height), 0.7 * Math.min(a.width, b.width));
}

/** Pairs of boxes that may share a line, the surest first. */
function links(all: Placed[]): { a: Placed; b: Placed; cost: number }[] {
  const slopes = new Map(all.map((one) => [one, slopeNear(all, one.x, one.y, one.height)]));
  return all
    .flatMap((a, index) =>
      all.slice(index + 1).flatMap((b) => {
        const [across, down, height] = [b.x - a.x, b.y - a.y, (a.height + b.height) / 2];
        if (Math.abs(down) > height + (STEEPEST * Math.abs(across)) / 2 || overlap(a, b)) return [];
        const offset = Math.abs(down - (across * ((slopes.get(a) ?? 0) + (slopes.get(b) ?? 0))) / 2) / height;
        const gap = (Math.abs(across) - (a.width + b.width) / 2) / height;
        return offset > MOST_OFFSET ? [] : [{ a, b, cost: offset + gap / 100 }];
      }),
    )
    .sort((one, other) => one.cost - other.cost);
}

function toRow(members: Placed[], all: Placed[], centreX: number): Row {
  const ordered = members.toSorted((a, b) => a.x - b.x);
  const widest = members.reduce((a, b) => (b.width > a.width ? b : a));
  return {
    boxes: ordered.map(({ box }) => box),
    text: ordered.map(({ box }) => box.text).join('  '),
    chances: ordered.flatMap(({ box }) => [1, 1, ...box.chances]).slice(2),
    region: regionAround(ordered.map(({ box }) => box.region)),
    left: Math.min(...members.map(({ x, width }) => x - width / 2)),
    right: Math.max(...members.map(({ x, width }) => x + width / 2)),
    middle: widest.y + (centreX - widest.x) * slopeNear(all, widest.x, widest.y, widest.height),
    height: widest.height,
  };
}

/** The page's printed lines, from the top down. */
export function rowsOf(page: Page): Row[] {
  const all = page.boxes.map((box) => place(box, page.angle));
  const groupOf = new Map(all.map((placed) => [placed, [placed]]));
  for (const { a, b } of links(all)) {
    const [one = [], other = []] = [groupOf.get(a), groupOf.get(b)];
    if (one === other || one.some((first) => other.some((second) => overlap(first, second)))) continue;
    const joined = [...one, ...other];
    for (const member of joined) groupOf.set(member, joined);
  }
  const centreX = all.reduce((sum, { x }) => sum + x, 0) / all.length;
  return [...new Set(groupOf.values())]
    .map((members) => toRow(members, all, centreX))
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
