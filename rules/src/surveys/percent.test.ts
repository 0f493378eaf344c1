import { expect, test } from 'vitest';
import { calculatePercent } from './percent';

test.each([
  [0, 0, 0],
  [1, 3, 33],
  [2, 3, 67],
  [1, 8, 13],
  [23, 40, 58],
  [29, 200, 15],
  [1, 201, 0],
  [7, 7, 100],
])('%i votes of %i voters is %i percent', (votes, voterCount, expectedPercent) => {
  expect(calculatePercent(votes, voterCount)).toBe(expectedPercent);
});
