import { z } from 'zod';
import { parseState, STATE_MESSAGE } from '../account/usStates';
import { digitsField, idField, nameField, parsedText, timestamp } from './fields';

const PO_BOX = /\b(p\.?\s*o\.?|post\s+office)\s*box\b/i;
const ZIP_MESSAGE = 'Enter a five-digit ZIP code.';

const ROUTING_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];
/** The first two digits that are given out: 00 to 12, 21 to 32, 61 to 72, and 80. */
const ROUTING_PREFIX = /^(0\d|1[0-2]|[26][1-9]|[37][0-2]|80)/;

function isRoutingNumber(digits: string): boolean {
  const sum = ROUTING_WEIGHTS.reduce((total, weight, place) => total + weight * Number(digits[place]), 0);
  return ROUTING_PREFIX.test(digits) && sum > 0 && sum % 10 === 0;
}

const EMOJI = /[\p{Extended_Pictographic}\p{Regional_Indicator}]/u;

function bankTextField(missing: string) {
  return nameField(missing)
    .refine((text) => !EMOJI.test(text), {
      error: 'Banks do not take emoji. Write it as your bank has it.',
      abort: true,
    })
    .refine((text) => /\p{L}/u.test(text), 'Write this in letters, as your bank has it.');
}

export const accountTypeField = z.enum(['checking', 'savings'], 'Choose checking or savings.');

export const payoutAccountRequestSchema = z.object({
  firstName: bankTextField('Enter your first name.'),
  lastName: bankTextField('Enter your last name.'),
  routingNumber: digitsField('Enter the routing number.')
    .regex(/^\d{9}$/, { error: 'A routing number has nine digits.', abort: true })
    .refine(isRoutingNumber, 'That is not a valid routing number. Check each digit.'),
  accountNumber: digitsField('Enter the account number.').regex(/^\d{4,17}$/, 'An account number has 4 to 17 digits.'),
  accountType: accountTypeField,
  address: z.object(
    {
      street: bankTextField('Enter your street address.').refine(
        (street) => !PO_BOX.test(street),
        'Banks need a street address, not a PO box.',
      ),
      city: bankTextField('Enter your city.'),
      state: parsedText(parseState, STATE_MESSAGE),
      postcode: digitsField(ZIP_MESSAGE)
        .regex(/^\d{5}(\d{4})?$/, ZIP_MESSAGE)
        .overwrite((digits) => digits.slice(0, 5)),
    },
    'Enter your address.',
  ),
});

export const payoutAccountSchema = z.object({ last4: z.string(), accountType: accountTypeField });

export const shownCentsField = z.int('The amount that was shown must be a whole number of cents.');
export const shownLast4Field = z.string('The account that was shown must be its last four digits, as text.');

export const payoutRequestSchema = z.object({
  id: idField,
  /** What the shopper agreed to. The withdrawal is refused if it would do anything else. */
  shown: z.object({ amountCents: shownCentsField, last4: shownLast4Field }).optional(),
});

export const payoutSchema = z.object({
  id: z.string(),
  userId: z.string(),
  amountCents: z.int(),
  status: z.enum(['requested', 'processing', 'paid', 'failed']),
  providerRef: z.string().nullable(),
  failureReason: z.string().nullable(),
  /** Where it was sent. Null where that is not on record. */
  account: payoutAccountSchema.nullable(),
  createdAt: timestamp,
  paidAt: timestamp.nullable(),
  /** When its money went back to the balance. */
  failedAt: timestamp.nullable(),
  /** With `refused`, the reason says what to do. With `already_paid`, an earlier payout had sent its money. */
  failureCause: z.enum(['bank_account', 'refused', 'already_paid', 'other']).nullable(),
  /** How much of a failed one went to an advance, and not back to the balance. */
  repaidCents: z.int(),
  /** Why an open one is not moving, if it is not. */
  delay: z.enum(['stopped', 'suspended', 'held', 'late']).nullable(),
});

export const returnedPayoutsSchema = z.object({
  items: z.array(payoutSchema.extend({ isToPresentAccount: z.boolean() })),
});

export type AccountType = z.infer<typeof accountTypeField>;
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;
export type PayoutAccountRequest = z.infer<typeof payoutAccountRequestSchema>;
export type PayoutRequest = z.infer<typeof payoutRequestSchema>;
export type Payout = z.infer<typeof payoutSchema>;
export type ReturnedPayouts = z.infer<typeof returnedPayoutsSchema>;
export type PayoutStatus = Payout['status'];
