import type { AnswerStatistics } from '@quadside/rules/assignments/types';
import { selectIsGradingAuthor } from '../../access/assignments';
import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import { JOIN_CURRENT_GRADE, JOIN_LATEST_VERSION } from './answerJoins';

const selectStatisticsStatement = defineStatement<AnswerStatistics>(`
  SELECT (handed_in.answer_count + missing.member_count)::integer AS "studentCount",
         handed_in.answer_count::integer AS "answerCount",
         handed_in.graded_count::integer AS "gradedCount"
  FROM posts,
  LATERAL (
    SELECT count(*) AS answer_count, count(grade.score) AS graded_count
    FROM answers ${JOIN_LATEST_VERSION} ${JOIN_CURRENT_GRADE}
    WHERE answers.post_id = posts.id
  ) AS handed_in,
  LATERAL (
    SELECT count(*) AS member_count FROM (
      SELECT user_id FROM memberships
      WHERE forum_id = posts.forum_id AND status = 'active'
        AND NOT teaches AND NOT ${selectIsGradingAuthor('user_id')}
      EXCEPT SELECT student_id FROM answers WHERE post_id = posts.id
    ) AS members
  ) AS missing
  WHERE posts.id = $1`);

const selectHighestScoreStatement = defineStatement<{ score: number | null }>(`
  SELECT max(grade.score) AS score
  FROM answers JOIN answer_versions ON answer_versions.answer_id = answers.id ${JOIN_CURRENT_GRADE}
  WHERE answers.post_id = $1`);

export async function getAnswerStatistics(
  { db }: Context,
  postId: string,
): Promise<AnswerStatistics> {
  const [statistics] = await db.runStatement(selectStatisticsStatement, [postId]);
  if (!statistics) throw new RequestError(404, 'notFound');
  return statistics;
}

/** Includes the scores that stay with earlier versions. Returns 0 if nothing is graded. */
export async function getHighestScore({ db }: Context, postId: string): Promise<number> {
  const [row] = await db.runStatement(selectHighestScoreStatement, [postId]);
  return row?.score ?? 0;
}
