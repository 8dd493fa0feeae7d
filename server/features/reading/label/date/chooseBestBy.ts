import { type CalendarDate, calendarDay, daysBetween, formatDate } from '../../../../../src/utils/domain/calendarDate';
import type { Region } from '../../findings';
import type { LabelFindings, PackDate } from '../findings';

export type BestBy = { bestByDate: CalendarDate; printed: string; region: Region };

/** A month alone is ranked by its first day. */
function dayOf({ year, month, day }: PackDate, near: CalendarDate): CalendarDate | null {
  const nearYear = Number(near.slice(0, 4));
  const distance = (date: CalendarDate): number => Math.abs(daysBetween(near, date));
  const years = year === null ? [nearYear + 1, nearYear, nearYear - 1] : [year];
  const days = years.flatMap((each) => calendarDay(each, month, day ?? 1) ?? []);
  return days.sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

function preferring(dates: PackDate[], isBetter: (date: PackDate) => boolean): PackDate[] {
  return dates.some(isBetter) ? dates.filter(isBetter) : dates;
}

/** The date in the barcode, else the labelled one, else the later. `near` supplies a missing year and nothing else. */
export function chooseBestBy({ barcode, dates }: LabelFindings, near: CalendarDate): BestBy | null {
  if (barcode?.value.bestByDate) {
    const { bestByDate } = barcode.value;
    return { bestByDate, printed: formatDate(bestByDate), region: barcode.region };
  }
  const labelled = preferring(dates, ({ isLabelled }) => isLabelled);
  const [latest] = preferring(labelled, ({ year }) => year !== null)
    .flatMap((date) => {
      const bestByDate = dayOf(date, near);
      return bestByDate ? [{ ...date, bestByDate }] : [];
    })
    .sort((a, b) => daysBetween(a.bestByDate, b.bestByDate));
  if (!latest || latest.day === null) return null;
  return { bestByDate: latest.bestByDate, printed: latest.printed, region: latest.region };
}
