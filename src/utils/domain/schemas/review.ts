import { z } from 'zod';
import { noteField } from './fields';
import { receiptReadingSchema } from './photos';
import { rejectReasonField, submissionSchema } from './submissions';

// Strict, because a misspelt reward would otherwise approve the full one, which cannot be undone.
export const approvalSchema = z.strictObject(
  {
    rewardCents: z
      .int('The reward must be a whole number of cents.')
      .min(0, 'The reward cannot be negative.')
      .optional(),
  },
  'An approval takes rewardCents and nothing else.',
);

export const rejectionSchema = z.object({
  reason: rejectReasonField,
  note: noteField('Add a note that tells the shopper why.'),
});

const warningSchema = z.object({
  code: z.enum(['similar_receipt', 'reused_photo', 'differs_from_receipt', 'items_exceed_total']),
  message: z.string(),
  submissionId: z.string().optional(),
});

export const reviewSchema = z.object({
  submission: submissionSchema,
  shopperName: z.string().nullable(),
  /** What the receipt reader found, or null when it read nothing. */
  reading: receiptReadingSchema.nullable(),
  maxRewardCents: z.int(),
  warnings: z.array(warningSchema),
});

export type Approval = z.infer<typeof approvalSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type Warning = z.infer<typeof warningSchema>;
export type Review = z.infer<typeof reviewSchema>;
