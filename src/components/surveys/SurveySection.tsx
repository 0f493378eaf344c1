import type { Post } from '@quadside/rules/posts/types';
import { canSeeTally } from '@quadside/rules/surveys/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useIsArchived } from '../../hooks/useIsArchived';
import { Card } from '../ui/Card';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { VoteForm } from './VoteForm';

interface SurveySectionProps {
  post: Post;
}

export function SurveySection({ post }: SurveySectionProps): ReactElement | null {
  const { t } = useTranslation('surveys');
  const { formatDayAndTime } = useDateFormatters();
  const isArchived = useIsArchived(post.forumId);
  const { survey } = post;
  if (!survey) return null;

  const { closesAt } = survey;
  const isOpen = !survey.closed && !isArchived;
  const hasTally = canSeeTally(survey);
  const openLabel = closesAt
    ? t('state.openUntil', { time: formatDayAndTime(closesAt) })
    : t('state.open');
  return (
    <>
      <Card
        title={t(hasTally ? 'resultsTitle' : 'voteTitle')}
        titleAccessory={
          <StatusPill
            label={isOpen ? openLabel : t('state.closed')}
            tone={isOpen ? 'success' : 'muted'}
          />
        }
      >
        <VoteForm forumId={post.forumId} postId={post.id} survey={survey} />
      </Card>
      {isOpen && (
        <Text variant="caption" tone="muted">
          {t(hasTally ? 'afterVoteHint' : 'beforeVoteHint')}
        </Text>
      )}
    </>
  );
}
