import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, type WriterOptions, writeBarcode } from 'zxing-wasm/writer';
import { svgDots } from './dotMatrix';
import { drawJpeg, SANS, svgText } from './drawing';

export type PrintedLabel = {
  /** Digits as printed, GS1 fields such as `(01)00614141000128(15)270106`, or a link. */
  barcode?: string;
  /** By default, what such a `barcode` usually is. */
  format?: WriterOptions['format'];
  /** Blurs the bars past reading, and leaves the digits under them. */
  isSmudged?: boolean;
  /** Printed under the bars in place of their own digits. */
  caption?: string;
  /** Such as `['BEST BY 01/06/27', 'LOT 4471 08:15']`. */
  rows?: string[];
  isDotMatrix?: boolean;
  ink?: string;
  paper?: string;
};

const WIDTH = 1200;
const HEIGHT = 1600;

const wasmPath = createRequire(__filename).resolve('zxing-wasm/writer/zxing_writer.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

function usualFormat(barcode: string): WriterOptions['format'] {
  if (barcode.startsWith('(')) return 'Code128';
  if (barcode.startsWith('http')) return 'QRCode';
  if (barcode.length === 8) return barcode.startsWith('0') ? 'UPCE' : 'EAN8';
  return barcode.length === 12 ? 'UPCA' : 'EAN13';
}

async function svgBarcode(
  barcode: string,
  { format = usualFormat(barcode), isSmudged, caption }: PrintedLabel,
): Promise<string> {
  const options = barcode.startsWith('(') ? 'gs1' : '';
  const { image, error } = await writeBarcode(barcode, { format, options, scale: 6 });
  if (!image) throw new Error(`${barcode} cannot be drawn as ${format}: ${error}`);
  const png = Buffer.from(await image.arrayBuffer()).toString('base64');
  const filter = isSmudged ? 'filter="url(#smudge)"' : '';
  const digits = caption ?? (/^\d+$/.test(barcode) ? barcode : '');
  return `<filter id="smudge"><feGaussianBlur stdDeviation="3.6 1"/></filter>
    <rect x="120" y="250" width="960" height="470" rx="24" fill="#fff"/>
    <image x="150" y="290" width="900" height="330" ${filter} href="data:image/png;base64,${png}"/>
    ${svgText(digits, `x="50%" y="675" text-anchor="middle" font-family="${SANS}" font-size="56"`)}`;
}

function svgRows(rows: string[], { isDotMatrix, ink = '#1c1c22', paper = '#f4f1e8' }: PrintedLabel): string {
  const size = Math.min(68, 1400 / Math.max(...rows.map((row) => row.length)));
  const printed = rows.map((row, index) => {
    const baseline = 900 + (index + 1) * size * 1.4;
    return isDotMatrix
      ? svgDots(row, WIDTH / 2, baseline - size * 0.7, size / 9.5)
      : svgText(row, `x="50%" y="${baseline}" text-anchor="middle" font-family="${SANS}" font-size="${size}"`);
  });
  return `<rect x="100" y="860" width="1000" height="${rows.length * size * 1.4 + 130}" rx="24" fill="${paper}"/>
    <g fill="${ink}">${printed.join('')}</g>`;
}

/** A pack with a real, scannable barcode, printed rows, or both. The same details give the same bytes. */
export async function drawLabel(label: PrintedLabel): Promise<Buffer> {
  const barcode = label.barcode ? await svgBarcode(label.barcode, label) : '';
  return drawJpeg(WIDTH, HEIGHT, '#3f7d5a', barcode + (label.rows?.length ? svgRows(label.rows, label) : ''));
}
