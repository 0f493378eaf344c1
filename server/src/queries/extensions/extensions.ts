import type { Page, PageQuery } from '@quadside/rules/common/pagination';
import type { ExtensionSummary, StudentExtension } from '@quadside/rules/extensions/types';
import {
  assertGrader,
  loadAssignmentAccess,
  loadAssignmentAsGrader,
  selectIsGradingAuthor,
  selectParticipation,
} from '../../access/assignments';
import type { Context, UserContext } from '../../context';
import { defineStatement } from '../../db/statements';
import { RequestError } from '../../errors';
import {
  hasActiveExtension,
  presentStudentExtension,
  type StudentExtensionRow,
} from '../../presenters/extensions';
import { presentUserSummary } from '../../presenters/users';
import { buildPage, KEY_BOUNDS, parsePageRequest } from '../pagination';

type PageRow = StudentExtensionRow & { rank: number; sortName: string };

/** Selects the students of the assignment `$1`. Pending requests rank first. */
const SELECT_STUDENTS_SQL = `
  SELECT users.id, users.name, users.avatar_id AS "avatarId", memberships.search_name AS "sortName",
         ${selectParticipation('memberships')} AS participation,
         CASE WHEN request.user_id IS NOT NULL THEN json_build_object(
           'dueAt', request.due_at, 'reason', request.reason,
           'status', request.status, 'requestedAt', request.requested_at) END AS request,
         CASE request.status WHEN 'pending' THEN 0 ELSE 1 END AS rank
  FROM assignments
  JOIN posts ON posts.id = assignments.post_id
  JOIN memberships ON memberships.forum_id = posts.forum_id
  JOIN users ON users.id = memberships.user_id
  LEFT JOIN extension_requests AS request ON request.post_id = posts.id AND request.user_id = users.id
  WHERE assignments.post_id = $1 AND memberships.status = 'active'
    AND NOT memberships.teaches AND NOT ${selectIsGradingAuthor('memberships.user_id')}`;

const SELECT_LISTED_STUDENTS_SQL = `${SELECT_STUDENTS_SQL}
  AND memberships.user_id IN (
    SELECT user_id FROM extensions WHERE post_id = $1
    UNION SELECT user_id FROM extension_requests WHERE post_id = $1)`;

const selectStudentStatement = defineStatement<StudentExtensionRow>(
  `${SELECT_STUDENTS_SQL} AND memberships.user_id = $2`,
);

const selectListedStudentsStatement = defineStatement<StudentExtensionRow>(
  `${SELECT_LISTED_STUDENTS_SQL} ORDER BY memberships.search_name`,
);

const selectPageStatement = defineStatement<PageRow>(`
  SELECT * FROM (${SELECT_LISTED_STUDENTS_SQL}) AS students
  WHERE (rank, "sortName", id) > ($2, $3, $4)
  ORDER BY rank, "sortName", id LIMIT $5`);

/** The caller has checked that the viewer is the student or a grader. */
export async function getStudentExtensionRow(
  { db }: Context,
  postId: string,
  userId: string,
): Promise<StudentExtensionRow> {
  const [row] = await db.runStatement(selectStudentStatement, [postId, userId]);
  if (!row) throw new RequestError(404, 'extensionStudentNotFound');
  return row;
}

/** Lists every student who has an extension or a request, by name. */
export function listStudentExtensionRows(
  { db }: Context,
  postId: string,
): Promise<StudentExtensionRow[]> {
  return db.runStatement(selectListedStudentsStatement, [postId]);
}

export async function getStudentExtension(
  context: UserContext,
  postId: string,
  userId: string,
): Promise<StudentExtension> {
  const access = await loadAssignmentAccess(context, postId);
  if (userId !== context.viewer.id) assertGrader(access);
  const row = await getStudentExtensionRow(context, postId, userId);
  return presentStudentExtension(context, access.participation, row);
}

export async function listStudentExtensions(
  context: UserContext,
  postId: string,
  query: PageQuery,
): Promise<Page<StudentExtension>> {
  const access = await loadAssignmentAsGrader(context, postId);
  const pageRequest = parsePageRequest(query, ['integer', 'text', 'uuid']);
  const rows = await context.db.runStatement(selectPageStatement, [
    postId,
    ...(pageRequest.afterKey ?? [0, '', KEY_BOUNDS.minUuid]),
    pageRequest.rowLimit,
  ]);
  return buildPage(
    rows,
    pageRequest,
    (row) => [row.rank, row.sortName, row.id],
    (row) => presentStudentExtension(context, access.participation, row),
  );
}

export async function getExtensionSummary(
  context: UserContext,
  postId: string,
): Promise<ExtensionSummary> {
  await loadAssignmentAsGrader(context, postId);
  const rows = await listStudentExtensionRows(context, postId);
  return {
    extendedStudents: rows
      .filter((row) => hasActiveExtension(row, context.now))
      .map((row) => presentUserSummary(context, row)),
    pendingRequestCount: rows.filter(({ request }) => request?.status === 'pending').length,
  };
}
