import { deleteExpiredSessions } from '../actions/accounts/sessions';
import { deleteExpiredVerifications } from '../actions/accounts/verifications';
import { deleteExpiredActivity } from '../actions/activity/activityLifecycle';
import { announcePost, deliverActivity } from '../actions/activity/deliverActivity';
import { enqueueDigests, mailDigest } from '../actions/activity/digest';
import { mailReceipt } from '../actions/assignments/receipts';
import { enqueueIncompleteErasures, eraseAccount } from '../actions/erasure/eraseAccount';
import { sendQueuedMail } from '../actions/mail/mailQueue';
import { deleteAbandonedUploads, deleteOrphanedContent } from '../actions/files/cleanup';
import { mailInvitations, resumeInvitationMailings } from '../actions/roster/invitationMail';
import type { Context } from '../context';
import type { JobName, JobPayloads } from '../db/jobQueue';
import { deleteExpiredRateLimits } from '../limits/attempts';

export type JobHandler<Payload> = (context: Context, payload: Payload) => Promise<void>;

/** A job may run more than once, so every handler must be idempotent. */
export const jobHandlers: { [Name in JobName]: JobHandler<JobPayloads[Name]> } = {
  deleteExpiredSessions,
  deleteExpiredVerifications,
  deleteExpiredRateLimits,
  eraseAccount,
  enqueueIncompleteErasures,
  sendQueuedMail,
  deliverActivity,
  announcePost,
  enqueueDigests,
  mailDigest,
  deleteExpiredActivity,
  mailReceipt,
  mailInvitations,
  resumeInvitationMailings,
  deleteAbandonedUploads,
  deleteOrphanedContent,
};

/** Cron expressions in UTC. */
export type JobSchedules = Partial<Record<JobName, string>>;

export const jobSchedules: JobSchedules = {
  enqueueDigests: '2 * * * *',
  deleteExpiredActivity: '11 3 * * *',
  deleteExpiredSessions: '17 3 * * *',
  deleteExpiredVerifications: '23 * * * *',
  deleteExpiredRateLimits: '26 * * * *',
  enqueueIncompleteErasures: '29 * * * *',
  resumeInvitationMailings: '35 * * * *',
  deleteAbandonedUploads: '41 * * * *',
};
