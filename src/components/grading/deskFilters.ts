import { ANSWER_FILTERS, type AnswerFilter } from '@quadside/rules/assignments/grading';
import {
  isFullAnswer,
  type AnswerStatistics,
  type VisibleAnswer,
} from '@quadside/rules/assignments/types';

export const DESK_FILTERS = [...ANSWER_FILTERS, 'missing'] as const;
export type DeskFilter = (typeof DESK_FILTERS)[number];

/** `parameter` comes from the URL. Only graders can filter. */
export function parseDeskFilter(parameter: string | undefined, isGrader: boolean): DeskFilter {
  return DESK_FILTERS.find((filter) => isGrader && filter === parameter) ?? 'all';
}

/** The missing students come from a list of their own. */
export function getAnswerFilter(filter: DeskFilter): AnswerFilter {
  return filter === 'missing' ? 'all' : filter;
}

export function countMatches(statistics: AnswerStatistics, filter: DeskFilter): number {
  const { studentCount, answerCount, gradedCount, lateCount } = statistics;
  const counts = {
    all: answerCount,
    toGrade: answerCount - gradedCount,
    graded: gradedCount,
    late: lateCount,
    missing: studentCount - answerCount,
  };
  return counts[filter];
}

/** Answers graded since the list loaded stay under `toGrade`, where no response includes them. */
export function countRetainedAnswers(answers: VisibleAnswer[], filter: DeskFilter): number {
  if (filter !== 'toGrade') return 0;
  return answers.filter((answer) => isFullAnswer(answer) && answer.score !== null).length;
}
