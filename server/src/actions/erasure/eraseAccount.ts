import { addDuration, HOUR_MS } from '@quadside/rules/common/durations';
import { Op } from 'sequelize';
import type { Context } from '../../context';
import { enqueueJob, type JobPayloads } from '../../db/jobQueue';
import { revokeCalendarFeed } from '../agenda/calendarFeed';
import { eraseMarks } from '../questions/marks';
import { eraseMail, eraseProfile } from './accounts';
import { eraseAnswers } from './assignments';
import type { ErasureStep } from './erasureStep';
import { eraseFiles } from './files';
import { eraseMemberships } from './forums';
import { eraseMessages } from './messages';
import { eraseNotifications } from './notifications';
import { eraseRosterEntries } from './roster';
import { eraseBlocksAndReports } from './safety';
import { eraseVotes } from './surveys';

// The profile is last, because other steps find rows by its email address.
// RSVPs need no step: a trigger deletes them when their membership ends.
const ERASURE_STEPS: ErasureStep[] = [
  eraseMessages,
  eraseVotes,
  eraseMarks,
  (context, user) => revokeCalendarFeed(context, user.id),
  eraseAnswers,
  eraseMemberships,
  eraseRosterEntries,
  eraseBlocksAndReports,
  eraseFiles,
  eraseNotifications,
  eraseMail,
  eraseProfile,
];

// A request that was authenticated before the deletion can still write after the first run, so
// only a run that starts this long after the deletion completes the erasure.
const FINAL_RUN_DELAY_MS = HOUR_MS;

export function enqueueErasure({ db }: Context, userId: string): Promise<void> {
  return enqueueJob(db, 'eraseAccount', { userId }, { key: `erasure:${userId}` });
}

export async function eraseAccount(
  context: Context,
  { userId }: JobPayloads['eraseAccount'],
): Promise<void> {
  const { db, now } = context;
  const user = await db.models.User.findByPk(userId, { rejectOnEmpty: true });
  const { id, email, deletionRequestedAt } = user;
  if (!deletionRequestedAt) throw new Error(`User ${userId} has no deletionRequestedAt`);

  for (const runStep of ERASURE_STEPS) await runStep(context, { id, email, deletionRequestedAt });
  if (addDuration(deletionRequestedAt, FINAL_RUN_DELAY_MS) <= now) {
    await user.update({ erasedAt: now });
  }
}

/** Queues each final run, and with it any erasure that has used up the queue's own retries. */
export async function enqueueIncompleteErasures(context: Context): Promise<void> {
  const cutoff = addDuration(context.now, -FINAL_RUN_DELAY_MS);
  const users = await context.db.models.User.findAll({
    attributes: ['id'],
    where: { deletionRequestedAt: { [Op.lte]: cutoff }, erasedAt: null },
  });
  for (const { id } of users) await enqueueErasure(context, id);
}
