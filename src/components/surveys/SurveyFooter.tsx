import { isSurveyClosed } from '@quadside/rules/surveys/permissions';
import type { Survey } from '@quadside/rules/surveys/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useRefetchPostAt } from '../../hooks/useRefetchPostAt';
import { useServerNow } from '../../hooks/useServerNow';
import { formatFacts } from '../../utils/formatFacts';
import { Text } from '../ui/Text';

interface SurveyFooterProps {
  postId: string;
  survey: Survey;
}

export function SurveyFooter({ postId, survey }: SurveyFooterProps): ReactElement {
  const { t } = useTranslation('surveys');
  const now = useServerNow();
  const { formatDayAndTime, formatRelativeTime } = useDateFormatters();
  const { voterCount, multiple, closesAt, closed } = survey;
  useRefetchPostAt(postId, closed ? null : closesAt);

  function describeCloseTime(time: string): string {
    return closed || isSurveyClosed(time, now)
      ? t('closed', { time: formatDayAndTime(time) })
      : t('closes', { relativeTime: formatRelativeTime(time) });
  }

  const instruction = t(multiple ? 'chooseSeveral' : 'chooseOne');
  const summary = voterCount === undefined ? instruction : t('voterCount', { count: voterCount });
  return (
    <Text variant="caption" tone="muted">
      {formatFacts(summary, closesAt && describeCloseTime(closesAt))}
    </Text>
  );
}
