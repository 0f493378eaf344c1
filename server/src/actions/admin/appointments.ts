import { canBecomeTeacher } from '@quadside/rules/forums/permissions';
import { lockForumAsOperator, lockUserAsOperator } from '../../access/admin';
import type { Context } from '../../context';
import type { UserRecord } from '../../db/models/accounts';
import type { ForumRecord } from '../../db/models/forums';
import {
  activateMembership,
  changeTeaching,
  findOrBuildMembership,
  grantOwnership,
  type LockedMembership,
} from '../forums/membershipTransitions';
import { publishMembershipChange } from '../forums/forumEvents';

/** Makes the appointee an active member, unless they are one. */
async function admitAppointee(
  context: Context,
  idOrJoinCode: string,
  email: string,
): Promise<LockedMembership & { user: UserRecord }> {
  const user = await lockUserAsOperator(context, email);
  if (user.suspendedAt) throw new Error(`${email} is suspended. Run "restore" first`);
  const forum = await lockForumAsOperator(context, idOrJoinCode);
  const membership = await findOrBuildMembership(context, forum, user.id);
  if (membership.status !== 'active') await activateMembership(context, forum, membership);
  return { user, forum, membership };
}

export function appointTeacher(
  context: Context,
  idOrJoinCode: string,
  email: string,
): Promise<ForumRecord> {
  return context.db.runTransaction(async () => {
    const { user, forum, membership } = await admitAppointee(context, idOrJoinCode, email);
    if (forum.type !== 'class') throw new Error(`"${forum.name}" is not a class`);
    if (!canBecomeTeacher(user.role))
      throw new Error(`${email} is not a lecturer. Run "set-role" first`);
    await changeTeaching(context, forum, membership, true);
    return forum;
  });
}

/** The previous owner stays a member. Nobody's teaching changes. */
export function appointOwner(
  context: Context,
  idOrJoinCode: string,
  email: string,
): Promise<ForumRecord> {
  return context.db.runTransaction(async () => {
    const { forum, membership } = await admitAppointee(context, idOrJoinCode, email);
    if (membership.role === 'owner') return forum;
    const previousOwner = await findOrBuildMembership(context, forum, forum.ownerId);
    await previousOwner.update({ role: 'member' });
    publishMembershipChange(context, forum, previousOwner);
    await grantOwnership(context, forum, membership);
    return forum;
  });
}
