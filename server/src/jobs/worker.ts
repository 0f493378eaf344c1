import { DEFAULT_LANGUAGE } from '@quadside/rules/common/languages';
import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import { createContext, type ServerServices } from '../context';
import { createAuxiliaryPool } from '../db/auxiliaryPool';
import { jobHandlers, jobSchedules, type JobHandler } from './handlers';

const JOB_CONCURRENCY = 4;
const QUEUE_POOL_SIZE = 4;

export interface JobWorker {
  stop(): Promise<void>;
}

function createTaskList(services: ServerServices): TaskList {
  return Object.fromEntries(
    Object.entries(jobHandlers).map(([name, handleJob]) => [
      name,
      (payload: unknown) =>
        (handleJob as JobHandler<unknown>)(createContext(services, DEFAULT_LANGUAGE), payload),
    ]),
  );
}

export async function startJobWorker(services: ServerServices): Promise<JobWorker> {
  const { settings, logger } = services;
  const pool = createAuxiliaryPool(settings.DATABASE_URL, QUEUE_POOL_SIZE, logger);
  const runner = await run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: createTaskList(services),
    parsedCronItems: parseCronItems(
      Object.entries(jobSchedules).map(([task, match]) => ({ task, match })),
    ),
    logger: new Logger(() => (level, message) => {
      logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
