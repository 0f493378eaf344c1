import { EventEmitter } from 'node:events';
import { SECOND_MS } from '@quadside/rules/common/durations';
import { DEFAULT_LANGUAGE } from '@quadside/rules/common/languages';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type { Pool } from 'pg';
import { createContext, type ServerServices } from '../context';
import { createAuxiliaryPool } from '../db/auxiliaryPool';
import { startRepeatingTask } from '../services/repeatingTask';
import { recordWorkerHeartbeats, releaseAbandonedJobs, trackLiveWorkerIds } from './abandonedJobs';
import { jobHandlers, type JobHandler, type JobSchedules } from './handlers';

export const JOB_CONCURRENCY = 4;
const QUEUE_POOL_SIZE = 4;
const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;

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

function startRunner(
  services: ServerServices,
  schedules: JobSchedules,
  pool: Pool,
  events: WorkerEvents,
): Promise<Runner> {
  return run({
    pgPool: pool,
    events,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: createTaskList(services),
    parsedCronItems: parseCronItems(
      Object.entries(schedules).map(([task, match]) => ({ task, match })),
    ),
    logger: new Logger(() => (level, message) => {
      services.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
}

/**
 * A query that fails may leave a job locked under the runner's id, so the runner is then replaced.
 * Its id stops sending heartbeats, and its jobs are released like those of a killed process.
 */
export async function startJobWorker(
  services: ServerServices,
  schedules: JobSchedules,
): Promise<JobWorker> {
  const { settings, logger } = services;
  const pool = createAuxiliaryPool(settings.DATABASE_URL, QUEUE_POOL_SIZE, logger);
  let isRunning = true;
  let hasQueryFailed = false;

  const events: WorkerEvents = new EventEmitter();
  const listLiveWorkerIds = trackLiveWorkerIds(events);
  events.on('worker:getJob:error', () => (hasQueryFailed = true));
  // After failing to record a job's result, a runner does not always stop by itself.
  events.on('pool:fatalError', () => (hasQueryFailed = true));
  events.on('stop', () => (isRunning = false));
  let runner = await startRunner(services, schedules, pool, events);

  async function superviseRunner(): Promise<void> {
    await recordWorkerHeartbeats(pool, listLiveWorkerIds());
    await releaseAbandonedJobs(pool);
    // Not awaited, because the jobs in progress need heartbeats until they finish.
    if (isRunning && hasQueryFailed) void runner.stop();
    if (isRunning) return;
    runner = await startRunner(services, schedules, pool, events);
    isRunning = true;
    hasQueryFailed = false;
  }

  const supervisor = startRepeatingTask(HEARTBEAT_INTERVAL_MS, superviseRunner, (error) =>
    logger.warn({ err: error }, 'Job worker heartbeat failed'),
  );
  return {
    async stop() {
      await supervisor.stop();
      if (isRunning) await runner.stop();
      await pool.end();
    },
  };
}
