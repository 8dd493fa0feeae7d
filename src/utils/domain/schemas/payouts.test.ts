import { expect, test } from 'vitest';
import { payoutAccountRequestSchema } from './payouts';

const address = { street: '1 Main Street', city: 'Albany', state: 'NY', postcode: '12207' };
const clean = {
  firstName: 'Test',
  lastName: 'Shopper',
  routingNumber: '021000021',
  accountNumber: '000123456',
  accountType: 'savings',
  address,
};

test.each(['ny', 'N.Y.', ' New  York '])('details typed loosely, with the state as %j, equal clean ones', (state) => {
  const typed = {
    ...clean,
    firstName: ' Test ',
    routingNumber: '0210 0002 1',
    accountNumber: '000-123-456',
    address: { ...address, state, postcode: '12207-1234' },
  };
  expect(payoutAccountRequestSchema.parse(typed)).toEqual(clean);
});

test.each([
  [{ routingNumber: '021000022' }, 'routingNumber', /not a valid routing number/],
  [{ routingNumber: '000000000' }, 'routingNumber', /not a valid routing number/],
  [{ routingNumber: '501122335' }, 'routingNumber', /not a valid routing number/],
  [{ routingNumber: '21000021' }, 'routingNumber', /nine digits/],
  [{ accountNumber: '1'.repeat(18) }, 'accountNumber', /4 to 17/],
  [{ address: { ...address, street: 'P.O. Box 12' } }, 'address.street', /PO box/],
  [{ address: { ...address, state: 'ZZ' } }, 'address.state', /US state/],
  [{ address: { ...address, postcode: '122078' } }, 'address.postcode', /ZIP/],
])('%j gets one message, at %s', (change, path, message) => {
  const { issues } = payoutAccountRequestSchema.safeParse({ ...clean, ...change }).error;
  expect(issues.map((issue) => [issue.path.join('.'), issue.message])).toEqual([
    [path, expect.stringMatching(message)],
  ]);
});

test('a routing number begins with two digits that are given out', () => {
  const isTaken = (prefix: number): boolean =>
    [...'0123456789'].some((check) => {
      const routingNumber = `${String(prefix).padStart(2, '0')}345678${check}`;
      return payoutAccountRequestSchema.safeParse({ ...clean, routingNumber }).success;
    });
  expect([0, 12, 21, 29, 30, 32, 61, 72, 80].filter((prefix) => !isTaken(prefix))).toEqual([]);
  expect([13, 20, 33, 60, 73, 79, 81, 99].filter(isTaken)).toEqual([]);
});
