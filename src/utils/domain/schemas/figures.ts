import { z } from 'zod';

const byStatus = z.object({ pending: z.int(), approved: z.int(), rejected: z.int() });

/** Spend is what pending and approved submissions earn, as the budget counts it. Deleted ones count nowhere. */
export const figuresSchema = z.object({
  today: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  budget: z.object({
    budgetCents: z.int().nullable(),
    usedCents: z.int(),
    pendingCents: z.int(),
    approvedCents: z.int(),
    /** It has no room for the smallest usual reward, and shoppers are told so. */
    isSpent: z.boolean(),
    /** The mean of up to seven whole days before today. Null until there is one. */
    dailyCents: z.int().nullable(),
    /** At that rate, even if it is after the program's end. Null with no budget, or with no spending to go by. */
    runsOutOn: z.string().nullable(),
  }),
  claims: byStatus,
  shelfies: byStatus,
  rescued: z.object({ items: z.int(), valueCents: z.int() }),
  /** Oldest first, by the shopper's date at submission. A day with no submission is left out. */
  days: z.array(z.object({ date: z.string(), claims: z.int(), shelfies: z.int(), spendCents: z.int() })),
  /** By approved claims. */
  topStores: z.array(z.object({ name: z.string(), claims: z.int(), items: z.int(), spendCents: z.int() })),
  rejections: z.array(z.object({ reason: z.string(), count: z.int() })),
  /** From submission to decision, to two significant figures. Null before the first decision. */
  timeToDecision: z.object({ medianMinutes: z.int(), nineInTenMinutes: z.int() }).nullable(),
  /** Some submissions are not in these figures yet, as just after an upgrade. */
  isCounting: z.boolean(),
});
export type Figures = z.infer<typeof figuresSchema>;
export type DayFigures = Figures['days'][number];
