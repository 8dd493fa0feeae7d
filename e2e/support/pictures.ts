import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

type BarcodeFormat = 'UPCA' | 'UPCE' | 'EAN13' | 'EAN8';

const WIDTH = 1200;
const HEIGHT = 1600;

prepareZXingModule({
  overrides: {
    wasmBinary: new Uint8Array(readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'))).buffer,
  },
});

let picturesDrawn = 0;

/** No two pictures are alike, as no two photos are, even on a machine with no fonts. */
function drawJpeg(background: string, content: string): Promise<Buffer> {
  picturesDrawn += 1;
  const speck = `<circle cx="${(picturesDrawn * 37) % WIDTH}" cy="${HEIGHT - 10}" r="8" opacity=".3"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" font-family="monospace">
    <rect width="100%" height="100%" fill="${background}"/>${content}${speck}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

function centred(text: string, y: number, size: number): string {
  const escaped = text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  return `<text x="50%" y="${y}" font-size="${size}" text-anchor="middle" xml:space="preserve">${escaped}</text>`;
}

const RECEIPT_LINES = [
  'GREEK YOGURT      4.00',
  'BABY SPINACH      3.49',
  'WHEAT BREAD       2.99',
  '',
  'TOTAL            10.48',
];

export function receiptPicture(storeName = 'CORNER MARKET', lines = RECEIPT_LINES): Promise<Buffer> {
  const rows = lines.map((line, index) => centred(line, 520 + index * 70, 42)).join('');
  const paper = '<rect x="250" y="120" width="700" height="1360" fill="#fbfaf5"/>';
  return drawJpeg('#6f5a45', paper + centred(storeName, 340, 60) + rows);
}

/** A package with a printed label, such as its best-by date. */
export function labelPicture(text = 'BEST BY'): Promise<Buffer> {
  const label = '<rect x="200" y="660" width="800" height="240" rx="24" fill="#f4f1e8"/>';
  return drawJpeg('#3f7d5a', label + centred(text, 805, 68));
}

function usualFormat(digits: string): BarcodeFormat {
  if (digits.length === 8) return digits.startsWith('0') ? 'UPCE' : 'EAN8';
  return digits.length === 12 ? 'UPCA' : 'EAN13';
}

/** A package with a real, scannable barcode of the printed `digits`. */
export async function barcodePicture(digits: string, format = usualFormat(digits)): Promise<Buffer> {
  const { image, error } = await writeBarcode(digits, { format, scale: 6 });
  if (!image) throw new Error(`${digits} cannot be drawn as ${format}: ${error}`);
  const png = Buffer.from(await image.arrayBuffer()).toString('base64');
  const label = '<rect x="220" y="490" width="760" height="470" rx="24" fill="#fff"/>';
  const bars = `<image x="250" y="530" width="700" height="330" href="data:image/png;base64,${png}"/>`;
  return drawJpeg('#b5482f', label + bars + centred(digits, 920, 52));
}

/** A picture as a phone would give it: 12 megapixels, with the sensor's grain, in a JPEG of several megabytes. */
export async function asPhonePhoto(picture: Buffer | Promise<Buffer>): Promise<Buffer> {
  const size = { width: 3024, height: 4032 };
  const grain = { type: 'gaussian', mean: 128, sigma: 8 } as const;
  return sharp(await picture)
    .resize(size)
    .composite([{ input: { create: { ...size, channels: 3, background: 'grey', noise: grain } }, blend: 'hard-light' }])
    .jpeg({ quality: 92 })
    .toBuffer();
}
