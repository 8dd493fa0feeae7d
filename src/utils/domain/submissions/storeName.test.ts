import { expect, test } from 'vitest';
import { isSameStore } from './storeName';

test.each([
  ['Walmart', 'Walmart Supercenter', true],
  ['WAL-MART #1234', 'Walmart Neighborhood Market', true],
  ["Trader Joe's", 'TRADER JOES', true],
  ['Stop & Shop', 'Stop and Shop', true],
  ['CVS/pharmacy', 'CVS', true],
  ['The Market', 'the market', true],
  ['Food Lion', 'Food 4 Less', false],
  ['Corner Market', 'Hillside Market', false],
  ['The Market', 'Corner Market', false],
  ['A', 'Albertsons', false],
])('%s and %s may be one store: %s', (a, b, expected) => {
  expect([isSameStore(a, b), isSameStore(b, a)]).toEqual([expected, expected]);
});
