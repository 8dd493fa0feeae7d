import sharp from 'sharp';

export const MONOSPACE = 'Liberation Mono, monospace';
export const SANS = 'Liberation Sans, sans-serif';

export function svgText(text: string, attributes: string): string {
  return `<text ${attributes} xml:space="preserve">${text.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</text>`;
}

export function drawJpeg(width: number, height: number, background: string, content: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${background}"/>${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
