import { JOIN_CURRENT_GRADE } from '../../assignments/answerJoins';
import {
  defineExportSection,
  POST_REFERENCE_COLUMNS,
  restrictToMember,
  selectAttachmentIds,
  type ExportSection,
} from '../exportSection';

const ASSIGNMENT_COLUMNS = `${POST_REFERENCE_COLUMNS},
  ${restrictToMember('CASE WHEN NOT posts.deleted THEN assignments.title END')} AS title`;

const JOIN_ASSIGNMENT = 'JOIN assignments USING (post_id) JOIN posts ON posts.id = post_id';

/** For a table whose primary key is `(post_id, user_id)`. */
function defineAssignmentSection(name: string, table: string, columns: string): ExportSection {
  return defineExportSection({
    name,
    columns: `${ASSIGNMENT_COLUMNS}, ${columns}`,
    tables: `${table} ${JOIN_ASSIGNMENT}`,
    userColumn: `${table}.user_id`,
    keyColumn: 'post_id',
    sortColumns: 'posts.created_at',
  });
}

export const assignmentSections = [
  defineExportSection({
    name: 'answers',
    columns: `${ASSIGNMENT_COLUMNS}, version_number AS "versionNumber", answer_versions.text,
      submitted_at AS "submittedAt", late, grade.score, max_score AS "maxScore", grade.feedback,
      grade.graded_at AS "gradedAt", ${selectAttachmentIds('answer_versions.id')}`,
    tables: `answers ${JOIN_ASSIGNMENT}
      JOIN answer_versions ON answer_versions.answer_id = answers.id
      ${JOIN_CURRENT_GRADE} AND NOT assignments.hold_scores`,
    userColumn: 'answers.student_id',
    keyColumn: 'answer_versions.id',
    sortColumns: 'submitted_at, version_number',
  }),
  defineAssignmentSection(
    'extensions',
    'extensions',
    'extensions.due_at AS "dueAt", extensions.closed_at AS "closedAt"',
  ),
  defineAssignmentSection(
    'extension-requests',
    'extension_requests',
    'extension_requests.due_at AS "dueAt", reason, status, requested_at AS "requestedAt"',
  ),
  defineAssignmentSection('answer-reminders', 'answer_reminders', 'reminded_at AS "remindedAt"'),
  defineAssignmentSection(
    'classmate-answer-views',
    'answer_readers',
    'first_read_at AS "firstReadAt"',
  ),
];
