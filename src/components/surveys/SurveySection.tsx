import type { Post } from '@quadside/rules/posts/types';
import { canSeeTally } from '@quadside/rules/surveys/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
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
  const { survey } = post;
  if (!survey) return null;

  const { closed, closesAt } = survey;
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
            label={closed ? t('state.closed') : openLabel}
            tone={closed ? 'muted' : 'success'}
          />
        }
      >
        <VoteForm forumId={post.forumId} postId={post.id} survey={survey} />
      </Card>
      {!closed && (
        <Text variant="caption" tone="muted">
          {t(hasTally ? 'afterVoteHint' : 'beforeVoteHint')}
        </Text>
      )}
    </>
  );
}
