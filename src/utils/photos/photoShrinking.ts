import { requireAcceptedSize, type Size } from './photoChecks';

export type PhotoKind = 'receipt' | 'detail';

// A receipt and an item's two photos together stay under 1.5 MB, which a weak signal can still carry.
const ALLOWANCES: Record<PhotoKind, { pixels: number; bytes: number }> = {
  receipt: { pixels: 4_000_000, bytes: 850_000 },
  detail: { pixels: 1_500_000, bytes: 300_000 },
};
const BEST_QUALITY = 0.8;
const LOWER_QUALITIES = [0.65, 0.5, 0.35];

/**
 * Shrinks by area, since a limit on the long side would leave a long receipt too narrow to read. Throws for a shape that
 * the server would refuse.
 */
export function shrunkSize({ width, height }: Size, kind: PhotoKind): Size {
  const scale = Math.min(1, Math.sqrt(ALLOWANCES[kind].pixels / (width * height)));
  const size = { width: Math.max(1, Math.floor(width * scale)), height: Math.max(1, Math.floor(height * scale)) };
  requireAcceptedSize(size);
  return size;
}

/** The best JPEG that fits the allowance, or else the smallest that is still legible. */
export async function encodeWithinAllowance<Jpeg extends { size: number }>(
  kind: PhotoKind,
  encode: (quality: number) => Promise<Jpeg>,
): Promise<Jpeg> {
  let jpeg = await encode(BEST_QUALITY);
  for (const quality of LOWER_QUALITIES) {
    if (jpeg.size <= ALLOWANCES[kind].bytes) break;
    jpeg = await encode(quality);
  }
  return jpeg;
}
