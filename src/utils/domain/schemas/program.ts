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
});

export type Program = z.infer<typeof programSchema>;
export type Mode = Program['mode'];
/** The part of a program that its operator sets. */
export type ProgramTerms = Omit<Program, 'id' | 'mode'>;
