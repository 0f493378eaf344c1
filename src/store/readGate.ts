const MAX_HOLD_MS = 500;

/**
 * Delays GET requests during a socket handshake. A response that predates the connection can miss
 * an event, so a request that did not wait has to be repeated.
 */
export interface ReadGate {
  /** Delays reads until `releaseReads`, and for at most MAX_HOLD_MS. */
  holdReads(): void;
  releaseReads(): void;
  isHoldingReads(): boolean;
  waitForRelease(): Promise<void>;
}

export function createReadGate(): ReadGate {
  const waitingReads: (() => void)[] = [];
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  function releaseReads(): void {
    clearTimeout(holdTimer);
    holdTimer = undefined;
    for (const resumeRead of waitingReads.splice(0)) resumeRead();
  }

  return {
    holdReads() {
      holdTimer ??= setTimeout(releaseReads, MAX_HOLD_MS);
    },
    releaseReads,
    isHoldingReads: () => holdTimer !== undefined,
    waitForRelease: () => new Promise((resolve) => waitingReads.push(resolve)),
  };
}
