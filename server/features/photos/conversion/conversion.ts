import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import {
  HEADER_BYTES,
  isPdf,
  type PhotoFormat,
  photoFormatOf,
} from '../../../../src/utils/domain/submissions/photoFormats';

const STORED_PIXELS = 4_000_000;
/** The most that the receipt reader takes. */
const LONGEST_SIDE = 8000;

export type Size = { width: number; height: number };

export type Refusal = { outcome: 'too_large' | 'photo_unreadable'; message: string };

export type Conversion = { outcome: 'converted'; jpeg: Buffer } | { outcome: 'heavy' } | Refusal;

/** Null for anything that is not accepted. */
export async function formatOfFile(path: string): Promise<PhotoFormat | 'pdf' | null> {
  const header = await buffer(createReadStream(path, { end: HEADER_BYTES - 1 }));
  return isPdf(header) ? 'pdf' : photoFormatOf(header);
}

/** Shrinks by area, not by the long side, so that a long receipt stays legible. */
export function storedLongSide({ width, height }: Size, largestScale: number): number {
  const scale = Math.min(largestScale, Math.sqrt(STORED_PIXELS / (width * height)));
  return Math.min(LONGEST_SIDE, Math.floor(Math.max(width, height) * scale));
}
