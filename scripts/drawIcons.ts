import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { LIGHT_COLORS } from '../src/components/theme/colors';
import { PROJECT_ROOT } from './expoCli';

const SIDE = 1024;
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const inProject = (file: string): string => path.join(PROJECT_ROOT, file);
const drawing = readFileSync(inProject('assets/food/groceries.svg'), 'utf8').replace(/<\/?svg[^>]*>/g, '');

/** The bag of groceries, filling `share` of the side. `ground` is drawn behind it, on a canvas 64 wide. */
function icon(side: number, share: number, ground = ''): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="-32 -32 64 64">
    <g fill="${LIGHT_COLORS.sticker}">${ground}</g>
    <g transform="scale(${share}) rotate(-6) translate(-32 -32)">${drawing}</g></svg>`;
  return sharp(Buffer.from(svg));
}

// The App Store refuses an icon with transparency, and Android shows only the middle two thirds of a foreground.
const square = (side: number): Sharp => icon(side, 0.76).flatten({ background: LIGHT_COLORS.sticker });
const foreground = (side: number): Sharp => icon(side, 0.52);

void square(SIDE).toFile(inProject('assets/icon.png'));
void square(SIDE).toFile(
  inProject('ios/FoodWasteRewards/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
);
void foreground(SIDE).toFile(inProject('assets/icon-foreground.png'));
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const launcher = (ending: string): string =>
    inProject(`android/app/src/main/res/mipmap-${density}/ic_launcher${ending}.webp`);
  void square(48 * scale).toFile(launcher(''));
  void icon(48 * scale, 0.7, '<circle r="32"/>').toFile(launcher('_round'));
  void foreground(108 * scale).toFile(launcher('_foreground'));
  void foreground(108 * scale).toFile(launcher('_monochrome'));
}
