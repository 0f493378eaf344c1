import type { UserRole } from '../accounts/types';
import { canCreateAssignment } from '../assignments/permissions';
import { canModerate } from '../forums/permissions';
import type { ForumType, MembershipRights } from '../forums/types';
import type { PostKind } from './types';

export function canCreatePost(kind: PostKind, userRole: UserRole, forumType: ForumType): boolean {
  return kind !== 'assignment' || canCreateAssignment(userRole, forumType);
}

/** Applies to posts and comments. */
export function canEditContent(viewerId: string, authorId: string): boolean {
  return viewerId === authorId;
}

/** Applies to posts and comments. */
export function canDeleteContent(
  viewerId: string,
  authorId: string,
  membership: MembershipRights,
): boolean {
  return viewerId === authorId || canModerate(membership);
}
