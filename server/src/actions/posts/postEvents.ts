import type { UserContext } from '../../context';
import { getForum } from '../../queries/forums/forums';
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

/** Call in the transaction that edited or removed the post, after its last write. */
export async function publishPostChange(context: UserContext, postId: string): Promise<void> {
  const post = await getSharedPost(context, postId);
  const { latestPostPreview } = await getForum(context, post.forumId);
  const eventName = post.deleted ? 'post:removed' : 'post:updated';
  await emitAuthoredEvent(context, post.forumId, eventName, { post, latestPostPreview });
}
