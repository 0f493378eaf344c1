import type { OwnMembership } from '@quadside/rules/forums/types';
import { lockOwnUser } from '../../access/accounts';
import { lockForum } from '../../access/forums';
import { findUserRosterEntry } from '../../access/roster';
import type { UserContext } from '../../context';
import { RequestError } from '../../errors';
import { joinOrRequest } from '../forums/memberships';
import { findOrBuildMembership } from '../forums/membershipTransitions';
import { endInvitation } from './endInvitation';

/** Repeating it changes nothing while the viewer is a member. */
export function acceptInvitation(context: UserContext, forumId: string): Promise<OwnMembership> {
  const { db, viewer } = context;
  return db.runTransaction(async () => {
    await lockOwnUser(context);
    const forum = await lockForum(context, { id: forumId });
    const entry = await findUserRosterEntry(context, forumId, viewer.id);
    if (!forum || !entry) throw new RequestError(404, 'invitationEnded');
    const membership = await findOrBuildMembership(context, forum, viewer.id);
    if (entry.invitationState !== 'open' && membership.status !== 'active') {
      throw new RequestError(404, 'invitationEnded');
    }
    const status = await joinOrRequest(context, forum, membership);
    return { forumId, forumName: forum.name, status };
  });
}

/** Succeeds without an invitation too, so that it is safe to retry and reveals no class. */
export function declineInvitation(context: UserContext, forumId: string): Promise<void> {
  return context.db.runTransaction(async () => {
    await lockForum(context, { id: forumId });
    await endInvitation(context, forumId, context.viewer.id, 'declined');
  });
}
