import { createRequire } from 'node:module';
import sharp from 'sharp';

export const MONOSPACE = 'Liberation Mono, Cousine, monospace';
export const SANS = 'Liberation Sans, sans-serif';

export function svgText(text: string, attributes: string): string {
  return `<text ${attributes} xml:space="preserve">${text.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</text>`;
}

const fontfile = createRequire(__filename).resolve('@expo-google-fonts/cousine/400Regular/Cousine_400Regular.ttf');
let fontLoaded: Promise<unknown> | undefined;

export async function drawJpeg(width: number, height: number, background: string, content: string): Promise<Buffer> {
  // A server may have no font at all. Setting any text in this one lends it to later drawings too.
  fontLoaded ??= sharp({ text: { text: '0', font: 'Cousine', fontfile } }).toBuffer();
  await fontLoaded;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${background}"/>${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
