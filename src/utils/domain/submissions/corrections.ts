import { addDays, type CalendarDate, formatDate } from '../calendarDate';
import { LIMITS } from '../limits';
import { lastDayToClaim } from '../programWindow';
import type { ProgramTerms } from '../schemas/program';
import type { Submission } from '../schemas/submissions';
import { fateOf, nounOf } from '../wording/submissionWording';
import type { Problem } from './submissionRules';

export const DAYS_AFTER_REJECTION = { claim: 7, shelfie: 3 };

type Replaceable = Pick<Submission, 'kind' | 'status' | 'reviewedAt' | 'replacedBy' | 'replacementsLeft'>;

/** The shopper's calendar. */
export type Days = { today: CalendarDate; dateAt(instant: Date): CalendarDate };

export type Correction = {
  /** Whether a correction that keeps its dates would be taken today. */
  isOpen: boolean;
  /** The last day on which it would. Null for a pending submission, which can be corrected for as long as it waits. */
  lastDay: CalendarDate | null;
  /** The day by which a correction's age and closing limits count, and a Shelfie's date, if it is sent today. */
  countsFrom: CalendarDate;
};

function graceEndOf({ kind, reviewedAt }: Replaceable, { dateAt }: Days): CalendarDate | null {
  return reviewedAt && addDays(dateAt(new Date(reviewedAt)), DAYS_AFTER_REJECTION[kind]);
}

/** Why nothing can replace this submission any more, whatever it holds. */
export function replacementProblem(submission: Replaceable, days: Days): Problem | null {
  const { kind, status, replacedBy, replacementsLeft } = submission;
  const noun = nounOf(submission);
  const path = 'replaces';
  if (replacedBy || status === 'approved' || status === 'deleted') {
    const message = `The ${noun} that this corrects has already been ${fateOf(submission)}.`;
    return { code: 'already_handled', path, message };
  }
  const refusal = (message: string): Problem => ({ code: 'not_eligible', path, message });
  if (replacementsLeft <= 0) return refusal(`A ${noun} can be corrected ${LIMITS.replacementsInARow} times.`);
  const lastDay = kind === 'shelfie' && graceEndOf(submission, days);
  return lastDay && days.today > lastDay
    ? refusal(`The last day to correct this ${noun} was ${formatDate(lastDay)}.`)
    : null;
}

const earlier = (a: CalendarDate, b: CalendarDate): CalendarDate => (a.localeCompare(b) < 0 ? a : b);
const later = (a: CalendarDate, b: CalendarDate): CalendarDate => (a.localeCompare(b) > 0 ? a : b);

function timeLimits(submission: Submission, program: ProgramTerms, days: Days): Omit<Correction, 'isOpen'> {
  const graceEnd = graceEndOf(submission, days);
  if (!graceEnd || submission.kind === 'shelfie') return { lastDay: graceEnd, countsFrom: submission.firstSentOn };

  const { today } = days;
  const { firstSentOn, receipt } = submission;
  const usualEnd = earlier(addDays(receipt.purchaseDate, LIMITS.receiptAgeDays), lastDayToClaim(program));
  return { lastDay: later(graceEnd, usualEnd), countsFrom: today <= graceEnd ? firstSentOn : today };
}

export function correctionOf(submission: Submission, program: ProgramTerms, days: Days): Correction {
  const { lastDay, countsFrom } = timeLimits(submission, program, days);
  return {
    isOpen: !replacementProblem(submission, days) && days.today <= (lastDay ?? days.today),
    lastDay,
    countsFrom,
  };
}
