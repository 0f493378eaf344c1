import { getAnswersRefusal } from '@quadside/rules/assignments/permissions';
import type { AnswerVersion, VisibleAnswer } from '@quadside/rules/assignments/types';
import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import { authorizeClassmateRead, type AnswerAccess } from '../../access/answers';
import type { AssignmentAccess } from '../../access/assignments';
import type { UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import {
  presentAnswer,
  presentAnswerVersion,
  type AnswerRow,
  type AnswerVersionRow,
} from '../../presenters/answers';
import { buildAttachmentsSql } from '../files/attachmentsSql';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { JOIN_CURRENT_GRADE, JOIN_LATEST_VERSION } from './answerJoins';

/** Keeps a cursor within its length limit even when normalisation lengthens a name. */
const SORT_NAME_LENGTH = 80;

function selectUserSummary(userIdSql: string): string {
  return `(
    SELECT json_build_object(
      'id', id, 'name', name, 'avatarId', avatar_id, 'isDeleted', deletion_requested_at IS NOT NULL)
    FROM users WHERE users.id = ${userIdSql})`;
}

const VERSION_COLUMNS = `
  answers.student_id AS "studentId", answer_versions.version_number AS "versionNumber",
  answer_versions.text, ${buildAttachmentsSql('answer_versions.id')} AS attachments,
  answer_versions.submitted_at AS "submittedAt", answer_versions.late,
  answer_versions.written_after_seeing_others AS "writtenAfterSeeingOthers",
  grade.score, grade.feedback, grade.graded_at AS "gradedAt",
  ${selectUserSummary('grade.grader_id')} AS grader`;

const ANSWER_COLUMNS = `
  answers.id, answers.post_id AS "postId", answers.revision,
  ${selectUserSummary('answers.student_id')} AS student, ${VERSION_COLUMNS}`;

const selectAnswerStatement = defineStatement<AnswerRow>(`
  SELECT ${ANSWER_COLUMNS} FROM answers ${JOIN_LATEST_VERSION} ${JOIN_CURRENT_GRADE}
  WHERE answers.post_id = $1 AND answers.student_id = $2`);

// Sorted by name, which tells a classmate nothing about scores or hand-in times.
const selectAnswerPageStatement = defineStatement<AnswerRow & { sortName: string }>(`
  SELECT ${ANSWER_COLUMNS}, answers.sort_name AS "sortName"
  FROM (
    SELECT answers.*, student.sort_name
    FROM answers, LATERAL (
      SELECT left(normalize_search_text(name), ${SORT_NAME_LENGTH}) COLLATE "C" AS sort_name
      FROM users WHERE users.id = answers.student_id AND deletion_requested_at IS NULL LIMIT 1
    ) AS student
    WHERE answers.post_id = $1 AND (student.sort_name, answers.id) > ($2, $3)
    ORDER BY student.sort_name, answers.id LIMIT $4
  ) AS answers ${JOIN_LATEST_VERSION} ${JOIN_CURRENT_GRADE}
  ORDER BY answers.sort_name, answers.id`);

const selectVersionPageStatement = defineStatement<AnswerVersionRow>(`
  SELECT ${VERSION_COLUMNS}
  FROM answers JOIN answer_versions ON answer_versions.answer_id = answers.id ${JOIN_CURRENT_GRADE}
  WHERE answers.id = $1
    AND answer_versions.version_number < least(answers.latest_version_number, $2)
  ORDER BY answer_versions.version_number DESC LIMIT $3`);

/** The caller has checked that the viewer may read the answer of `studentId`. */
export async function getAnswer(
  context: UserContext,
  { postId, participation }: AssignmentAccess,
  studentId: string,
): Promise<VisibleAnswer> {
  const [row] = await context.db.runStatement(selectAnswerStatement, [postId, studentId]);
  if (!row) throw new RequestError(404, 'answerNotHandedIn');
  return presentAnswer(context, participation, row);
}

export async function listAnswers(
  context: UserContext,
  access: AssignmentAccess,
  query: PageQuery,
): Promise<Page<VisibleAnswer>> {
  const { postId, participation } = access;
  const refusal = getAnswersRefusal(participation, context.now);
  if (refusal) throw new RequestError(403, refusal);

  const pageRequest = parsePageRequest(query, ['text', 'uuid']);
  const rows = await context.db.runStatement(selectAnswerPageStatement, [
    postId,
    ...(pageRequest.afterKey ?? ['', KEY_BOUNDS.minUuid]),
    pageRequest.rowLimit,
  ]);

  if (rows.some((row) => row.studentId !== context.viewer.id)) {
    await authorizeClassmateRead(context, access);
  }
  return buildPage(
    rows,
    pageRequest,
    (row) => [row.sortName, row.id],
    (row) => presentAnswer(context, participation, row),
  );
}

/** Lists every version but the latest, newest first. */
export async function listEarlierVersions(
  context: UserContext,
  { answerId, participation }: AnswerAccess,
  query: PageQuery,
): Promise<Page<AnswerVersion>> {
  const pageRequest = parsePageRequest(query, ['integer']);
  const rows = await context.db.runStatement(selectVersionPageStatement, [
    answerId,
    ...(pageRequest.afterKey ?? [KEY_BOUNDS.maxInteger]),
    pageRequest.rowLimit,
  ]);
  return buildPage(
    rows,
    pageRequest,
    (row) => [row.versionNumber],
    (row) => presentAnswerVersion(context, participation, row),
  );
}
