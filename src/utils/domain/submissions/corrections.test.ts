import { expect, test } from 'vitest';
import { dateInZone } from '../calendarDate';
import { correctionOf } from './corrections';

const PROGRAM = { startDate: '2027-03-01', endDate: '2027-05-01' };
const PENDING = {
  kind: 'claim',
  status: 'pending',
  reviewedAt: null,
  replacedBy: null,
  replacementsLeft: 3,
  firstSentOn: '2027-03-11',
  receipt: { purchaseDate: '2027-03-10' },
};
const rejectedAt = (reviewedAt) => ({ ...PENDING, status: 'rejected', reviewedAt });
const on = (today, submission, program = PROGRAM) =>
  correctionOf(submission, program, { today, dateAt: (instant) => dateInZone(instant, 'America/Chicago') });

test('a pending claim can be corrected with no end, by the day on which it was first sent', () => {
  expect(on('2027-06-01', PENDING)).toEqual({ isOpen: true, lastDay: null, countsFrom: '2027-03-11' });
});

test("a rejected claim has 7 days from the shopper's day of the rejection", () => {
  const claim = rejectedAt('2027-03-21T03:00:00Z');
  expect(on('2027-03-27', claim)).toEqual({ isOpen: true, lastDay: '2027-03-27', countsFrom: '2027-03-11' });
  expect(on('2027-03-28', claim)).toMatchObject({ isOpen: false, countsFrom: '2027-03-28' });
});

test('or longer, while its receipt could be claimed anyway', () => {
  const claim = rejectedAt('2027-03-11T18:00:00Z');
  expect(on('2027-03-24', claim)).toEqual({ isOpen: true, lastDay: '2027-03-24', countsFrom: '2027-03-24' });
  expect(on('2027-03-19', claim, { ...PROGRAM, endDate: '2027-03-13' }).lastDay).toBe('2027-03-20');
});

test('a Shelfie counts on the day that it was first sent, and has 3 days from a rejection', () => {
  const pending = { ...PENDING, kind: 'shelfie', bestByDate: '2027-03-11' };
  expect(on('2027-06-01', pending)).toEqual({ isOpen: true, lastDay: null, countsFrom: '2027-03-11' });
  const rejected = { ...pending, status: 'rejected', reviewedAt: '2027-03-13T18:00:00Z' };
  expect(on('2027-03-16', rejected)).toEqual({ isOpen: true, lastDay: '2027-03-16', countsFrom: '2027-03-11' });
  expect(on('2027-03-17', rejected).isOpen).toBe(false);
});

test.each([{ status: 'approved' }, { status: 'deleted' }, { replacedBy: 'another' }, { replacementsLeft: 0 }])(
  'a claim with %j cannot be corrected',
  (changes) => expect(on('2027-03-11', { ...PENDING, ...changes }).isOpen).toBe(false),
);
