import { z } from 'zod';
import { calendarDate, pageQuerySchema, timestamp } from './fields';
import { rewardTermsSchema } from './program';

export const rejectReasonField = z.enum(
  ['unreadable_photo', 'date_mismatch', 'not_eligible', 'duplicate', 'not_food', 'other'],
  'Choose a reason.',
);

const listedStatusField = z.enum(['pending', 'approved', 'rejected'], 'Choose pending, approved or rejected.');
/** A deleted submission is in no list. It is seen only in the reply to its deletion or to a repeat of its id. */
const statusField = z.enum([...listedStatusField.options, 'deleted']);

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

export type RejectReason = z.infer<typeof rejectReasonField>;
export type ListedStatus = z.infer<typeof listedStatusField>;
export type SubmissionStatus = z.infer<typeof statusField>;
export type ClaimItem = z.infer<typeof claimItemSchema>;
export type Claim = z.infer<typeof claimSchema>;
export type Shelfie = z.infer<typeof shelfieSchema>;
export type Submission = Claim | Shelfie;
export type ClosedId = z.infer<typeof closedIdSchema>;
export type SubmissionRow = z.infer<typeof submissionRowSchema>;
