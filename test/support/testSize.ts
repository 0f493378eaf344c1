/** Chooses the count for a test that repeats one step many times. `.ci/run` sets TEST_SIZE=full. */
export function selectCount(counts: { reduced: number; full: number }) {
  return process.env.TEST_SIZE === 'full' ? counts.full : counts.reduced;
}
