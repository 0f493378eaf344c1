import type { GradeChange } from '@quadside/rules/assignments/grading';
import type { Answer } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { useListGradeChangesInfiniteQuery } from '../../store/api/gradingApi';
import { HistoryItems } from '../assignments/HistoryItems';
import { HistorySection } from '../assignments/HistorySection';
import { Score } from '../assignments/Score';
import { RichText } from '../markup/RichText';
import { Card } from '../ui/Card';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';

interface GradeHistoryProps {
  answer: Answer;
  maxScore: number;
}

function GradeChangeList({ answer, maxScore }: GradeHistoryProps): ReactElement {
  const { t } = useTranslation('grading', { keyPrefix: 'history' });
  const { formatExactTime } = useDateFormatters();
  const query = useListGradeChangesInfiniteQuery(answer.id);

  function renderChange(change: GradeChange): ReactElement {
    const { revision, versionNumber, score, feedback, gradedBy, gradedAt } = change;
    return (
      <Card
        key={revision}
        title={gradedBy.name}
        titleAccessory={
          score === null ? (
            <StatusPill label={t('noScore')} />
          ) : (
            <Score score={score} maxScore={maxScore} />
          )
        }
      >
        {feedback !== null && <RichText selectable text={feedback} />}
        <Text variant="caption" tone="muted">
          {t('byline', { time: formatExactTime(gradedAt), versionNumber })}
        </Text>
      </Card>
    );
  }

  return <HistoryItems query={query} moreLabel={t('more')} renderItem={renderChange} />;
}

export function GradeHistory({ answer, maxScore }: GradeHistoryProps): ReactElement | null {
  const { t } = useTranslation('grading');
  // The revision counts both versions and grades, so they are equal until the first grade.
  if (answer.revision === answer.versionNumber) return null;
  return (
    <HistorySection label={t('history.show')}>
      <GradeChangeList key={answer.revision} answer={answer} maxScore={maxScore} />
    </HistorySection>
  );
}
