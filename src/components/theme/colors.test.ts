import { expect, test } from 'vitest';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { tones } from './theme';

function luminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => Number.parseInt(color.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (one, other) => Math.max(luminance(one) / luminance(other), luminance(other) / luminance(one));

const PAIRS = [
  ['onSticker', 'sticker'],
  ...Object.values(tones).flatMap(({ ink, wash }) => [
    ...[wash, 'ground', 'surface', 'pressed'].map((behind) => [ink, behind]),
    ['ink', wash],
    ['secondaryInk', wash],
  ]),
];

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s text keeps a contrast of 4.5 on every ground that it is used on', (_name, colors) => {
  expect(PAIRS.filter(([ink, behind]) => contrast(colors[ink], colors[behind]) < 4.5)).toEqual([]);
});
