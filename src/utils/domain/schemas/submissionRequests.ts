import { z } from 'zod';
import { LIMITS } from '../limits';
import { trustedImageUrl } from '../products/productImage';
import { tidyLine } from '../typedText';
import {
  barcodeField,
  dateField,
  idField,
  morePhotoKeysField,
  photoKeyField,
  priceCentsField,
  productNameField,
  storeNameField,
} from './fields';

const claimItemRequestSchema = z.object(
  {
    /** Null for an item with no usable barcode, whose `upcPhotoKey` shows its label. */
    upc: barcodeField.nullable(),
    productName: productNameField,
    brand: z
      .string('The brand must be text.')
      .overwrite(tidyLine)
      .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`)
      .nullish()
      .transform((brand) => brand || null),
    imageUrl: z.string("The image's address must be text.").nullish().transform(trustedImageUrl),
    /** Of one unit. */
    priceCents: priceCentsField,
    quantity: z.int('The quantity must be a whole number.').min(1, 'The quantity must be at least 1.').default(1),
    bestByDate: dateField,
    upcPhotoKey: photoKeyField,
    datePhotoKey: photoKeyField,
  },
  "Add the item's details.",
);

export const claimRequestSchema = z.object({
  id: idField,
  replaces: idField.nullish(),
  /** The shopper's own claims that they say are for other receipts, where the server is in doubt. */
  distinctFrom: z.array(idField, 'List the ids of the other claims.').nullish(),
  receipt: z.object(
    {
      photoKey: photoKeyField,
      morePhotoKeys: morePhotoKeysField,
      storeName: storeNameField,
      purchaseDate: dateField,
      totalCents: priceCentsField,
    },
    'Add the receipt.',
  ),
  items: z
    .array(claimItemRequestSchema, 'Add at least one item.')
    .min(1, 'Add at least one item.')
    .max(LIMITS.itemsPerClaim, `A claim can hold at most ${LIMITS.itemsPerClaim} items.`),
});

export const shelfieRequestSchema = z.object({
  id: idField,
  replaces: idField.nullish(),
  upc: barcodeField,
  productName: productNameField,
  storeName: storeNameField,
  bestByDate: dateField,
  shelfPriceCents: priceCentsField,
  photoKey: photoKeyField,
  upcPhotoKey: photoKeyField.nullish(),
});

/** What a client sends, and the checked forms that the server works with. */
export type ClaimRequest = z.input<typeof claimRequestSchema>;
export type ShelfieRequest = z.input<typeof shelfieRequestSchema>;
export type CheckedClaim = z.output<typeof claimRequestSchema>;
export type CheckedShelfie = z.output<typeof shelfieRequestSchema>;
