import type { HistogramBin } from '@quadside/rules/assignments/types';

const BIN_COUNT = 10;

/** Returns null if `sortedScores` is empty. */
export function getMedian(sortedScores: number[]): number | null {
  const middleIndex = (sortedScores.length - 1) / 2;
  const lower = sortedScores[Math.floor(middleIndex)];
  const upper = sortedScores[Math.ceil(middleIndex)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** Divides 0 to `maxScore` into tenths, or into single scores if `maxScore` is 10 or less. */
export function buildHistogram(scores: number[], maxScore: number): HistogramBin[] {
  const lowerBounds =
    maxScore <= BIN_COUNT
      ? Array.from({ length: maxScore + 1 }, (_, index) => index)
      : Array.from({ length: BIN_COUNT }, (_, index) => Math.ceil((index * maxScore) / BIN_COUNT));
  return lowerBounds.map((from, index) => {
    const to = (lowerBounds[index + 1] ?? maxScore + 1) - 1;
    return { from, to, count: scores.filter((score) => score >= from && score <= to).length };
  });
}
