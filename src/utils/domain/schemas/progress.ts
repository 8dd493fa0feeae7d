import { z } from 'zod';

/** `items` and `valueCents` are the units of approved claims, less declined items. `earnedCents` includes Shelfies. */
export const rescuedSchema = z.object({ items: z.int(), valueCents: z.int(), earnedCents: z.int() });
export type Rescued = z.infer<typeof rescuedSchema>;

/** Medians of the latest decisions and payments. Each is null until there are enough to say. */
export const usualWaitsSchema = z.object({ reviewMinutes: z.int().nullable(), paymentMinutes: z.int().nullable() });
export type UsualWaits = z.infer<typeof usualWaitsSchema>;
