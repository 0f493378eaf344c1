import { deleteExpiredSessions } from '../actions/accounts/sessions';
import { deleteAbandonedUploads, deleteOrphanedContent } from '../actions/files/cleanup';
import type { Context } from '../context';
import type { JobName, JobPayloads } from '../db/jobQueue';

export type JobHandler<Payload> = (context: Context, payload: Payload) => Promise<void>;

/** A job may run more than once, so every handler must be idempotent. */
export const jobHandlers: { [Name in JobName]: JobHandler<JobPayloads[Name]> } = {
  deleteExpiredSessions,
  deleteAbandonedUploads,
  deleteOrphanedContent,
};

/** Cron expressions in UTC. */
export const jobSchedules: Partial<Record<JobName, string>> = {
  deleteExpiredSessions: '17 3 * * *',
  deleteAbandonedUploads: '41 * * * *',
};
