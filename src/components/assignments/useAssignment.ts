import type { Assignment } from '@quadside/rules/assignments/types';
import type { Post } from '@quadside/rules/posts/types';
import { useIsArchived } from '../../hooks/useIsArchived';

/** Returns the post's assignment, which accepts no answer while its class is archived. */
export function useAssignment(post: Post | undefined): Assignment | undefined {
  const isArchived = useIsArchived(post?.forumId);
  if (!isArchived || post?.assignment?.handInRefusal !== null) return post?.assignment;
  return { ...post.assignment, handInRefusal: 'classArchived' };
}
