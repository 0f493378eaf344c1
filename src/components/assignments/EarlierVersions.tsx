import type { Answer } from '@quadside/rules/assignments/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useListEarlierVersionsInfiniteQuery } from '../../store/api/answersApi';
import { flattenPages } from '../../store/api/pagination';
import { QueryContent } from '../common/QueryContent';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { AnswerContent } from './AnswerContent';
import { GradeCard } from './GradeCard';

interface EarlierVersionsProps {
  answer: Answer;
  maxScore: number;
}

function VersionList({ answer, maxScore }: EarlierVersionsProps): ReactElement {
  const { t } = useTranslation('assignments');
  const showError = useErrorSnackbar();
  const query = useListEarlierVersionsInfiniteQuery(answer.id);

  return (
    <>
      <QueryContent query={query}>
        {(pages) =>
          flattenPages(pages).map((version) => (
            <Card
              key={version.versionNumber}
              title={t('versions.title', { versionNumber: version.versionNumber })}
            >
              <AnswerContent answer={version} />
              <GradeCard grade={version} maxScore={maxScore} />
            </Card>
          ))
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('versions.more')}
          loading={query.isFetching}
          onPress={() => query.fetchNextPage().unwrap().catch(showError)}
        />
      )}
    </>
  );
}

export function EarlierVersions({ answer, maxScore }: EarlierVersionsProps): ReactElement | null {
  const { t } = useTranslation('assignments');
  const [isExpanded, setIsExpanded] = useState(false);
  if (answer.versionNumber === 1) return null;

  return (
    <>
      <Button
        variant="text"
        icon={isExpanded ? 'chevron-up' : 'history'}
        label={t('versions.show', { total: answer.versionNumber - 1 })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <VersionList key={answer.versionNumber} answer={answer} maxScore={maxScore} />}
    </>
  );
}
