import type { VisibleAnswer } from '@quadside/rules/assignments/types';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  answersApi,
  useGetAnswerStatisticsQuery,
  useListAnswersInfiniteQuery,
} from '../../store/api/answersApi';
import { flattenPages } from '../../store/api/pagination';
import { getVisibleData } from '../common/QueryContent';
import {
  countMatches,
  countRetainedAnswers,
  getAnswerFilter,
  type DeskFilter,
} from '../grading/deskFilters';

interface AnswerStepperOptions {
  postId: string;
  answerId: string;
  isGrader: boolean;
  filter: DeskFilter;
  searchText: string;
  onSelect: (answer: VisibleAnswer) => void;
}

interface AnswerStepper {
  title: string;
  /** The position in the list, such as "2 of 161". */
  subtitle?: string;
  onPrevious?: () => void;
  onNext?: () => void;
}

const CACHED_QUERY_OPTIONS = { refetchOnMountOrArgChange: false };

/** Steps through an assignment's answers, and loads pages up to the answer after `answerId`. */
export function useAnswerStepper({
  postId,
  answerId,
  isGrader,
  filter,
  searchText,
  onSelect,
}: AnswerStepperOptions): AnswerStepper {
  const { t } = useTranslation('assignments', { keyPrefix: 'answers' });
  const listQuery = useListAnswersInfiniteQuery(
    { postId, filter: getAnswerFilter(filter), searchText },
    CACHED_QUERY_OPTIONS,
  );
  const { currentData: statistics } = useGetAnswerStatisticsQuery(postId, {
    ...CACHED_QUERY_OPTIONS,
    skip: !isGrader,
  });
  const { currentData: openAnswer } = answersApi.endpoints.getAnswer.useQueryState(answerId);
  const { hasNextPage, isFetching, isError, fetchNextPage } = listQuery;
  const answers = flattenPages(getVisibleData(listQuery));
  const index = answers.findIndex(({ id }) => id === answerId);

  const needsNextPage = hasNextPage && (index === -1 || index === answers.length - 1);
  useEffect(() => {
    if (needsNextPage && !isFetching && !isError) void fetchNextPage();
  }, [needsNextPage, isFetching, isError, fetchNextPage, answers.length]);

  const answer = answers[index];
  if (!answer) return { title: openAnswer?.student.name ?? t('answer') };
  const previousAnswer = answers[index - 1];
  const nextAnswer = answers[index + 1];
  // The statistics don't count the matches of a search.
  const expectedCount =
    statistics && !searchText
      ? countMatches(statistics, filter) + countRetainedAnswers(answers, filter)
      : undefined;
  const total = hasNextPage ? expectedCount : answers.length;
  return {
    title: answer.student.name,
    subtitle: total === undefined ? undefined : t('fraction', { part: index + 1, total }),
    onPrevious: previousAnswer && (() => onSelect(previousAnswer)),
    onNext: nextAnswer && (() => onSelect(nextAnswer)),
  };
}
