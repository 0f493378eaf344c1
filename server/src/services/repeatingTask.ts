import { setTimeout as sleep } from 'node:timers/promises';

export interface RepeatingTask {
  /** Resolves once the run in progress, if any, has finished. */
  stop(): Promise<void>;
}

/** Runs `task` after each pause of `intervalMs`, so that two runs never overlap. */
export function startRepeatingTask(
  intervalMs: number,
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): RepeatingTask {
  const controller = new AbortController();
  const { signal } = controller;

  async function runLoop(): Promise<void> {
    while (await sleep(intervalMs, true, { signal }).catch(() => false)) {
      await task().catch(onError);
    }
  }

  const loop = runLoop();
  return {
    stop() {
      controller.abort();
      return loop;
    },
  };
}
