import type { Context } from '../../context';
import { defineStatement } from '../../db/statements';
import { listGraderIds, publishAnswersChange } from './answerEvents';

// The revision stays, so that a grade that is being written causes no conflict.
const clearLateMarksStatement = defineStatement<{ answerId: string; studentId: string }>(`
  WITH cleared_answers AS (
    UPDATE answers SET is_late = false
    WHERE post_id = $1 AND is_late AND ($2::uuid IS NULL OR student_id = $2)
    RETURNING id, student_id
  ), cleared_versions AS (
    UPDATE answer_versions SET late = false
    WHERE late AND answer_id IN (SELECT id FROM cleared_answers)
  )
  SELECT id AS "answerId", student_id AS "studentId" FROM cleared_answers`);

/**
 * Call under the assignment's lock, once the deadline of `studentId`, or of the class if that is
 * null, has moved into the future. Every stored answer then precedes it.
 */
export async function clearLateMarks(
  context: Context,
  postId: string,
  studentId: string | null,
): Promise<void> {
  const rows = await context.db.runStatement(clearLateMarksStatement, [postId, studentId]);
  if (rows.length === 0) return;
  const studentIds = rows.map((row) => row.studentId);
  context.events.emitToUsers(studentIds, 'ownAnswer:changed', { postId });
  context.events.emitToUsers(await listGraderIds(context, postId), 'lateMarks:cleared', {
    postId,
    answerIds: rows.map((row) => row.answerId),
  });
  publishAnswersChange(context, postId);
}
