import { expect, test } from 'vitest';
import { approvalNotice, correctionTerms } from './decisions';

const items = [
  { productName: 'Steak', rewardCents: 300, declined: false },
  { productName: 'Spinach', rewardCents: 70, declined: false },
];
const approved = { kind: 'claim', status: 'approved', rewardCents: 370, approvalNote: null, items };

test.each([
  [{}, null],
  [{ status: 'pending' }, null],
  [{ approvalNote: 'Thank you.' }, { title: 'From the reviewer', message: 'Thank you.' }],
  [{ rewardCents: 70 }, { title: 'Lowered from $3.70', message: 'The reviewer changed the reward, and left no note.' }],
  [
    { rewardCents: 70, approvalNote: 'Past its date.', items: [{ ...items[0], declined: true }, items[1]] },
    { title: 'Lowered from $3.70', message: 'Not accepted: Steak ($3.00)\nPast its date.' },
  ],
  [{ rewardCents: 400 }, expect.objectContaining({ title: 'Raised from $3.70' })],
])('an approval with %j is explained as %j', (changes, notice) => {
  expect(approvalNotice({ ...approved, ...changes })).toEqual(notice);
});

test.each([
  [{ status: 'pending' }, true, null],
  [{ status: 'pending', replacementsLeft: 1 }, true, 'It can be corrected once more.'],
  [{ status: 'pending', replacementsLeft: 0 }, false, 'This claim has been corrected 3 times, which is the limit.'],
  [{}, true, 'You can send it again until Jan 19, 2027.'],
  [{}, false, 'The last day to correct it was Jan 19, 2027.'],
  [{ replacedBy: 'another' }, false, null],
  [{ status: 'approved' }, false, null],
])('a rejected claim with %j, open: %s, says %j', (changes, isOpen, words) => {
  const claim = { kind: 'claim', status: 'rejected', replacedBy: null, replacementsLeft: 3, ...changes };
  expect(correctionTerms(claim, { isOpen, lastDay: '2027-01-19' })).toBe(words);
});
