import { SECOND_MS } from '@quadside/rules/common/durations';
import type { Logger } from 'pino';
import { InvalidInputError } from '../errors';
import { createTaskWorker, TaskLimitError } from '../services/taskWorker';
import { SheetError } from './sheet';
import type { SheetRequest, SheetResponse, SheetTasks } from './sheetTasks';

const BUILT_SCRIPT_URL = new URL(/* @vite-ignore */ 'sheetWorker.js', import.meta.url);
const WORKER_LIMITS = { heapMegabytes: 512, taskTimeoutMs: 30 * SECOND_MS };

type TaskResult<Name extends keyof SheetTasks> = Awaited<ReturnType<SheetTasks[Name]>>;

export interface SheetProcessor {
  runTask<Name extends keyof SheetTasks>(
    taskName: Name,
    input: Parameters<SheetTasks[Name]>[0],
  ): Promise<TaskResult<Name>>;
  stop(): Promise<void>;
}

/** Reads and writes sheets on a worker thread, because a large one takes seconds. */
export function createSheetProcessor(logger: Logger, scriptUrl = BUILT_SCRIPT_URL): SheetProcessor {
  const options = { scriptUrl, ...WORKER_LIMITS };
  const worker = createTaskWorker<SheetRequest, SheetResponse>(options, logger);
  return {
    async runTask<Name extends keyof SheetTasks>(
      taskName: Name,
      input: unknown,
    ): Promise<TaskResult<Name>> {
      const response = await worker.runTask({ taskName, input }).catch((error: unknown) => {
        if (!(error instanceof TaskLimitError)) throw error;
        logger.warn({ err: error, taskName }, 'Sheet exceeded its time or memory limit');
        throw new SheetError('sheetTooLarge');
      });
      if ('fieldErrors' in response) throw new InvalidInputError(response.fieldErrors);
      if ('error' in response) throw response.error;
      return response.result as TaskResult<Name>;
    },
    stop: worker.stop,
  };
}
