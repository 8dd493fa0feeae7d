import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { LIMITS } from '../../src/utils/domain/limits';
import { type ApiError, fieldError } from '../http/apiError';
import { decodeHeic } from './heic';

const STORED_PIXELS = 4_000_000;
/** The most that the receipt reader takes. */
const LONGEST_SIDE = 8000;
/** Optimised coding would hold each whole photo in memory, to save a few percent of its size. */
const JPEG_OPTIONS = { quality: 80, optimiseCoding: false };

// Judged here, because sharp would also parse SVG, TIFF and GIF just to name their type.
const ACCEPTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s;

// Two at a time leaves threads free for reading and writing files.
const inTurn = pLimit(2);
// Most photos are decoded a few rows at a time. A progressive one or a HEIC is held whole, at up to 8 bytes a pixel.
const oneWholeAtATime = pLimit(1);
sharp.cache(false);

function unreadable(message: string): ApiError {
  return fieldError('photo_unreadable', 'photo', message);
}

function damaged(): never {
  throw unreadable('That photo is damaged or incomplete. Take it again, or choose another.');
}

/** Shrinks by area, not by the long side, so that a long receipt stays legible. */
export function encodeForStorage(image: Sharp, size: { width: number; height: number }): Promise<Buffer> {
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

/** An upright JPEG with no metadata. */
export async function toStoredJpeg(path: string): Promise<Buffer> {
  const signature = (await buffer(createReadStream(path, { end: 11 }))).toString('latin1');
  const isHeic = HEIC_SIGNATURE.test(signature);
  if (!isHeic && !ACCEPTED_SIGNATURE.test(signature)) {
    throw unreadable('That file is not a photo we can read. Use a JPEG, PNG, WebP or HEIC.');
  }

  // Some cameras write JPEGs that decode well but raise warnings. The size is checked below, with a better message.
  const image = sharp(path, { failOn: 'error', limitInputPixels: false });
  const header = await image.metadata().catch(damaged);
  if (header.width * header.height > LIMITS.photoPixels) {
    throw fieldError('too_large', 'photo', `A photo can be at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
  const convert = (): Promise<Buffer> =>
    inTurn(async () => encodeForStorage(isHeic ? await decodeHeic(path) : image, header));
  return (isHeic || header.isProgressive ? oneWholeAtATime(convert) : convert()).catch(damaged);
}
