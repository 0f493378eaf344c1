import type { AnswerStatistics } from '@quadside/rules/assignments/types';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import {
  buildHistogram,
  countScores,
  getMedian,
  type ScoreDistribution,
} from '../../presenters/scoreDistribution';
import { JOIN_CURRENT_GRADE } from './answerJoins';
import { MISSING_MEMBERSHIPS } from './missingStudents';

interface StatisticsRow {
  maxScore: number;
  answerCount: number;
  lateCount: number;
  missingCount: number;
  distribution: ScoreDistribution;
}

const selectStatisticsStatement = defineStatement<StatisticsRow>(`
  WITH scores AS (
    SELECT current_score AS score, count(*), count(*) FILTER (WHERE is_late) AS late_count
    FROM answers WHERE post_id = $1
    GROUP BY current_score
  )
  SELECT assignments.max_score AS "maxScore",
         (SELECT coalesce(sum(count), 0)::integer FROM scores) AS "answerCount",
         (SELECT coalesce(sum(late_count), 0)::integer FROM scores) AS "lateCount",
         (SELECT count(*)::integer FROM (${MISSING_MEMBERSHIPS}) AS missing) AS "missingCount",
         to_json(ARRAY(
           SELECT json_build_object('score', score, 'count', count) FROM scores
           WHERE score IS NOT NULL ORDER BY score
         )) AS distribution
  FROM assignments JOIN posts ON posts.id = assignments.post_id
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
  const { maxScore, answerCount, lateCount, missingCount, distribution } = row;
  return {
    studentCount: answerCount + missingCount,
    answerCount,
    gradedCount: countScores(distribution),
    lateCount,
    medianScore: getMedian(distribution),
    histogram: buildHistogram(distribution, maxScore),
  };
}

/** Includes the scores that stay with earlier versions. Returns 0 if nothing is graded. */
export async function getHighestScore({ db }: Context, postId: string): Promise<number> {
  const [row] = await db.runStatement(selectHighestScoreStatement, [postId]);
  return row?.score ?? 0;
}
