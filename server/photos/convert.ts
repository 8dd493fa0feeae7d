import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import { LIMITS } from '../../src/utils/domain/limits';
import { type ApiError, fieldError } from '../http/apiError';

const STORED_PIXELS = 4_000_000;
/** The most that the receipt reader takes. */
const LONGEST_SIDE = 8000;
const JPEG_QUALITY = 80;

// Judged here, because sharp would also parse SVG, TIFF and GIF just to name their type.
const ACCEPTED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s;

// Decoded photos are what takes memory. Two at a time also leaves threads free for reading and writing files.
const inTurn = pLimit(2);
sharp.cache(false);

type Pixels = { width: number; height: number; data: Uint8ClampedArray };

// sharp cannot decode HEIC, and heic-decode would hold the event loop for a second.
const heicDecoder = new Piscina<{ buffer: Uint8Array }, Pixels>({
  filename: 'heic-decode',
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 2000,
});

function unreadable(): ApiError {
  return fieldError(
    'photo_unreadable',
    'photo',
    'That file is not a photo we can read. Use a JPEG, PNG, WebP or HEIC.',
  );
}

async function decodeHeic(bytes: Buffer): Promise<Sharp> {
  const { width, height, data } = await heicDecoder.run({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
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
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** An upright JPEG with no metadata. */
export async function toStoredJpeg(bytes: Buffer): Promise<Buffer> {
  const signature = bytes.toString('latin1', 0, 12);
  const isHeic = HEIC_SIGNATURE.test(signature);
  if (!isHeic && !ACCEPTED_SIGNATURE.test(signature)) throw unreadable();

  // Some cameras write JPEGs that decode well but raise warnings. The size is checked below, with a better message.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const size = await image.metadata().catch(() => Promise.reject(unreadable()));
  if (size.width * size.height > LIMITS.photoPixels) {
    throw fieldError('too_large', 'photo', `A photo can be at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
  return inTurn(async () => encodeForStorage(isHeic ? await decodeHeic(bytes) : image, size)).catch(() =>
    Promise.reject(unreadable()),
  );
}
