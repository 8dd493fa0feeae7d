const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  photoBytes: 20 * MEGABYTE,
  photoPixels: 60_000_000,
  photoSidePixels: 32_000,
  photoSideRatio: 100,
  /** To convert a photo, or to read one. */
  secondsPerPhoto: 15,
  jsonBodyBytes: 256 * 1024,
  itemsPerClaim: 50,
  photosPerReceipt: 5,
  pagesPerPdf: 4,
  replacementsInARow: 3,
  nameLength: 200,
  noteLength: 1_000,
  receiptTotalCents: 1_000_000,
  receiptAgeDays: 14,
  daysToSubmitAfterEnd: 7,
  uploadsPerDay: 1_000,
  /** Of one user's uploads that are arriving, or waiting to be converted. */
  incomingPhotoBytes: 200 * MEGABYTE,
  storedPhotoBytesPerDay: 300 * MEGABYTE,
  readingsPerDay: 100,
  /** Of dates and barcodes together. */
  labelReadingsPerDay: 1_000,
  shelfiesPerDay: 100,
  /** The latest of each user. A late request is minutes late, not a hundred submissions. */
  closedIds: 100,
  bankChangesPerDay: 50,
} as const;

export function megabytes(bytes: number): string {
  return `${bytes / MEGABYTE} MB`;
}

/** Why a picture of this many pixels is refused, or null when it is taken. */
export function photoSizeProblem({ width, height }: { width: number; height: number }): string | null {
  const [shorter, longer] = [Math.min(width, height), Math.max(width, height)];
  if (width * height > LIMITS.photoPixels) return `A photo can be at most ${LIMITS.photoPixels / 1e6} megapixels.`;
  if (longer > LIMITS.photoSidePixels) {
    return `A photo can be at most ${LIMITS.photoSidePixels.toLocaleString('en-US')} pixels long.`;
  }
  if (longer > shorter * LIMITS.photoSideRatio) {
    return `A photo can be at most ${LIMITS.photoSideRatio} times as long as it is wide.`;
  }
  return null;
}
