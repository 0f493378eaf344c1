import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import type { Logger } from 'pino';

// Node allows a thread at its heap limit 16 MB more to stop in, and aborts the whole process if a
// collection promotes more. A collection promotes at most a third of this size.
const YOUNG_GENERATION_MEGABYTES = 24;

interface TaskWorkerOptions {
  /** The script posts one message when it is ready, and then one for each that it receives. */
  scriptUrl: URL;
  heapMegabytes: number;
  taskTimeoutMs: number;
}

interface TaskWorker<Input, Output> {
  /** Rejects with a TaskLimitError if the task exceeds `heapMegabytes` or `taskTimeoutMs`. */
  runTask(input: Input): Promise<Output>;
  stop(): Promise<void>;
}

export class TaskLimitError extends Error {}

/** Runs tasks one at a time on a thread that starts with the first, and again after a failure. */
export function createTaskWorker<Input, Output>(
  { scriptUrl, heapMegabytes, taskTimeoutMs }: TaskWorkerOptions,
  logger: Logger,
): TaskWorker<Input, Output> {
  const enqueueTask = pLimit(1);
  let thread: Worker | undefined;

  async function startThread(): Promise<Worker> {
    const newThread = new Worker(scriptUrl, {
      execArgv: [],
      resourceLimits: {
        maxOldGenerationSizeMb: heapMegabytes,
        maxYoungGenerationSizeMb: YOUNG_GENERATION_MEGABYTES,
      },
    });
    newThread.on('error', (error) =>
      logger.warn({ err: error, scriptUrl }, 'Worker thread failed'),
    );
    newThread.on('exit', () => {
      if (thread === newThread) thread = undefined;
    });
    await once(newThread, 'message');
    return newThread;
  }

  async function stopThread(): Promise<void> {
    await thread?.terminate();
    thread = undefined;
  }

  async function sendTask(input: Input): Promise<Output> {
    thread ??= await startThread();
    thread.postMessage(input);
    try {
      const signal = AbortSignal.timeout(taskTimeoutMs);
      const [output] = await once(thread, 'message', { signal });
      return output as Output;
    } catch (cause) {
      await stopThread();
      throw new TaskLimitError(`Task exceeded ${taskTimeoutMs} ms or ${heapMegabytes} MB`, {
        cause,
      });
    }
  }

  return {
    runTask: (input) => enqueueTask(sendTask, input),
    stop: () => enqueueTask(stopThread),
  };
}
