import { z } from 'zod';
import { idField, noteField, photoKeyField, timestamp } from './fields';
import { receiptFieldsSchema } from './photos';
import { holdSchema, personSchema, shopperSchema, warningCodeField } from './staff';
import { claimSchema, rejectReasonField, shelfieSchema, submissionSchema } from './submissions';

const REVISION_MESSAGE = 'Give the revision that was shown, as a whole number.';
const ITEMS_MESSAGE = "Give the declined items' indexes as a list of whole numbers, counted from 0.";

/** What the reviewer was looking at. The request is refused if a decision or a reopening has come since. */
const shownRevisionField = z.int(REVISION_MESSAGE).min(0, REVISION_MESSAGE).optional();

// Strict, because a misspelt reward would otherwise approve the full one.
export const approvalSchema = z.strictObject(
  {
    /** If left out, what the items that are not declined earn. */
    rewardCents: z
      .int('The reward must be a whole number of cents.')
      .min(0, 'The reward cannot be negative.')
      .optional(),
    declinedItems: z.array(z.int(ITEMS_MESSAGE).min(0, ITEMS_MESSAGE), ITEMS_MESSAGE).optional(),
    /** For the shopper. A lowered reward without one gets a standard note. */
    note: noteField('Add a note that tells the shopper why.').optional(),
    /** Approved twins that the reviewer has seen beside this claim, and found to be other receipts. */
    distinctFrom: z.array(idField, 'Give the ids of the other claims as a list.').optional(),
    /** The reviewer has been told that the receipt could not be read, and goes on. */
    despiteUnread: z.boolean('Give true or false.').optional(),
    revision: shownRevisionField,
  },
  'An approval takes rewardCents, declinedItems, note, distinctFrom, despiteUnread, revision and nothing else.',
);

export const rejectionSchema = z.object({
  reason: rejectReasonField,
  note: noteField('Add a note that tells the shopper why.'),
  /** The photo that could not be read. */
  photoKey: photoKeyField.nullish(),
  /** The reviewer has been told that its twin has just been rejected too, and goes on. */
  despiteRejectedTwin: z.boolean('Give true or false.').optional(),
  revision: shownRevisionField,
});

export const reopeningSchema = z.strictObject(
  { revision: shownRevisionField },
  'A reopening takes revision and nothing else.',
);

/** `revision` counts a submission's changes of status. */
export const revisedSchema = z.discriminatedUnion('kind', [
  claimSchema.extend({ revision: z.int() }),
  shelfieSchema.extend({ revision: z.int() }),
]);

export const reviewQuerySchema = z.object({
  /** `false` to look at it without holding it. */
  hold: z.enum(['true', 'false'], 'Give true or false.').optional(),
});

/** In fractions of the photo's width and height, from the top left. */
const regionSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });

/** The part of a receipt that should print its time and numbers, and the time that was read, in minutes after midnight. */
const saleSchema = z.object({ photoKey: z.string(), region: regionSchema, minuteOfDay: z.int().nullable() });

const warningSchema = z.object({
  code: warningCodeField,
  message: z.string(),
  /** The photo of this submission that the warning is about. For one about the account, its first photo. */
  photoKey: z.string(),
  /** The other submission, where there is one, and its photo. That is left out once it has gone with its account. */
  submissionId: z.string().optional(),
  otherPhotoKey: z.string().optional(),
  /** Whose the other submission is, and whether it was sent before this one. */
  other: z
    .object({ shopper: personSchema, submittedAt: timestamp, cameFirst: z.boolean(), sale: saleSchema.nullable() })
    .optional(),
  /** True for an approved twin: approval is refused unless `distinctFrom` holds `submissionId`. */
  blocksApproval: z.boolean(),
});

/** One thing that the shopper entered, beside what its photo shows. Both are worded for display. */
const checkSchema = z.object({
  field: z.enum(['storeName', 'purchaseDate', 'totalCents', 'priceCents', 'quantity', 'upc', 'bestByDate']),
  /** Null for the receipt's own fields. */
  itemIndex: z.int().nullable(),
  result: z.enum(['agrees', 'differs', 'not_read']),
  entered: z.string(),
  found: z.string().nullable(),
  photoKey: z.string(),
  /** Where it was found. */
  region: regionSchema.nullable(),
});

export const reviewSchema = z.object({
  submission: submissionSchema,
  revision: z.int(),
  shopperName: z.string().nullable(),
  shopper: shopperSchema,
  /** False when the shopper's account is linked to the reviewer's own. */
  canDecide: z.boolean(),
  /** Another reviewer's. */
  hold: holdSchema.nullable(),
  decidedBy: personSchema.nullable(),
  /** What this one was sent in place of, latest first. Those that were pending at the time are `deleted`. */
  replaced: z.array(submissionSchema),
  /** What the receipt reader found, or null when it read nothing. */
  reading: receiptFieldsSchema.nullable(),
  sale: saleSchema.nullable(),
  maxRewardCents: z.int(),
  warnings: z.array(warningSchema),
  checks: z.array(checkSchema),
  /** True when the wait for the reader ran out. Asking again may bring more checks and warnings. */
  stillReading: z.boolean(),
});

export type Approval = z.infer<typeof approvalSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type Reopening = z.infer<typeof reopeningSchema>;
export type Revised = z.infer<typeof revisedSchema>;
export type Sale = z.infer<typeof saleSchema>;
export type Warning = z.infer<typeof warningSchema>;
export type Check = z.infer<typeof checkSchema>;
export type Review = z.infer<typeof reviewSchema>;
