import { z } from 'zod';

export const ERROR_STATUS = {
  bad_request: 400,
  unauthorized: 401,
  wrong_code: 401,
  passkey_refused: 401,
  bad_signature: 401,
  reviewers_only: 403,
  own_submission: 403,
  account_closing: 403,
  suspended: 403,
  not_found: 404,
  duplicate_receipt: 409,
  duplicate_item: 409,
  duplicate_shelfie: 409,
  daily_limit: 409,
  already_handled: 409,
  id_closed: 409,
  possible_duplicate: 409,
  receipt_unread: 409,
  twin_rejected: 409,
  terms_changed: 409,
  address_changed: 409,
  budget_spent: 409,
  pending_limit: 409,
  too_large: 413,
  invalid: 422,
  not_eligible: 422,
  photo_missing: 422,
  photo_unreadable: 422,
  below_minimum: 422,
  payout_account_missing: 422,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** `path` is dotted, as in `items.0.priceCents`. */
export const fieldErrorSchema = z.object({ path: z.string(), message: z.string() });

/** The shopper's own claim that holds a receipt. With `mayDiffer` that is in doubt, and `distinctFrom` overrules it. */
export const ownClaimSchema = z.object({ id: z.string(), mayDiffer: z.boolean() });

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  fields: z.array(fieldErrorSchema).optional(),
  /** With `unauthorized`, when signing in again at the same address would not bring the account back. */
  reason: z.enum(['account_deleted', 'address_changed']).optional(),
  /** With `duplicate_receipt`, or with `unavailable` while the two receipts wait to be compared. */
  ownClaim: ownClaimSchema.optional(),
  /** With `twin_rejected`: the other claim, and why it was rejected. */
  twin: z.object({ id: z.string(), revision: z.int(), cameFirst: z.boolean(), reason: z.string() }).optional(),
});

export type FieldError = z.infer<typeof fieldErrorSchema>;
export type OwnClaim = z.infer<typeof ownClaimSchema>;
export type ErrorBody = z.infer<typeof errorSchema>;
