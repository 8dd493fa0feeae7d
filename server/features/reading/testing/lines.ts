import type { TextBox } from '../text/page';

const [LETTER_WIDTH, HEIGHT] = [20, 40];

/** The boxes of rows in a fixed-width font, for tests that need no model. Three spaces start another box. */
export function linesOf(rows: string[]): Pick<TextBox, 'text' | 'frame'>[] {
  return rows.flatMap((row, down) =>
    [...row.matchAll(/\S+(?: {1,2}\S+)*/g)].map(({ 0: text, index }) => ({
      text,
      frame: {
        centre: { x: (index + text.length / 2) * LETTER_WIDTH, y: down * HEIGHT },
        width: text.length * LETTER_WIDTH,
        height: HEIGHT,
        angle: 0,
        sag: 0,
      },
    })),
  );
}
