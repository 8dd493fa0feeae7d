import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';

export function plain(width: number, height: number, background = 'white', channels: 3 | 4 = 3): Sharp {
  return sharp({ create: { width, height, channels, background } });
}

/** Big-endian numbers of `size` bytes each. */
export function numbers(size: number, ...values: number[]): Buffer {
  const bytes = Buffer.alloc(size * values.length);
  for (const [index, value] of values.entries()) bytes.writeUIntBE(value, index * size, size);
  return bytes;
}

function pngChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([numbers(4, data.length), body, numbers(4, crc32(body))]);
}

/** A whole, black, 8-bit grey PNG, in shapes that an encoder would take too long over. */
export function blackPng(width: number, height: number): Buffer {
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    pngChunk('IHDR', Buffer.concat([numbers(4, width, height), numbers(1, 8, 0, 0, 0, 0)])),
    pngChunk('IDAT', deflateSync(Buffer.alloc((width + 1) * height), { level: 1 })),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** A progressive JPEG whose last scan comes 20,000 times. Each is a few bytes, and a pass over the whole picture. */
export async function endlessJpeg(side = 7744): Promise<Buffer> {
  const jpeg = await plain(side, side).toColourspace('b-w').jpeg({ progressive: true }).toBuffer();
  const lastScan = Buffer.from(jpeg.subarray(jpeg.lastIndexOf(Buffer.from([0xff, 0xda])), -2));
  // Marked as a scan of whole values. One that refines them may not be repeated.
  lastScan[9] = 0;
  return Buffer.concat([jpeg.subarray(0, -2), ...Array<Buffer>(20_000).fill(lastScan), jpeg.subarray(-2)]);
}
