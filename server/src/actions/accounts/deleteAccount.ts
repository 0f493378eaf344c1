import type { DeleteAccountInput } from '@quadside/rules/accounts/schemas';
import { lockOwnUser } from '../../access/accounts';
import type { UserContext } from '../../context';
import { enqueueErasure } from '../erasure/eraseAccount';
import { leaveForum, lockUserMemberships } from '../forums/membershipTransitions';
import { revokeUserSessions } from './sessions';

async function leaveAllForums(
  context: UserContext,
  { successors = [] }: DeleteAccountInput,
): Promise<void> {
  const successorIdsByForum = new Map(successors.map(({ forumId, userId }) => [forumId, userId]));
  for await (const { forum, membership } of lockUserMemberships(context, context.viewer.id)) {
    await leaveForum(context, forum, membership, successorIdsByForum.get(forum.id));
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
