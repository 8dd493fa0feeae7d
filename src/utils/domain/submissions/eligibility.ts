import { type CalendarDate, daysBetween } from '../calendarDate';
import type { ProgramTerms } from '../schemas/program';
import { countOf } from '../wording/wording';

export type Eligibility = { isEligible: boolean; daysBefore: number; message: string };

/** `seenOn` is a claim's purchase date, or the day when a Shelfie is first sent. */
export function checkEligibility(
  seenOn: CalendarDate,
  bestByDate: CalendarDate,
  { eligibilityDays }: Pick<ProgramTerms, 'eligibilityDays'>,
): Eligibility {
  const daysBefore = daysBetween(seenOn, bestByDate);
  const distance = countOf(Math.abs(daysBefore), 'day');
  if (daysBefore < 0) {
    return { isEligible: false, daysBefore, message: `Not eligible: ${distance} past best-by` };
  }
  if (daysBefore > eligibilityDays) {
    const limit = eligibilityDays === 0 ? 'only the day itself counts' : `the most is ${eligibilityDays}`;
    const message = `Not eligible: ${distance} before best-by, and ${limit}`;
    return { isEligible: false, daysBefore, message };
  }
  const message = daysBefore === 0 ? 'Eligible: on the best-by date' : `Eligible: ${distance} before best-by`;
  return { isEligible: true, daysBefore, message };
}
