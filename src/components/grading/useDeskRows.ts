import type { MissingStudent } from '@quadside/rules/assignments/grading';
import type { AnswerStatistics, VisibleAnswer } from '@quadside/rules/assignments/types';
import { useMemo } from 'react';
import { MANUAL_CATCH_UP } from '../../hooks/useCatchUp';
import { useListAnswersInfiniteQuery } from '../../store/api/answersApi';
import { useListMissingStudentsInfiniteQuery } from '../../store/api/gradingApi';
import { flattenPages } from '../../store/api/pagination';
import type { PagedQueryResult } from '../common/PagedList';
import { countMatches, getAnswerFilter, type DeskFilter } from './deskFilters';

export type DeskRow = VisibleAnswer | MissingStudent;

interface DeskRows {
  query: PagedQueryResult<DeskRow>;
  /** The answers that have arrived since the list was loaded to its end. */
  newAnswerCount: number;
  /** Reloads every loaded page. */
  reloadRows: () => Promise<unknown>;
}

/** Loads the rows of one filter. Under `all`, the missing students follow the last answer. */
export function useDeskRows(
  postId: string,
  filter: DeskFilter,
  statistics: AnswerStatistics | undefined,
): DeskRows {
  const answersQuery = useListAnswersInfiniteQuery(
    { postId, filter: getAnswerFilter(filter) },
    MANUAL_CATCH_UP,
  );
  const answers = answersQuery.currentData;
  const hasAllAnswers = answers !== undefined && !answersQuery.hasNextPage;
  const missingCount = statistics ? countMatches(statistics, 'missing') : 0;
  const showsMissing =
    filter === 'missing' || (filter === 'all' && hasAllAnswers && missingCount > 0);
  const missingQuery = useListMissingStudentsInfiniteQuery(postId, {
    ...MANUAL_CATCH_UP,
    skip: !showsMissing,
  });
  const missingStudents = missingQuery.currentData;
  const combinedData = useMemo(
    () => ({ pages: [...(answers?.pages ?? []), ...(missingStudents?.pages ?? [])] }),
    [answers, missingStudents],
  );

  function reloadRows(): Promise<unknown> {
    return Promise.all([
      answersQuery.refetch({ refetchCachedPages: true }),
      showsMissing && missingQuery.refetch(),
    ]);
  }

  if (filter === 'missing') {
    const newAnswerCount = statistics ? flattenPages(missingStudents).length - missingCount : 0;
    return { query: missingQuery, newAnswerCount, reloadRows };
  }

  const answerCount = flattenPages(answers).length;
  const newAnswerCount =
    statistics && hasAllAnswers ? countMatches(statistics, filter) - answerCount : 0;
  if (!showsMissing) return { query: answersQuery, newAnswerCount, reloadRows };

  const currentData = answerCount > 0 || missingStudents ? combinedData : undefined;
  const isFetching = answersQuery.isFetching || missingQuery.isFetching;
  return {
    query: { ...missingQuery, currentData, isFetching, refetch: reloadRows },
    newAnswerCount,
    reloadRows,
  };
}
