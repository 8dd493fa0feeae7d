import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, type ReaderOptions, type ReadResult, readBarcodes } from 'zxing-wasm/reader';
import { parseBarcode, type Symbology } from '../../../../../src/utils/domain/products/barcode';
import { type Gs1Product, parseGs1 } from '../../../../../src/utils/domain/products/gs1';
import type { Point, Size } from '../../text/geometry';

/** One byte for each pixel. */
export type Grey = Size & { levels: Uint8Array };

export type Scan = {
  product: Gs1Product;
  corners: Point[];
  /** The code's own error check is too strong for a misreading to pass it. */
  isSelfChecking: boolean;
  /** How many lines across the bars gave this reading. */
  lineCount: number;
};

const RETAIL: Partial<Record<ReadResult['format'], Symbology>> = {
  UPCA: 'upc_a',
  UPCE: 'upc_e',
  EAN13: 'ean_13',
  EAN8: 'ean_8',
};
const FORMATS: ReaderOptions['formats'] = ['EANUPC', 'DataBar', 'Code128', 'DataMatrix', 'QRCode'];

// Left to itself, the library fetches this file from the internet.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

function productOf({ format, text, contentType }: ReadResult): Gs1Product | null {
  const symbology = RETAIL[format];
  if (!symbology) return contentType === 'GS1' || /^https?:/i.test(text) ? parseGs1(text) : null;
  const upc = parseBarcode(text, symbology);
  return upc.ok ? { upc: upc.value, bestByDate: null } : null;
}

/** The codes in a picture that name a product. */
export async function scan({ levels, width, height }: Grey, options: ReaderOptions = {}): Promise<Scan[]> {
  const data = new Uint8ClampedArray(levels.length * 4);
  const pixels = new Uint32Array(data.buffer);
  for (let at = 0; at < levels.length; at++) pixels[at] = (levels[at] as number) * 0x01010101;
  const results = await readBarcodes({ data, width, height } as Parameters<typeof readBarcodes>[0], {
    formats: FORMATS,
    textMode: 'Plain',
    ...options,
  });
  return results.flatMap((result) => {
    const product = productOf(result);
    const { format, position, lineCount } = result;
    return product ? [{ product, corners: Object.values(position), isSelfChecking: !RETAIL[format], lineCount }] : [];
  });
}
