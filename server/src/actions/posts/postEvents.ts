import type { Comment } from '@quadside/rules/posts/types';
import type { ServerEvents } from '@quadside/rules/realtime/events';
import type { UserContext } from '../../context';
import { getForum } from '../../queries/forums/forums';
import { getComment } from '../../queries/posts/comments';
import { getSharedPost } from '../../queries/posts/posts';
import { emitAuthoredEvent } from './authoredEvents';

export async function publishNewPost(
  context: UserContext,
  postId: string,
  forumName: string,
): Promise<void> {
  const post = await getSharedPost(context, postId);
  await emitAuthoredEvent(context, post.forumId, 'post:created', { post, forumName });
}

async function loadPostChange(
  context: UserContext,
  postId: string,
): Promise<ServerEvents['post:updated']> {
  const post = await getSharedPost(context, postId);
  const { latestPostPreview } = await getForum(context, post.forumId);
  return { post, latestPostPreview };
}

/** Call in the transaction that edited or removed the post, after its last write. */
export async function publishPostChange(context: UserContext, postId: string): Promise<void> {
  const change = await loadPostChange(context, postId);
  const eventName = change.post.deleted ? 'post:removed' : 'post:updated';
  await emitAuthoredEvent(context, change.post.forumId, eventName, change, (translatedContext) =>
    loadPostChange(translatedContext, postId),
  );
}

/** `comment` is as the viewer sees it. Their own mark is removed from the event. */
export function publishCommentChange(
  context: UserContext,
  forumId: string,
  comment: Comment,
): Promise<void> {
  const reply = comment.reply && { ...comment.reply, isHelpful: false };
  const change = { comment: { ...comment, reply } };
  return emitAuthoredEvent(
    context,
    forumId,
    'comment:updated',
    change,
    async (translatedContext) => ({
      comment: { ...(await getComment(translatedContext, comment.id)), reply },
    }),
  );
}
