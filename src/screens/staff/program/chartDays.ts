import { addDays, daysBetween } from '../../../utils/domain/calendarDate';
import { lastDayToClaim } from '../../../utils/domain/programWindow';
import type { DayFigures, Figures } from '../../../utils/domain/schemas/figures';

const FEWEST_DAYS = 7;

/** Up to `mostDays` in a row, quiet ones included. They end today, or once claims have closed, with the last of them. */
export function chartDays(figures: Figures, mostDays: number): DayFigures[] {
  const { today, days } = figures;
  // A shopper further east can be a day ahead. A date beyond that came from a wrong clock.
  const dates = days.map(({ date }) => date).filter((date) => date <= addDays(today, 1));
  const [end] = [today, lastDayToClaim(figures)].sort();
  const last = [end, ...dates].sort().at(-1) ?? today;
  const count = Math.min(Math.max(daysBetween(dates[0] ?? last, last) + 1, FEWEST_DAYS), mostDays);
  const byDate = new Map(days.map((day) => [day.date, day]));
  return Array.from({ length: count }, (_, index) => {
    const date = addDays(last, index + 1 - count);
    return byDate.get(date) ?? { date, claims: 0, shelfies: 0, spendCents: 0 };
  });
}

/** The top of an axis: a round, even number, so that the line halfway up is whole too. */
export function axisTop(highest: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(highest, 1)));
  const tops = [1, 2, 3, 4, 6, 8, 10].map((step) => step * magnitude);
  return tops.find((top) => top >= highest && top % 2 === 0) ?? highest;
}
