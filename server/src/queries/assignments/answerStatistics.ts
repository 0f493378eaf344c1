import type { AnswerStatistics } from '@quadside/rules/assignments/types';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { buildHistogram, getMedian } from '../../presenters/scoreDistribution';
import { JOIN_CURRENT_GRADE } from './answerJoins';
import { MISSING_MEMBERSHIPS } from './missingStudents';

interface StatisticsRow {
  maxScore: number;
  answerCount: number;
  lateCount: number;
  missingCount: number;
  sortedScores: number[];
}

const selectStatisticsStatement = defineStatement<StatisticsRow>(`
  SELECT assignments.max_score AS "maxScore", handed_in.*,
         (SELECT count(*)::integer FROM (${MISSING_MEMBERSHIPS}) AS missing) AS "missingCount"
  FROM assignments JOIN posts ON posts.id = assignments.post_id, (
    SELECT count(*)::integer AS "answerCount",
           count(*) FILTER (WHERE is_late)::integer AS "lateCount",
           coalesce(array_remove(array_agg(current_score ORDER BY current_score), NULL), '{}')
             AS "sortedScores"
    FROM answers WHERE answers.post_id = $1
  ) AS handed_in
  WHERE posts.id = $1`);

const selectHighestScoreStatement = defineStatement<{ score: number | null }>(`
  SELECT max(grade.score) AS score
  FROM answers JOIN answer_versions ON answer_versions.answer_id = answers.id ${JOIN_CURRENT_GRADE}
  WHERE answers.post_id = $1`);

export async function getAnswerStatistics(
  { db }: Context,
  postId: string,
): Promise<AnswerStatistics> {
  const [row] = await db.runStatement(selectStatisticsStatement, [postId]);
  if (!row) throw new RequestError(404, 'notFound');
  const { maxScore, answerCount, lateCount, missingCount, sortedScores } = row;
  return {
    studentCount: answerCount + missingCount,
    answerCount,
    gradedCount: sortedScores.length,
    lateCount,
    medianScore: getMedian(sortedScores),
    histogram: buildHistogram(sortedScores, maxScore),
  };
}

/** Includes the scores that stay with earlier versions. Returns 0 if nothing is graded. */
export async function getHighestScore({ db }: Context, postId: string): Promise<number> {
  const [row] = await db.runStatement(selectHighestScoreStatement, [postId]);
  return row?.score ?? 0;
}
