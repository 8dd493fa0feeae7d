import { expect, test } from 'vitest';
import { matchingLine } from './lineMatching';

const UPC = '00036000291452';

function line(name: string, changes = {}) {
  return { name, priceCents: 400, quantity: 1, upc: null, ...changes };
}

function match(name: string, lines, { brand = null, upc = UPC, taken = [], totalCents = 9999 } = {}) {
  const all = lines.map((one) => (typeof one === 'string' ? line(one) : one));
  return matchingLine({ upc, name, brand }, { lines: all, totalCents }, taken);
}

test.each([
  ['Greek yogurt', null, 'GREEK YOGURT'],
  ['Greek Nonfat Yogurt, Plain', 'Meadow Dairy', 'MDW GRK YGRT 32OZ'],
  ['Greek yogurt', null, 'GRKYOGURT'],
  ['Whole milk', 'Green Valley', 'GV WHL MLK 1GAL'],
  ['Whole milk', null, 'ORG WHOLE MILK'],
  ['Milk, whole', null, 'MILK'],
  ['Bananas', null, 'BANANA'],
  ['Strawberries', null, 'STRAWBERR'],
  ['2% milk', null, 'MILK 2 %'],
  ['Ground beef, 80% lean 20% fat', null, 'GROUND BEEF 20%'],
  ['Boneless skinless chicken breasts', null, 'BNLS SKNLS CHKN BRST'],
  ['Strawberry', null, 'STRAWBERRIES 1LB'],
  ['Crème fraîche', null, 'CREME FRAICHE'],
  ['Yogurt with honey', null, 'YOGURT'],
  ['Sharp cheddar cheese', "Miller's", 'MILLERS SHRP CHED'],
])('%s (%s) is the line %s', (name, brand, printed) => {
  expect(match(name, ['PAPER TOWELS', printed, 'BAG FEE'], { brand })).toBe(1);
});

test.each([
  ['Banana bread', 'BANANAS'],
  ['Whole milk', 'ALMOND MILK'],
  ['Whole milk', 'MILK CHOCOLATE'],
  ['Whole milk', 'OAT MILK'],
  ['Sour cream', 'ICE CREAM'],
  ['Chicken noodle soup', 'CHICKEN'],
  ['Whole wheat bread', 'WHOLE WHEAT PASTA'],
  ['Pears', 'PEAS'],
  ['Watermelon', 'WATER'],
  ['Buttermilk', 'BUTTER'],
  ['Pepperoni', 'PEPPER'],
  ['2% milk', '1% MILK'],
  ['Ground beef, 80% lean', 'GROUND BEEF 93%'],
  ['Hummus', 'HAM'],
  ['Greek yogurt', 'GROCERY'],
  ['', 'GREEK YOGURT'],
])('%s is not the line %s', (name, printed) => {
  expect(match(name, ['PAPER TOWELS', printed])).toBeNull();
});

test('the line that has more of the name wins, and a tie picks nothing', () => {
  expect(match('Greek yogurt', ['YOGURT', 'GREEK YOGURT'])).toBe(1);
  expect(match('Greek yogurt', ['GREEK YOGURT VAN', 'GREEK YOGURT PLN'])).toBeNull();
});

test('of two lines for one product, either serves at one price, and neither at two', () => {
  expect(match('Greek yogurt', ['GREEK YOGURT', 'GREEK YOGURT'])).toBe(0);
  expect(match('Greek yogurt', ['GREEK YOGURT', line('GREEK YOGURT', { priceCents: 200 })])).toBeNull();
});

test("a printed code decides over any name, and another product's code rules a line out", () => {
  expect(match('Greek yogurt', ['GREEK YOGURT', line('DAIRY', { upc: UPC })])).toBe(1);
  expect(match('Greek yogurt', ['BREAD', line('GREEK YOGURT', { upc: '00050000463916' })])).toBeNull();
});

test("a weighed pack is found by its product's digits, whatever price its label ends in", () => {
  expect(match('', ['BREAD', line('GRND BEEF', { upc: '00201234000006' })], { upc: '00201234504993' })).toBe(1);
});

test('a line that another item has, or that costs nothing, is passed over', () => {
  expect(match('Greek yogurt', ['GREEK YOGURT', 'BREAD'], { taken: [0] })).toBeNull();
  expect(match('Greek yogurt', [line('GREEK YOGURT', { priceCents: 0 }), 'BREAD'])).toBeNull();
});

test('the only line is the product when it accounts for the total, and not when lines went unread', () => {
  expect(match('', ['DAIRY'], { totalCents: 428 })).toBe(0);
  expect(match('', ['DAIRY'], { totalCents: 749 })).toBeNull();
  expect(match('', ['DAIRY'], { totalCents: null })).toBeNull();
});
