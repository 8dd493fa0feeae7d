import { z } from 'zod';
import { ownClaimSchema } from './errors';
import { calendarDate, dateField, morePhotoKeysField, photoKeyField } from './fields';

export const uploadedPhotoSchema = z.object({ photoKey: z.string(), imageHash: z.string() });

export const photoKeySchema = z.object({ photoKey: photoKeyField });

export const receiptRequestSchema = photoKeySchema.extend({ morePhotoKeys: morePhotoKeysField });

/** `near` is the purchase date. It supplies a year that the pack leaves out, and nothing else. */
export const dateRequestSchema = photoKeySchema.extend({ near: dateField });

export const receiptFieldsSchema = z.object({
  storeName: z.string().nullable(),
  purchaseDate: calendarDate.nullable(),
  totalCents: z.int().nullable(),
  lines: z.array(z.object({ name: z.string(), priceCents: z.int(), quantity: z.int(), upc: z.string().nullable() })),
});

/** True when the reader could not run or ran out of time, so that empty fields say nothing about the photo. */
const unavailable = z.boolean();

export const receiptReadingSchema = receiptFieldsSchema.extend({
  /** Beyond doubt the paper of a pending or approved claim, anyone's, or likely that of the shopper's own. */
  alreadyClaimed: z.boolean(),
  /** That claim, when it is the shopper's own and still pending. */
  ownClaimId: z.string().nullable(),
  /** That claim, when it is the shopper's own, pending or approved. */
  ownClaim: ownClaimSchema.nullable(),
  unavailable,
});

/** Every day on the pack that a label such as "sell by" goes with, earliest first. Any of them may qualify the item. */
const labelledDates = z.array(calendarDate);

export const dateReadingSchema = z.object({
  bestByDate: calendarDate.nullable(),
  labelledDates,
  /** The date as the pack prints it. */
  printed: z.string().nullable(),
  unavailable,
});

export const barcodeReadingSchema = z.object({
  upc: z.string().nullable(),
  bestByDate: calendarDate.nullable(),
  labelledDates,
  /** The date is part of the code, and not just printed beside it. */
  isDateInCode: z.boolean(),
  unavailable,
});

export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;
export type ReceiptFields = z.infer<typeof receiptFieldsSchema>;
export type ReceiptReading = z.infer<typeof receiptReadingSchema>;
export type DateReading = z.infer<typeof dateReadingSchema>;
export type BarcodeReading = z.infer<typeof barcodeReadingSchema>;

export function hasAnyField({ storeName, purchaseDate, totalCents, lines }: ReceiptFields): boolean {
  return Boolean(storeName || purchaseDate || totalCents || lines.length > 0);
}
