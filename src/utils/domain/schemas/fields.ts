import { z } from 'zod';
import { LIMITS } from '../limits';
import { formatCents, parseAmount, parsePrice } from '../money/money';
import type { Parsed } from '../parsed';
import { withoutSeparators } from '../products/barcode';
import { parseProductCode } from '../products/productCode';
import { plainCharacters, tidyLine, tidyParagraphs } from '../typedText';
import { groupThousands } from '../wording/wording';

/** Turns one of the domain's parsers into a field that forms and routes share. */
export function parsedText<Value>(parse: (typed: string) => Parsed<Value>, missing: string) {
  return z.string(missing).transform((typed, context) => {
    const parsed = parse(plainCharacters(typed));
    if (parsed.ok) return parsed.value;
    context.addIssue({ code: 'custom', message: parsed.message });
    return z.NEVER;
  });
}

// Accents with no letter under them are not text.
const VISIBLE = /[^\s\p{M}\p{Cf}]/u;

function boundedText(tidy: (text: string) => string, maxLength: number, missing: string) {
  return z
    .string(missing)
    .overwrite(tidy)
    .min(1, { error: missing, abort: true })
    .refine((text) => VISIBLE.test(text), { error: missing, abort: true })
    .max(maxLength, `Use at most ${groupThousands(maxLength)} characters.`);
}

export function nameField(missing: string) {
  return boundedText(tidyLine, LIMITS.nameLength, missing);
}

export function noteField(missing: string) {
  return boundedText(tidyParagraphs, LIMITS.noteLength, missing);
}

/** Digits as they are printed or pasted, with spaces or hyphens between them. */
export function digitsField(missing: string) {
  return z.string(missing).overwrite(withoutSeparators);
}

export const idField = z.uuid('The id must be a UUID.').toLowerCase();
export const dateField = z.iso.date('Enter a real date.');
export const photoKeyField = z.string('Add the photo.').regex(/^[\w-]{1,64}$/, 'Add the photo.');
export const barcodeField = parsedText(parseProductCode, 'Enter the digits under the barcode.').transform(
  ({ upc }) => upc,
);
export const storeNameField = nameField("Enter the store's name.");
export const productNameField = nameField("Enter the product's name.");

export const priceCentsField = z
  .int('The amount must be a whole number of cents.')
  .min(1, 'The amount must be more than $0.00.')
  .max(LIMITS.receiptTotalCents, `The amount can be at most ${formatCents(LIMITS.receiptTotalCents)}.`);

/** Form fields: dollars as typed in, cents out. */
export const typedPriceField = parsedText(parsePrice, 'Enter an amount, like 4.50.');
export const typedAmountField = parsedText(parseAmount, 'Enter an amount, like 4.50.');

/** Reply fields. The server writes these, so they are described and not checked again. */
export const timestamp = z.string().meta({ format: 'date-time' });
export const calendarDate = z.string().meta({ format: 'date' });

export const pageQuerySchema = z.object({ cursor: z.string('Pass one cursor.').optional() });

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** The sections of a long receipt after its first, top to bottom. */
export const morePhotoKeysField = z
  .array(photoKeyField, 'Give the other photos of the receipt as a list.')
  .max(LIMITS.photosPerReceipt - 1, `A receipt can have at most ${LIMITS.photosPerReceipt} photos.`)
  .default([]);
