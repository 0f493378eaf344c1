import type { Post } from '@quadside/rules/posts/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useIsArchived } from '../../hooks/useIsArchived';
import { useNumberFormatter } from '../../hooks/useNumberFormatter';
import { ExtensionNote } from '../extensions/ExtensionNote';
import { OwnRequestLink } from '../extensions/OwnRequestLink';
import { GraderControls } from '../grading/GraderControls';
import { FactTile, FactTileRow } from '../ui/FactTile';
import { Text } from '../ui/Text';
import { ClassmateAnswersLink } from './ClassmateAnswersLink';
import { MyAnswerCard } from './MyAnswerCard';
import { OrphanedDraftLink } from './OrphanedDraftLink';
import { useAssignment } from './useAssignment';
import { useRefetchAtDeadline } from './useRefetchAtDeadline';

interface AssignmentSectionProps {
  post: Post;
}

export function AssignmentSection({ post }: AssignmentSectionProps): ReactElement {
  const { t } = useTranslation('assignments');
  const { formatDayAndTime, formatRelativeTime } = useDateFormatters();
  const formatNumber = useNumberFormatter();
  const { id: postId, deleted: isRemoved } = post;
  const assignment = useAssignment(post);
  const isArchived = useIsArchived(post.forumId);
  useRefetchAtDeadline(postId, assignment);
  if (!assignment) return <OrphanedDraftLink postId={postId} />;

  const { state, deadline, maxScore, allowLate, isGrader } = assignment;
  return (
    <>
      {!isRemoved && (
        <FactTileRow>
          <FactTile
            label={t(`deadline.${state}`, { relativeTime: formatRelativeTime(deadline) })}
            value={formatDayAndTime(deadline)}
          />
          <FactTile label={t('fields.maxScore')} value={formatNumber(maxScore)} />
        </FactTileRow>
      )}
      {!isRemoved && <ExtensionNote assignment={assignment} />}
      {!isRemoved && !isArchived && allowLate && (
        <Text variant="caption" tone="muted">
          {t('lateAllowed')}
        </Text>
      )}
      {isGrader ? (
        <GraderControls post={post} isOpen={state === 'open'} />
      ) : (
        <MyAnswerCard postId={postId} assignment={assignment} />
      )}
      {!isRemoved && !isGrader && <ClassmateAnswersLink postId={postId} assignment={assignment} />}
      {!isRemoved && !isGrader && !isArchived && (
        <OwnRequestLink postId={postId} assignment={assignment} />
      )}
    </>
  );
}
