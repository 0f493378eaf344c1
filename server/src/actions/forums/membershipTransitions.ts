import { CURRENT_STATUSES, type MembershipStatus } from '@quadside/rules/forums/types';
import type { InferAttributes } from 'sequelize';
import { lockForum } from '../../access/forums';
import type { Context } from '../../context';
import type { ForumRecord, MembershipRecord } from '../../db/models/forums';
import { InvalidInputError } from '../../errors';
import { findDefaultSuccessor } from '../../queries/forums/leavePreview';
import { recordActivity } from '../activity/recordActivity';
import { publishInvitationChange } from '../roster/invitationEvents';
import { publishForumChange, publishMembershipChange, publishRequestsChange } from './forumEvents';

// Every change of a membership's status goes through this module. The caller must have read
// `forum` with lockForum in the current transaction, which keeps its counters exact.

type MembershipChanges = Partial<InferAttributes<MembershipRecord>> & { status: MembershipStatus };

export interface LockedMembership {
  forum: ForumRecord;
  membership: MembershipRecord;
}

/** For a user who never joined, returns an unsaved record in the state of one who has left. */
export async function findOrBuildMembership(
  { db, now }: Context,
  forum: ForumRecord,
  userId: string,
): Promise<MembershipRecord> {
  const [membership] = await db.models.Membership.findOrBuild({
    where: { forumId: forum.id, userId },
    defaults: { forumId: forum.id, userId, status: 'removed', joinedAt: now },
  });
  return membership;
}

/** Yields each membership and request of a user, after locking its forum. */
export async function* lockUserMemberships(
  context: Context,
  userId: string,
): AsyncGenerator<LockedMembership> {
  const memberships = await context.db.models.Membership.findAll({
    attributes: ['forumId'],
    where: { userId, status: CURRENT_STATUSES },
    // Concurrent callers lock the forums they share in the same order.
    order: ['forumId'],
  });
  for (const { forumId } of memberships) {
    const forum = await lockForum(context, { id: forumId });
    // Read again under the lock, because the user may have just inherited the forum.
    if (forum) yield { forum, membership: await findOrBuildMembership(context, forum, userId) };
  }
}

function adjustCounter(forum: ForumRecord, status: MembershipStatus, delta: number): void {
  if (status === 'active') forum.memberCount += delta;
  if (status === 'pending') forum.requestCount += delta;
}

function isUnderReview({ status, isNewLecturer }: MembershipRecord): boolean {
  return status === 'pending' || isNewLecturer;
}

async function applyTransition(
  context: Context,
  forum: ForumRecord,
  membership: MembershipRecord,
  changes: MembershipChanges,
): Promise<void> {
  const previousStatus = membership.status;
  const wasUnderReview = isUnderReview(membership);
  adjustCounter(forum, previousStatus, -1);
  adjustCounter(forum, changes.status, 1);
  await membership.set(changes).save();
  await forum.save();

  publishMembershipChange(context, forum, membership, previousStatus);
  if (previousStatus === 'active' || changes.status === 'active')
    publishForumChange(context, forum);
  if (wasUnderReview || isUnderReview(membership)) publishRequestsChange(context, forum);
}

export function requestMembership(
  context: Context,
  forum: ForumRecord,
  membership: MembershipRecord,
): Promise<void> {
  return applyTransition(context, forum, membership, { status: 'pending', joinedAt: context.now });
}

function buildActivationChanges({ now }: Context, forum: ForumRecord): MembershipChanges {
  return {
    status: 'active',
    needsApproval: false,
    joinedAt: now,
    // Posts from before joining are not unread.
    lastReadSequence: forum.lastPostSequence,
    lastReadAt: now,
  };
}

export function activateMembership(
  context: Context,
  forum: ForumRecord,
  membership: MembershipRecord,
  changes: Pick<MembershipChanges, 'role' | 'teaches' | 'isNewLecturer'> = {},
): Promise<void> {
  return applyTransition(context, forum, membership, {
    ...changes,
    ...buildActivationChanges(context, forum),
  });
}

/** Approves the requests of `userIds` in one statement. */
export async function activatePendingMemberships(
  context: Context,
  forum: ForumRecord,
  userIds: string[],
): Promise<void> {
  const [approvedCount, memberships] = await context.db.models.Membership.update(
    buildActivationChanges(context, forum),
    { where: { forumId: forum.id, userId: userIds, status: 'pending' }, returning: true },
  );
  adjustCounter(forum, 'pending', -approvedCount);
  adjustCounter(forum, 'active', approvedCount);
  await forum.save();

  for (const membership of memberships)
    publishMembershipChange(context, forum, membership, 'pending');
  publishForumChange(context, forum);
  publishRequestsChange(context, forum);
  const recipientIds = memberships.map(({ userId }) => userId);
  await recordActivity(context, { kind: 'joinApproved', forumId: forum.id, recipientIds });
}

/** Ends a membership or a request. An owner's goes through leaveForum instead. */
export function endMembership(
  context: Context,
  forum: ForumRecord,
  membership: MembershipRecord,
  changes: Pick<MembershipChanges, 'needsApproval'> = {},
): Promise<void> {
  return applyTransition(context, forum, membership, {
    ...changes,
    status: 'removed',
    role: 'member',
    teaches: false,
    muted: false,
    isNewLecturer: false,
  });
}

export async function changeTeaching(
  context: Context,
  forum: ForumRecord,
  membership: MembershipRecord,
  teaches: boolean,
): Promise<void> {
  await membership.update({ teaches, isNewLecturer: false });
  publishMembershipChange(context, forum, membership);
  publishRequestsChange(context, forum);
}

/** The previous owner's membership must already have lost that role. */
export async function grantOwnership(
  context: Context,
  forum: ForumRecord,
  membership: MembershipRecord,
): Promise<void> {
  await membership.update({ role: 'owner' });
  await forum.update({ ownerId: membership.userId });
  publishMembershipChange(context, forum, membership);
  publishForumChange(context, forum);
}

export function isLastMember(forum: ForumRecord, membership: MembershipRecord): boolean {
  return membership.status === 'active' && forum.memberCount === 1;
}

async function loadSuccessor(
  context: Context,
  forum: ForumRecord,
  successorId: string | undefined,
): Promise<MembershipRecord> {
  const userId = successorId ?? (await findDefaultSuccessor(context, forum.id))?.id;
  const successor = await context.db.models.Membership.findOne({
    where: { forumId: forum.id, userId, status: 'active', role: 'member' },
  });
  if (!successor) {
    const values = { forumName: forum.name };
    throw new InvalidInputError({ successorId: { code: 'successorUnavailable', values } });
  }
  return successor;
}

/** Tells those who asked to join or are invited, whose Home still lists the forum. */
async function deleteEmptyForum(context: Context, forum: ForumRecord): Promise<void> {
  const { Membership, RosterEntry } = context.db.models;
  const forumId = forum.id;
  for (const request of await Membership.findAll({ where: { forumId, status: 'pending' } })) {
    await endMembership(context, forum, request);
  }
  const invitations = await RosterEntry.findAll({ where: { forumId, invitationState: 'open' } });
  const invitedEmails = invitations.map(({ email }) => email);
  await publishInvitationChange(context, forumId, invitedEmails);
  await forum.destroy();
}

/**
 * Ends a user's own membership or request. An owner hands over to `successorId`, by default the
 * earliest-joined active member. The last member's departure deletes the forum.
 */
export async function leaveForum(
  context: Context,
  forum: ForumRecord,
  membership: MembershipRecord,
  successorId?: string,
): Promise<void> {
  if (membership.role !== 'owner') return endMembership(context, forum, membership);
  if (isLastMember(forum, membership) && successorId === undefined) {
    await endMembership(context, forum, membership);
    return deleteEmptyForum(context, forum);
  }

  const successor = await loadSuccessor(context, forum, successorId);
  await endMembership(context, forum, membership);
  await grantOwnership(context, forum, successor);
}
