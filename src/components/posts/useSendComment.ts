import { removeMentionNames } from '@quadside/rules/mentions/format';
import type { NewComment } from '@quadside/rules/posts/schemas';
import type { Comment } from '@quadside/rules/posts/types';
import { useTranslation } from 'react-i18next';
import type { Submission } from '../../hooks/useForm';
import { useCreateCommentMutation } from '../../store/api/commentsApi';
import { useSnackbar } from '../ui/Snackbar';

type SendComment = (request: NewComment, submission: Submission) => Promise<Comment>;

/** Returns a function that resolves once the server holds the text. It rejects with an ApiError. */
export function useSendComment(postId: string): SendComment {
  const { t } = useTranslation('questions');
  const showSnackbar = useSnackbar();
  const [createComment] = useCreateCommentMutation();

  return async (request, { clientId, renewClientId }) => {
    const comment = await createComment({ postId, ...request, clientId }).unwrap();
    if (removeMentionNames(comment.body) !== removeMentionNames(request.body)) {
      // clientId belongs to an earlier comment, which was stored although its response was lost.
      return createComment({ postId, ...request, clientId: renewClientId() }).unwrap();
    }
    // An anonymous copy is not sent, because the identical text would identify its author.
    if (request.anonymous && !comment.author.anonymous) showSnackbar(t('anonymous.alreadyNamed'));
    return comment;
  };
}
