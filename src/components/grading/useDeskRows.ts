import type { MissingStudent } from '@quadside/rules/assignments/grading';
import type { AnswerStatistics, VisibleAnswer } from '@quadside/rules/assignments/types';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { MANUAL_CATCH_UP } from '../../hooks/useCatchUp';
import { useListAnswersInfiniteQuery } from '../../store/api/answersApi';
import { useListMissingStudentsInfiniteQuery } from '../../store/api/gradingApi';
import { flattenPages } from '../../store/api/pagination';
import type { PagedQueryResult } from '../common/PagedList';
import {
  countMatches,
  countRetainedAnswers,
  getAnswerFilter,
  type DeskFilter,
} from './deskFilters';

export type DeskRow = VisibleAnswer | MissingStudent;

interface DeskRows {
  query: PagedQueryResult<DeskRow>;
  /** The answers that have arrived since the list was loaded to its end. Zero in a search. */
  newAnswerCount: number;
  /** Reloads every loaded page. */
  reloadRows: () => Promise<unknown>;
}

/** Loads the rows of one filter and search. Under `all`, the missing students follow the answers. */
export function useDeskRows(
  postId: string,
  filter: DeskFilter,
  searchText: string,
  statistics: AnswerStatistics | undefined,
): DeskRows {
  const answersQuery = useListAnswersInfiniteQuery(
    { postId, filter: getAnswerFilter(filter), searchText },
    MANUAL_CATCH_UP,
  );
  const answers = answersQuery.currentData;
  const hasAllAnswers = answers !== undefined && !answersQuery.hasNextPage;
  const missingCount = statistics ? countMatches(statistics, 'missing') : 0;
  const showsMissing =
    filter === 'missing' || (filter === 'all' && hasAllAnswers && missingCount > 0);
  const missingQuery = useListMissingStudentsInfiniteQuery(
    { postId, searchText },
    {
      ...MANUAL_CATCH_UP,
      skip: !showsMissing,
    },
  );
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

  // The statistics don't say whether a new answer matches the search, so its rows are reloaded.
  const reloadSearchResults = useEffectEvent(() => {
    if (searchText && countRetainedAnswers(flattenPages(answers), filter) === 0) void reloadRows();
  });
  useEffect(() => reloadSearchResults(), [statistics?.answerCount]);

  const answerCount = flattenPages(answers).length;

  function countNewAnswers(): number {
    if (!statistics || searchText) return 0;
    if (filter === 'missing') return flattenPages(missingStudents).length - missingCount;
    return hasAllAnswers ? countMatches(statistics, filter) - answerCount : 0;
  }

  const newAnswerCount = countNewAnswers();
  if (filter === 'missing') return { query: missingQuery, newAnswerCount, reloadRows };
  if (!showsMissing) return { query: answersQuery, newAnswerCount, reloadRows };

  const currentData = answerCount > 0 || missingStudents ? combinedData : undefined;
  const isFetching = answersQuery.isFetching || missingQuery.isFetching;
  return {
    query: { ...missingQuery, currentData, isFetching, refetch: reloadRows },
    newAnswerCount,
    reloadRows,
  };
}
