/** A server clock that follows the system clock until a test freezes or advances it. */
export function createAdjustableClock() {
  let frozenTimeMs: number | null = null;
  let offsetMs = 0;
  return {
    getCurrentTime: () => new Date((frozenTimeMs ?? Date.now()) + offsetMs),
    freezeAt(time: string | Date) {
      frozenTimeMs = new Date(time).getTime();
      offsetMs = 0;
    },
    advanceBy(durationMs: number) {
      offsetMs += durationMs;
    },
    reset() {
      frozenTimeMs = null;
      offsetMs = 0;
    },
  };
}
