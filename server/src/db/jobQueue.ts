import type { Database } from './database';
import { defineStatement } from './statements';

/** The payload of each job. Payloads hold ids only, never users' text or addresses. */
export interface JobPayloads {
  deleteExpiredSessions: object;
  deleteExpiredVerifications: object;
  deleteExpiredRateLimits: object;
  eraseAccount: { userId: string };
  enqueueIncompleteErasures: object;
  sendQueuedMail: { mailId: string; isUrgent: boolean };
  mailReceipt: { versionId: string };
  deleteAbandonedUploads: object;
  /** Also queued by a trigger on the attachments table. */
  deleteOrphanedContent: { attachmentId: string };
}

export type JobName = keyof JobPayloads;

interface JobOptions {
  delayMs?: number;
  /** A queued job with the same key is replaced, and keeps its scheduled time. */
  key?: string;
  /** Lower values run first; the default is 0. */
  priority?: number;
}

const addJobStatement = defineStatement(`
  SELECT FROM graphile_worker.add_job(
    $1, $2::json,
    run_at => now() + $3 * interval '1 millisecond',
    job_key => $4, job_key_mode => 'preserve_run_at', priority => $5
  )`);

/** Inside a transaction, the job is queued only if that transaction commits. */
export async function enqueueJob<Name extends JobName>(
  db: Database,
  name: Name,
  payload: JobPayloads[Name],
  { delayMs = 0, key, priority = 0 }: JobOptions = {},
): Promise<void> {
  await db.runStatement(addJobStatement, [name, JSON.stringify(payload), delayMs, key, priority]);
}
