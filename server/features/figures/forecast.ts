import { addDays, type CalendarDate, daysBetween } from '../../../src/utils/domain/calendarDate';
import type { DayFigures, Figures } from '../../../src/utils/domain/schemas/figures';

/** A whole week, since shopping has its busy days. */
const RATE_DAYS = 7;
/** Further off than any program runs, and still a date that can be written. */
const FURTHEST_DAYS = 36_500;

export function spendOf(days: DayFigures[]): number {
  return days.reduce((sum, { spendCents }) => sum + spendCents, 0);
}

/** `days` are oldest first. Today is not over, so it has no part in the rate. */
export function forecast(
  days: DayFigures[],
  budgetCents: number | null,
  today: CalendarDate,
): Pick<Figures['budget'], 'dailyCents' | 'runsOutOn'> {
  const past = days.filter(({ date }) => date < today);
  const dayCount = Math.min(RATE_DAYS, daysBetween(past[0]?.date ?? today, today));
  if (dayCount === 0) return { dailyCents: null, runsOutOn: null };

  const rate = spendOf(past.filter(({ date }) => date >= addDays(today, -dayCount))) / dayCount;
  const dailyCents = Math.round(rate);
  if (budgetCents === null || rate === 0) return { dailyCents, runsOutOn: null };

  const expectedToday = Math.max(rate, spendOf(days) - spendOf(past));
  const moreDays = Math.ceil((budgetCents - spendOf(past) - expectedToday) / rate);
  return { dailyCents, runsOutOn: addDays(today, Math.min(Math.max(moreDays, 0), FURTHEST_DAYS)) };
}
