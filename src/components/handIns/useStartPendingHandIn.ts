import type { Post } from '@quadside/rules/posts/types';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { savePendingHandIn } from '../../store/handIns/handInThunks';
import type { AnswerValues } from '../assignments/answerDraft';
import { useSnackbar } from '../ui/Snackbar';

/** Returns a function that passes an answer with unfinished uploads to PendingHandInsProvider. */
export function useStartPendingHandIn(post: Post): (values: AnswerValues) => void {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  return (values) => {
    const handIn = {
      ...values,
      clientId: createUuid(),
      postId: post.id,
      forumId: post.forumId,
      submittedAtMs: Date.now(),
      seal: null,
    };
    dispatch(savePendingHandIn(handIn)).catch(() => showSnackbar(t('draftNotSaved')));
  };
}
