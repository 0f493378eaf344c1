import { selectParticipation } from '../../access/assignments';
import { presentAssignment, type AssignmentRow } from '../../presenters/assignments';
import type { PostKindQuery } from '../posts/postKindQuery';
import { JOIN_CURRENT_GRADE, JOIN_LATEST_VERSION } from './answerJoins';

export const assignmentKindQuery: PostKindQuery<AssignmentRow> = {
  sql: `
    SELECT json_build_object(
      'title', assignments.title,
      'maxScore', assignments.max_score,
      'participation', ${selectParticipation('viewer_membership')},
      'myAnswer', (
        SELECT json_build_object(
          'submittedAt', answer_versions.submitted_at,
          'late', answer_versions.late,
          'attachmentCount', answer_versions.attachment_count,
          'score', grade.score)
        FROM answers ${JOIN_LATEST_VERSION} ${JOIN_CURRENT_GRADE}
        WHERE answers.post_id = posts.id AND answers.student_id = $1))
    FROM assignments WHERE assignments.post_id = posts.id`,
  present: (context, row) => ({ assignment: presentAssignment(context, row) }),
};
