import { expect, test } from 'vitest';
import { foodKindOf } from './foodKinds';

test.each([
  ['Chicken noodle soup', 'meal'],
  ['CHICKEN THIGHS', 'chicken'],
  ['Apple juice', 'drink'],
  ['Strawberries', 'fruit'],
  ['Roma tomatoes', 'vegetable'],
  ['Eggplant', 'groceries'],
  ['', 'groceries'],
])('"%s" is drawn as %s', (name, kind) => {
  expect(foodKindOf(name)).toBe(kind);
});
