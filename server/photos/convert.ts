import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import sharp, { type Sharp } from 'sharp';
import { photoSizeProblem } from '../../src/utils/domain/limits';
import {
  DAMAGED_PHOTO_MESSAGE,
  NOT_A_PHOTO_MESSAGE,
  type PhotoFormat,
  photoFormatOf,
} from '../../src/utils/domain/photoFormats';
import { openHeic } from './heic';

const STORED_PIXELS = 4_000_000;
/** The most that the receipt reader takes. */
const LONGEST_SIDE = 8000;
/** Optimised coding would hold each whole photo in memory, to save a few percent of its size. */
const JPEG_OPTIONS = { quality: 80, optimiseCoding: false };
/** A phone's ordinary photo, which takes a second or two in any format. */
const LIGHT_PIXELS = 13_000_000;
/** Encoders write about ten scans, and each is a pass over the whole picture. */
const LIGHT_SCANS = 100;
const START_OF_SCAN = Buffer.from([0xff, 0xda]);

sharp.cache(false);
// Each further thread holds rows of its own, so memory would grow with the machine's cores.
sharp.concurrency(1);

type Size = { width: number; height: number };

type Picture = Size & { isHeavy: boolean; decode(): Promise<Sharp> };

export type Conversion =
  | { outcome: 'converted'; jpeg: Buffer }
  | { outcome: 'heavy' }
  | { outcome: 'too_large' | 'photo_unreadable'; message: string };

/** Shrinks by area, not by the long side, so that a long receipt stays legible. Picture hashes rest on these bytes. */
export function encodeForStorage(image: Sharp, size: Size): Promise<Buffer> {
  const longSide = Math.max(size.width, size.height);
  const scale = Math.min(1, Math.sqrt(STORED_PIXELS / (size.width * size.height)));
  const bound = Math.min(LONGEST_SIDE, Math.floor(longSide * scale));
  return image
    .autoOrient()
    .resize(bound, bound, { fit: 'inside' })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

function hasManyScans(jpeg: Buffer): boolean {
  let at = 0;
  for (let scans = 0; scans <= LIGHT_SCANS && at >= 0; scans++) at = jpeg.indexOf(START_OF_SCAN, at + 1);
  return at >= 0;
}

/** Decodes no pixels. */
async function openPicture(path: string, format: PhotoFormat): Promise<Picture> {
  const isLarge = ({ width, height }: Size): boolean => width * height > LIGHT_PIXELS;
  if (format === 'heic') {
    const heic = await openHeic(path);
    return { ...heic, isHeavy: isLarge(heic) };
  }
  // Some cameras write JPEGs that decode well but raise warnings. The caller checks the size, with a better message.
  const image = sharp(path, { failOn: 'error', limitInputPixels: false });
  const header = await image.metadata();
  // A JPEG of one scan is shrunk as it is read, and so is cheap at any size.
  const isHeavy =
    format === 'jpeg'
      ? header.isProgressive && (isLarge(header) || hasManyScans(await readFile(path)))
      : isLarge(header);
  return { width: header.width, height: header.height, isHeavy, decode: async () => image };
}

/** Makes an upright JPEG with no metadata. It runs in a worker. */
export async function convert({ path, mayBeHeavy }: { path: string; mayBeHeavy: boolean }): Promise<Conversion> {
  // Judged here, because sharp would also parse SVG, TIFF and GIF just to name their type.
  const format = photoFormatOf(await buffer(createReadStream(path, { end: 11 })));
  if (!format) return { outcome: 'photo_unreadable', message: NOT_A_PHOTO_MESSAGE };
  try {
    const picture = await openPicture(path, format);
    const problem = photoSizeProblem(picture);
    if (problem) return { outcome: 'too_large', message: problem };
    if (picture.isHeavy && !mayBeHeavy) return { outcome: 'heavy' };
    return { outcome: 'converted', jpeg: await encodeForStorage(await picture.decode(), picture) };
  } catch (error) {
    // A failure of our own disk or installation is not the photo's fault.
    if (error instanceof Error && 'code' in error) throw error;
    return { outcome: 'photo_unreadable', message: DAMAGED_PHOTO_MESSAGE };
  }
}
