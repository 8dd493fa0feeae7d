import { z } from 'zod';
import { calendarDate } from './fields';

export const programSchema = z.object({
  id: z.string(),
  mode: z.enum(['trial', 'live']),
  startDate: calendarDate,
  endDate: calendarDate,
  rewardPercent: z.int(),
  rewardCapCents: z.int(),
  shelfieRewardCents: z.int(),
  eligibilityDays: z.int(),
  minPayoutCents: z.int(),
  maxClaimsPerDay: z.int(),
  // The defaults let a copy that an earlier release kept on the device open offline.
  maxUnitsPerItem: z.int().default(1),
  supportEmail: z.string().nullable().default(null),
  termsUrl: z.string().nullable().default(null),
  privacyUrl: z.string().nullable().default(null),
});

/** The terms that price a claim. */
export const rewardTermsSchema = programSchema.pick({ rewardPercent: true, rewardCapCents: true });

export type RewardTerms = z.infer<typeof rewardTermsSchema>;
export type Program = z.infer<typeof programSchema>;
export type Mode = Program['mode'];
/** The part of a program that its operator sets. */
export type ProgramTerms = Omit<Program, 'id' | 'mode'>;
