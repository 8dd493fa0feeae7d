import { z } from 'zod';
import { withAsciiDomain } from '../account/mailDomain';
import { isTimeZone } from '../calendarDate';
import { tidyLine, withoutInvisible } from '../typedText';
import { digitsField, idField, nameField, timestamp } from './fields';
import { payoutAccountSchema, shownCentsField, shownLast4Field } from './payouts';

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com.';

export const emailField = z
  .string(EMAIL_MESSAGE)
  .overwrite((typed) => withAsciiDomain(tidyLine(withoutInvisible(typed))))
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .check(z.email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE, abort: true }))
  .regex(/@.+\../, EMAIL_MESSAGE);

const ZONE_MESSAGE = 'Use a time zone name, like America/Chicago.';
const CODE_MESSAGE = 'Enter the six digits from the e-mail.';

export const codeRequestSchema = z.object({ email: emailField });

export const verifyRequestSchema = z.object({
  email: emailField,
  code: digitsField(CODE_MESSAGE).regex(/^\d{6}$/, CODE_MESSAGE),
  /** Known to this device alone. With it, a request whose reply was lost can be made again. */
  id: idField.optional(),
  /** Refuses to start a new account at an address that an account has moved from. */
  unlessMoved: z.boolean('Use true or false.').optional(),
});

export const displayNameField = nameField('Enter your name.');

export const profileRequestSchema = z.object({
  displayName: displayNameField.optional(),
  timeZone: z.string(ZONE_MESSAGE).refine(isTimeZone, ZONE_MESSAGE).optional(),
  mailsDecisions: z.boolean('Use true or false.').optional(),
});

/** What deleting an account does with its money. `last4` is null when nothing is paid out. */
const deletionTermsSchema = z.object({
  payoutCents: shownCentsField,
  forfeitCents: shownCentsField,
  pendingCents: shownCentsField,
  last4: shownLast4Field.nullable(),
});

export const deletionRequestSchema = z.object({
  confirm: z
    .string('Type DELETE to confirm.')
    .overwrite(withoutInvisible)
    .trim()
    .regex(/^DELETE$/, 'Type DELETE, in capitals, to confirm.'),
  /** What the shopper agreed to. The deletion is refused if it would do anything else. */
  shown: deletionTermsSchema.optional(),
});

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  role: z.enum(['shopper', 'reviewer']),
  country: z.string(),
  timeZone: z.string(),
  availableCents: z.int(),
  pendingCents: z.int(),
  /** What has been paid beyond the recorded rewards. It has no amount if that comes from another account. */
  advance: z.object({ amountCents: z.int().nullable() }).nullable().default(null),
  payoutAccount: payoutAccountSchema.nullable(),
  createdAt: timestamp,
  deletionRequestedAt: timestamp.nullable(),
  suspendedAt: timestamp.nullable().default(null),
  /** Whether decisions on submissions are told by mail. */
  mailsDecisions: z.boolean().default(true),
});

export const signInSchema = z.object({ token: z.string(), user: userSchema });

/** `closing`: a last payout is under way and only the Wallet is open. `deleted`: the token no longer works. */
export const deletionSchema = z.object({ status: z.enum(['closing', 'deleted']) });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type ProfileRequest = z.infer<typeof profileRequestSchema>;
export type User = z.infer<typeof userSchema>;
export type Advance = NonNullable<User['advance']>;
export type SignIn = z.infer<typeof signInSchema>;
export type DeletionTerms = z.infer<typeof deletionTermsSchema>;
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
export type Deletion = z.infer<typeof deletionSchema>;
