export const LIMITS = {
  photoBytes: 20 * 1024 * 1024,
  photoPixels: 60_000_000,
  jsonBodyBytes: 256 * 1024,
  itemsPerClaim: 50,
  nameLength: 200,
  noteLength: 1_000,
  receiptTotalCents: 1_000_000,
  receiptAgeDays: 14,
  daysToSubmitAfterEnd: 7,
  uploadsPerDay: 1_000,
  readingsPerDay: 100,
  shelfiesPerDay: 100,
} as const;
