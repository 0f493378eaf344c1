import type { Answer } from '@quadside/rules/assignments/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListEarlierVersionsInfiniteQuery } from '../../store/api/answersApi';
import { Card } from '../ui/Card';
import { AnswerContent } from './AnswerContent';
import { GradeCard } from './GradeCard';
import { HistoryItems } from './HistoryItems';
import { HistorySection } from './HistorySection';

interface EarlierVersionsProps {
  answer: Answer;
  maxScore: number;
}

function VersionList({ answer, maxScore }: EarlierVersionsProps): ReactElement {
  const { t } = useTranslation('assignments');
  const query = useListEarlierVersionsInfiniteQuery(answer.id);

  return (
    <HistoryItems
      query={query}
      moreLabel={t('versions.more')}
      renderItem={(version) => (
        <Card
          key={version.versionNumber}
          title={t('versions.title', { versionNumber: version.versionNumber })}
        >
          <AnswerContent answer={version} />
          <GradeCard grade={version} maxScore={maxScore} />
        </Card>
      )}
    />
  );
}

export function EarlierVersions({ answer, maxScore }: EarlierVersionsProps): ReactElement | null {
  const { t } = useTranslation('assignments');
  if (answer.versionNumber === 1) return null;

  return (
    <HistorySection label={t('versions.show', { total: answer.versionNumber - 1 })}>
      <VersionList key={answer.versionNumber} answer={answer} maxScore={maxScore} />
    </HistorySection>
  );
}
