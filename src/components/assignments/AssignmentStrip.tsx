import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { formatFacts } from '../../utils/formatFacts';
import { EmbeddedStrip } from '../ui/EmbeddedStrip';
import { OrphanedDraftLink } from './OrphanedDraftLink';

interface AssignmentStripProps {
  post: Post;
  onOpen: () => void;
}

export function AssignmentStrip({ post, onOpen }: AssignmentStripProps): ReactElement {
  const { t } = useTranslation('assignments');
  const { formatDayAndTime } = useDateFormatters();
  if (!post.assignment) return <OrphanedDraftLink postId={post.id} />;

  const { title, state, deadline, maxScore, isGrader, myAnswer } = post.assignment;
  const subtitle = post.deleted
    ? t(isGrader ? 'strip.answersKept' : 'strip.ownAnswerKept')
    : formatFacts(
        t(`strip.${state}`, { time: formatDayAndTime(deadline), count: maxScore }),
        myAnswer && t('status.handedIn'),
      );
  return (
    <EmbeddedStrip
      icon={myAnswer ? 'clipboard-check' : 'clipboard-text-outline'}
      title={post.deleted ? t('removedTitle') : title}
      subtitle={subtitle}
      onPress={onOpen}
    />
  );
}
