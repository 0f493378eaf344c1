import type { MembershipStatus } from '@quadside/rules/forums/types';
import { isAnonymityAllowed } from '@quadside/rules/questions/permissions';
import type { Context } from '../../context';
import type { ForumRecord, MembershipRecord } from '../../db/models/forums';
import { presentForumSummary } from '../../presenters/forums';
import { selectModeratorsStatement } from '../../queries/activity/audiences';

export async function listModeratorIds({ db }: Context, forumId: string): Promise<string[]> {
  const moderators = await db.runStatement(selectModeratorsStatement, [forumId]);
  return moderators.map(({ userId }) => userId);
}

/** Coalesced, because a lecture hall that joins at once changes the member count hundreds of times. */
export function publishForumChange({ events }: Context, forum: ForumRecord): void {
  const { id, joinCode, ownerId } = forum;
  const allowsAnonymous = isAnonymityAllowed(forum);
  const payload = { ...presentForumSummary(forum), joinCode, ownerId, allowsAnonymous };
  events.coalesce(`forum:${id}`, () => events.emitToForum(id, 'forum:updated', payload));
}

/** Tells the moderators that the people to review changed. */
export function publishRequestsChange(
  context: Context,
  { id: forumId, name: forumName }: ForumRecord,
): void {
  context.events.coalesce(`requests:${forumId}`, async () => {
    const moderatorIds = await listModeratorIds(context, forumId);
    context.events.emitToUsers(moderatorIds, 'forum:requests', { forumId, forumName });
  });
}

/** Moves the member's sockets into or out of the forum's room, and tells the member. */
export function publishMembershipChange(
  { events }: Context,
  { id: forumId, name: forumName }: ForumRecord,
  { userId, status }: MembershipRecord,
  previousStatus: MembershipStatus = status,
): void {
  if (status === 'active') events.subscribeToForum(userId, forumId);
  else events.unsubscribeFromForum(userId, forumId);
  events.emitToUsers([userId], 'membership:changed', {
    forumId,
    forumName,
    status,
    previousStatus,
  });
}
