import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { PROJECT_ROOT } from './expoCli';

const SIDE = 1024;
const TINT = '#0060D6';

// A price tag with a leaf cut out of it, drawn around the origin.
const TAG = `
  <mask id="cutouts">
    <rect x="-400" y="-400" width="800" height="800" fill="#fff"/>
    <circle cy="-222" r="36"/>
    <path d="M0-112C128-22 150 128 0 208C-150 128-128-22 0-112Z"/>
    <path d="M0 190V252" stroke="#000" stroke-width="22" stroke-linecap="round"/>
    <path d="M0 168V10M0 112L48 64" stroke="#fff" stroke-width="18" stroke-linecap="round"/>
  </mask>
  <path d="M0-320L170-160V280H-170V-160Z" fill="#fff" stroke="#fff" stroke-width="72" stroke-linejoin="round"
    mask="url(#cutouts)"/>`;

function tagAtScale(scale: number): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" viewBox="-512 -512 1024 1024">
    <g transform="scale(${scale}) rotate(40)">${TAG}</g></svg>`;
  return sharp(Buffer.from(svg));
}

const assets = path.join(PROJECT_ROOT, 'assets');
// The App Store refuses an icon with transparency, and Android shows only the middle two thirds of a foreground.
void tagAtScale(1.08).flatten({ background: TINT }).toFile(path.join(assets, 'icon.png'));
void tagAtScale(0.68).toFile(path.join(assets, 'icon-foreground.png'));
