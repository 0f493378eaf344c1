import type { ActivityKind } from '@quadside/rules/activity/types';
import type { Database } from './database';
import { defineStatement } from './statements';

export interface ActivitySubject {
  kind: ActivityKind;
  forumId: string;
  postId?: string;
  commentId?: string;
  /** Who joined or made the request. */
  actorId?: string;
  /** Defaults to the kind's audience in queries/activity/audiences.ts. */
  recipientIds?: string[];
  excludedIds?: string[];
}

/** The payload of each job. Payloads hold ids only, never users' text or addresses. */
export interface JobPayloads {
  deleteExpiredSessions: object;
  deleteExpiredVerifications: object;
  deleteExpiredRateLimits: object;
  eraseAccount: { userId: string };
  enqueueIncompleteErasures: object;
  sendQueuedMail: { mailId: string; isUrgent: boolean };
  deliverActivity: ActivitySubject & { occurredAt: string };
  announcePost: { postId: string; excludedIds: string[] };
  enqueueDigests: object;
  mailDigest: { userId: string };
  deleteExpiredActivity: object;
  mailReceipt: { versionId: string };
  mailInvitations: { inviterId: string };
  resumeInvitationMailings: object;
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

const addJobsStatement = defineStatement(`
  SELECT FROM json_to_recordset($2) AS job (payload json, key text), graphile_worker.add_job(
    $1, job.payload,
    run_at => now() + $3 * interval '1 millisecond',
    job_key => job.key, job_key_mode => 'preserve_run_at', priority => $4
  )`);

/** Inside a transaction, the jobs are queued only if that transaction commits. */
export async function enqueueJobs<Name extends JobName>(
  db: Database,
  name: Name,
  jobs: ({ payload: JobPayloads[Name] } & Pick<JobOptions, 'key'>)[],
  { delayMs = 0, priority = 0 }: Omit<JobOptions, 'key'>,
): Promise<void> {
  await db.runStatement(addJobsStatement, [name, JSON.stringify(jobs), delayMs, priority]);
}

export function enqueueJob<Name extends JobName>(
  db: Database,
  name: Name,
  payload: JobPayloads[Name],
  { key, ...options }: JobOptions = {},
): Promise<void> {
  return enqueueJobs(db, name, [{ payload, key }], options);
}

/** SQL for an expression that queues a job, unless the parameter `payloadSql` is null. */
export function buildEnqueueSql(name: JobName, payloadSql: string): string {
  return `CASE WHEN ${payloadSql}::json IS NOT NULL
    THEN (graphile_worker.add_job('${name}', ${payloadSql})).id END`;
}
