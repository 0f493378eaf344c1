import { getMentionedUserIds } from '@quadside/rules/mentions/format';
import type { Context, UserContext } from '../../context';
import { enqueueJob, type ActivitySubject, type JobPayloads } from '../../db/jobQueue';
import type { PostRecord } from '../../db/models/posts';

// Bounds the work of a reply in a long thread.
const NOTIFIED_COMMENT_COUNT = 10;

type ContentIds = Pick<ActivitySubject, 'forumId' | 'postId' | 'commentId'>;
type ActivityJob = JobPayloads['deliverActivity'];

function buildActivityJob(
  context: Context | UserContext,
  { excludedIds = [], ...subject }: ActivitySubject,
): ActivityJob {
  return {
    ...subject,
    excludedIds: 'viewer' in context ? [...excludedIds, context.viewer.id] : excludedIds,
    occurredAt: context.now.toISOString(),
  };
}

/**
 * Queues one job in the caller's transaction, so a request costs the same for any number of
 * recipients. The viewer is never a recipient.
 */
export function recordActivity(
  context: Context | UserContext,
  subject: ActivitySubject,
): Promise<void> {
  return enqueueJob(context.db, 'deliverActivity', buildActivityJob(context, subject));
}

/** Returns undefined if `body` mentions nobody. */
export function buildMentionJob(
  context: UserContext,
  contentIds: ContentIds,
  body: string,
): ActivityJob | undefined {
  const recipientIds = getMentionedUserIds(body);
  if (recipientIds.length === 0) return undefined;
  return buildActivityJob(context, { kind: 'mention', ...contentIds, recipientIds });
}

/** Safe to repeat after an edit: a person is told of their mention in one text only once. */
export async function recordMentions(
  context: UserContext,
  contentIds: ContentIds,
  body: string,
): Promise<void> {
  const job = buildMentionJob(context, contentIds, body);
  if (job) await enqueueJob(context.db, 'deliverActivity', job);
}

export async function recordNewPost(
  context: UserContext,
  { id: postId, forumId, kind, body }: PostRecord,
): Promise<void> {
  await recordMentions(context, { forumId, postId }, body);
  if (kind === 'assignment') {
    await recordActivity(context, { kind: 'newAssignment', forumId, postId });
  } else {
    await enqueueJob(context.db, 'announcePost', {
      postId,
      excludedIds: getMentionedUserIds(body),
    });
  }
}

/**
 * SQL for a CTE that stores a reply for each participant of the thread, and returns their `user_id`.
 * The CTE `source` wrote the comment, whose id is also the activity's. The number of recipients is
 * bounded, so no job is needed.
 */
export function buildRecordReplySql(source: string, excludedIdsSql: string): string {
  return `
    INSERT INTO activities (
      user_id, id, kind, forum_id, post_id, comment_id, occurred_at, created_at, awaits_digest
    )
    SELECT recipient.user_id, reply.id, 'reply', posts.forum_id, posts.id, reply.id,
           reply.created_at, reply.created_at, true
    FROM ${source} AS reply
    JOIN posts ON posts.id = reply.post_id
    CROSS JOIN LATERAL (
      SELECT DISTINCT user_id
      FROM unnest(list_participant_ids(posts.id, reply.sequence, ${NOTIFIED_COMMENT_COUNT})) AS user_id
      WHERE user_id <> reply.author_id AND user_id <> ALL (${excludedIdsSql})
    ) AS recipient
    WHERE (
      SELECT status = 'active' FROM memberships
      WHERE forum_id = posts.forum_id AND user_id = recipient.user_id
    )
    RETURNING user_id`;
}
