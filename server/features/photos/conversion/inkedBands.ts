import type { Size } from './conversion';

export type Area = { left: number; top: number; right: number; bottom: number };

/** Faint print counts as ink, and the tint of a page's background does not. */
const LIGHTEST_INK = 235;

const isInk = (level: number): boolean => level <= LIGHTEST_INK;

/** The printed parts of a grey picture, top to bottom. More than `gap` empty rows end a part. */
export function inkedBands({ data, width, height }: Size & { data: Uint8Array }, gap: number): Area[] {
  const bands: Area[] = [];
  for (let top = 0; top < height; top++) {
    const row = data.subarray(top * width, (top + 1) * width);
    const left = row.findIndex(isInk);
    if (left < 0) continue;
    const [right, bottom] = [row.findLastIndex(isInk) + 1, top + 1];
    const last = bands.at(-1);
    if (last && top - last.bottom <= gap) {
      Object.assign(last, { left: Math.min(last.left, left), right: Math.max(last.right, right), bottom });
    } else {
      bands.push({ left, top, right, bottom });
    }
  }
  // One pixel more on each side keeps the soft edges of letters.
  return bands.map(({ left, top, right, bottom }) => ({
    left: Math.max(0, left - 1),
    top: Math.max(0, top - 1),
    right: right + 1,
    bottom: bottom + 1,
  }));
}
