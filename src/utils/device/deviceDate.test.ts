import { afterEach, expect, it, vi } from 'vitest';
import { deviceDateAt, deviceNoonOn, deviceTimeZone, deviceToday, formatDay, formatMoment } from './deviceDate';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

it("follows the device's calendar and not UTC", () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  vi.setSystemTime('2027-03-14T07:30:00Z');
  expect([deviceTimeZone(), deviceToday()]).toEqual(['America/Los_Angeles', '2027-03-13']);
  expect(formatDay('2027-03-14T07:30:00Z')).toBe('Mar 13, 2027');
});

it.each([
  ['2027-01-05T08:05:00Z', 'Jan 5, 2027, 12:05 AM'],
  ['2027-01-05T20:00:00Z', 'Jan 5, 2027, 12:00 PM'],
  ['2027-01-06T07:59:00Z', 'Jan 5, 2027, 11:59 PM'],
])('writes %s as %s in Los Angeles', (timestamp, text) => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(formatMoment(timestamp)).toBe(text);
});

it.each(['Pacific/Honolulu', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'hands a date to the picker and back unchanged in %s, clock changes included',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const dates = ['2027-01-01', '2027-03-14', '2027-11-07', '2028-02-29'];
    expect(dates.map((date) => deviceDateAt(deviceNoonOn(date)))).toEqual(dates);
  },
);
