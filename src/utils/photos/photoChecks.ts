import { LIMITS, megabytes, photoSizeProblem } from '../domain/limits';
import {
  DAMAGED_PDF_MESSAGE,
  DAMAGED_PHOTO_MESSAGE,
  isHeicCutShort,
  isPdf,
  isPdfCutShort,
  type PhotoFormat,
  photoFormatOf,
} from '../domain/submissions/photoFormats';

export type Size = { width: number; height: number };

/** What the document picker gives: a temporary file's URI, and in a browser the file itself. */
export type PickedFile = { uri: string; file?: Blob };

/** Why a photo is not taken, in words for the shopper. */
export class PhotoRefusal extends Error {}

const MARKER = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const PNG_END = 0x49454e44;

/** The segments are stepped over, since a thumbnail among them has an end of its own. Anything may follow the end. */
function isJpegCutShort(bytes: Uint8Array, view: DataView): boolean {
  let scan = 2;
  while (scan + 4 <= bytes.length && bytes[scan] === MARKER && bytes[scan + 1] !== START_OF_SCAN) {
    scan += bytes[scan + 1] === MARKER ? 1 : 2 + view.getUint16(scan + 2);
  }
  for (let at = bytes.length - 2; at >= scan; at--) {
    if (bytes[at] === MARKER && bytes[at + 1] === END_OF_IMAGE) return false;
  }
  return true;
}

function isPngCutShort(bytes: Uint8Array, view: DataView): boolean {
  for (let chunk = 8; chunk + 8 <= bytes.length; chunk += 12 + view.getUint32(chunk)) {
    if (view.getUint32(chunk + 4) === PNG_END) return false;
  }
  return true;
}

const IS_CUT_SHORT: Record<PhotoFormat, (bytes: Uint8Array, view: DataView) => boolean> = {
  jpeg: isJpegCutShort,
  png: isPngCutShort,
  webp: (bytes, view) => 8 + view.getUint32(4, true) > bytes.length,
  heic: isHeicCutShort,
};

/** Phones and browsers draw what there is of a file that stops halfway, and the copy would then look whole. */
export function requireWhole(bytes: Uint8Array): void {
  const format = photoFormatOf(bytes);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (format && IS_CUT_SHORT[format](bytes, view)) throw new PhotoRefusal(DAMAGED_PHOTO_MESSAGE);
}

/** Its length is judged first, so that a huge file is never read into memory. Only the server can count its pages. */
export async function requireSendablePdf(length: number, read: () => Promise<Uint8Array>): Promise<void> {
  if (length > LIMITS.photoBytes) {
    throw new PhotoRefusal(`That PDF is over ${megabytes(LIMITS.photoBytes)}. Use a screenshot of the receipt.`);
  }
  const bytes = await read();
  if (!isPdf(bytes)) throw new PhotoRefusal('That file is not a PDF. For a photo, choose from the library.');
  if (isPdfCutShort(bytes)) throw new PhotoRefusal(DAMAGED_PDF_MESSAGE);
}

/** `size` is of what would be sent. */
export function requireAcceptedSize(size: Size): void {
  const problem = photoSizeProblem(size);
  if (problem) throw new PhotoRefusal(`${problem} Take it again, or choose another.`);
}
