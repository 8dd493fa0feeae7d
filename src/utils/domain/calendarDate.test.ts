import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dateInZone, daysBetween, formatDate, isTimeZone } from './calendarDate';

test('a change of clocks does not change the number of days', () => {
  const lateEvening = new Date('2027-03-13T23:30:00-08:00');
  expect(daysBetween(dateInZone(lateEvening, 'America/Los_Angeles'), '2027-03-16')).toBe(3);
});

test('one instant has different dates in different zones', () => {
  const instant = new Date('2027-01-01T09:00:00Z');
  expect(dateInZone(instant, 'Pacific/Honolulu')).toBe('2026-12-31');
  expect(dateInZone(instant, 'America/New_York')).toBe('2027-01-01');
});

test('adding days and counting them agree, across leap days and years', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  fc.assert(
    fc.property(
      fc.integer({ min: -4000, max: 4000 }),
      (days) => daysBetween('2027-03-13', addDays('2027-03-13', days)) === days,
    ),
    { seed: 1 },
  );
});

test('a date is shown as it is written, whatever zone the device is in', () => {
  expect(formatDate('2027-03-01')).toBe('Mar 1, 2027');
});

test('only real time zones are accepted', () => {
  expect(isTimeZone('America/Chicago')).toBe(true);
  expect(isTimeZone('Mars/Olympus')).toBe(false);
  expect(isTimeZone('')).toBe(false);
});

test('a look-alike of a zone is refused, even once the real one has been used', () => {
  expect(['Asia/Kolkata', 'asia/KOLKATA', 'Asia/\u212Aolkata'].map(isTimeZone)).toEqual([true, true, false]);
});
