import type { UserRole } from '../accounts/types';
import { canCreateAssignment } from '../assignments/permissions';
import type { ForumType } from '../forums/types';
import type { PostKind } from './types';

export function canCreatePost(kind: PostKind, userRole: UserRole, forumType: ForumType): boolean {
  return kind !== 'assignment' || canCreateAssignment(userRole, forumType);
}

/** Applies to posts and comments. */
export function canEditContent(viewerId: string, authorId: string | null): boolean {
  return viewerId === authorId;
}

/** Applies to posts and comments. */
export function canDeleteContent(
  viewerId: string,
  authorId: string | null,
  isModerator: boolean,
): boolean {
  return viewerId === authorId || isModerator;
}
