import { expect, test } from 'vitest';
import { findingsIn } from '../testing/typedPage';

const dateIn = (print: string) => findingsIn(print).purchaseDate?.value ?? null;

test.each([
  '03/14/2019',
  '3/14/19',
  '03-14-19',
  '03.14.2019',
  '2019-03-14',
  'MARCH 14, 2019',
  'Thu Mar 14th 2019',
  "Mar14'19 02:34PM",
  'Lane 1 Mar 14, 19',
  '14 MAR 2019',
  '14-Mar-19',
  '14/03/2019',
  '03/14/1921:15',
  '03/14/20192:56PM',
  '5586002103/14/2019 8:27 PM',
  'O3/l4/19',
  '83/14/2019',
  '03714/2019',
  '03/14/19 03/14/19',
])('%s is read, however old', (printed) => {
  expect(dateIn(printed)).toBe('2019-03-14');
});

test.each([
  'Return by 04/13/2027',
  'Returns with receipt thru 04/13/2027',
  'Coupon expires 04/13/27 11:59 PM',
  'Take our survey before 04/13/2027',
  'Valid 04/06/27 - 04/13/27',
  'Your points will expire\non 04/13/27',
  'Member since 04/13/2015',
  '02/30/2027',
  'Call 1-800-12-10-27',
  '04.05.27',
  '1576 2/07/2027',
])('"%s" is not the purchase date', (printed) => {
  expect(dateIn(printed)).toBeNull();
  expect(dateIn(`${printed}\nTHANK YOU\n01/15/27 09:10`)).toBe('2027-01-15');
});

test('of two unexplained dates, the one with a time is taken, and otherwise neither', () => {
  expect(dateIn('02/14/27\nMILK\nEGGS\n01/15/27 09:10')).toBe('2027-01-15');
  expect(dateIn('02/14/27\nMILK\nEGGS\n01/15/27')).toBeNull();
});

test('a reference number that holds the date settles a doubt', () => {
  expect(dateIn('2/07/2027 3:04 PM')).toBeNull();
  expect(dateIn('2/07/2027 3:04 PM\nREF 4410-2271-2712-0755')).toBe('2027-12-07');
  expect(dateIn('2/07/2027 3:04 PM\nREF 4410-2271-2702-0755')).toBe('2027-02-07');
  expect(dateIn('05/06/27 21:15\n05/08/27 21:15\n900412050827331')).toBe('2027-05-08');
});

test('beside decimal commas, the day comes first', () => {
  expect(dateIn('MILCH  1,09\nBROT  2,49\nSUMME  3,58\n04.05.27 09:10')).toBe('2027-05-04');
});

test.each([
  ['01/15/27 09:10', 550],
  ['01/15/27 5:45:12 PM', 1065],
  ['12:05am  01/15/27', 5],
  ['01/15/2717:45', 1065],
  ['01/15/27\n12:30 PM', 750],
  ['01/15/27', null],
  ['OPEN 8:00AM TO 9:00PM\n01/15/27', null],
])('the time of "%s" is minute %s', (print, minute) => {
  expect(findingsIn(print).minuteOfDay).toBe(minute);
});
