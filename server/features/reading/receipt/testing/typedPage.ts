import type { ReceiptFindings } from '../../findings';
import { cornersOf, type Frame, regionOf } from '../../text/geometry';
import type { Page } from '../../text/page';
import { parseReceipt } from '../parseReceipt';

const LETTER = { width: 14, height: 30 };
const MARGIN = 60;

/** A page as the text reader would give it for this print, in which two spaces part one box from the next. */
export function typedPage(print: string, bend: (frame: Frame) => Frame = (frame) => frame): Page {
  const rows = print.split('\n');
  const size = { width: 1000, height: rows.length * LETTER.height + 2 * MARGIN };
  const boxes = rows.flatMap((row, at) =>
    [...row.matchAll(/\S+( \S+)*/g)].map(({ 0: text, index }) => {
      const frame = bend({
        centre: { x: MARGIN + (index + text.length / 2) * LETTER.width, y: MARGIN + at * LETTER.height },
        width: (text.length + 0.5) * LETTER.width,
        height: LETTER.height,
        angle: 0,
        sag: 0,
      });
      const corners = cornersOf(frame);
      return { text, confidence: 1, chances: [...text].map(() => 1), frame, corners, region: regionOf(corners, size) };
    }),
  );
  return { ...size, angle: 0, boxes };
}

export function findingsIn(print: string): ReceiptFindings {
  return parseReceipt(typedPage(print)).findings;
}

/** Each line as "NAME 399", or "NAME 2x399". */
export function linesOf({ lines }: ReceiptFindings): string[] {
  return lines.map(({ name, quantity, priceCents }) => `${name} ${quantity > 1 ? `${quantity}x` : ''}${priceCents}`);
}
