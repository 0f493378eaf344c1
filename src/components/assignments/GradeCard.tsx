import type { Grade } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/useDateFormatters';
import { RichText } from '../markup/RichText';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Score } from './Score';

interface GradeCardProps {
  grade: Grade;
  maxScore: number;
}

export function GradeCard({ grade, maxScore }: GradeCardProps): ReactElement | null {
  const { t } = useTranslation('assignments');
  const { formatDayAndTime } = useDateFormatters();
  const { score, feedback, gradedBy, gradedAt } = grade;
  if (score === null && feedback === null) return null;

  return (
    <Card
      title={t(score === null ? 'grade.feedback' : 'grade.score')}
      titleAccessory={score !== null && <Score score={score} maxScore={maxScore} />}
    >
      {feedback !== null && <RichText selectable text={feedback} />}
      {gradedBy && gradedAt !== null && (
        <Text variant="caption" tone="muted">
          {t('grade.byline', { name: gradedBy.name, time: formatDayAndTime(gradedAt) })}
        </Text>
      )}
    </Card>
  );
}
