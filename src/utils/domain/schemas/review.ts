import { z } from 'zod';
import { idField, noteField } from './fields';
import { receiptFieldsSchema } from './photos';
import { rejectReasonField, submissionSchema } from './submissions';

// Strict, because a misspelt reward would otherwise approve the full one, which cannot be undone.
export const approvalSchema = z.strictObject(
  {
    rewardCents: z
      .int('The reward must be a whole number of cents.')
      .min(0, 'The reward cannot be negative.')
      .optional(),
    /** Approved twins that the reviewer has seen beside this claim, and found to be other receipts. */
    distinctFrom: z.array(idField, 'Give the ids of the other claims as a list.').optional(),
  },
  'An approval takes rewardCents, distinctFrom and nothing else.',
);

export const rejectionSchema = z.object({
  reason: rejectReasonField,
  note: noteField('Add a note that tells the shopper why.'),
});

const warningSchema = z.object({
  code: z.enum([
    'same_receipt',
    'similar_receipt',
    'rejected_before',
    'reused_photo',
    'differs_from_receipt',
    'differs_from_barcode',
    'differs_from_date',
    'items_exceed_total',
  ]),
  message: z.string(),
  /** The photo of this submission that the warning is about. */
  photoKey: z.string(),
  /** The other submission, where there is one, and its photo. That is left out once it has gone with its account. */
  submissionId: z.string().optional(),
  otherPhotoKey: z.string().optional(),
  /** True for an approved twin: approval is refused unless `distinctFrom` holds `submissionId`. */
  blocksApproval: z.boolean(),
});

/** One thing that the shopper entered, beside what its photo shows. Both are worded for display. */
const checkSchema = z.object({
  field: z.enum(['storeName', 'purchaseDate', 'totalCents', 'priceCents', 'upc', 'bestByDate']),
  /** Null for the receipt's own fields. */
  itemIndex: z.int().nullable(),
  result: z.enum(['agrees', 'differs', 'not_read']),
  entered: z.string(),
  found: z.string().nullable(),
  photoKey: z.string(),
  /** Where it was found, in fractions of the photo's width and height, from the top left. */
  region: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }).nullable(),
});

export const reviewSchema = z.object({
  submission: submissionSchema,
  shopperName: z.string().nullable(),
  /** What the receipt reader found, or null when it read nothing. */
  reading: receiptFieldsSchema.nullable(),
  maxRewardCents: z.int(),
  warnings: z.array(warningSchema),
  checks: z.array(checkSchema),
  /** True when the wait for the reader ran out. Asking again may bring more checks and warnings. */
  stillReading: z.boolean(),
});

export type Approval = z.infer<typeof approvalSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type Warning = z.infer<typeof warningSchema>;
export type Check = z.infer<typeof checkSchema>;
export type Review = z.infer<typeof reviewSchema>;
