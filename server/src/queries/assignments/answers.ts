import type { AnswerFilter, AnswersQuery, GradeChange } from '@quadside/rules/assignments/grading';
import { getAnswersRefusal } from '@quadside/rules/assignments/permissions';
import type { AnswerVersion, VisibleAnswer } from '@quadside/rules/assignments/types';
import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import { authorizeClassmateRead, type AnswerAccess } from '../../access/answers';
import { assertGrader, type AssignmentAccess } from '../../access/assignments';
import type { UserContext } from '../../context';
import { defineStatement, type Statement } from '../../db/statements';
import { RequestError } from '../../errors';
import {
  presentAnswer,
  presentAnswerVersion,
  presentGradeChange,
  type AnswerRow,
  type AnswerVersionRow,
  type GradeChangeRow,
} from '../../presenters/answers';
import { buildAttachmentsSql } from '../files/attachmentsSql';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';
import { buildContainsWordsSql } from '../wordFilterSql';
import { JOIN_CURRENT_GRADE, JOIN_LATEST_VERSION } from './answerJoins';

type AnswerPageRow = AnswerRow & { sortName: string };
type AnswerPageStatements = Record<'list' | 'search', Statement<AnswerPageRow>>;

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
function defineAnswerPageStatement(conditionSql: string): Statement<AnswerPageRow> {
  return defineStatement(`
    SELECT ${ANSWER_COLUMNS}, answers.sort_name AS "sortName"
    FROM (
      SELECT * FROM answers
      WHERE post_id = $1 AND (sort_name, id) > ($2, $3) AND ${conditionSql}
        AND (SELECT deletion_requested_at IS NULL FROM users WHERE users.id = answers.student_id)
      ORDER BY sort_name, id LIMIT $4
    ) AS answers ${JOIN_LATEST_VERSION} ${JOIN_CURRENT_GRADE}
    ORDER BY answers.sort_name, answers.id`);
}

// A search has its own statement, so that the whole list builds and matches no patterns.
function defineFilterStatements(conditionSql: string): AnswerPageStatements {
  const nameConditionSql = buildContainsWordsSql('sort_name', '$5');
  return {
    list: defineAnswerPageStatement(conditionSql),
    search: defineAnswerPageStatement(`${conditionSql} AND ${nameConditionSql}`),
  };
}

const answerPageStatements: Record<AnswerFilter, AnswerPageStatements> = {
  all: defineFilterStatements('true'),
  toGrade: defineFilterStatements('current_score IS NULL'),
  graded: defineFilterStatements('current_score IS NOT NULL'),
  late: defineFilterStatements('is_late'),
};

const selectGradePageStatement = defineStatement<GradeChangeRow>(`
  SELECT grades.revision, answer_versions.version_number AS "versionNumber", grades.score,
         grades.feedback, grades.graded_at AS "gradedAt",
         ${selectUserSummary('grades.grader_id')} AS grader
  FROM answer_versions JOIN grades ON grades.version_id = answer_versions.id
  WHERE answer_versions.answer_id = $1 AND grades.revision < $2
  ORDER BY grades.revision DESC LIMIT $3`);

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
  { filter = 'all', q: searchText, ...query }: AnswersQuery,
): Promise<Page<VisibleAnswer>> {
  const { postId, participation } = access;
  const refusal = getAnswersRefusal(participation, context.now);
  if (refusal) throw new RequestError(403, refusal);
  // A filter would show a student who was late and who has been graded, and a search without
  // matches would show who has not answered before authorizeClassmateRead has run.
  if (filter !== 'all' || searchText) assertGrader(access);

  const pageRequest = parsePageRequest(query, ['text', 'uuid']);
  const statement = answerPageStatements[filter][searchText ? 'search' : 'list'];
  const rows = await context.db.runStatement(statement, [
    postId,
    ...(pageRequest.afterKey ?? ['', KEY_BOUNDS.minUuid]),
    pageRequest.rowLimit,
    ...(searchText ? [searchText] : []),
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

/** For graders: every grade of every version, newest first. */
export async function listGradeChanges(
  context: UserContext,
  { answerId }: AnswerAccess,
  query: PageQuery,
): Promise<Page<GradeChange>> {
  const pageRequest = parsePageRequest(query, ['integer']);
  const rows = await context.db.runStatement(selectGradePageStatement, [
    answerId,
    ...(pageRequest.afterKey ?? [KEY_BOUNDS.maxInteger]),
    pageRequest.rowLimit,
  ]);
  return buildPage(
    rows,
    pageRequest,
    (row) => [row.revision],
    (row) => presentGradeChange(context, row),
  );
}
