import { addDays, type CalendarDate, daysBetween } from './calendarDate';
import { LIMITS } from './limits';
import type { ProgramTerms } from './schemas/program';

type ProgramDates = Pick<ProgramTerms, 'startDate' | 'endDate'>;

export type ProgramPhase = 'upcoming' | 'open' | 'ended';

export function programPhase(program: ProgramDates, today: CalendarDate): ProgramPhase {
  if (today < program.startDate) return 'upcoming';
  return today > program.endDate ? 'ended' : 'open';
}

/** Counts today, so the end date itself has one day left. */
export function daysLeft(program: ProgramDates, today: CalendarDate): number {
  return Math.max(0, daysBetween(today, program.endDate) + 1);
}

export function lastDayToClaim(program: ProgramDates): CalendarDate {
  return addDays(program.endDate, LIMITS.daysToSubmitAfterEnd);
}

/** The program is over, and a purchase made within it can still be claimed. */
export function isClosing(program: ProgramDates, today: CalendarDate): boolean {
  return today > program.endDate && today <= lastDayToClaim(program);
}
