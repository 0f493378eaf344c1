import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import {
  recordWorkerHeartbeats,
  releaseAbandonedJobs,
} from '../../../server/src/jobs/abandonedJobs';
import { cloneTemplateDatabase } from '../../support/templateDatabase';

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
