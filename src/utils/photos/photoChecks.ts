import { photoSizeProblem } from '../domain/limits';
import { DAMAGED_PHOTO_MESSAGE, isHeicCutShort, type PhotoFormat, photoFormatOf } from '../domain/photoFormats';

export type Size = { width: number; height: number };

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

/** `size` is of what would be sent. */
export function requireAcceptedSize(size: Size): void {
  const problem = photoSizeProblem(size);
  if (problem) throw new PhotoRefusal(`${problem} Take it again, or choose another.`);
}
