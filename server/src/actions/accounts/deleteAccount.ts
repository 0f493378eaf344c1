import type { DeleteAccountInput } from '@quadside/rules/accounts/schemas';
import { lockOwnUser } from '../../access/accounts';
import type { Context, UserContext } from '../../context';
import type { UserRecord } from '../../db/models/accounts';
import { enqueueErasure } from '../erasure/eraseAccount';
import { leaveForum, lockUserMemberships } from '../forums/membershipTransitions';
import { revokeUserSessions } from './sessions';

/** Takes effect at once, and queues the erasure. The caller's transaction must have locked `user`. */
export async function closeAccount(
  context: Context,
  user: UserRecord,
  { successors = [] }: DeleteAccountInput = {},
): Promise<void> {
  await user.update({ deletionRequestedAt: context.now });
  await revokeUserSessions(context, user.id);
  const successorIdsByForum = new Map(successors.map(({ forumId, userId }) => [forumId, userId]));
  for await (const { forum, membership } of lockUserMemberships(context, user.id)) {
    await leaveForum(context, forum, membership, successorIdsByForum.get(forum.id));
  }
  await enqueueErasure(context, user.id);
}

export function deleteAccount(context: UserContext, input: DeleteAccountInput): Promise<void> {
  return context.db.runTransaction(async () =>
    closeAccount(context, await lockOwnUser(context), input),
  );
}
