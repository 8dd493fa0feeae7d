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

function placed(dates: PackDate[], near: CalendarDate): (PackDate & BestBy)[] {
  return dates
    .flatMap((date) => {
      const bestByDate = dayOf(date, near);
      return bestByDate ? [{ ...date, bestByDate }] : [];
    })
    .sort((a, b) => daysBetween(a.bestByDate, b.bestByDate));
}

/** Latest first. A day that the pack also prints with its year is only that date again. */
function labelledDays({ dates }: LabelFindings, near: CalendarDate): (PackDate & BestBy)[] {
  const labelled = dates.filter(({ isLabelled, day }) => isLabelled && day !== null);
  const isRepeat = ({ year, month, day }: PackDate): boolean =>
    year === null && labelled.some((other) => other.year !== null && other.month === month && other.day === day);
  return placed(
    labelled.filter((date) => !isRepeat(date)),
    near,
  );
}

/** Any of these may qualify the item, as a sell-by beside a later freeze-by. Earliest first. */
export function labelledDates(findings: LabelFindings, near: CalendarDate): CalendarDate[] {
  return [...new Set(labelledDays(findings, near).map(({ bestByDate }) => bestByDate))].reverse();
}

/**
 * The date in the barcode, else a labelled one that `isSought`, else the labelled one, else the later. `near` supplies
 * a missing year and nothing else.
 */
export function chooseBestBy(
  findings: LabelFindings,
  near: CalendarDate,
  isSought: (date: CalendarDate) => boolean = () => false,
): BestBy | null {
  const { barcode, dates } = findings;
  if (barcode?.value.bestByDate) {
    const { bestByDate } = barcode.value;
    return { bestByDate, printed: formatDate(bestByDate), region: barcode.region };
  }
  const labelled = preferring(dates, ({ isLabelled }) => isLabelled);
  const [latest] = placed(
    preferring(labelled, ({ year }) => year !== null),
    near,
  );
  const chosen = labelledDays(findings, near).find(({ bestByDate }) => isSought(bestByDate)) ?? latest;
  if (!chosen || chosen.day === null) return null;
  return { bestByDate: chosen.bestByDate, printed: chosen.printed, region: chosen.region };
}
