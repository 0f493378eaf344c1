import { getMentionedUserIds } from '@quadside/rules/mentions/format';
import type { Context, UserContext } from '../../context';
import { enqueueJob, type ActivitySubject, type JobPayloads } from '../../db/jobQueue';
import type { PostRecord } from '../../db/models/posts';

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

/** Safe to repeat after an edit: a person is told of their mention in one text only once. */
export async function recordMentions(
  context: UserContext,
  contentIds: ContentIds,
  body: string,
): Promise<void> {
  const recipientIds = getMentionedUserIds(body);
  if (recipientIds.length === 0) return;
  await recordActivity(context, { kind: 'mention', ...contentIds, recipientIds });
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

/** A participant of the thread who is also mentioned is told of the mention only. */
export function buildNewCommentJobs(
  context: UserContext,
  contentIds: ContentIds,
  body: string,
): ActivityJob[] {
  const mentionedIds = getMentionedUserIds(body);
  const subjects: ActivitySubject[] = [{ kind: 'reply', ...contentIds, excludedIds: mentionedIds }];
  if (mentionedIds.length > 0) {
    subjects.unshift({ kind: 'mention', ...contentIds, recipientIds: mentionedIds });
  }
  return subjects.map((subject) => buildActivityJob(context, subject));
}
