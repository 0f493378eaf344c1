import type { DeleteAccountInput } from '@quadside/rules/accounts/schemas';
import { CURRENT_STATUSES } from '@quadside/rules/forums/types';
import { lockOwnUser } from '../../access/accounts';
import { lockForum } from '../../access/forums';
import type { UserContext } from '../../context';
import { enqueueErasure } from '../erasure/eraseAccount';
import { findOrBuildMembership, leaveForum } from '../forums/membershipTransitions';
import { revokeUserSessions } from './sessions';

async function leaveAllForums(
  context: UserContext,
  { successors = [] }: DeleteAccountInput,
): Promise<void> {
  const { db, viewer } = context;
  const successorIdsByForum = new Map(successors.map(({ forumId, userId }) => [forumId, userId]));
  const memberships = await db.models.Membership.findAll({
    attributes: ['forumId'],
    where: { userId: viewer.id, status: CURRENT_STATUSES },
    // Concurrent deletions lock the forums they share in the same order.
    order: ['forumId'],
  });
  for (const { forumId } of memberships) {
    const forum = await lockForum(context, { id: forumId });
    if (!forum) continue;
    // Read again under the lock, because the viewer may have just inherited the forum.
    const membership = await findOrBuildMembership(context, forum, viewer.id);
    await leaveForum(context, forum, membership, successorIdsByForum.get(forumId));
  }
}

/** Closes the viewer's account immediately, and queues the erasure of its data. */
export function deleteAccount(context: UserContext, input: DeleteAccountInput): Promise<void> {
  return context.db.runTransaction(async () => {
    const user = await lockOwnUser(context);
    await user.update({ deletionRequestedAt: context.now });
    await revokeUserSessions(context, user.id);
    await leaveAllForums(context, input);
    await enqueueErasure(context, user.id);
  });
}
