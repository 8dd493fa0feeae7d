import { expect, test } from 'vitest';
import { daysLeft, programPhase } from './programWindow';

test.each([
  ['2027-02-28', 'upcoming', 32],
  ['2027-03-01', 'open', 31],
  ['2027-03-31', 'open', 1],
  ['2027-04-01', 'ended', 0],
  ['2027-05-01', 'ended', 0],
])('on %s a March program is %s, with %i days left', (today, phase, days) => {
  const program = { startDate: '2027-03-01', endDate: '2027-03-31' };
  expect([programPhase(program, today), daysLeft(program, today)]).toEqual([phase, days]);
});
