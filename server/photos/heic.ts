import { readFile } from 'node:fs/promises';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';

type Pixels = { width: number; height: number; data: Uint8ClampedArray };

// sharp cannot decode HEIC, and heic-decode would hold the event loop for a second.
const decoder = new Piscina<{ buffer: Uint8Array }, Pixels>({
  filename: 'heic-decode',
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 2000,
});

/** The decoder paints a missing part green and reports nothing, so the file's boxes are measured first. */
function isCutShort(bytes: Buffer): boolean {
  let end = 0;
  while (end + 16 <= bytes.length) {
    const size = bytes.readUInt32BE(end);
    const length = size === 1 ? Number(bytes.readBigUInt64BE(end + 8)) : size;
    // A box of length 0 runs to the end of the file.
    if (length < 8) return false;
    end += length;
    if (end > bytes.length) return bytes.toString('latin1', end - length + 4, end - length + 8) === 'mdat';
  }
  return false;
}

export async function decodeHeic(path: string): Promise<Sharp> {
  const buffer = await readFile(path);
  if (isCutShort(buffer)) throw new Error('The HEIC is cut short');
  const { width, height, data } = await decoder.run({ buffer });
  return sharp(data, { raw: { width, height, channels: 4 } });
}
