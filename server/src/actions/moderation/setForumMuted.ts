import type { Forum } from '@quadside/rules/forums/types';
import type { UserContext } from '../../context';
import { getForum } from '../../queries/forums/forums';

export function setForumMuted(
  context: UserContext,
  forumId: string,
  muted: boolean,
): Promise<Forum> {
  const { db, events, viewer } = context;
  return db.runTransaction(async () => {
    await db.models.Membership.update(
      { muted },
      { where: { forumId, userId: viewer.id, status: 'active' } },
    );
    // getForum refuses a non-member, for whom the update matched no row.
    const forum = await getForum(context, forumId);
    events.emitToUsers([viewer.id], 'forum:mute', { forumId, muted });
    return forum;
  });
}
