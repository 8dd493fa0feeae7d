import type { Region } from '../../findings';
import { rotate } from '../../text/geometry';
import type { TextBox } from '../../text/page';
import type { PackDate } from '../findings';
import { datesInLine, type LineDate, tidy } from './datesInLine';
import { type Label, type LabelKind, labelsIn, orderGivenIn } from './packWords';

type Line = Pick<TextBox, 'text' | 'frame'>;
type Span = { line: Line; start: number; end: number };

/** The text of a pack, as far as it bears on the dates in any one line. */
export type PackText = {
  datesIn(line: Line): LineDate[];
  /** A best-by label stands in or by the line. */
  isLabelled(line: Line): boolean;
};

/** How far a label reaches, in heights of a line: along its own line, and down to the lines under it. */
const [REACH_ALONG, REACH_DOWN] = [12, 3.5];

/** Where a span's ends and middle lie when `angle` is turned level. */
function place({ line, start, end }: Span, angle: number): { left: number; right: number; y: number } {
  const { x, y } = rotate(line.frame.centre, -angle);
  const at = (index: number): number => x + (index / line.text.length - 0.5) * line.frame.width;
  return { left: at(start), right: at(end), y };
}

/** Infinite unless the label is to the left of the date or above it, and within reach. */
function distance(label: Span, date: Span): number {
  const { angle, height } = date.line.frame;
  const [from, to] = [place(label, angle), place(date, angle)];
  const unit = Math.max(height, label.line.frame.height);
  const down = (to.y - from.y) / unit;
  const along = Math.max(0, to.left - from.right, from.left - to.right) / unit;
  const isBeside = Math.abs(down) < 0.7 && from.left < to.left && along < REACH_ALONG;
  const isAbove = down > 0.4 && down < REACH_DOWN && along < 2;
  if (isBeside) return along / REACH_ALONG;
  return isAbove ? down + along + Math.abs(from.left + from.right - to.left - to.right) / (20 * unit) : Infinity;
}

/** The labels of a line that may go with a date on another. */
function openLabelsOf(line: Line): (Span & Label)[] {
  const text = tidy(line.text);
  // A label with a number after it has been used up.
  const open = labelsIn(text).filter(({ end }) => !/\d\d/.test(text.slice(end)));
  // "LOT / BEST BY" heads one field that holds both.
  const isSharedLot = ({ start }: Label): boolean => open.length > 1 && /^(LOT|BATCH)/.test(text.slice(start));
  return open.filter((label) => !isSharedLot(label)).map((label) => ({ ...label, line }));
}

/** `isYearFirst` applies where the pack's words give no order. */
export function packText(lines: Line[], isYearFirst = false): PackText {
  const order = orderGivenIn(lines.map(({ text }) => tidy(text)).join('\n')) ?? (isYearFirst ? 'YMD' : null);
  const openLabels = lines.flatMap(openLabelsOf);
  const labelNear = (date: Span): LabelKind | null =>
    openLabels
      .map((label) => ({ kind: label.kind, distance: distance(label, date) }))
      .filter((label) => Number.isFinite(label.distance))
      .sort((a, b) => a.distance - b.distance)[0]?.kind ?? null;
  return {
    datesIn: (line) => datesInLine(line.text, { order, labelNear: (start, end) => labelNear({ line, start, end }) }),
    isLabelled: (line) =>
      [...labelsIn(tidy(line.text)).map(({ kind }) => kind), labelNear({ line, start: 0, end: line.text.length })].some(
        (kind) => kind && kind !== 'other',
      ),
  };
}

/** What is kept of a line's dates: those that may be the best-by date. */
export function toPackDates(dates: LineDate[], region: Region): PackDate[] {
  return dates
    .filter(({ label }) => label !== 'other')
    .map(({ year, month, day, label, printed }) => ({ year, month, day, isLabelled: label !== null, printed, region }));
}
