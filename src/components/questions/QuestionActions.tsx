import type { Post } from '@quadside/rules/posts/types';
import { canMarkContent } from '@quadside/rules/questions/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useMarkSameQuestionMutation } from '../../store/api/questionsApi';
import { StatusPill } from '../ui/StatusPill';
import { MarkButton } from './MarkButton';

interface QuestionActionsProps {
  post: Post;
}

export function QuestionActions({ post }: QuestionActionsProps): ReactElement | null {
  const { t } = useTranslation('questions');
  const viewer = useCurrentUser();
  const isArchived = useIsArchived(post.forumId);
  const [markSameQuestion] = useMarkSameQuestionMutation();
  if (!post.question) return null;

  const { isAnswered, hasSameQuestion, sameQuestionCount } = post.question;
  return (
    <>
      <MarkButton
        label={t('sameQuestion')}
        icon="hand-back-right-outline"
        markedIcon="hand-back-right"
        isMarked={hasSameQuestion}
        count={sameQuestionCount}
        isReadOnly={isArchived || !canMarkContent(viewer.id, post.author.id)}
        onChange={(marked) => markSameQuestion({ postId: post.id, marked })}
      />
      <StatusPill
        label={t(isAnswered ? 'answered' : 'unanswered')}
        tone={isAnswered ? 'success' : 'warning'}
      />
    </>
  );
}
