import { expect, test } from 'vitest';
import { buildHistogram, getMedian } from './scoreDistribution';

function buildDistribution(sortedScores: number[]) {
  return [...new Set(sortedScores)].map((score) => ({
    score,
    count: sortedScores.lastIndexOf(score) - sortedScores.indexOf(score) + 1,
  }));
}

test.each([
  [[], null],
  [[0], 0],
  [[1, 2, 90], 2],
  [[0, 7, 8, 100], 7.5],
  [[3, 3, 3, 9], 3],
  [[3, 3, 9, 9], 6],
])('the median of %j is %s', (scores, expected) => {
  expect(getMedian(buildDistribution(scores))).toBe(expected);
});

test.each([1, 10, 11, 15, 100, 9_999])(
  'each score from 0 to %i is in exactly one bin',
  (maxScore) => {
    const scores = Array.from({ length: maxScore + 1 }, (_, score) => score);
    const counts = buildHistogram(buildDistribution(scores), maxScore).map(({ count }) => count);
    expect(counts.reduce((sum, count) => sum + count)).toBe(scores.length);
    expect(counts).not.toContain(0);
  },
);

test('the last bin includes the maximum score', () => {
  expect(buildHistogram(buildDistribution([89, 90, 100, 100]), 100).at(-1)).toEqual({
    from: 90,
    to: 100,
    count: 3,
  });
});
