import { useIsArchived } from '../../hooks/useIsArchived';
import { useGetPostQuery } from '../../store/api/postsApi';

interface DeskPermissions {
  canGrade: boolean;
  /** Whether the viewer may remind students and give them more time. */
  canManageDeadlines: boolean;
}

export function useDeskPermissions(postId: string): DeskPermissions {
  const { currentData: post } = useGetPostQuery(postId, { refetchOnMountOrArgChange: false });
  const isArchived = useIsArchived(post?.forumId);
  const canGrade = post?.assignment?.isGrader === true && !isArchived;
  return { canGrade, canManageDeadlines: canGrade && !post.deleted };
}
