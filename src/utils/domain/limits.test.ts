import { expect, test } from 'vitest';
import { photoSizeProblem } from './limits';

test.each([
  [10_000, 6000, null],
  [10_000, 6001, 'A photo can be at most 60 megapixels.'],
  [32_000, 320, null],
  [32_001, 1000, 'A photo can be at most 32,000 pixels long.'],
  [100, 1, null],
  [101, 1, 'A photo can be at most 100 times as long as it is wide.'],
])('%i by %i, either way up: %s', (long, short, problem) => {
  expect(photoSizeProblem({ width: long, height: short })).toBe(problem);
  expect(photoSizeProblem({ width: short, height: long })).toBe(problem);
});
