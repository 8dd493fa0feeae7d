import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { heif_image_handle as Handle } from 'libheif-js/libheif-wasm/libheif';
import sharp, { type Sharp } from 'sharp';
import { isHeicCutShort } from '../../../../src/utils/domain/submissions/photoFormats';

type Plane = { width: number; height: number; stride: number; data: Uint8Array };

/** What libheif gives in place of a result. */
type Failure = { code?: unknown; message?: string };

function unlessFailed<Result>(result: Result & Failure): Result {
  if (result.code) throw new Error(result.message);
  return result;
}

/** Closes the gaps between rows in place, since a copy of the pixels can be 240 MB. */
function packedRows({ width, height, stride, data }: Plane, channels: number): Uint8Array {
  const rowBytes = width * channels;
  for (let row = 1; row < height; row++) data.copyWithin(row * rowBytes, row * stride, row * stride + rowBytes);
  return data.subarray(0, height * rowBytes);
}

/** The file's primary image, and none of its others. sharp cannot decode HEIC. */
export async function openHeic(path: string): Promise<{ width: number; height: number; decode(): Promise<Sharp> }> {
  const bytes = await readFile(path);
  if (isHeicCutShort(bytes)) throw new Error('The HEIC is cut short');
  const { default: loadLibheif } = await import('libheif-js/libheif-wasm/libheif.js');
  const wasmBinary = await readFile(createRequire(__filename).resolve('libheif-js/libheif-wasm/libheif.wasm'));
  // An instance for each file: its memory goes with it, and one bad file cannot spoil it for the next.
  const libheif = loadLibheif({ wasmBinary });
  const file = libheif.heif_context_alloc();
  const { code, message } = libheif.heif_context_read_from_memory(file, bytes);
  if (code !== libheif.heif_error_code.heif_error_Ok) throw new Error(String(message));
  const primary = unlessFailed<Handle>(libheif.heif_js_context_get_primary_image_handle(file));

  return {
    width: libheif.heif_image_handle_get_width(primary),
    height: libheif.heif_image_handle_get_height(primary),
    async decode() {
      const { heif_chroma_interleaved_RGB: rgb, heif_chroma_interleaved_RGBA: rgba } = libheif.heif_chroma;
      const channels = libheif.heif_image_handle_has_alpha_channel(primary) ? 4 : 3;
      const space = libheif.heif_colorspace.heif_colorspace_RGB;
      const decoded = await libheif.heif_js_decode_image2(primary, space, channels === 4 ? rgba : rgb);
      const [plane] = unlessFailed<{ channels: [Plane] }>(decoded).channels;
      return sharp(packedRows(plane, channels), { raw: { width: plane.width, height: plane.height, channels } });
    },
  };
}
