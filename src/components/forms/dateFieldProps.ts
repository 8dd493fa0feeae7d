import type { CalendarDate } from '../../utils/domain/calendarDate';

export type DateFieldProps = {
  label: string;
  value: CalendarDate | null;
  /** In a browser a date can also be cleared or half typed, which gives null, or typed beyond the limit. */
  onChange: (date: CalendarDate | null) => void;
  maximumDate?: CalendarDate;
  error?: string;
};
