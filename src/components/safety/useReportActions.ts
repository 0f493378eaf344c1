import type { ReportedContent } from '@quadside/rules/safety/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useDeleteCommentMutation } from '../../store/api/commentsApi';
import { useRemovePostMutation } from '../../store/api/postsApi';
import { getReportTags, safetyApi, useDismissReportsMutation } from '../../store/api/safetyApi';
import { useContentDeletion } from '../posts/useContentDeletion';

interface ReportActions {
  isSaving: boolean;
  dismissReports: () => void;
  confirmDeletion: () => void;
}

export function useReportActions({ id, post, comment }: ReportedContent): ReportActions {
  const dispatch = useAppDispatch();
  const showError = useErrorSnackbar();
  const [requestDismissal, dismissal] = useDismissReportsMutation();
  const [removePost, postRemoval] = useRemovePostMutation();
  const [deleteComment, commentDeletion] = useDeleteCommentMutation();
  const { forumId } = post;

  const confirmDeletion = useContentDeletion(comment ? 'comment' : 'post', async () => {
    await (comment ? deleteComment(comment) : removePost(post.id)).unwrap();
    dispatch(safetyApi.util.invalidateTags(getReportTags(forumId)));
  });

  return {
    isSaving: dismissal.isLoading || postRemoval.isLoading || commentDeletion.isLoading,
    dismissReports: () => requestDismissal({ forumId, contentId: id }).unwrap().catch(showError),
    confirmDeletion,
  };
}
