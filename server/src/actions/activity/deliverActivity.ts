import { hash } from 'node:crypto';
import { ACTIVITY_CATEGORIES } from '@quadside/rules/activity/types';
import type { Context } from '../../context';
import type { ActivitySubject, JobPayloads } from '../../db/jobQueue';
import { defineStatement } from '../../db/statements';
import { presentActivity, type ActivityRow } from '../../presenters/activity';
import { presentImmediateMail } from '../../presenters/notificationMail';
import { selectActivity } from '../../queries/activity/activity';
import { listRecipientIds } from '../../queries/activity/audiences';
import { findMailRecipients } from '../../queries/notifications/mailRecipients';
import { listPostNotifications } from '../../queries/notifications/unreadContent';
import { enqueueMails } from '../mail/mailQueue';
import { emitActivity } from './activityEvents';

// Returns only the rows that it wrote, so a repeated job notifies nobody twice. It locks the forum
// and the comment before any activity row, in the order of a deletion that cascades from them.
const upsertActivityStatement = defineStatement<ActivityRow>(`
  WITH written_activities AS (
    INSERT INTO activities (
      user_id, id, kind, forum_id, post_id, comment_id, actor_id, occurred_at, created_at,
      awaits_digest
    )
    SELECT user_id, $2, $3, forum_id, $5, $6::uuid, $7, $8, $9, $10 FROM memberships
    WHERE forum_id = $4 AND user_id = ANY ($1) AND status = 'active'
      AND EXISTS (SELECT FROM forums WHERE id = $4 FOR KEY SHARE)
      AND ($6::uuid IS NULL OR EXISTS (SELECT FROM comments WHERE id = $6 FOR KEY SHARE))
    ORDER BY user_id
    ON CONFLICT (user_id, id) DO UPDATE
    SET occurred_at = excluded.occurred_at, created_at = excluded.created_at, seen = false,
        awaits_digest = excluded.awaits_digest
    WHERE activities.occurred_at < excluded.occurred_at AND activities.kind <> 'mention'
    RETURNING *
  )
  ${selectActivity('written_activities')}`);

/** An MD5 digest has the length of a UUID. */
function getActivityId({ kind, forumId, postId, commentId, actorId }: ActivitySubject): string {
  return hash('md5', [kind, forumId, postId, commentId, actorId].join());
}

async function mailActivity(context: Context, rows: ActivityRow[]): Promise<void> {
  const userIds = rows.map(({ userId }) => userId);
  const recipients = await findMailRecipients(context, userIds);
  const mails = rows.flatMap((row) => {
    const recipient = recipients.get(row.userId);
    if (!recipient?.toggles[ACTIVITY_CATEGORIES[row.kind]]) return [];
    const activity = presentActivity({ ...context, language: recipient.language }, row);
    return presentImmediateMail(context, recipient, activity);
  });
  await enqueueMails(context, mails);
}

/** Stores an item for each recipient, alerts their devices, and mails what concerns a deadline. */
export async function deliverActivity(
  context: Context,
  job: JobPayloads['deliverActivity'],
): Promise<void> {
  const { db, now } = context;
  const recipientIds = await listRecipientIds(context, job);
  if (recipientIds.length === 0) return;

  const awaitsDigest = ACTIVITY_CATEGORIES[job.kind] !== 'deadlines';
  const subjectValues = [job.kind, job.forumId, job.postId, job.commentId, job.actorId];

  async function storeActivity(): Promise<ActivityRow[]> {
    const rows = await db.runStatement(upsertActivityStatement, [
      recipientIds,
      getActivityId(job),
      ...subjectValues,
      job.occurredAt,
      now,
      awaitsDigest,
    ]);
    emitActivity(context, rows);
    return rows;
  }

  // Without mail the only write is one statement, which needs no BEGIN and COMMIT.
  if (awaitsDigest) await storeActivity();
  else await db.runTransaction(async () => mailActivity(context, await storeActivity()));
}

/** Alerts the members who have not muted the forum to an ordinary post. */
export async function announcePost(
  context: Context,
  { postId, excludedIds }: JobPayloads['announcePost'],
): Promise<void> {
  for (const { readerIds, notification } of await listPostNotifications(context, postId)) {
    const recipientIds = readerIds.filter((userId) => !excludedIds.includes(userId));
    context.events.emitToUsers(recipientIds, 'notification:new', notification);
  }
}
