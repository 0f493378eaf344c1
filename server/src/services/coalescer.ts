import { setTimeout as sleep } from 'node:timers/promises';

export type CoalescedTask = () => void | Promise<void>;

interface Coalescer {
  /** Runs `task` now or, during the interval of `key`, at its end unless a later task replaces it. */
  schedule(key: string, task: CoalescedTask): void;
  /** Ends every interval early, and resolves once the pending tasks have run. */
  flush(): Promise<void>;
}

export function createCoalescer(intervalMs: number, onError: (error: unknown) => void): Coalescer {
  const pendingTasks = new Map<string, CoalescedTask>();
  const workers = new Map<string, { controller: AbortController; completion: Promise<void> }>();

  async function runPendingTasks(key: string, signal: AbortSignal): Promise<void> {
    for (let task = pendingTasks.get(key); task; task = pendingTasks.get(key)) {
      pendingTasks.delete(key);
      try {
        await task();
      } catch (error) {
        onError(error);
      }
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
    workers.delete(key);
  }

  return {
    schedule(key, task) {
      pendingTasks.set(key, task);
      if (workers.has(key)) return;
      const controller = new AbortController();
      workers.set(key, { controller, completion: runPendingTasks(key, controller.signal) });
    },
    async flush() {
      const activeWorkers = [...workers.values()];
      for (const { controller } of activeWorkers) controller.abort();
      await Promise.all(activeWorkers.map(({ completion }) => completion));
    },
  };
}
