import type { Forum } from '@quadside/rules/forums/types';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { getForum } from '../../queries/forums/forums';

const markReadStatement = defineStatement(`
  UPDATE memberships
  SET last_read_sequence = least($3, forums.last_post_sequence), last_read_at = $4
  FROM forums
  WHERE forums.id = $1 AND memberships.forum_id = $1 AND memberships.user_id = $2
    AND memberships.status = 'active' AND memberships.last_read_sequence < $3`);

/** Marks the posts up to `sequence` as read. The mark never moves back or past the last post. */
export async function markForumRead(
  context: UserContext,
  forumId: string,
  sequence: number,
): Promise<Forum> {
  const { db, events, viewer, now } = context;
  await db.runStatement(markReadStatement, [forumId, viewer.id, sequence, now]);
  const forum = await getForum(context, forumId);
  events.emitToUsers([viewer.id], 'forum:read', {
    forumId,
    lastReadSequence: forum.membership.lastReadSequence,
    unreadCount: forum.unreadCount,
  });
  return forum;
}
