import { addDays, type CalendarDate } from '../calendarDate';
import { LIMITS } from '../limits';
import { lastDayToClaim } from '../programWindow';
import type { ProgramTerms } from '../schemas/program';
import type { Submission } from '../schemas/submissions';
import { fateOf, nounOf } from '../wording/submissionWording';
import type { Problem } from './submissionRules';

const DAYS_AFTER_REJECTION = 7;

type Replaceable = Pick<Submission, 'kind' | 'status' | 'replacedBy' | 'replacementsLeft'>;

/** The shopper's calendar. */
export type Days = { today: CalendarDate; dateAt(instant: Date): CalendarDate };

export type Correction = {
  /** Whether a correction that keeps its dates would be taken today. */
  isOpen: boolean;
  /** The last day on which it would. Null for a pending claim, which can be corrected for as long as it waits. */
  lastDay: CalendarDate | null;
  /** The day by which a correction's age and closing limits count, if it is sent today. */
  countsFrom: CalendarDate;
};

/** Why nothing can replace this submission, on any day. */
export function replacementProblem(submission: Replaceable): Problem | null {
  const { status, replacedBy, replacementsLeft } = submission;
  const noun = nounOf(submission);
  const path = 'replaces';
  if (replacedBy || status === 'approved' || status === 'deleted') {
    const message = `The ${noun} that this corrects has already been ${fateOf(submission)}.`;
    return { code: 'already_handled', path, message };
  }
  if (replacementsLeft > 0) return null;
  return { code: 'not_eligible', path, message: `A ${noun} can be corrected ${LIMITS.replacementsInARow} times.` };
}

const earlier = (a: CalendarDate, b: CalendarDate): CalendarDate => (a.localeCompare(b) < 0 ? a : b);
const later = (a: CalendarDate, b: CalendarDate): CalendarDate => (a.localeCompare(b) > 0 ? a : b);

function timeLimits(
  submission: Submission,
  program: ProgramTerms,
  { today, dateAt }: Days,
): Omit<Correction, 'isOpen'> {
  // A Shelfie tells what is on the shelf, so a correction too counts on the day that it arrives.
  if (submission.kind === 'shelfie') {
    return { lastDay: earlier(submission.bestByDate, program.endDate), countsFrom: today };
  }
  const { reviewedAt, firstSentOn, receipt } = submission;
  if (!reviewedAt) return { lastDay: null, countsFrom: firstSentOn };

  const graceEnd = addDays(dateAt(new Date(reviewedAt)), DAYS_AFTER_REJECTION);
  const usualEnd = earlier(addDays(receipt.purchaseDate, LIMITS.receiptAgeDays), lastDayToClaim(program));
  return { lastDay: later(graceEnd, usualEnd), countsFrom: today <= graceEnd ? firstSentOn : today };
}

export function correctionOf(submission: Submission, program: ProgramTerms, days: Days): Correction {
  const { lastDay, countsFrom } = timeLimits(submission, program, days);
  return { isOpen: !replacementProblem(submission) && days.today <= (lastDay ?? days.today), lastDay, countsFrom };
}
