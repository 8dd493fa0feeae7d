import { type AliasedRawBuilder, sql } from 'kysely';
import type { Advance } from '../../../src/utils/domain/schemas/account';
import type { Payout } from '../../../src/utils/domain/schemas/payouts';
import type { Row } from '../../platform/database/tables';

// What a shopper is told of their money, in mail and by the API alike.

const UNTOLD = -1;

/** A column for a row of `users`. Whoever has a balance has no advance, and is spared the search. */
export const advanceCents = sql<number | null>`case when users."availableCents" = 0 then (
  select case when exists (select 1 from "advanceMoves" where "toUserId" = advances."userId") then ${sql.lit(UNTOLD)}
    else advances."amountCents" end
  from advances where advances."userId" = users.id) end`.as('advanceCents');

/** One that was taken over has no amount, since that would be another account's. */
export function toAdvance(cents: number | null): Advance | null {
  return cents === null ? null : { amountCents: cents === UNTOLD ? null : cents };
}

/** A column for a row of either table: how much of its money went to an advance. */
export function repaidCents(table: 'submissions' | 'payouts'): AliasedRawBuilder<number, 'repaidCents'> {
  return sql<number>`coalesce((select repayments."amountCents" from repayments
    where "subjectId" = ${sql.ref(`${table}.id`)}), 0)`.as('repaidCents');
}

/** The reasons for a failure that are the program's own words, and no bank's. */
export const OWN_REASONS = {
  alreadyPaid: 'An earlier payout had already sent this money, or part of it.',
  bankDetails: 'Our payment provider refused the transfer. Check your bank details and try again.',
  ourFault: 'The transfer could not be made, because of a fault on our side. Try again later.',
};

/** Airwallex also fails a transfer for its own errors, and for the program's empty wallet. */
const ABOUT_BANK_ACCOUNT = /account|beneficiary|bank|routing|name|address/i;
const ABOUT_PAYER = /insufficient|wallet|payer|system|timeout/i;

export function failureCauseOf({ status, refusal, failureReason }: Row<'payouts'>): Payout['failureCause'] {
  const reason = failureReason ?? '';
  if (status !== 'failed') return null;
  if (refusal) return refusal === 'called_off' ? 'other' : 'refused';
  if (reason === OWN_REASONS.alreadyPaid) return 'already_paid';
  if (Object.values(OWN_REASONS).includes(reason)) return 'refused';
  return ABOUT_BANK_ACCOUNT.test(reason) && !ABOUT_PAYER.test(reason) ? 'bank_account' : 'other';
}
