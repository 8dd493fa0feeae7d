import { expect, test } from 'vitest';
import { storeKey } from '../../../src/utils/domain/submissions/storeName';
import { storeGroup } from './storeGroup';

test.each([
  ['Safe Way #1234', 'Safeway'],
  ['SAFEWAY 1234', 'Safeway'],
  ['safeway store 12', 'Safeway'],
  ['Safeway - Main St', 'Safeway'],
  ['WAL-MART Supercenter (No. 5)', 'Walmart'],
  ['trader joes', "Trader Joe's"],
  ['Whole Foods', 'Whole Foods Market'],
  ['fresh market', 'The Fresh Market'],
  ['CVS/pharmacy #88', 'CVS'],
  ['Target Store', 'Target'],
  ['Giant Eagle', 'Giant Eagle'],
  ['Market 32', 'Market 32'],
  ['Lucky Star Deli', 'Lucky Star Deli'],
  ['Corner Market #2', 'Corner Market'],
  ['Corner Store', 'Corner Store'],
  ['大華超市 #3', '大華超市'],
  ['#1234', '#1234'],
  ['🛒', '🛒'],
])('%s counts as %s', (typed, name) => {
  expect(storeGroup(typed)).toEqual({ name, key: storeGroup(name).key });
});

test('spellings of a store that is no chain count together, and other stores apart', () => {
  const keys = ['Corner Market', 'corner-market #2', 'Corner Store', '🛒', '🍎'].map((name) => storeGroup(name).key);
  expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 2, 3, 4]);
});

test('two branches are still two stores to the rules on duplicates', () => {
  expect(storeKey('Safeway #1234')).toBe('safeway1234');
});
