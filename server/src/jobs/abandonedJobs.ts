import type { Worker, WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';

const EXPIRY_TIME_SQL = `now() - interval '20 seconds'`;

const HEARTBEAT_SQL = `
  INSERT INTO job_workers (id, heartbeat_at) SELECT unnest($1::text[]), now()
  ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()`;

// The locked_at condition protects a new worker that has not sent its first heartbeat.
const RELEASE_JOBS_SQL = `
  WITH expired_workers AS (DELETE FROM job_workers WHERE heartbeat_at < ${EXPIRY_TIME_SQL})
  SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
  FROM graphile_worker.jobs
  WHERE locked_at < ${EXPIRY_TIME_SQL}
    AND locked_by NOT IN (SELECT id FROM job_workers WHERE heartbeat_at >= ${EXPIRY_TIME_SQL})
  HAVING count(*) > 0`;

/** Returns a function that lists the ids under which this process can still be running a job. */
export function trackLiveWorkerIds(events: WorkerEvents): () => string[] {
  // A pool's own promise may never settle once it has failed to record the results of several jobs.
  const liveWorkers = new Set<Worker>();
  events.on('worker:create', ({ worker }) => liveWorkers.add(worker));
  events.on('worker:stop', ({ worker }) => liveWorkers.delete(worker));
  // The queue locks a job under the id of the worker's pool.
  return () => [...new Set([...liveWorkers].map(({ workerPool }) => workerPool.id))];
}

export async function recordWorkerHeartbeats(pool: Pool, workerIds: string[]): Promise<void> {
  await pool.query(HEARTBEAT_SQL, [workerIds]);
}

/** Unlocks the jobs of workers without a recent heartbeat. The queue itself waits four hours. */
export async function releaseAbandonedJobs(pool: Pool): Promise<void> {
  await pool.query(RELEASE_JOBS_SQL);
}
