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

export async function recordWorkerHeartbeats(pool: Pool, workerIds: string[]): Promise<void> {
  await pool.query(HEARTBEAT_SQL, [workerIds]);
}

/** Unlocks the jobs of workers without a recent heartbeat. The queue itself waits four hours. */
export async function releaseAbandonedJobs(pool: Pool): Promise<void> {
  await pool.query(RELEASE_JOBS_SQL);
}
