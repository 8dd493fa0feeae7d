import { z } from 'zod';
import { LIMITS } from '../limits';
import { trustedImageUrl } from '../products/productImage';
import { tidyLine } from '../typedText';
import {
  barcodeField,
  calendarDate,
  dateField,
  idField,
  morePhotoKeysField,
  pageQuerySchema,
  photoKeyField,
  priceCentsField,
  productNameField,
  storeNameField,
  timestamp,
} from './fields';
import { rewardTermsSchema } from './program';

export const rejectReasonField = z.enum(
  ['unreadable_photo', 'date_mismatch', 'not_eligible', 'duplicate', 'not_food', 'other'],
  'Choose a reason.',
);

const listedStatusField = z.enum(['pending', 'approved', 'rejected'], 'Choose pending, approved or rejected.');
/** A deleted submission is in no list. It is seen only in the reply to its deletion or to a repeat of its id. */
const statusField = z.enum([...listedStatusField.options, 'deleted']);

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

const decisionFields = {
  id: z.string(),
  userId: z.string(),
  status: statusField,
  rewardCents: z.int(),
  reviewedAt: timestamp.nullable(),
  reviewerId: z.string().nullable(),
  rejectReason: rejectReasonField.nullable(),
  rejectNote: z.string().nullable(),
  /** The photo that the reviewer could not read. */
  rejectPhotoKey: z.string().nullable(),
  /** Why the reward was lowered. */
  approvalNote: z.string().nullable(),
  replaces: z.string().nullable(),
  replacedBy: z.string().nullable(),
  /** Only where one that was replaced is asked for: the next version that still exists, or null once that is deleted. */
  correctionId: z.string().nullable().optional(),
  /** The shopper's date when it was sent, or when the first of those that it replaces was. */
  firstSentOn: calendarDate,
  replacementsLeft: z.int(),
  /** How much of its reward went to an advance, and not to the balance. Given when a decided one is fetched by its id. */
  repaidCents: z.int().optional(),
  /** When an approval of it was last taken back. Given likewise. */
  reopenedAt: timestamp.nullable().optional(),
};

const claimItemSchema = z.object({
  upc: z.string().nullable(),
  productName: z.string(),
  brand: z.string().nullable(),
  imageUrl: z.string().nullable(),
  priceCents: z.int(),
  quantity: z.int(),
  bestByDate: calendarDate,
  upcPhotoKey: z.string(),
  datePhotoKey: z.string(),
  daysBefore: z.int(),
  /** For all its units, as submitted. */
  rewardCents: z.int(),
  declined: z.boolean(),
});

export const claimSchema = z.object({
  kind: z.literal('claim'),
  ...decisionFields,
  submittedAt: timestamp,
  receipt: z.object({
    photoKey: z.string(),
    morePhotoKeys: z.array(z.string()),
    storeName: z.string(),
    purchaseDate: calendarDate,
    totalCents: z.int(),
    imageHash: z.string(),
  }),
  items: z.array(claimItemSchema),
  /** What it was priced by, where that is known. */
  rewardTerms: rewardTermsSchema.nullable().default(null),
});

export const shelfieSchema = z.object({
  kind: z.literal('shelfie'),
  ...decisionFields,
  createdAt: timestamp,
  upc: z.string(),
  productName: z.string(),
  storeName: z.string(),
  bestByDate: calendarDate,
  daysBefore: z.int(),
  shelfPriceCents: z.int(),
  photoKey: z.string(),
  upcPhotoKey: z.string().nullable(),
});

export const submissionSchema = z.discriminatedUnion('kind', [claimSchema, shelfieSchema]);

/** `submission` is what had arrived under the id, or null once the id is closed. */
export const closedIdSchema = z.object({ submission: submissionSchema.nullable() });

/** One row of Home, History or the review queue. `productName` and `imageUrl` are the first item's. */
export const submissionRowSchema = z.object({
  kind: z.enum(['claim', 'shelfie']),
  id: z.string(),
  status: statusField,
  rewardCents: z.int(),
  storeName: z.string(),
  productName: z.string(),
  imageUrl: z.string().nullable().default(null),
  itemCount: z.int(),
  submittedAt: timestamp,
  replacedBy: z.string().nullable().default(null),
});

export const historyQuerySchema = pageQuerySchema.extend({
  status: z
    .union([listedStatusField, z.literal('').transform(() => undefined)], 'Choose pending, approved or rejected.')
    .optional(),
});

/** What a client sends; the server works with the checked forms below. */
export type ClaimRequest = z.input<typeof claimRequestSchema>;
export type ShelfieRequest = z.input<typeof shelfieRequestSchema>;
export type CheckedClaim = z.output<typeof claimRequestSchema>;
export type CheckedShelfie = z.output<typeof shelfieRequestSchema>;

export type RejectReason = z.infer<typeof rejectReasonField>;
export type ListedStatus = z.infer<typeof listedStatusField>;
export type SubmissionStatus = z.infer<typeof statusField>;
export type ClaimItem = z.infer<typeof claimItemSchema>;
export type Claim = z.infer<typeof claimSchema>;
export type Shelfie = z.infer<typeof shelfieSchema>;
export type Submission = Claim | Shelfie;
export type ClosedId = z.infer<typeof closedIdSchema>;
export type SubmissionRow = z.infer<typeof submissionRowSchema>;
