import type { HistogramBin } from '@quadside/rules/assignments/types';

const BIN_COUNT = 10;

/** How many answers have each score, by ascending score. */
export type ScoreDistribution = { score: number; count: number }[];

export function countScores(distribution: ScoreDistribution): number {
  return distribution.reduce((total, { count }) => total + count, 0);
}

/** Returns the element at `index` of the sorted list of all scores. */
function getScoreAt(distribution: ScoreDistribution, index: number): number | undefined {
  let endIndex = 0;
  for (const { score, count } of distribution) {
    endIndex += count;
    if (index < endIndex) return score;
  }
  return undefined;
}

/** Returns null if `distribution` is empty. */
export function getMedian(distribution: ScoreDistribution): number | null {
  const middleIndex = (countScores(distribution) - 1) / 2;
  const lower = getScoreAt(distribution, Math.floor(middleIndex));
  const upper = getScoreAt(distribution, Math.ceil(middleIndex));
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** Divides 0 to `maxScore` into tenths, or into single scores if `maxScore` is 10 or less. */
export function buildHistogram(distribution: ScoreDistribution, maxScore: number): HistogramBin[] {
  const lowerBounds =
    maxScore <= BIN_COUNT
      ? Array.from({ length: maxScore + 1 }, (_, index) => index)
      : Array.from({ length: BIN_COUNT }, (_, index) => Math.ceil((index * maxScore) / BIN_COUNT));
  return lowerBounds.map((from, index) => {
    const to = (lowerBounds[index + 1] ?? maxScore + 1) - 1;
    const count = countScores(distribution.filter(({ score }) => score >= from && score <= to));
    return { from, to, count };
  });
}
