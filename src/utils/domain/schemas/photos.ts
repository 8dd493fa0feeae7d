import { z } from 'zod';
import { calendarDate, photoKeyField } from './fields';

export const uploadedPhotoSchema = z.object({ photoKey: z.string(), imageHash: z.string() });

export const photoKeySchema = z.object({ photoKey: photoKeyField });

export const receiptReadingSchema = z.object({
  storeName: z.string().nullable(),
  purchaseDate: calendarDate.nullable(),
  totalCents: z.int().nullable(),
  lines: z.array(z.object({ name: z.string(), priceCents: z.int() })),
});

export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;
export type ReceiptReading = z.infer<typeof receiptReadingSchema>;
