/** Returns votes ÷ voterCount × 100 as an integer, with halves rounded up. */
export function calculatePercent(votes: number, voterCount: number): number {
  // Dividing first is inexact: 29 / 200 * 100 is 14.499999999999998.
  return voterCount === 0 ? 0 : Math.round((votes * 100) / voterCount);
}
