import type { Submission } from '../schemas/submissions';

export function nounOf({ kind }: Pick<Submission, 'kind'>): string {
  return kind === 'claim' ? 'claim' : 'Shelfie';
}

/** As in "It has been approved". One that gave way to its correction is stored as deleted, but lives on in that. */
export function fateOf({ status, replacedBy }: Pick<Submission, 'status' | 'replacedBy'>): string {
  return replacedBy ? 'corrected' : status;
}

/** How sure it is that a receipt is another claim's. Only of a shopper's own claim is less than certainty told. */
export const CLAIMED_RECEIPT = {
  certain: 'This receipt has already been claimed.',
  likely: 'This looks like a receipt that you have already claimed.',
  uncompared: 'You have a claim with this date and total, and we could not compare the two receipts.',
};
