import { type CalendarDate, formatDate } from '../domain/calendarDate';

export function deviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The day that the device's calendar shows at `instant`. */
export function deviceDateAt(instant: Date): CalendarDate {
  return `${instant.getFullYear()}-${twoDigits(instant.getMonth() + 1)}-${twoDigits(instant.getDate())}`;
}

/** Noon on the device's clock, an hour that no clock change skips or moves to another day. */
export function deviceNoonOn(date: CalendarDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)), 12);
}

export function deviceToday(): CalendarDate {
  return deviceDateAt(new Date());
}

/** "Mar 13, 2027". */
export function formatDay(isoTimestamp: string): string {
  return formatDate(deviceDateAt(new Date(isoTimestamp)));
}

/** "4:05 PM". */
export function formatTime(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60);
  return `${hour % 12 || 12}:${twoDigits(minuteOfDay % 60)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Mar 13, 2027, 4:05 PM". */
export function formatMoment(isoTimestamp: string): string {
  const instant = new Date(isoTimestamp);
  return `${formatDay(isoTimestamp)}, ${formatTime(instant.getHours() * 60 + instant.getMinutes())}`;
}
