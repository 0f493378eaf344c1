import { canRespondToEvent } from '@quadside/rules/events/permissions';
import type { Post } from '@quadside/rules/posts/types';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { getPost } from '../../queries/posts/posts';

// One statement, so that the lock on the event is never held across a network round trip. It
// writes nothing if the viewer has left, or the post was removed, since the access check.
const upsertRsvpStatement = defineStatement(`
  INSERT INTO rsvps (post_id, user_id, going, responded_at)
  SELECT post_id, $1, $4, $5 FROM events
  WHERE post_id = $2 AND EXISTS (
    SELECT FROM memberships WHERE user_id = $1 AND forum_id = $3 AND status = 'active' FOR SHARE
  )
  FOR NO KEY UPDATE
  ON CONFLICT (post_id, user_id) DO UPDATE
  SET going = excluded.going, responded_at = excluded.responded_at
  WHERE rsvps.going <> excluded.going`);

function publishRsvp({ db, events, viewer }: UserContext, post: Post): void {
  const { id: postId, forumId, event } = post;
  if (!event) return;
  const { going, goingCount } = event;
  events.emitToUsers([viewer.id], 'rsvp:changed', { forumId, postId, going, goingCount });
  events.coalesce(`goingCount:${postId}`, async () => {
    const record = await db.models.Event.findByPk(postId);
    if (!record) return;
    events.emitToForum(forumId, 'rsvp:count', { forumId, postId, goingCount: record.goingCount });
  });
}

export async function setRsvp(context: UserContext, postId: string, going: boolean): Promise<Post> {
  const { db, now, viewer } = context;
  const { forumId, deleted, event } = await getPost(context, postId);
  if (deleted) throw new RequestError(409, 'postRemoved');
  if (!event) throw new RequestError(404, 'notFound');
  if (!canRespondToEvent(event, now)) throw new RequestError(409, 'eventEnded');

  await db.runStatement(upsertRsvpStatement, [viewer.id, postId, forumId, going, now]);
  const post = await getPost(context, postId);
  publishRsvp(context, post);
  return post;
}
