import type { UserRole } from '../accounts/types';
import type { ForumSummary, ForumType, MembershipRights } from './types';

export function canCreateForum(userRole: UserRole, type: ForumType): boolean {
  return type !== 'class' || userRole === 'lecturer';
}

/** Covers the forum's details and its join code. */
export function canEditForum(membership: MembershipRights): boolean {
  return membership.role === 'owner';
}

export function canMakePublic(
  membership: MembershipRights,
  forum: Pick<ForumSummary, 'type' | 'visibility'>,
): boolean {
  const isPrivateClass = forum.type === 'class' && forum.visibility === 'private';
  return canEditForum(membership) && (membership.teaches || !isPrivateClass);
}

/** Covers deciding join requests and deleting other members' posts and comments. */
export function canModerate(membership: MembershipRights): boolean {
  return membership.role === 'owner' || membership.teaches;
}

export function canSeeMemberEmails(membership: MembershipRights): boolean {
  return membership.teaches;
}

export function canAppointTeachers(membership: MembershipRights): boolean {
  return membership.teaches;
}

/** Covers restoring it too. */
export function canArchiveClass(membership: MembershipRights): boolean {
  return membership.teaches;
}

export function canBecomeTeacher(userRole: UserRole): boolean {
  return userRole === 'lecturer';
}

export function canRevokeTeaching(actor: MembershipRights, target: MembershipRights): boolean {
  return actor.role === 'owner' && actor.teaches && target.role !== 'owner';
}

export function canRemoveMember(actor: MembershipRights, target: MembershipRights): boolean {
  if (target.teaches) return canRevokeTeaching(actor, target);
  return canModerate(actor) && target.role !== 'owner';
}
