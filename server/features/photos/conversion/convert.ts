import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { photoSizeProblem } from '../../../../src/utils/domain/limits';
import {
  DAMAGED_PDF_MESSAGE,
  DAMAGED_PHOTO_MESSAGE,
  NOT_A_PHOTO_MESSAGE,
  type PhotoFormat,
} from '../../../../src/utils/domain/submissions/photoFormats';
import { type Conversion, formatOfFile, type Size, storedLongSide } from './conversion';
import { openHeic } from './heic';
import { drawPdf } from './pdf';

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

type Picture = Size & { isHeavy: boolean; decode(): Promise<Sharp> };

/** Picture hashes rest on these bytes. */
export function encodeForStorage(image: Sharp, size: Size): Promise<Buffer> {
  const bound = storedLongSide(size, 1);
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
  const format = await formatOfFile(path);
  if (!format) return { outcome: 'photo_unreadable', message: NOT_A_PHOTO_MESSAGE };
  try {
    if (format === 'pdf') {
      const drawn = await drawPdf(await readFile(path));
      return 'outcome' in drawn ? drawn : { outcome: 'converted', jpeg: await encodeForStorage(drawn.image, drawn) };
    }
    const picture = await openPicture(path, format);
    const problem = photoSizeProblem(picture);
    if (problem) return { outcome: 'too_large', message: problem };
    if (picture.isHeavy && !mayBeHeavy) return { outcome: 'heavy' };
    return { outcome: 'converted', jpeg: await encodeForStorage(await picture.decode(), picture) };
  } catch (error) {
    // A failure of our own disk or installation is not the photo's fault.
    if (error instanceof Error && 'code' in error) throw error;
    return { outcome: 'photo_unreadable', message: format === 'pdf' ? DAMAGED_PDF_MESSAGE : DAMAGED_PHOTO_MESSAGE };
  }
}
