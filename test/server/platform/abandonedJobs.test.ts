import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { Logger, run } from 'graphile-worker';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  recordWorkerHeartbeats,
  releaseAbandonedJobs,
  trackLiveWorkerIds,
} from '../../../server/src/jobs/abandonedJobs';
import { cloneTemplateDatabase } from '../../support/templateDatabase';
import { waitUntil } from '../../support/waitUntil';
import { REFUSE_JOB_RESULTS_SQL } from './jobResults';

const database = await cloneTemplateDatabase();
const client = new pg.Client(database.url);
await client.connect();
afterAll(() => client.end().then(database.dropInBackground));

/** Adds a job that a new worker locked `lockAge` ago, and returns that worker's id. */
async function addLockedJob(lockAge: string) {
  const workerId = randomUUID();
  await client.query(`SELECT graphile_worker.add_job('eraseAccount', job_key => $1)`, [workerId]);
  await client.query(
    `UPDATE graphile_worker._private_jobs
     SET locked_by = $1, locked_at = now() - $2::interval WHERE key = $1`,
    [workerId, lockAge],
  );
  return workerId;
}

async function hasLockedJob(workerId: string) {
  const sql = 'SELECT FROM graphile_worker.jobs WHERE locked_by = $1';
  return (await client.query(sql, [workerId])).rowCount === 1;
}

test('the job of a worker whose heartbeat has expired is released', async () => {
  const workerId = await addLockedJob('1 minute');
  await client.query(`INSERT INTO job_workers VALUES ($1, now() - interval '30 seconds')`, [
    workerId,
  ]);

  await releaseAbandonedJobs(client);

  expect(await hasLockedJob(workerId)).toBe(false);
});

test('a long job of a live worker stays locked', async () => {
  const workerId = await addLockedJob('1 hour');
  await recordWorkerHeartbeats(client, [workerId]);

  await releaseAbandonedJobs(client);

  expect(await hasLockedJob(workerId)).toBe(true);
});

test('a new worker keeps its job before its first heartbeat', async () => {
  const workerId = await addLockedJob('0 seconds');

  await releaseAbandonedJobs(client);

  expect(await hasLockedJob(workerId)).toBe(true);
});

test('a worker that cannot record results is live only until its last job ends', async () => {
  await client.query(REFUSE_JOB_RESULTS_SQL);
  const pgPool = new pg.Pool({ connectionString: database.url, max: 3 });
  onTestFinished(() => pgPool.end());
  const events = new EventEmitter();
  const listLiveWorkerIds = trackLiveWorkerIds(events);
  const jobResolvers: (() => void)[] = [];
  const runner = await run({
    pgPool,
    events,
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => () => {}),
    preset: { worker: { completeJobBatchDelay: 0 } },
    taskList: { waitForTest: () => new Promise<void>((resolve) => jobResolvers.push(resolve)) },
  });
  for (let jobCount = 1; jobCount <= 4; jobCount += 1) {
    await runner.addJob('waitForTest');
    await waitUntil(`${jobCount} jobs are running`, () => jobResolvers.length === jobCount);
  }

  for (const finishJob of jobResolvers) {
    expect(listLiveWorkerIds()).toHaveLength(1);
    finishJob();
    await once(events, 'pool:fatalError');
    // The queue updates its count of pending results on the next tick.
    await setImmediate();
  }

  await expect.poll(listLiveWorkerIds, { timeout: 30_000 }).toEqual([]);
});
