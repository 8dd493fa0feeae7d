export type PhotoFormat = 'jpeg' | 'png' | 'webp' | 'heic';

export const NOT_A_PHOTO_MESSAGE = 'That file is not a photo we can read. Use a JPEG, PNG, WebP or HEIC.';
export const DAMAGED_PHOTO_MESSAGE = 'That photo is damaged or incomplete. Take it again, or choose another.';
export const DAMAGED_PDF_MESSAGE = 'That PDF is damaged or incomplete. Download it again, or use a screenshot.';

/** Readers allow a PDF's header anywhere in this many bytes, and some servers put blank lines before it. */
export const HEADER_BYTES = 1024;
const PDF_TAIL_BYTES = 16 * 1024;

const SIGNATURES: [PhotoFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['heic', /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s],
];

function textOf(bytes: Uint8Array, start: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(start, start + length));
}

/** Judged by the first 12 bytes. Null for anything that is not accepted. */
export function photoFormatOf(bytes: Uint8Array): PhotoFormat | null {
  const start = textOf(bytes, 0, 12);
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0] ?? null;
}

export function isPdf(bytes: Uint8Array): boolean {
  return photoFormatOf(bytes) === null && textOf(bytes, 0, HEADER_BYTES).includes('%PDF-');
}

/** Readers draw what there is of half a PDF. A whole one has its end mark after its last object. */
export function isPdfCutShort(bytes: Uint8Array): boolean {
  const tail = textOf(bytes, Math.max(0, bytes.length - PDF_TAIL_BYTES), PDF_TAIL_BYTES);
  return tail.lastIndexOf('%%EOF') <= tail.lastIndexOf('endobj');
}

/** Decoders paint a missing part green and report nothing, so the file's boxes are measured. */
export function isHeicCutShort(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let start = 0; start + 16 <= bytes.length; ) {
    const size = view.getUint32(start);
    const length = size === 1 ? view.getUint32(start + 8) * 2 ** 32 + view.getUint32(start + 12) : size;
    // A box of length 0 runs to the end of the file.
    if (length < 8) return false;
    if (start + length > bytes.length) return textOf(bytes, start + 4, 4) === 'mdat';
    start += length;
  }
  return false;
}
