import { z } from 'zod';
import { idField, noteField, pageOf, pageQuerySchema, timestamp } from './fields';
import { rejectReasonField, submissionRowSchema } from './submissions';

export const MOST_SKIPPED = 500;

export const warningCodeField = z.enum([
  'same_receipt',
  'similar_receipt',
  'rejected_before',
  'copy_rejected',
  'reused_photo',
  'differs_from_receipt',
  'differs_from_barcode',
  'differs_from_date',
  'items_exceed_total',
  'no_barcode',
  'linked_account',
  'suspended_account',
]);

/** `unread`: the reader has yet to get to it. `unconfirmed`: it was read, and some entered value was not borne out. */
const markField = z.enum([...warningCodeField.options, 'unread', 'unconfirmed']);

/** A submission is clean when it has no mark, and flagged otherwise. */
const queueFilterField = z.enum(['clean', 'flagged'], 'The filter is clean or flagged.');

/** Once an account is erased, it has neither name nor address. */
export const personSchema = z.object({ id: z.string(), name: z.string().nullable(), email: z.string().nullable() });

export const holdSchema = z.object({ reviewer: personSchema, endsAt: timestamp });

/** Names one of a reviewer's tabs or devices, so that leaving it lets go of no other's holds. */
export const DESK_HEADER = 'review-desk';
export const deskHeadersSchema = z.looseObject({ [DESK_HEADER]: idField.optional() });

const queueRowSchema = submissionRowSchema.extend({
  shopper: personSchema,
  marks: z.array(markField),
  /** Anyone's, the caller's included. */
  hold: holdSchema.nullable(),
  /** False when the shopper's account is linked to the reviewer's own. */
  canDecide: z.boolean(),
});

export const queueQuerySchema = pageQuerySchema.extend({ filter: queueFilterField.optional() });

/** The counts and the age are of the whole queue, whatever the filter and the page. */
export const queueSchema = pageOf(queueRowSchema).extend({
  count: z.int(),
  cleanCount: z.int(),
  oldestSubmittedAt: timestamp.nullable(),
});

export const nextRequestSchema = z.strictObject(
  {
    filter: queueFilterField.optional(),
    /** Passed over, and let go for other reviewers. */
    skip: z
      .array(idField, 'Give the skipped ids as a list.')
      .max(MOST_SKIPPED, `At most ${MOST_SKIPPED} submissions can be skipped.`)
      .optional(),
    /** The one on the screen: passed over, and still held. With it, the reply is the one to load ahead. */
    after: idField.optional(),
  },
  'This takes filter, skip, after and nothing else.',
);

export const nextSchema = z.object({ id: z.string().nullable() });

const decisionRowSchema = submissionRowSchema.extend({
  shopper: personSchema,
  reviewer: personSchema,
  reviewedAt: timestamp,
  rejectReason: rejectReasonField.nullable(),
  revision: z.int(),
  canDecide: z.boolean(),
});

export const decisionsSchema = pageOf(decisionRowSchema);

const linkedAccountSchema = personSchema.extend({
  /** What the two accounts share, or once did. */
  by: z.array(z.enum(['mailbox', 'bank'])),
  suspendedAt: timestamp.nullable(),
});

export const shopperSchema = personSchema.extend({
  createdAt: timestamp,
  suspendedAt: timestamp.nullable(),
  suspensionNote: z.string().nullable(),
  /** Whether the caller may suspend or restore this account. */
  canSuspend: z.boolean(),
  pendingCount: z.int(),
  approvedCount: z.int(),
  rejectedCount: z.int(),
  /** Newest first, without the one under review. */
  submissions: z.array(submissionRowSchema),
  /** The oldest few of `linkedCount`. */
  linkedAccounts: z.array(linkedAccountSchema.extend({ canSuspend: z.boolean() })),
  linkedCount: z.int(),
});

export const suspensionSchema = z.object({
  /** For other staff. The shopper never sees it. */
  note: noteField('Say why, or leave the note out.').optional(),
  /** Linked accounts to suspend with this one. */
  linkedIds: z.array(idField, 'Give the ids of the linked accounts as a list.').optional(),
});

export type Mark = z.infer<typeof markField>;
export type QueueFilter = z.infer<typeof queueFilterField>;
export type Person = z.infer<typeof personSchema>;
export type Hold = z.infer<typeof holdSchema>;
export type QueueQuery = z.infer<typeof queueQuerySchema>;
export type QueueRow = z.infer<typeof queueRowSchema>;
export type Queue = z.infer<typeof queueSchema>;
export type NextRequest = z.infer<typeof nextRequestSchema>;
export type Next = z.infer<typeof nextSchema>;
export type DecisionRow = z.infer<typeof decisionRowSchema>;
export type LinkedAccount = z.infer<typeof linkedAccountSchema>;
export type Shopper = z.infer<typeof shopperSchema>;
export type Suspension = z.infer<typeof suspensionSchema>;
