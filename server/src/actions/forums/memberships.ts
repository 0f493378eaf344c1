import {
  canAppointTeachers,
  canBecomeTeacher,
  canModerate,
  canRemoveMember,
  canRevokeTeaching,
} from '@quadside/rules/forums/permissions';
import type {
  DeleteMemberQuery,
  JoinForumInput,
  UpdateMemberInput,
} from '@quadside/rules/forums/schemas';
import type { CurrentStatus, MembershipRights, OwnMembership } from '@quadside/rules/forums/types';
import { lockOwnUser } from '../../access/accounts';
import { assertNotArchived } from '../../access/archive';
import { lockForum, lockForumAsMember } from '../../access/forums';
import { findUserRosterEntry } from '../../access/roster';
import type { UserContext } from '../../context';
import type { ForumRecord, MembershipRecord } from '../../db/models/forums';
import { InvalidInputError, RequestError } from '../../errors';
import { endInvitation } from '../roster/endInvitation';
import { recordActivity } from '../activity/recordActivity';
import {
  activateMembership,
  changeTeaching,
  endMembership,
  findOrBuildMembership,
  isLastMember,
  leaveForum,
  requestMembership,
} from './membershipTransitions';

async function isApprovalWaived(
  context: UserContext,
  forum: ForumRecord,
  membership: MembershipRecord,
): Promise<boolean> {
  if (membership.needsApproval) return false;
  if (forum.visibility === 'public') return true;
  const rosterEntry = await findUserRosterEntry(context, forum.id, membership.userId);
  return rosterEntry?.invitationState === 'open';
}

/** The caller must have locked the viewer and then `forum`. */
export async function joinOrRequest(
  context: UserContext,
  forum: ForumRecord,
  membership: MembershipRecord,
): Promise<CurrentStatus> {
  if (membership.status === 'active') return 'active';
  assertNotArchived(forum);
  const subject = { forumId: forum.id, actorId: context.viewer.id };
  if (await isApprovalWaived(context, forum, membership)) {
    const isNewLecturer = forum.type === 'class' && canBecomeTeacher(context.viewer.role);
    await activateMembership(context, forum, membership, { isNewLecturer });
    if (isNewLecturer) await recordActivity(context, { kind: 'lecturerJoined', ...subject });
    return 'active';
  }
  if (membership.status !== 'pending') {
    await requestMembership(context, forum, membership);
    await recordActivity(context, { kind: 'joinRequest', ...subject });
  }
  return 'pending';
}

/** Repeating a join changes nothing and returns the current status. */
export function joinForum(
  context: UserContext,
  { joinCode, forumId }: JoinForumInput,
): Promise<OwnMembership> {
  return context.db.runTransaction(async () => {
    await lockOwnUser(context);
    const forum = await lockForum(context, joinCode ? { joinCode } : { id: forumId });
    if (!forum && joinCode) {
      const code = 'joinCodeUnknown';
      throw new RequestError(404, code, { fields: { joinCode: { code } } });
    }
    // A private forum is reachable only through its current code.
    if (!forum || (!joinCode && forum.visibility === 'private')) {
      throw new RequestError(404, 'notFound');
    }
    const membership = await findOrBuildMembership(context, forum, context.viewer.id);
    const status = await joinOrRequest(context, forum, membership);
    return { forumId: forum.id, forumName: forum.name, status };
  });
}

async function assertCanChangeTeaching(
  { db }: UserContext,
  actor: MembershipRights,
  target: MembershipRecord,
  teaches: boolean,
): Promise<void> {
  if (teaches && !target.teaches) {
    if (!canAppointTeachers(actor)) throw new RequestError(403, 'forbidden');
    const user = await db.models.User.findByPk(target.userId, { rejectOnEmpty: true });
    if (!canBecomeTeacher(user.role)) {
      throw new InvalidInputError({ teaches: { code: 'teacherRequiresLecturer' } });
    }
  }
  if (!teaches && target.teaches && !canRevokeTeaching(actor, target)) {
    throw new RequestError(403, 'forbidden');
  }
}

/** Approves a request, changes whether a member teaches, or does both. */
export function updateMember(
  context: UserContext,
  forumId: string,
  userId: string,
  { status, teaches }: UpdateMemberInput,
): Promise<void> {
  return context.db.runTransaction(async () => {
    const { forum, membership: actor } = await lockForumAsMember(context, forumId);
    if (!canModerate(actor)) throw new RequestError(403, 'forbidden');
    const target = await findOrBuildMembership(context, forum, userId);
    if (target.status === 'removed') throw new RequestError(404, 'membershipEnded');
    if (target.status === 'pending') {
      if (status !== 'active') throw new RequestError(409, 'approvalRequired');
      await activateMembership(context, forum, target);
      await recordActivity(context, { kind: 'joinApproved', forumId, recipientIds: [userId] });
    }
    if (teaches === undefined) return;
    await assertCanChangeTeaching(context, actor, target, teaches);
    // An owner who does not teach leaves a new lecturer for a teacher to review.
    if (canAppointTeachers(actor)) await changeTeaching(context, forum, target, teaches);
  });
}

function assertExpectedStatus(membership: MembershipRecord, { status }: DeleteMemberQuery): void {
  if (status === 'pending' && membership.status === 'active') {
    throw new RequestError(409, 'requestAlreadyApproved');
  }
}

/** Rejects another user's request, or removes them. */
export function removeMember(
  context: UserContext,
  forumId: string,
  userId: string,
  query: DeleteMemberQuery,
): Promise<void> {
  return context.db.runTransaction(async () => {
    const { forum, membership: actor } = await lockForumAsMember(context, forumId);
    const target = await findOrBuildMembership(context, forum, userId);
    if (!canRemoveMember(actor, target)) throw new RequestError(403, 'forbidden');
    assertExpectedStatus(target, query);
    if (target.status === 'removed') throw new RequestError(404, 'membershipEnded');
    const needsApproval = target.needsApproval || target.status === 'active';
    await endMembership(context, forum, target, { needsApproval });
    await endInvitation(context, forumId, userId, 'closed');
  });
}

/** Withdraws the viewer's request, or leaves the forum. */
export function endOwnMembership(
  context: UserContext,
  forumId: string,
  query: DeleteMemberQuery,
): Promise<void> {
  return context.db.runTransaction(async () => {
    const forum = await lockForum(context, { id: forumId });
    const membership = await context.db.models.Membership.findOne({
      where: { forumId, userId: context.viewer.id },
    });
    if (!forum || !membership) throw new RequestError(404, 'notFound');
    // A retry succeeds without an event, which would tell a former member the forum's current name.
    if (membership.status === 'removed') return;
    assertExpectedStatus(membership, query);
    if (query.keepForum && isLastMember(forum, membership)) {
      throw new RequestError(409, 'lastMemberRemaining');
    }
    await leaveForum(context, forum, membership, query.successorId);
  });
}
